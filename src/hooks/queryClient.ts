import { notifyManager, QueryClient } from '@tanstack/react-query';

/** Every query whose key starts with this is read again after each change to the diary. */
export const DIARY_KEY = 'diary';

// The default, a zero timer, costs each screen a frame.
notifyManager.setScheduler(queueMicrotask);

/** The defaults suit the local database: it needs no network, and only our own writes make a read stale. */
export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, retry: false },
            mutations: { networkMode: 'always' },
        },
    });
}

/** Reads that no screen holds are dropped, so a screen that opens later never starts from an outdated one. */
export function refreshDiaryQueries(client: QueryClient): Promise<void> {
    client.removeQueries({ queryKey: [DIARY_KEY], predicate: (query) => !query.getObserversCount() });
    return client.invalidateQueries({ queryKey: [DIARY_KEY] });
}
