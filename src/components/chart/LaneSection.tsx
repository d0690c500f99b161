import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { OUTLINE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Topic } from '@/utils/periodWords';

interface LaneSectionProps {
    topic: Topic;
    /** What the chosen day holds. */
    value?: string;
    children: ReactNode;
}

export function LaneSection({ topic, value, children }: LaneSectionProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    return (
        <View style={styles.section} testID={`chart-${topic}`}>
            <Row spread>
                <AppText bold lowered role="heading" style={styles.title}>
                    {t(`common.${topic}`)}
                </AppText>
                <AppText size="caption" testID={`chart-${topic}-value`}>
                    {value}
                </AppText>
            </Row>
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    section: {
        gap: 6,
        marginHorizontal: -SPACE.inset,
        paddingHorizontal: SPACE.inset,
        paddingTop: 10,
        borderTopColor: colors.rule,
        borderTopWidth: OUTLINE.control,
    },
    title: { flexShrink: 0, maxWidth: '65%' },
}));
