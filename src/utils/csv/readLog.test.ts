import { fr } from 'date-fns/locale/fr';

import { bytesOf, LOG_CONTEXT, readText, weightsOf } from '@dev/csv/reading';

import { withRole } from './columnRoles';
import { describeRefusal, describeSkip } from './logMessages';
import { openLog } from './openLog';
import { checkLogSize } from './refusal';

const dated = (...dates) => `date;weight\n${dates.map((date) => `${date};35`).join('\n')}`;
const weighed = (heading, ...weights) =>
    `date;${heading}\n${weights.map((weight, index) => `2026-05-0${index + 1};${weight}`).join('\n')}`;
const records = (...args) => readText(...args).birds.flatMap((bird) => bird.records);
const days = (...args) => records(...args).map(({ date }) => date);
const grams = (...args) => records(...args).map(({ weightTenths }) => weightTenths / 10);
const skips = (...args) => readText(...args).skipped.map((row) => describeSkip(row, LOG_CONTEXT.t));

function refusal(content) {
    try {
        openLog(typeof content === 'string' ? bytesOf(content) : content, 'log.csv', LOG_CONTEXT);
    } catch (error) {
        return describeRefusal(error, LOG_CONTEXT.t);
    }
}

describe('layouts', () => {
    test.each([
        ['semicolons and decimal commas', 'Datum;Gewicht\n13.05.2026;41,5\n02.06.2026;42'],
        ['a title over decimal commas', 'Log, 2026\n\nfecha;peso\n13/05/2026;41,5\n02/06/2026;42,0'],
        ['tabs, a byte order mark and month names', '\ufeffDATE\tWeight(in g)\r\n13-May-26\t41.5\r\n2-Jun-26\t42'],
        ['a line that names the separator', 'sep=|\rdate|weightG\r2026-05-13|41.5\r\n2026-06-02|42\n'],
        ['no headings', '13/05/2026;41,5\n02/06/2026;42'],
        ['index and change columns', ',日齢,測定日,体重（ｇ）,前日比\n0,90,2026/5/13,41.5,0\n1,110,2026/6/2,42,0.5'],
        ['a row of units', 'date,weight\nyyyy-mm-dd,kg\n2026-05-13,0.0415\n2026-06-02,0.042'],
        ['the unit in the title', 'Weights in ounces\ndate,weight\n2026-05-13,1.4639\n2026-06-02,1.4815'],
        ['two units side by side', 'Date,Grams,Ounces\n2026-05-13,41.5,1.5\n2026-06-02,42,1.5'],
        ['a target beside the weight', 'Day,Date,Target weight,Weight\n1,2026-05-13,40,41.5\n2,2026-06-02,40,42'],
        ['a hatch date on every row', 'Hatched,When,Weight\n2024-01-01,2026-05-13,41.5\n2024-01-01,2026-06-02,42'],
        ['headings sorted to the bottom', '2026-05-13,41.5\n2026-06-02,42\ndate,weight'],
        ['empty rows and columns', ',,,\n,date,weight,\n,2026-05-13,41.5,\n  \n,2026-06-02,42,\n,,,'],
        ['a food column that holds no amounts', 'date,weight,food\n2026-05-13,41.5,millet\n2026-06-02,42,pellets'],
    ])('reads %s', (_, text) => {
        const reading = readText(text);
        expect(weightsOf(reading)).toEqual(['log 2026-05-13 41.5', 'log 2026-06-02 42']);
        expect(reading).toMatchObject({ open: null, skipped: [] });
    });

    test.each([
        'Our flock,,\n,,\nDate,Max,Mr. Blue\n',
        ',Max,Mr. Blue\n',
        'Date,Max’s weight (g),Mr. Blue weight\n',
        'Date,Weight (g),\n,Max,Mr. Blue\n',
        ',Max,Mr. Blue\nDate,Weight,Weight\n',
    ])('reads a column for each bird under %j', (head) => {
        const reading = readText(`${head}2026-05-13,41.5,\n2026-05-14,42,90`);
        expect(weightsOf(reading)).toEqual(['Max 2026-05-13 41.5', 'Max 2026-05-14 42', 'Mr. Blue 2026-05-14 90']);
        expect(reading.skipped).toEqual([]);
    });

    test('takes neither an average nor food for a bird', () => {
        expect(weightsOf(readText('Date,Oz (g),Oz food,Bo,Average\n2026-05-13,40,8,90,65'))).toEqual([
            'Oz 2026-05-13 40',
            'Bo 2026-05-13 90',
        ]);
    });

    test.each(['2026-05-13,40,43', 'Date,Morning,Evening\n2026-05-13,40,43'])(
        'asks which column to take of %j',
        (text) => {
            expect(readText(text).open).toBe('columns');
            expect(grams(text, { roles: ['date', null, 'weight'] })).toEqual([43]);
        },
    );

    test('a role moves to the column that is given it, and a bird column allows one weight column', () => {
        expect(withRole(['date', null, 'weight'], 1, 'date')).toEqual([null, 'date', 'weight']);
        expect(withRole(['date', null, 'weight'], 1, 'weight')).toEqual(['date', 'weight', 'weight']);
        expect(withRole(['date', 'bird', 'weight', null], 3, 'weight')).toEqual(['date', 'bird', null, 'weight']);
    });
});

