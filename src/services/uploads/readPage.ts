import { keepPage, withoutReported } from '@/services/database/galleryLists';
import { keepTotal } from '@/services/database/likeTallies';
import type { Body } from '@/services/gallery/api';
import type { Posts } from '@/services/gallery/posts';
import type { FeedPage } from '@/types/gallery';
import type { ListChoice, ListPage } from '@/types/sharing';

/** The offline copy is a convenience: a full disk must not stop a page from showing. */
const ignore = (): void => undefined;

export async function readMyUploads(posts: Posts, request: Body<'gallery/my-uploads'>): Promise<FeedPage> {
    const page = await posts.read('gallery/my-uploads', request);
    await keepTotal(page).catch(ignore);
    return page;
}

/** Reads a page from the server and keeps it for offline use. */
export async function readPage(posts: Posts, choice: ListChoice, cursor: string | null): Promise<ListPage> {
    const request = { speciesId: choice.speciesId, cursor };
    const page = await (choice.view === 'mine'
        ? readMyUploads(posts, request)
        : posts.read('gallery/feed', { ...request, order: choice.view }));
    const postIds = await withoutReported(page.posts.map(({ postId }) => postId));
    await keepPage(choice, postIds, cursor === null).catch(ignore);
    return postIds.length || !page.nextCursor
        ? { postIds, nextCursor: page.nextCursor }
        : readPage(posts, choice, page.nextCursor);
}
