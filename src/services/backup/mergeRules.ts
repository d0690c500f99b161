import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { Bird, Day, Entry } from '@/types/diary';
import { withChosenUsual } from '@/utils/birds';
import { characterCount, foldText } from '@/utils/text';

const union = <Value>(first: Value[], second: Value[]): Value[] => [...new Set([...first, ...second])];

/** Whether the keeper added a bird of the backup again by hand. A bird named after an archived one is another bird. */
export function isReAdded(stored: Bird, backedUp: Bird): boolean {
    return (
        stored.archived === backedUp.archived &&
        (!stored.speciesId || !backedUp.speciesId || stored.speciesId === backedUp.speciesId) &&
        foldText(stored.name).trim() === foldText(backedUp.name).trim()
    );
}

/** Of two versions of a bird the newer stands. A bird that was added again keeps its details and gains those it lacks. */
export function mergeBird(stored: Bird, backedUp: Bird, lastBackedUpDay: Day | null): Bird {
    if (stored.id === backedUp.id) return backedUp.updatedAt > stored.updatedAt ? backedUp : stored;
    return {
        ...stored,
        speciesId: stored.speciesId ?? backedUp.speciesId,
        sex: stored.sex ?? backedUp.sex,
        birthDate: stored.birthDate ?? backedUp.birthDate,
        avatarFile: stored.avatarFile ?? backedUp.avatarFile,
        grownOn: stored.growing ? null : (stored.grownOn ?? (backedUp.growing ? lastBackedUpDay : backedUp.grownOn)),
        chosenUsuals: stored.chosenUsuals.reduce(withChosenUsual, backedUp.chosenUsuals),
    };
}

function joinNotes(newer: string, older: string): string {
    if (newer.includes(older)) return newer;
    if (older.includes(newer)) return older;
    const both = `${older}\n${newer}`;
    return characterCount(both) <= MAX_NOTE_LENGTH ? both : newer;
}

/** Two entries that were written apart for one day: the newer one's values stand, and the older fills its blanks. */
export function combineEntries(stored: Entry, backedUp: Entry): Entry {
    const [newer, older] = backedUp.updatedAt > stored.updatedAt ? [backedUp, stored] : [stored, backedUp];
    const stillPassed = older.passedSigns.filter((sign) => !newer.signs.includes(sign));
    return {
        ...stored,
        weightTenths: newer.weightTenths ?? older.weightTenths,
        condition: newer.condition ?? older.condition,
        songLevel: newer.songLevel ?? older.songLevel,
        foodTenths: newer.foodTenths ?? older.foodTenths,
        note: joinNotes(newer.note, older.note),
        signs: union(stored.signs, backedUp.signs),
        passedSigns: union(newer.passedSigns, stillPassed),
        events: union(stored.events, backedUp.events),
        updatedAt: newer.updatedAt,
    };
}
