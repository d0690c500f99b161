import { useCallback } from 'react';

import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { deleteEntry } from '@/services/diary/entries';
import type { Day } from '@/types/diary';

/** Deletes a day's entry once the keeper has confirmed it, and says whether it did. */
export function useEntryDeletion(): (birdId: string, date: Day) => Promise<boolean> {
    const { ask } = useMessages();
    const { t, day } = useWords();
    return useCallback(
        async (birdId, date) => {
            const title = t('editor.deleteTitle', { day: day(date) });
            const answer = await ask({
                title,
                message: t('editor.deleteMessage'),
                yes: t('common.delete'),
                destructive: true,
            });
            if (answer === 'yes') await deleteEntry(birdId, date);
            return answer === 'yes';
        },
        [ask, t, day],
    );
}
