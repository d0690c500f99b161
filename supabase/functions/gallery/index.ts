import { z } from 'zod';
import type { GalleryPost } from '@/types/gallery';
import { callSql } from '../_shared/database.ts';
import { sweepFiles } from '../_shared/files.ts';
import { readPosts, withAddresses, type StoredPost } from '../_shared/posts.ts';
import { POST_ID, serveCalls, type CallsOf } from '../_shared/serve.ts';

interface StoredPage {
    posts: StoredPost[];
    nextCursor: string | null;
}

// Only shapes are checked here. The rules are in the database, where no client can go round them.
const PAGE = z.object({ speciesId: z.string().nullish(), cursor: z.string().nullish() });
const ONE_POST = z.object({ postId: POST_ID });
const WISH = z.int().nonnegative();

function signAll(posts: StoredPost[]): Promise<GalleryPost[]> {
    return Promise.all(posts.map(withAddresses));
}

const calls: CallsOf<'gallery'> = {
    'gallery/feed': {
        body: PAGE.extend({ order: z.enum(['newest', 'loved', 'liked']) }),
        async answer({ order, speciesId = null, cursor = null }, caller) {
            const args = { feed_order: order, species: speciesId, page_cursor: cursor };
            const page = await callSql<StoredPage>(caller, 'feed_page', args);
            return { ...page, posts: await signAll(page.posts) };
        },
    },
    'gallery/posts': {
        body: z.object({ postIds: z.array(POST_ID) }),
        async answer({ postIds }, caller) {
            return { posts: await signAll(await readPosts(caller, postIds)) };
        },
    },
    'gallery/my-uploads': {
        body: PAGE,
        async answer({ speciesId = null, cursor = null }, caller) {
            const args = { species: speciesId, page_cursor: cursor };
            const page = await callSql<StoredPage & { totalLikes: number }>(caller, 'my_uploads_page', args);
            return { ...page, posts: await signAll(page.posts) };
        },
    },
    'gallery/create-post': {
        body: ONE_POST.extend({ speciesId: z.string().nullable(), birdName: z.string().trim() }),
        async answer({ postId, speciesId, birdName }, caller) {
            const args = { post_id: postId, species_id: speciesId, bird_name: birdName };
            return { post: await withAddresses(await callSql(caller, 'create_post', args)) };
        },
    },
    'gallery/set-liked': {
        body: ONE_POST.extend({ liked: z.boolean(), wish: WISH }),
        answer({ postId, liked, wish }, caller) {
            return callSql(caller, 'set_liked', { post_id: postId, liked, wish });
        },
    },
    'gallery/report': {
        body: ONE_POST,
        async answer({ postId }, caller) {
            await callSql(caller, 'report_post', { post_id: postId });
            return {};
        },
    },
    'gallery/delete-post': {
        body: ONE_POST,
        async answer({ postId }, caller) {
            await callSql(caller, 'delete_post', { post_id: postId });
            await sweepFiles();
            return {};
        },
    },
    'gallery/delete-my-data': {
        body: z.object({ wish: WISH }),
        async answer({ wish }, caller) {
            await callSql(caller, 'delete_my_data', { wish });
            await sweepFiles();
            return {};
        },
    },
};

serveCalls(calls);
