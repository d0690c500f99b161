import { answerWith, noConnection, startGalleryServer } from '@dev/jest/gallery/server';
import { drain, holdTimers, setNow, setOnline } from '@dev/jest/phone';

import { checkOnline } from '@/services/device/network';

import { createApi } from './api';

let server;
const launch = () => createApi(async () => undefined);
const feed = (api) => api.read('gallery/feed', { order: 'newest' });

beforeEach(async () => {
    server = startGalleryServer();
    await checkOnline();
    holdTimers();
    // The SDK logs every refresh that fails.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

async function withinSeconds(seconds, work) {
    let outcome;
    work.then(
        (value) => (outcome = value),
        (error) => (outcome = error.code),
    );
    for (let second = 0; second <= seconds && outcome === undefined; second++) {
        await drain();
        await jest.advanceTimersByTimeAsync(1000);
    }
    return outcome;
}

async function launchWithExpiredSession() {
    await launch().signIn();
    setNow('2026-06-20T12:00:00Z');
    return launch();
}

test('reading the feed makes no identity', async () => {
    expect(await feed(launch())).toMatchObject({ asVisitor: true });
    expect(server.requests).toEqual(['gallery/feed']);
});

test('two first requests at once make one identity, and a restart keeps it', async () => {
    const api = launch();
    expect(await Promise.all([api.signIn(), api.signIn()])).toEqual(['keeper-1', 'keeper-1']);
    expect(await launch().signIn()).toBe('keeper-1');
    expect(server.requests).toEqual(['signup']);
});

test.each([
    ['an offline start', () => setOnline(false)],
    ['a dead connection', () => (server.mishaps.token = noConnection)],
    ['a server fault', () => (server.mishaps.token = answerWith(503, {}))],
    ['a rate limit', () => (server.mishaps.token = answerWith(429, { error_code: 'over_request_rate_limit' }))],
    ['a wrong API key', () => (server.mishaps.token = answerWith(401, { message: 'Invalid API key' }))],
    ['a network’s login page', () => (server.mishaps.token = () => new Response('<html>', { status: 403 }))],
])('the identity survives %s, and works again at once', async (_, breakIt) => {
    const api = await launchWithExpiredSession();
    breakIt();
    expect(await withinSeconds(60, api.signIn())).toBe('noIdentity');
    server.mishaps = {};
    setOnline(true);
    expect(await withinSeconds(1, api.signIn())).toBe('keeper-1');
    expect(await launch().signIn()).toBe('keeper-1');
    expect(server.identities).toBe(1);
});

test('a session that the server has ended for good is replaced', async () => {
    const api = await launchWithExpiredSession();
    server.mishaps.token = answerWith(400, { error_code: 'refresh_token_not_found' });
    expect(await withinSeconds(1, api.signIn())).toBe('keeper-2');
});

test('the feed does not wait out a failing refresh', async () => {
    const api = await launchWithExpiredSession();
    server.mishaps.token = answerWith(503, {});
    expect(await withinSeconds(6, feed(api))).toMatchObject({ asVisitor: true });
});

test('a token that only the server knows to be expired is refreshed, and the call repeated', async () => {
    server.once('gallery/my-uploads', answerWith(401, { error: 'noIdentity' }));
    expect(await launch().call('gallery/my-uploads', {})).toMatchObject({ posts: [] });
    expect(server.requests).toEqual(['signup', 'gallery/my-uploads', 'token', 'gallery/my-uploads']);
});

test('every request gives up after 30 seconds', async () => {
    const timeout = jest.spyOn(AbortSignal, 'timeout');
    await launch().upload('0'.repeat(36), new Uint8Array(1));
    expect(timeout.mock.calls).toEqual([[30_000], [30_000]]);
});
