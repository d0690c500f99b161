import type { Day, DayLog, DayRange, Tenths } from './diary';
import type { JudgedWeighing, Verdict, WeightWarning } from './warnings';

export interface ChartDay extends DayLog {
    usualTenths: Tenths | null;
    warning: WeightWarning | null;
}

/** The logged days of a range, oldest first. */
export interface Period {
    range: DayRange;
    days: ChartDay[];
}

export interface DatedNote {
    date: Day;
    note: string;
}

/** A period, and how the bird stood on its last day. */
export interface VetRecord extends Period {
    latest: JudgedWeighing | null;
    verdict: Verdict | null;
    /** Newest first. */
    notes: DatedNote[];
}

export type PaintName =
    | 'grid'
    | 'frame'
    | 'band'
    | 'bandEdge'
    | 'watchWash'
    | 'vetWash'
    | 'watch'
    | 'vet'
    | 'spread'
    | 'usual'
    | 'gap'
    | 'casing'
    | 'line'
    | 'dot'
    | 'speck'
    | 'food'
    | 'track'
    | 'good'
    | 'fair'
    | 'poor'
    | 'song'
    | 'silent'
    | 'event';

/** SVG path data, and the paint that the screen or the printed page gives it. */
export interface Shape {
    paint: PaintName;
    path: string;
}

export interface Point {
    x: number;
    y: number;
}

export interface Span {
    from: number;
    to: number;
}

/** One drawing on the shared time axis. */
export interface Lane {
    height: number;
    shapes: Shape[];
    ticks: { tenths: Tenths; y: number }[];
}
