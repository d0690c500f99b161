import type { SQLiteDatabase } from 'expo-sqlite';

import { DiaryFault } from '@/utils/diaryFault';

import { DIARY } from './migrations/001-diary';
import { USUAL_WEIGHT } from './migrations/002-usual-weight';
import { HEALTH_LOG } from './migrations/003-health-log';
import { GALLERY } from './migrations/004-gallery';
import { NOTE_SEARCH } from './migrations/005-note-search';
import { inTransaction } from './transaction';

/** A database at version N has had the first N. A released migration is never edited: add another. */
export const MIGRATIONS: readonly string[] = [DIARY, USUAL_WEIGHT, HEALTH_LOG, GALLERY, NOTE_SEARCH];

export async function migrate(db: SQLiteDatabase): Promise<void> {
    const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new DiaryFault('newerDiary');
    if (version === MIGRATIONS.length) return;
    await inTransaction(db, async () => {
        for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
        await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
}
