import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { GALLERY_KEY, GALLERY_LISTS_KEY } from '@/constants/gallery';
import type { GalleryPost } from '@/types/gallery';
import type { ListPage, PostNews, PostShelf } from '@/types/sharing';
import { mergePost } from '@/utils/likes';

import type { Body, GalleryApi, ReadName, Reply } from './api';

const POSTS_KEY = [GALLERY_KEY, 'post'];
/** A post that has scrolled away leaves memory after this, and comes back from the shelf. */
const KEPT_MS = 5000;
const IDS_PER_CALL = 48;

/** The one copy of each post. Every reply passes through here. */
export interface Posts {
    /** Its data is null for a post that is gone. */
    query: (postId: string) => { queryKey: QueryKey; queryFn: () => Promise<GalleryPost | null> };
    get: (postId: string) => Promise<GalleryPost | null>;
    /** Screens see the news at once. The promise is for the shelf, and never rejects. */
    take: (news: PostNews[]) => Promise<void>;
    read: <Name extends ReadName>(name: Name, body: Body<Name>) => Promise<Reply<Name>>;
    /** Reads its count and picture addresses again, in one call with the others asked for meanwhile. */
    renew: (postId: string) => Promise<void>;
    drop: (postId: string) => Promise<void>;
    /** Replies to the reads now under way are out of date, and will be asked for again. */
    outdateReads: () => void;
}

export function createPosts(client: QueryClient, api: Pick<GalleryApi, 'read'>, shelf: PostShelf): Posts {
    client.setQueryDefaults(POSTS_KEY, { gcTime: KEPT_MS });
    const dropped = new Set<string>();
    let era = 0;
    let batch: { postIds: Set<string>; done: Promise<void> } | null = null;

    const keyOf = (postId: string): QueryKey => [...POSTS_KEY, postId];
    const held = (postId: string): GalleryPost | undefined =>
        client.getQueryData<GalleryPost>(keyOf(postId)) ?? undefined;
    const stillThere = ({ postId }: PostNews): boolean => !dropped.has(postId);

    function show(news: PostNews[]): void {
        for (const item of news.filter(stillThere)) {
            client.setQueryData(keyOf(item.postId), mergePost(held(item.postId), item));
        }
    }

    async function take(news: PostNews[]): Promise<void> {
        show(news);
        // The shelf may know a newer count than memory does. With a full disk, the gallery works without it.
        show(await shelf.keep(news.filter(stillThere)).catch(() => []));
    }

    const readAndTake: GalleryApi['read'] = async (name, body) => {
        const askedIn = era;
        const { reply, asVisitor } = await api.read(name, body);
        if (askedIn !== era) return readAndTake(name, body);
        await take(asVisitor ? reply.posts.map(({ liked: _liked, mine: _mine, ...rest }) => rest) : reply.posts);
        return { asVisitor, reply: { ...reply, posts: reply.posts.filter(stillThere) } };
    };

    async function drop(postId: string): Promise<void> {
        dropped.add(postId);
        client.setQueryData(keyOf(postId), null);
        const without = (page: ListPage): ListPage => ({
            ...page,
            postIds: page.postIds.filter((id) => id !== postId),
        });
        client.setQueriesData<InfiniteData<ListPage>>(
            { queryKey: GALLERY_LISTS_KEY },
            (list) => list && { ...list, pages: list.pages.map(without) },
        );
        await shelf.remove(postId).catch(() => undefined);
    }

    async function renewTogether(postIds: Set<string>): Promise<void> {
        await new Promise((resolve) => setTimeout(resolve, 20));
        if (batch?.postIds === postIds) batch = null;
        const { reply, asVisitor } = await readAndTake('gallery/posts', { postIds: [...postIds] });
        // A visitor is not sent the keeper's own pending or hidden posts, so their absence says nothing.
        if (asVisitor) return;
        reply.posts.forEach(({ postId }) => postIds.delete(postId));
        await Promise.all([...postIds].map(drop));
    }

    function renew(postId: string): Promise<void> {
        if (!batch || batch.postIds.size === IDS_PER_CALL) {
            const postIds = new Set<string>();
            batch = { postIds, done: renewTogether(postIds) };
        }
        batch.postIds.add(postId);
        return batch.done;
    }

    const query: Posts['query'] = (postId) => ({
        queryKey: keyOf(postId),
        async queryFn() {
            const shelved = await shelf.load(postId);
            if (!shelved && !dropped.has(postId)) await renew(postId);
            return dropped.has(postId) ? null : (held(postId) ?? shelved ?? null);
        },
    });

    return {
        query,
        take,
        renew,
        drop,
        get: (postId) => client.ensureQueryData(query(postId)),
        read: async (name, body) => (await readAndTake(name, body)).reply,
        outdateReads: () => void era++,
    };
}
