import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'date-fns/format';

import { LANGUAGES } from '@/constants/languages';
import { getPluralCategory } from '@/utils/translator';
import { getDateFnsLocale } from '@dev/tools/buildDateNames';

import { loadLanguage } from '.';

const COUNTS = Array.from({ length: 1000 }, (_, count) => count);

const isPlural = (value) => typeof value === 'object' && 'one' in value && 'other' in value;
const findUniqueMatches = (pattern, text) => [...new Set(text.match(pattern))].sort();
const findPlaceholders = (text) => findUniqueMatches(/%\{\w*\}?/g, text);
const readJson = (language, name) => JSON.parse(readFileSync(join(__dirname, language, `${name}.json`), 'utf8'));

/** Returns [dotted key, value] pairs. `englishTree` determines which objects are plural sets, which stay whole. */
function flattenMessages(tree, englishTree, prefix) {
    return Object.entries(tree).flatMap(([name, value]) => {
        const isLeaf = typeof value === 'string' || !englishTree[name] || isPlural(englishTree[name]);
        return isLeaf ? [[prefix + name, value]] : flattenMessages(value, englishTree[name], `${prefix}${name}.`);
    });
}

function readMessages(language) {
    return Object.fromEntries(
        ['app', 'guide'].flatMap((name) => flattenMessages(readJson(language, name), readJson('en', name), `${name}:`)),
    );
}

const english = readMessages('en');

/** Returns one item per translated string, with its plural category and its English source. */
function listStrings(messages) {
    return Object.entries(messages).flatMap(([key, value]) => {
        const source = english[key].other ?? english[key];
        const textByCategory = typeof value === 'string' ? { other: value } : value;
        return Object.entries(textByCategory).map(([category, text]) => ({ key, category, text, source }));
    });
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('[%s]', (language) => {
    let messages;
    beforeAll(() => {
        messages = readMessages(language);
    });

    const listGuideStrings = () => listStrings(messages).filter(({ key }) => key.startsWith('guide:'));

    test('has exactly the keys of English', () => {
        expect(Object.keys(messages).sort()).toEqual(Object.keys(english).sort());
    });

    test('has its own plural categories wherever English has a plural', () => {
        const categories = [...new Set(['other', ...COUNTS.map((count) => getPluralCategory(language, count))])].sort();
        const expected = Object.keys(english)
            .filter((key) => isPlural(english[key]))
            .map((key) => [key, categories]);
        const actual = Object.entries(messages)
            .filter(([, value]) => typeof value !== 'string')
            .map(([key, value]) => [key, Object.keys(value).sort()]);
        expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
    });

    test('has the placeholders of English', () => {
        // A category that covers exactly one number, such as the Arabic dual, may spell it out and omit %{count}.
        const singleNumberCategories = ['zero', 'one', 'two'].filter(
            (category) => COUNTS.filter((count) => getPluralCategory(language, count) === category).length === 1,
        );
        const mismatches = listStrings(messages).filter(({ category, text, source }) => {
            const isRequired = (name) => name !== '%{count}' || !singleNumberCategories.includes(category);
            const actual = findPlaceholders(text).filter(isRequired);
            const expected = findPlaceholders(source).filter(isRequired);
            return actual.join() !== expected.join();
        });
        expect(mismatches).toEqual([]);
    });

    test('has no empty string', () => {
        expect(listStrings(messages).filter(({ text }) => !text.trim())).toEqual([]);
    });

    test('has no untranslated sentence', () => {
        const isSentence = (text) => findUniqueMatches(/[a-z]{3,}/g, text.replace(/%\{\w+\}/g, '')).length >= 3;
        expect(listStrings(messages).filter(({ text, source }) => text === source && isSentence(source))).toEqual([]);
    });

    test('has every bullet point of the guide', () => {
        const countLines = (text) => text.split('\n').length;
        expect(listGuideStrings().filter(({ text, source }) => countLines(text) !== countLines(source))).toEqual([]);
    });

    test('has every number of the guide', () => {
        const incomplete = listGuideStrings().filter(({ text, source }) => {
            const numbers = findUniqueMatches(/\d+/g, text);
            return findUniqueMatches(/\d+/g, source).some((number) => !numbers.includes(number));
        });
        expect(incomplete).toEqual([]);
    });

    test('has distinct labels within species, conditions, song levels and advice', () => {
        for (const group of ['species', 'condition', 'song', 'warnings.advice']) {
            const keys = Object.keys(messages).filter((key) => key.startsWith(`app:${group}.`));
            const labels = keys.map((key) => messages[key]);
            expect(labels).toEqual([...new Set(labels)]);
        }
    });

    test('formats dates as the complete date-fns locale does', async () => {
        const { dateLocale } = await loadLanguage(language);
        const datePatterns = ['short', 'weekday', 'full', 'month'].map((style) => messages[`app:formats.${style}`]);
        const pattern = [...datePatterns, 'cccccc', 'h:mm a'].join(' | ');
        const dates = Array.from({ length: 12 }, (_, month) => new Date(2026, month, 1, month * 2));
        const formatDates = (locale) => dates.map((date) => format(date, pattern, { locale }));
        expect(formatDates(dateLocale)).toEqual(formatDates(getDateFnsLocale(language)));
    });

    test('has date patterns with the day and the Gregorian year where English has them', () => {
        const findDayAndYear = (style) =>
            findUniqueMatches(/2026|17/g, format(new Date(2026, 2, 17), messages[`app:formats.${style}`]));
        expect(findDayAndYear('short')).toEqual(['17']);
        expect(findDayAndYear('weekday')).toEqual(['17']);
        expect(findDayAndYear('full')).toEqual(['17', '2026']);
        expect(findDayAndYear('month')).toEqual(['2026']);
    });
});
