import { answerWith, noConnection, startGalleryServer } from '@dev/jest/gallery/server';
import { launchApp, restartApp, settle, tap } from '@dev/jest/app';
import { allowErrors, disk, setAppState, setOnline, sql, TODAY } from '@dev/jest/phone';
import { seedBird, seedEntry, seedPhoto } from '@dev/jest/seed';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { setTimeout as pause } from 'node:timers/promises';

const HIDDEN = { includeHiddenElements: true };
const ME = 'keeper-1';

let server;
let bird;

const textOf = (element) =>
    element.children.map((child) => (typeof child === 'string' ? child : textOf(child))).join('');
const texts = (testID) => screen.queryAllByTestId(testID, HIDDEN).map(textOf);
const names = () =>
    screen.queryAllByTestId('gallery-post').map((post) => post.props.accessibilityLabel.replace('Photo of ', ''));
const pictures = () => screen.queryAllByTestId('gallery-picture', HIDDEN);
const pull = () => settle(() => screen.getByTestId('gallery-list').props.refreshControl.props.onRefresh());
/** Posts that are asked for together share a call, which waits a moment for them. */
const letBatchGo = () => settle(() => pause(30));

async function openGallery() {
    await launchApp();
    await tap('tab-gallery');
    await settle();
}

async function openPhoto(name) {
    await tap(screen.getByLabelText(`Photo of ${name}`));
    await letBatchGo();
}

const sharePhoto = async () => seedEntry(bird, TODAY, { photos: [await seedPhoto()], share: true });

beforeEach(async () => {
    server = startGalleryServer();
    bird = await seedBird();
});

describe('browsing', () => {
    test('without settings the gallery says so, and nothing is sent', async () => {
        process.env.EXPO_PUBLIC_SUPABASE_URL = '';
        await sharePhoto();
        await openGallery();
        expect(screen.getByText('The gallery isn’t available')).toBeOnTheScreen();
        expect(server.requests).toEqual([]);
    });

    test('no request is sent until the gallery is opened', async () => {
        await seedEntry(bird, TODAY, { photos: [await seedPhoto()] });
        await launchApp();
        await tap('condition-good', 'tab-settings');
        await settle(() => setAppState('active'));
        await letBatchGo();
        expect(server.requests).toEqual([]);
        await tap('tab-gallery');
        await settle();
        expect(screen.getByText('No photos here yet')).toBeOnTheScreen();
        expect([...server.requests].sort()).toEqual(['gallery/feed', 'signup']);
    });

    test('each order works with the species filter', async () => {
        server.add({ birdName: 'Pepper', speciesId: 'cockatiel', likes: 9 });
        server.add({ birdName: 'Basil', likes: 1280 });
        server.add({ birdName: 'Ash', speciesId: 'cockatiel' });
        await openGallery();
        expect([names(), texts('post-likes')]).toEqual([
            ['Ash', 'Basil', 'Pepper'],
            ['0', '1.2K', '9'],
        ]);
        await tap('order-loved');
        expect(names()).toEqual(['Basil', 'Pepper']);
        await tap(screen.getByLabelText('Like Basil, 1280 likes'), 'filter-cockatiel');
        expect(names()).toEqual(['Pepper']);
        await tap('order-liked');
        expect(screen.getByText('Tap the heart on a photo you love.')).toBeOnTheScreen();
        await tap('filter-all');
        expect(names()).toEqual(['Basil']);
    });

    test('the end of the list loads more without repeats, a failed page can be retried, and a pull starts afresh', async () => {
        server.pageSize = 2;
        for (const birdName of 'EDCBA') server.add({ birdName });
        await openGallery();
        const reachEnd = () => settle(() => fireEvent(screen.getByTestId('gallery-list'), 'endReached'));
        server.add({ birdName: 'New' });
        await reachEnd();
        expect(names()).toEqual([...'ABC']);
        server.once('gallery/feed', noConnection);
        await reachEnd();
        expect(screen.getByText('The gallery can’t be reached just now.')).toBeOnTheScreen();
        await tap('retry');
        expect(names()).toEqual([...'ABCDE']);
        await pull();
        expect(names()).toEqual(['New', 'A']);
    });

    test('offline after a restart, the pages and hearts are there, and the hearts are disabled', async () => {
        const post = server.add({ likes: 4 });
        await openGallery();
        await tap('post-heart');
        setOnline(false, { silently: true });
        await restartApp();
        await tap('tab-gallery', 'order-liked');
        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
        expect(
            screen.getByRole('checkbox', { name: 'Like Basil, 5 likes', checked: true, disabled: true }),
        ).toBeOnTheScreen();
        await tap('order-newest');
        expect(texts('post-likes')).toEqual(['5']);

        server.addLikes(post, 1);
        await settle(() => setOnline(true));
        expect(screen.queryByTestId('gallery-notice')).toBeNull();
        expect(screen.getByRole('checkbox', { name: 'Like Basil, 6 likes', checked: true })).toBeEnabled();
    });

    test('when sign-in is refused the gallery is read-only, until it works', async () => {
        server.add();
        server.mishaps.signup = answerWith(422, { error_code: 'anonymous_provider_disabled' });
        await openGallery();
        expect(screen.getByText(/You can look/)).toBeOnTheScreen();
        expect(screen.getByTestId('post-heart')).toBeDisabled();
        server.mishaps = {};
        await tap('retry');
        expect(screen.getByTestId('post-heart')).toBeEnabled();
    });

    test('a picture keeps its cache key, and takes a new address only when the old one fails', async () => {
        const { postId } = server.add();
        await openGallery();
        const [first] = pictures()[0].props.source;
        await pull();
        expect(pictures()[0].props.source).toEqual([first]);
        await settle(() => pictures()[0].props.onError({ nativeEvent: { error: 'expired' } }));
        await letBatchGo();
        const [second] = pictures()[0].props.source;
        expect(second.uri).not.toBe(first.uri);
        expect([first.cacheKey, second.cacheKey]).toEqual(Array(2).fill(`thumbnails/${postId}.jpg`));
    });

    test('browsing and liking work on a full disk', async () => {
        const post = server.add({ likes: 4 });
        await launchApp();
        disk.setFull(true);
        await tap('tab-gallery');
        await settle();
        await tap('post-heart');
        expect([texts('post-likes'), post.fans.size]).toEqual([['5'], 5]);
    });

    test('a crash in Gallery leaves the diary working', async () => {
        allowErrors(/not valid as a React child/);
        server.add({ birdName: { not: 'text' } });
        await openGallery();
        expect(screen.getByTestId('error-state')).toBeOnTheScreen();
        await tap('tab-diary', 'condition-good');
        expect(await sql('SELECT condition FROM entries')).toEqual([{ condition: 'good' }]);
    });
});

