import { de } from 'date-fns/locale/de';

import { ENGLISH_PACK, loadLanguage } from '@/locales';

import { matchLanguage } from './language';
import { foldText } from './text';
import { createWords } from './words';

const wordsIn = (unit, pack = ENGLISH_PACK) => createWords(pack, unit, '2026-05-10');

test.each([
    ['auto', 954, '95 g'],
    ['auto', 9994, '999 g'],
    ['auto', 9996, '1.00 kg'],
    ['auto', 12500, '1.25 kg'],
    ['auto', 12550, '1.26 kg'],
    ['auto', 10050, '1.01 kg'],
    ['g', 950, '95.0 g'],
    ['g', 12543, '1254.3 g'],
    ['kg', 354, '0.035 kg'],
    ['kg', 12543, '1.25 kg'],
])('%s shows %d tenths as %s', (unit, tenths, shown) => {
    expect(wordsIn(unit).weight(tenths)).toBe(shown);
});

test('a change keeps its tenths and its sign', () => {
    const { signedGrams, signedPercent } = wordsIn('kg');
    expect([-9, 80, 0].map(signedGrams)).toEqual(['−0.9 g', '+8.0 g', '±0.0 g']);
    expect(signedPercent(-5.84)).toBe('−5.8%');
});

test.each([
    [6.25, '6.3%'],
    [5.05, '5.1%'],
])('the tie %d rounds up to %s', (percent, expected) => {
    expect(wordsIn('auto').percent(percent)).toBe(expected);
});

test('Arabic numbers use Western digits and a decimal point', async () => {
    expect(wordsIn('auto', await loadLanguage('ar')).number(35.5, 1)).toBe('35.5');
});

test('in Turkish the sign precedes the percent symbol', async () => {
    expect(wordsIn('auto', await loadLanguage('tr')).signedPercent(-5)).toBe('−%5,0');
});

test('a day gains its year outside the current one', () => {
    const { day } = wordsIn('auto');
    expect([day('2026-05-03'), day('2026-05-03', 'weekday'), day('2025-05-03')]).toEqual([
        '3 May',
        'Sun 3 May',
        '3 May 2025',
    ]);
});

test('a name that looks like a placeholder stays as typed', () => {
    const values = { name: '%{day} $& {{weight}}', weight: '9 g', day: '3 May' };
    expect(wordsIn('auto').t('grams.slipMessage', values)).toBe('%{day} $& {{weight}} weighed 9 g on 3 May.');
});

test('a value that ends in a period does not double the period of the sentence', () => {
    const values = { name: 'Pip', day: '3. Jan.' };
    expect(wordsIn('auto').t('warnings.noFood', values)).toBe('Pip ate nothing on 3. Jan.');
});

test('a missing string falls back to English, while numbers and dates follow the language', () => {
    const { t, grams, day } = wordsIn('auto', {
        language: 'de',
        texts: { common: { save: 'Sichern' } },
        dateLocale: de,
    });
    expect([t('common.save'), t('common.back'), grams(12505), day('2026-05-03')]).toEqual([
        'Sichern',
        'Back',
        '1250,5 g',
        '3 Mai',
    ]);
});

test('in Hebrew a sign stays on its number and a counter in order', () => {
    const { signedGrams, outOf } = wordsIn('auto', { ...ENGLISH_PACK, language: 'he' });
    expect(signedGrams(-25)).toContain('\u2066−2.5\u2069');
    expect(outOf(12, 2000)).toBe('\u206612 / 2000\u2069');
});

test.each([
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hant-HK'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh-CN'], 'zh-Hans'],
    [['pt-BR'], 'pt'],
    [['no'], 'nb'],
    [['nn-NO'], 'nb'],
    [['iw_IL'], 'he'],
    [['is-IS', 'da-DK'], 'da'],
    [['is-IS'], 'en'],
    [[], 'en'],
])('a phone set to %j gets %s', (tags, language) => {
    expect(matchLanguage(tags)).toBe(language);
});

test.each([
    ['Très CALME', 'tres calme'],
    ['ЛИНЬКА', 'линька'],
    ['Füße', 'FUSSE'],
    ['ΉΣΥΧΟΣ', 'ησυχος'],
    ['İLAÇ', 'ilac'],
    ['ｲﾝｺ', 'インコ'],
    ['Fischer’s', "fischer's"],
])('%s is found by %s', (text, query) => {
    expect(foldText(text)).toBe(foldText(query));
});

test('marks that make another letter are kept', () => {
    expect(foldText('パン')).not.toBe(foldText('ハン'));
});
