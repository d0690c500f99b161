import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/context/TodayContext';
import { loadPeriod, loadVetRecord } from '@/services/diary/periods';
import type { Period, VetRecord } from '@/types/charts';
import type { DayRange } from '@/types/diary';
import { shiftDay } from '@/utils/days';
import { fromFirstEntry } from '@/utils/period';

import { DIARY_KEY } from './queryClient';

/** Today and that many days before it, or with null the whole diary. Nothing is read while it is not `shown`. */
export function useRecentPeriod(birdId: string, days: number | null, shown: boolean): UseQueryResult<Period> {
    const to = useToday();
    return useQuery({
        queryKey: [DIARY_KEY, 'period', birdId, days, to],
        queryFn: () =>
            days === null
                ? loadPeriod(birdId, { from: '', to }).then(fromFirstEntry)
                : loadPeriod(birdId, { from: shiftDay(to, -days), to }),
        placeholderData: keepPreviousData,
        subscribed: shown,
    });
}

export function useVetRecord(birdId: string, range: DayRange): UseQueryResult<VetRecord> {
    return useQuery({
        queryKey: [DIARY_KEY, 'vetRecord', birdId, range],
        queryFn: () => loadVetRecord(birdId, range).then(fromFirstEntry),
    });
}
