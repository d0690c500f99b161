import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { loadEntry } from '@/services/diary/entries';
import { loadWeighingBefore } from '@/services/diary/weighings';
import type { Day } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import type { Weighing } from '@/types/warnings';
import { onlyDateChanged } from '@/utils/entryForm';

import type { EditorOpening } from './useEditorOpening';

interface DayChanging {
    form: UseFormReturn<EntryForm>;
    opened: EntryForm;
    opening: EditorOpening;
    confirmDiscard: () => Promise<boolean>;
    openDay: (day: Day) => Promise<void>;
}

interface EntryDay {
    /** The last weighing before the form's day. */
    previous: Weighing | null;
    choose: (day: Day) => Promise<unknown>;
    /** Waits for a change of day that is under way. False if the form did not move to that day. */
    settled: () => Promise<boolean>;
}

export function useEntryDay({ form, opened, opening, confirmDiscard, openDay }: DayChanging): EntryDay {
    const words = useWords();
    const { t } = words;
    const { ask, showFailure } = useMessages();
    const today = useToday();
    const { place, stored } = opening;
    const [previous, setPrevious] = useState(opening.previous);
    const underWay = useRef<Promise<boolean | void> | null>(null);

    const decide = async (day: Day): Promise<'open' | 'move' | 'stay'> => {
        if (day === place.date) return 'move';
        const isTaken = await loadEntry(place.birdId, day);
        const untouched = onlyDateChanged(opened, form.getValues());
        const values = { day: words.day(day) };
        if (isTaken) {
            const question = {
                title: t('editor.takenTitle', values),
                message: t('editor.takenMessage'),
                yes: t('editor.takenOpen'),
                no: t('leave.stay'),
            };
            return untouched || (await ask(question)) === 'yes' ? 'open' : 'stay';
        }
        if (!stored || day > today) return 'move';
        // Moving by mistake would take the record away from its own day.
        const answer = await ask({
            title: t('editor.moveTitle', values),
            yes: t('editor.move'),
            no: t('editor.newTitle'),
        });
        if (answer === 'yes') return 'move';
        return answer === 'no' && (untouched || (await confirmDiscard())) ? 'open' : 'stay';
    };

    const change = async (day: Day): Promise<boolean> => {
        const decision = await decide(day);
        if (decision === 'open') await openDay(day);
        if (decision !== 'move') return false;
        setPrevious(await loadWeighingBefore(place.birdId, day));
        form.setValue('date', day, { shouldValidate: true });
        return true;
    };

    const choose = async (day: Day): Promise<void> => {
        const changing = (underWay.current = change(day).catch(showFailure));
        await changing;
        if (underWay.current === changing) underWay.current = null;
    };

    return { previous, choose, settled: async () => Boolean(await (underWay.current ?? true)) };
}
