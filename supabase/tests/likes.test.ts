import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { seedLikes } from '../../dev/gallery/seed';
import { approvedPosts, gallery, identities, nextWish, postSeenBy, setLiked, sql } from './support';

let owner, fan, rival;
before(async () => ([owner, fan, rival] = await identities(3)));

const rowsFor = async (postId) => (await sql`select from gallery.likes where post_id = ${postId}`).length;

test('4 likes become 5, never 6, and 4 again, and only a change raises the version', async () => {
    const [postId] = await approvedPosts(owner, 1);
    await seedLikes(gallery, postId, 4);
    const { likeVersion } = await postSeenBy(fan, postId);
    const liked = { postId, liked: true, likeCount: 5, likeVersion: likeVersion + 1 };
    const unliked = { postId, liked: false, likeCount: 4, likeVersion: likeVersion + 2 };
    assert.deepEqual(await setLiked(fan, postId, true), liked);
    assert.deepEqual(await setLiked(fan, postId, true), liked);
    assert.equal((await postSeenBy(fan, postId)).liked, true);
    assert.equal((await postSeenBy(rival, postId)).liked, false);
    assert.deepEqual(await setLiked(fan, postId, false), unliked);
    assert.deepEqual(await setLiked(fan, postId, false), unliked);
});

test('taps end on the last wish, in whatever order and however often they arrive', async () => {
    const arrivals = fc
        .array(fc.boolean(), { minLength: 1, maxLength: 4 })
        .map((taps) => taps.map((liked, index) => ({ liked, wish: index + 1 })))
        .chain((taps) => fc.shuffledSubarray([...taps, ...taps], { minLength: taps.length }));
    const property = fc.asyncProperty(arrivals, fc.boolean(), async (taps, together) => {
        const [postId] = await approvedPosts(owner, 1);
        const send = ({ liked, wish }) => setLiked(fan, postId, liked, wish);
        if (together) await Promise.all(taps.map(send));
        else for (const tap of taps) await send(tap);
        const last = taps.reduce((a, b) => (a.wish > b.wish ? a : b));
        const { liked, likeCount } = await postSeenBy(fan, postId);
        assert.deepEqual([liked, likeCount], [last.liked, Number(last.liked)]);
    });
    await fc.assert(property, { seed: 5, numRuns: 20 });
});

test('a clock that was set back is obeyed once the higher wish has expired', async () => {
    const [postId] = await approvedPosts(owner, 1);
    await setLiked(fan, postId, true, Number.MAX_SAFE_INTEGER);
    assert.equal((await setLiked(fan, postId, false)).liked, true);
    await sql`update gallery.wishes set expires_at = now() where post_id = ${postId}`;
    assert.equal((await setLiked(fan, postId, false)).liked, false);
});

test("deleting my data takes my likes off others' counts, and a late like does not put one back", async () => {
    const [liked, late] = await approvedPosts(owner, 2);
    await setLiked(rival, liked, true);
    const { likeVersion } = await setLiked(fan, liked, true);
    const lateWish = nextWish();
    await fan.call('gallery/delete-my-data', { wish: nextWish() });
    const post = await postSeenBy(fan, liked);
    assert.deepEqual([post.liked, post.likeCount, post.likeVersion], [false, 1, likeVersion + 1]);
    assert.equal((await setLiked(fan, late, true, lateWish)).likeCount, 0);
    assert.equal((await setLiked(fan, late, true)).likeCount, 1);
});

test('likes, unlikes and deletions racing each other all succeed and leave each count equal to its rows', async () => {
    const postIds = await approvedPosts(owner, 3);
    const steps = fc.sample(fc.tuple(fc.boolean(), fc.nat(2), fc.nat(9)), { seed: 9, numRuns: 80 });
    await Promise.all(
        steps.map(([first, post, action]) => {
            const who = first ? fan : rival;
            return action === 5
                ? who.call('gallery/delete-my-data', { wish: nextWish() })
                : setLiked(who, postIds[post], action > 2);
        }),
    );
    for (const postId of postIds) assert.equal((await postSeenBy(fan, postId)).likeCount, await rowsFor(postId));
});

test('an identity that the operator deletes takes its likes along', async () => {
    const [postId] = await approvedPosts(owner, 1);
    await setLiked(rival, postId, true);
    await sql`delete from auth.users where id = ${rival.userId}`;
    assert.equal((await postSeenBy(fan, postId)).likeCount, 0);
    await assert.rejects(setLiked(rival, postId, true), { message: 'noIdentity' });
});
