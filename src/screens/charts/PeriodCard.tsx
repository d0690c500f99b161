import { memo, useMemo, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useWords } from '@/context/WordsContext';
import { useOverview } from '@/hooks/useOverview';
import type { Period } from '@/types/charts';
import type { Bird } from '@/types/diary';
import { describePeriod } from '@/utils/periodWords';
import { describeReason } from '@/utils/verdictWords';

interface PeriodCardProps {
    bird: Bird;
    period: Period;
}

/** The window in words. What is unusual now comes from Diary's verdict, so the two never disagree. */
export const PeriodCard = memo(function PeriodCard({ bird, period }: PeriodCardProps): ReactNode {
    const words = useWords();
    const reasons = useOverview(bird.id).data?.verdict?.reasons ?? [];
    const totals = useMemo(() => Object.values(describePeriod(period.days, words)).flat(), [period, words]);
    if (!totals.length) return null;
    return (
        <Card title={words.t('charts.inWords')} testID="chart-words">
            {totals.map((sentence) => (
                <AppText key={sentence}>{sentence}</AppText>
            ))}
            {reasons.map((reason, index) => (
                <AppText key={index} bold>
                    {describeReason(reason, bird, words)}
                </AppText>
            ))}
        </Card>
    );
});
