import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/layout';

interface RowProps extends ViewProps {
    gap?: number;
    wraps?: boolean;
    /** Pushes the first and last child to the two ends. */
    spread?: boolean;
}

export function Row({ gap = SPACE.tight, wraps, spread, style, ...rest }: RowProps): ReactNode {
    return <View {...rest} style={[styles.row, { gap }, wraps && styles.wraps, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wraps: { flexWrap: 'wrap' },
    spread: { justifyContent: 'space-between' },
});
