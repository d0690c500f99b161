// Prints the app's weight warning for each row of a `bird,date,weight_g` file.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import Papa from 'papaparse';

import type { Weighing } from '@/types/warnings';
import { isDay } from '@/utils/days';
import { tenthsOf } from '@/utils/grams';
import { judgeWeighings } from '@/utils/weightRule';

const COLUMNS = ['bird', 'date', 'weight_g'] as const;
type Row = Record<(typeof COLUMNS)[number], string>;

function readRows(file: string): Row[] {
    const { data, meta } = Papa.parse<Row>(readFileSync(file, 'utf8'), {
        header: true,
        skipEmptyLines: 'greedy',
        transform: (cell) => cell.trim(),
    });
    const missing = COLUMNS.filter((column) => !meta.fields?.includes(column));
    if (missing.length) throw new Error(`${file} has no column named ${missing.join(', ')}.`);
    return data;
}

/** As in the diary, a bird has one weight a day: the first one given. */
function weighingsByBird(rows: Row[]): Map<string, Map<string, Weighing>> {
    const birds = new Map<string, Map<string, Weighing>>();
    rows.forEach(({ bird, date, weight_g: grams }, index) => {
        if (!isDay(date)) throw new Error(`Row ${index + 1}: "${date}" is not a date such as 2026-05-03.`);
        if (!grams) return;
        const tenths = tenthsOf(Number(grams));
        if (!Number.isFinite(tenths) || tenths <= 0) throw new Error(`Row ${index + 1}: "${grams}" is not a weight.`);
        const days = birds.get(bird) ?? new Map<string, Weighing>();
        if (!days.has(date)) birds.set(bird, days.set(date, { date, tenths }));
    });
    return birds;
}

function replay(rows: Row[], growing: boolean): string {
    const levels = new Map<string, string>();
    for (const [bird, days] of weighingsByBird(rows)) {
        const weighings = [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
        for (const { date, warning } of judgeWeighings(weighings, { growing, adultRange: null, chosenUsuals: [] })) {
            if (warning) levels.set(date + bird, warning.level);
        }
    }
    const judged = rows.map(({ bird, date }) => [bird, date, levels.get(date + bird) ?? 'none']);
    return Papa.unparse([['bird', 'date', 'level'], ...judged], { newline: '\n' });
}

try {
    const { values, positionals } = parseArgs({ options: { growing: { type: 'boolean' } }, allowPositionals: true });
    const [file] = positionals;
    if (!file || positionals.length > 1) throw new Error('Usage: npm run -s replay-warnings -- [--growing] FILE');
    console.log(replay(readRows(file), values.growing ?? false));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
