import { File } from 'expo-file-system';

interface SharedFile {
    name: string;
    bytes: Uint8Array;
    /** With its byte order mark, if it has one. */
    text: string;
    options?: object;
}

/** What reached the share sheet. While it `hangs`, the call never returns, as happens on real phones. */
export const shareSheet = { files: [] as SharedFile[], hangs: false };

export const isAvailableAsync = jest.fn(async () => true);

export const shareAsync = jest.fn(async (uri: string, options?: object) => {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    const file = new File(uri);
    const bytes = await file.bytes();
    shareSheet.files.push({ name: file.name, bytes, text: Buffer.from(bytes).toString(), options });
    if (shareSheet.hangs) await new Promise(() => undefined);
});
