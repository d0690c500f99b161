import { I18n } from 'i18n-js';
import * as plurals from 'make-plural';

import { RIGHT_TO_LEFT_LANGUAGES, type Language } from '@/constants/languages';
import type { TextValues, Translate } from '@/types/words';

export function pluralFormOf(language: Language, count: number): string {
    return plurals[language === 'zh-Hans' || language === 'zh-Hant' ? 'zh' : language](count);
}

export function createTranslator<Key extends string>(
    language: Language,
    texts: object,
    english: object,
): Translate<Key> {
    const i18n = new I18n({ en: english, [language]: texts }, { locale: language, enableFallback: true });
    // English, the fallback, lacks forms such as `few`.
    i18n.pluralization.register(language, (_, count) => [pluralFormOf(language, count), 'other']);

    // A Latin name inside an Arabic sentence must not reorder its neighbours.
    const [open, close] = RIGHT_TO_LEFT_LANGUAGES.includes(language) ? ['\u2068', '\u2069'] : ['', ''];
    // One pass, so that a bird named `%{date}` keeps its name.
    i18n.interpolate = (_, message, values: TextValues): string =>
        message.replace(/%\{(\w+)\}/g, (_match, name: string) => `${open}${values[name]}${close}`);

    return (key, values) => i18n.t(key, values);
}
