import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { approvedPosts, identities, nextWish, postSeenBy, sql } from './support';

let owner, reporters;
before(async () => ([owner, ...reporters] = await identities(4)));

const report = (reporter, postId) => reporter.call('gallery/report', { postId });
const allReport = (postId) => Promise.all(reporters.map((reporter) => report(reporter, postId)));
const isHidden = async (postId) => (await postSeenBy(owner, postId)).hidden;
const awaitsReview = async (postId) =>
    (await sql`select from gallery.posts_to_review where id = ${postId}`).length === 1;

test('the third identity to report a post hides it, however often the first two repeat themselves', async () => {
    const [postId] = await approvedPosts(owner, 1);
    for (const index of [0, 1, 0, 1]) await report(reporters[index], postId);
    await reporters[0].call('gallery/delete-my-data', { wish: nextWish() });
    await report(reporters[0], postId);
    assert.equal(await isHidden(postId), false);

    await report(reporters[2], postId);
    assert.deepEqual(await report(reporters[2], postId), {});
    assert.equal(await isHidden(postId), true);
    assert.equal(await postSeenBy(reporters[0], postId), undefined);
});

test('a hidden post waits for the operator even when its reporters delete their data', async () => {
    const [postId] = await approvedPosts(owner, 1);
    await allReport(postId);
    for (const reporter of reporters) await reporter.call('gallery/delete-my-data', { wish: nextWish() });
    assert.equal((await sql`select from gallery.reports where post_id = ${postId}`).length, 0);
    assert.deepEqual([await isHidden(postId), await awaitsReview(postId)], [true, true]);
});

test('the same identities cannot hide a post that the operator has restored', async () => {
    const [postId] = await approvedPosts(owner, 1);
    await allReport(postId);
    await sql`select gallery.restore_post(${postId})`;
    await allReport(postId);
    assert.deepEqual([await isHidden(postId), await awaitsReview(postId)], [false, false]);
});
