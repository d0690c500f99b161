import { isExists } from 'date-fns/isExists';

import { EARLIEST_DAY } from '@/constants/limits';
import type { DateOrder, LogContext } from '@/types/csv';
import type { Day } from '@/types/diary';
import { shiftDay } from '@/utils/days';

import { dateWordsOf, type DateWords } from './dateWords';
import type { Spelled } from './spelling';
import { splitOffTime } from './timeOfDay';
import { remembered } from './vocabulary';

export const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

const LONGEST_DATE = 60;
/** Spreadsheets count days from here. Only counts from 1970 on are taken, which no weight reaches. */
const SERIAL_ZERO = '1899-12-30';
const FIRST_SERIAL = 25_569;
/** Thai spreadsheets count years from 543 BC. */
const BUDDHIST_ERA = { from: 2500, offset: 543 };

type Readings = Spelled<DateOrder, Day>['readings'];

export interface DateCell extends Spelled<DateOrder, Day> {
    seconds: number | null;
}

export type DateReader = (text: string) => DateCell;

function fullYear(digits: string): number {
    const year = Number(digits);
    if (digits.length === 2) return year + (year < 70 ? 2000 : 1900);
    return year >= BUDDHIST_ERA.from ? year - BUDDHIST_ERA.offset : year;
}

function dayFrom(year: string, month: string, date: string): Day | undefined {
    const day = `${fullYear(year)}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
    const isWellFormed = day.length === EARLIEST_DAY.length && day >= EARLIEST_DAY;
    return isWellFormed && isExists(fullYear(year), Number(month) - 1, Number(date)) ? day : undefined;
}

const inEveryOrder = (day: Day | undefined): Readings =>
    day ? { dayFirst: day, monthFirst: day, yearFirst: day } : {};

function numericReadings([first = '', second = '', third = '']: string[], today: Day): Readings {
    const yearFirst = dayFrom(first, second, third);
    if (first.length === 4) return inEveryOrder(yearFirst);
    const dayFirst = dayFrom(third, second, first);
    const monthFirst = dayFrom(third, first, second);
    return {
        ...(dayFirst && { dayFirst }),
        ...(monthFirst && { monthFirst }),
        ...(yearFirst && yearFirst.slice(0, 4) <= today.slice(0, 4) && { yearFirst }),
    };
}

function readingsOf(text: string, { months, fillers }: DateWords, today: Day): Readings {
    if (/^\d{5}$/.test(text) && Number(text) >= FIRST_SERIAL) return inEveryOrder(shiftDay(SERIAL_ZERO, Number(text)));
    const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
    const words = text.match(/[^\d\s.,/\\'()\u2010-\u2015-]+/g) ?? [];
    if (numbers.length === 3) return words.every((word) => fillers.has(word)) ? numericReadings(numbers, today) : {};

    // The Spanish "mar" is both Tuesday and March, so a word that can only be a month goes first.
    const [monthName = words.find((word) => months.has(word)), ...others] = words.filter((word) => !fillers.has(word));
    const month = months.get(monthName ?? '');
    const [first = '', second = ''] = numbers;
    if (numbers.length !== 2 || !month || others.length) return {};
    return inEveryOrder(first.length === 4 ? dayFrom(first, `${month}`, second) : dayFrom(second, `${month}`, first));
}

export function createDateReader({ dateLocale, today }: LogContext): DateReader {
    const words = dateWordsOf(dateLocale);
    const readDay = remembered((text) => {
        const readings = readingsOf(text, words, today);
        return { readings, possible: [...new Set(Object.values(readings))] };
    });
    return remembered((text) => {
        const { seconds, rest } = splitOffTime(text.length > LONGEST_DATE ? '' : text);
        return { text, seconds, ...readDay(rest) };
    });
}
