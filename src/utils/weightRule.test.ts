import fc from 'fast-check';

import { shiftDay } from './days';
import { JUDGE_LOOKBACK, judgeWeighings, weightChange } from './weightRule';

const ADULT = { growing: false, adultRange: null, chosenUsuals: [] };
const CHICK = { growing: true, adultRange: { min: 800, max: 1000 }, chosenUsuals: [] };
const day = (offset) => shiftDay('2026-01-01', offset);
const times = (count, grams) => Array(count).fill(grams);
const slope = (count, start, step) => Array.from({ length: count }, (_, i) => start + step * (i + 1));
const series = (grams, every = 1) =>
    grams.map((value, i) => ({ date: day(i * every), tenths: Math.round(value * 10) }));
const replay = (grams, profile = ADULT, every = 1) => judgeWeighings(series(grams, every), profile);
const levels = (...args) => replay(...args).map(({ warning }) => warning?.level ?? 'none');
const last = (...args) => replay(...args).at(-1);

describe('the 10% rule', () => {
    test('compares with every weight of the week before', () => {
        expect(last([100, 97, 94, 92, 89]).warning).toEqual({
            level: 'vet',
            kind: 'suddenLoss',
            referenceTenths: 1000,
            since: day(0),
        });
    });

    test('does not fire at exactly 10%', () => {
        expect(last([33, 29.7]).warning).toMatchObject({ level: 'watch', kind: 'underUsual' });
        expect(last([33, 29.6]).warning.kind).toBe('suddenLoss');
        expect(last([33, 36.3]).warning).toBeNull();
        expect(last([33, 36.4]).warning).toMatchObject({ level: 'vet', kind: 'suddenGain' });
    });

    test('counts seven calendar days, across a change of the clocks too', () => {
        const kindOn = (date) =>
            judgeWeighings(
                [
                    { date: '2026-10-19', tenths: 1000 },
                    { date, tenths: 890 },
                ],
                ADULT,
            )[1].warning.kind;
        expect(kindOn('2026-10-26')).toBe('suddenLoss');
        expect(kindOn('2026-10-27')).toBe('underUsual');
    });

    test('a finch shows its change in tenths', () => {
        expect(weightChange(154, 145)).toEqual({ tenths: -9, percent: expect.closeTo(-5.8, 1) });
    });
});

describe('the usual weight', () => {
    test('5% under at three weighings running calls for a vet', () => {
        const grams = [...times(20, 100), 95, 95, 95];
        expect(levels(grams).slice(-4)).toEqual(['none', 'watch', 'watch', 'vet']);
        expect(last(grams).warning).toMatchObject({ referenceTenths: 1000, since: day(20) });
    });

    test('10% under calls for a vet, however long the gap', () => {
        const weighings = [...series(times(20, 100)), { date: day(500), tenths: 900 }];
        expect(judgeWeighings(weighings, ADULT).at(-1).warning).toMatchObject({ level: 'vet', kind: 'underUsual' });
    });

    test.each([1, 30])('does not follow a bird that stays thin, after %i healthy weighings', (healthy) => {
        const grams = [...times(healthy, 20), ...times(300, 17)];
        expect(new Set(levels(grams).slice(healthy))).toEqual(new Set(['vet']));
        expect(last([...grams, 18, 18.6, ...times(8, 18.7), 19.6, 19.6])).toMatchObject({ warning: null });
        expect(last(grams).usualTenths).toBe(200);
    });

    test.each([
        ['daily', 1, slope(84, 95, -0.95 / 7)],
        ['weekly', 7, slope(12, 95, -0.95)],
    ])('a loss of 1%% a week is caught by 6%% and stays warned, weighed %s', (_, every, falling) => {
        const judged = replay([...times(12, 95), ...falling], ADULT, every);
        expect(judged.filter(({ tenths, warning }) => tenths <= 893 && !warning)).toEqual([]);
        expect(judged.at(-1).warning.level).toBe('vet');
    });

    test('a loss spread over two years is caught by 10%', () => {
        const judged = replay([...times(30, 100), ...slope(730, 100, -0.02)]);
        expect(judged.filter(({ tenths, warning }) => tenths <= 900 && !warning)).toEqual([]);
    });

    test.each([9.5, 101, 950])('one weighing of %d g does not move it', (odd) => {
        const judged = replay([...times(10, 95), odd, ...times(60, 95)]);
        expect(new Set(judged.slice(1).map(({ usualTenths }) => usualTenths))).toEqual(new Set([950]));
        expect(judged.slice(18).filter(({ warning }) => warning)).toEqual([]);
    });

    test.each([9.5, 101, 950])('a first weighing of %d g gives way to the level run after it', (odd) => {
        expect(last([odd, ...times(12, 95)])).toMatchObject({ usualTenths: 950, warning: null });
    });

    test('a lasting gain of 10% gets a watch, quick or slow', () => {
        expect(last([...times(20, 100), ...times(20, 111)]).warning).toMatchObject({
            level: 'watch',
            kind: 'overUsual',
            since: day(20),
        });
        expect(last([...times(20, 100), ...slope(220, 100, 0.05)]).warning.kind).toBe('overUsual');
        expect(last([...times(20, 100), 110, 100]).warning).toBeNull();
    });
});

