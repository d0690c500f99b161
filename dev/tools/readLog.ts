import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { ENGLISH_PACK } from '@/locales';
import type { Doubt, Log, LogReading } from '@/types/csv';
import { columnTitle, describeRefusal, describeSkip } from '@/utils/csv/logMessages';
import { openLog } from '@/utils/csv/openLog';
import { readLog } from '@/utils/csv/readLog';
import { checkLogSize, LogRefusal } from '@/utils/csv/refusal';
import { writeCsv } from '@/utils/csv/writeCsv';
import { dayOf } from '@/utils/days';
import { createWords } from '@/utils/words';

// Prints what importing a file into an empty diary would store.

const today = dayOf(new Date());
const { t, dateLocale, day } = createWords(ENGLISH_PACK, 'g', today);
const context = { t, dateLocale, today, birds: [] };

function asked<Value>({ text, options }: Doubt<string, Value>, show: (value: Value) => string): string {
    return `${t('import.ask.meaning', { value: text })} It could be ${options.map(({ value }) => show(value)).join(' or ')}.`;
}

function questionOf({ open, dateDoubt, numberDoubt }: LogReading): string {
    if (dateDoubt)
        return `The order of day and month is ambiguous. ${asked(dateDoubt, (value) => day(value, 'full'))} Write dates as YYYY-MM-DD.`;
    if (numberDoubt)
        return `The decimal mark is ambiguous. ${asked(numberDoubt, (grams) => `${grams} g`)} Write numbers without thousands marks.`;
    if (open === 'unit') return `${t('import.ask.unit')} Put it in the heading, as in “Weight (kg)”.`;
    return open === 'size' ? describeRefusal(new LogRefusal('size'), t) : t('import.ask.columns');
}

function noticesOf({ columns }: Log, { roles, unit, sources, skipped }: LogReading): string[] {
    const aboutColumns = columns.flatMap((column, index) => {
        const title = `“${columnTitle(column, index, t)}”`;
        if (!column.samples.length) return [];
        if (!roles[index]) return [`${title} is left out.`];
        if (roles[index] === 'weight' && !column.unit) return [`${title} names no unit, and is read as ${unit}.`];
        const unknown = roles[index] === 'species' ? sources.filter(({ speciesId }) => !speciesId) : [];
        return unknown.map(({ name }) => `${name} is of no species that the guide lists, and is stored as Other.`);
    });
    return [...aboutColumns, ...skipped.map((row) => describeSkip(row, t))];
}

function printLog(path: string): void {
    checkLogSize(statSync(path).size);
    const log = openLog(readFileSync(path), basename(path), context);
    const reading = readLog(log, {}, context);
    if (reading.open) throw new Error(questionOf(reading));
    const notices = noticesOf(log, reading);
    if (notices.length) console.error(notices.join('\n'));
    if (!reading.birds.length) throw new LogRefusal('noRecords');
    process.stdout.write(writeCsv(reading.birds.sort((a, b) => a.name.localeCompare(b.name, 'en'))));
}

try {
    const [file, extra] = process.argv.slice(2);
    if (!file || extra) throw new Error('Usage: npm run -s read-log -- FILE');
    printLog(resolve(process.env.INIT_CWD ?? '', file));
} catch (error) {
    console.error(error instanceof LogRefusal ? describeRefusal(error, t) : (error as Error).message);
    process.exitCode = 1;
}
