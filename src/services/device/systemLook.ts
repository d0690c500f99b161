import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemLook } from '@/types/theme';

/** Makes what the system draws (keyboard, pickers, the window behind a transition) match the app. */
export function dressSystem({ theme, appearance }: SystemLook): void {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(theme.colors.page);
}
