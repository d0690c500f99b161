import { Directory, File, Paths } from 'expo-file-system';

// Joined on each use, since iOS moves the document folder when the app is updated.
const fileOf = (name: string): File => new File(Paths.document, 'photos', name);

function makeFolder(): void {
    new Directory(Paths.document, 'photos').create({ idempotent: true });
}

/** Moves a finished picture from the cache into the photo folder. */
export async function keepPhotoFile(cachedUri: string, name: string): Promise<void> {
    makeFolder();
    await new File(cachedUri).move(fileOf(name));
}

export async function writePhotoFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    makeFolder();
    fileOf(name).write(bytes);
}

/** Null where the file is gone. */
export async function readPhotoFile(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const file = fileOf(name);
    return file.exists ? file.bytes() : null;
}

export async function erasePhotoFile(name: string): Promise<void> {
    const file = fileOf(name);
    if (file.exists) file.delete();
}

/** An address that an image view can show, or null where the file is gone. Never store it. */
export async function photoAddress(name: string): Promise<string | null> {
    const file = fileOf(name);
    return file.exists ? file.uri : null;
}
