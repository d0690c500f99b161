import { CONDITIONS, LIFE_EVENTS, SONG_LEVELS } from '@/constants/health';
import type { ChartDay, PaintName, Shape } from '@/types/charts';
import type { Condition, LifeEvent, SongLevel } from '@/types/diary';
import type { TextKey } from '@/types/words';

import { boxPath, linePath, shapeOf } from './paths';
import { inColumns, spansOf, type PlacedDay, type TimeAxis } from './timeAxis';

export const STRIP_ROW_HEIGHT = 16;
const MARK_RADIUS = 5;
const NARROWEST_MARK = 4;

export type StripName = 'condition' | 'song' | 'events';
export type StripRowId = Condition | SongLevel | LifeEvent | 'signs';

interface RowKind {
    id: StripRowId;
    label: TextKey;
    paint: PaintName;
    isOn: (day: ChartDay) => boolean;
}

/** Each value has a row of its own, so position says what colour says. */
export interface Strip {
    name: StripName;
    height: number;
    shapes: Shape[];
    rows: { id: StripRowId; label: TextKey; y: number; count: number }[];
}

const ROW_KINDS: Record<StripName, RowKind[]> = {
    condition: CONDITIONS.map((id) => ({
        id,
        label: `condition.${id}`,
        paint: id,
        isOn: (day) => day.condition === id,
    })),
    song: [...SONG_LEVELS].reverse().map((id) => ({
        id,
        label: `song.${id}`,
        paint: id === 'silent' ? 'silent' : 'song',
        isOn: (day) => day.songLevel === id,
    })),
    events: [
        { id: 'signs', label: 'common.signs', paint: 'poor', isOn: (day) => day.signs.length > 0 },
        ...LIFE_EVENTS.map((id): RowKind => ({
            id,
            label: `events.${id}.name`,
            paint: 'event',
            isOn: (day) => day.events.includes(id),
        })),
    ],
};

function runPaths(axis: TimeAxis, days: PlacedDay[], y: number): string[] {
    return spansOf(axis, days).map(({ from, to }) => {
        const margin = Math.min(0, (to - from - NARROWEST_MARK) / 2);
        return boxPath({ from: from + margin, to: to - margin }, y - MARK_RADIUS, y + MARK_RADIUS, MARK_RADIUS);
    });
}

/** A column of weeks holds some of every value, so its mark is as thick as its share of the days. */
function sharePaths(axis: TimeAxis, days: PlacedDay[], y: number): string[] {
    return inColumns(days).map((column) => {
        const { from, to } = axis.spanOf(column[0].column);
        const margin = (to - from) / 8;
        const reach = 1 + (MARK_RADIUS * column.length) / axis.daysPerColumn;
        return boxPath({ from: from + margin, to: to - margin }, y - reach, y + reach, 1);
    });
}

function stripOf(axis: TimeAxis, name: StripName): Strip {
    const rows = ROW_KINDS[name]
        .map((kind) => ({ ...kind, days: axis.days.filter(kind.isOn) }))
        .filter(({ days }) => name !== 'events' || days.length)
        .map((row, index) => ({ ...row, y: (index + 0.5) * STRIP_ROW_HEIGHT, count: row.days.length }));
    const tracks = rows.map(({ y }) => linePath([2, axis.width - 2].map((x) => ({ x, y }))));
    const draw = axis.daysPerColumn > 1 && name !== 'events' ? sharePaths : runPaths;
    const marks = rows.flatMap(({ paint, days, y }) => shapeOf(paint, draw(axis, days, y)));
    return { name, rows, height: rows.length * STRIP_ROW_HEIGHT, shapes: [...shapeOf('track', tracks), ...marks] };
}

/** Only the strips that have something logged. */
export function stripsOf(axis: TimeAxis): Strip[] {
    return (['condition', 'song', 'events'] as const)
        .map((name) => stripOf(axis, name))
        .filter(({ rows }) => rows.some(({ count }) => count));
}
