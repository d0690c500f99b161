import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Ionicons } from '@/constants/icons';
import { useTheme } from '@/context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Decorative. Arrows that point back or forward follow the reading direction. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
    const { colors, isRtl } = useTheme();
    const mirrored = isRtl && /-(back|forward)/.test(name);
    return (
        <Ionicons
            aria-hidden
            name={name}
            size={size}
            color={color ?? colors.text}
            style={mirrored && styles.mirrored}
        />
    );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
