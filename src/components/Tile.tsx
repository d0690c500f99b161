import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Raised, type RaisedProps } from './Raised';
import { Row } from './Row';

interface TileProps extends Pick<RaisedProps, 'label' | 'onPress' | 'testID'> {
    icon: IconName;
    detail?: string;
    /** One of the theme's status fills. Left out, the tile is plain. */
    statusFill?: string;
}

/** An action tile. In a wrapping Row they stand two-up, or one under another where their words need the room. */
export function Tile({ label, icon, detail, statusFill, ...rest }: TileProps): ReactNode {
    const { colors } = useTheme();
    const color = statusFill ? colors.ink : colors.text;
    return (
        <Raised
            {...rest}
            label={detail ? `${label}, ${detail}` : label}
            fill={statusFill}
            style={styles.tile}
            faceStyle={styles.face}
        >
            <AppText bold lowered color={color}>
                {label}
            </AppText>
            <Row spread>
                <AppText size="caption" lowered color={color}>
                    {detail}
                </AppText>
                <Icon name={icon} size={24} color={color} />
            </Row>
        </Raised>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexBasis: 140, alignSelf: 'stretch', flexDirection: 'row' },
    face: { flex: 1, alignItems: 'stretch', justifyContent: 'space-between', gap: 4, padding: SPACE.fields },
});
