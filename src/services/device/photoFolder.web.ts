async function folder(): Promise<FileSystemDirectoryHandle> {
    return (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
}

async function store(name: string, content: FileSystemWriteChunkType): Promise<void> {
    const stream = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
    await stream.write(content);
    await stream.close();
}

async function find(name: string): Promise<File | null> {
    try {
        return await (await (await folder()).getFileHandle(name)).getFile();
    } catch (error) {
        if (error instanceof DOMException && error.name === 'NotFoundError') return null;
        throw error;
    }
}

export async function keepPhotoFile(cachedUri: string, name: string): Promise<void> {
    await store(name, await (await fetch(cachedUri)).blob());
    URL.revokeObjectURL(cachedUri);
}

export function writePhotoFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    return store(name, bytes);
}

export async function readPhotoFile(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const file = await find(name);
    return file && new Uint8Array(await file.arrayBuffer());
}

export async function erasePhotoFile(name: string): Promise<void> {
    if (await find(name)) await (await folder()).removeEntry(name);
}

/** A data address is freed with the view that shows it, where an object address would last as long as the page. */
export async function photoAddress(name: string): Promise<string | null> {
    const file = await find(name);
    if (!file) return null;
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result as string);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(file);
    });
}
