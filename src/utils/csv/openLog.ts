import type { Log, LogContext } from '@/types/csv';

import { columnsWith, guessRoles } from './columnRoles';
import { createDateReader, type DateReader } from './dateCell';
import { LogRefusal } from './refusal';
import { logText, sampleRows, splitRows } from './splitRows';
import { describeColumns, findHeadingRows, knownHeadingCount } from './tableHead';

/** The comma comes last, since it also stands inside numbers and dates. */
const SEPARATORS = ['\t', ';', '|', ','];

/** The one that brings out headings and dates. Counting cells alone is misled by titles and decimal commas. */
function separatorOf(text: string, readDate: DateReader): string {
    const tried = SEPARATORS.map((separator) => {
        const rows = sampleRows(text, separator);
        const [headingRow = -1] = findHeadingRows(rows, readDate);
        const dated = rows.filter((row) => row.length > 1 && row.some((cell) => readDate(cell).possible.length));
        return { separator, headings: knownHeadingCount(rows[headingRow]), dated: dated.length };
    });
    return tried.reduce((best, next) => ((next.headings - best.headings || next.dated - best.dated) > 0 ? next : best))
        .separator;
}

/** Read as one, a second table would give its weights to the first one's bird or days. */
function refuseSecondTable({ rows, headingRows: [headingRow = -1], roles }: Log): void {
    const headings = rows[headingRow] ?? [];
    const dateAt = roles.indexOf('date');
    const dateHeading = headings[dateAt];
    if (!dateHeading) return;
    if (headings.indexOf(dateHeading) !== headings.lastIndexOf(dateHeading))
        throw new LogRefusal('tables', headingRow + 1);

    const namesItsBirds = roles.includes('bird') || columnsWith(roles, 'weight').length > 1;
    const second = rows.findIndex(
        (row, index) =>
            index !== headingRow &&
            row[dateAt]?.toLowerCase() === dateHeading.toLowerCase() &&
            (index > headingRow || !/\d/.test(row.join())) &&
            !(namesItsBirds && row.join() === headings.join()),
    );
    if (second >= 0) throw new LogRefusal('tables', Math.max(second, headingRow) + 1);
}

function endsShort(table: string[][]): boolean {
    const widths = table.map((row) => row.length);
    const last = widths.pop() ?? 0;
    return last > 0 && widths.length > 1 && widths.every((width) => !width || width > last);
}

/** Finds the table in a file. Throws a LogRefusal where there is none to read. */
export function openLog(bytes: Uint8Array, fileName: string, context: LogContext): Log {
    const text = logText(bytes);
    const readDate = createDateReader(context);
    const rows = splitRows(text, separatorOf(text, readDate));
    const headingRows = findHeadingRows(rows, readDate);
    const columns = describeColumns(rows, headingRows);
    const isCutOff = !text.endsWith('\n') && endsShort(rows.slice(headingRows[0]));
    const log = { fileName, rows, headingRows, columns, isCutOff, roles: guessRoles(columns, readDate, context) };
    if (columns.length < 2 || !columns[log.roles.indexOf('date')]?.samples.length) throw new LogRefusal('noRecords');
    refuseSecondTable(log);
    return log;
}
