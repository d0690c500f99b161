import { UNIT_WORDS } from '@/constants/logWords';
import type { MassUnit } from '@/types/csv';
import { foldText } from '@/utils/text';

export function wordSet(words: string): Set<string> {
    return new Set(foldText(words).split(/\s+/));
}

/** From each folded word to what it stands for. */
export function wordMeanings<Meaning extends string>(lists: Record<Meaning, string>): Map<string, Meaning> {
    const meanings = Object.keys(lists) as Meaning[];
    return new Map(meanings.flatMap((meaning) => [...wordSet(lists[meaning])].map((word) => [word, meaning] as const)));
}

const UNITS = wordMeanings(UNIT_WORDS);

export function unitNamed(word: string): MassUnit | null {
    return UNITS.get(foldText(word)) ?? null;
}

const MOST_REMEMBERED = 100_000;

/** A log repeats the same few dates, weights and words, so each is worked out once. */
export function remembered<Result extends object | string | null>(
    work: (text: string) => Result,
): (text: string) => Result {
    const results = new Map<string, Result>();
    return (text) => {
        let result = results.get(text);
        if (result !== undefined) return result;
        if (results.size >= MOST_REMEMBERED) results.clear();
        results.set(text, (result = work(text)));
        return result;
    };
}
