import { LOG_LIMITS } from '@/constants/csv';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { ColumnRoles, Log, LogChoices, LogContext, LogReading, SkippedRow } from '@/types/csv';
import { characterCount } from '@/utils/text';

import { nameFromFile, type NameOrigin } from './birdTargets';
import { readText } from './cellText';
import { columnsWith } from './columnRoles';
import { Flock } from './flock';
import { columnTitle } from './logMessages';
import { settleLogStyle, type LogStyle } from './logStyle';
import { createRowReader, type RowFault } from './readRow';
import { splitOffTime } from './timeOfDay';
import { remembered } from './vocabulary';
import { createWordReaders } from './wordCell';

interface Naming {
    origin: NameOrigin;
    /** Null where the name is missing or too long. */
    nameOf: (row: string[], weightColumn: number) => string | null;
}

function namingOf({ columns, fileName, rows, headingRows }: Log, roles: ColumnRoles, { t }: LogContext): Naming {
    const checked = remembered((cell) => {
        const name = readText(cell);
        return name && characterCount(name) <= MAX_NAME_LENGTH ? name : null;
    });
    const birdAt = roles.indexOf('bird');
    if (birdAt >= 0 && rows.some((row, index) => row[birdAt] && !headingRows.includes(index)))
        return { origin: 'table', nameOf: (row) => checked(row[birdAt] ?? '') };

    const [first = 0, second] = columnsWith(roles, 'weight');
    if (second === undefined && !columns[first]?.birdName) {
        const name = nameFromFile(fileName) || t('common.bird');
        return { origin: 'fileName', nameOf: () => name };
    }
    const names = columns.map((column, index) => column.birdName || columnTitle(column, index, t));
    return { origin: second ? 'table' : 'loneHeading', nameOf: (_, column) => checked(names[column] ?? '') };
}

function timeColumn({ columns }: Log): number {
    return columns.findIndex(({ samples: [sample = ''] }) => {
        const { seconds, rest } = splitOffTime(sample);
        return seconds !== null && !rest;
    });
}

function gather(
    log: Log,
    roles: ColumnRoles,
    style: LogStyle,
    { nameOf }: Naming,
    context: LogContext,
): [Flock, SkippedRow[]] {
    const words = createWordReaders(context.t);
    const readRow = createRowReader(log, roles, style, words, context);
    const [dateAt, speciesAt, timeAt] = [roles.indexOf('date'), roles.indexOf('species'), timeColumn(log)];
    const [headingRow = -1] = log.headingRows;
    const flock = new Flock();
    const skipped: SkippedRow[] = [];

    log.rows.forEach((cells, index) => {
        if (!cells.length || log.headingRows.includes(index) || flock.size > LOG_LIMITS.columns) return;
        const date = style.readDate(cells[dateAt] ?? '');
        const isTitle = index < headingRow && !date.possible.length;
        if (isTitle) return;
        const row = index + 1;
        const skip = (fault: RowFault): void => {
            const last = skipped.at(-1);
            if (last?.row !== row || last.value !== fault.value) skipped.push({ row, ...fault });
        };
        const seconds = date.seconds ?? (timeAt < 0 ? null : splitOffTime(cells[timeAt] ?? '').seconds);
        let isEmpty = true;
        for (const weight of style.weights) {
            const record = readRow(cells, weight);
            if (!record) continue;
            isEmpty = false;
            const name = nameOf(cells, weight.index);
            if ('reason' in record) skip(record);
            else if (!name) skip({ reason: 'name', value: '' });
            else flock.add(name, words.species(cells[speciesAt] ?? ''), { record, row, seconds });
        }
        if (isEmpty) skip({ reason: 'empty', value: '' });
    });
    return [flock, skipped];
}

function weightCount({ rows }: Log, roles: ColumnRoles): number {
    const columns = columnsWith(roles, 'weight');
    return rows.reduce(
        (count, row) => (row.length ? count + columns.filter((column) => row[column]).length : count),
        0,
    );
}

/** What an import of the log would store, given the keeper's choices so far. It never guesses past a doubt. */
export function readLog(log: Log, choices: LogChoices, context: LogContext): LogReading {
    const roles = choices.roles ?? log.roles;
    const nothing = { roles, unit: null, dateDoubt: null, numberDoubt: null, sources: [], birds: [], skipped: [] };
    if (!roles.includes('date') || !roles.includes('weight')) return { ...nothing, open: 'columns' };
    if (weightCount(log, roles) > LOG_LIMITS.rows) return { ...nothing, open: 'size' };

    const style = settleLogStyle(log, roles, choices, context);
    const { dates, numbers, unit } = style;
    const unread = { ...nothing, unit, dateDoubt: dates.doubt, numberDoubt: numbers.doubt };
    if (dates.doubt && !dates.style) return { ...unread, open: 'date' };
    if (numbers.doubt && !numbers.style) return { ...unread, open: 'number' };
    if (!unit) return { ...unread, open: 'unit' };

    const naming = namingOf(log, roles, context);
    const [flock, faulty] = gather(log, roles, style, naming, context);
    if (flock.size > LOG_LIMITS.columns) return { ...unread, open: 'size' };
    const { sources, birds, repeats } = flock.sort(naming.origin, choices, context);
    const skipped = faulty
        .concat(repeats.map(({ row, record }) => ({ row, reason: 'repeat', value: record.date })))
        .sort((a, b) => a.row - b.row);
    return { ...unread, sources, birds, skipped, open: sources.every(({ target }) => target) ? null : 'bird' };
}
