import fc from 'fast-check';

import { FOOD_RANGE, WEIGHT_RANGE } from '@/constants/limits';

import { readGrams } from './grams';
import { isFarFrom, likelyMeant, stepFor } from './weighing';

const weights = fc.integer(WEIGHT_RANGE);

test.each([
    ['35.5', 355],
    ['35,5', 355],
    ['٣٥٫٥', 355],
    ['۳۵٫۵', 355],
    ['३५.५', 355],
    ['๓๕.๕', 355],
    ['３５．５', 355],
    [' 35.5 g ', 355],
    ['35.', 350],
    ['18.85', 189],
    ['1 250', 12500],
    ['1,250.5', 12505],
    ['1.250,5', 12505],
    ["1'250", 12500],
    ['35.500', 355],
    ['1', 10],
    ['20000', 200000],
    ['', null],
    ['  ', null],
])('reads %j as %j tenths', (text, tenths) => {
    expect(readGrams(text, WEIGHT_RANGE)).toEqual({ tenths });
});

test.each([
    ['1,250', 'ambiguous'],
    ['1.250', 'ambiguous'],
    ['0', 'outOfRange'],
    ['0.96', 'outOfRange'],
    ['-5', 'outOfRange'],
    ['20000.1', 'outOfRange'],
    ['abc', 'notNumber'],
    ['3.5.5', 'notNumber'],
    ['35 5', 'notNumber'],
    ['1e3', 'notNumber'],
    ['.', 'notNumber'],
])('refuses %j as %s', (text, fault) => {
    expect(readGrams(text, WEIGHT_RANGE)).toEqual({ fault });
});

test('no food is a value, and more than a kilogram is refused', () => {
    expect(readGrams('0', FOOD_RANGE)).toEqual({ tenths: 0 });
    expect(readGrams(',5', FOOD_RANGE)).toEqual({ tenths: 5 });
    expect(readGrams('1000.1', FOOD_RANGE)).toEqual({ fault: 'outOfRange' });
});

test('every weight reads back exactly, with any decimal mark and digit set', () => {
    const zeros = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0xe50, 0xff10);
    fc.assert(
        fc.property(weights, fc.constantFrom('.', ',', '٫'), zeros, (tenths, mark, zero) => {
            const typed = (tenths / 10)
                .toFixed(1)
                .replace('.', mark)
                .replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
            expect(readGrams(typed, WEIGHT_RANGE)).toEqual({ tenths });
        }),
        { seed: 11, numRuns: 1000 },
    );
});

test('any text gives a fault, a blank, or whole tenths in range', () => {
    const text = fc.oneof(fc.string({ unit: fc.constantFrom(...'0123456789.,- g٫') }), fc.string({ unit: 'binary' }));
    fc.assert(
        fc.property(text, (typed) => {
            const { tenths, fault } = readGrams(typed, WEIGHT_RANGE);
            if (fault || tenths === null) return Boolean(fault) === Boolean(typed.trim());
            return Number.isInteger(tenths) && tenths >= WEIGHT_RANGE.min && tenths <= WEIGHT_RANGE.max;
        }),
        { seed: 12, numRuns: 5000 },
    );
});

test.each(['9', '1,000', ' ', '1 ', '.'])('a pasted flood of %j is refused', (piece) => {
    expect(readGrams(`${piece.repeat(100_000)}x`, WEIGHT_RANGE)).toEqual({ fault: 'notNumber' });
});

describe('slips', () => {
    test('exactly a third away is not asked about', () => {
        expect([599, 600, 1200, 1201].map((typed) => isFarFrom(900, typed))).toEqual([true, false, false, true]);
    });

    test.each([
        [950, 9500, 950],
        [350, 3500, 350],
        [950, 95, 950],
        [188, 18890, 189],
        [950, 500, null],
    ])('after %d, %d was probably %j', (last, typed, meant) => {
        expect(likelyMeant(last, typed)).toBe(meant);
    });

    test('what is offered is always a weight near the last one', () => {
        fc.assert(
            fc.property(weights, weights, (last, typed) => {
                const meant = likelyMeant(last, typed);
                return (
                    meant === null ||
                    (!isFarFrom(last, meant) && meant >= WEIGHT_RANGE.min && meant <= WEIGHT_RANGE.max)
                );
            }),
            { seed: 13, numRuns: 1000 },
        );
    });
});

test('the step suits the bird', () => {
    expect([140, 352, 950, 4500, 12000].map(stepFor)).toEqual([1, 1, 5, 10, 50]);
});
