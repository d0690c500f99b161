// npm run date-names: extracts each language's month and weekday names from date-fns into src/locales/<code>/dates.json.
// A complete date-fns locale also holds parsers and relative-time strings, which the app never uses.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Day as Weekday, Locale, Month } from 'date-fns';
import * as dateFnsLocales from 'date-fns/locale';

import { LANGUAGES, type Language } from '@/constants/languages';
import type { DateNames } from '@/types/words';

import { ROOT } from '../scripts/paths';

const LOCALE_CODES: Partial<Record<Language, string>> = {
    en: 'en-GB',
    pt: 'pt-BR',
    'zh-Hans': 'zh-CN',
    'zh-Hant': 'zh-TW',
};

export function getDateFnsLocale(language: Language): Locale {
    const code = LOCALE_CODES[language] ?? language;
    const locale = Object.values(dateFnsLocales).find((candidate) => candidate.code === code);
    if (!locale) throw new Error(`date-fns has no locale with code "${code}"`);
    return locale;
}

function extractDateNames({ localize, options }: Locale): DateNames {
    const listMonths = (width: 'abbreviated' | 'wide', context: 'formatting' | 'standalone'): string[] =>
        Array.from({ length: 12 }, (_, month) => localize.month(month as Month, { width, context }));
    const listWeekdays = (width: 'short' | 'abbreviated' | 'wide', context: 'formatting' | 'standalone'): string[] =>
        Array.from({ length: 7 }, (_, weekday) => localize.day(weekday as Weekday, { width, context }));
    const extractContext = (context: 'formatting' | 'standalone'): DateNames['formatting'] => ({
        months: { abbreviated: listMonths('abbreviated', context), wide: listMonths('wide', context) },
        weekdays: {
            short: listWeekdays('short', context),
            abbreviated: listWeekdays('abbreviated', context),
            wide: listWeekdays('wide', context),
        },
    });
    const dayPeriodOptions = { width: 'abbreviated', context: 'formatting' } as const;
    return {
        weekStartsOn: options?.weekStartsOn ?? 1,
        am: localize.dayPeriod('am', dayPeriodOptions),
        pm: localize.dayPeriod('pm', dayPeriodOptions),
        formatting: extractContext('formatting'),
        standalone: extractContext('standalone'),
    };
}

if (require.main === module) {
    for (const language of LANGUAGES.filter((code) => code !== 'en')) {
        const names = extractDateNames(getDateFnsLocale(language));
        writeFileSync(join(ROOT, 'src/locales', language, 'dates.json'), `${JSON.stringify(names)}\n`);
    }
}
