import type { UploadsPage } from '@/types/gallery';
import type { LikeTally } from '@/types/sharing';

import { read, write } from './connection';

/** Without a post, the total of all the keeper's posts. */
export function loadTally(postId: string = 'total'): Promise<LikeTally | null> {
    return read((db) =>
        db.getFirstAsync<LikeTally>('SELECT likes, shown, seen FROM like_tallies WHERE subject = ?', [postId]),
    );
}

export async function hasOwnPosts(): Promise<boolean> {
    return (
        (await read((db) => db.getFirstAsync(`SELECT 1 FROM like_tallies WHERE subject <> 'total' LIMIT 1`))) !== null
    );
}

/** The page's own posts count as they are stored, which may be newer than the page. */
export async function keepTotal({ posts, totalLikes }: UploadsPage): Promise<void> {
    const elsewhere = posts.reduce((likes, post) => likes - post.likeCount, totalLikes);
    await write((db) =>
        db.runAsync(
            `INSERT INTO like_tallies (subject, likes)
             SELECT 'total', ? + coalesce(sum(likes), 0) FROM like_tallies WHERE subject IN (SELECT value FROM json_each(?))
             ON CONFLICT DO UPDATE SET likes = excluded.likes`,
            [elsewhere, JSON.stringify(posts.map(({ postId }) => postId))],
        ),
    );
}

/** From here on, only likes that the last look did not show are new. */
export function beginLook(): Promise<void> {
    return write((db) => db.execAsync('UPDATE like_tallies SET seen = shown WHERE seen <> shown'));
}

/** Called while the keeper looks, and not on leaving, since the app may be ended first. */
export function markShown(): Promise<void> {
    return write((db) => db.execAsync('UPDATE like_tallies SET shown = likes WHERE shown <> likes'));
}
