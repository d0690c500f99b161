import { GalleryTables } from '@dev/jest/gallery/tables';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { keepPosts, loadPost, removePost } from '@/services/database/galleryPosts';
import { GalleryFault } from '@/utils/galleryFault';
import { heartOf } from '@/utils/likes';

import { createLikes } from './likes';
import { createPosts } from './posts';

const ME = 'me';

/** The real posts, likes and SQLite shelf, over a network where the test moves each request by hand. */
async function openWorld(postCount = 1) {
    const server = new GalleryTables();
    const rows = Array.from({ length: postCount }, () => server.add({ likes: 4 }));
    const flying = [];
    const strays = [];
    const sent = [];
    let wish = 0;

    const call = (name, body) =>
        new Promise((resolve, reject) => {
            let reply;
            const serve = () => (reply ??= server.answers[name](body, ME));
            sent.push({ name, ...body });
            flying.push({ name, body, serve, answer: () => resolve(serve()), reject, isServed: () => Boolean(reply) });
        });
    const api = { call, nextWish: () => ++wish, read: async (name, body) => ({ reply: await call(name, body) }) };
    const client = new QueryClient();
    const posts = createPosts(client, api, { load: loadPost, keep: keepPosts, remove: removePost });
    const likes = createLikes(api, posts);
    const complaints = [];
    const pick = (list, index) => list.splice(index % list.length, 1)[0];

    const moves = {
        async tap(index) {
            const { postId } = rows[index % postCount];
            const { liked } = await heart(index);
            likes.set(postId, !liked).catch((error) => complaints.push({ postId, code: error.code }));
        },
        refetch: () => void posts.read('gallery/feed', { order: 'newest' }).catch(() => undefined),
        serve: (index) => flying[index % flying.length]?.serve(),
        answer: (index) => pick(flying, index)?.answer(),
        /** The app gives up on it. Unless the server already has it, it may still get there. */
        lose(index) {
            const request = pick(flying, index);
            request?.reject(new GalleryFault('unreachable'));
            if (request) strays.push(request);
        },
        refuse(index) {
            if (flying[index % flying.length]?.isServed() === false)
                pick(flying, index).reject(new GalleryFault('limit'));
        },
        arriveLate: (index) => pick(strays, index)?.serve(),
        strangerTaps: (index) => server.setLiked(rows[index % postCount], 'stranger', index % 3 > 0),
        scrollAway: () => client.clear(),
    };
    async function move(name, index = 0) {
        await moves[name](index);
        await nextTurn();
    }
    async function heart(index = 0) {
        const { postId } = rows[index % postCount];
        return heartOf(await posts.get(postId), likes.wishOf(postId));
    }
    async function answerAll() {
        await nextTurn();
        while (flying.length) await move('answer');
    }
    const truth = (index = 0) => ({ liked: rows[index].fans.has(ME), likeCount: rows[index].fans.size });

    await move('refetch');
    await answerAll();
    sent.length = 0;
    return { rows, flying, strays, sent, complaints, likes, move, heart, truth, answerAll };
}

test('twenty fast taps end on the last wish, in two requests', async () => {
    const { move, heart, truth, flying, sent, answerAll } = await openWorld();
    for (let taps = 1; taps <= 20; taps++) {
        await move('tap');
        expect(await heart()).toEqual({ liked: taps % 2 === 1, likeCount: 4 + (taps % 2) });
        expect(flying).toHaveLength(1);
    }
    await move('answer');
    expect(await heart()).toEqual({ liked: false, likeCount: 4 });
    await answerAll();
    expect(sent.map(({ liked }) => liked)).toEqual([true, false]);
    expect(truth()).toEqual({ liked: false, likeCount: 4 });
});

test.each([[[]], [['scrollAway']]])('a slow page does not undo a newer like (%j)', async (between) => {
    const { move, heart } = await openWorld();
    for (const name of ['refetch', 'serve', 'tap']) await move(name);
    await move('answer', 1);
    for (const name of [...between, 'answer']) await move(name);
    expect(await heart()).toEqual({ liked: true, likeCount: 5 });
});

test('a page that already holds the like does not count it twice, and makes its lost reply no failure', async () => {
    const { move, heart, complaints } = await openWorld();
    for (const name of ['tap', 'serve', 'refetch']) await move(name);
    await move('answer', 1);
    expect(await heart()).toEqual({ liked: true, likeCount: 5 });
    await move('lose');
    expect(await heart()).toEqual({ liked: true, likeCount: 5 });
    expect(complaints).toEqual([]);
});

test.each([
    ['had counted', ['tap', 'serve', 'lose', 'answer']],
    ['arrives late', ['tap', 'lose', 'answer', 'arriveLate']],
])('a like that was reported as failed does not stay on the server if it %s', async (_, names) => {
    const { move, heart, truth, complaints } = await openWorld();
    for (const name of names) await move(name);
    expect(complaints).toHaveLength(1);
    expect([await heart(), truth()]).toEqual(Array(2).fill({ liked: false, likeCount: 4 }));
});

test('after taps, failures, lost replies and refetches in any order, the screen agrees with the server', async () => {
    const names = 'tap tap tap refetch serve answer answer lose refuse arriveLate strangerTaps scrollAway'.split(' ');
    const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(11)), { maxLength: 50, size: 'max' });
    await fc.assert(
        fc.asyncProperty(steps, async (script) => {
            const { rows, flying, strays, complaints, likes, move, heart, truth, answerAll } = await openWorld(2);
            const expected = [false, false];
            for (const [name, index] of script) {
                const heard = complaints.length;
                await move(name, index);
                if (name === 'tap') expected[index % 2] = !expected[index % 2];
                for (const [post, { postId }] of rows.entries()) {
                    const { liked, likeCount } = await heart(post);
                    // A heart moves only under a tap, or with a complaint.
                    const excused = complaints.slice(heard).some((one) => one.postId === postId);
                    if (!excused) expect(liked).toBe(expected[post]);
                    expected[post] = liked;
                    expect([4, 5]).toContain(likeCount - Number(liked));
                    expect(flying.filter(({ body }) => body.postId === postId).length).toBeLessThan(2);
                }
            }

            await answerAll();
            likes.settle();
            await answerAll();
            while (strays.length) await move('arriveLate');
            for (const post of [0, 1]) expect((await heart(post)).liked).toBe(truth(post).liked);

            // Only other people's likes need a new page.
            await move('refetch');
            await answerAll();
            for (const post of [0, 1]) {
                expect(await heart(post)).toEqual(truth(post));
                expect(await loadPost(rows[post].postId)).toMatchObject(truth(post));
            }
        }),
        { seed: 5, numRuns: 150 },
    );
});
