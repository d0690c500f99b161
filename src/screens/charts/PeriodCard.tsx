import { memo, useMemo, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useOverview } from '@/hooks/useOverview';
import type { Period } from '@/types/charts';
import type { Bird } from '@/types/diary';
import { describePeriod } from '@/utils/periodWords';
import { describeReason } from '@/utils/verdictWords';

const TOPICS = [
    { id: 'weight', icon: 'scale-outline' },
    { id: 'food', icon: 'nutrition-outline' },
    { id: 'condition', icon: 'heart-outline' },
    { id: 'song', icon: 'musical-notes-outline' },
] as const;

interface PeriodCardProps {
    bird: Bird;
    period: Period;
}

/** The window in words. What is unusual now comes from Diary's verdict, so the two never disagree. */
export const PeriodCard = memo(function PeriodCard({ bird, period }: PeriodCardProps): ReactNode {
    const words = useWords();
    const { colors } = useTheme();
    const reasons = useOverview(bird.id).data?.verdict?.reasons ?? [];
    const sentences = useMemo(() => describePeriod(period.days, words), [period, words]);
    const topics = TOPICS.filter(({ id }) => sentences[id].length);
    if (!topics.length) return null;
    return (
        <Card title={words.t('charts.inWords')} testID="chart-words">
            {topics.map(({ id, icon }) => (
                <Row key={id} gap={SPACE.fields}>
                    <Icon name={icon} />
                    <AppText>{sentences[id].join('\n')}</AppText>
                </Row>
            ))}
            {reasons.map((reason, index) => (
                <Row key={index} gap={SPACE.fields}>
                    <Icon name="warning" color={colors.caution} />
                    <AppText>{describeReason(reason, bird, words)}</AppText>
                </Row>
            ))}
        </Card>
    );
});
