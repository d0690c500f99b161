// expo-file-system ships its own in-memory native side for Jest. This adds what a real disk does to it.
import { Directory, File, Paths, type FileHandle } from 'expo-file-system';

import { admitWrite, disk } from '../disk';

type Content = string | Uint8Array;
type Operation = (this: { exists?: boolean }, ...args: unknown[]) => unknown;

const root = Paths.document.parentDirectory;
let installs = 0;
let bySystem = false;

/** Runs file operations that the app does not make itself, so they are neither counted nor refused. */
export function asSystem<Result>(job: () => Result): Result {
    const before = bySystem;
    bySystem = true;
    try {
        return job();
    } finally {
        bySystem = before;
    }
}

function meter(owner: object, name: string): void {
    const operation = Reflect.get(owner, name) as Operation;
    const metered: Operation = function (first, ...rest) {
        const alive = !disk.killed;
        const changesNothing = owner === Directory.prototype && name === 'create' && this.exists;
        if (bySystem || changesNothing || admitWrite(name !== 'delete')) return operation.call(this, first, ...rest);
        // Neither platform writes atomically, so a write that fails leaves part of its content behind.
        if (alive && name.startsWith('write')) {
            operation.call(this, (first as Content).slice(0, (first as Content).length / 2), ...rest);
        }
        throw new Error('ENOSPC (No space left on device)');
    };
    Reflect.set(owner, name, metered);
}

for (const name of ['create', 'write', 'delete', 'copySync', 'rename']) meter(File.prototype, name);
for (const name of ['create', 'delete', 'copySync', 'rename', 'createFile']) meter(Directory.prototype, name);

const { open } = File.prototype;
File.prototype.open = function (mode): FileHandle {
    const handle = open.call(this, mode);
    meter(handle, 'writeBytes');
    return handle;
};

Object.defineProperty(Paths, 'document', { get: () => new Directory(root, `documents-${installs}/`) });
Object.defineProperty(Paths, 'availableDiskSpace', { get: () => (disk.full ? 0 : 32e9) });

/** What iOS does when the app is updated: the files stay, and every old address is dead. */
export function moveDocuments(): void {
    const documents = Paths.document;
    installs++;
    asSystem(() => documents.rename(Paths.document.name));
}

export function wipeCache(): void {
    asSystem(() => Paths.cache.create({ overwrite: true, intermediates: true }));
}

export function wipeDocuments(): void {
    asSystem(() => Paths.document.create({ overwrite: true, intermediates: true }));
}

/** Sorted paths, such as `photos/a.jpg`. */
export function listFiles(folder: Directory = Paths.document): string[] {
    return folder
        .list()
        .flatMap((item) => (item instanceof File ? item.name : listFiles(item).map((path) => `${item.name}/${path}`)))
        .sort();
}

/** Writes a file under `directory`, as the system's pickers do, and returns its URI. */
export function cacheFile(name: string, content: Content, directory: Directory = Paths.cache): string {
    return asSystem(() => {
        const file = new File(directory, crypto.randomUUID(), name);
        file.create({ intermediates: true });
        file.write(content);
        return file.uri;
    });
}
