// What docs/gallery-api.md promises, in memory. The browser tests hold the app against the real server.
import { randomUUID } from 'node:crypto';

import type { FeedPage, GalleryCalls, GalleryErrorCode, GalleryPost, RejectionReason } from '@/types/gallery';

type Stored = Pick<
    GalleryPost,
    'postId' | 'speciesId' | 'birdName' | 'status' | 'hidden' | 'rejection' | 'likeVersion'
>;

export interface PostRow extends Stored {
    owner: string;
    fans: Set<string>;
}

type Answers = {
    [Name in keyof GalleryCalls]: (body: GalleryCalls[Name]['body'], caller: string) => GalleryCalls[Name]['reply'];
};

function refuse(code: GalleryErrorCode): never {
    throw new Error(code);
}

export class GalleryTables {
    /** Newest first. */
    posts: PostRow[] = [];
    /** Uploads that wait for their check, by post id. */
    files = new Map<string, Uint8Array>();
    reports: string[] = [];
    pageSize = 24;
    /** What moderation finds in the next photos. */
    rejection: RejectionReason | null = null;
    private deleted = new Set<string>();
    private wishes = new Map<string, number>();
    private signings = 0;

    add({ likes = 0, ...details }: Partial<PostRow> & { likes?: number } = {}): PostRow {
        const post: PostRow = {
            postId: randomUUID(),
            owner: 'stranger',
            speciesId: 'budgerigar',
            birdName: 'Basil',
            status: 'approved',
            hidden: false,
            rejection: null,
            likeVersion: 0,
            fans: new Set(),
            ...details,
        };
        this.posts.unshift(post);
        this.addLikes(post, likes);
        return post;
    }

    addLikes(post: PostRow, count: number): void {
        for (let fan = 0; fan < count; fan++) this.setLiked(post, randomUUID(), true);
    }

    setLiked(post: PostRow, fan: string, liked: boolean): void {
        if (post.fans.has(fan) === liked) return;
        post.fans[liked ? 'add' : 'delete'](fan);
        post.likeVersion++;
    }

    view({ owner, fans, ...post }: PostRow, caller: string): GalleryPost {
        const sign = (folder: string): string | null =>
            post.status === 'approved'
                ? `https://gallery.test/${folder}/${post.postId}?token=${++this.signings}`
                : null;
        return {
            ...post,
            createdAt: '2026-06-14T12:00:00.000Z',
            likeCount: fans.size,
            liked: fans.has(caller),
            mine: owner === caller,
            imageUrl: sign('photos'),
            thumbnailUrl: sign('thumbnails'),
        };
    }

    private find = (postId: string): PostRow | undefined => this.posts.find((post) => post.postId === postId);
    private isShown = (post: PostRow): boolean => post.status === 'approved' && !post.hidden;

    private page(rows: PostRow[], request: GalleryCalls['gallery/my-uploads']['body'], caller: string): FeedPage {
        const matching = rows.filter((post) => !request.speciesId || post.speciesId === request.speciesId);
        const start = Number(request.cursor ?? 0);
        const end = start + this.pageSize;
        const posts = matching.slice(start, end).map((post) => this.view(post, caller));
        return { posts, nextCursor: end < matching.length ? String(end) : null };
    }

    private erase(postId: string): void {
        this.posts = this.posts.filter((post) => post.postId !== postId);
        this.files.delete(postId);
        this.deleted.add(postId);
    }

    answers: Answers = {
        'gallery/feed': (body, caller) => {
            const shown = this.posts.filter(this.isShown);
            const orders = {
                newest: shown,
                loved: shown.filter((post) => post.fans.size).sort((a, b) => b.fans.size - a.fans.size),
                liked: shown.filter((post) => post.fans.has(caller)),
            };
            return this.page(orders[body.order], body, caller);
        },
        'gallery/posts': ({ postIds }, caller) => ({
            posts: this.posts
                .filter((post) => postIds.includes(post.postId) && (this.isShown(post) || post.owner === caller))
                .map((post) => this.view(post, caller)),
        }),
        'gallery/my-uploads': (body, caller) => {
            const own = this.posts.filter((post) => post.owner === caller);
            return { ...this.page(own, body, caller), totalLikes: own.reduce((sum, post) => sum + post.fans.size, 0) };
        },
        'gallery/create-post': (body, caller) => {
            if (this.deleted.has(body.postId)) refuse('deleted');
            if (!this.find(body.postId) && !this.files.has(body.postId)) refuse('noFile');
            const post = this.find(body.postId) ?? this.add({ ...body, owner: caller, status: 'pending' });
            return post.owner === caller ? { post: this.view(post, caller) } : refuse('notYours');
        },
        'moderation/check': ({ postId }, caller) => {
            const post = this.find(postId);
            if (post?.owner !== caller) refuse('notFound');
            if (post.status === 'pending') {
                Object.assign(post, { status: this.rejection ? 'rejected' : 'approved', rejection: this.rejection });
            }
            this.files.delete(postId);
            return { post: this.view(post, caller) };
        },
        'gallery/set-liked': ({ postId, liked, wish }, caller) => {
            const post = this.find(postId);
            if (!post || !this.isShown(post)) refuse('notFound');
            if (wish >= (this.wishes.get(caller + postId) ?? 0)) {
                this.wishes.set(caller + postId, wish);
                this.setLiked(post, caller, liked);
            }
            return { postId, liked: post.fans.has(caller), likeCount: post.fans.size, likeVersion: post.likeVersion };
        },
        'gallery/report': ({ postId }) => {
            this.reports.push(postId);
            return {};
        },
        'gallery/delete-post': ({ postId }) => {
            this.erase(postId);
            return {};
        },
        'gallery/delete-my-data': (_, caller) => {
            for (const post of this.posts) {
                this.setLiked(post, caller, false);
                if (post.owner === caller) this.erase(post.postId);
            }
            return {};
        },
    };
}
