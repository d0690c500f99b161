import { DiaryFault } from '@/utils/diaryFault';

/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 1500;

let claimed = false;

/** Only one tab can hold the database's files. The lock is kept until the tab closes. */
export async function claimDatabase(): Promise<void> {
    claimed ||= await new Promise<boolean>((resolve) => {
        navigator.locks
            .request(
                'plumeko-diary',
                { signal: AbortSignal.timeout(PATIENCE_MS) },
                () => new Promise(() => resolve(true)),
            )
            .catch(() => resolve(false));
    });
    if (!claimed) throw new DiaryFault('openElsewhere');
    // Without this a browser may clear the diary when its disk runs low.
    void navigator.storage.persist();
}
