import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { submitPhoto, uploadPhoto } from '../../dev/gallery/visitors';
import { approvedPosts, identities, nextWish, postSeenBy, refused, setLiked, sql } from './support';

const FILE = Buffer.from('never checked');
let eager, calm;
before(async () => ([eager, calm] = await identities(2)));

async function lowerLimit(context, name, lowered) {
    const [{ maximum }] = await sql`select maximum from gallery.limits where name = ${name}`;
    await sql`update gallery.limits set maximum = ${lowered} where name = ${name}`;
    context.after(async () => await sql`update gallery.limits set maximum = ${maximum} where name = ${name}`);
}

test('files waiting for a post are limited for each identity', async (context) => {
    await lowerLimit(context, 'waiting_files', 2);
    const postId = randomUUID();
    await uploadPhoto(eager, postId, FILE);
    await uploadPhoto(eager, randomUUID(), FILE);
    await assert.rejects(uploadPhoto(eager, randomUUID(), FILE), { statusCode: '403' });
    await assert.rejects(uploadPhoto(eager, postId, FILE), { statusCode: '409' });
    await uploadPhoto(calm, randomUUID(), FILE);
});

test("a day's posts are limited: a repeat costs nothing, and deleting gives nothing back", async (context) => {
    await lowerLimit(context, 'posts_a_day', 1);
    const { postId, speciesId, birdName } = await submitPhoto(eager, FILE);
    await eager.call('gallery/create-post', { postId, speciesId, birdName });
    await eager.call('gallery/delete-my-data', { wish: nextWish() });
    await refused(submitPhoto(eager, FILE), 'limit');
    await submitPhoto(calm, FILE);
});

test("a day's likes are limited, unlikes never, and the next day starts afresh", async (context) => {
    await lowerLimit(context, 'likes_a_day', 1);
    const [first, second] = await approvedPosts(calm, 2);
    await setLiked(eager, first, true);
    await setLiked(eager, first, true);
    await refused(setLiked(eager, second, true), 'limit');
    assert.equal((await postSeenBy(eager, second)).likeCount, 0);
    assert.equal((await setLiked(eager, first, false)).likeCount, 0);
    await sql`update gallery.daily_use set day = day - 1 where user_id = ${eager.userId}`;
    assert.equal((await setLiked(eager, second, true)).likeCount, 1);
});

test("a day's reports are limited", async (context) => {
    await lowerLimit(context, 'reports_a_day', 1);
    const [first, second] = await approvedPosts(calm, 2);
    await eager.call('gallery/report', { postId: first });
    await eager.call('gallery/report', { postId: first });
    await refused(eager.call('gallery/report', { postId: second }), 'limit');
});
