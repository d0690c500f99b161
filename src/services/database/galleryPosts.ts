import type { GalleryPost } from '@/types/gallery';
import type { PostNews } from '@/types/sharing';
import { mergePost } from '@/utils/likes';

import { runInBatches } from './batch';
import { read, write, type Database } from './connection';

const AMONG_IDS = 'IN (SELECT value FROM json_each(?))';
const idsOf = (posts: PostNews[]): string => JSON.stringify(posts.map(({ postId }) => postId));

async function selectPosts(db: Database, ids: string): Promise<Map<string, GalleryPost>> {
    const rows = await db.getAllAsync<{ id: string; post: string; liked: number }>(
        `SELECT id, post, liked_at IS NOT NULL AS liked
         FROM gallery_posts LEFT JOIN like_marks ON post_id = id WHERE id ${AMONG_IDS}`,
        [ids],
    );
    return new Map(rows.map(({ id, post, liked }) => [id, { ...JSON.parse(post), liked: Boolean(liked) }]));
}

export async function loadPost(postId: string): Promise<GalleryPost | undefined> {
    return (await read((db) => selectPosts(db, JSON.stringify([postId])))).get(postId);
}

export function keepPosts(news: PostNews[]): Promise<GalleryPost[]> {
    return write(async (db) => {
        const now = new Date();
        const stored = await selectPosts(db, idsOf(news));
        const posts = news.flatMap((item) => mergePost(stored.get(item.postId), item) ?? []);
        await runInBatches(
            db,
            posts.map(({ liked: _liked, ...post }) => [post.postId, now.getTime(), JSON.stringify(post)]),
            (values) =>
                `INSERT INTO gallery_posts VALUES ${values}
                 ON CONFLICT DO UPDATE SET read_at = excluded.read_at, post = excluded.post`,
        );
        await db.runAsync(`DELETE FROM like_marks WHERE post_id ${AMONG_IDS}`, [
            idsOf(posts.filter((post) => !post.liked)),
        ]);
        await runInBatches(
            db,
            posts.filter((post) => post.liked).map((post) => [post.postId, now.toISOString()]),
            (values) => `INSERT OR IGNORE INTO like_marks VALUES ${values}`,
        );
        await runInBatches(
            db,
            posts.filter((post) => post.mine).map((post) => [post.postId, post.likeCount, post.liked]),
            (values) =>
                `INSERT INTO like_tallies (subject, likes, liked) VALUES ${values}
                 ON CONFLICT DO UPDATE SET likes = excluded.likes, liked = excluded.liked`,
        );
        return posts;
    });
}

/** The diary's photo stays marked as shared, so saving its entry again does not bring the post back. */
export function removePost(postId: string): Promise<void> {
    return write(async (db) => {
        await db.runAsync('DELETE FROM gallery_posts WHERE id = ?', [postId]);
        await db.runAsync('DELETE FROM like_tallies WHERE subject = ?', [postId]);
        await db.runAsync('DELETE FROM upload_jobs WHERE id = ?', [postId]);
    });
}

const FORGET_POSTS = `DELETE FROM gallery_posts; DELETE FROM like_tallies;
    DELETE FROM upload_jobs WHERE remote_post_id IS NOT NULL;`;

export function forgetGallery(): Promise<void> {
    return write((db) => db.execAsync(`${FORGET_POSTS} DELETE FROM reported_posts;`));
}

/** Records whose hearts and posts are stored. True if they were another identity's, and so have been forgotten. */
export function recordOwner(userId: string): Promise<boolean> {
    return write(async (db) => {
        const { changes } = await db.runAsync('DELETE FROM gallery_owner WHERE id <> ?', [userId]);
        if (changes) await db.execAsync(FORGET_POSTS);
        await db.runAsync('INSERT OR IGNORE INTO gallery_owner VALUES (?)', [userId]);
        return changes > 0;
    });
}
