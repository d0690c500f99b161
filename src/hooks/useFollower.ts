import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/context/SettingsContext';
import { onDiaryChange } from '@/services/diary/changes';

/** Long enough for a screen to have opened, or a save's cheer to have started. */
export const FOLLOW_DELAY_MS = 700;

/**
 * Keeps something outside the app in step with the diary and the settings. `job` runs a moment after a change,
 * one run at a time, and nothing waits for it. A run that fails is made good by the next.
 */
export function useFollower(job: (() => Promise<void>) | null): void {
    const settings = useSettings();
    const lastRun = useRef(Promise.resolve());

    useEffect(() => {
        if (!job) return;
        let timer: ReturnType<typeof setTimeout> | undefined;
        const runNow = (): void => {
            clearTimeout(timer);
            lastRun.current = lastRun.current.then(job).catch(() => undefined);
        };
        const runSoon = (): void => {
            // Timers stop in the background.
            if (AppState.currentState === 'background') return runNow();
            clearTimeout(timer);
            timer = setTimeout(runNow, FOLLOW_DELAY_MS);
        };

        runSoon();
        const stopListening = onDiaryChange(runSoon);
        const subscription = AppState.addEventListener('change', runNow);
        return () => {
            clearTimeout(timer);
            stopListening();
            subscription.remove();
        };
    }, [job, settings]);
}
