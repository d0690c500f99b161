import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { PickedFile } from '@/types/files';

/** Offers every file, since mail and cloud apps label the same one in many ways. Null where the keeper cancels. */
export async function pickFile(): Promise<PickedFile | null> {
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name, size: new File(asset.uri).size } : null;
}

/** Gives fewer bytes than asked for only at the file's end. */
export async function readPickedFile(
    { uri, size }: PickedFile,
    start: number = 0,
    length: number = size,
): Promise<Uint8Array<ArrayBuffer>> {
    const available = Math.min(length, size - start);
    if (available <= 0) return new Uint8Array();
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
        handle.offset = start;
        return handle.readBytes(available);
    } finally {
        handle.close();
    }
}

/** Erases the picker's copy. The keeper's own file is not touched. */
export function discardPickedFile({ uri }: PickedFile): void {
    try {
        new File(uri).delete();
    } catch {
        // It is in the cache, which the system empties.
    }
}
