import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOTIONS } from '@/constants/art/motions';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { MotionProps } from './Motion';

// Plain CSS animations, which keep Reanimated out of the browser's bundle.
const styles = StyleSheet.create(
    Object.fromEntries(
        Object.entries(MOTIONS).map(([name, motion]) => [
            name,
            {
                transformOrigin: motion.origin,
                animationKeyframes: [motion.keyframes],
                animationDuration: `${motion.milliseconds}ms`,
                animationIterationCount: motion.repeats,
                animationTimingFunction: 'ease-in-out',
            },
        ]),
    ),
);

export function Motion({ name, children }: MotionProps): ReactElement {
    const still = useReducedMotion();
    return <View style={[StyleSheet.absoluteFill, name && !still && styles[name]]}>{children}</View>;
}
