import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';

import { GALLERY_KEY, GALLERY_LISTS_KEY } from '@/constants/gallery';
import { loadList, markReported } from '@/services/database/galleryLists';
import { forgetGallery, keepPosts, loadPost, recordOwner, removePost } from '@/services/database/galleryPosts';
import { beginLook, hasOwnPosts, loadTally, markShown } from '@/services/database/likeTallies';
import { createApi } from '@/services/gallery/api';
import { createLikes, type Likes } from '@/services/gallery/likes';
import { createPosts, type Posts } from '@/services/gallery/posts';
import type { ListChoice, ListPage } from '@/types/sharing';

import { loadJob, loadOpenJobs, removeUnpostedJobs, requeueJob, withdrawJob } from './jobs';
import { createQueue, type UploadQueue } from './queue';
import { readMyUploads, readPage } from './readPage';

const stored = { loadList, loadJob, loadOpenJobs, loadTally, beginLook, markShown };

/** Reading a list again takes a request a page, so one that is scrolled far down waits to be pulled. */
const SHORT_LISTS: QueryFilters = {
    queryKey: GALLERY_LISTS_KEY,
    predicate: ({ state }) => ((state.data as InfiniteData<ListPage> | undefined)?.pages.length ?? 0) <= 3,
};

export interface Gallery {
    posts: Posts;
    likes: Likes;
    queue: UploadQueue;
    /** What the device holds. None of it sends a request. */
    stored: typeof stored;
    signIn: () => Promise<string>;
    readPage: (choice: ListChoice, cursor: string | null) => Promise<ListPage>;
    refreshLists: () => void;
    /** Reads the total of the keeper's likes, if they have posts. A failure leaves the stored one. */
    recountMyLikes: () => void;
    retryUpload: (jobId: string) => Promise<void>;
    stopUpload: (jobId: string) => Promise<void>;
    /** For a pending post that has lost its job along with its diary photo. */
    askForCheck: (postId: string) => Promise<void>;
    report: (postId: string) => Promise<void>;
    deletePost: (postId: string) => Promise<void>;
    deleteMyData: () => Promise<void>;
}

/**
 * Joins the server's side of the gallery to the device's. This is the only way to either, and is loaded on first use.
 * `onChange` is called whenever something in `stored` may have changed.
 */
export function openGallery(client: QueryClient, onChange: () => void): Gallery {
    const api = createApi(async (userId) => {
        if (await recordOwner(userId).catch(() => false)) startAfresh();
    });
    const posts = createPosts(client, api, {
        load: loadPost,
        async keep(news) {
            const kept = await keepPosts(news);
            if (kept.some((post) => post.mine)) onChange();
            return kept;
        },
        remove: (postId) => removePost(postId).then(onChange),
    });
    const likes = createLikes(api, posts);
    const refreshLists = (): void =>
        void client.cancelQueries(SHORT_LISTS).then(() => client.invalidateQueries(SHORT_LISTS));
    const queue = createQueue({ api, posts, onChange, onPosted: refreshLists });

    function startAfresh(): void {
        posts.outdateReads();
        void client.resetQueries({ queryKey: [GALLERY_KEY] });
        onChange();
    }

    function jobsChanged(): void {
        onChange();
        void queue.wake();
    }

    return {
        posts,
        likes,
        queue,
        stored,
        refreshLists,
        signIn: api.signIn,
        async readPage(choice, cursor) {
            if (choice.view === 'liked') await likes.answered();
            const page = await readPage(posts, choice, cursor);
            if (choice.view === 'mine') onChange();
            likes.settle();
            return page;
        },
        recountMyLikes() {
            hasOwnPosts()
                .then(async (any) => any && readMyUploads(posts, {}))
                .then(onChange, () => undefined);
        },
        retryUpload: (jobId) => requeueJob(jobId).then(jobsChanged),
        stopUpload: (jobId) => withdrawJob(jobId).then(jobsChanged),
        askForCheck: async (postId) => posts.take([(await api.call('moderation/check', { postId })).post]),
        async report(postId) {
            await api.call('gallery/report', { postId });
            await markReported(postId);
            await posts.drop(postId);
        },
        async deletePost(postId) {
            await api.call('gallery/delete-post', { postId });
            await posts.drop(postId);
        },
        async deleteMyData() {
            // First, so that nothing more is posted even if the server cannot be reached.
            await removeUnpostedJobs();
            likes.forget();
            jobsChanged();
            if (await api.hasIdentity()) await api.call('gallery/delete-my-data', { wish: api.nextWish() });
            await forgetGallery();
            startAfresh();
        },
    };
}
