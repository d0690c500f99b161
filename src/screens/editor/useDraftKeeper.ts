import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { dropDraft, keepDraft, type DraftPlace } from '@/services/diary/drafts';
import { eraseAllLooseFiles } from '@/services/diary/looseFiles';
import type { EntryForm } from '@/types/entryForm';
import { changedFields } from '@/utils/entryForm';

const TYPING_PAUSE_MS = 300;

export interface DraftKeeper {
    /** Stores the form even if it is unchanged, so that the editor opens again if the app is ended. */
    keepNow: () => Promise<void>;
    /** Stores the form if it has changes, and otherwise removes the draft. */
    update: () => Promise<void>;
    /** Runs the write that ends the draft. Nothing is stored after it, unless it fails. */
    endWith: (write: () => Promise<void>) => Promise<void>;
    discard: () => Promise<void>;
}

function createKeeper(place: DraftPlace, current: () => EntryForm, opened: EntryForm): DraftKeeper {
    let ended = false;
    // A draft is a safety net. If the disk refuses it, Save is where the keeper hears why.
    const quietly = async (write: () => Promise<void>): Promise<void> =>
        ended ? undefined : write().catch(() => undefined);
    const keepNow = (): Promise<void> => quietly(() => keepDraft(place, current()));
    const update = (): Promise<void> =>
        changedFields(opened, current()).length ? keepNow() : quietly(() => dropDraft(place));

    const endWith = async (write: () => Promise<void>): Promise<void> => {
        ended = true;
        try {
            await write();
        } catch (error) {
            ended = false;
            await update();
            throw error;
        }
    };
    return { keepNow, update, endWith, discard: () => endWith(() => dropDraft(place).then(eraseAllLooseFiles)) };
}

export function useDraftKeeper(
    place: DraftPlace,
    { getValues, subscribe }: UseFormReturn<EntryForm>,
    opened: EntryForm,
): DraftKeeper {
    const [keeper] = useState(() => createKeeper(place, getValues, opened));
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const unsubscribe = subscribe({
            formState: { values: true },
            callback: () => {
                clearTimeout(timer);
                timer = setTimeout(flush, TYPING_PAUSE_MS);
            },
        });
        function flush(): void {
            if (timer === undefined) return;
            clearTimeout(timer);
            timer = undefined;
            void keeper.update();
        }
        const appState = AppState.addEventListener('change', flush);
        return () => {
            unsubscribe();
            appState.remove();
            flush();
        };
    }, [keeper, subscribe]);
    return keeper;
}
