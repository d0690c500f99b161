import { read, write } from '@/services/database/connection';
import type { UploadJob } from '@/types/sharing';

const JOBS = `SELECT upload_jobs.id, state, attempts, last_error AS lastError, next_try_at AS nextTryAt,
    owner_id AS ownerId, remote_post_id AS remotePostId, file, species_id AS speciesId, name AS birdName
    FROM upload_jobs JOIN photos ON photos.id = photo_id JOIN entries ON entries.id = entry_id
    JOIN birds ON birds.id = bird_id`;

export function loadJob(id: string): Promise<UploadJob | null> {
    return read((db) => db.getFirstAsync<UploadJob>(`${JOBS} WHERE upload_jobs.id = ?`, [id]));
}

export function loadNextJob(): Promise<UploadJob | null> {
    const query = `${JOBS} WHERE next_try_at IS NOT NULL ORDER BY next_try_at, upload_jobs.rowid LIMIT 1`;
    return read((db) => db.getFirstAsync<UploadJob>(query));
}

/** Those without a verdict, newest first. */
export function loadOpenJobs(): Promise<UploadJob[]> {
    const query = `${JOBS} WHERE state IN ('queued', 'uploading', 'failed', 'pending') ORDER BY upload_jobs.rowid DESC`;
    return read((db) => db.getAllAsync<UploadJob>(query));
}

async function change(statement: string, values: (string | number | null)[] = []): Promise<boolean> {
    return (await write((db) => db.runAsync(statement, values))).changes > 0;
}

/** False if the job was stopped, or its photo deleted, meanwhile. */
export function saveProgress(job: UploadJob): Promise<boolean> {
    return change(
        `UPDATE upload_jobs SET state = ?, attempts = ?, last_error = ?, next_try_at = ?, owner_id = ?, remote_post_id = ?
         WHERE id = ?`,
        [job.state, job.attempts, job.lastError, job.nextTryAt, job.ownerId, job.remotePostId, job.id],
    );
}

export function requeueJob(id: string): Promise<boolean> {
    return change(
        `UPDATE upload_jobs SET state = 'queued', attempts = 0, last_error = NULL, next_try_at = 0
         WHERE id = ? AND state = 'failed'`,
        [id],
    );
}

export function removeJob(id: string): Promise<boolean> {
    return change('DELETE FROM upload_jobs WHERE id = ?', [id]);
}

/** Also takes back a post that was made while the keeper was being asked. */
export function withdrawJob(id: string): Promise<void> {
    return write(async (db) => {
        await db.runAsync('UPDATE upload_jobs SET remote_post_id = NULL WHERE id = ?', [id]);
        await db.runAsync('DELETE FROM upload_jobs WHERE id = ?', [id]);
    });
}

export function removeUnpostedJobs(): Promise<boolean> {
    return change('DELETE FROM upload_jobs WHERE remote_post_id IS NULL');
}

export async function loadWithdrawals(): Promise<string[]> {
    const rows = await read((db) => db.getAllAsync<{ id: string }>('SELECT post_id AS id FROM withdrawals'));
    return rows.map(({ id }) => id);
}

export function finishWithdrawal(postId: string): Promise<boolean> {
    return change('DELETE FROM withdrawals WHERE post_id = ?', [postId]);
}
