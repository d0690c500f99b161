import { I18n } from 'i18n-js';
import * as plurals from 'make-plural';

import { RIGHT_TO_LEFT_LANGUAGES, type Language } from '@/constants/languages';
import type { TextValues, Translate } from '@/types/words';

export function getPluralCategory(language: Language, count: number): string {
    return plurals[language === 'zh-Hans' || language === 'zh-Hant' ? 'zh' : language](count);
}

export function createTranslator<Key extends string>(
    language: Language,
    texts: object,
    english: object,
): Translate<Key> {
    const i18n = new I18n({ en: english, [language]: texts }, { locale: language, enableFallback: true });
    // English, the fallback, lacks forms such as `few`.
    i18n.pluralization.register(language, (_, count) => [getPluralCategory(language, count), 'other']);

    // A Latin name inside an Arabic sentence must not reorder its neighbours.
    const [open, close] = RIGHT_TO_LEFT_LANGUAGES.includes(language) ? ['\u2068', '\u2069'] : ['', ''];
    // A single pass, so that a value such as a bird named `%{date}` is not interpolated again.
    i18n.interpolate = (_, message, values: TextValues): string =>
        message.replace(/%\{(\w+)\}(\.?)/g, (_match, name: string, period: string) => {
            const value = String(values[name]);
            // A value that ends in a period, such as "3. Jan.", replaces the period that follows the placeholder.
            return open + value + close + (value.endsWith('.') ? '' : period);
        });

    return (key, values) => i18n.t(key, values);
}
