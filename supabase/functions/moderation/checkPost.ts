import type { PostStatus, RejectionReason } from '@/types/gallery';
import { callSql, server } from '../_shared/database.ts';
import { downloadFile, publishPicture } from '../_shared/files.ts';
import { judgePhoto } from './judgePhoto.ts';

interface Claim {
    postId: string;
    path: string;
}

function finish(postId: string, status: PostStatus, reason: RejectionReason | null = null): Promise<void> {
    return callSql(server, 'finish_check', { post_id: postId, new_status: status, reason });
}

async function decide({ postId, path }: Claim): Promise<void> {
    const verdict = await judgePhoto((await downloadFile(path)) ?? new Uint8Array());
    if (verdict.rejection) return finish(postId, 'rejected', verdict.rejection);
    await Promise.all([
        publishPicture('photos', postId, verdict.photo),
        publishPicture('thumbnails', postId, verdict.thumbnail),
    ]);
    await finish(postId, 'approved');
}

async function claimAndDecide(postId: string | null): Promise<void> {
    const claim = await callSql<Claim | null>(server, 'claim_post', { post_id: postId });
    if (!claim) return;
    try {
        await decide(claim);
    } catch (error) {
        await finish(claim.postId, 'pending');
        throw error;
    }
}

let lastCheck: Promise<unknown> = Promise.resolve();

/** Checks the post, or with null the longest overdue one. One at a time: the worker has memory for no more. */
export function checkPost(postId: string | null): Promise<void> {
    const check = lastCheck.then(() => claimAndDecide(postId));
    lastCheck = Promise.allSettled([check]);
    return check;
}
