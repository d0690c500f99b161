import { LANGUAGES, type Language } from '@/constants/languages';

/** Older codes that phones still report. */
const ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };

function languageOf(tag: string): Language | undefined {
    const [base = '', ...rest] = tag.toLowerCase().split(/[-_]/);
    if (base !== 'zh') return ALIASES[base] ?? LANGUAGES.find((language) => language === base);
    const traditional = !rest.includes('hans') && rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
    return traditional ? 'zh-Hant' : 'zh-Hans';
}

/** The first of the phone's preferred languages that the app speaks. */
export function matchLanguage(preferredTags: string[]): Language {
    return preferredTags.map(languageOf).find(Boolean) ?? 'en';
}
