import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { countHistory, loadHistory, loadHistoryMonth, type HistoryPage } from '@/services/diary/history';
import type { Day } from '@/types/diary';
import type { HistoryFilter, HistoryItem } from '@/types/history';

import { DIARY_KEY } from './queryClient';

const FIRST_PAGE: HistoryPage = { before: '9999-12-32', size: 20 };
/** Larger, since a save reads every loaded page again. */
const LATER_PAGE_SIZE = 200;

// Each keystroke of a search is a query of its own, so none is kept once it is out of use.
const FLEETING = { gcTime: 0, placeholderData: keepPreviousData };

const joinPages = ({ pages }: InfiniteData<HistoryItem[]>): HistoryItem[] => pages.flat();

export function useHistory(birdId: string, filter: HistoryFilter): UseInfiniteQueryResult<HistoryItem[]> {
    return useInfiniteQuery({
        ...FLEETING,
        queryKey: [DIARY_KEY, 'history', birdId, filter],
        queryFn: ({ pageParam }) => loadHistory(birdId, filter, pageParam),
        initialPageParam: FIRST_PAGE,
        getNextPageParam: (items, _, { size }) => {
            const last = items[size - 1];
            return last && { before: last.date, size: LATER_PAGE_SIZE };
        },
        select: joinPages,
    });
}

export function useHistoryCount(birdId: string, filter: HistoryFilter): number | undefined {
    return useQuery({
        ...FLEETING,
        queryKey: [DIARY_KEY, 'historyCount', birdId, filter],
        queryFn: () => countHistory(birdId, filter),
    }).data;
}

export interface HistoryMonth {
    firstDay: Day;
    items: HistoryItem[];
}

export function useHistoryMonth(birdId: string, firstDay: Day): UseQueryResult<HistoryMonth> {
    return useQuery({
        ...FLEETING,
        queryKey: [DIARY_KEY, 'historyMonth', birdId, firstDay],
        queryFn: async () => ({ firstDay, items: await loadHistoryMonth(birdId, firstDay) }),
    });
}
