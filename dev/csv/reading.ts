// The import's reader as tests and the fuzzer call it: in English, on a fixed day, into an empty diary.
import { ENGLISH_PACK } from '@/locales';
import type { LogChoices, LogContext, LogReading } from '@/types/csv';
import { openLog } from '@/utils/csv/openLog';
import { readLog } from '@/utils/csv/readLog';
import { createWords } from '@/utils/words';

const today = '2026-06-15';

export const LOG_CONTEXT: LogContext = { ...createWords(ENGLISH_PACK, 'g', today), today, birds: [] };

export const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

export function readText(text: string, choices: LogChoices = {}, changes: Partial<LogContext> = {}): LogReading {
    const context = { ...LOG_CONTEXT, ...changes };
    return readLog(openLog(bytesOf(text), 'log.csv', context), choices, context);
}

export function weightsOf({ birds }: LogReading): string[] {
    return birds.flatMap(({ name, records }) =>
        records.map(({ date, weightTenths }) => `${name} ${date} ${weightTenths && weightTenths / 10}`),
    );
}
