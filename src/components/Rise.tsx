import type { ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { MOTION_MS } from '@/constants/layout';
import { useGlide } from '@/hooks/useGlide';

interface RiseProps extends ViewProps {
    /** Negative drops in from above. */
    distance?: number;
}

/** Enters by fading in and rising. */
export function Rise({ distance = 20, style, ...rest }: RiseProps): ReactNode {
    const progress = useGlide(1, MOTION_MS.slide, 0);
    const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 1, 1] });
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
    return <Animated.View {...rest} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
