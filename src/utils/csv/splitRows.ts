import Papa, { type ParseConfig, type ParseResult } from 'papaparse';

import { LOG_LIMITS } from '@/constants/csv';

import { withPlainLineEnds } from './cellText';
import { LogRefusal } from './refusal';
import { remembered } from './vocabulary';

/** Parsed a piece at a time, so that a file past a limit is refused before it has filled the memory. */
const PIECE_LENGTH = 500_000;
const SAMPLE_ROWS = 100;
const EMPTY_ROW: string[] = [];

function decode(bytes: Uint8Array): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new LogRefusal('encoding');
    }
}

export function logText(bytes: Uint8Array): string {
    const text = decode(bytes);
    const lineEnd = /\r\n?|\n|$/g;
    for (let start = 0, lines = 1; start < text.length; start = lineEnd.lastIndex, lines++) {
        lineEnd.test(text);
        if (lines > LOG_LIMITS.rows || lineEnd.lastIndex - start > LOG_LIMITS.lineLength) throw new LogRefusal('size');
    }
    return withPlainLineEnds(text);
}

/** The top of the file, faults and all. */
export function sampleRows(text: string, delimiter: string): string[][] {
    const top = text.slice(0, LOG_LIMITS.lineLength);
    const { data } = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: SAMPLE_ROWS });
    return data.map((row) => row.map((cell) => cell.trim()));
}

/** Cells are trimmed. A row with nothing in it has no cells, and keeps its place so that row numbers hold. */
export function splitRows(text: string, delimiter: string): string[][] {
    const rows: string[][] = [];
    // Equal cells then share one string, which cuts a long log's memory to a third.
    const trimOnce = remembered((cell) => cell.trim());
    let cellCount = 0;
    let unread = text.length;
    const chunk = ({ data, errors }: ParseResult<string[]>): void => {
        unread -= PIECE_LENGTH;
        // A stray quote swallows the rows after it. A row that the piece cut off is parsed again with the next.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        if (broken || (unread > 0 && !data.length)) throw new LogRefusal('quote', rows.length + (broken?.row ?? 0) + 1);
        for (const row of data) {
            const cells = row.map(trimOnce);
            const isFilled = cells.some(Boolean);
            cellCount += cells.length;
            if (cellCount > LOG_LIMITS.cells || cells.splice(LOG_LIMITS.columns).some(Boolean))
                throw new LogRefusal('size');
            rows.push(isFilled ? cells : EMPTY_ROW);
        }
    };
    // Papa Parse takes `chunk` for strings too, though its type definitions list it for files only.
    Papa.parse(text, { delimiter, newline: '\n', chunkSize: PIECE_LENGTH, chunk } as ParseConfig);
    return rows;
}
