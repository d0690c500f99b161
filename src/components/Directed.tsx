import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** Fills its parent and lays its children out in the direction of the app's language, with no reload. */
export function Directed({ style, ...rest }: ViewProps): ReactNode {
    const direction = useTheme().isRtl ? 'rtl' : 'ltr';
    const inBrowser = Platform.OS === 'web';
    return (
        <View
            {...rest}
            {...(inBrowser && { dir: direction })}
            style={[styles.fill, !inBrowser && { direction }, style]}
        />
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
