import type { ChartDay, Period, Span } from '@/types/charts';
import type { Day } from '@/types/diary';
import { dayNumber, shiftDay } from '@/utils/days';

import { runsOf } from './paths';

/** Up to three months, every day is drawn. Longer periods are drawn in columns of whole weeks. */
export const MOST_DRAWN_DAYS = 92;
const MOST_COLUMNS = 53;
/** Room for a dot on the first or last day. */
const INSET = 8;

export interface PlacedDay extends ChartDay {
    x: number;
    column: number;
}

/** Time runs left to right in every language. */
export interface TimeAxis {
    width: number;
    daysPerColumn: number;
    days: PlacedDay[];
    ticks: { date: Day; x: number }[];
    spanOf: (column: number) => Span;
}

export function timeAxisOf({ range, days }: Period, width: number, tickCount: number): TimeAxis {
    const first = dayNumber(range.from);
    const dayCount = Math.max(1, dayNumber(range.to) - first + 1);
    const dayWidth = Math.max(1, width - 2 * INSET) / dayCount;
    const daysPerColumn = dayCount <= MOST_DRAWN_DAYS ? 1 : 7 * Math.ceil(dayCount / 7 / MOST_COLUMNS);
    // Columns are counted back from the last day, so that only the oldest can be a short one.
    const shortfall = Math.ceil(dayCount / daysPerColumn) * daysPerColumn - dayCount;
    const xOf = (offset: number): number => INSET + offset * dayWidth;
    const edgeOf = (column: number): number => xOf(Math.max(0, column * daysPerColumn - shortfall));
    const shownTicks = Math.min(tickCount, dayCount);
    return {
        width,
        daysPerColumn,
        days: days.map((day) => {
            const offset = dayNumber(day.date) - first;
            return { ...day, x: xOf(offset + 0.5), column: Math.floor((offset + shortfall) / daysPerColumn) };
        }),
        ticks: Array.from({ length: shownTicks }, (_, index) => {
            const offset = Math.floor(((index + 0.5) * dayCount) / shownTicks);
            return { date: shiftDay(range.from, offset), x: xOf(offset + 0.5) };
        }),
        spanOf: (column) => ({ from: edgeOf(column), to: edgeOf(column + 1) }),
    };
}

export function inColumns<Item extends { column: number }>(items: Item[]): [Item, ...Item[]][] {
    return runsOf(items, (before, after) => before.column === after.column);
}

export function unbrokenRuns<Item extends { column: number }>(items: Item[]): [Item, ...Item[]][] {
    return runsOf(items, (before, after) => after.column - before.column <= 1);
}

/** The stretches of the axis that these days cover. */
export function spansOf(axis: TimeAxis, days: PlacedDay[]): Span[] {
    return unbrokenRuns(days).map((run) => ({
        from: axis.spanOf(run[0].column).from,
        to: axis.spanOf((run.at(-1) ?? run[0]).column).to,
    }));
}

export function nearestDay({ days: [first, ...rest] }: TimeAxis, x: number): PlacedDay | undefined {
    return first && rest.reduce((best, day) => (Math.abs(day.x - x) < Math.abs(best.x - x) ? day : best), first);
}
