import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/context/TodayContext';
import { loadFlockOverviews, loadOverview, type Overview } from '@/services/diary/overview';
import type { Day } from '@/types/diary';

import { DIARY_KEY } from './queryClient';

export const overviewKey = (birdId: string, today: Day): QueryKey => [DIARY_KEY, 'overview', birdId, today];

/** With `keepsLast`, the overview last shown (perhaps another bird's) stands in while this one is read. */
export function useOverview(birdId: string, { keepsLast = false } = {}): UseQueryResult<Overview | null> {
    const today = useToday();
    return useQuery({
        queryKey: overviewKey(birdId, today),
        queryFn: () => loadOverview(birdId, today),
        placeholderData: keepsLast ? keepPreviousData : undefined,
    });
}

export function useFlockOverviews(): UseQueryResult<Overview[]> {
    const today = useToday();
    return useQuery({ queryKey: [DIARY_KEY, 'flock', today], queryFn: () => loadFlockOverviews(today) });
}
