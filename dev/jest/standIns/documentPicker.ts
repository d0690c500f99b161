import { cacheFile } from './files';

/** The file that the keeper picks next. Null cancels. */
export const documentPicker = { choice: null as { name: string; content: string | Uint8Array } | null };

export const getDocumentAsync = jest.fn(async () => {
    if (!documentPicker.choice) return { canceled: true, assets: null };
    const { name, content } = documentPicker.choice;
    return { canceled: false, assets: [{ name, uri: cacheFile('picked', content), size: Buffer.byteLength(content) }] };
});
