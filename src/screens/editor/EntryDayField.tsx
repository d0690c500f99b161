import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { DayField } from '@/components/DayField';
import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { loadEntry } from '@/services/diary/entries';
import { loadWeighingBefore } from '@/services/diary/weighings';
import type { Day } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import type { Weighing } from '@/types/warnings';
import { changedFields } from '@/utils/entryForm';

import type { EditorOpening } from './useEditorOpening';

interface EntryDayFieldProps {
    form: UseFormReturn<EntryForm>;
    opened: EntryForm;
    opening: EditorOpening;
    confirmDiscard: () => Promise<boolean>;
    onPrevious: (previous: Weighing | null) => void;
    openDay: (day: Day) => Promise<void>;
}

export function EntryDayField({
    form,
    opened,
    opening: { place, stored },
    confirmDiscard,
    onPrevious,
    openDay,
}: EntryDayFieldProps): ReactNode {
    const { t, day: wordsFor } = useWords();
    const { ask, showFailure } = useMessages();
    const today = useToday();
    const { field, fieldState } = useController({
        control: form.control,
        name: 'date',
        // After a flight west, a stored entry can be dated tomorrow and must stay editable.
        rules: { validate: (date) => date <= today || date === stored?.date || t('editor.future') },
    });

    const decide = async (day: Day): Promise<'open' | 'move' | 'stay'> => {
        if (day === place.date) return 'move';
        const untouched = changedFields(opened, form.getValues()).every((name) => name === 'date');
        if (await loadEntry(place.birdId, day)) {
            const question = {
                title: t('editor.takenTitle', { day: wordsFor(day) }),
                message: t('editor.takenMessage'),
                yes: t('editor.takenOpen'),
                no: t('leave.stay'),
            };
            return untouched || (await ask(question)) === 'yes' ? 'open' : 'stay';
        }
        if (!stored || field.value !== place.date || day > today) return 'move';
        // Moving by mistake would take the record away from its own day.
        const answer = await ask({
            title: t('editor.moveTitle', { day: wordsFor(day) }),
            yes: t('editor.move'),
            no: t('editor.newTitle'),
        });
        if (answer === 'yes') return 'move';
        return answer === 'no' && (untouched || (await confirmDiscard())) ? 'open' : 'stay';
    };

    const choose = async (day: Day): Promise<void> => {
        const decision = await decide(day);
        if (decision === 'open') await openDay(day);
        if (decision !== 'move') return;
        onPrevious(await loadWeighingBefore(place.birdId, day));
        field.onChange(day);
    };

    return (
        <DayField
            label={t('common.date')}
            value={field.value}
            latest={today}
            onChange={(day) => choose(day).catch(showFailure)}
            error={fieldState.error?.message}
            testID="entry-date"
        />
    );
}
