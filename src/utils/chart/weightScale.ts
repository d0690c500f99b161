import type { Tenths, TenthsRange } from '@/types/diary';
import { extentOf } from '@/utils/averages';

/** The axis spans at least this share of the weight, so that a tenth of a gram looks flat. */
const LEAST_SPAN_SHARE = 0.1;
const LEAST_SPAN_TENTHS = 20;
/** The band is always in view, and its edges too unless they would flatten the line by more than this. */
const MOST_STRETCH = 1.7;
const MARGIN_SHARE = 0.1;
const MOST_TICKS = 6;

const sizeOf = ({ min, max }: TenthsRange): Tenths => max - min;

export function weightDomain(weights: Tenths[], band: TenthsRange | null): TenthsRange {
    const { min, max } = extentOf(weights);
    const middle = (min + max) / 2;
    const size = Math.max(max - min, middle * LEAST_SPAN_SHARE, LEAST_SPAN_TENTHS);
    const including = (...edges: Tenths[]): TenthsRange => extentOf([middle - size / 2, middle + size / 2, ...edges]);

    let shown = including();
    if (band) {
        const withNearerEdge = including(middle < (band.min + band.max) / 2 ? band.min : band.max);
        const isInBand = middle > band.min && middle < band.max;
        const fitting = [including(band.min, band.max), withNearerEdge].find(
            (range) => sizeOf(range) <= size * MOST_STRETCH,
        );
        shown = fitting ?? (isInBand ? shown : withNearerEdge);
    }
    const margin = sizeOf(shown) * MARGIN_SHARE;
    return { min: Math.max(shown.min - margin, 0), max: shown.max + margin };
}

/** Whole grams, in steps of 1, 2 or 5 times a power of ten. */
export function roundWeightsIn(domain: TenthsRange): Tenths[] {
    const leastStep = Math.max(10, sizeOf(domain) / MOST_TICKS);
    const power = 10 ** Math.floor(Math.log10(leastStep));
    const step = power * ([1, 2, 5].find((factor) => factor * power >= leastStep) ?? 10);
    const first = Math.ceil(domain.min / step);
    return Array.from({ length: Math.floor(domain.max / step) - first + 1 }, (_, index) => (first + index) * step);
}
