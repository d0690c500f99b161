import { checkOnline } from '@/services/device/network';
import { faultCodeOf } from '@/utils/galleryFault';
import { backoffMs, waitFor } from '@/utils/uploadRetry';

import { advanceJob, type UploadTools } from './advanceJob';
import { finishWithdrawal, loadNextJob, loadWithdrawals } from './jobs';

export interface UploadQueue {
    /** Does all that is due, one job at a time, and sets its own alarm for the rest. Never rejects. */
    wake: () => Promise<void>;
    /** Until the next `wake`. */
    rest: () => void;
}

export function createQueue(tools: UploadTools): UploadQueue {
    let turn: Promise<void> = Promise.resolve();
    let nextTurn: Promise<void> | null = null;
    let alarm: ReturnType<typeof setTimeout> | undefined;
    let resting = false;
    let stalls = 0;

    async function withdraw(postId: string): Promise<void> {
        await tools.api.call('gallery/delete-post', { postId }).catch((error: unknown) => {
            if (faultCodeOf(error) !== 'notYours') throw error;
        });
        await tools.posts.drop(postId);
        await finishWithdrawal(postId);
    }

    /** Answers with the wait until the next job, or null if there is none. */
    async function drain(): Promise<number | null> {
        while (!resting) {
            const [withdrawals, job] = await Promise.all([loadWithdrawals(), loadNextJob()]);
            if (!job && !withdrawals.length) break;
            if (!(await checkOnline())) throw new Error('Offline');
            for (const postId of withdrawals) await withdraw(postId);
            if (!job) break;
            const wait = waitFor(job, Date.now());
            if (wait) return wait;
            await advanceJob(job, tools);
        }
        return null;
    }

    async function run(): Promise<void> {
        nextTurn = null;
        clearTimeout(alarm);
        let wait: number | null;
        try {
            wait = await drain();
            stalls = 0;
        } catch {
            wait = backoffMs(++stalls);
        }
        if (wait !== null && !resting) alarm = setTimeout(wake, wait);
    }

    function wake(): Promise<void> {
        resting = false;
        return (nextTurn ??= turn = turn.then(run));
    }

    return {
        wake,
        rest() {
            resting = true;
            clearTimeout(alarm);
        },
    };
}
