import { randomUUID } from 'expo-crypto';

import type { Database } from '@/services/database/connection';

/** Runs inside the entry's save, so a photo marked for sharing always has its job, and only ever one. */
export async function queueUploads(db: Database, photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
        const { changes } = await db.runAsync('UPDATE photos SET shared = 1 WHERE id = ? AND NOT shared', [photoId]);
        if (changes) await db.runAsync('INSERT INTO upload_jobs (id, photo_id) VALUES (?, ?)', [randomUUID(), photoId]);
    }
}
