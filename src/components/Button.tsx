import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Raised, type RaisedProps } from './Raised';

interface ButtonProps extends Pick<RaisedProps, 'label' | 'onPress' | 'disabled' | 'testID' | 'style'> {
    kind?: 'primary' | 'plain' | 'danger';
    icon?: IconName;
    small?: boolean;
    busy?: boolean;
    /** For a label that holds the keeper's own words. */
    keepCase?: boolean;
}

export function Button({ kind = 'primary', icon, small, busy, keepCase, ...rest }: ButtonProps): ReactNode {
    const { colors } = useTheme();
    const { fill, ink } = {
        primary: { fill: colors.accent, ink: colors.onAccent },
        plain: { fill: colors.card, ink: colors.text },
        danger: { fill: colors.poor, ink: colors.ink },
    }[kind];
    const color = rest.disabled ? colors.quiet : ink;
    return (
        <Raised {...rest} aria-busy={busy} sunk={busy} fill={fill} faceStyle={[styles.face, small && styles.small]}>
            {busy ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                icon && <Icon name={icon} color={color} size={small ? 20 : 24} />
            )}
            <AppText bold centered lowered={!keepCase} size={small ? 'body' : 'button'} color={color}>
                {rest.label}
            </AppText>
        </Raised>
    );
}

const styles = StyleSheet.create({
    face: {
        minHeight: SIZE.control,
        flexDirection: 'row',
        gap: SPACE.tight,
        paddingHorizontal: SPACE.fields,
        paddingVertical: 6,
    },
    small: { minHeight: SIZE.target - SIZE.ledge, gap: 6 },
});
