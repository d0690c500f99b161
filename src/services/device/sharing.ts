import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_KINDS } from '@/constants/fileKinds';
import type { FileFiller, FileKind, OutgoingFile } from '@/types/files';
import { fileNameOf } from '@/utils/fileName';

/** The receiving app may read a file long after the sheet has closed. */
const KEPT_MS = 24 * 60 * 60 * 1000;
/** A refusal comes at once. After that the call only waits for the sheet to close, and sometimes for ever. */
const REFUSAL_WAIT_MS = 1000;

/** Each file gets a folder named by its time, so sharing again never rewrites one that is still being read. */
function placeFor(outgoing: OutgoingFile): File {
    const outbox = new Directory(Paths.cache, 'shared');
    outbox.create({ idempotent: true });
    for (const earlier of outbox.list()) if (Date.now() - Number(earlier.name) > KEPT_MS) earlier.delete();
    const folder = new Directory(outbox, String(Date.now()));
    folder.create({ idempotent: true });
    return new File(folder, fileNameOf(outgoing));
}

function openSheet(file: File, kind: FileKind): Promise<void> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, REFUSAL_WAIT_MS);
        void shareAsync(file.uri, FILE_KINDS[kind])
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

async function fillFile(file: File, fill: FileFiller): Promise<void> {
    file.create({ overwrite: true });
    const handle = file.open();
    try {
        await fill((bytes) => handle.writeBytes(bytes));
    } finally {
        handle.close();
    }
}

/** Writes a file and opens the share sheet on it. Phones do not tell whether it was then sent. */
export async function shareFile(outgoing: OutgoingFile, fill: FileFiller): Promise<void> {
    const file = placeFor(outgoing);
    try {
        await fillFile(file, fill);
    } catch (error) {
        if (file.exists) file.delete();
        throw error;
    }
    await openSheet(file, outgoing.kind);
}
