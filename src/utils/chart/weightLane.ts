import type { Lane, PaintName, Point, Shape } from '@/types/charts';
import type { Tenths, TenthsRange } from '@/types/diary';
import { extentOf, mean, median } from '@/utils/averages';
import { isWeighed } from '@/utils/period';

import { boxPath, linePath, runsOf, shapeOf, trianglePath } from './paths';
import { MOST_DRAWN_DAYS, spansOf, unbrokenRuns, type PlacedDay, type TimeAxis } from './timeAxis';
import { roundWeightsIn, weightDomain } from './weightScale';

const FLAG_RADIUS = 5;
/** Above the scale, where the flags of warned days stand. */
const HEADROOM = 14;

export interface Dot extends Point {
    paint: PaintName;
    radius: number;
}

export interface WeightLane extends Lane {
    dots: Dot[];
    yOf: (tenths: Tenths) => number;
}

/** One weighing or, where there are too many to draw, the middle and the extremes of a column of them. */
interface Knot extends Point {
    column: number;
    lowY: number;
    highY: number;
    usualY: number | null;
    warning: PlacedDay['warning'];
}

function warnedShapes(axis: TimeAxis, level: 'watch' | 'vet', height: number): { wash: Shape[]; flags: Shape[] } {
    const spans = spansOf(
        axis,
        axis.days.filter(({ warning }) => warning?.level === level),
    );
    const flags = runsOf(spans, (before, after) => after.from - before.to < FLAG_RADIUS * 2).map((crowd) =>
        trianglePath({ x: mean(crowd.flatMap(({ from, to }) => [from, to])), y: HEADROOM / 2 }, FLAG_RADIUS),
    );
    return {
        wash: shapeOf(
            `${level}Wash`,
            spans.map((span) => boxPath(span, HEADROOM, height)),
        ),
        flags: shapeOf(level, flags),
    };
}

function lineShapes(knots: Knot[], isMerged: boolean): Shape[] {
    const runs = unbrokenRuns(knots);
    const spreadOf = (run: Knot[]): string =>
        linePath([
            ...run.map(({ x, highY }) => ({ x, y: highY })),
            ...run.map(({ x, lowY }) => ({ x, y: lowY })).reverse(),
        ]) + 'Z';
    const gaps = runs.map((run, index) => linePath([...(runs[index - 1]?.slice(-1) ?? []), run[0]]));
    const lines = runs.map(linePath);
    return [
        ...shapeOf('spread', isMerged ? runs.map(spreadOf) : []),
        ...shapeOf('usual', [linePath(knots.flatMap(({ x, usualY }) => (usualY === null ? [] : [{ x, y: usualY }])))]),
        ...shapeOf('gap', gaps),
        ...shapeOf('casing', lines),
        ...shapeOf('line', lines),
    ];
}

/** Outlined dots closer than their own width would bury the line, so there they shrink into it. */
function dotsOf(knots: Knot[]): Dot[] {
    const steps = knots.slice(1).map(({ x }, index) => x - (knots[index]?.x ?? 0));
    const room = steps.length ? median(steps) : Infinity;
    const radius = Math.min(Math.max(room * 0.4, 3), 6);
    return unbrokenRuns(knots).flatMap((run) =>
        run.map(({ x, y, warning }): Dot => {
            if (room < 7 && run.length > 1) return { x, y, paint: 'speck', radius: 1.25 };
            return { x, y, paint: warning?.level ?? 'dot', radius };
        }),
    );
}

/** Null with fewer than two weights, which make no trend. */
export function weightLaneOf(axis: TimeAxis, band: TenthsRange | null, height: number): WeightLane | null {
    const weighed = axis.days.filter(isWeighed);
    if (weighed.length < 2) return null;

    const domain = weightDomain(
        weighed.flatMap((day) => [day.weightTenths, day.usualTenths ?? day.weightTenths]),
        band,
    );
    const yOf = (tenths: Tenths): number => {
        const share = (tenths - domain.min) / (domain.max - domain.min);
        return height - Math.min(Math.max(share, 0), 1) * (height - HEADROOM);
    };

    const isMerged = weighed.length > MOST_DRAWN_DAYS;
    // The line always ends on the latest weight, which a column's median could hide.
    const groups = runsOf(
        weighed,
        (before, after) => isMerged && before.column === after.column && after !== weighed.at(-1),
    );
    const knots = groups.map((days): Knot => {
        const weights = days.map(({ weightTenths }) => weightTenths);
        const { min, max } = extentOf(weights);
        const { column, usualTenths, warning } = days.at(-1) ?? days[0];
        const usualY = usualTenths === null ? null : yOf(usualTenths);
        return {
            x: mean(days.map(({ x }) => x)),
            y: yOf(median(weights)),
            lowY: yOf(min),
            highY: yOf(max),
            column,
            usualY,
            warning,
        };
    });

    const ticks = roundWeightsIn(domain).map((tenths) => ({ tenths, y: yOf(tenths) }));
    const warned = [warnedShapes(axis, 'watch', height), warnedShapes(axis, 'vet', height)];
    const shapes = [
        ...shapeOf('band', band ? [boxPath({ from: 0, to: axis.width }, yOf(band.max), yOf(band.min), 6)] : []),
        ...warned.flatMap(({ wash }) => wash),
        ...shapeOf('grid', [
            ...ticks.map(({ y }) => linePath([0, axis.width].map((x) => ({ x, y })))),
            ...axis.ticks.map(({ x }) => linePath([HEADROOM, height].map((y) => ({ x, y })))),
        ]),
        ...warned.flatMap(({ flags }) => flags),
        ...lineShapes(knots, isMerged),
    ];
    return { height, shapes, ticks, dots: dotsOf(knots), yOf };
}
