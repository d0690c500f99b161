import type { PaintName, Point, Shape, Span } from '@/types/charts';

const at = (x: number, y: number): string => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export function linePath(points: Point[]): string {
    return points.length < 2 ? '' : `M${points.map(({ x, y }) => at(x, y)).join('L')}`;
}

export function boxPath({ from, to }: Span, top: number, bottom: number, radius = 0): string {
    const r = Math.min(radius, (to - from) / 2, (bottom - top) / 2);
    const corner = (x: number, y: number): string => (r > 0 ? `A${at(r, r)} 0 0 1 ${at(x, y)}` : '');
    return [
        `M${at(from + r, top)}L${at(to - r, top)}${corner(to, top + r)}`,
        `L${at(to, bottom - r)}${corner(to - r, bottom)}`,
        `L${at(from + r, bottom)}${corner(from, bottom - r)}`,
        `L${at(from, top + r)}${corner(from + r, top)}Z`,
    ].join('');
}

export function trianglePath({ x, y }: Point, radius: number): string {
    return `M${at(x, y - radius)}L${at(x + radius, y + radius * 0.8)}L${at(x - radius, y + radius * 0.8)}Z`;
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
