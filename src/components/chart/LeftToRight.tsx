import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** A row that is never mirrored, because the drawings that its children line up with are not. */
export function LeftToRight({ style, ...rest }: ViewProps): ReactNode {
    const inBrowser = Platform.OS === 'web';
    return (
        <View
            {...rest}
            {...(inBrowser && { dir: 'ltr' })}
            style={[styles.row, !inBrowser && { direction: 'ltr' }, style]}
        />
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
