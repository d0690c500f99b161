import { GRAMS_PER_UNIT } from '@/constants/csv';
import type { DecimalMark, MassUnit } from '@/types/csv';
import type { TenthsRange } from '@/types/diary';
import { isGramsWithin, numberReadings, type NumberReading } from '@/utils/grams';
import { westernDigits } from '@/utils/text';

import { readText } from './cellText';
import type { Spelled } from './spelling';
import { unitNamed } from './vocabulary';

export const DECIMAL_MARKS: readonly DecimalMark[] = ['.', ','];

const LONGEST_AMOUNT = 40;
const NUMBER_THEN_WORD = /^(.*\d[.,]?)\s*([^\d.]*)\.?$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;

/** Its readings are in grams. */
export interface AmountCell extends Spelled<DecimalMark, number> {
    /** A unit typed beside the number counts for more than the column's. */
    ownUnit: MassUnit | null;
}

function numbersIn(text: string): NumberReading[] {
    return SCIENTIFIC.test(text)
        ? [{ value: Number(text.replace(',', '.')), decimalMark: null }]
        : numberReadings(text);
}

export function readAmountCell(text: string, unit: MassUnit, range: TenthsRange): AmountCell {
    const [, number = '', word = ''] =
        (text.length <= LONGEST_AMOUNT && NUMBER_THEN_WORD.exec(westernDigits(readText(text)))) || [];
    const ownUnit = word ? unitNamed(word) : null;
    const readings: AmountCell['readings'] = {};
    for (const { value, decimalMark } of word && !ownUnit ? [] : numbersIn(number)) {
        for (const mark of decimalMark ? [decimalMark] : DECIMAL_MARKS) {
            readings[mark] = value * GRAMS_PER_UNIT[ownUnit ?? unit];
        }
    }
    const possible = [...new Set(Object.values(readings))].filter((grams) => isGramsWithin(grams, range));
    return { text, readings, possible, ownUnit };
}

export function isNumber({ readings }: AmountCell): boolean {
    return DECIMAL_MARKS.some((mark) => mark in readings);
}
