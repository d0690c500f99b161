import type { PaintName, Point, Shape, Span } from '@/types/charts';

/** Smaller corners are drawn square, which saves four arcs on each of a dense chart's bars. */
const MIN_VISIBLE_RADIUS = 1.5;

const formatPoint = (x: number, y: number): string => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export function linePath(points: Point[]): string {
    return points.length < 2 ? '' : `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

export function boxPath({ from, to }: Span, top: number, bottom: number, radius = 0): string {
    const r = Math.min(radius, (to - from) / 2, (bottom - top) / 2);
    if (r < MIN_VISIBLE_RADIUS) {
        const corners = [
            { x: from, y: top },
            { x: to, y: top },
            { x: to, y: bottom },
            { x: from, y: bottom },
        ];
        return `${linePath(corners)}Z`;
    }
    const drawArc = (x: number, y: number): string => `A${formatPoint(r, r)} 0 0 1 ${formatPoint(x, y)}`;
    return [
        `M${formatPoint(from + r, top)}L${formatPoint(to - r, top)}${drawArc(to, top + r)}`,
        `L${formatPoint(to, bottom - r)}${drawArc(to - r, bottom)}`,
        `L${formatPoint(from + r, bottom)}${drawArc(from, bottom - r)}`,
        `L${formatPoint(from, top + r)}${drawArc(from + r, top)}Z`,
    ].join('');
}

export function trianglePath({ x, y }: Point, radius: number): string {
    return `M${formatPoint(x, y - radius)}L${formatPoint(x + radius, y + radius * 0.8)}L${formatPoint(x - radius, y + radius * 0.8)}Z`;
}

/** Many paths as one shape, or none where there is nothing to draw. */
export function shapeOf(paint: PaintName, paths: string[]): Shape[] {
    const path = paths.join('');
    return path ? [{ paint, path }] : [];
}

/** Splits a list wherever two neighbours do not belong together. */
export function runsOf<Item>(items: Item[], isJoined: (before: Item, after: Item) => boolean): [Item, ...Item[]][] {
    const runs: [Item, ...Item[]][] = [];
    items.forEach((item, index) => {
        const before = items[index - 1];
        if (before !== undefined && isJoined(before, item)) runs.at(-1)?.push(item);
        else runs.push([item]);
    });
    return runs;
}
