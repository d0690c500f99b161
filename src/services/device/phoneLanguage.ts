import { getLocales } from 'expo-localization';

import type { Language } from '@/constants/languages';
import { matchLanguage } from '@/utils/language';

export function phoneLanguage(): Language {
    return matchLanguage(getLocales().map((locale) => locale.languageTag));
}
