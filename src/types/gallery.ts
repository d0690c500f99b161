import type { Instant } from './diary';

export type PostStatus = 'pending' | 'approved' | 'rejected';
export type RejectionReason = 'unsafe' | 'person' | 'noBird' | 'broken' | 'location';
export type FeedOrder = 'newest' | 'loved' | 'liked';

export interface GalleryPost {
    postId: string;
    speciesId: string | null;
    birdName: string;
    createdAt: Instant;
    status: PostStatus;
    /** Hidden by reports until the operator has looked. Only its owner is ever sent such a post. */
    hidden: boolean;
    rejection: RejectionReason | null;
    likeCount: number;
    /** Rises with every change of the count, so an older reply can be told from a newer one. */
    likeVersion: number;
    liked: boolean;
    mine: boolean;
    /** Signed and short-lived. Null where no checked picture exists. */
    imageUrl: string | null;
    thumbnailUrl: string | null;
}

export interface FeedPage {
    posts: GalleryPost[];
    nextCursor: string | null;
}

export interface UploadsPage extends FeedPage {
    totalLikes: number;
}

export type LikeState = Pick<GalleryPost, 'postId' | 'liked' | 'likeCount' | 'likeVersion'>;

export type GalleryErrorCode =
    'invalid' | 'noIdentity' | 'notYours' | 'notFound' | 'noFile' | 'deleted' | 'limit' | 'unavailable';

interface PageRequest {
    speciesId?: string | null;
    cursor?: string | null;
}

type NoReply = Record<string, never>;

/** Each call by the name that `functions.invoke` takes. docs/gallery-api.md describes them. */
export interface GalleryCalls {
    'gallery/feed': { body: PageRequest & { order: FeedOrder }; reply: FeedPage };
    'gallery/posts': { body: { postIds: string[] }; reply: { posts: GalleryPost[] } };
    'gallery/my-uploads': { body: PageRequest; reply: UploadsPage };
    'gallery/create-post': {
        body: Pick<GalleryPost, 'postId' | 'speciesId' | 'birdName'>;
        reply: { post: GalleryPost };
    };
    'gallery/set-liked': { body: { postId: string; liked: boolean; wish: number }; reply: LikeState };
    'gallery/report': { body: { postId: string }; reply: NoReply };
    'gallery/delete-post': { body: { postId: string }; reply: NoReply };
    'gallery/delete-my-data': { body: { wish: number }; reply: NoReply };
    'moderation/check': { body: { postId: string }; reply: { post: GalleryPost } };
}
