import { useState, type ReactNode } from 'react';

import { DayField } from '@/components/DayField';
import { FieldFrame } from '@/components/FieldFrame';
import { PeriodSegments } from '@/components/PeriodSegments';
import { Loaded } from '@/components/States';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useWholeRange } from '@/hooks/useExportRange';
import type { Bird, Day, DayRange } from '@/types/diary';
import { shiftDay } from '@/utils/days';

import { ExportActions } from './ExportActions';

/** A preset follows the bird; typed dates stay. */
type Period = { days: number | null } | DayRange;

function rangeOf(period: Period, whole: DayRange, today: Day): DayRange {
    if ('from' in period) return period;
    return period.days === null ? whole : { from: shiftDay(today, -period.days), to: whole.to };
}

interface ExportPeriodProps {
    bird: Bird;
}

export function ExportPeriod({ bird }: ExportPeriodProps): ReactNode {
    const { t } = useWords();
    const today = useToday();
    const whole = useWholeRange(bird.id);
    const [period, setPeriod] = useState<Period>({ days: null });

    const fields = (range: DayRange): ReactNode => (
        <>
            <FieldFrame label={t('charts.period')}>
                <PeriodSegments
                    days={'days' in period ? period.days : undefined}
                    onChange={(days) => setPeriod({ days })}
                    testID="export-range"
                />
            </FieldFrame>
            <DayField
                label={t('export.from')}
                value={range.from}
                onChange={(from) => setPeriod({ ...range, from })}
                testID="export-from"
            />
            <DayField
                label={t('export.to')}
                value={range.to}
                error={range.to < range.from ? t('export.backwards') : undefined}
                onChange={(to) => setPeriod({ ...range, to })}
                testID="export-to"
            />
            <ExportActions bird={bird} range={range} />
        </>
    );
    return <Loaded query={whole}>{(loaded) => fields(rangeOf(period, loaded, today))}</Loaded>;
}