describe('a chosen usual weight', () => {
    test.each([92, 111])('accepting %d g ends the warning on that weighing, and keeps the history', (grams) => {
        const profile = { ...ADULT, chosenUsuals: [{ since: day(39), tenths: grams * 10 }] };
        const judged = replay([...times(20, 100), ...times(25, grams)], profile);
        expect(judged[38].warning).not.toBeNull();
        expect(judged.slice(39).filter(({ warning }) => warning)).toEqual([]);
    });

    test("a vet's figure never drifts, and holds from a first weighing", () => {
        const profile = { ...ADULT, chosenUsuals: [{ since: day(0), tenths: 1000 }] };
        expect(last(times(300, 97), profile).usualTenths).toBe(1000);
        expect(last([90], profile).warning.level).toBe('vet');
    });
});

describe('a growing chick', () => {
    const growth = slope(14, 10, 6);

    test('gains do not warn, and losses do', () => {
        expect(new Set(levels(growth, CHICK))).toEqual(new Set(['none']));
        expect(last([...growth, 94, 88], CHICK).warning.kind).toBe('underUsual');
        expect(last([...growth, 80], CHICK).warning.kind).toBe('suddenLoss');
    });

    test('no gain warns only under the adult range', () => {
        expect(last([30, 40, ...times(4, 50)], CHICK).warning).toMatchObject({ kind: 'notGaining', since: day(2) });
        expect(last([30, 40, ...times(9, 50)], CHICK).warning.since).toBe(day(2));
        expect(last([...growth, ...times(9, 94)], CHICK).warning).toBeNull();
    });

    test('once grown, its growth stays unwarned and its usual weight is an adult one', () => {
        const judged = replay([...growth, ...times(5, 94)], { ...CHICK, growing: false, grownOn: day(13) });
        expect(judged.filter(({ warning }) => warning)).toEqual([]);
        expect(judged.at(-1).usualTenths).toBe(940);
    });
});

describe('any diary', () => {
    const days = Array.from({ length: 2500 }, (_, offset) => day(offset));
    const steps = fc.array(fc.tuple(fc.constantFrom(1, 1, 1, 2, 9), fc.integer({ min: -12, max: 12 })), {
        minLength: 1,
        maxLength: 260,
        size: 'max',
    });
    const diaries = steps.map((moves) => {
        let [offset, tenths] = [0, 500];
        return moves.map(([gap, change]) => ({
            date: days[(offset += gap)],
            tenths: (tenths = Math.max(10, tenths + change)),
        }));
    });
    const someDay = fc.nat(600).map((offset) => days[offset]);
    const profiles = fc.record({
        growing: fc.boolean(),
        grownOn: fc.option(someDay, { freq: 2 }),
        adultRange: fc.constant({ min: 480, max: 600 }),
        chosenUsuals: fc.array(fc.record({ since: someDay, tenths: fc.integer({ min: 400, max: 600 }) }), {
            maxLength: 1,
        }),
    });

    test('continuing from the stored rows equals a full replay, and later weighings change nothing', () => {
        fc.assert(
            fc.property(diaries, profiles, fc.nat(), (weighings, profile, pick) => {
                const cut = pick % weighings.length;
                const stored = JSON.parse(JSON.stringify(judgeWeighings(weighings.slice(0, cut), profile)));
                const continued = judgeWeighings(weighings.slice(cut), profile, stored.slice(-JUDGE_LOOKBACK));
                expect([...stored, ...continued]).toEqual(judgeWeighings(weighings, profile));
            }),
            { seed: 3, numRuns: 60 },
        );
    });
});
