import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import type { Figure } from '@/utils/periodWords';

interface FiguresProps {
    figures: Figure[];
}

export function Figures({ figures }: FiguresProps): ReactNode {
    return (
        <Row wraps gap={SPACE.fields} style={styles.row}>
            {figures.map(({ id, label, value, detail }) => (
                <View key={id} accessible style={styles.figure} testID={`figure-${id}`}>
                    <AppText quiet lowered size="caption">
                        {label}
                    </AppText>
                    <AppText bold size="label">
                        {value}
                    </AppText>
                    {detail !== undefined && <AppText size="caption">{detail}</AppText>}
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, figure: { flexGrow: 1, flexShrink: 1 } });
