import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWords } from '@/context/WordsContext';
import { loadGuide } from '@/locales';
import type guide from '@/locales/en/guide.json';
import type { KeysOf, Translate } from '@/types/words';
import { createTranslator } from '@/utils/translator';

export type GuideKey = KeysOf<typeof guide>;

/** The guide's long texts, loaded when it is first opened. */
export function useGuideTexts(): UseQueryResult<Translate<GuideKey>> {
    const { language } = useWords();
    return useQuery({
        queryKey: ['guide', language],
        queryFn: async () => {
            const { texts, english } = await loadGuide(language);
            return createTranslator<GuideKey>(language, texts, english);
        },
    });
}
