// tsx supabase/tests/fuzzJpeg.ts RUNS SEED. A process of its own, so that fuzz.test.ts can cap its time and memory.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import sharp from 'sharp';
import { locatedBirdJpeg } from '../../dev/gallery/pictures';
import { cleanJpeg } from '../functions/moderation/cleanJpeg';
import { decodeJpeg } from '../functions/moderation/codec';

const [numRuns, seed] = process.argv.slice(2).map(Number);
const LARGEST_UPLOAD = 5 * 1024 * 1024;
const outcomes = { broken: 0, location: 0, damaged: 0, decoded: 0 };

async function examine(file) {
    const { rejection, jpeg } = cleanJpeg(file);
    if (rejection) return void outcomes[rejection]++;
    assert.ok(jpeg.length <= file.length);
    assert.ok(Buffer.from(jpeg).equals(cleanJpeg(jpeg).jpeg), 'cleaning twice changes nothing');
    const picture = await decodeJpeg(jpeg);
    outcomes[picture ? 'decoded' : 'damaged']++;
    if (!picture) return;
    assert.ok(Math.max(picture.width, picture.height) <= 1600);
    assert.equal(picture.data.length, picture.width * picture.height * 4);
}

/** As large as the bucket allows, and made to cost a parser or decoder as much as they can. */
function costlyFiles(jpeg) {
    const filledAfter = (head, pattern) =>
        Buffer.concat([head, Buffer.alloc(LARGEST_UPLOAD - 2000, pattern), jpeg.subarray(-2)]);
    const scanAt = jpeg.indexOf(Buffer.of(0xff, 0xda));
    const withEdges = (edge) => {
        const file = Buffer.from(jpeg);
        const frameAt = file.indexOf(Buffer.of(0xff, 0xc2));
        for (const offset of [5, 7]) file.writeUInt16BE(edge, frameAt + offset);
        return file;
    };
    const fullExif = Buffer.concat([
        Buffer.from('ffe1ffff4578696600004d4d002a00000008', 'hex'),
        Buffer.alloc(65519, 0xff),
    ]);
    const patterns = [
        ...['ff', 'fffe0002', 'ff00', 'ffd0', '00'].map((hex) => Buffer.from(hex, 'hex')),
        jpeg.subarray(scanAt, -2),
    ];
    return [
        () => withEdges(65535),
        () => withEdges(1600),
        () => Buffer.concat([jpeg.subarray(0, 2), ...Array(79).fill(fullExif), jpeg.subarray(2)]),
        ...patterns.map((pattern) => () => filledAfter(jpeg.subarray(0, 2), pattern)),
        ...patterns.map((pattern) => () => filledAfter(withEdges(1600).subarray(0, -2), pattern)),
    ];
}

async function main() {
    const small = sharp(await locatedBirdJpeg()).resize(48);
    const originals = await Promise.all(
        [small.clone().jpeg({ progressive: true }), small.clone().jpeg(), small.clone().keepExif()].map((image) =>
            image.toBuffer(),
        ),
    );
    for (const make of costlyFiles(originals[0])) await examine(make());

    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, 0xc0, 0xd9, 0xda, 0xe1));
    const edit = fc.record({
        at: fc.nat(),
        bytes: fc.array(byte, { maxLength: 4 }),
        shift: fc.constantFrom(0, 0, 0, 1, -1),
    });
    const applyEdit = (file, { at, bytes, shift }) => {
        const start = at % file.length;
        return Buffer.concat([
            file.subarray(0, start),
            Buffer.from(bytes),
            file.subarray(start + bytes.length + shift),
        ]);
    };
    const property = fc.asyncProperty(
        fc.nat(2),
        fc.array(fc.noBias(edit), { minLength: 1, maxLength: 4 }),
        (index, edits) => examine(edits.reduce(applyEdit, originals[index])),
    );
    await fc.assert(property, { numRuns, seed });
    console.log(JSON.stringify({ outcomes, peakMegabytes: Math.round(process.resourceUsage().maxRSS / 1024) }));
}

void main();
