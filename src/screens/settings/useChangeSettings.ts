import { startTransition } from 'react';

import { useMessages } from '@/context/MessageContext';
import { useSettingsActions } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import type { Settings } from '@/types/settings';

/** For a control: a change that cannot be stored is undone, and the keeper is told. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
    const { t } = useWords();
    const { changeSettings } = useSettingsActions();
    const { showFailure } = useMessages();
    // A setting can re-render every mounted screen. As a transition, that does not block the press animation.
    return (changes) =>
        startTransition(() => {
            changeSettings(changes).catch((error) => showFailure(error, t('failure.notSaved')));
        });
}
