import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NARROW_WIDTH, SIZE, SPACE } from '@/constants/layout';

export function useGutter(): number {
    return useWindowDimensions().width < NARROW_WIDTH ? SPACE.narrowGutter : SPACE.gutter;
}

/** The content style of a screen's scroll view or list: gutters, and room for the tab bar or the home bar. */
export function usePageStyle(maxWidth: number = SIZE.page): ViewStyle {
    const gutter = useGutter();
    const { bottom } = useSafeAreaInsets();
    const underTabBar = use(BottomTabBarHeightContext) !== undefined;
    return useMemo(
        () => ({
            flexGrow: 1,
            width: '100%',
            maxWidth: maxWidth + 2 * gutter,
            alignSelf: 'center',
            paddingHorizontal: gutter,
            paddingTop: SPACE.tight,
            paddingBottom: bottom + SPACE.gutter + (underTabBar ? SIZE.tabBar : 0),
        }),
        [maxWidth, gutter, bottom, underTabBar],
    );
}