describe('dates', () => {
    test.each([
        ...['2026-04-03', '2026/4/3', '20260403', '2026年4月3日(Fri)', '2026. 4. 3.', '٢٠٢٦-٠٤-٠٣', '2569-04-03'],
        ...['3 Apr 2026', '3-APR-26', 'Friday, April 3rd, 2026', '46115', '46115.99'],
        ...['2026-04-03T23:30:00.000-08:00', '2026-04-03T00:10:00Z', 'Apr 3, 2026 11:05\u202fPM'],
    ])('%s is 3 April', (date) => expect(days(dated(date))).toEqual(['2026-04-03']));

    test('month names are also read in the language of the app', () => {
        expect(days(dated('3 févr. 2026', 'mardi 3 mars 2026'), {}, { dateLocale: fr })).toEqual([
            '2026-02-03',
            '2026-03-03',
        ]);
    });

    test('one telling date anywhere settles the order', () => {
        expect(days(dated('03/04/2026', '13/04/2026'))).toEqual(['2026-04-03', '2026-04-13']);
        expect(days(dated('03/04/2026', '04/13/2026'))).toEqual(['2026-03-04', '2026-04-13']);
        expect(days(dated('04/04/2026', '05/05/2026'))).toEqual(['2026-04-04', '2026-05-05']);
    });

    test('without one, or with both kinds, it is asked', () => {
        const options = [
            { style: 'dayFirst', value: '2026-04-03' },
            { style: 'monthFirst', value: '2026-03-04' },
        ];
        for (const text of [dated('01/01/2026', '03/04/2026'), dated('13/01/2026', '01/14/2026', '03/04/2026')]) {
            expect(readText(text)).toMatchObject({
                open: 'date',
                birds: [],
                dateDoubt: { text: '03/04/2026', options },
            });
            expect(days(text, { dateOrder: 'monthFirst' })).toContain('2026-03-04');
        }
    });

    test('a short year may also come first', () => {
        expect(readText(dated('26/5/16')).dateDoubt.options.map(({ value }) => value)).toEqual([
            '2016-05-26',
            '2026-05-16',
        ]);
    });
});

describe('numbers', () => {
    test.each([
        ['weight', ['35,5', '35.5', '٣٥٫٥', '３５．５', '35.5 g', '3.55E+01'], Array(6).fill(35.5)],
        ['weight', ['1,250', '1,248.5'], [1250, 1248.5]],
        ['weight', ['1.250', '998,5', '1\u00a0248,5'], [1250, 998.5, 1248.5]],
        ['weight (kg)', ['1,250', '980 g'], [1250, 980]],
        ['Weight, lbs', ['2.5'], [1134]],
        ['weight', ['3.3 oz', '3.2oz.'], [93.6, 90.7]],
    ])('%s: %j', (heading, cells, expected) => expect(grams(weighed(heading, ...cells))).toEqual(expected));

    test('asks about a mark that could be thousands or decimals', () => {
        const text = weighed('weight_g', '1,250', '990');
        expect(readText(text)).toMatchObject({ open: 'number', birds: [], numberDoubt: { text: '1,250' } });
        expect(grams(text, { decimalMark: '.' })).toEqual([1250, 990]);
    });

    test('asks for the unit of weights that are too light for grams', () => {
        expect(readText(weighed('weight', '1.12', '1.13')).open).toBe('unit');
        expect(grams(weighed('weight', '1.12'), { unit: 'kg' })).toEqual([1120]);
        expect(grams(weighed('weight (g)', '1.5'))).toEqual([1.5]);
    });
});

