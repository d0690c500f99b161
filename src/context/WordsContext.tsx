import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { loadLanguage } from '@/locales';
import { phoneLanguage } from '@/services/device/phoneLanguage';
import type { LanguagePack, Words } from '@/types/words';
import { createWords } from '@/utils/words';

import { useSettings } from './SettingsContext';
import { useToday } from './TodayContext';
import { useRequired } from './useRequired';

export const WordsContext = createContext<Words | null>(null);

/** The pack in use stays until the wanted one has loaded, and if it cannot be. */
export function useLanguagePack(wanted: LanguagePack['language'], initial: LanguagePack): LanguagePack {
    const [pack, setPack] = useState(initial);
    useEffect(() => {
        if (wanted === pack.language) return;
        let stillWanted = true;
        loadLanguage(wanted).then(
            (loaded) => stillWanted && setPack(loaded),
            () => undefined,
        );
        return () => {
            stillWanted = false;
        };
    }, [wanted, pack.language]);
    return pack;
}

interface WordsProviderProps {
    initial: LanguagePack;
    children: ReactNode;
}

export function WordsProvider({ initial, children }: WordsProviderProps): ReactNode {
    const { locale, weightUnit } = useSettings();
    const today = useToday();
    const pack = useLanguagePack(locale ?? phoneLanguage(), initial);
    const words = useMemo(() => createWords(pack, weightUnit, today), [pack, weightUnit, today]);
    return <WordsContext value={words}>{children}</WordsContext>;
}

export const useWords = (): Words => useRequired(WordsContext);
