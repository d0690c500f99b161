import { read } from '@/services/database/connection';
import type { Day, Instant } from '@/types/diary';

// Either a day after the last backup is a month old, or the newest rows add a month of days, as an import does.
// Each test reads a fixed number of rows, however long the diary is.
const DUE = `SELECT 1 WHERE EXISTS (
    SELECT 1 FROM birds CROSS JOIN entries ON bird_id = birds.id AND date > ?1 AND date <= date(?2, '-30 days')
) OR 30 <= (
    SELECT count(DISTINCT date) FROM (SELECT date, created_at FROM entries ORDER BY rowid DESC LIMIT 90)
    WHERE created_at > ?1
)`;

export async function isBackupDue(lastBackupAt: Instant | null, today: Day): Promise<boolean> {
    return Boolean(await read((db) => db.getFirstAsync(DUE, [lastBackupAt ?? '', today])));
}
