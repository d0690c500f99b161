// Takes a backup apart and seals it again, so that a test's changes get past the checksums.
import fc from 'fast-check';
import { createHash } from 'node:crypto';

import { BLOCK, decodeHeader, encodeHeader, paddingAfter } from '@/services/backup/tar';

export interface Part {
    path: string;
    bytes: Uint8Array;
}

export function unpack(backup: Uint8Array): Part[] {
    const header = decodeHeader(backup.subarray(0, BLOCK));
    if (!header) return [];
    const end = BLOCK + header.size;
    const part = { path: header.name.replace(/\.[0-9a-f]{16}\./, '.'), bytes: backup.slice(BLOCK, end) };
    return [part, ...unpack(backup.subarray(end + paddingAfter(header.size)))];
}

export function pack(parts: Part[]): Uint8Array {
    const blocks = parts.flatMap(({ path, bytes }) => {
        const seal = createHash('sha256').update(bytes).digest('hex').slice(0, 16);
        const name = path === 'plumeko.json' ? path : path.replace(/\.\w+$/, `.${seal}$&`);
        return [
            encodeHeader({ name, size: bytes.length, seconds: 0 }),
            bytes,
            new Uint8Array(paddingAfter(bytes.length)),
        ];
    });
    return new Uint8Array(Buffer.concat([...blocks, new Uint8Array(2 * BLOCK)]));
}

/** Replaces the first match in the text of the member whose path starts with `start`. */
export function rewrite(backup: Uint8Array, start: string, pattern: string | RegExp, replacement: string): Uint8Array {
    const change = ({ path, bytes }: Part): Part => ({
        path,
        bytes: path.startsWith(start)
            ? Buffer.from(Buffer.from(bytes).toString().replace(pattern, replacement))
            : bytes,
    });
    return pack(unpack(backup).map(change));
}

const AWKWARD = [
    '../../x.jpg',
    '/x.jpg',
    'thumb-x.jpg',
    '2026-02-30',
    '0100-01-01',
    '9999-12-31',
    '',
    '\0',
    -1,
    1e308,
    0.5,
];

/** Puts something else in the place of one value of one JSON member: a given value, or another from the file. */
function withValue(parts: Part[], place: number, value: { given: unknown } | { from: number }): Uint8Array {
    const trees = parts.map(({ path, bytes }) => [path.endsWith('.json') && JSON.parse(Buffer.from(bytes).toString())]);
    const slotsOf = (owner: object): [object, string][] =>
        Object.entries(owner).flatMap(([key, inner]) => [
            [owner, key] as [object, string],
            ...(inner && typeof inner === 'object' ? slotsOf(inner) : []),
        ]);
    const slots = trees.filter(([tree]) => tree).flatMap(slotsOf);
    const slotAt = (index: number): [object, string] => slots[index % slots.length]!;
    const chosen = 'given' in value ? value.given : structuredClone(Reflect.get(...slotAt(value.from)));
    Reflect.set(...slotAt(place), chosen);
    const bytesOf = (index: number): Uint8Array => Buffer.from(JSON.stringify(trees[index]![0]) ?? '');
    return pack(parts.map((part, index) => (part.path.endsWith('.json') ? { ...part, bytes: bytesOf(index) } : part)));
}

/** Files made from a sound backup: noise, cuts, changed bytes, shuffled members and wrong values under right checksums. */
export function spoiled(backup: Uint8Array): fc.Arbitrary<Uint8Array> {
    const parts = unpack(backup);
    const place = fc.noBias(fc.nat(backup.length - 1));
    const value = fc.oneof(
        fc.record({ given: fc.oneof(fc.jsonValue(), fc.constantFrom(...AWKWARD, undefined)) }),
        fc.record({ from: place }),
    );
    return fc.oneof(
        fc.uint8Array({ maxLength: 2000 }),
        place.map((end) => backup.slice(0, end)),
        fc.tuple(place, fc.nat(255)).map(([at, byte]) => backup.slice().fill(byte, at, at + 1)),
        fc
            .array(fc.constantFrom(...parts))
            .map((middle) => pack([...parts.slice(0, 2), ...middle, ...parts.slice(-1)])),
        { weight: 6, arbitrary: fc.tuple(place, value).map(([at, chosen]) => withValue(parts, at, chosen)) },
    );
}
