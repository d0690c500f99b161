import { randomUUID } from 'expo-crypto';

import { read, type Database } from '@/services/database/connection';
import type { UploadState } from '@/types/sharing';

/** Runs inside the entry's save, so a photo marked for sharing always has its job, and only ever one. */
export async function queueUploads(db: Database, photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
        const { changes } = await db.runAsync('UPDATE photos SET shared = 1 WHERE id = ? AND NOT shared', [photoId]);
        if (changes) await db.runAsync('INSERT INTO upload_jobs (id, photo_id) VALUES (?, ?)', [randomUUID(), photoId]);
    }
}

export async function hasUploadWork(): Promise<boolean> {
    const query = 'SELECT 1 FROM upload_jobs WHERE next_try_at IS NOT NULL UNION ALL SELECT 1 FROM withdrawals LIMIT 1';
    return (await read((db) => db.getFirstAsync(query))) !== null;
}

export interface SharedPhoto {
    postId: string;
    state: UploadState;
    likes: number;
}

/** Null for a photo that was never shared, or whose post was deleted. */
export function loadSharedPhoto(photoId: string): Promise<SharedPhoto | null> {
    return read((db) =>
        db.getFirstAsync<SharedPhoto>(
            `SELECT id AS postId, state, coalesce(likes, 0) AS likes
             FROM upload_jobs LEFT JOIN like_tallies ON subject = id WHERE photo_id = ?`,
            [photoId],
        ),
    );
}
