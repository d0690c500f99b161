import { format } from 'date-fns/format';

import { RIGHT_TO_LEFT_LANGUAGES } from '@/constants/languages';
import ENGLISH from '@/locales/en/app.json';
import type { Day, Tenths } from '@/types/diary';
import type { WeightUnit } from '@/types/settings';
import type { DayStyle, LanguagePack, TextKey, Words } from '@/types/words';

import { dateOf } from './days';
import { createNumberFormatter, getSign } from './numberFormat';
import { createTranslator } from './translator';

export function createWords({ language, texts, dateLocale }: LanguagePack, unit: WeightUnit, today: Day): Words {
    const t = createTranslator<TextKey>(language, texts, ENGLISH);
    const number = createNumberFormatter(language);

    // In Hebrew or Arabic, this keeps a sign on its number and a counter in order.
    const leftToRight = (text: string): string =>
        RIGHT_TO_LEFT_LANGUAGES.includes(language) ? `\u2066${text}\u2069` : text;

    const formatPercent = (percent: number): string => t('units.percent', { value: number(percent, 1) });

    const grams = (tenths: Tenths): string => t('units.grams', { value: number(tenths / 10, 1) });

    const weight = (tenths: Tenths): string => {
        const wholeGrams = Math.round(tenths / 10);
        if (unit === 'g') return grams(tenths);
        if (wholeGrams >= 1000) return t('units.kilograms', { value: number(Math.round(tenths / 100) / 100, 2) });
        if (unit === 'kg') return t('units.kilograms', { value: number(wholeGrams / 1000, 3) });
        return t('units.grams', { value: number(wholeGrams) });
    };

    const day = (shown: Day, style: DayStyle = 'short'): string => {
        const needsYear = style !== 'month' && shown.slice(0, 4) !== today.slice(0, 4);
        return format(dateOf(shown), t(`formats.${needsYear ? 'full' : style}`), { locale: dateLocale });
    };

    return {
        language,
        dateLocale,
        t,
        number,
        grams,
        weight,
        day,
        signedGrams: (tenths) =>
            t('units.grams', { value: leftToRight(getSign(tenths / 10) + number(Math.abs(tenths / 10), 1)) }),
        percent: formatPercent,
        signedPercent: (percent) => leftToRight(getSign(percent) + formatPercent(Math.abs(percent))),
        outOf: (part, whole) => leftToRight(`${part} / ${whole}`),
        list: (items) => items.join(t('formats.listSeparator')),
    };
}
