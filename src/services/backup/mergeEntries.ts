import { MAX_PHOTOS } from '@/constants/limits';
import type { Database } from '@/services/database/connection';
import { addPhotos, ENTRY_JSON, putEntries, selectItems } from '@/services/diary/rows';
import type { Entry, EntryWithPhotos, Photo } from '@/types/diary';

import { combineEntries } from './mergeRules';

const placeOf = ({ birdId, date }: Entry): string => `${birdId} ${date}`;

/** The stored entries that have the id or the day of one of these. */
function selectCounterparts(db: Database, entries: Entry[]): Promise<EntryWithPhotos[]> {
    return selectItems(
        db,
        `SELECT ${ENTRY_JSON} AS item FROM entries WHERE id IN (
            SELECT value ->> 0 FROM json_each(?1) UNION ALL
            SELECT (SELECT own.id FROM entries AS own WHERE bird_id = value ->> 1 AND date = value ->> 2) FROM json_each(?1)
        )`,
        [JSON.stringify(entries.map(({ id, birdId, date }) => [id, birdId, date]))],
    );
}

/**
 * Stores a page of a backup's entries. Where a new one's day is taken it is combined with the entry there, or else
 * left to wait, since a later page may move that entry to another day. True if any waits.
 */
export async function mergeEntries(
    db: Database,
    page: EntryWithPhotos[],
    onTaken: 'wait' | 'combine',
): Promise<boolean> {
    const counterparts = await selectCounterparts(db, page);
    const byId = new Map(counterparts.map((entry) => [entry.id, entry]));
    const byPlace = new Map(counterparts.map((entry) => [placeOf(entry), entry]));
    const entries: Entry[] = [];
    const photos: (Photo & { entryId: string })[] = [];
    let waits = false;

    // A photo on this device is never given up for one from the backup.
    const store = (entry: Entry, offered: Photo[], replaced?: EntryWithPhotos): void => {
        const held = replaced?.photos ?? [];
        const added = offered.filter(({ id }) => !held.some((own) => own.id === id)).slice(0, MAX_PHOTOS - held.length);
        const stored = { ...entry, photos: [...held, ...added] };
        if (replaced) byPlace.delete(placeOf(replaced));
        byPlace.set(placeOf(entry), stored);
        byId.set(entry.id, stored);
        entries.push(entry);
        photos.push(...added.map((photo) => ({ ...photo, entryId: entry.id })));
    };

    for (const entry of page) {
        const same = byId.get(entry.id);
        const occupant = byPlace.get(placeOf(entry));
        if (same) {
            const { birdId, date } = occupant || same.birdId !== entry.birdId ? same : entry;
            if (entry.updatedAt > same.updatedAt) store({ ...entry, birdId, date }, entry.photos, same);
        } else if (!occupant) store(entry, entry.photos);
        else if (onTaken === 'combine') store(combineEntries(occupant, entry), entry.photos, occupant);
        else waits = true;
    }

    await putEntries(db, entries);
    await addPhotos(db, photos);
    if (counterparts.length) await markShared(db, page);
    return waits;
}

/** A photo that the other device has shared must not be shared from this one too. */
async function markShared(db: Database, page: EntryWithPhotos[]): Promise<void> {
    const ids = page.flatMap((entry) => entry.photos.filter((photo) => photo.shared).map((photo) => photo.id));
    await db.runAsync('UPDATE photos SET shared = 1 WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
    ]);
}