describe('a photo', () => {
    test('the heart answers before the server, with a burst and a haptic, and the grid shows the same figure', async () => {
        server.add({ likes: 4 });
        await openGallery();
        await openPhoto('Basil');
        impactAsync.mockClear();
        const release = server.holdReply('gallery/set-liked');
        await tap('like-toggle');
        expect([texts('like-count'), texts('post-likes')]).toEqual([['5'], ['5']]);
        expect(screen.getByTestId('like-toggle')).toBeChecked();
        expect(screen.getByTestId('burst', HIDDEN)).toBeOnTheScreen();
        expect(impactAsync).toHaveBeenCalledTimes(1);
        await settle(release);
        await tap('like-toggle');
        expect([texts('like-count'), texts('post-likes')]).toEqual([['4'], ['4']]);
    });

    test('a double tap likes it, and a second one neither unlikes nor adds', async () => {
        const post = server.add({ likes: 4 });
        await openGallery();
        await openPhoto('Basil');
        const now = jest.spyOn(performance, 'now');
        for (const [time, count] of [
            [0, '4'],
            [1000, '4'],
            [1200, '5'],
            [3000, '5'],
            [3200, '5'],
        ]) {
            now.mockReturnValue(time);
            await tap('detail-photo');
            expect(texts('like-count')).toEqual([count]);
        }
        now.mockRestore();
        expect(post.fans.size).toBe(5);
    });

    test.each([
        [noConnection, 'Your like couldn’t be changed. Try again.'],
        [answerWith(429, { error: 'limit' }), 'That’s the limit for today. Try again tomorrow.'],
    ])('a failed like is put back, and the keeper is told (%#)', async (mishap, message) => {
        server.add({ likes: 4 });
        await openGallery();
        server.mishaps['gallery/set-liked'] = mishap;
        await tap('post-heart');
        expect(screen.getByLabelText('Like Basil, 4 likes')).not.toBeChecked();
        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    test('one that has gone meanwhile says so, and leaves the grid', async () => {
        const post = server.add();
        await openGallery();
        post.hidden = true;
        await openPhoto('Basil');
        expect(screen.getByText('This photo is no longer in the gallery.')).toBeOnTheScreen();
        await tap('back');
        expect(names()).toEqual([]);
    });

    test('a reported one is not shown again, after a restart either', async () => {
        server.add({ birdName: 'Pepper' });
        const { postId } = server.add();
        server.pageSize = 1;
        await openGallery();
        await openPhoto('Basil');
        expect(screen.queryByTestId('post-delete')).toBeNull();
        await tap('post-report', 'confirm-no');
        expect(server.reports).toEqual([]);
        await tap('post-report', 'confirm-yes');
        expect([server.reports, names()]).toEqual([[postId], []]);
        await restartApp();
        await tap('tab-gallery');
        await settle();
        expect(names()).toEqual(['Pepper']);
    });

    test('its owner can delete it, is told if that fails, and keeps the diary’s photo', async () => {
        await sharePhoto();
        await openGallery();
        await openPhoto('Kiwi');
        server.once('gallery/delete-post', noConnection);
        await tap('post-delete', 'confirm-yes');
        expect(screen.getByText('The gallery can’t be reached just now.')).toBeOnTheScreen();
        await tap('confirm-yes', 'post-delete', 'confirm-yes');
        expect([server.posts, names(), texts('photo-likes')]).toEqual([[], [], []]);
        expect(await sql('SELECT id FROM photos')).toHaveLength(1);
    });
});

describe('my uploads', () => {
    test('a photo saved offline is queued, and goes when the app returns, though no network event came', async () => {
        setOnline(false);
        await sharePhoto();
        await openGallery();
        await tap('my-uploads');
        expect(texts('upload-status')).toEqual(['Queued']);
        server.mishaps['moderation/check'] = answerWith(503, {});
        setOnline(true, { silently: true });
        await settle(() => setAppState('active'));
        await settle();
        expect(texts('upload-status')).toEqual(['Pending']);
    });

    test('a rejected photo has a kind reason, and a hidden one says so', async () => {
        server.rejection = 'noBird';
        server.add({ owner: ME, hidden: true });
        await sharePhoto();
        await openGallery();
        expect(names()).toEqual([]);
        await tap('my-uploads');
        expect(texts('upload-status')).toEqual(['Rejected', 'Hidden']);
        expect(screen.getByText(/couldn’t spot a bird/)).toBeOnTheScreen();
    });

    test.each([
        [['upload-retry'], ['Approved']],
        [['upload-stop', 'confirm-yes'], []],
    ])('a failed upload gives its cause, and offers %j', async (taps, statuses) => {
        server.once('gallery/create-post', answerWith(429, { error: 'limit' }));
        await sharePhoto();
        await openGallery();
        await tap('my-uploads');
        expect(within(screen.getByTestId('upload')).getByText(/limit for today/)).toBeOnTheScreen();
        await tap(...taps);
        await settle();
        expect(texts('upload-status')).toEqual(statuses);
        expect(server.files.size).toBe(0);
    });

    test('a pending post whose diary photo was deleted still gets its check', async () => {
        server.add({ owner: ME, status: 'pending' });
        await openGallery();
        await tap('my-uploads');
        await settle();
        expect(texts('upload-status')).toEqual(['Approved']);
    });

    test('the owner sees each photo’s likes, the total and what is new, and the diary shows the count', async () => {
        const older = server.add({ owner: ME, likes: 10 });
        await sharePhoto();
        await openGallery();
        await tap('my-uploads');
        expect([texts('total-likes'), texts('new-likes')]).toEqual([['10'], ['10 new likes']]);

        server.addLikes(server.posts[0], 2);
        server.addLikes(older, 1);
        await restartApp();
        await letBatchGo();
        expect(screen.getByTestId('photo-likes')).toHaveAccessibleName('2 likes');
        await tap('tab-gallery');
        expect(screen.getByTestId('my-uploads')).toHaveAccessibleName('My uploads, 3 new likes');
        await tap('my-uploads');
        expect([texts('total-likes'), texts('new-likes')]).toEqual([['13'], ['3 new likes']]);
        expect([texts('post-likes'), texts('post-new-likes')]).toEqual([
            ['2', '11'],
            ['2 new likes', '1 new like'],
        ]);

        await tap(screen.getAllByTestId('gallery-post')[1], 'post-delete', 'confirm-yes');
        expect([texts('total-likes'), texts('new-likes')]).toEqual([['2'], ['2 new likes']]);
        await tap('tab-diary', 'tab-gallery');
        expect([texts('total-likes'), texts('new-likes'), texts('post-new-likes')]).toEqual([['2'], [], []]);
    });

    test('my own like counts everywhere, and is no news', async () => {
        await sharePhoto();
        await openGallery();
        await tap('post-heart');
        expect(screen.getByTestId('my-uploads')).toHaveAccessibleName('My uploads');
        await tap('my-uploads');
        expect([texts('post-likes'), texts('total-likes'), texts('new-likes')]).toEqual([['1'], ['1'], []]);
        await tap('tab-diary');
        expect(screen.getByTestId('photo-likes')).toHaveAccessibleName('1 like');
    });

    test('"Delete my gallery data" takes my posts and likes off every screen, and out of the offline copy', async () => {
        server.add({ likes: 4 });
        await sharePhoto();
        await openGallery();
        await tap(screen.getByLabelText('Like Basil, 4 likes'), 'tab-settings', 'delete-gallery-data', 'confirm-yes');
        expect(screen.getByText('Your gallery data is deleted')).toBeOnTheScreen();
        await letBatchGo();
        await settle(() => setOnline(false));
        await tap('tab-gallery');
        expect([names(), texts('post-likes'), texts('photo-likes')]).toEqual([['Basil'], ['4'], []]);
        expect(await sql('SELECT post_id FROM like_marks UNION SELECT id FROM upload_jobs')).toEqual([]);
        expect(await sql('SELECT id FROM photos')).toHaveLength(1);
    });
});
