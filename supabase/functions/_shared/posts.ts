import type { SupabaseClient } from '@supabase/supabase-js';
import type { GalleryPost } from '@/types/gallery';
import { callSql } from './database.ts';
import { signedAddress } from './files.ts';

export type StoredPost = Omit<GalleryPost, 'imageUrl' | 'thumbnailUrl'>;

/** Those of the posts that the caller may see. */
export function readPosts(caller: SupabaseClient, postIds: string[]): Promise<StoredPost[]> {
    return callSql(caller, 'posts_by_id', { post_ids: postIds });
}

export async function withAddresses(post: StoredPost): Promise<GalleryPost> {
    if (post.status !== 'approved') return { ...post, imageUrl: null, thumbnailUrl: null };
    const [imageUrl, thumbnailUrl] = await Promise.all([
        signedAddress('photos', post.postId),
        signedAddress('thumbnails', post.postId),
    ]);
    return { ...post, imageUrl, thumbnailUrl };
}
