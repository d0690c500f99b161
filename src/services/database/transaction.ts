import type { SQLiteDatabase } from 'expo-sqlite';

/** Not `withTransactionAsync`: on a full disk SQLite has already rolled back, and a second rollback hides the cause. */
export async function inTransaction<Result>(db: SQLiteDatabase, work: () => Promise<Result>): Promise<Result> {
    await db.execAsync('BEGIN IMMEDIATE');
    try {
        const result = await work();
        await db.execAsync('COMMIT');
        return result;
    } catch (error) {
        if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
        throw error;
    }
}
