import type { Locale } from 'date-fns';

import type { Language } from '@/constants/languages';

interface Translation {
    app: () => Promise<{ default: object }>;
    guide: () => Promise<{ default: object }>;
    dates: () => Promise<Locale>;
}

/** Each file is loaded when it is first needed. The bundler has to see every path written out. */
export const TRANSLATIONS: Record<Exclude<Language, 'en'>, Translation> = {
    ar: {
        app: () => import('./ar/app.json'),
        guide: () => import('./ar/guide.json'),
        dates: async () => (await import('date-fns/locale/ar')).ar,
    },
    ca: {
        app: () => import('./ca/app.json'),
        guide: () => import('./ca/guide.json'),
        dates: async () => (await import('date-fns/locale/ca')).ca,
    },
    cs: {
        app: () => import('./cs/app.json'),
        guide: () => import('./cs/guide.json'),
        dates: async () => (await import('date-fns/locale/cs')).cs,
    },
    da: {
        app: () => import('./da/app.json'),
        guide: () => import('./da/guide.json'),
        dates: async () => (await import('date-fns/locale/da')).da,
    },
    de: {
        app: () => import('./de/app.json'),
        guide: () => import('./de/guide.json'),
        dates: async () => (await import('date-fns/locale/de')).de,
    },
    el: {
        app: () => import('./el/app.json'),
        guide: () => import('./el/guide.json'),
        dates: async () => (await import('date-fns/locale/el')).el,
    },
    es: {
        app: () => import('./es/app.json'),
        guide: () => import('./es/guide.json'),
        dates: async () => (await import('date-fns/locale/es')).es,
    },
    fi: {
        app: () => import('./fi/app.json'),
        guide: () => import('./fi/guide.json'),
        dates: async () => (await import('date-fns/locale/fi')).fi,
    },
    fr: {
        app: () => import('./fr/app.json'),
        guide: () => import('./fr/guide.json'),
        dates: async () => (await import('date-fns/locale/fr')).fr,
    },
    he: {
        app: () => import('./he/app.json'),
        guide: () => import('./he/guide.json'),
        dates: async () => (await import('date-fns/locale/he')).he,
    },
    hi: {
        app: () => import('./hi/app.json'),
        guide: () => import('./hi/guide.json'),
        dates: async () => (await import('date-fns/locale/hi')).hi,
    },
    hr: {
        app: () => import('./hr/app.json'),
        guide: () => import('./hr/guide.json'),
        dates: async () => (await import('date-fns/locale/hr')).hr,
    },
    hu: {
        app: () => import('./hu/app.json'),
        guide: () => import('./hu/guide.json'),
        dates: async () => (await import('date-fns/locale/hu')).hu,
    },
    id: {
        app: () => import('./id/app.json'),
        guide: () => import('./id/guide.json'),
        dates: async () => (await import('date-fns/locale/id')).id,
    },
    it: {
        app: () => import('./it/app.json'),
        guide: () => import('./it/guide.json'),
        dates: async () => (await import('date-fns/locale/it')).it,
    },
    ja: {
        app: () => import('./ja/app.json'),
        guide: () => import('./ja/guide.json'),
        dates: async () => (await import('date-fns/locale/ja')).ja,
    },
    ko: {
        app: () => import('./ko/app.json'),
        guide: () => import('./ko/guide.json'),
        dates: async () => (await import('date-fns/locale/ko')).ko,
    },
    ms: {
        app: () => import('./ms/app.json'),
        guide: () => import('./ms/guide.json'),
        dates: async () => (await import('date-fns/locale/ms')).ms,
    },
    nb: {
        app: () => import('./nb/app.json'),
        guide: () => import('./nb/guide.json'),
        dates: async () => (await import('date-fns/locale/nb')).nb,
    },
    nl: {
        app: () => import('./nl/app.json'),
        guide: () => import('./nl/guide.json'),
        dates: async () => (await import('date-fns/locale/nl')).nl,
    },
    pl: {
        app: () => import('./pl/app.json'),
        guide: () => import('./pl/guide.json'),
        dates: async () => (await import('date-fns/locale/pl')).pl,
    },
    pt: {
        app: () => import('./pt/app.json'),
        guide: () => import('./pt/guide.json'),
        dates: async () => (await import('date-fns/locale/pt-BR')).ptBR,
    },
    ro: {
        app: () => import('./ro/app.json'),
        guide: () => import('./ro/guide.json'),
        dates: async () => (await import('date-fns/locale/ro')).ro,
    },
    ru: {
        app: () => import('./ru/app.json'),
        guide: () => import('./ru/guide.json'),
        dates: async () => (await import('date-fns/locale/ru')).ru,
    },
    sk: {
        app: () => import('./sk/app.json'),
        guide: () => import('./sk/guide.json'),
        dates: async () => (await import('date-fns/locale/sk')).sk,
    },
    sv: {
        app: () => import('./sv/app.json'),
        guide: () => import('./sv/guide.json'),
        dates: async () => (await import('date-fns/locale/sv')).sv,
    },
    th: {
        app: () => import('./th/app.json'),
        guide: () => import('./th/guide.json'),
        dates: async () => (await import('date-fns/locale/th')).th,
    },
    tr: {
        app: () => import('./tr/app.json'),
        guide: () => import('./tr/guide.json'),
        dates: async () => (await import('date-fns/locale/tr')).tr,
    },
    uk: {
        app: () => import('./uk/app.json'),
        guide: () => import('./uk/guide.json'),
        dates: async () => (await import('date-fns/locale/uk')).uk,
    },
    vi: {
        app: () => import('./vi/app.json'),
        guide: () => import('./vi/guide.json'),
        dates: async () => (await import('date-fns/locale/vi')).vi,
    },
    'zh-Hans': {
        app: () => import('./zh-Hans/app.json'),
        guide: () => import('./zh-Hans/guide.json'),
        dates: async () => (await import('date-fns/locale/zh-CN')).zhCN,
    },
    'zh-Hant': {
        app: () => import('./zh-Hant/app.json'),
        guide: () => import('./zh-Hant/guide.json'),
        dates: async () => (await import('date-fns/locale/zh-TW')).zhTW,
    },
};
