import { format } from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';

import { SPECIES_IDS } from '@/constants/species';
import { dateOf, shiftDay } from '@/utils/days';
import { BLANK_ENTRY } from '@/utils/entry';
import { anyBirdRecords } from '@dev/csv/arbitraries';
import { readText } from '@dev/csv/reading';

import { writeCsv } from './writeCsv';

const record = (values) => ({ ...BLANK_ENTRY, date: '2026-04-03', ...values });
const csvOf = (values, bird = {}) => writeCsv([{ name: 'Kiwi', speciesId: null, records: [record(values)], ...bird }]);
const cellsOf = (csv) => Papa.parse(csv, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;

test('writes a byte order mark, eight columns and quoted text', () => {
    const values = { weightTenths: 12505, condition: 'good', songLevel: 'lots', note: 'Said "hi", twice\nthen slept' };
    expect(csvOf(values, { name: 'Kiwi, Jr.', speciesId: 'scarlet_macaw' })).toBe(
        '\ufeffdate,bird,species,weight_g,condition,song,food_g,note\r\n' +
            '2026-04-03,"Kiwi, Jr.",Scarlet macaw,1250.5,good,lots,,"Said ""hi"", twice\nthen slept"\r\n',
    );
});

test('no food eaten differs from no food logged', () => {
    expect(cellsOf(csvOf({ foodTenths: 0 }))[1]).toEqual(['2026-04-03', 'Kiwi', '', '', '', '', '0.0', '']);
});

test.each(['=1+1', '+2 g', '-2 g\nsince Monday', '@vet', "'=quoted", '＝1'])(
    '%j stays text, and comes back',
    (text) => {
        const csv = csvOf({ note: text }, { name: text });
        expect(cellsOf(csv)[1]).toEqual(['2026-04-03', `'${text}`, '', '', '', '', '', `'${text}`]);
        expect(readText(csv).birds).toMatchObject([{ name: text, records: [{ note: text }] }]);
    },
);

test('every species comes back', () => {
    expect(SPECIES_IDS.map((speciesId) => readText(csvOf({}, { speciesId })).birds[0].speciesId)).toEqual(SPECIES_IDS);
});

test('a file of many pieces comes back, wherever they cut its notes', () => {
    const note = 'a "b",\n'.repeat(250).trim();
    const records = Array.from({ length: 800 }, (_, day) => record({ date: shiftDay('2020-01-01', day), note }));
    const csv = csvOf({}, { records });
    expect(writeCsv(readText(csv).birds) === csv).toBe(true);
});

const resaving = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    dates: fc.constantFrom('yyyy-MM-dd', 'dd/MM/yyyy', 'M/d/yyyy', 'd.M.yy', 'yy/MM/dd', 'd-MMM-yy', 'MMMM d, yyyy'),
    numbers: fc.constantFrom('en', 'de', 'fr', 'de-CH', 'ar-EG'),
    capitals: fc.boolean(),
    title: fc.constantFrom([], [['Weights; all, so far'], []]),
});

test('an export that a spreadsheet saved again gives the same records, or a question', () => {
    const property = fc.property(anyBirdRecords, resaving, (bird, { dates, numbers, capitals, title, ...layout }) => {
        const csv = writeCsv([bird]);
        const [header, ...rows] = cellsOf(csv);
        const word = (cell) => (capitals ? cell.toUpperCase() : cell);
        const number = (cell) => cell && Number(cell).toLocaleString(numbers);
        const respell = [(day) => format(dateOf(day), dates), String, word, number, word, word, number, String];
        const body = rows.flatMap((row) => [row.map((cell, column) => respell[column](cell)), []]);

        const reading = readText(Papa.unparse([...title, header.map(word), ...body], layout));
        if (reading.open) expect(['date', 'number']).toContain(reading.open);
        else expect(writeCsv(reading.birds)).toBe(csv);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});
