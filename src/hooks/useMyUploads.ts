import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useGallery } from '@/context/GalleryContext';
import type { LikeTally, UploadJob } from '@/types/sharing';

import { SHARING_KEY } from './galleryQuery';

const TALLIES_KEY = [...SHARING_KEY, 'tally'];

export function useOpenJobs(): UploadJob[] | undefined {
    return useQuery({ queryKey: [...SHARING_KEY, 'openJobs'], queryFn: useGallery().stored.loadOpenJobs }).data;
}

export function useUploadJob(postId: string): UseQueryResult<UploadJob | null> {
    const { stored } = useGallery();
    return useQuery({ queryKey: [...SHARING_KEY, 'job', postId], queryFn: () => stored.loadJob(postId), gcTime: 0 });
}

/** Without a post, the total. That is null until My uploads has been read once. */
export function useLikeTally(postId?: string): UseQueryResult<LikeTally | null> {
    const { stored } = useGallery();
    return useQuery({ queryKey: [...TALLIES_KEY, postId], queryFn: () => stored.loadTally(postId), gcTime: 0 });
}

/** Likes that come up while the keeper is `looking` stay marked as new until the next look. */
export function useLookAtLikes(looking: boolean): void {
    const client = useQueryClient();
    const { stored } = useGallery();
    const { dataUpdatedAt } = useLikeTally();
    useEffect(() => {
        const reread = (): void => void client.invalidateQueries({ queryKey: TALLIES_KEY });
        // Also on leaving, so that the next look starts without a flash of the old news.
        stored.beginLook().then(reread, reread);
    }, [looking, stored, client]);
    useEffect(() => {
        if (looking) stored.markShown().catch(() => undefined);
    }, [looking, stored, dataUpdatedAt]);
}
