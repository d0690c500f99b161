import { WEIGHT_RANGE } from '@/constants/limits';
import type { Tenths } from '@/types/diary';

/** A missed or misplaced decimal mark, or kilograms typed as grams. */
const SLIP_FACTORS = [0.1, 10, 0.01, 100, 1000];

export function isFarFrom(last: Tenths, typed: Tenths): boolean {
    return Math.abs(typed - last) * 3 > last;
}

/** What the keeper probably meant, if a slip of the finger explains the distance. */
export function likelyMeant(last: Tenths, typed: Tenths): Tenths | null {
    const candidates = SLIP_FACTORS.map((factor) => Math.round(typed * factor));
    return candidates.find((tenths) => !isFarFrom(last, tenths) && clampWeight(tenths) === tenths) ?? null;
}

/** About what a scale for a bird of this size can tell apart. */
export function stepFor(tenths: Tenths): Tenths {
    if (tenths < 600) return 1;
    if (tenths < 2000) return 5;
    return tenths < 10_000 ? 10 : 50;
}

export function clampWeight(tenths: Tenths): Tenths {
    return Math.min(WEIGHT_RANGE.max, Math.max(WEIGHT_RANGE.min, tenths));
}
