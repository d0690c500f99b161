import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useGallery } from '@/context/GalleryContext';
import type { GalleryPost } from '@/types/gallery';

/** Its data is null once the post is gone. */
export function useGalleryPost(postId: string): UseQueryResult<GalleryPost | null> {
    return useQuery(useGallery().posts.query(postId));
}
