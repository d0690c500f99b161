import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/types/files';

const picked = new Map<string, File>();

export async function pickFile(): Promise<PickedFile | null> {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    picked.set(asset.uri, asset.file);
    return { uri: asset.uri, name: asset.name, size: asset.file.size };
}

export async function readPickedFile(
    { uri, size }: PickedFile,
    start: number = 0,
    length: number = size,
): Promise<Uint8Array<ArrayBuffer>> {
    const file = picked.get(uri);
    if (!file) throw new Error('The file is no longer open');
    return new Uint8Array(await file.slice(start, start + length).arrayBuffer());
}

export function discardPickedFile(uri: string): void {
    picked.delete(uri);
    URL.revokeObjectURL(uri);
}
