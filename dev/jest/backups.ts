import { File, Paths } from 'expo-file-system';

import { makeBackup } from '@/services/backup/makeBackup';
import type { Watcher } from '@/services/backup/progress';
import { inspectBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { cacheFile, listFiles, shareSheet, sql } from './phone';

export const UNWATCHED: Watcher = { onProgress: () => undefined, signal: new AbortController().signal };

export async function backUp(): Promise<Uint8Array> {
    await makeBackup(UNWATCHED);
    return shareSheet.files.at(-1)!.bytes;
}

export async function restore(bytes: Uint8Array, watcher: Watcher = UNWATCHED): Promise<void> {
    const file = { name: 'backup.tar', size: bytes.length, uri: cacheFile('backup.tar', bytes) };
    await restoreBackup(await inspectBackup(file, UNWATCHED), watcher);
}

/** Every row and photo byte that makes up the diary. */
export async function wholeDiary(): Promise<Record<string, unknown[]>> {
    const diary: Record<string, unknown[]> = {
        files: listFiles().map((path) => [
            path,
            Buffer.from(new File(Paths.document, path).bytesSync()).toString('hex'),
        ]),
    };
    for (const table of ['birds', 'entries', 'photos', 'weighings', 'settings']) {
        diary[table] = await sql(`SELECT * FROM ${table} ORDER BY 1, 2`);
    }
    return diary;
}
