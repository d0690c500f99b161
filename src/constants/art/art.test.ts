import { SPECIES_IDS } from '@/constants/species';
import { birdPicture } from '@/utils/birdPicture';

import { KEEL_SCORES } from './keel';
import { MASCOT } from './mascot';
import { MOTIONS } from './motions';

const ARGUMENTS = { m: 2, l: 2, h: 1, v: 1, c: 6, q: 4, a: 7, z: 0 };

/** Stricter than any renderer: a path that a browser forgives can crash Android. */
function isWellFormed(d) {
    if (!d.startsWith('M')) return false;
    return d.split(/(?=[a-z])/i).every((segment) => {
        const command = segment[0].toLowerCase();
        const numbers = segment.length > 1 ? segment.slice(1).split(' ') : [];
        return (
            numbers.length === ARGUMENTS[command] &&
            numbers.every((number) => /^-?\d+(\.\d+)?$/.test(number)) &&
            (command !== 'a' || numbers.slice(3, 5).every((flag) => /^[01]$/.test(flag)))
        );
    });
}

const PICTURES = [
    ...[...SPECIES_IDS, null].map((id) => [id, birdPicture(id).shapes]),
    ...Object.entries(MASCOT).map(([mood, { layers }]) => [mood, layers.flatMap((layer) => layer.shapes)]),
    ...KEEL_SCORES.map(({ id, shapes }) => [id, shapes]),
];

test.each(['', 'L1 1', 'M1', 'M1 NaN', 'M1 1Q1 2 3', 'M1 1Z 2', 'M1 1.2.3', 'M1 1a1 1 0 2 0 1 1'])(
    'the path check refuses "%s"',
    (d) => expect(isWellFormed(d)).toBe(false),
);

test.each(PICTURES)('every path and colour of %s is well formed', (_name, shapes) => {
    const all = shapes.flatMap((shape) => [shape, ...(shape.marks ?? [])]);
    expect(all.length).toBeGreaterThan(2);
    expect(all.filter(({ d }) => !isWellFormed(d))).toEqual([]);
    expect(all.filter(({ fill, color }) => !/^#[0-9A-F]{6}$/.test(fill ?? color))).toEqual([]);
});

test('no two pictures are alike', () => {
    expect(new Set(PICTURES.map(([, shapes]) => JSON.stringify(shapes))).size).toBe(PICTURES.length);
});

test('a species from a later release gets the generic picture', () => {
    expect(birdPicture('toucan')).toEqual(birdPicture(null));
});

test.each(Object.entries(MOTIONS))('%s is over within five seconds, and ends where it began', (_name, motion) => {
    expect(motion.milliseconds * motion.repeats).toBeLessThanOrEqual(5000);
    expect(motion.keyframes['100%']).toEqual(motion.keyframes['0%']);
});
