/** Each language under its own name. */
export const LANGUAGE_NAMES = {
    id: 'Bahasa Indonesia',
    ms: 'Bahasa Melayu',
    ca: 'Català',
    cs: 'Čeština',
    da: 'Dansk',
    de: 'Deutsch',
    en: 'English',
    es: 'Español',
    fr: 'Français',
    hr: 'Hrvatski',
    it: 'Italiano',
    hu: 'Magyar',
    nl: 'Nederlands',
    nb: 'Norsk bokmål',
    pl: 'Polski',
    pt: 'Português',
    ro: 'Română',
    sk: 'Slovenčina',
    fi: 'Suomi',
    sv: 'Svenska',
    vi: 'Tiếng Việt',
    tr: 'Türkçe',
    el: 'Ελληνικά',
    ru: 'Русский',
    uk: 'Українська',
    he: 'עברית',
    ar: 'العربية',
    hi: 'हिन्दी',
    th: 'ไทย',
    ko: '한국어',
    ja: '日本語',
    'zh-Hans': '简体中文',
    'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const RIGHT_TO_LEFT_LANGUAGES: readonly Language[] = ['ar', 'he'];
/** Geologica has Latin, Greek and Cyrillic only. */
export const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ar', 'he', 'hi', 'ja', 'ko', 'th', 'zh-Hans', 'zh-Hant'];
