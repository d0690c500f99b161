import type { FeedOrder, GalleryErrorCode, GalleryPost, LikeState, PostStatus } from './gallery';

export type UploadState = 'queued' | 'uploading' | 'failed' | PostStatus;

/** `unreachable`: no reply came. `noPhoto`: the photo's file is gone from the device. */
export type FaultCode = GalleryErrorCode | 'unreachable' | 'noPhoto';

export interface UploadProgress {
    state: UploadState;
    attempts: number;
    lastError: FaultCode | null;
    /** Milliseconds since 1970. Null once the queue has nothing more to do by itself. */
    nextTryAt: number | null;
    /** The identity that it was sent as. Null while nothing has left the device. */
    ownerId: string | null;
    remotePostId: string | null;
}

/** `file`, `speciesId` and `birdName` are all of the diary that the queue ever sees. */
export interface UploadJob extends UploadProgress {
    /** Also the id of its post, which is why a repeated upload cannot post twice. */
    id: string;
    file: string;
    speciesId: string | null;
    birdName: string;
}

export interface ListChoice {
    view: FeedOrder | 'mine';
    speciesId: string | null;
}

/** Lists hold only ids. Each post is kept once, so every list shows the same figure. */
export interface ListPage {
    postIds: string[];
    nextCursor: string | null;
}

/** What a reply tells of a post. One read without an identity says nothing of `liked` and `mine`. */
export type PostNews = GalleryPost | Omit<GalleryPost, 'liked' | 'mine'> | LikeState;

/** The likes of one of the keeper's posts, or of them all. */
export interface LikeTally {
    likes: number;
    /** As My uploads last showed them. */
    shown: number;
    /** As it showed them in the look before the present one. */
    seen: number;
}

/** The device's copy of the posts that were read. */
export interface PostShelf {
    load: (postId: string) => Promise<GalleryPost | undefined>;
    /** Answers with the posts as they stand once the news is merged in. */
    keep: (news: PostNews[]) => Promise<GalleryPost[]>;
    remove: (postId: string) => Promise<void>;
}
