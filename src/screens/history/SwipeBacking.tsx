import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';

/** In points towards the row's start: where a drag begins to count, where letting go asks, and where the row then waits. */
export const SWIPE = { begins: 12, asks: 64, rests: 84 } as const;

export interface SwipeToDeleteProps {
    /** The row stays aside until this settles. */
    onDelete: () => Promise<unknown>;
    children: ReactNode;
}

/** What a swipe uncovers. */
export function SwipeBacking(): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.backing}>
            <Icon name="trash-outline" size={26} color={colors.ink} />
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    backing: {
        ...StyleSheet.absoluteFill,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingEnd: 26,
        backgroundColor: colors.poor,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.card,
    },
}));
