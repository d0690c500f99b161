import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { WEIGHT_RANGE } from '@/constants/limits';
import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { useSlipCheck } from '@/hooks/useSlipCheck';
import { saveEntry } from '@/services/diary/entries';
import { loadWeighingBefore } from '@/services/diary/weighings';
import type { Tenths } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import type { Weighing } from '@/types/warnings';
import { isBlank } from '@/utils/entry';
import { entryValuesOf, onlyDateChanged, photoIdsToShare } from '@/utils/entryForm';
import { readGrams } from '@/utils/grams';
import { gramsFieldText } from '@/utils/gramsField';

import type { DraftKeeper } from './useDraftKeeper';
import type { EditorOpening } from './useEditorOpening';

interface Saving {
    form: UseFormReturn<EntryForm>;
    opened: EntryForm;
    opening: EditorOpening;
    draft: DraftKeeper;
    birdName: string;
}

type SettledWeight = Tenths | null | 'cancelled';

/** Checks the form, asks what needs asking, and says whether the entry was stored. */
export function useEntrySaving({
    form,
    opened,
    opening: { place, stored },
    draft,
    birdName,
}: Saving): () => Promise<boolean> {
    const words = useWords();
    const { t } = words;
    const { ask } = useMessages();
    const checkSlip = useSlipCheck();

    // A keeper who came to write a note may not have weighed at all.
    const settlePrefill = async (values: EntryForm, previous: Weighing | null): Promise<SettledWeight> => {
        if (!previous) return null;
        if (onlyDateChanged(opened, values)) return previous.tenths;
        const answer = await ask({
            title: t('editor.untouchedTitle', { name: birdName }),
            message: t('editor.untouchedMessage', { weight: words.grams(previous.tenths) }),
            yes: t('editor.sameWeight'),
            no: t('common.notWeighed'),
        });
        return ({ yes: previous.tenths, no: null, dismissed: 'cancelled' } as const)[answer];
    };

    const settleTyped = async (text: string, previous: Weighing | null): Promise<SettledWeight> => {
        const typed = readGrams(text, WEIGHT_RANGE).tenths ?? null;
        return typed === null || typed === stored?.weightTenths ? typed : checkSlip(typed, previous, birdName);
    };

    const store = async (filled: EntryForm): Promise<boolean> => {
        const previous = await loadWeighingBefore(place.birdId, filled.date);
        const weight = await (filled.weight === null
            ? settlePrefill(filled, previous)
            : settleTyped(filled.weight, previous));
        if (weight === 'cancelled') return false;
        const { date, photos } = filled;
        const values = entryValuesOf(filled, weight);
        if (filled.weight === null && isBlank(values) && !photos.length) {
            form.setError('weight', { message: t('editor.empty') }, { shouldFocus: true });
            return false;
        }
        // The answer goes into the form, so that a failed save does not ask again.
        form.setValue('weight', gramsFieldText(weight, words));
        await draft.endWith(() =>
            saveEntry({
                birdId: place.birdId,
                openedOn: place.date,
                date,
                values,
                photos,
                photoIdsToShare: photoIdsToShare(filled),
            }),
        );
        return true;
    };

    return async () => {
        // A validation error scrolls into view through `focus()`, which is a no-op on the focused input.
        Keyboard.dismiss();
        let saved = false;
        await form.handleSubmit(async (filled) => {
            saved = await store(filled);
        })();
        return saved;
    };
}
