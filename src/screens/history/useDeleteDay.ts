import { useCallback } from 'react';

import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { deleteEntry } from '@/services/diary/entries';
import type { Day } from '@/types/diary';

/** Asks first, and shows a failure itself. */
export function useDeleteDay(birdId: string): (date: Day) => Promise<void> {
    const { ask, showFailure } = useMessages();
    const { t, day } = useWords();
    return useCallback(
        async (date) => {
            const answer = await ask({
                title: t('history.deleteTitle', { day: day(date) }),
                message: t('history.deleteMessage'),
                yes: t('common.delete'),
                destructive: true,
            });
            if (answer === 'yes') await deleteEntry(birdId, date).catch(showFailure);
        },
        [ask, showFailure, t, day, birdId],
    );
}
