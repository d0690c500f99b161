import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimDatabase } from '@/services/device/databaseClaim';

import { migrate } from './migrate';
import { inTransaction } from './transaction';

export type Database = SQLiteDatabase;
export type Work<Result> = (db: Database) => Promise<Result>;

export const DATABASE_NAME = 'plumeko.db';

let connection: Database | null = null;
let queue: Promise<unknown> = Promise.resolve();

async function open(): Promise<Database> {
    await claimDatabase();
    const db = await openDatabaseAsync(DATABASE_NAME);
    try {
        await db.execAsync('PRAGMA foreign_keys = ON');
        await migrate(db);
        return db;
    } catch (error) {
        await db.closeAsync();
        throw error;
    }
}

function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = queue.then(step);
    queue = result.catch(() => undefined);
    return result;
}

/**
 * All work takes turns on one connection, so no read sees half a save and no two transactions overlap.
 * `work` must use the `db` it is given: calling `read` or `write` inside it would wait for ever.
 */
export function read<Result>(work: Work<Result>): Promise<Result> {
    return inTurn(async () => work((connection ??= await open())));
}

/** As `read`, in one transaction. */
export function write<Result>(work: Work<Result>): Promise<Result> {
    return read((db) => inTransaction(db, () => work(db)));
}

export function closeDatabase(): Promise<void> {
    return inTurn(async () => {
        const closing = connection;
        connection = null;
        await closing?.closeAsync();
    });
}
