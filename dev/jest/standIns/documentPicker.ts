import { Directory, Paths } from 'expo-file-system';

import { cacheFile } from './files';

/** The file that the keeper picks next. Null cancels. */
export const documentPicker = { choice: null as { name: string; content: string | Uint8Array } | null };

export const getDocumentAsync = jest.fn(async ({ copyToCacheDirectory = true } = {}) => {
    if (!documentPicker.choice) return { canceled: true, assets: null };
    const { name, content } = documentPicker.choice;
    // Without `copyToCacheDirectory`, the URI is that of the user's original, outside the app's directories.
    const directory = copyToCacheDirectory ? Paths.cache : new Directory(Paths.cache.parentDirectory, 'downloads');
    const uri = cacheFile('picked', content, directory);
    return { canceled: false, assets: [{ name, uri, size: Buffer.byteLength(content) }] };
});
