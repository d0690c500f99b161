import { answerWith, lostReply, noConnection, startGalleryServer } from '@dev/jest/gallery/server';
import { atEachWrite, drain, holdTimers, setNow, setOnline, sql, TODAY, wipeCache } from '@dev/jest/phone';
import { seedBird, seedEntry, seedPhoto } from '@dev/jest/seed';
import { QueryClient } from '@tanstack/react-query';

import { erasePhotoFile, readPhotoFile } from '@/services/device/photoFolder';
import { deleteBird } from '@/services/diary/birds';
import { loadEntry } from '@/services/diary/entries';
import { hasUploadWork } from '@/services/diary/uploadJobs';

import { openGallery } from './openGallery';

const STEPS = ['upload', 'gallery/create-post', 'moderation/check'];

let server;
let gallery;

function relaunch() {
    gallery?.queue.rest();
    gallery = openGallery(new QueryClient(), () => undefined);
}

async function share(count = 1) {
    const bird = await seedBird();
    const photos = [];
    while (photos.length < count) photos.push(await seedPhoto());
    await seedEntry(bird, TODAY, { photos, share: true });
    return { bird, photos };
}

const jobs = () => sql('SELECT * FROM upload_jobs');

async function pass(ms) {
    await jest.advanceTimersByTimeAsync(ms);
    for (let round = 0; round < 5; round++) await drain();
}

beforeEach(() => {
    server = startGalleryServer();
    holdTimers();
    relaunch();
});
afterEach(() => gallery.queue.rest());

test('a shared photo is sent byte for byte from the app’s own copy, and approved', async () => {
    const { photos } = await share();
    wipeCache();
    const release = server.holdReply('gallery/create-post');
    const done = gallery.queue.wake();
    await pass(0);
    expect([...server.files.values()].map((file) => [...file])).toEqual([[...(await readPhotoFile(photos[0].file))]]);
    expect(await jobs()).toMatchObject([{ state: 'uploading', owner_id: 'keeper-1' }]);
    release();
    await done;
    expect(server.requests).toEqual(['signup', ...STEPS]);
    expect(server.posts).toMatchObject([{ birdName: 'Kiwi', speciesId: 'cockatiel', status: 'approved' }]);
    expect(await jobs()).toMatchObject([{ state: 'approved', remote_post_id: server.posts[0].postId }]);
    expect(await hasUploadWork()).toBe(false);
});

test('saving the entry again shares nothing again, even once the post is deleted', async () => {
    const { bird, photos } = await share();
    await gallery.queue.wake();
    await seedEntry(bird, TODAY, { photos, share: true });
    expect(await jobs()).toHaveLength(1);
    await gallery.deletePost(server.posts[0].postId);
    await seedEntry(bird, TODAY, { photos, share: true });
    expect(await jobs()).toEqual([]);
});

test.each(STEPS)('a lost reply to %s leads to one post', async (step) => {
    await share();
    server.once(step, lostReply);
    await gallery.queue.wake();
    await pass(4000);
    expect(server.posts).toHaveLength(1);
    expect(await jobs()).toMatchObject([{ state: 'approved' }]);
});

test('a network fault is tried five times with growing waits, and then when the keeper asks', async () => {
    await share();
    server.mishaps.upload = noConnection;
    await gallery.queue.wake();
    for (const [index, seconds] of [4, 12, 36, 108].entries()) {
        await pass(seconds * 1000 - 1);
        expect(await jobs()).toMatchObject([{ state: 'failed', attempts: index + 1, last_error: 'unreachable' }]);
        await pass(1);
    }
    await pass(86_400_000);
    await gallery.queue.wake();
    expect(server.count('upload')).toBe(5);

    server.mishaps = {};
    await gallery.retryUpload((await jobs())[0].id);
    await pass(0);
    expect(await jobs()).toMatchObject([{ state: 'approved' }]);
});

test.each([
    ['upload', answerWith(400, { statusCode: '413' }), 'invalid'],
    ['gallery/create-post', answerWith(429, { error: 'limit' }), 'limit'],
])('a refused %s is recorded, is not tried again, and holds up no other photo', async (step, refusal, cause) => {
    await share(2);
    server.once(step, refusal);
    await gallery.queue.wake();
    await pass(3_600_000);
    expect(await jobs()).toMatchObject([{ state: 'failed', attempts: 1, last_error: cause }, { state: 'approved' }]);
});

