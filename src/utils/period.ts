import type { ChartDay, Period } from '@/types/charts';
import type { Tenths, TenthsRange } from '@/types/diary';
import type { Weighing } from '@/types/warnings';

import { extentOf } from './averages';
import { shiftDay } from './days';
import { weightChange } from './weightRule';

const SHORTEST_DAYS = 7;

export interface WeightTrend extends TenthsRange {
    first: Weighing;
    last: Weighing;
    change: ReturnType<typeof weightChange>;
}

export function isWeighed<Logged extends ChartDay>(day: Logged): day is Logged & { weightTenths: Tenths } {
    return day.weightTenths !== null;
}

/** Null with fewer than two weights. */
export function weightTrendOf(days: ChartDay[]): WeightTrend | null {
    const weighings = days.filter(isWeighed).map(({ date, weightTenths }) => ({ date, tenths: weightTenths }));
    const [first, last] = [weighings[0], weighings.at(-1)];
    if (!first || !last || first === last) return null;
    return {
        first,
        last,
        change: weightChange(first.tenths, last.tenths),
        ...extentOf(weighings.map(({ tenths }) => tenths)),
    };
}

/** The period without the empty stretch before its first entry, down to a week. */
export function fromFirstEntry<Whole extends Period>(period: Whole): Whole {
    const { range, days } = period;
    const weekBefore = shiftDay(range.to, -SHORTEST_DAYS);
    const from = days[0] && days[0].date < weekBefore ? days[0].date : weekBefore;
    return from > range.from ? { ...period, range: { from, to: range.to } } : period;
}
