import { faultCodeOf, GalleryFault } from '@/utils/galleryFault';

import type { GalleryApi } from './api';
import type { Posts } from './posts';

export interface Likes {
    /** What a post's heart shows, for as long as the server has not confirmed it. */
    wishOf: (postId: string) => boolean | undefined;
    subscribe: (listener: () => void) => () => void;
    /** Shows at once. If the heart has to be put back, the first tap of the run rejects with the cause. */
    set: (postId: string, liked: boolean) => Promise<void>;
    /** Tries again to bring the server into line with hearts that were put back. */
    settle: () => void;
    /** Resolves once the taps so far have been answered, or have failed. */
    answered: () => Promise<unknown>;
    forget: () => void;
}

export function createLikes(api: Pick<GalleryApi, 'call' | 'nextWish'>, posts: Posts): Likes {
    const wishes = new Map<string, boolean>();
    /** Posts with a request whose reply was lost, so it may have counted or may yet, and where their heart was left. */
    const doubtful = new Map<string, boolean | undefined>();
    const turns = new Map<string, Promise<void>>();
    const listeners = new Set<() => void>();
    const announce = (): void => listeners.forEach((listener) => listener());

    /** Keeps one request in flight per post. */
    function inTurn(postId: string, step: () => Promise<void>): Promise<void> {
        const turn = (turns.get(postId) ?? Promise.resolve()).then(step, step).finally(() => {
            if (turns.get(postId) === turn) turns.delete(postId);
        });
        turns.set(postId, turn);
        return turn;
    }

    async function send(postId: string, liked: boolean): Promise<GalleryFault | null> {
        try {
            const reply = await api.call('gallery/set-liked', { postId, liked, wish: api.nextWish() });
            await posts.take([reply]);
            doubtful.delete(postId);
            return reply.liked === liked ? null : new GalleryFault('unavailable');
        } catch (error) {
            const code = faultCodeOf(error);
            if (code === 'unreachable' || code === 'unavailable') doubtful.set(postId, doubtful.get(postId));
            if (code === 'notFound') {
                doubtful.delete(postId);
                posts.renew(postId).catch(() => undefined);
            }
            return new GalleryFault(code);
        }
    }

    /** Sends what the heart shows, which undoes the lost request if it counted and voids it if it comes late. */
    function settleOne(postId: string): void {
        void inTurn(postId, async () => {
            const shown = doubtful.get(postId);
            if (shown === undefined || wishes.has(postId)) return;
            await send(postId, shown);
            announce();
        });
    }

    async function sendLastWish(postId: string): Promise<void> {
        const liked = wishes.get(postId);
        if (liked === undefined) return;
        const fault = await send(postId, liked);
        // Even after a fault: a page may have shown meanwhile that the like did count.
        const known = (await posts.get(postId).catch(() => null))?.liked;
        if (wishes.get(postId) !== liked) return sendLastWish(postId);
        wishes.delete(postId);
        if (doubtful.has(postId)) {
            doubtful.set(postId, known);
            settleOne(postId);
        }
        announce();
        if (fault && known !== liked) throw fault;
    }

    return {
        wishOf: (postId) => wishes.get(postId) ?? doubtful.get(postId),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        async set(postId, liked) {
            const underWay = wishes.has(postId);
            wishes.set(postId, liked);
            announce();
            if (!underWay) await inTurn(postId, () => sendLastWish(postId));
        },
        settle: () => [...doubtful.keys()].filter((postId) => !turns.has(postId)).forEach(settleOne),
        answered: () => Promise.allSettled([...turns.values()]),
        forget() {
            wishes.clear();
            doubtful.clear();
            announce();
        },
    };
}
