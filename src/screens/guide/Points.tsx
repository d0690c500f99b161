import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface PointsProps {
    /** Each line of each text is one point. */
    texts: string[];
}

export function Points({ texts }: PointsProps): ReactNode {
    const { colors } = useTheme();
    const points = texts.flatMap((text) => text.split('\n'));
    return (
        <View role="list" style={styles.list}>
            {points.map((point) => (
                <View key={point} role="listitem" style={styles.point}>
                    <AppText aria-hidden bold color={colors.link}>
                        •
                    </AppText>
                    <AppText style={styles.text}>{point}</AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.fields },
    point: { flexDirection: 'row', gap: SPACE.tight },
    text: { flex: 1 },
});
