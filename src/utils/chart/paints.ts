import type { PaintName, Shape } from '@/types/charts';
import type { Colors } from '@/types/theme';

import type { LegendItem } from './layout';
import { boxPath, linePath, trianglePath } from './paths';
import type { TimeAxis } from './timeAxis';

export interface Paint {
    fill: string;
    stroke?: string;
    strokeWidth?: number;
    strokeDasharray?: string;
    opacity?: number;
}

export type Paints = Record<PaintName, Paint>;

// prettier-ignore
export type ChartColors = Pick<Colors,
    | 'card' | 'field' | 'outline' | 'quiet' | 'accent' | 'band' | 'cautionWash' | 'dangerWash'
    | 'good' | 'fair' | 'poor' | 'food' | 'song'>;

export const SWATCH = { width: 18, height: 14 } as const;

export function paintsOf(colors: ChartColors, axis: TimeAxis): Paints {
    // Outlines thin down with the columns, or a narrow bar would be all outline.
    const { from, to } = axis.spanOf(1);
    const edge = to - from < 4 ? 0 : Math.min((to - from) / 7, 2);
    const outlined = (fill: string, strokeWidth = Math.max(edge, 1)): Paint => ({
        fill,
        stroke: colors.outline,
        strokeWidth,
    });
    const stroked = (stroke: string, strokeWidth: number): Paint => ({ fill: 'none', stroke, strokeWidth });
    return {
        grid: { ...stroked(colors.outline, 1), opacity: 0.12 },
        frame: stroked(colors.outline, 2),
        band: { fill: colors.band },
        bandEdge: stroked(colors.good, 2),
        watchWash: { fill: colors.cautionWash },
        vetWash: { fill: colors.dangerWash },
        watch: outlined(colors.fair, 1.75),
        vet: outlined(colors.poor, 1.75),
        spread: { ...stroked(colors.accent, 2), fill: colors.accent, opacity: 0.3 },
        usual: { ...stroked(colors.outline, 1.5), strokeDasharray: '5 5' },
        gap: { ...stroked(colors.quiet, 2), strokeDasharray: '0.1 4.5' },
        casing: stroked(colors.outline, 5 + edge),
        line: stroked(colors.accent, 3),
        dot: outlined(colors.accent, 1.75),
        speck: { fill: colors.accent },
        food: outlined(colors.food, edge),
        track: stroked(colors.field, 4),
        good: outlined(colors.good),
        fair: outlined(colors.fair),
        poor: outlined(colors.poor),
        song: outlined(colors.song),
        silent: outlined(colors.quiet),
        event: outlined(colors.accent),
    };
}

export function swatchOf(paint: LegendItem['paint']): Shape {
    const [x, y] = [SWATCH.width / 2, SWATCH.height / 2];
    if (paint === 'usual') return { paint, path: linePath([1, SWATCH.width - 1].map((end) => ({ x: end, y }))) };
    if (paint === 'band') return { paint, path: boxPath({ from: 0, to: SWATCH.width }, 0, SWATCH.height, 4) };
    return { paint, path: trianglePath({ x, y }, 5) };
}
