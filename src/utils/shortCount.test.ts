import fc from 'fast-check';

import { COUNT_UNITS } from '@/constants/countUnits';

import { shortCount } from './shortCount';
import { createWords } from './words';

const wordsIn = (language) => createWords({ language, texts: {} }, 'auto', '2026-06-15');

test.each([
    ['en', 0, '0'],
    ['en', 999, '999'],
    ['en', 1000, '1K'],
    ['en', 1280, '1.2K'],
    ['en', 12_800, '12K'],
    ['en', 999_999, '999K'],
    ['en', 2_500_000, '2.5M'],
    ['fr', 1280, '1,2\u00a0k'],
    ['de', 2_500_000, '2,5\u00a0Mio.'],
    ['ja', 9999, '9999'],
    ['ja', 12_800, '1.2万'],
    ['hi', 250_000, '2.5\u00a0लाख'],
])('in %s, %i is shown as %s', (language, count, shown) => {
    expect(shortCount(count, wordsIn(language))).toBe(shown);
});

test('a shortened count is never above the real one, nor a tenth below it', () => {
    const words = Object.keys(COUNT_UNITS).map(wordsIn);
    fc.assert(
        fc.property(fc.constantFrom(...words), fc.nat(999_999_999), fc.nat(8), (inLanguage, large, shift) => {
            const count = Math.floor(large / 10 ** shift);
            const [, figure, suffix] = shortCount(count, inLanguage).match(/^(\d+(?:[.,]\d)?)(.*)$/);
            const [power] = Object.entries(COUNT_UNITS[inLanguage.language]).find(([, unit]) => unit === suffix) ?? [0];
            const meant = Math.round(Number(figure.replace(',', '.')) * 10 ** Number(power));
            expect(meant).toBeLessThanOrEqual(count);
            expect(meant).toBeGreaterThanOrEqual(count * 0.9);
        }),
        { seed: 5, numRuns: 1000 },
    );
});
