import { memo, useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ChartLanes } from '@/components/chart/ChartLanes';
import { EmptyState } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useChart } from '@/hooks/useChart';
import type { Period } from '@/types/charts';
import type { Bird, Day } from '@/types/diary';
import { nearestDay } from '@/utils/chart/timeAxis';
import { isWeighed } from '@/utils/period';

import { DayReadout } from './DayReadout';

interface ChartCardProps {
    bird: Bird;
    period: Period;
}

export const ChartCard = memo(function ChartCard({ bird, period }: ChartCardProps): ReactNode {
    const words = useWords();
    const chart = useChart(period, bird);
    const [chosenDate, setChosenDate] = useState<Day>();
    const { days } = chart.axis;
    const chosen = days.find(({ date }) => date === chosenDate) ?? days.filter(isWeighed).at(-1) ?? days.at(-1);
    return (
        <Card testID="chart-card">
            {!chart.weight && <EmptyState title={words.t('charts.tooFew')} testID="chart-empty" />}
            {chosen && <DayReadout bird={bird} days={days} chosen={chosen} onChoose={setChosenDate} />}
            <ChartLanes chart={chart} chosen={chosen} onPoint={(x) => setChosenDate(nearestDay(chart.axis, x)?.date)} />
        </Card>
    );
});
