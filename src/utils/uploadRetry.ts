import type { FaultCode, UploadProgress } from '@/types/sharing';

export const MAX_ATTEMPTS = 5;
export const LONGEST_WAIT_MS = 10 * 60_000;
const FIRST_WAIT_MS = 4000;
const REFUSALS: FaultCode[] = ['invalid', 'limit', 'notYours', 'noPhoto'];

/** The wait after that many failures: 4 s, then three times as long each time. */
export function backoffMs(failures: number): number {
    return Math.min(FIRST_WAIT_MS * 3 ** (failures - 1), LONGEST_WAIT_MS);
}

/** A post that waits for its check is asked after for as long as it takes. An upload gets five attempts. */
export function afterFailure<Job extends UploadProgress>(job: Job, fault: FaultCode, now: number): Job {
    const attempts = job.attempts + 1;
    const retried = { ...job, attempts, lastError: fault, nextTryAt: now + backoffMs(attempts) };
    if (job.state === 'pending') return retried;
    const givesUp = attempts >= MAX_ATTEMPTS || REFUSALS.includes(fault);
    return { ...retried, state: 'failed', ...(givesUp && { nextTryAt: null }) };
}

/** A wait longer than any that is ever set means that the clock was put back. */
export function waitFor({ nextTryAt }: UploadProgress, now: number): number {
    const wait = (nextTryAt ?? now) - now;
    return wait > 0 && wait <= LONGEST_WAIT_MS ? wait : 0;
}
