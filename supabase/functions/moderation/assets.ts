import { readFile } from 'node:fs/promises';

/** Weights and WebAssembly, which `npm run build:gallery` copies here and the function ships as static files. */
export function readAsset(name: string): Promise<Uint8Array<ArrayBuffer>> {
    return readFile(new URL(`./assets/${name}`, import.meta.url));
}