describe('skipped rows', () => {
    test('a file that was cut off does not turn 95.0 g into 9 g', () => {
        const text = 'date,weight,note\n2026-05-01,95.0,\n2026-05-02,9';
        expect(grams(text)).toEqual([95]);
        expect(skips(text)).toEqual(['Row 3: the file seems to be cut off here.']);
        expect(grams('date,weight,note\n2026-05-01,95\n2026-05-02,94')).toEqual([95, 94]);
    });

    test('each is listed with its reason, and the others are read', () => {
        const text = [
            'date,bird,weight,condition,note',
            ',Pip,,good,undated',
            '2026-02-30,Pip,35,,',
            '2026-06-16,Pip,35,,',
            '2026-05-01,Pip,about 35,,',
            '2026-05-02,Pip,0,good,',
            '2026-05-03,Pip,35,perky,',
            '2026-05-04,,35,,',
            `2026-05-05,Pip,35,,${'a'.repeat(2001)}`,
            '2026-05-06,Pip,35,5,,',
            '2026-05-07,Pip,NA,,',
            `2026-05-08,Pip,35,fair,${'🦜'.repeat(2000)}`,
        ].join('\n');
        expect(days(text)).toEqual(['2026-05-08']);
        expect(skips(text)).toEqual([
            'Row 2: there is no date.',
            'Row 3: “2026-02-30” isn’t a full, valid date.',
            'Row 4: “2026-06-16” is in the future.',
            'Row 5: “about 35” isn’t valid in its column.',
            'Row 6: “0” is too small or too large.',
            'Row 7: “perky” isn’t valid in its column.',
            'Row 8: the bird needs a name of up to 40 characters.',
            'Row 9: the note has over 2000 characters.',
            'Row 10: there are more cells than columns.',
            'Row 11: there is no weight.',
        ]);
    });

    test.each([
        'date,weight\n5/13/2026 1:00 PM,43\n5/13/2026 9:37 AM,40',
        'date,time,weight\n2026-05-13,18:00,43\n2026-05-13,7:05,40',
        'date,weight\n46155.75,43\n46155.3,40',
        'date,weight\n2026-05-13,43\n2026-05-13,40\n2026-05-12,41',
        'date,weight,note\n2026-05-13,,asleep\n2026-05-13,40,',
    ])('the day’s first weighing stands in %j', (text) => {
        expect(grams(text).at(-1)).toBe(40);
        expect(skips(text)).toEqual(['Row 2: a repeat of 2026-05-13. The day’s first weighing is used.']);
    });
});

describe('whose records they are', () => {
    const pip = { id: 'p', name: 'Pip', speciesId: 'budgerigar' };
    const kiwi = { id: 'k', name: 'Kiwi', speciesId: null };
    const targets = (text, birds) => readText(text, {}, { birds }).sources.map(({ target }) => target);

    test('a known name goes to its bird in any letter case, and another to a new bird', () => {
        expect(targets('date,PIP,Sol\n2026-05-01,35,90', [kiwi, pip])).toEqual([{ birdId: 'p' }, 'new']);
    });

    test('a log without a name goes to the only bird, and is asked about among several', () => {
        expect(targets(weighed('weight', 35), [kiwi])).toEqual([{ birdId: 'k' }]);
        expect(readText(weighed('weight', 35), {}, { birds: [kiwi, pip] }).open).toBe('bird');
    });

    test('namesakes are told apart by species, or asked about', () => {
        const birds = [{ ...pip, id: 'c', speciesId: 'canary' }, pip];
        expect(targets('date,bird,species,weight\n2026-05-01,Pip,Budgerigar,35', birds)).toEqual([{ birdId: 'p' }]);
        expect(targets('date,bird,weight\n2026-05-01,Pip,35', birds)).toEqual([null]);
    });

    test('two names sent to one bird still give it one record a day', () => {
        const choices = { targets: [{ name: 'Pipp', target: { birdId: 'p' } }] };
        const reading = readText('date,Pip,Pipp\n2026-05-01,35,36\n2026-05-02,,37', choices, { birds: [pip] });
        expect(weightsOf(reading)).toEqual(['Pip 2026-05-01 35', 'Pip 2026-05-02 37']);
        expect(reading.skipped).toHaveLength(1);
    });
});

describe('refusals', () => {
    test.each([
        ['Latin-1', Buffer.from('date,weight,note\n2026-05-01,35,très calme', 'latin1'), /CSV UTF-8/],
        ['UTF-16', Buffer.from('\ufeffdate,weight\n2026-05-01,35', 'utf16le'), /CSV UTF-8/],
        ['an empty file', '', /No records/],
        ['headings alone', 'date,weight\n', /No records/],
        ['a quote that swallows rows', 'date,weight,note\n2026-05-01,35,"Hi" he said\n2026-05-02,35,', /Row 2 .* quot/],
        ['stacked tables', 'Pip\ndate,weight\n2026-05-01,35\nSol\ndate,weight\n2026-05-02,90', /table starts in row 5/],
        ['tables side by side', 'date,Pip,date,Sol\n2026-05-01,35,2026-05-09,90', /second table/],
        ['too many lines', '\n'.repeat(1_000_001), /too large/],
        ['too many columns', `date${',a'.repeat(200)}`, /too large/],
    ])('%s', (_, content, message) => expect(refusal(content)).toMatch(message));

    test('too many bytes or birds', () => {
        expect(() => checkLogSize(100_000_001)).toThrow('size');
        const rows = Array.from({ length: 201 }, (_, bird) => `2026-05-01,bird ${bird},35`);
        expect(readText(`date,bird,weight\n${rows.join('\n')}`)).toMatchObject({ open: 'size', birds: [] });
    });
});
