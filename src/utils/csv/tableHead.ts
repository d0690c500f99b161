import { NO_VALUE } from '@/constants/logWords';
import type { LogColumn } from '@/types/csv';
import { westernDigits } from '@/utils/text';

import type { DateReader } from './dateCell';
import { readHeading, unitInTitle } from './heading';

/** How far down the headings are looked for. */
const TOP_ROWS = 100;
const SAMPLE_COUNT = 50;

export function knownHeadingCount(row: string[] = []): number {
    return new Set(row.map((cell) => readHeading(cell).role).filter(Boolean)).size;
}

const namesDate = (cell: string): boolean => readHeading(cell).role === 'date';

/** Units, or birds' names under one "Weight" that spans their columns. */
function continuesHeadings(headings: string[], under: string[] = []): boolean {
    const fits = (cell: string, heading: string = ''): boolean =>
        !cell ||
        !heading ||
        readHeading(heading).role === 'weight' ||
        readHeading(cell).role === 'weight' ||
        /yy/i.test(cell);
    return (
        under.some(Boolean) &&
        !/\d/.test(westernDigits(under.join())) &&
        under.every((cell, column) => fits(cell, headings[column]))
    );
}

/** The row of headings, past any title, and a row of units or names under it. None where the table starts bare. */
export function findHeadingRows(rows: string[][], readDate: DateReader): number[] {
    const isDate = (cell: string): boolean => readDate(cell).possible.length > 0;
    const top = rows.slice(0, TOP_ROWS).map((cells, index) => ({ cells, index, dateAt: cells.findIndex(isDate) }));
    const undated = top.filter(({ cells, dateAt }) => cells.length > 1 && dateAt < 0);

    const [named] = undated
        .filter(({ cells }) => cells.some(namesDate) && cells.filter(Boolean).length > 1)
        .map((row) => ({ ...row, known: knownHeadingCount(row.cells) }))
        .sort((a, b) => b.known - a.known || a.index - b.index);
    if (named) {
        return continuesHeadings(named.cells, rows[named.index + 1]) ? [named.index, named.index + 1] : [named.index];
    }

    const firstDated = top.find(({ cells, dateAt }) => dateAt >= 0 && cells.filter(Boolean).length > 1);
    const above = undated.filter(
        ({ cells, index }) =>
            firstDated &&
            index < firstDated.index &&
            !/\d/.test(cells[firstDated.dateAt] ?? '') &&
            cells.some((cell, column) => column !== firstDated.dateAt && /[^\d\s.,]/.test(cell)),
    );
    return above.slice(-1).map(({ index }) => index);
}

export function describeColumns(rows: string[][], headingRows: number[]): LogColumn[] {
    const [headingRow = 0] = headingRows;
    const [headings = [], under = []] = headingRows.map((index) => rows[index]);
    const titles = rows.slice(0, headingRow);
    const sharedUnit =
        headings.map(readHeading).find(({ role }) => role === 'weight')?.unit ?? unitInTitle(titles.flat().join(' '));

    // Sorting a sheet can leave its headings at the bottom.
    const below = rows.slice(headingRow + headingRows.length);
    const samples: string[][] = headings.map(() => []);
    for (const row of below.some((cells) => cells.length) ? below : titles) {
        row.forEach((cell, column) => {
            const found = headingRows.length ? samples[column] : (samples[column] ??= []);
            if (found && found.length < SAMPLE_COUNT && !NO_VALUE.test(cell)) found.push(cell);
        });
    }

    const weightCount = headings.filter((cell) => readHeading(cell).role === 'weight').length;
    return samples.map((found, column) => {
        const [upperText = '', lowerText = ''] = [headings[column], under[column]];
        const [upper, lower] = [readHeading(upperText), readHeading(lowerText)];
        const isNamedBelow = Boolean(lower.name) && (!upperText || upper.role === 'weight');
        const nameAbove = weightCount > 1 ? readHeading(titles.at(-1)?.[column] ?? '').name : '';
        return {
            heading: isNamedBelow ? lowerText : upperText,
            birdName: isNamedBelow ? lower.name : upper.name || nameAbove,
            unit: lower.unit ?? upper.unit ?? (upper.role === 'food' ? null : sharedUnit),
            samples: found,
        };
    });
}
