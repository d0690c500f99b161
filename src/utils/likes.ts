import type { GalleryPost } from '@/types/gallery';
import type { PostNews } from '@/types/sharing';

export type Heart = Pick<GalleryPost, 'liked' | 'likeCount'>;

/** The server's last word, with a tap that it has not answered yet. */
export function heartOf({ liked, likeCount }: Heart, wish: boolean = liked): Heart {
    return { liked: wish, likeCount: Math.max(0, likeCount + Number(wish) - Number(liked)) };
}

/** Replies arrive in any order, so an older one never replaces a newer count or undoes a verdict. */
export function mergePost(known: GalleryPost | undefined, news: PostNews): GalleryPost | undefined {
    if (!known) return 'status' in news ? { liked: false, mine: false, ...news } : undefined;
    const merged = { ...known, ...news };
    if (merged.status === 'pending' && known.status !== 'pending') return known;
    const { liked, likeCount, likeVersion } = known.likeVersion > news.likeVersion ? known : merged;
    return { ...merged, liked, likeCount, likeVersion };
}
