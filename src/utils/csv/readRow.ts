import { COLUMN_ROLES } from '@/constants/csv';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { NO_VALUE } from '@/constants/logWords';
import type { ColumnRole, ColumnRoles, CsvRecord, Log, LogContext, SkippedRow } from '@/types/csv';
import type { Tenths } from '@/types/diary';
import { isGramsWithin, tenthsOf } from '@/utils/grams';
import { characterCount } from '@/utils/text';

import { isNumber } from './amountCell';
import { readText } from './cellText';
import type { AmountColumn, LogStyle } from './logStyle';
import { valueIn } from './spelling';
import type { WordReaders } from './wordCell';

export type RowFault = Omit<SkippedRow, 'row'>;

/** Null where the row holds nothing for that column's bird. */
type RowReader = (row: string[], weight: AmountColumn) => CsvRecord | RowFault | null;

/** An unquoted comma, as in 35,5 or in a note, has pushed the rest of the row along. */
function isShifted(row: string[], width: number, weightAt: number): boolean {
    if (row.length <= width) return false;
    return row.slice(width).some(Boolean) || /^\d+,\d[\d.]*$/.test(row.slice(weightAt, weightAt + 2).join());
}

/** One bad cell skips the whole record, so that the mended file can still bring that day in. */
export function createRowReader(
    log: Log,
    roles: ColumnRoles,
    style: LogStyle,
    words: WordReaders,
    { today }: LogContext,
): RowReader {
    // The export also lists days that hold only a photo or a sign.
    const keepsBlankDays = COLUMN_ROLES.every((role) => roles.includes(role));

    return (row, weight) => {
        const faults: RowFault[] = [];
        const fail = (reason: RowFault['reason'], value: string = ''): null => (faults.push({ reason, value }), null);
        const cell = (role: ColumnRole): string => row[roles.indexOf(role)] ?? '';
        const word = <Value>(text: string, read: (text: string) => Value | null): Value | null =>
            NO_VALUE.test(text) ? null : (read(text) ?? fail('value', text));
        const amount = ({ index, range, read }: AmountColumn): Tenths | null => {
            const text = row[index] ?? '';
            if (NO_VALUE.test(text)) return null;
            const grams = valueIn(read(text), style.numbers.style);
            if (grams !== undefined && isGramsWithin(grams, range)) return tenthsOf(grams);
            return fail(isNumber(read(text)) ? 'range' : 'value', text);
        };

        if (log.isCutOff && row === log.rows.at(-1)) return { reason: 'cut', value: '' };
        if (isShifted(row, log.columns.length, weight.index)) return { reason: 'cells', value: '' };
        const date = valueIn(style.readDate(cell('date')), style.dates.style);
        if (!date) return { reason: 'date', value: cell('date') };
        const record = {
            date,
            weightTenths: amount(weight),
            condition: word(cell('condition'), words.condition),
            songLevel: word(cell('song'), words.song),
            foodTenths: style.food ? amount(style.food) : null,
            note: readText(cell('note')),
        };
        if (record.note.length > MAX_NOTE_LENGTH && characterCount(record.note) > MAX_NOTE_LENGTH) fail('note');
        if (faults[0]) return faults[0];

        const hasValue = (record.weightTenths ?? record.condition ?? record.songLevel ?? record.foodTenths) !== null;
        // A note beside several birds goes to those that were weighed.
        const hasOwnNote = Boolean(record.note) && style.weights.length === 1;
        if (!hasValue && !hasOwnNote && !keepsBlankDays) return null;
        return date > today ? { reason: 'future', value: cell('date') } : record;
    };
}
