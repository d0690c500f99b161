import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';

const SQUARE = 40;

function graphPaper(width: number, height: number): string {
    const lines = (length: number, draw: (at: number) => string): string =>
        Array.from({ length: Math.ceil(length / SQUARE) }, (_, index) => draw(index * SQUARE + SQUARE / 2)).join('');
    return lines(width, (x) => `M${x} 0V${height}`) + lines(height, (y) => `M0 ${y}H${width}`);
}

export interface BackdropProps {
    /** `wide` lies behind a home screen's title; `pair` adds a glow in the opposite corner. */
    glow?: 'corner' | 'wide' | 'pair';
}

export const Backdrop = memo(function Backdrop({ glow = 'corner' }: BackdropProps): ReactNode {
    const { colors, isRtl } = useTheme();
    const { gradient } = useSettings();
    const { width, height } = useWindowDimensions();
    // Screens under this one stay in a browser's page, so each needs its own gradient.
    const id = `glow${useId().replace(/\W/g, '')}`;
    const [start, end] = isRtl ? [width, 0] : [0, width];
    const circles = {
        corner: [{ cx: end, cy: -20, r: 210 }],
        wide: [{ cx: start, cy: -90, r: 470 }],
        pair: [
            { cx: end, cy: 0, r: 260 },
            { cx: start, cy: height, r: 280 },
        ],
    }[glow];

    return (
        <View aria-hidden style={styles.behind}>
            <Svg width={width} height={height}>
                <Path d={graphPaper(width, height)} stroke={colors.grid} strokeWidth={1} />
                <Defs>
                    <RadialGradient id={id}>
                        <Stop offset={0.25} stopColor={colors.glowPartner} />
                        <Stop offset={0.62} stopColor={colors.glow} stopOpacity={0.9} />
                        <Stop offset={0.85} stopColor={colors.glow} stopOpacity={0.25} />
                        <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                {gradient &&
                    circles.map((circle) => <Circle key={circle.cy} {...circle} fill={`url(#${id})`} testID="glow" />)}
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    behind: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
