import { write, type Work } from '@/services/database/connection';

type Listener = () => Promise<void> | void;

const listeners = new Set<Listener>();

/** A write waits for a promise that its listener returns, so slow followers should return nothing. */
export function onDiaryChange(listener: Listener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** One transaction that changes birds, entries or photos. When it resolves, open screens show the change. */
export async function writeDiary<Result>(work: Work<Result>): Promise<Result> {
    const result = await write(work);
    await Promise.allSettled([...listeners].map(async (listener) => listener()));
    return result;
}
