import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MOTION_MS } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Tenths } from '@/types/diary';

interface CountingWeightProps {
    tenths: Tenths;
    color: string;
}

/** The true figure is always in place for a screen reader; the count to it is drawn on top. */
export function CountingWeight({ tenths, color }: CountingWeightProps): ReactNode {
    const { weight } = useWords();
    // Not 'transparent', whose value of 0 Android treats as unset and draws in black.
    const hiddenColor = useTheme().colors.clearPage;
    const reducedMotion = useReducedMotion();
    const shown = useRef(tenths);
    const [passing, setPassing] = useState<string | null>(null);

    useEffect(() => {
        const from = shown.current;
        shown.current = tenths;
        if (from === tenths || reducedMotion) return;
        const counter = new Animated.Value(from);
        counter.addListener(({ value }) => setPassing(weight(Math.round(value))));
        const count = Animated.timing(counter, {
            toValue: tenths,
            duration: MOTION_MS.count,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: false,
        });
        count.start(() => setPassing(null));
        return count.stop;
    }, [tenths, reducedMotion, weight]);

    return (
        <View>
            <AppText bold size="hero" color={passing === null ? color : hiddenColor} testID="diary-weight">
                {weight(tenths)}
            </AppText>
            {passing !== null && (
                <AppText aria-hidden bold size="hero" color={color} style={styles.count}>
                    {passing}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    count: { position: 'absolute', start: 0, width: 280 },
});
