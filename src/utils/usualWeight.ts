import type { Tenths, TenthsRange } from '@/types/diary';
import type { JudgedWeighing } from '@/types/warnings';

import { median, trimmedMean } from './averages';

/** A judged weighing with its day as a number, so that a replay parses each date once. */
export interface PastWeighing extends JudgedWeighing {
    day: number;
}

export type Usual = Pick<JudgedWeighing, 'usualTenths' | 'usualSpan'>;

const WINDOW_DAYS = 49;
const LEFT_OUT_DAYS = 7;
/** With fewer than this in the window, older weighings count too, and then those of the last week. */
const SETTLED_COUNT = 8;
const LOWEST_SHARE_OF_PEAK = 0.95;
const LEVEL_WITHIN = 0.02;

export function fixedUsual(tenths: Tenths): Usual {
    return { usualTenths: tenths, usualSpan: { min: tenths, max: tenths } };
}

/** A chick's usual weight is the most that two weighings running have reached. */
export function chickUsual(past: PastWeighing[]): Usual {
    const lastTwo = past.slice(-2).map(({ tenths }) => tenths);
    const usualTenths = lastTwo.length ? Math.max(past.at(-1)?.usualTenths ?? 0, Math.min(...lastTwo)) : null;
    return { usualTenths, usualSpan: null };
}

/**
 * A new bird's first weighings may have been slips, or taken after a meal. They give way to a level run,
 * unless that run is 8% to a third away, which is what a sick bird looks like.
 */
function levelAfterFalseStart(past: PastWeighing[], usual: Tenths): Tenths | null {
    if (past.length <= SETTLED_COUNT) return null;
    const run = past.slice(-SETTLED_COUNT).map(({ tenths }) => tenths);
    const level = median(run);
    const trend = median(run.slice(SETTLED_COUNT / 2)) / median(run.slice(0, SETTLED_COUNT / 2)) - 1;
    const supporters = past.filter(({ tenths }) => Math.abs(tenths - usual) < Math.abs(tenths - level));
    const distance = Math.abs(level / usual - 1);
    const isFalseStart = supporters.length === 1 && (distance < 0.08 || distance > 1 / 3);
    return isFalseStart && Math.abs(trend) < LEVEL_WITHIN ? Math.round(level) : null;
}

function widened(span: TenthsRange | null, tenths: Tenths): TenthsRange {
    return { min: Math.min(span?.min ?? tenths, tenths), max: Math.max(span?.max ?? tenths, tenths) };
}

export function adultUsual(past: PastWeighing[], day: number): Usual {
    const { usualTenths = null, usualSpan = null, warning = null } = past.at(-1) ?? {};
    if (warning && usualTenths !== null) {
        const level = usualSpan ? null : levelAfterFalseStart(past, usualTenths);
        return level === null ? { usualTenths, usualSpan } : fixedUsual(level);
    }

    const calm = past.filter((weighing) => !weighing.warning);
    const isSettled = calm.length >= SETTLED_COUNT;
    if (!calm.length || (usualSpan && !isSettled)) return { usualTenths, usualSpan };

    const olderThan = (days: number): number => calm.filter((weighing) => day - weighing.day > days).length;
    const end = Math.max(olderThan(LEFT_OUT_DAYS), SETTLED_COUNT);
    const start = Math.min(olderThan(WINDOW_DAYS), end - SETTLED_COUNT);
    const typical = trimmedMean(calm.slice(start, end).map(({ tenths }) => tenths));
    const usual = Math.round(Math.max(typical, (usualSpan?.max ?? 0) * LOWEST_SHARE_OF_PEAK));
    return { usualTenths: usual, usualSpan: isSettled ? widened(usualSpan, usual) : null };
}
