import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { FOOD_RANGE, MAX_NOTE_LENGTH } from '@/constants/limits';
import { useWords } from '@/context/WordsContext';
import type { EntryForm } from '@/types/entryForm';
import { gramsFieldError } from '@/utils/gramsField';
import { characterCount } from '@/utils/text';

interface EntryFieldProps {
    control: Control<EntryForm>;
}

export function FoodField({ control }: EntryFieldProps): ReactNode {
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

export function NoteField({ control }: EntryFieldProps): ReactNode {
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
