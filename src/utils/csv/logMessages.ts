import { LOG_LIMITS } from '@/constants/csv';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import type { LogColumn, SkippedRow } from '@/types/csv';
import type { Translate } from '@/types/words';

import { tidyText } from './cellText';
import type { LogRefusal } from './refusal';

const LONGEST_QUOTE = 30;

/** A cell, short enough to stand inside a sentence. */
export function quoted(cell: string): string {
    const characters = [...tidyText(cell.slice(0, 4 * LONGEST_QUOTE)).replace(/\s+/g, ' ')];
    return characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '');
}

export function columnTitle({ heading }: LogColumn, index: number, t: Translate): string {
    return quoted(heading) || t('import.column', { number: index + 1 });
}

export function describeRefusal({ reason, row }: Pick<LogRefusal, 'reason' | 'row'>, t: Translate): string {
    const { bytes, rows, columns } = LOG_LIMITS;
    return t(`import.refused.${reason}`, { row, megabytes: bytes / 1e6, rows, columns });
}

export function describeSkip({ row, reason, value }: SkippedRow, t: Translate): string {
    const max = reason === 'name' ? MAX_NAME_LENGTH : MAX_NOTE_LENGTH;
    return t(`import.skip.${reason === 'date' && !value ? 'noDate' : reason}`, { row, value: quoted(value), max });
}
