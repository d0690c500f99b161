import { randomUUID } from 'expo-crypto';

import { read, type Database } from '@/services/database/connection';
import type { Day, Entry, EntryValues, EntryWithPhotos, Photo, Sign } from '@/types/diary';
import { BLANK_ENTRY, isBlank } from '@/utils/entry';

import { writeDiary } from './changes';
import { eraseDiscardedFiles } from './looseFiles';
import { addPhotos, ENTRY_JSON, putEntries, selectItems } from './rows';
import { queueUploads } from './uploadJobs';
import { rejudge } from './weighings';

export interface EntrySave {
    birdId: string;
    /** The day the editor was opened on. Its entry, if any, is the one that is changed, and its draft ends. */
    openedOn: Day;
    date: Day;
    values: EntryValues;
    photos: Photo[];
    photoIdsToShare: string[];
}

async function selectEntry(db: Database, birdId: string, date: Day): Promise<EntryWithPhotos | null> {
    const query = `SELECT ${ENTRY_JSON} AS item FROM entries WHERE bird_id = ? AND date = ?`;
    return (await selectItems<EntryWithPhotos>(db, query, [birdId, date]))[0] ?? null;
}

export function loadEntry(birdId: string, date: Day): Promise<EntryWithPhotos | null> {
    return read((db) => selectEntry(db, birdId, date));
}

function revise(stored: Entry | null, changes: Partial<EntryValues> & Pick<Entry, 'birdId' | 'date'>): Entry {
    const now = new Date().toISOString();
    return { ...(stored ?? { ...BLANK_ENTRY, id: randomUUID(), createdAt: now }), ...changes, updatedAt: now };
}

async function storeRevision(db: Database, stored: Entry | null, entry: Entry): Promise<void> {
    await putEntries(db, [entry]);
    const { date, weightTenths } = stored ?? { date: entry.date, weightTenths: null };
    if (date !== entry.date || weightTenths !== entry.weightTenths) {
        await rejudge(db, entry.birdId, date < entry.date ? date : entry.date);
    }
}

async function removeEntry(db: Database, birdId: string, date: Day): Promise<void> {
    await db.runAsync('DELETE FROM entries WHERE bird_id = ? AND date = ?', [birdId, date]);
    await rejudge(db, birdId, date);
}

/** Fails, changing nothing, if the entry is moved onto a day that has another. */
export async function saveEntry({ birdId, openedOn, date, values, photos, photoIdsToShare }: EntrySave): Promise<void> {
    const removedPhotos = await writeDiary(async (db) => {
        const stored = await selectEntry(db, birdId, openedOn);
        const entry = revise(stored, { ...values, birdId, date });
        await storeRevision(db, stored, entry);
        const removed = stored?.photos.filter((old) => !photos.some((photo) => photo.id === old.id)) ?? [];
        for (const photo of removed) await db.runAsync('DELETE FROM photos WHERE id = ?', [photo.id]);
        await addPhotos(
            db,
            photos.map((photo) => ({ ...photo, entryId: entry.id })),
        );
        await queueUploads(db, photoIdsToShare);
        await db.runAsync('DELETE FROM drafts WHERE bird_id = ? AND date = ?', [birdId, openedOn]);
        return removed;
    });
    if (removedPhotos.length) await eraseDiscardedFiles();
}

/** Changes only the given values of a day. An entry that is left with nothing in it goes away. */
export function markDay(birdId: string, date: Day, changes: Partial<EntryValues>): Promise<void> {
    return writeDiary(async (db) => {
        const stored = await selectEntry(db, birdId, date);
        const entry = revise(stored, { ...changes, birdId, date });
        await (isBlank(entry) && !stored?.photos.length
            ? removeEntry(db, birdId, date)
            : storeRevision(db, stored, entry));
    });
}

/** The sign stays in the record of each day from `since` on, and stops counting towards the verdict. */
export function markSignPassed(birdId: string, sign: Sign, since: Day): Promise<void> {
    return writeDiary(async (db) => {
        await db.runAsync(
            `UPDATE entries SET passed_signs = json_insert(passed_signs, '$[#]', ?1), updated_at = ?2
             WHERE bird_id = ?3 AND date >= ?4 AND instr(signs, json_quote(?1)) AND NOT instr(passed_signs, json_quote(?1))`,
            [sign, new Date().toISOString(), birdId, since],
        );
    });
}

export async function deleteEntry(birdId: string, date: Day): Promise<void> {
    await writeDiary((db) => removeEntry(db, birdId, date));
    await eraseDiscardedFiles();
}
