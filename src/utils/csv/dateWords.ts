import type { Day as Weekday, Locale, Month } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';

import { DATE_FILLER_WORDS } from '@/constants/logWords';
import { foldText } from '@/utils/text';

import { wordSet } from './vocabulary';

export interface DateWords {
    /** From 1 for January. */
    months: Map<string, number>;
    /** Weekdays and joining words. */
    fillers: Set<string>;
}

const FORMS = (['wide', 'abbreviated'] as const).flatMap((width) =>
    (['formatting', 'standalone'] as const).map((context) => ({ width, context })),
);

const plain = (name: string): string => foldText(name).replace(/\./g, '');

/** The words of dates in English and in the app's language, folded. */
export function dateWordsOf(locale: Locale): DateWords {
    const months = new Map([['SEPT', 9]]);
    const fillers = wordSet(DATE_FILLER_WORDS);
    for (const { localize } of [enGB, locale]) {
        for (const form of FORMS) {
            for (let month = 0; month < 12; month++) months.set(plain(localize.month(month as Month, form)), month + 1);
            for (let weekday = 0; weekday < 7; weekday++) fillers.add(plain(localize.day(weekday as Weekday, form)));
        }
    }
    return { months, fillers };
}
