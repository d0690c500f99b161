import { callSql, PROJECT_URL, server } from './database.ts';

type Folder = 'photos' | 'thumbnails';

/** Short, because an address keeps working after reports have hidden its post. */
const ADDRESS_SECONDS = 15 * 60;
const MAX_SWEEP_ROUNDS = 40;
/** Under Docker the functions know the project by an address that no phone can reach. */
const PUBLIC_URL = Deno.env.get('GALLERY_PUBLIC_URL') ?? PROJECT_URL;

const bucket = server.storage.from('gallery');

function picturePath(folder: Folder, postId: string): string {
    return `${folder}/${postId}.jpg`;
}

/** Null if there is no such file. */
export async function downloadFile(path: string): Promise<Uint8Array | null> {
    const { data, error } = await bucket.download(path);
    if (error?.statusCode === '404') return null;
    if (error) throw error;
    return new Uint8Array(await data.arrayBuffer());
}

/** Never replaces a picture: one that is there already comes from an earlier, interrupted check. */
export async function publishPicture(folder: Folder, postId: string, jpeg: Uint8Array): Promise<void> {
    const { error } = await bucket.upload(picturePath(folder, postId), jpeg, {
        contentType: 'image/jpeg',
        cacheControl: String(ADDRESS_SECONDS),
    });
    if (error && error.statusCode !== '409') throw error;
}

/** Null if the picture has just been deleted. */
export async function signedAddress(folder: Folder, postId: string): Promise<string | null> {
    const { data, error } = await bucket.createSignedUrl(picturePath(folder, postId), ADDRESS_SECONDS);
    if (error?.statusCode === '404') return null;
    if (error) throw error;
    return data.signedUrl.replace(PROJECT_URL, PUBLIC_URL);
}

/** Removes every file that no post needs, those that earlier calls left behind too. */
export async function sweepFiles(): Promise<void> {
    for (let round = 0; round < MAX_SWEEP_ROUNDS; round++) {
        const paths = await callSql<string[]>(server, 'sweep_gallery');
        if (paths.length === 0) return;
        const { error } = await bucket.remove(paths);
        if (error) throw error;
    }
    throw new Error('Files remain for the next sweep');
}
