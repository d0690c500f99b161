// Feeds the import damaged and oversized files. Each must be refused, or give records that the diary would take.
// Usage: tsx dev/csv/fuzzLog.ts [RUNS] [SEED]
import assert from 'node:assert/strict';

import fc from 'fast-check';

import { FOOD_RANGE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, WEIGHT_RANGE } from '@/constants/limits';
import type { BirdRecords, LogChoices } from '@/types/csv';
import type { Tenths, TenthsRange } from '@/types/diary';
import { openLog } from '@/utils/csv/openLog';
import { readLog } from '@/utils/csv/readLog';
import { LogRefusal } from '@/utils/csv/refusal';
import { writeCsv } from '@/utils/csv/writeCsv';
import { isDay } from '@/utils/days';
import { characterCount } from '@/utils/text';

import { anyBirdRecords, awkwardPiece } from './arbitraries';
import { bytesOf, LOG_CONTEXT } from './reading';

const [numRuns = 500, seed = 1] = process.argv.slice(2).map(Number);
const ANSWERS: LogChoices = { dateOrder: 'dayFirst', decimalMark: ',', unit: 'g' };
const counts = { read: 0, refused: 0 };

const fits = (tenths: Tenths | null, { min, max }: TenthsRange): boolean =>
    tenths === null || (Number.isInteger(tenths) && tenths >= min && tenths <= max);

function checkBird({ name, records }: BirdRecords): void {
    assert(name && characterCount(name) <= MAX_NAME_LENGTH);
    records.forEach(({ date, weightTenths, foodTenths, note }, index) => {
        assert(isDay(date) && date <= LOG_CONTEXT.today && date > (records[index - 1]?.date ?? ''));
        assert(fits(weightTenths, WEIGHT_RANGE) && fits(foodTenths, FOOD_RANGE));
        assert(characterCount(note) <= MAX_NOTE_LENGTH && !`${name}${note}`.includes('\0'));
    });
}

function checkFile(bytes: Uint8Array): void {
    try {
        const log = openLog(bytes, 'log.csv', LOG_CONTEXT);
        const reading = readLog(log, {}, LOG_CONTEXT);
        (reading.open ? readLog(log, ANSWERS, LOG_CONTEXT) : reading).birds.forEach(checkBird);
        counts.read++;
    } catch (error) {
        if (!(error instanceof LogRefusal)) throw error;
        counts.refused++;
    }
}

const edits = fc.array(fc.tuple(fc.nat(), fc.nat(8), fc.oneof(awkwardPiece, fc.string({ unit: 'binary-ascii' }))));
const damagedExport = fc.tuple(anyBirdRecords, edits).map(([bird, changes]) =>
    changes.reduce(
        (text, [place, cut, put]) => {
            const at = place % (text.length + 1);
            return text.slice(0, at) + put + text.slice(at + cut);
        },
        writeCsv([bird]),
    ),
);
const jumble = fc.string({ unit: awkwardPiece, size: 'medium' });
const anyFile = fc.oneof(
    { arbitrary: fc.oneof(damagedExport, damagedExport, jumble).map(bytesOf), weight: 9 },
    { arbitrary: fc.uint8Array(), weight: 1 },
);
fc.assert(fc.property(anyFile, checkFile), { numRuns, seed });

// A megabyte of one thing, as one line, as long lines and as short ones, shows work that grows faster than the file.
for (const piece of [',', '"', '"a', '" ', ' ', "'", '1', '1,', 'a b,', 'in ', '2026-01-02,']) {
    for (const lineLength of [1_000_000, 60_000, 100]) {
        const line = `${piece.repeat(lineLength / piece.length)}\n`;
        checkFile(bytesOf(`${line}date,weight\n2026-01-01,35\n${line.repeat(1_000_000 / lineLength)}`));
    }
}
console.log(JSON.stringify(counts));
