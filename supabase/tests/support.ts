import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import postgres from 'postgres';
import { runningGallery } from '../../dev/gallery/localSupabase';
import { newIdentity } from '../../dev/gallery/visitors';

export const gallery = runningGallery();

/** The operator's view of the database. */
export const sql = postgres(gallery.databaseUrl, { max: 4, onnotice: () => undefined });

const madeHere = [];

export async function identities(count) {
    const made = await Promise.all(Array.from({ length: count }, () => newIdentity(gallery)));
    madeHere.push(...made.map(({ userId }) => userId));
    return made;
}

// Browser tests may use the same gallery next.
after(async () => {
    await sql`delete from auth.users where id = any (${madeHere}::uuid[])`;
    await sql.end();
});

let lastWish = 0;
export const nextWish = () => ++lastWish;

export const setLiked = (fan, postId, liked, wish = nextWish()) =>
    fan.call('gallery/set-liked', { postId, liked, wish });

export const refused = (call, code) => assert.rejects(call, { message: code });

export const idsOf = ({ posts }) => posts.map(({ postId }) => postId);

export const postSeenBy = async (visitor, postId) =>
    (await visitor.call('gallery/posts', { postIds: [postId] })).posts[0];

/** A species that no other test uses, which gives a test a feed of its own. */
export const freshSpecies = () => randomUUID().replaceAll('-', '');

/** Approved posts without pictures, newest first, all within a millisecond and in pairs at the same instant. */
export async function approvedPosts(owner, count, speciesId = null) {
    const rows = await sql`
        with made as (
            insert into gallery.posts (id, owner_id, species_id, bird_name, status, created_at)
            select gen_random_uuid(), ${owner.userId}, ${speciesId}, 'Kiwi', 'approved',
                now() - n / 2 * interval '1 microsecond'
            from generate_series(1, ${count}::int) n returning id, created_at
        )
        select id from made order by created_at desc, id desc`;
    return rows.map(({ id }) => id);
}

export async function foldersHolding(postId) {
    const files = await sql`select name from storage.objects where name like ${`%${postId}%`} order by name`;
    return files.map(({ name }) => name.split('/')[0]);
}
