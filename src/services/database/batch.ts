import type { SQLiteBindValue } from 'expo-sqlite';

import type { Database } from './connection';

const ROWS_PER_STATEMENT = 200;

/** `statement` gets the `(?, ?), (?, ?)` list of one batch of rows. */
export async function runInBatches(
    db: Database,
    rows: SQLiteBindValue[][],
    statement: (values: string) => string,
): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
        await db.runAsync(statement(batch.map((row) => `(${row.map(() => '?').join()})`).join()), batch.flat());
    }
}
