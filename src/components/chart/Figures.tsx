import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import type { Figure } from '@/utils/periodWords';

interface FiguresProps {
    figures: Figure[];
}

export function Figures({ figures }: FiguresProps): ReactNode {
    const styles = useStyles();
    return (
        <Row wraps gap={6} style={styles.row}>
            {figures.map(({ id, label, value, detail }) => (
                <View key={id} accessible style={styles.figure} testID={`figure-${id}`}>
                    <AppText centered lowered size="tiny">
                        {label}
                    </AppText>
                    <AppText bold centered>
                        {value}
                    </AppText>
                    {detail !== undefined && (
                        <AppText centered size="tiny">
                            {detail}
                        </AppText>
                    )}
                </View>
            ))}
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    row: { alignItems: 'stretch' },
    figure: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        padding: SPACE.tight,
        borderRadius: RADIUS.card,
        backgroundColor: colors.accentWash,
    },
}));
