import fc from 'fast-check';

import { CONDITIONS, SONG_LEVELS } from '@/constants/health';
import { FOOD_RANGE, MAX_NAME_LENGTH, WEIGHT_RANGE } from '@/constants/limits';
import { SPECIES_IDS } from '@/constants/species';
import type { BirdRecords } from '@/types/csv';
import { shiftDay } from '@/utils/days';

/** What means something to a CSV reader, a spreadsheet or the import. */
export const awkwardPiece = fc.constantFrom(
    ...`,;|\t\n"'=+-@ .0`,
    ...[
        '\r\n',
        '""',
        'NA',
        'date',
        'weight',
        'kg',
        '2026-01-02',
        '03/04/26',
        '1,250',
        '9:30',
        'é',
        'ピー',
        '🦜',
        'שלום',
    ],
);

const typed = (maxLength: number): fc.Arbitrary<string> =>
    fc
        .string({ unit: fc.oneof(awkwardPiece, fc.string({ unit: 'grapheme', maxLength: 2 })), maxLength })
        .map((text) => text.trim());

const anyRecord = fc.record({
    date: fc.nat(11_000).map((days) => shiftDay('2026-06-15', -days)),
    weightTenths: fc.option(fc.integer(WEIGHT_RANGE), { freq: 3 }),
    condition: fc.constantFrom(null, ...CONDITIONS),
    songLevel: fc.constantFrom(null, ...SONG_LEVELS),
    foodTenths: fc.option(fc.integer(FOOD_RANGE), { freq: 2 }),
    note: typed(12),
});

export const anyBirdRecords: fc.Arbitrary<BirdRecords> = fc.record({
    name: typed(4).filter((name) => name.length > 0 && name.length <= MAX_NAME_LENGTH),
    speciesId: fc.constantFrom(null, ...SPECIES_IDS),
    records: fc
        .uniqueArray(anyRecord, { selector: ({ date }) => date, minLength: 1 })
        .map((records) => records.sort((a, b) => a.date.localeCompare(b.date))),
});
