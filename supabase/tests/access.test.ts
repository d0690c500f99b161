import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { birdJpeg, locatedBirdJpeg } from '../../dev/gallery/pictures';
import { newVisitor, postPhoto, submitPhoto, uploadPhoto } from '../../dev/gallery/visitors';
import {
    foldersHolding,
    freshSpecies,
    gallery,
    identities,
    idsOf,
    nextWish,
    postSeenBy,
    refused,
    setLiked,
    sql,
} from './support';

const speciesId = freshSpecies();
const passerBy = newVisitor(gallery);
const AS_JPEG = { contentType: 'image/jpeg' };
const SMALL_FILE = Buffer.from('something else');
const bucketOf = (visitor) => visitor.client.storage.from('gallery');
let owner, other, jpeg, approved, pending, rejected, hidden;

before(async () => {
    [owner, other] = await identities(2);
    jpeg = await birdJpeg();
    approved = (await postPhoto(owner, jpeg, { speciesId })).postId;
    hidden = (await postPhoto(owner, jpeg, { speciesId })).postId;
    rejected = (await postPhoto(owner, await locatedBirdJpeg(), { speciesId })).postId;
    pending = (await submitPhoto(owner, jpeg, { speciesId })).postId;
    for (const postId of [approved, hidden]) await setLiked(other, postId, true);
    await sql`update gallery.posts set hidden = true where id = ${hidden}`;
});

test('only the owner is sent a pending, rejected or hidden post', async () => {
    const postIds = [pending, rejected, hidden, approved];
    assert.deepEqual(idsOf(await owner.call('gallery/my-uploads', {})), postIds);
    assert.deepEqual(idsOf(await owner.call('gallery/posts', { postIds })), postIds);
    assert.deepEqual(idsOf(await other.call('gallery/my-uploads', {})), []);
    assert.deepEqual(idsOf(await other.call('gallery/feed', { order: 'liked', speciesId })), [approved]);
    for (const visitor of [other, passerBy]) {
        assert.deepEqual(idsOf(await visitor.call('gallery/posts', { postIds })), [approved]);
        for (const order of ['newest', 'loved']) {
            assert.deepEqual(idsOf(await visitor.call('gallery/feed', { order, speciesId })), [approved]);
        }
    }
});

test('nobody else can like, report or check a post that is not shown', async () => {
    for (const postId of [pending, rejected, hidden, randomUUID()]) {
        await refused(setLiked(other, postId, true), 'notFound');
        await refused(other.call('gallery/report', { postId }), 'notFound');
        await refused(other.call('moderation/check', { postId }), 'notFound');
    }
});

test('no reply names an owner or a fan, not even inside a signed address', async () => {
    const post = await postSeenBy(passerBy, approved);
    const claims = [post.imageUrl, post.thumbnailUrl].map((url) => Buffer.from(url.split('.').at(-2), 'base64url'));
    assert.match(claims.join(), new RegExp(approved));
    assert.doesNotMatch(JSON.stringify(post) + claims.join(), new RegExp(`${owner.userId}|${other.userId}`));
    assert.deepEqual([post.mine, post.liked, post.likeCount], [false, false, 1]);
});

test("nobody can take over or delete another identity's post", async () => {
    await refused(submitPhoto(other, jpeg, { postId: approved, birdName: 'Mine now' }), 'notYours');
    await refused(other.call('gallery/delete-post', { postId: approved }), 'notYours');
    await uploadPhoto(other, pending, jpeg);
    await other.call('gallery/delete-my-data', { wish: nextWish() });
    assert.equal((await postSeenBy(passerBy, approved)).birdName, 'Kiwi');
    assert.deepEqual(await foldersHolding(approved), ['photos', 'thumbnails']);
    assert.deepEqual(await foldersHolding(pending), ['incoming']);
});

test('without an identity the gallery is read-only', async () => {
    const body = { postId: approved, speciesId, birdName: 'Kiwi', liked: true, wish: 1 };
    for (const name of ['create-post', 'set-liked', 'report', 'delete-post', 'delete-my-data', 'my-uploads']) {
        await refused(passerBy.call(`gallery/${name}`, body), 'noIdentity');
    }
    await refused(passerBy.call('moderation/check', body), 'noIdentity');
    await assert.rejects(uploadPhoto({ ...passerBy, userId: owner.userId }, randomUUID(), SMALL_FILE));
});

