import type { GalleryPost } from '@/types/gallery';
import type { UploadJob, UploadState } from '@/types/sharing';
import type { Translate } from '@/types/words';

import { describeFault } from './galleryFault';

export interface Standing {
    state: UploadState | 'hidden';
    reason: string | null;
}

export function standingOfPost({ status, hidden, rejection }: GalleryPost, t: Translate): Standing {
    if (status === 'rejected')
        return { state: status, reason: t(rejection ? `gallery.rejection.${rejection}` : 'gallery.fault.refused') };
    if (hidden) return { state: 'hidden', reason: t('gallery.why.hidden') };
    return { state: status, reason: status === 'pending' ? t('gallery.why.pending') : null };
}

/** For a job that has no post yet. */
export function standingOfJob({ state, lastError }: UploadJob, t: Translate): Standing {
    if (state === 'failed') return { state, reason: describeFault(lastError ?? 'unavailable', t) };
    return { state, reason: state === 'queued' ? t('gallery.why.queued') : null };
}
