import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Raised, type RaisedProps } from './Raised';

interface ChipProps extends Pick<RaisedProps, 'label' | 'onPress' | 'disabled' | 'testID' | 'style'> {
    chosen: boolean;
    /** Where the label alone would not say enough to a screen reader. */
    spokenLabel?: string;
    role?: 'checkbox' | 'radio';
    icon?: IconName;
    picture?: ReactNode;
    /** A status fill to take when chosen, in place of the accent. */
    statusFill?: string;
    /** For names, and the keeper's own words. */
    keepCase?: boolean;
}

export function Chip({
    label,
    spokenLabel,
    chosen,
    role = 'checkbox',
    icon,
    picture,
    statusFill,
    keepCase,
    ...rest
}: ChipProps): ReactNode {
    const { colors } = useTheme();
    const chosenInk = statusFill ? colors.ink : colors.onAccent;
    const color = rest.disabled ? colors.quiet : chosen ? chosenInk : colors.text;
    return (
        <Raised
            {...rest}
            label={spokenLabel ?? label}
            role={role}
            aria-checked={chosen}
            sunk={chosen}
            fill={chosen ? (statusFill ?? colors.accent) : colors.field}
            faceStyle={styles.face}
        >
            {picture}
            {icon && <Icon name={icon} size={18} color={color} />}
            <AppText centered bold={chosen} lowered={!keepCase} color={color}>
                {label}
            </AppText>
        </Raised>
    );
}

const styles = StyleSheet.create({
    face: {
        flexDirection: 'row',
        gap: 5,
        paddingHorizontal: 8,
        paddingVertical: 3,
    },
});
