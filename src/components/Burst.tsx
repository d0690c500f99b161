import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { useGlide } from '@/hooks/useGlide';

const DASHES = 10;
const BURST_MS = 650;

interface BurstProps {
    radius: number;
}

/** Dashes fly out from the centre of its parent, once, when it mounts. Give it a new `key` to play it again. */
export function Burst({ radius }: BurstProps): ReactNode {
    const { colors } = useTheme();
    const fills = [colors.heart, colors.food, colors.good, colors.song, colors.accent];
    const progress = useGlide(1, BURST_MS, 0);
    const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [radius / 2, radius] });
    return (
        <View aria-hidden style={styles.origin} testID="burst">
            {Array.from({ length: DASHES }, (_, index) => (
                <Animated.View
                    key={index}
                    style={[
                        styles.dash,
                        {
                            opacity,
                            backgroundColor: fills[index % fills.length],
                            transform: [{ rotate: `${(index * 360) / DASHES}deg` }, { translateY }],
                        },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    origin: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    dash: { position: 'absolute', width: 4, height: 11, borderRadius: 2 },
});
