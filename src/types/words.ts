import type { Locale } from 'date-fns';

import type { Language } from '@/constants/languages';
import type ENGLISH from '@/locales/en/app.json';

import type { Day, Tenths } from './diary';

/** The dotted path of every string, or set of plural forms, in a language file. */
export type KeysOf<Texts> = {
    [Key in keyof Texts & string]: Texts[Key] extends string | { one: string; other: string }
        ? Key
        : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<typeof ENGLISH>;
export type TextValues = Record<string, string | number>;
export type Translate<Key extends string = TextKey> = (key: Key, values?: TextValues) => string;

/** `short` (3 May) and `weekday` (Sun 3 May) gain the year outside the current one. */
export type DayStyle = 'short' | 'weekday' | 'full' | 'month';

interface MonthAndWeekdayNames {
    months: Record<'abbreviated' | 'wide', string[]>;
    /** Index 0 is Sunday. */
    weekdays: Record<'short' | 'abbreviated' | 'wide', string[]>;
}

/** The content of a language's dates.json. */
export interface DateNames {
    weekStartsOn: number;
    am: string;
    pm: string;
    /** The forms used inside a date, such as the genitive in Russian. */
    formatting: MonthAndWeekdayNames;
    standalone: MonthAndWeekdayNames;
}

export interface LanguagePack {
    language: Language;
    texts: object;
    dateLocale: Locale;
}

/** Everything that turns a value into text for the keeper. */
export interface Words {
    language: Language;
    dateLocale: Locale;
    t: Translate;
    number: (value: number, decimals?: number) => string;
    /** In the keeper's display unit. */
    weight: (tenths: Tenths) => string;
    /** Always grams, with tenths. */
    grams: (tenths: Tenths) => string;
    signedGrams: (tenths: Tenths) => string;
    percent: (percent: number) => string;
    signedPercent: (percent: number) => string;
    day: (day: Day, style?: DayStyle) => string;
    /** A counter, such as `12 / 2000`. */
    outOf: (part: number, whole: number) => string;
    list: (items: string[]) => string;
}
