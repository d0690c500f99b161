import fc from 'fast-check';

import { CONDITIONS, LIFE_EVENTS, SIGNS, SONG_LEVELS } from '@/constants/health';
import { shiftDay } from '@/utils/days';

import { layOutChart } from './layout';
import { nearestDay } from './timeAxis';

const SIZE = { width: 280, weightHeight: 200, foodHeight: 50, dateCount: 3 };
const BLANK = {
    weightTenths: null,
    usualTenths: null,
    warning: null,
    foodTenths: null,
    condition: null,
    songLevel: null,
    signs: [],
    passedSigns: [],
    events: [],
};
const date = (offset) => shiftDay('2026-03-01', offset);

/** `entries` is keyed by days since the start. */
function chart(entries, { length = 30, band = null, width = SIZE.width } = {}) {
    const days = Object.entries(entries).map(([offset, values]) => ({
        ...BLANK,
        ...values,
        date: date(Number(offset)),
    }));
    return layOutChart({ range: { from: date(0), to: date(length) }, days }, band, { ...SIZE, width });
}
const grams = (weight, rest = {}) => ({ weightTenths: Math.round(weight * 10), ...rest });
const pathOf = (lane, paint) => lane.shapes.find((shape) => shape.paint === paint)?.path;
const pieces = (path) => path.match(/M/g).length;

test('the weight axis does not start at zero, and food has its own scale', () => {
    const { weight, food } = chart([95, 94, 91].map((value) => grams(value, { foodTenths: 80 })));
    expect(weight.ticks[0].tenths).toBeGreaterThan(800);
    expect(food.ticks[0].tenths).toBe(80);
});

test('a tenth of a gram looks flat, and equal weights are flat', () => {
    const [a, b] = chart([grams(95), grams(95.1)]).weight.dots;
    expect(a.y - b.y).toBeLessThan(2);
    const [c, d] = chart([grams(35), grams(35)]).weight.dots;
    expect(c.y - d.y).toBe(0);
});

test('distance is time, and missing days break the line', () => {
    const { weight } = chart({ 0: grams(95), 1: grams(94), 21: grams(93), 22: grams(93) });
    const [a, b, c] = weight.dots;
    expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(20);
    expect(pieces(pathOf(weight, 'line'))).toBe(2);
    expect(pieces(pathOf(weight, 'gap'))).toBe(1);
});

test('one weight makes no trend, and the other lanes still show', () => {
    const { weight, strips } = chart([grams(95), { songLevel: 'lots' }]);
    expect(weight).toBeNull();
    expect(strips.map(({ name }) => name)).toEqual(['song']);
});

test.each([60, 95, 140])('an edge of the band is in view for a bird of %i g', (value) => {
    const { weight } = chart([grams(value), grams(value)], { band: { min: 800, max: 1050 } });
    expect([800, 1050].some((edge) => weight.yOf(edge) > weight.yOf(1e6) && weight.yOf(edge) < weight.yOf(0))).toBe(
        true,
    );
});

test('each condition has a row of its own, and a warned day a flag', () => {
    const warning = { level: 'vet' };
    const { strips, weight } = chart([grams(95, { condition: 'good' }), grams(80, { condition: 'poor', warning })]);
    expect(strips[0].rows.map(({ id, count }) => [id, count])).toEqual([
        ['good', 1],
        ['fair', 0],
        ['poor', 1],
    ]);
    expect(pieces(pathOf(weight, 'vet'))).toBe(1);
});

test('ten years are drawn in few columns, which keep the extremes and end on the latest weight', () => {
    const years = Array.from({ length: 3650 }, (_, offset) => grams({ 1000: 70, 3649: 88 }[offset] ?? 95));
    const { weight, axis } = chart(years, { length: 3649 });
    expect(weight.dots.length).toBeLessThan(60);
    expect(weight.ticks[0].tenths).toBe(700);
    expect(weight.dots.at(-1).y).toBe(weight.yOf(880));
    expect(nearestDay(axis, axis.days[1000].x).weightTenths).toBe(700);
});

test('every path is well formed and every dot in view, for any diary at any width', () => {
    const NUMBER = String.raw`-?\d+(\.\d+)?`;
    const PAIR = `${NUMBER} ${NUMBER}`;
    const PATH = new RegExp(`^(M${PAIR}(L${PAIR}|A${PAIR} 0 0 1 ${PAIR})+Z?)+$`);
    const tenths = fc.option(fc.oneof(fc.constant(350), fc.integer({ min: 10, max: 200000 })));
    const values = fc.record({
        weightTenths: tenths,
        usualTenths: tenths,
        foodTenths: fc.option(fc.oneof(fc.constant(0), fc.nat(10000))),
        warning: fc.constantFrom(null, { level: 'watch' }, { level: 'vet' }),
        condition: fc.constantFrom(null, ...CONDITIONS),
        songLevel: fc.constantFrom(null, ...SONG_LEVELS),
        signs: fc.subarray([...SIGNS], { maxLength: 1 }),
        events: fc.subarray([...LIFE_EVENTS]),
    });
    const options = fc.record({
        length: fc.constantFrom(0, 1, 7, 30, 90, 92, 365, 3650),
        width: fc.constantFrom(0, 200, 500),
        band: fc.constantFrom(null, { min: 300, max: 400 }),
    });
    fc.assert(
        fc.property(
            fc.array(fc.tuple(fc.nat(), values), { maxLength: 200, size: 'max' }),
            options,
            (entries, shape) => {
                const { weight, food, strips } = chart(
                    Object.fromEntries(entries.map(([at, day]) => [at % (shape.length + 1), day])),
                    shape,
                );
                const paths = [weight, food, ...strips].flatMap((lane) => lane?.shapes ?? []).map(({ path }) => path);
                expect(paths.filter((path) => !PATH.test(path))).toEqual([]);
                expect(weight?.dots.filter(({ x, y }) => !(x > 0 && y > 0 && y <= SIZE.weightHeight)) ?? []).toEqual(
                    [],
                );
            },
        ),
        { seed: 5, numRuns: 150 },
    );
});
