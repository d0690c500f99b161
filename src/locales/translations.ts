import type { Language } from '@/constants/languages';
import type { DateNames } from '@/types/words';

interface Translation {
    app: () => Promise<{ default: object }>;
    guide: () => Promise<{ default: object }>;
    dates: () => Promise<{ default: DateNames }>;
}

/** Each file is loaded when it is first needed. The bundler has to see every path written out. */
export const TRANSLATIONS: Record<Exclude<Language, 'en'>, Translation> = {
    ar: {
        app: () => import('./ar/app.json'),
        guide: () => import('./ar/guide.json'),
        dates: () => import('./ar/dates.json'),
    },
    ca: {
        app: () => import('./ca/app.json'),
        guide: () => import('./ca/guide.json'),
        dates: () => import('./ca/dates.json'),
    },
    cs: {
        app: () => import('./cs/app.json'),
        guide: () => import('./cs/guide.json'),
        dates: () => import('./cs/dates.json'),
    },
    da: {
        app: () => import('./da/app.json'),
        guide: () => import('./da/guide.json'),
        dates: () => import('./da/dates.json'),
    },
    de: {
        app: () => import('./de/app.json'),
        guide: () => import('./de/guide.json'),
        dates: () => import('./de/dates.json'),
    },
    el: {
        app: () => import('./el/app.json'),
        guide: () => import('./el/guide.json'),
        dates: () => import('./el/dates.json'),
    },
    es: {
        app: () => import('./es/app.json'),
        guide: () => import('./es/guide.json'),
        dates: () => import('./es/dates.json'),
    },
    fi: {
        app: () => import('./fi/app.json'),
        guide: () => import('./fi/guide.json'),
        dates: () => import('./fi/dates.json'),
    },
    fr: {
        app: () => import('./fr/app.json'),
        guide: () => import('./fr/guide.json'),
        dates: () => import('./fr/dates.json'),
    },
    he: {
        app: () => import('./he/app.json'),
        guide: () => import('./he/guide.json'),
        dates: () => import('./he/dates.json'),
    },
    hi: {
        app: () => import('./hi/app.json'),
        guide: () => import('./hi/guide.json'),
        dates: () => import('./hi/dates.json'),
    },
    hr: {
        app: () => import('./hr/app.json'),
        guide: () => import('./hr/guide.json'),
        dates: () => import('./hr/dates.json'),
    },
    hu: {
        app: () => import('./hu/app.json'),
        guide: () => import('./hu/guide.json'),
        dates: () => import('./hu/dates.json'),
    },
    id: {
        app: () => import('./id/app.json'),
        guide: () => import('./id/guide.json'),
        dates: () => import('./id/dates.json'),
    },
    it: {
        app: () => import('./it/app.json'),
        guide: () => import('./it/guide.json'),
        dates: () => import('./it/dates.json'),
    },
    ja: {
        app: () => import('./ja/app.json'),
        guide: () => import('./ja/guide.json'),
        dates: () => import('./ja/dates.json'),
    },
    ko: {
        app: () => import('./ko/app.json'),
        guide: () => import('./ko/guide.json'),
        dates: () => import('./ko/dates.json'),
    },
    ms: {
        app: () => import('./ms/app.json'),
        guide: () => import('./ms/guide.json'),
        dates: () => import('./ms/dates.json'),
    },
    nb: {
        app: () => import('./nb/app.json'),
        guide: () => import('./nb/guide.json'),
        dates: () => import('./nb/dates.json'),
    },
    nl: {
        app: () => import('./nl/app.json'),
        guide: () => import('./nl/guide.json'),
        dates: () => import('./nl/dates.json'),
    },
    pl: {
        app: () => import('./pl/app.json'),
        guide: () => import('./pl/guide.json'),
        dates: () => import('./pl/dates.json'),
    },
    pt: {
        app: () => import('./pt/app.json'),
        guide: () => import('./pt/guide.json'),
        dates: () => import('./pt/dates.json'),
    },
    ro: {
        app: () => import('./ro/app.json'),
        guide: () => import('./ro/guide.json'),
        dates: () => import('./ro/dates.json'),
    },
    ru: {
        app: () => import('./ru/app.json'),
        guide: () => import('./ru/guide.json'),
        dates: () => import('./ru/dates.json'),
    },
    sk: {
        app: () => import('./sk/app.json'),
        guide: () => import('./sk/guide.json'),
        dates: () => import('./sk/dates.json'),
    },
    sv: {
        app: () => import('./sv/app.json'),
        guide: () => import('./sv/guide.json'),
        dates: () => import('./sv/dates.json'),
    },
    th: {
        app: () => import('./th/app.json'),
        guide: () => import('./th/guide.json'),
        dates: () => import('./th/dates.json'),
    },
    tr: {
        app: () => import('./tr/app.json'),
        guide: () => import('./tr/guide.json'),
        dates: () => import('./tr/dates.json'),
    },
    uk: {
        app: () => import('./uk/app.json'),
        guide: () => import('./uk/guide.json'),
        dates: () => import('./uk/dates.json'),
    },
    vi: {
        app: () => import('./vi/app.json'),
        guide: () => import('./vi/guide.json'),
        dates: () => import('./vi/dates.json'),
    },
    'zh-Hans': {
        app: () => import('./zh-Hans/app.json'),
        guide: () => import('./zh-Hans/guide.json'),
        dates: () => import('./zh-Hans/dates.json'),
    },
    'zh-Hant': {
        app: () => import('./zh-Hant/app.json'),
        guide: () => import('./zh-Hant/guide.json'),
        dates: () => import('./zh-Hant/dates.json'),
    },
};
