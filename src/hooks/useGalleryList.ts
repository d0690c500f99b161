import { useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { GALLERY_LISTS_KEY } from '@/constants/gallery';
import { useGallery } from '@/context/GalleryContext';
import type { ListChoice, ListPage } from '@/types/sharing';

import { SHARING_KEY } from './galleryQuery';

export interface GalleryList {
    /** The device's copy until the server has answered. */
    postIds: string[];
    error: Error | null;
    waiting: boolean;
    hasMore: boolean;
    loadMore: () => void;
    /** Goes back to one page, read afresh. */
    refresh: () => Promise<unknown>;
    /** Repeats the read that failed. */
    retry: () => Promise<unknown>;
}

export function useGalleryList(choice: ListChoice): GalleryList {
    const client = useQueryClient();
    const { readPage, stored } = useGallery();
    const queryKey = [...GALLERY_LISTS_KEY, choice];
    // It is asked for offline too: the system's word on that can be wrong, and an answer puts it right.
    const live = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => readPage(choice, pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextCursor,
        gcTime: 0,
    });
    const saved = useQuery({
        queryKey: [...SHARING_KEY, 'list', choice],
        queryFn: () => stored.loadList(choice),
        enabled: !live.data,
        gcTime: 0,
    });
    const pages = live.data?.pages;
    const postIds = useMemo(
        () => (pages ? [...new Set(pages.flatMap((page) => page.postIds))] : (saved.data ?? [])),
        [pages, saved.data],
    );

    const refresh = async (): Promise<unknown> => {
        await client.cancelQueries({ queryKey });
        client.setQueryData<InfiniteData<ListPage>>(
            queryKey,
            (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
        );
        return live.refetch();
    };

    return {
        postIds,
        refresh,
        error: live.error,
        waiting: live.isPending || saved.isLoading,
        hasMore: live.hasNextPage,
        loadMore: () => void (live.hasNextPage && !live.isFetchingNextPage && live.fetchNextPage()),
        retry: live.isFetchNextPageError ? () => live.fetchNextPage() : refresh,
    };
}
