import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '@/types/files';

async function copyToCache(sourceUri: string): Promise<File> {
    const copy = new File(Paths.cache, randomUUID());
    try {
        await new File(sourceUri).copy(copy);
    } catch (error) {
        discardPickedFile(copy.uri);
        throw error;
    }
    return copy;
}

/** Offers every file, since mail and cloud apps label the same one in many ways. Null where the keeper cancels. */
export async function pickFile(): Promise<PickedFile | null> {
    // On Android `copyToCacheDirectory` copies on the UI thread, so a large backup would freeze the app.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
    if (!asset) return null;
    const copy = copyToCacheDirectory ? new File(asset.uri) : await copyToCache(asset.uri);
    return { uri: copy.uri, name: asset.name, size: copy.size };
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

/** Deletes the cached copy of a picked document or photo. The user's original is not affected. */
export function discardPickedFile(uri: string): void {
    try {
        new File(uri).delete();
    } catch {
        // It is in the cache, which the system empties.
    }
}
