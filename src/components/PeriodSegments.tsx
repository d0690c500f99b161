import type { ReactNode } from 'react';

import { useWords } from '@/context/WordsContext';

import { Segments } from './Segments';

const WINDOWS = [
    { id: '1w', days: 7 },
    { id: '1m', days: 30 },
    { id: '3m', days: 90 },
    { id: '1y', days: 365 },
] as const;

interface PeriodSegmentsProps {
    /** Days before today. Null is the whole diary, and undefined none of the periods. */
    days: number | null | undefined;
    onChange: (days: number | null) => void;
    testID: string;
}

export function PeriodSegments({ days, onChange, testID }: PeriodSegmentsProps): ReactNode {
    const { t } = useWords();
    const segments = [
        ...WINDOWS.map(({ id, days: value }) => ({
            value,
            label: t(`charts.short.${id}`),
            spokenLabel: t(`charts.long.${id}`),
            testID: `${testID}-${id}`,
        })),
        { value: null, label: t('common.all'), testID: `${testID}-all` },
    ];
    return (
        <Segments
            keepCase
            label={t('charts.period')}
            segments={segments}
            value={days}
            onChange={(value) => onChange(value ?? null)}
        />
    );
}
