import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/context/ThemeContext';

import { SWIPE, SwipeBacking, type SwipeToDeleteProps } from './SwipeBacking';

export { GestureHandlerRootView as SwipeArea } from 'react-native-gesture-handler';

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
    const towardStart = useTheme().isRtl ? 1 : -1;
    const pulled = useSharedValue(0);
    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.get() * towardStart }] }));
    const ask = (): void => void onDelete().finally(() => pulled.set(withTiming(0)));

    // One direction only, which leaves the other to iOS's swipe back.
    const pan = Gesture.Pan()
        .activeOffsetX(SWIPE.begins * towardStart)
        .failOffsetY([-SWIPE.begins, SWIPE.begins])
        .onUpdate(({ translationX }) => pulled.set(Math.max(0, translationX * towardStart)))
        .onEnd(({ translationX }, finished) => {
            const asks = finished && translationX * towardStart >= SWIPE.asks;
            pulled.set(withTiming(asks ? SWIPE.rests : 0));
            if (asks) scheduleOnRN(ask);
        })
        .withTestId('history-swipe');

    return (
        <View>
            <SwipeBacking />
            <GestureDetector gesture={pan}>
                <Animated.View style={slide}>{children}</Animated.View>
            </GestureDetector>
        </View>
    );
}
