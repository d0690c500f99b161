import { randomUUID } from 'node:crypto';
import initSqlJs, { type SqlValue } from 'sql.js';

import type { Database } from '@/services/database/connection';
import { MIGRATIONS } from '@/services/database/migrate';
import { addPhotos, putBirds, putEntries } from '@/services/diary/rows';

import { Album, type PhotoFile } from './Album';
import { entryOf, PLAIN_BIRD, type DemoBird, type DemoDiary } from './records';

export interface DiaryFiles {
    database: Uint8Array;
    photos: PhotoFile[];
}

async function storeBird(db: Database, album: Album, { entries = [], avatar, ...details }: DemoBird): Promise<void> {
    const createdAt = '2020-01-01T08:00:00.000Z';
    const bird = { ...PLAIN_BIRD, id: randomUUID(), ...details, createdAt, updatedAt: createdAt };
    if (avatar) bird.avatarFile = album.add(bird.speciesId);
    await putBirds(db, [bird]);

    const days = entries.map(({ photos = 0, ...values }) => ({ photos, entry: entryOf(bird.id, values) }));
    await putEntries(
        db,
        days.map((day) => day.entry),
    );
    const photos = days.flatMap(({ photos: length, entry }) =>
        Array.from({ length }, () => ({
            id: randomUUID(),
            entryId: entry.id,
            file: album.add(bird.speciesId),
            takenAt: entry.createdAt,
            shared: false,
        })),
    );
    await addPhotos(db, photos);
}

/** Writes a diary with the app's own migrations and statements. The app works out derived data at its first start. */
export async function diaryFiles({ birds, settings = {} }: DemoDiary): Promise<DiaryFiles> {
    const file = new (await initSqlJs()).Database();
    const db = { runAsync: async (source: string, params: SqlValue[]) => file.run(source, params) };
    const album = new Album();

    file.exec(`BEGIN; ${MIGRATIONS.join('')}; PRAGMA user_version = ${MIGRATIONS.length}`);
    for (const bird of birds) await storeBird(db as unknown as Database, album, bird);
    for (const [name, value] of Object.entries(settings)) {
        const column = name.replace(/[A-Z]/g, '_$&').toLowerCase();
        file.run(`UPDATE settings SET ${column} = ?`, [typeof value === 'boolean' ? Number(value) : value]);
    }
    file.exec('COMMIT');

    const database = file.export();
    file.close();
    return { database, photos: await album.files() };
}
