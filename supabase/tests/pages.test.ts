import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { seedLikes } from '../../dev/gallery/seed';
import { newVisitor } from '../../dev/gallery/visitors';
import { approvedPosts, freshSpecies, gallery, identities, idsOf, refused, setLiked, sql } from './support';

let owner, fan;
before(async () => ([owner, fan] = await identities(2)));

async function everyPage(visitor, name, body) {
    const pages = [];
    let cursor = null;
    do {
        const page = await visitor.call(name, { ...body, cursor });
        pages.push(idsOf(page));
        cursor = page.nextCursor;
    } while (cursor);
    return pages;
}

test('every order pages through posts of the same millisecond, each once, with no empty last page', async () => {
    const speciesId = freshSpecies();
    const postIds = await approvedPosts(owner, 48, speciesId);
    await sql`
        insert into gallery.likes (post_id, user_id, species_id, liked_at)
        select id, ${fan.userId}, species_id, created_at from gallery.posts where species_id = ${speciesId}`;
    const [ofAnotherSpecies] = await approvedPosts(owner, 1, freshSpecies());
    await setLiked(fan, ofAnotherSpecies, true);

    const expected = [postIds.slice(0, 24), postIds.slice(24)];
    for (const order of ['newest', 'loved', 'liked']) {
        assert.deepEqual(await everyPage(fan, 'gallery/feed', { order, speciesId }), expected, order);
    }
    assert.deepEqual(await everyPage(owner, 'gallery/my-uploads', { speciesId }), expected);
    assert.equal((await owner.call('gallery/my-uploads', { speciesId })).totalLikes, 49);
    for (const order of ['newest', 'liked']) {
        assert.deepEqual(idsOf(await fan.call('gallery/feed', { order })).slice(0, 2), [ofAnotherSpecies, postIds[0]]);
    }
});

test('a new or deleted post does not shift the next page', async () => {
    const speciesId = freshSpecies();
    const postIds = await approvedPosts(owner, 26, speciesId);
    const { nextCursor: cursor } = await fan.call('gallery/feed', { order: 'newest', speciesId });
    await approvedPosts(owner, 3, speciesId);
    await owner.call('gallery/delete-post', { postId: postIds[23] });
    assert.deepEqual(idsOf(await fan.call('gallery/feed', { order: 'newest', speciesId, cursor })), postIds.slice(24));
});

test('"most loved" counts the likes of the last seven days, and shows the all-time count', async () => {
    const speciesId = freshSpecies();
    const [, faded, fading, rising] = await approvedPosts(owner, 4, speciesId);
    await seedLikes(gallery, faded, 20, 7.01);
    await seedLikes(gallery, fading, 9, 8);
    await seedLikes(gallery, fading, 2, 6.99);
    await seedLikes(gallery, rising, 3);
    const { posts } = await newVisitor(gallery).call('gallery/feed', { order: 'loved', speciesId });
    assert.deepEqual(
        posts.map(({ postId, likeCount }) => [postId, likeCount]),
        [
            [rising, 3],
            [fading, 11],
        ],
    );
});

test("taking back last month's like leaves this week's count alone", async () => {
    const speciesId = freshSpecies();
    const [postId] = await approvedPosts(owner, 1, speciesId);
    await setLiked(fan, postId, true);
    await sql`update gallery.likes set liked_at = now() - interval '30 days' where post_id = ${postId}`;
    assert.deepEqual(idsOf(await fan.call('gallery/feed', { order: 'loved', speciesId })), []);
    await seedLikes(gallery, postId, 1);
    await setLiked(fan, postId, false);
    assert.deepEqual(idsOf(await fan.call('gallery/feed', { order: 'loved', speciesId })), [postId]);
});

test('"liked by me" puts the latest like first, and is empty without an identity', async () => {
    const body = { order: 'liked', speciesId: freshSpecies() };
    const [a, b, c] = await approvedPosts(owner, 3, body.speciesId);
    for (const postId of [b, a, c]) await setLiked(fan, postId, true);
    assert.deepEqual(idsOf(await fan.call('gallery/feed', body)), [c, a, b]);
    assert.deepEqual(idsOf(await newVisitor(gallery).call('gallery/feed', body)), []);
});

test('a malformed request is refused as invalid', async () => {
    const requests = [
        ['gallery/nothing', {}],
        ['gallery/feed', undefined],
        ['gallery/feed', 'not JSON'],
        ['gallery/feed', { order: 'oldest' }],
        ['gallery/feed', { order: 'newest', cursor: "page 2'; --" }],
        ['gallery/feed', { order: 'newest', speciesId: 'x'.repeat(9000) }],
        ['gallery/posts', { postIds: ['7'] }],
        ['gallery/posts', { postIds: Array.from({ length: 49 }, () => randomUUID()) }],
        ['gallery/set-liked', { postId: randomUUID(), liked: 'yes', wish: 1 }],
        ['gallery/set-liked', { postId: randomUUID(), liked: true, wish: 1.5 }],
    ];
    for (const [name, body] of requests) await refused(fan.call(name, body), 'invalid');
});

test("a browser's preflight is answered", async () => {
    const response = await fetch(`${gallery.url}/functions/v1/gallery/feed`, { method: 'OPTIONS' });
    assert.equal(response.headers.get('access-control-allow-origin'), '*');
    assert.match(response.headers.get('access-control-allow-headers'), /authorization/i);
});
