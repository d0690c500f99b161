import type { Locale } from 'date-fns';

import type { Language } from '@/constants/languages';

export interface Translation {
    app: () => Promise<{ default: object }>;
    guide: () => Promise<{ default: object }>;
    dates: () => Promise<Locale>;
}

/** Each file is loaded when it is first needed. */
export const TRANSLATIONS: Partial<Record<Language, Translation>> = {};
