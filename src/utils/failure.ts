import type { Translate } from '@/types/words';

import { describeFault, GalleryFault } from './galleryFault';

const STORAGE_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space|out of space|n.t enough space|QuotaExceeded/i;

/** Why something failed, for the keeper. */
export function describeFailure(error: unknown, t: Translate): string {
    if (error instanceof GalleryFault) return describeFault(error.code, t);
    if (STORAGE_FULL.test(String(error))) return t('failure.storageFull');
    return t('failure.other', { cause: error instanceof Error ? error.message : String(error) });
}
