import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import type { Tenths } from '@/types/diary';
import type { Weighing } from '@/types/warnings';
import { isFarFrom, likelyMeant } from '@/utils/weighing';

type SlipCheck = (typed: Tenths, last: Weighing | null, birdName: string) => Promise<Tenths | 'cancelled'>;

/** Asks about a weight far from the last one, and gives the weight to store. */
export function useSlipCheck(): SlipCheck {
    const { ask } = useMessages();
    const { t, grams, day } = useWords();
    return async (typed, last, name) => {
        if (!last || !isFarFrom(last.tenths, typed)) return typed;
        const meant = likelyMeant(last.tenths, typed);
        const keep = t('grams.keep', { weight: grams(typed) });
        const answer = await ask({
            title: t('grams.slipTitle', { weight: grams(typed) }),
            message: t('grams.slipMessage', { name, weight: grams(last.tenths), day: day(last.date) }),
            ...(meant
                ? { yes: t('grams.use', { weight: grams(meant) }), no: keep }
                : { yes: keep, no: t('common.edit') }),
        });
        if (answer === 'yes') return meant ?? typed;
        return answer === 'no' && meant ? typed : 'cancelled';
    };
}
