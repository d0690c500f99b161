import type { Lane, PaintName, Point, Shape } from '@/types/charts';
import type { Tenths, TenthsRange } from '@/types/diary';
import { extentOf, mean, median } from '@/utils/averages';
import { isWeighed } from '@/utils/period';

import { boxPath, linePath, runsOf, shapeOf, trianglePath } from './paths';
import { MOST_DRAWN_DAYS, spansOf, unbrokenRuns, type PlacedDay, type TimeAxis } from './timeAxis';
import { roundWeightsIn, weightDomain } from './weightScale';

const FLAG_RADIUS = 5;
const FRAME_RADIUS = 6;
/** Above the scale, where the flags of warned days stand. */
const HEADROOM = 16;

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

function warnedShapes(axis: TimeAxis, level: 'watch' | 'vet', floor: number): { wash: Shape[]; flags: Shape[] } {
    const spans = spansOf(
        axis,
        axis.days.filter(({ warning }) => warning?.level === level),
    );
    const flags = runsOf(spans, (before, after) => after.from - before.to < FLAG_RADIUS * 2).map((crowd) =>
        trianglePath({ x: mean(crowd.flatMap(({ from, to }) => [from, to])), y: FLAG_RADIUS + 2 }, FLAG_RADIUS),
    );
    return {
        wash: shapeOf(
            `${level}Wash`,
            spans.map((span) => boxPath(span, HEADROOM, floor)),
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
    const radius = Math.min(Math.max(room * 0.4, 3.25), 6);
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
    const floor = height - 1;
    const yOf = (tenths: Tenths): number => {
        const share = (tenths - domain.min) / (domain.max - domain.min);
        return floor - Math.min(Math.max(share, 0), 1) * (floor - HEADROOM);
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
    const warned = [warnedShapes(axis, 'watch', floor), warnedShapes(axis, 'vet', floor)];
    const across = { from: 1, to: Math.max(axis.width - 1, 1) };
    const ruleAt = (y: number): string => linePath([across.from, across.to].map((x) => ({ x, y })));
    const bandEdges = band ? [band.min, band.max].filter((edge) => edge > domain.min && edge < domain.max) : [];
    const shapes = [
        ...shapeOf('band', band ? [boxPath(across, yOf(band.max), yOf(band.min), FRAME_RADIUS / 2)] : []),
        ...warned.flatMap(({ wash }) => wash),
        ...shapeOf('grid', [
            ...ticks.map(({ y }) => ruleAt(y)),
            ...axis.ticks.map(({ x }) => linePath([HEADROOM, floor].map((y) => ({ x, y })))),
        ]),
        ...shapeOf('bandEdge', bandEdges.map(yOf).map(ruleAt)),
        ...shapeOf('frame', [boxPath(across, HEADROOM, floor, FRAME_RADIUS)]),
        ...warned.flatMap(({ flags }) => flags),
        ...lineShapes(knots, isMerged),
    ];
    return { height, shapes, ticks, dots: dotsOf(knots), yOf };
}