test('a token edited to name the owner is refused', async () => {
    const [header, claims, signature] = (await other.client.auth.getSession()).data.session.access_token.split('.');
    const edited = { ...JSON.parse(Buffer.from(claims, 'base64url')), sub: owner.userId };
    const token = [header, Buffer.from(JSON.stringify(edited)).toString('base64url'), signature].join('.');
    for (const name of ['gallery/my-uploads', 'gallery/feed']) {
        const options = { body: { order: 'newest' }, headers: { Authorization: `Bearer ${token}` } };
        const { error } = await other.client.functions.invoke(name, options);
        assert.deepEqual(await error.context.json(), { error: 'noIdentity' });
    }
});

test('a client can neither read nor write any table, so statuses, counts, fans and reporters are out of reach', async () => {
    const tables = await sql`select tablename, rowsecurity from pg_tables where schemaname = 'gallery'`;
    assert.ok(tables.length >= 7);
    for (const { tablename, rowsecurity } of tables) {
        assert.ok(rowsecurity, tablename);
        assert.ok((await other.client.from(tablename).select()).error, tablename);
        assert.ok((await other.client.schema('gallery').from(tablename).select()).error, tablename);
    }
    const attempts = [
        ...tables.flatMap(({ tablename }) => [`select from gallery.${tablename}`, `delete from gallery.${tablename}`]),
        'select from gallery.posts_to_review',
        `update gallery.posts set status = 'approved', like_count = 99 where id = '${pending}'`,
        `select gallery.restore_post('${hidden}')`,
    ];
    for (const role of ['anon', 'authenticated']) {
        for (const attempt of attempts) {
            await assert.rejects(
                sql.begin((as) => as.unsafe(`set local role ${role}; ${attempt}`)),
                { code: '42501' },
            );
        }
    }
});

test("an owner cannot call moderation's own functions", async () => {
    const calls = {
        finish_check: { post_id: pending, new_status: 'approved', reason: null },
        claim_post: { post_id: pending },
        sweep_gallery: {},
    };
    for (const [name, args] of Object.entries(calls)) {
        for (const { client } of [owner, passerBy]) assert.equal((await client.rpc(name, args)).error?.code, '42501');
    }
    assert.equal((await postSeenBy(owner, pending)).status, 'pending');
});

test('no client can download, sign, list, replace or remove a file', async () => {
    const paths = [`incoming/${owner.userId}/${pending}.jpg`, `photos/${approved}.jpg`, `thumbnails/${hidden}.jpg`];
    for (const bucket of [owner, other, passerBy].map(bucketOf)) {
        for (const path of paths) {
            assert.ok((await bucket.download(path)).error, path);
            assert.ok((await bucket.createSignedUrl(path, 60)).error, path);
            assert.ok((await bucket.upload(path, SMALL_FILE, { ...AS_JPEG, upsert: true })).error, path);
            assert.ok((await bucket.update(path, SMALL_FILE, AS_JPEG)).error, path);
            assert.deepEqual((await bucket.list(path.slice(0, path.lastIndexOf('/')))).data ?? [], []);
            await bucket.remove([path]);
        }
    }
    assert.deepEqual(await foldersHolding(pending), ['incoming']);
    const served = await fetch((await postSeenBy(other, approved)).imageUrl);
    assert.ok(jpeg.equals(Buffer.from(await served.arrayBuffer())));
});

test("uploads go only to the identity's own incoming folder, as JPEGs of at most 5 MiB", async (context) => {
    const name = `${randomUUID()}.jpg`;
    const own = `incoming/${other.userId}`;
    const refusal = async (path, bytes, options = AS_JPEG) =>
        (await bucketOf(other).upload(path, bytes, options)).error?.statusCode;
    for (const path of [`photos/${name}`, `incoming/${owner.userId}/${name}`, `${own}/a/${name}`, `${own}/notes.jpg`]) {
        assert.equal(await refusal(path, SMALL_FILE), '403', path);
    }
    assert.equal(await refusal(`${own}/${name}`, SMALL_FILE, { contentType: 'text/html' }), '415');

    // Tried with the limit lowered: refusing a large upload midway can bring a local Supabase down.
    const [{ bytes }] = await sql`select file_size_limit::int as bytes from storage.buckets where id = 'gallery'`;
    assert.equal(bytes, 5 * 1024 * 1024);
    const setLimit = async (limit) =>
        await sql`update storage.buckets set file_size_limit = ${limit} where id = 'gallery'`;
    context.after(() => setLimit(bytes));
    await setLimit(SMALL_FILE.length - 1);
    assert.equal(await refusal(`${own}/${name}`, SMALL_FILE), '413');
});
