import { runInBatches } from '@/services/database/batch';
import { read, write } from '@/services/database/connection';
import { foldText } from '@/utils/text';

import { rejudge } from './weighings';

/** Raise it whenever the weight rule or `foldText` changes: stored diaries are then worked out afresh, once. */
const DERIVED_VERSION = 1;

export async function refreshDerivedData(): Promise<void> {
    if (await read((db) => db.getFirstAsync('SELECT 1 FROM settings WHERE derived_version = ?', [DERIVED_VERSION])))
        return;
    await write(async (db) => {
        for (const bird of await db.getAllAsync<{ id: string }>('SELECT id FROM birds')) {
            await rejudge(db, bird.id);
            const notes = await db.getAllAsync<{ id: string; note: string }>(
                `SELECT id, note FROM entries WHERE bird_id = ? AND note <> ''`,
                [bird.id],
            );
            await runInBatches(
                db,
                notes.map(({ id, note }) => [id, foldText(note)]),
                (values) => `UPDATE entries SET note_folded = column2 FROM (VALUES ${values}) WHERE id = column1`,
            );
        }
        await db.runAsync('UPDATE settings SET derived_version = ?', [DERIVED_VERSION]);
    });
}
