// expo-sqlite's native module, over sql.js: the library's own JavaScript and real SQLite run on either side of it.
import initSqlJs, { type Database, type ParamsObject, type SqlJsStatic, type SqlValue } from 'sql.js';

import { admitWrite, disk } from '../disk';

const WRITES = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|COMMIT|VACUUM)\b|user_version\s*=/im;

let engine: Promise<SqlJsStatic> | undefined;
let file: Promise<Database> | undefined;

const load = async (bytes?: Uint8Array): Promise<Database> => new (await (engine ??= initSqlJs())).Database(bytes);
const storedDatabase = (): Promise<Database> => (file ??= load());

/** Puts any bytes where the app keeps its database. With none, there is no database. */
export async function replaceDatabaseFile(bytes?: Uint8Array): Promise<void> {
    (await file)?.close();
    file = bytes && load(bytes);
}

/** Ends the connection, as closing the app does: an open transaction is lost. */
export async function readDatabaseFile(): Promise<Uint8Array> {
    const db = await storedDatabase();
    if (isInTransaction(db)) db.exec('ROLLBACK');
    return db.export();
}

/** Runs SQL behind the app's back, past any fault, and gives the last statement's rows. */
export async function sql(source: string, params?: SqlValue[]): Promise<ParamsObject[]> {
    const { columns = [], values = [] } = (await storedDatabase()).exec(source, params).at(-1) ?? {};
    return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index] ?? null])));
}

function isInTransaction(db: Database): boolean {
    try {
        db.exec('BEGIN; ROLLBACK');
        return false;
    } catch (error) {
        return String(error).includes('within a transaction');
    }
}

async function admit(source: string): Promise<Database> {
    const db = await storedDatabase();
    if (!WRITES.test(source) || admitWrite()) return db;
    // SQLite may or may not roll back by itself after a failed write: a full disk does here, a single fault does not.
    if (disk.full && isInTransaction(db)) db.exec('ROLLBACK');
    throw new Error('Error code 13: database or disk is full');
}

class NativeStatement {
    source = '';
    private columns: string[] = [];
    private rows: SqlValue[][] = [];

    async runAsync(_db: unknown, values: ParamsObject, blobs: ParamsObject, positional: boolean): Promise<object> {
        const db = await admit(this.source);
        const params = { ...values, ...blobs };
        const [result] = db.exec(this.source, positional ? Object.values(params) : params);
        this.columns = result?.columns ?? [];
        this.rows = result?.values ?? [];
        return {
            firstRowValues: this.rows.shift() ?? [],
            changes: db.getRowsModified(),
            lastInsertRowId: db.exec('SELECT last_insert_rowid()')[0]?.values[0]?.[0],
        };
    }

    stepAsync = async (): Promise<SqlValue[] | null> => this.rows.shift() ?? null;
    getAllAsync = async (): Promise<SqlValue[][]> => this.rows.splice(0);
    getColumnNamesAsync = async (): Promise<string[]> => this.columns;
    finalizeAsync = async (): Promise<void> => undefined;
}

class NativeDatabase {
    initAsync = async (): Promise<void> => void (await storedDatabase());
    closeAsync = async (): Promise<void> => replaceDatabaseFile(await readDatabaseFile());
    execAsync = async (source: string): Promise<void> => void (await admit(source)).exec(source);
    isInTransactionAsync = async (): Promise<boolean> => isInTransaction(await storedDatabase());

    async prepareAsync(statement: NativeStatement, source: string): Promise<void> {
        statement.source = source;
    }
}

export default {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/SQLite',
    ensureDatabasePathExistsAsync: async (): Promise<void> => undefined,
};
