import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/context/TodayContext';
import { countRecords, loadWholeRange } from '@/services/diary/csvExport';
import type { DayRange } from '@/types/diary';

import { DIARY_KEY } from './queryClient';

export function useWholeRange(birdId: string): UseQueryResult<DayRange> {
    const today = useToday();
    return useQuery({
        queryKey: [DIARY_KEY, 'wholeRange', birdId, today],
        queryFn: () => loadWholeRange(birdId, today),
    });
}

export function useRecordCount(birdId: string, range: DayRange): UseQueryResult<number> {
    return useQuery({
        queryKey: [DIARY_KEY, 'recordCount', birdId, range],
        queryFn: () => countRecords(birdId, range),
        placeholderData: keepPreviousData,
    });
}
