import decode, { init as initDecoder } from '@jsquash/jpeg/decode';
import encode, { init as initEncoder } from '@jsquash/jpeg/encode';
import { readAsset } from './assets.ts';
import { centreSquare, resize, type Picture } from './picture.ts';

/** Keeps a page of 24 under 1 MB whatever the photos show. */
const MAX_THUMBNAIL_BYTES = 40_000;
/** Tried in turn. The last one fits even pure noise. */
const THUMBNAIL_STEPS = [
    { edge: 440, quality: 70 },
    { edge: 360, quality: 50 },
    { edge: 240, quality: 40 },
];

async function compile(name: string): Promise<WebAssembly.Module> {
    return WebAssembly.compile(await readAsset(name));
}

const ready = { decoder: false, encoder: false };
let damaged = false;

/** The decoder paints missing data grey and only prints a warning. Padding between segments is harmless. */
function noteWarning(warning: string): void {
    damaged ||= !warning.includes('extraneous bytes');
}

/** Null if the file is damaged. One call at a time. */
export async function decodeJpeg(jpeg: Uint8Array<ArrayBuffer>): Promise<Picture | null> {
    if (!ready.decoder) {
        const options = { module: await compile('mozjpeg_dec.wasm'), printErr: noteWarning };
        await initDecoder(options);
    }
    damaged = false;
    try {
        const picture = await decode(jpeg.buffer);
        ready.decoder = true;
        return damaged ? null : picture;
    } catch (error) {
        // A decoder that gives up keeps its memory in use, so the next photo gets a new one.
        ready.decoder = false;
        if (damaged) return null;
        throw error;
    }
}

export async function makeThumbnail(picture: Picture): Promise<Uint8Array> {
    if (!ready.encoder) await initEncoder({ module: await compile('mozjpeg_enc.wasm') });
    ready.encoder = true;
    for (const { edge, quality } of THUMBNAIL_STEPS) {
        const square = resize(picture, edge, edge, centreSquare(picture));
        const jpeg = await encode(square, { quality, baseline: true, progressive: false });
        if (jpeg.byteLength <= MAX_THUMBNAIL_BYTES) return new Uint8Array(jpeg);
    }
    throw new Error('No thumbnail was small enough');
}
