import { checkOnline } from '@/services/device/network';
import { readPhotoFile } from '@/services/device/photoFolder';
import type { GalleryApi } from '@/services/gallery/api';
import type { Posts } from '@/services/gallery/posts';
import type { GalleryPost } from '@/types/gallery';
import type { UploadJob, UploadProgress } from '@/types/sharing';
import { faultCodeOf, GalleryFault } from '@/utils/galleryFault';
import { afterFailure } from '@/utils/uploadRetry';

import { loadJob, removeJob, saveProgress } from './jobs';

export interface UploadTools {
    api: Pick<GalleryApi, 'signIn' | 'upload' | 'call'>;
    posts: Pick<Posts, 'take' | 'drop'>;
    onChange: () => void;
    /** A post was made, or got its verdict. */
    onPosted: () => void;
}

/**
 * Takes a job as far as it will go. Every step is safe to repeat, so after a restart it is simply run again.
 * Rejects when no other job would fare better: offline, without an identity, or with a disk that cannot be written.
 */
export async function advanceJob(stored: UploadJob, { api, posts, onChange, onPosted }: UploadTools): Promise<void> {
    const postId = stored.id;
    let job = stored;

    async function record(progress: Partial<UploadProgress>): Promise<boolean> {
        const stillWanted = await saveProgress({ ...job, ...progress });
        job = { ...job, ...progress };
        onChange();
        return stillWanted;
    }

    async function recordPost(post: GalleryPost): Promise<boolean> {
        await posts.take([post]);
        onPosted();
        const nextTryAt = post.status === 'pending' ? 0 : null;
        return record({ state: post.status, remotePostId: postId, attempts: 0, lastError: null, nextTryAt });
    }

    async function submit(): Promise<boolean> {
        const jpeg = await readPhotoFile(job.file);
        if (!jpeg?.length) throw new GalleryFault('noPhoto');
        if (!(await record({ state: 'uploading', ownerId: await api.signIn() }))) return false;
        await api.upload(postId, jpeg);
        if (!(await loadJob(postId))) return false;
        const { speciesId, birdName } = job;
        return recordPost((await api.call('gallery/create-post', { postId, speciesId, birdName })).post);
    }

    try {
        if (job.state !== 'pending' && !(await submit())) return;
        const { post } = await api.call('moderation/check', { postId });
        if (post.status === 'pending') throw new GalleryFault('unavailable');
        await recordPost(post);
    } catch (error) {
        const fault = faultCodeOf(error);
        if (fault === 'deleted' || fault === 'notFound') {
            await removeJob(postId);
            await posts.drop(postId);
        } else if (fault === 'noIdentity' || !(await checkOnline())) {
            if (job.state === 'uploading') await record({ state: 'queued' });
            throw error;
        } else if (job.nextTryAt !== null) {
            await record(afterFailure(job, fault, Date.now()));
        }
    }
}
