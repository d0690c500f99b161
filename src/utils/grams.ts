import type { Tenths, TenthsRange } from '@/types/diary';

import { westernDigits } from './text';

export type GramsFault = 'notNumber' | 'ambiguous' | 'outOfRange';
export type GramsReading = { tenths: Tenths | null; fault?: undefined } | { tenths?: undefined; fault: GramsFault };

export interface NumberReading {
    value: number;
    /** The decimal mark that this reading implies, or null where the text says nothing about it. */
    decimalMark: '.' | ',' | null;
}

const SPELLINGS = [
    { decimalMark: '.', pattern: /^(-?)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/ },
    { decimalMark: ',', pattern: /^(-?)(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/ },
] as const;

/** Every number that the text could mean: none, one, or two for `1,250`. */
export function numberReadings(text: string): NumberReading[] {
    const plain = westernDigits(text)
        .trim()
        .replace(/\u066b/g, '.')
        .replace(/\u060c/g, ',')
        .replace(/\u2212/g, '-')
        .replace(/['’\u066c]/g, ' ');
    if (!/\d/.test(plain)) return [];
    const readings = SPELLINGS.flatMap(({ decimalMark, pattern }): NumberReading[] => {
        const [matched, sign, whole = '', fraction = ''] = pattern.exec(plain) ?? [];
        return matched ? [{ value: Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}`), decimalMark }] : [];
    });
    return /[.,]/.test(plain) ? readings : readings.slice(0, 1).map(({ value }) => ({ value, decimalMark: null }));
}

/** The nudge makes an exact half round up even where its binary form falls just short. */
export function tenthsOf(grams: number): Tenths {
    return Math.round(grams * 10 + 1e-7);
}

export function isGramsWithin(grams: number, range: TenthsRange): boolean {
    return grams * 10 >= range.min && grams * 10 <= range.max;
}

/** Reads grams as a keeper types them. Blank is no value, not a fault. */
export function readGrams(text: string, range: TenthsRange): GramsReading {
    if (!text.trim()) return { tenths: null };
    const readings = numberReadings(text.trim().replace(/g$/i, ''));
    if (!readings.length) return { fault: 'notNumber' };
    const [reading, rival] = readings.filter(({ value }) => isGramsWithin(value, range));
    if (!reading) return { fault: 'outOfRange' };
    return rival ? { fault: 'ambiguous' } : { tenths: tenthsOf(reading.value) };
}
