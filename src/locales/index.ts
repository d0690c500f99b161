import { enGB } from 'date-fns/locale/en-GB';

import type { Language } from '@/constants/languages';
import type { LanguagePack } from '@/types/words';

import { createDateLocale } from './dateLocale';
import ENGLISH from './en/app.json';
import { TRANSLATIONS } from './translations';

export const ENGLISH_PACK: LanguagePack = { language: 'en', texts: ENGLISH, dateLocale: enGB };

export async function loadLanguage(language: Language): Promise<LanguagePack> {
    if (language === 'en') return ENGLISH_PACK;
    const translation = TRANSLATIONS[language];
    const [texts, dateNames] = await Promise.all([translation.app(), translation.dates()]);
    return { language, texts: texts.default, dateLocale: createDateLocale(language, dateNames.default) };
}

export async function loadGuide(language: Language): Promise<{ texts: object; english: object }> {
    const [english, translated] = await Promise.all([
        import('./en/guide.json'),
        language === 'en' ? null : TRANSLATIONS[language].guide(),
    ]);
    return { texts: (translated ?? english).default, english: english.default };
}
