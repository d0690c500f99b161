import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import sharp from 'sharp';
import { birdJpeg, locatedBirdJpeg, nonBirdJpeg } from '../../dev/gallery/pictures';
import { copyPost } from '../../dev/gallery/seed';
import { clientOf, newVisitor, postPhoto, submitPhoto, uploadPhoto } from '../../dev/gallery/visitors';
import { foldersHolding, gallery, identities, idsOf, nextWish, postSeenBy, refused, sql } from './support';

const passerBy = newVisitor(gallery);
let owner, jpeg;
before(async () => ([[owner], jpeg] = await Promise.all([identities(1), birdJpeg()])));

const create = (postId, details) =>
    owner.call('gallery/create-post', { postId, speciesId: null, birdName: 'Kiwi', ...details });
const check = (postId) => owner.call('moderation/check', { postId });
const catchUp = () => passerBy.call('moderation/catch-up', {});
const served = async (url) => sharp(await (await fetch(url)).arrayBuffer()).metadata();

test('a bird is approved, and published with a thumbnail and without its metadata', async () => {
    const signed = await sharp(jpeg)
        .withExif({ IFD0: { Artist: 'A. Keeper' } })
        .toBuffer();
    const { postId, status, imageUrl } = await submitPhoto(owner, signed);
    assert.deepEqual([status, imageUrl], ['pending', null]);
    await Promise.all([check(postId), check(postId), create(postId)]);

    const post = await postSeenBy(passerBy, postId);
    const [photo, thumbnail] = await Promise.all([served(post.imageUrl), served(post.thumbnailUrl)]);
    assert.deepEqual([photo.width, photo.exif, thumbnail.width, thumbnail.height], [1600, undefined, 440, 440]);
    assert.deepEqual(await foldersHolding(postId), ['photos', 'thumbnails']);
    assert.deepEqual(idsOf(await owner.call('gallery/my-uploads', {})), [postId]);
});

test('sharing again from the start changes neither the post nor its checked photo', async () => {
    const { postId, createdAt } = await postPhoto(owner, jpeg);
    const again = await postPhoto(owner, await nonBirdJpeg(), { postId, birdName: 'Other' });
    assert.deepEqual([again.status, again.birdName, again.createdAt], ['approved', 'Kiwi', createdAt]);
    assert.ok(jpeg.equals(Buffer.from(await (await fetch(again.imageUrl)).arrayBuffer())));
    assert.deepEqual(await foldersHolding(postId), ['photos', 'thumbnails']);
});

test('a rejected photo is erased, and its owner is told why', async () => {
    const cases = [
        ['noBird', await nonBirdJpeg()],
        ['location', await locatedBirdJpeg()],
        ['broken', Buffer.from('<html>not a photo</html>')],
        ['broken', Buffer.concat([jpeg.subarray(0, jpeg.length / 2), jpeg.subarray(-2)])],
    ];
    for (const [reason, file] of cases) {
        const { postId, status, rejection, imageUrl } = await postPhoto(owner, file);
        assert.deepEqual([status, rejection, imageUrl], ['rejected', reason, null]);
        assert.deepEqual(await foldersHolding(postId), []);
    }
});

test('a check that fails leaves the post pending, and the next one settles it', async () => {
    const { postId } = await submitPhoto(owner, jpeg);
    await sql`update storage.buckets set allowed_mime_types = '{image/png}' where id = 'gallery'`;
    try {
        await refused(check(postId), 'unavailable');
    } finally {
        await sql`update storage.buckets set allowed_mime_types = '{image/jpeg}' where id = 'gallery'`;
    }
    assert.equal((await postSeenBy(owner, postId)).status, 'pending');
    assert.equal((await check(postId)).post.status, 'approved');
});

test('a post whose check was cut off is left alone for a while, then caught up without its owner', async () => {
    const { postId } = await submitPhoto(owner, jpeg);
    await sql`select public.claim_post(${postId})`;
    assert.equal((await check(postId)).post.status, 'pending');
    await sql`update gallery.posts set check_after = '2000-01-01' where id = ${postId}`;
    assert.deepEqual(await catchUp(), {});
    assert.equal((await postSeenBy(owner, postId)).status, 'approved');
});

test('a post needs its file, a name of 1 to 40 characters and a well-formed species', async () => {
    const postId = randomUUID();
    await refused(create(postId), 'noFile');
    await uploadPhoto(owner, postId, jpeg);
    for (const birdName of [' ', 'x'.repeat(41), 'a\0b']) await refused(create(postId, { birdName }), 'invalid');
    await refused(create(postId, { speciesId: 'Not an id' }), 'invalid');
    const birdName = `<b>'"${'🦜'.repeat(35)}`;
    assert.equal((await create(postId, { birdName })).post.birdName, birdName);
});

test('a deleted post leaves no file, and a late upload, create or check cannot bring it back', async () => {
    const { postId } = await postPhoto(owner, jpeg);
    await owner.call('gallery/delete-post', { postId });
    assert.deepEqual(await foldersHolding(postId), []);
    assert.deepEqual(await owner.call('gallery/delete-post', { postId }), {});
    await refused(submitPhoto(owner, jpeg, { postId }), 'deleted');
    await refused(check(postId), 'notFound');

    const slowCheck = clientOf(gallery.url, gallery.serviceKey).storage.from('gallery');
    await slowCheck.upload(`photos/${postId}.jpg`, jpeg, { contentType: 'image/jpeg' });
    assert.deepEqual(await foldersHolding(postId), ['incoming', 'photos']);
    await catchUp();
    assert.deepEqual(await foldersHolding(postId), []);
});

test('a delete that overtakes its create wins', async () => {
    const postId = randomUUID();
    await uploadPhoto(owner, postId, jpeg);
    await owner.call('gallery/delete-post', { postId });
    await refused(create(postId), 'deleted');
    assert.deepEqual(await foldersHolding(postId), []);
});

test('after a day, a file with no post is removed and a pending one is kept', async () => {
    const [abandoned, fresh] = [randomUUID(), randomUUID()];
    await uploadPhoto(owner, abandoned, jpeg);
    const { postId: pending } = await submitPhoto(owner, jpeg);
    await sql`update storage.objects set created_at = now() - interval '25 hours' where name like ${`%${owner.userId}%`}`;
    await uploadPhoto(owner, fresh, jpeg);
    await catchUp();
    assert.deepEqual(await Promise.all([abandoned, pending, fresh].map(foldersHolding)), [
        [],
        ['incoming'],
        ['incoming'],
    ]);
});

test('deleting my data leaves none of my posts or files, and the identity can share again', async () => {
    const { postId } = await postPhoto(owner, jpeg);
    await copyPost(gallery, postId, 2);
    const uploadedOnly = randomUUID();
    await uploadPhoto(owner, uploadedOnly, jpeg);
    const postIds = [uploadedOnly, ...idsOf(await owner.call('gallery/my-uploads', {}))];

    await owner.call('gallery/delete-my-data', { wish: nextWish() });
    assert.deepEqual(await owner.call('gallery/my-uploads', {}), { posts: [], nextCursor: null, totalLikes: 0 });
    assert.deepEqual((await Promise.all(postIds.map(foldersHolding))).flat(), []);
    await refused(create(uploadedOnly), 'deleted');
    assert.equal((await submitPhoto(owner, jpeg)).status, 'pending');
});
