import type { Translate } from '@/types/words';

const STORAGE_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space|out of space|n.t enough space|QuotaExceeded/i;

/** Why something on the device failed, for the keeper. */
export function describeFailure(error: unknown, t: Translate): string {
    if (STORAGE_FULL.test(String(error))) return t('failure.storageFull');
    return t('failure.other', { cause: error instanceof Error ? error.message : String(error) });
}
