import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** A value for transforms and opacity that glides to `target`, or jumps there under reduced motion. */
export function useGlide(target: number, durationMs: number, start: number = target): Animated.Value {
    const reducedMotion = useReducedMotion();
    const heading = useRef(reducedMotion ? target : start);
    const [value] = useState(() => new Animated.Value(reducedMotion ? target : start));
    useEffect(() => {
        if (heading.current === target) return;
        heading.current = target;
        Animated.timing(value, {
            toValue: target,
            duration: reducedMotion ? 0 : durationMs,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: Platform.OS !== 'web',
        }).start();
    }, [value, target, durationMs, reducedMotion]);
    return value;
}
