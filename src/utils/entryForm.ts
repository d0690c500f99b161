import { FOOD_RANGE } from '@/constants/limits';
import type { Day, EntryValues, EntryWithPhotos, Tenths } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';
import type { Words } from '@/types/words';

import { BLANK_ENTRY } from './entry';
import { readGrams } from './grams';
import { gramsFieldText } from './gramsField';

interface Opening {
    date: Day;
    stored: EntryWithPhotos | null;
    /** The keeper came to weigh, so a stored day without a weight gets the prefill too. */
    weigh: boolean;
    autoShare: boolean;
}

export function openEntryForm({ date, stored, weigh, autoShare }: Opening, words: Pick<Words, 'number'>): EntryForm {
    const { weightTenths, foodTenths, condition, songLevel, note, signs, passedSigns, events } = stored ?? BLANK_ENTRY;
    const photos = stored?.photos ?? [];
    // A photo that was kept back once is never shared by a default, or along with a later one.
    const keptBack = autoShare || photos.some((photo) => photo.shared) ? photos.filter((photo) => !photo.shared) : [];
    return {
        date,
        weight: weightTenths === null && (weigh || !stored) ? null : gramsFieldText(weightTenths, words),
        food: gramsFieldText(foodTenths, words),
        condition,
        songLevel,
        note,
        signs,
        passedSigns,
        events,
        photos,
        share: autoShare,
        privatePhotoIds: keptBack.map((photo) => photo.id),
    };
}

export function changedFields(opened: EntryForm, form: EntryForm): (keyof EntryForm)[] {
    const fields = Object.keys(opened) as (keyof EntryForm)[];
    return fields.filter((field) => JSON.stringify(opened[field]) !== JSON.stringify(form[field]));
}

export function onlyDateChanged(opened: EntryForm, form: EntryForm): boolean {
    return changedFields(opened, form).every((field) => field === 'date');
}

export function entryValuesOf(form: EntryForm, weightTenths: Tenths | null): EntryValues {
    const { condition, songLevel, note, signs, events } = form;
    const passedSigns = form.passedSigns.filter((sign) => signs.includes(sign));
    const foodTenths = readGrams(form.food, FOOD_RANGE).tenths ?? null;
    return { weightTenths, foodTenths, condition, songLevel, note: note.trim(), signs, passedSigns, events };
}

export function photoIdsToShare({ share, photos, privatePhotoIds }: EntryForm): string[] {
    return share ? photos.map((photo) => photo.id).filter((id) => !privatePhotoIds.includes(id)) : [];
}
