import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import type { Day } from '@/types/diary';

/** Local noon, which no change of the clocks can push into another day. */
export function dateOf(day: Day): Date {
    return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export function dayOf(date: Date): Day {
    return formatISO(date, { representation: 'date' });
}

export function isDay(text: string): boolean {
    return /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(dateOf(text)) === text;
}

export function shiftDay(day: Day, days: number): Day {
    return dayOf(addDays(dateOf(day), days));
}

/** Days since 1970. A date without a time is parsed as UTC, where every day is equally long. */
export function dayNumber(day: Day): number {
    return Date.parse(day) / 86_400_000;
}

export function daysBetween(earlier: Day, later: Day): number {
    return dayNumber(later) - dayNumber(earlier);
}
