export interface Watcher {
    /** From 0 to 1. */
    onProgress: (share: number) => void;
    signal: AbortSignal;
}

export type Report = (share: number) => Promise<void>;

const BUSY_MS = 80;

/** A phone's file calls block, so a long job also rests here to let the screen draw. Throws once it is called off. */
export function reporterFor({ onProgress, signal }: Watcher): Report {
    let restedAt = performance.now();
    return async (share) => {
        if (performance.now() - restedAt > BUSY_MS) {
            onProgress(share);
            await new Promise((resolve) => setTimeout(resolve));
            restedAt = performance.now();
        }
        if (signal.aborted) throw new Error('Called off');
    };
}
