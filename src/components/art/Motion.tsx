import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { type MotionName, MOTIONS } from '@/constants/art/motions';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export interface MotionProps {
    name?: MotionName;
    children: ReactNode;
}

/** A layer that fills its parent and plays a motion off the JavaScript thread. */
export function Motion({ name, children }: MotionProps): ReactElement {
    const still = useReducedMotion();
    const motion = name && !still ? MOTIONS[name] : undefined;
    return (
        <Animated.View
            style={[
                StyleSheet.absoluteFill,
                motion && {
                    transformOrigin: motion.origin,
                    animationName: motion.keyframes,
                    animationDuration: motion.milliseconds,
                    animationIterationCount: motion.repeats,
                    animationTimingFunction: 'ease-in-out',
                },
            ]}
        >
            {children}
        </Animated.View>
    );
}
