import { memo, type ReactNode } from 'react';
import { Controller, useController, useWatch, type Control } from 'react-hook-form';

import { DayField } from '@/components/DayField';
import { FormTextField } from '@/components/FormTextField';
import { ConditionChips, SongChips } from '@/components/HealthChips';
import { FOOD_RANGE, MAX_NOTE_LENGTH } from '@/constants/limits';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import type { Day } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import { gramsFieldError } from '@/utils/gramsField';
import { characterCount } from '@/utils/text';

import { SignsField } from './SignsField';

interface EntryFieldProps {
    control: Control<EntryForm>;
}

interface EntryDayFieldProps extends EntryFieldProps {
    storedDay: Day | undefined;
    onChoose: (day: Day) => unknown;
}

export function EntryDayField({ control, storedDay, onChoose }: EntryDayFieldProps): ReactNode {
    const { t } = useWords();
    const today = useToday();
    const { field, fieldState } = useController({
        control,
        name: 'date',
        // After a flight west, a stored entry can be dated tomorrow and must stay editable.
        rules: { validate: (date) => date <= today || date === storedDay || t('editor.future') },
    });
    return (
        <DayField
            label={t('common.date')}
            value={field.value}
            latest={today}
            onChange={onChoose}
            error={fieldState.error?.message}
            testID="entry-date"
        />
    );
}

function FoodField({ control }: EntryFieldProps): ReactNode {
    const words = useWords();
    return (
        <FormTextField
            control={control}
            name="food"
            check={(typed) => gramsFieldError(typed, FOOD_RANGE, words)}
            label={words.t('editor.food')}
            hint={words.t('editor.foodHint')}
            inputMode="decimal"
            testID="entry-food"
        />
    );
}

function NoteField({ control }: EntryFieldProps): ReactNode {
    const { t, outOf } = useWords();
    const length = characterCount(useWatch({ control, name: 'note' }));
    // No `maxLength`: it would cut a pasted note short without a word.
    return (
        <FormTextField
            control={control}
            name="note"
            check={(note) =>
                characterCount(note) > MAX_NOTE_LENGTH ? t('editor.noteTooLong', { max: MAX_NOTE_LENGTH }) : undefined
            }
            label={t('common.note')}
            hint={outOf(length, MAX_NOTE_LENGTH)}
            multiline
            testID="entry-note"
        />
    );
}

/** Memoized, so that a change to the editor's dirty or saving state does not render these fields again. */
export const DetailFields = memo(function DetailFields({ control }: EntryFieldProps): ReactNode {
    return (
        <>
            <Controller
                control={control}
                name="condition"
                render={({ field }) => <ConditionChips value={field.value} onChange={field.onChange} />}
            />
            <Controller
                control={control}
                name="songLevel"
                render={({ field }) => <SongChips value={field.value} onChange={field.onChange} />}
            />
            <SignsField control={control} />
            <FoodField control={control} />
            <NoteField control={control} />
        </>
    );
});
