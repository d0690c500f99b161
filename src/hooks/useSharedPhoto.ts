import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { onForeground } from '@/services/device/network';
import { loadSharedPhoto, type SharedPhoto } from '@/services/diary/uploadJobs';
import { isGalleryConfigured } from '@/services/gallery/config';

import { galleryQuery, SHARING_KEY } from './galleryQuery';
import { useOnline } from './useOnline';

const RECOUNT_AFTER_MS = 60_000;

/** How a diary photo is doing in the gallery. Only one that is posted there ever causes a request. */
export function useSharedPhoto(photoId: string): SharedPhoto | null {
    const { data: shared = null } = useQuery({
        queryKey: [...SHARING_KEY, 'photo', photoId],
        queryFn: isGalleryConfigured() ? () => loadSharedPhoto(photoId) : skipToken,
    });
    const postId = useOnline() && shared?.state === 'approved' ? shared.postId : null;
    const { refetch } = useQuery({
        queryKey: ['recount', postId],
        queryFn: postId
            ? async ({ client }): Promise<null> => {
                  await (await client.ensureQueryData(galleryQuery)).posts.renew(postId);
                  return null;
              }
            : skipToken,
        staleTime: RECOUNT_AFTER_MS,
    });
    useEffect(() => {
        if (!postId) return;
        const foreground = onForeground(refetch);
        return () => foreground.remove();
    }, [postId, refetch]);
    return shared;
}