test('a photo whose file is gone fails without a request', async () => {
    await erasePhotoFile((await share()).photos[0].file);
    await gallery.queue.wake();
    expect(await jobs()).toMatchObject([{ state: 'failed', last_error: 'noPhoto', next_try_at: null }]);
    expect(server.requests).toEqual([]);
});

test('time offline uses up no attempts, though the connection dropped mid-upload and no event tells of its return', async () => {
    await share();
    server.once('upload', (serve) => {
        setOnline(false, { silently: true });
        return noConnection(serve);
    });
    await gallery.queue.wake();
    for (let round = 0; round < 8; round++) await pass(600_000);
    expect(await jobs()).toMatchObject([{ state: 'queued', attempts: 0 }]);
    setOnline(true, { silently: true });
    await pass(600_000);
    expect(await jobs()).toMatchObject([{ state: 'approved' }]);
});

test('uploads stay queued while sign-in is refused', async () => {
    await share();
    server.mishaps.signup = answerWith(429, { error_code: 'over_request_rate_limit' });
    await gallery.queue.wake();
    for (let round = 0; round < 8; round++) await pass(600_000);
    expect(await jobs()).toMatchObject([{ state: 'queued', attempts: 0 }]);
    server.mishaps = {};
    await pass(600_000);
    expect(await jobs()).toMatchObject([{ state: 'approved' }]);
});

test('a post stays pending, and is asked after, for as long as moderation cannot run', async () => {
    await share();
    server.mishaps['moderation/check'] = answerWith(503, { error: 'unavailable' });
    await gallery.queue.wake();
    for (let round = 0; round < 8; round++) await pass(600_000);
    expect(await jobs()).toMatchObject([{ state: 'pending' }]);
    server.mishaps = {};
    await pass(600_000);
    expect(await jobs()).toMatchObject([{ state: 'approved' }]);
    expect(server.count('upload')).toBe(1);
});

test('a clock that is put back does not strand a retry', async () => {
    await share();
    server.once('upload', noConnection);
    await gallery.queue.wake();
    setNow('2025-06-15T12:00:00Z');
    await gallery.queue.wake();
    expect(await jobs()).toMatchObject([{ state: 'approved' }]);
});

describe.each(['upload', 'gallery/create-post'])('while the reply to %s is awaited', (step) => {
    test.each([
        ['deleting the bird', ({ bird }) => deleteBird(bird.id)],
        ['deleting my gallery data', () => gallery.deleteMyData()],
        ['stopping the uploads', async () => Promise.all((await jobs()).map(({ id }) => gallery.stopUpload(id)))],
    ])('%s leaves nothing on the server', async (_, interrupt) => {
        const shared = await share(2);
        const release = server.holdReply(step);
        void gallery.queue.wake();
        await pass(0);
        await interrupt(shared);
        release();
        await gallery.queue.wake();
        expect([server.posts, [...server.files], await jobs()]).toEqual([[], [], []]);
        expect([server.count('upload'), server.count('moderation/check')]).toEqual([1, 0]);
        expect(await hasUploadWork()).toBe(false);
    });
});

test('deleting a diary photo leaves its post in the gallery', async () => {
    const { bird } = await share();
    await gallery.queue.wake();
    await deleteBird(bird.id);
    await gallery.queue.wake();
    expect(server.posts).toMatchObject([{ status: 'approved' }]);
});

test('deleting my gallery data before any use stops the queue and makes no identity', async () => {
    await share();
    await gallery.deleteMyData();
    await gallery.queue.wake();
    expect([await jobs(), server.requests]).toEqual([[], []]);
});

test.each(['fail', 'kill'])(
    '"%s" at each write of an upload loses nothing and posts each photo once',
    async (fault) => {
        const writes = await atEachWrite(fault, {
            given() {
                server = startGalleryServer();
                relaunch();
                return share(2);
            },
            when: () => gallery.queue.wake().then(gallery.queue.rest),
            async check({ bird, photos }) {
                setNow('2026-06-15T12:30:00Z');
                relaunch();
                await gallery.queue.wake();
                expect(await jobs()).toMatchObject([{ state: 'approved' }, { state: 'approved' }]);
                expect(server.posts).toMatchObject(Array(2).fill({ status: 'approved', owner: 'keeper-1' }));
                expect((await loadEntry(bird.id, TODAY)).photos).toHaveLength(2);
                for (const { file } of photos) expect(await readPhotoFile(file)).not.toBeNull();
            },
        });
        expect(writes).toBeGreaterThan(10);
    },
);
