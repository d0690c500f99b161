import type { Day } from '@/types/diary';

import { dateOf, dayOf, shiftDay } from './days';

export const DAYS_PER_WEEK = 7;

/** The first day of the month that lies `months` after the one of `day`. */
export function monthStart(day: Day, months: number = 0): Day {
    const date = dateOf(day);
    date.setMonth(date.getMonth() + months, 1);
    return dayOf(date);
}

/** Whole weeks, so the first and last may reach into the neighbouring months. Sunday is 0. */
export function weeksOf(firstDay: Day, weekStartsOn: number): Day[][] {
    const weeks: Day[][] = [];
    const lead = (dateOf(firstDay).getDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const nextMonth = monthStart(firstDay, 1);
    for (let start = shiftDay(firstDay, -lead); start < nextMonth; start = shiftDay(start, DAYS_PER_WEEK)) {
        weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(start, index)));
    }
    return weeks;
}
