import { WEIGHT_RANGE } from '@/constants/limits';
import type { ColumnRole, ColumnRoles, LogColumn, LogContext } from '@/types/csv';

import { isNumber, readAmountCell } from './amountCell';
import { birdsNamed } from './birdTargets';
import type { DateReader } from './dateCell';
import { readHeading, type Heading } from './heading';
import { createWordReaders } from './wordCell';

type Candidate = Heading & LogColumn & { index: number };

/** With a column for each bird, nothing says which bird these would be about. */
const ROLES_OF_ONE_BIRD: ColumnRoles = ['bird', 'species', 'condition', 'song', 'food'];

const isAmount = (cell: string): boolean => isNumber(readAmountCell(cell, 'g', WEIGHT_RANGE));

const mostly = ({ samples }: LogColumn, fits: (cell: string) => unknown): boolean =>
    samples.filter(fits).length * 2 >= samples.length;

export function columnsWith(roles: ColumnRoles, role: ColumnRole | null): number[] {
    return roles.flatMap((held, column) => (held === role ? [column] : []));
}

/** Gives one column a role, and takes it from the columns that cannot then keep theirs. */
export function withRole(roles: ColumnRoles, column: number, role: ColumnRole | null): ColumnRoles {
    const changed = roles.map((held, index) =>
        index === column ? role : held === role && role !== 'weight' ? null : held,
    );
    const weights = columnsWith(changed, 'weight');
    if (!changed.some((held) => ROLES_OF_ONE_BIRD.includes(held))) return changed;
    const kept = role === 'weight' ? column : weights[0];
    return changed.map((held, index) => (held === 'weight' && index !== kept ? null : held));
}

function dateColumn(columns: Candidate[], readDate: DateReader): Candidate | undefined {
    // A hatch date repeats down its column, so the column with the most different dates is the likelier.
    const dated = columns
        .map((column) => ({
            column,
            count: new Set(column.samples.filter((cell) => readDate(cell).possible.length)).size,
        }))
        .filter(({ count }) => count)
        .sort((a, b) => b.count - a.count || a.column.index - b.column.index)
        .map(({ column }) => column);
    return dated.find(({ role }) => role === 'date') ?? dated[0] ?? columns.find(({ role }) => role === 'date');
}

function weightColumns(free: Candidate[], hasBirdColumn: boolean, { birds }: LogContext): Candidate[] {
    const isBird = ({ heading }: Candidate): boolean => birdsNamed(heading, birds).length > 0;
    const plain = free.filter((column) => column.role === 'weight' && !isBird(column));
    if (plain.length) return !hasBirdColumn && plain.every(({ birdName }) => birdName) ? plain : plain.slice(0, 1);

    const numeric = free.filter((column) => column.samples.length && mostly(column, isAmount));
    const headed = numeric.filter(
        (column) =>
            isBird(column) || (column.heading && !column.isDerived && column.mentions !== 'food' && !column.role),
    );
    const saidToBe = headed.filter((column) => column.mentions === 'weight');
    const likely = saidToBe.length ? saidToBe : numeric.some(({ heading }) => heading) ? headed : numeric;
    const areBirds = !hasBirdColumn && likely.every((column) => column.birdName || isBird(column));
    return likely.length === 1 || areBirds ? likely : [];
}

/** A heading counts only if the cells under it agree: "Food" over "pellets" is not an amount. */
export function guessRoles(logColumns: LogColumn[], readDate: DateReader, context: LogContext): ColumnRoles {
    const columns = logColumns.map((column, index) => ({ ...readHeading(column.heading), ...column, index }));
    const { condition, song } = createWordReaders(context.t);
    const checks = { bird: Boolean, species: Boolean, note: Boolean, food: isAmount, condition, song };
    const date = dateColumn(columns, readDate);
    const roles: ColumnRoles = columns.map((column) => (column === date ? 'date' : null));
    const free = (): Candidate[] => columns.filter(({ index }) => !roles[index]);

    for (const role of Object.keys(checks) as (keyof typeof checks)[]) {
        const column = free().find((candidate) => candidate.role === role && mostly(candidate, checks[role]));
        if (column) roles[column.index] = role;
    }
    const weights = weightColumns(free(), roles.includes('bird'), context);
    for (const { index } of weights) roles[index] = 'weight';
    return weights.length > 1 ? roles.map((role) => (ROLES_OF_ONE_BIRD.includes(role) ? null : role)) : roles;
}
