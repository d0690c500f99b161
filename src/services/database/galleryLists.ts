import type { ListChoice } from '@/types/sharing';

import { read, write } from './connection';

const POSTS_PER_LIST = 240;
const UNLISTED_POSTS = 1000;

const nameOf = ({ view, speciesId }: ListChoice): string => `${view}/${speciesId ?? ''}`;

async function selectIds(query: string, values: (string | null)[]): Promise<string[]> {
    return (await read((db) => db.getAllAsync<{ id: string }>(query, values))).map(({ id }) => id);
}

/** The list as it was last read. "Liked by me" is made from the hearts, so it holds the latest too. */
export function loadList(choice: ListChoice): Promise<string[]> {
    return choice.view === 'liked'
        ? selectIds(
              `SELECT id FROM like_marks JOIN gallery_posts ON id = post_id WHERE ?1 IS NULL OR post ->> 'speciesId' = ?1
               ORDER BY liked_at DESC, like_marks.rowid LIMIT ${POSTS_PER_LIST}`,
              [choice.speciesId],
          )
        : selectIds('SELECT post_id AS id FROM gallery_lists WHERE list = ? ORDER BY rowid', [nameOf(choice)]);
}

/** A first page starts the list afresh, and clears out the posts that were read longest ago. */
export function keepPage(choice: ListChoice, postIds: string[], isFirst: boolean): Promise<void> {
    return write(async (db) => {
        if (isFirst) {
            await db.runAsync('DELETE FROM gallery_lists WHERE list = ?', [nameOf(choice)]);
            await db.runAsync(
                `DELETE FROM gallery_posts WHERE id IN (
                    SELECT id FROM gallery_posts WHERE id NOT IN (SELECT post_id FROM gallery_lists)
                    ORDER BY read_at DESC LIMIT -1 OFFSET ${UNLISTED_POSTS})`,
            );
        }
        await db.runAsync(
            `INSERT OR IGNORE INTO gallery_lists SELECT value, ?1 FROM json_each(?2)
             WHERE value IN (SELECT id FROM gallery_posts)
             AND (SELECT count(*) FROM gallery_lists WHERE list = ?1) < ${POSTS_PER_LIST} ORDER BY key`,
            [nameOf(choice), JSON.stringify(postIds)],
        );
    });
}

export async function markReported(postId: string): Promise<void> {
    await write((db) => db.runAsync('INSERT OR IGNORE INTO reported_posts VALUES (?)', [postId]));
}

export function withoutReported(postIds: string[]): Promise<string[]> {
    return selectIds(
        'SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT post_id FROM reported_posts) ORDER BY key',
        [JSON.stringify(postIds)],
    );
}
