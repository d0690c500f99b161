import { useRef, useState } from 'react';

import { useMessages } from '@/context/MessageContext';

interface SingleRun<Args extends unknown[]> {
    run: (...args: Args) => Promise<void>;
    running: boolean;
}

/** For a button's action: a second tap while it runs does nothing, and a failure is shown with its cause. */
export function useSingleRun<Args extends unknown[]>(
    action: (...args: Args) => Promise<unknown>,
    failureTitle?: string,
): SingleRun<Args> {
    const { showFailure } = useMessages();
    // State alone would let two taps in one frame through.
    const lock = useRef(false);
    const [running, setRunning] = useState(false);

    const run = async (...args: Args): Promise<void> => {
        if (lock.current) return;
        lock.current = true;
        setRunning(true);
        try {
            await action(...args);
        } catch (error) {
            showFailure(error, failureTitle);
        } finally {
            lock.current = false;
            setRunning(false);
        }
    };
    return { run, running };
}
