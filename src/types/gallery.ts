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
