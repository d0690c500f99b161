import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import files from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { birdJpeg, locatedBirdJpeg } from '../../dev/gallery/pictures';
import { cleanJpeg } from '../functions/moderation/cleanJpeg';
import { decodeJpeg, makeThumbnail } from '../functions/moderation/codec';
import { judgePhoto, rejectionFor } from '../functions/moderation/judgePhoto';

const plain = (width = 64, height = 48) => sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

function withSegment(jpeg, marker, content) {
    const header = Buffer.of(0xff, marker, (content.length + 2) >> 8, content.length + 2);
    return Buffer.concat([jpeg.subarray(0, 2), header, Buffer.from(content), jpeg.subarray(2)]);
}

test('scores lead to the right verdict', () => {
    const cases = [
        [null, { unsafe: 0.01, person: 0.05, bird: 0.13 }, 'a small bird in its dish'],
        [null, { unsafe: 0.03, person: 0.77, bird: 0.24 }, 'a bird on a hand'],
        [null, { unsafe: 0.81, person: 0.06, bird: 0.3 }, 'chicks on wood shavings'],
        ['unsafe', { unsafe: 0.81, person: 0.6, bird: 0.3 }, 'the same score with a person in view'],
        ['unsafe', { unsafe: 0.71, person: 0.1, bird: 0.15 }, 'no clear bird'],
        ['unsafe', { unsafe: 0.95, person: 0.1, bird: 0.9 }, 'a bird excuses only so much'],
        ['person', { unsafe: 0.02, person: 0.85, bird: 0.5 }, 'a portrait with a bird'],
        ['person', { unsafe: 0.02, person: 0.7, bird: 0.12 }, 'a portrait'],
        ['noBird', { unsafe: 0.02, person: 0.1, bird: 0.05 }, 'a room'],
    ];
    for (const [verdict, scores, what] of cases) assert.equal(rejectionFor(scores), verdict, what);
    assert.throws(() => rejectionFor({ unsafe: NaN, person: 0, bird: 1 }));
});

test('a model that cannot load gives no verdict, and the next try does', async (context) => {
    const jpeg = await birdJpeg('blue');
    const { readFile } = files;
    const missing = context.mock.method(files, 'readFile', (url) =>
        readFile(new URL(String(url).replace('objects.bin', 'gone.bin'))),
    );
    await assert.rejects(judgePhoto(jpeg), { code: 'ENOENT' });
    missing.mock.restore();
    assert.equal((await judgePhoto(jpeg)).rejection, null);
});

test('a sliver of a picture gets a verdict', async () => {
    assert.equal((await judgePhoto(await plain(1600, 1).toBuffer())).rejection, 'noBird');
});

test('the kinds of JPEG that phones and browsers write all decode', async () => {
    const kinds = {
        progressive: plain().jpeg({ progressive: true }),
        fullChroma: plain().jpeg({ chromaSubsampling: '4:4:4' }),
        grey: plain().toColourspace('b-w'),
        wideGamut: plain().withIccProfile('p3'),
        locationOff: plain().withExif({ IFD3: { GPSVersionID: '2 2 0 0' } }),
    };
    for (const [kind, image] of Object.entries(kinds)) {
        const picture = await decodeJpeg(cleanJpeg(await image.toBuffer()).jpeg);
        assert.deepEqual([picture.width, picture.height, picture.data.length], [64, 48, 64 * 48 * 4], kind);
    }
    assert.ok((await sharp(cleanJpeg(await kinds.wideGamut.toBuffer()).jpeg).metadata()).icc);
});

test('a position is found in Exif of either byte order, and in XMP', async () => {
    const jpeg = await plain().toBuffer();
    const bigEndian = [
        '457869660000',
        '4d4d002a00000008',
        '0001 8825 0004 00000001 00000016',
        '0001 0002 0005 00000003 00000000',
    ];
    const located = [
        await locatedBirdJpeg(),
        withSegment(jpeg, 0xe1, Buffer.from(bigEndian.join('').replaceAll(' ', ''), 'hex')),
        withSegment(jpeg, 0xe1, 'http://ns.adobe.com/xap/1.0/\0<x exif:GPSLatitude="51,28.6N"/>'),
    ];
    for (const file of located) assert.equal(cleanJpeg(file).rejection, 'location');
});

test('comments, captions and whatever follows the picture are left out', async () => {
    const jpeg = await plain().toBuffer();
    const annotated = withSegment(withSegment(jpeg, 0xfe, 'At home'), 0xed, 'Photoshop 3.0\0Greenwich');
    assert.ok(jpeg.equals(cleanJpeg(Buffer.concat([annotated, await locatedBirdJpeg()])).jpeg));
});

test('an empty, cut-off, oversized or other kind of file is broken', async () => {
    const jpeg = await plain().toBuffer();
    const cutOff = Array.from(jpeg.keys(), (length) => jpeg.subarray(0, length));
    const others = await Promise.all([plain(1601, 8), plain(8, 1601), plain().png()].map((image) => image.toBuffer()));
    for (const file of [...cutOff, ...others]) assert.equal(cleanJpeg(file).rejection, 'broken');
});

test('24 thumbnails of pure noise are still under 1 MB', async () => {
    for (const edge of [120, 240, 440]) {
        const noise = createHash('shake256', { outputLength: edge * edge * 4 }).digest();
        const data = Uint8ClampedArray.from(noise, (value) => (value & 1) * 255);
        assert.ok(24 * (await makeThumbnail({ data, width: edge, height: edge })).length < 1_000_000);
    }
});
