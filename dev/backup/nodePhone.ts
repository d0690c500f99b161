// The native modules under the backup code, over a real folder: Jest's in-memory disk would count as the app's memory.
import * as fs from 'node:fs';
import { join } from 'node:path';
import initSqlJs, { type Database, type ParamsObject, type SqlValue } from 'sql.js';

export * from '../jest/standIns/crypto';

export const phone = { shared: '', onWrite: (): void => undefined };
export const Paths = { document: '', cache: '' };
export const Platform = { OS: 'ios' };
export const FileMode = { ReadOnly: 'r' };

class Place {
    readonly uri: string;
    constructor(...parts: (string | Place)[]) {
        this.uri = join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
    }
    get exists(): boolean {
        return fs.existsSync(this.uri);
    }
    delete(): void {
        fs.rmSync(this.uri, { recursive: true });
    }
}

export class Directory extends Place {
    create = (): unknown => fs.mkdirSync(this.uri, { recursive: true });
    list = (): Place[] => [];
}

export class File extends Place {
    create = (): void => this.write(new Uint8Array());
    write = (bytes: Uint8Array): void => fs.writeFileSync(this.uri, bytes);
    bytes = async (): Promise<Uint8Array> => fs.readFileSync(this.uri);

    open(mode = 'r+'): object {
        const descriptor = fs.openSync(this.uri, mode);
        const handle = {
            offset: 0,
            close: (): void => fs.closeSync(descriptor),
            writeBytes(bytes: Uint8Array): void {
                fs.writeSync(descriptor, bytes);
                phone.onWrite();
            },
            readBytes(length: number): Uint8Array {
                const bytes = new Uint8Array(length);
                fs.readSync(descriptor, bytes, 0, length, handle.offset);
                return bytes;
            },
        };
        return handle;
    }
}

function rowsOf(db: Database, source: string, params?: SqlValue[]): ParamsObject[] {
    const { columns = [], values = [] } = db.exec(source, params)[0] ?? {};
    return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index] ?? null])));
}

/** Always an empty database, in memory. */
export async function openDatabaseAsync(): Promise<object> {
    const db = new (await initSqlJs()).Database();
    const query = async (source: string, params?: SqlValue[]): Promise<ParamsObject[]> => rowsOf(db, source, params);
    return {
        execAsync: query,
        runAsync: query,
        getAllAsync: query,
        getFirstAsync: async (source: string, params?: SqlValue[]) => rowsOf(db, source, params)[0] ?? null,
        isInTransactionAsync: async () => true,
        closeAsync: async () => db.close(),
    };
}

export const shareAsync = async (uri: string): Promise<void> => void (phone.shared = uri);
export const getDocumentAsync = async (): Promise<object> => ({ assets: null });
export const getCalendars = (): object[] => [];
