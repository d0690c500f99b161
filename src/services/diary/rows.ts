import type { SQLiteBindParams } from 'expo-sqlite';

import { runInBatches } from '@/services/database/batch';
import type { Database } from '@/services/database/connection';
import type { Bird, Entry, Photo } from '@/types/diary';
import { foldText } from '@/utils/text';

// Rows leave SQLite as JSON in the app's own shapes: one string crosses to JavaScript, however many rows there are.

const flag = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

/** A `Bird`, from `birds`. */
export const BIRD_JSON = `json_object('id', id, 'name', name, 'speciesId', species_id, 'sex', sex,
    'birthDate', birth_date, 'avatarFile', avatar_file, 'growing', ${flag('growing')}, 'archived', ${flag('archived')},
    'grownOn', grown_on, 'chosenUsuals', json(chosen_usuals), 'createdAt', created_at, 'updatedAt', updated_at)`;

const DAY_LOG_FIELDS = `'date', date, 'weightTenths', weight_tenths, 'condition', condition, 'songLevel', song_level,
    'foodTenths', food_tenths, 'signs', json(signs), 'passedSigns', json(passed_signs), 'events', json(events)`;

/** A `DayLog`, from `entries`. */
export const DAY_LOG_JSON = `json_object(${DAY_LOG_FIELDS})`;

/** An `EntryWithPhotos`, from `entries`. */
export const ENTRY_JSON = `json_object(${DAY_LOG_FIELDS}, 'id', id, 'birdId', bird_id, 'note', note,
    'createdAt', created_at, 'updatedAt', updated_at,
    'photos', json((
        SELECT json_group_array(
            json_object('id', photos.id, 'file', file, 'takenAt', taken_at, 'shared', ${flag('shared')})
            ORDER BY taken_at, photos.rowid
        ) FROM photos WHERE entry_id = entries.id
    )))`;

/** Runs a query whose one column, `item`, is JSON, and gives the items in the query's order. */
export async function selectItems<Item>(db: Database, query: string, params: SQLiteBindParams = []): Promise<Item[]> {
    const row = await db.getFirstAsync<{ items: string | null }>(
        `SELECT group_concat(item) AS items FROM (${query})`,
        params,
    );
    return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
}

function upsert(table: string, columns: string[]): (values: string) => string {
    const updates = columns.map((column) => `${column} = excluded.${column}`).join();
    return (values) =>
        `INSERT INTO ${table} (id, ${columns.join()}) VALUES ${values} ON CONFLICT (id) DO UPDATE SET ${updates}`;
}

// prettier-ignore
export function putBirds(db: Database, birds: Bird[]): Promise<void> {
    const columns = [
        'name', 'species_id', 'sex', 'birth_date', 'avatar_file', 'growing',
        'grown_on', 'archived', 'chosen_usuals', 'created_at', 'updated_at',
    ];
    const rows = birds.map((bird) => [
        bird.id, bird.name, bird.speciesId, bird.sex, bird.birthDate, bird.avatarFile, Number(bird.growing),
        bird.grownOn, Number(bird.archived), JSON.stringify(bird.chosenUsuals), bird.createdAt, bird.updatedAt,
    ]);
    return runInBatches(db, rows, upsert('birds', columns));
}

/** Follow it with `rejudge` wherever a weight may have changed. */
// prettier-ignore
export function putEntries(db: Database, entries: Entry[]): Promise<void> {
    const columns = [
        'bird_id', 'date', 'weight_tenths', 'condition', 'song_level', 'food_tenths',
        'note', 'note_folded', 'signs', 'passed_signs',
        'events', 'created_at', 'updated_at',
    ];
    const rows = entries.map((entry) => [
        entry.id, entry.birdId, entry.date, entry.weightTenths, entry.condition, entry.songLevel, entry.foodTenths,
        entry.note, foldText(entry.note), JSON.stringify(entry.signs), JSON.stringify(entry.passedSigns),
        JSON.stringify(entry.events), entry.createdAt, entry.updatedAt,
    ]);
    return runInBatches(db, rows, upsert('entries', columns));
}

/** A photo that is already stored is left as it is. */
export function addPhotos(db: Database, photos: (Photo & { entryId: string })[]): Promise<void> {
    return runInBatches(
        db,
        photos.map((photo) => [photo.id, photo.entryId, photo.file, photo.takenAt, Number(photo.shared)]),
        (values) =>
            `INSERT INTO photos (id, entry_id, file, taken_at, shared) VALUES ${values} ON CONFLICT (id) DO NOTHING`,
    );
}
