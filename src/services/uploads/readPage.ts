import { keepPage, withoutReported } from '@/services/database/galleryLists';
import { keepTotal } from '@/services/database/likeTallies';
import type { Posts } from '@/services/gallery/posts';
import type { FeedPage } from '@/types/gallery';
import type { ListChoice, ListPage } from '@/types/sharing';

/** The offline copy is a convenience: a full disk must not stop a page from showing. */
const ignore = (): void => undefined;

async function ask(posts: Posts, { view, speciesId }: ListChoice, cursor: string | null): Promise<FeedPage> {
    if (view !== 'mine') return posts.read('gallery/feed', { order: view, speciesId, cursor });
    const page = await posts.read('gallery/my-uploads', { speciesId, cursor });
    await keepTotal(page).catch(ignore);
    return page;
}

/** Reads a page from the server and keeps it for offline use. */
export async function readPage(posts: Posts, choice: ListChoice, cursor: string | null): Promise<ListPage> {
    const page = await ask(posts, choice, cursor);
    const postIds = await withoutReported(page.posts.map(({ postId }) => postId));
    await keepPage(choice, postIds, cursor === null).catch(ignore);
    return postIds.length || !page.nextCursor
        ? { postIds, nextCursor: page.nextCursor }
        : readPage(posts, choice, page.nextCursor);
}
