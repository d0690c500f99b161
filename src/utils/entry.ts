import type { EntryValues } from '@/types/diary';

export const BLANK_ENTRY: EntryValues = {
    weightTenths: null,
    condition: null,
    songLevel: null,
    foodTenths: null,
    note: '',
    signs: [],
    passedSigns: [],
    events: [],
};

export function isBlank(values: EntryValues): boolean {
    const { weightTenths, condition, songLevel, foodTenths, note, signs, events } = values;
    return (
        (weightTenths ?? condition ?? songLevel ?? foodTenths) === null &&
        !note.trim() &&
        !signs.length &&
        !events.length
    );
}
