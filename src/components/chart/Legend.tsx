import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';

interface LegendProps {
    items: { symbol: ReactNode; label: string }[];
}

export function Legend({ items }: LegendProps): ReactNode {
    return (
        <Row wraps gap={2} style={styles.legend}>
            {items.map(({ symbol, label }) => (
                <Row key={label} gap={4} style={styles.item}>
                    {symbol}
                    <AppText quiet size="tiny">
                        {label}
                    </AppText>
                </Row>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    legend: { marginEnd: -SPACE.tight },
    item: { flexShrink: 1, marginEnd: SPACE.tight },
});
