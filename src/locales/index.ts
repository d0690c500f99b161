import { enGB } from 'date-fns/locale/en-GB';

import type { Language } from '@/constants/languages';
import type { LanguagePack } from '@/types/words';

import { ENGLISH } from './en';
import { TRANSLATIONS } from './translations';

export const ENGLISH_PACK: LanguagePack = { language: 'en', texts: ENGLISH, dateLocale: enGB };

export async function loadLanguage(language: Language): Promise<LanguagePack> {
    const translation = TRANSLATIONS[language];
    if (!translation) return ENGLISH_PACK;
    const [texts, dateLocale] = await Promise.all([translation.app(), translation.dates()]);
    return { language, texts: texts.default, dateLocale };
}

export async function loadGuide(language: Language): Promise<{ texts: object; english: object }> {
    const [english, translated] = await Promise.all([import('./en/guide.json'), TRANSLATIONS[language]?.guide()]);
    return { texts: (translated ?? english).default, english: english.default };
}
