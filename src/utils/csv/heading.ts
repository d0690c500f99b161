import { FILLER_WORDS, HEADING_WORDS, NOT_BIRD_WORDS } from '@/constants/logWords';
import type { ColumnRole, MassUnit } from '@/types/csv';
import { foldText } from '@/utils/text';

import { readText } from './cellText';
import { unitNamed, wordMeanings, wordSet } from './vocabulary';

const ROLE_OF_WORD = wordMeanings(HEADING_WORDS);
const ROLES_BY_RANK = Object.keys(HEADING_WORDS) as ColumnRole[];
const FILLERS = wordSet(FILLER_WORDS);
const NOT_BIRDS = wordSet(NOT_BIRD_WORDS);
const LONGEST_HEADING = 120;

export interface Heading {
    /** Set where the heading says this and nothing else, as "Body weight (g)" does. */
    role: ColumnRole | null;
    /** Also set for "Pip's weight". */
    mentions: ColumnRole | null;
    unit: MassUnit | null;
    /** What is left without the known words, which may be a bird's name. */
    name: string;
    /** A count, a change or an average. */
    isDerived: boolean;
}

function wordsOf(text: string): string[] {
    return text
        .replace(/(weight|food|bird|song)(?=(k?g|oz|lbs?|grams|name|level)$)/i, '$1 ')
        .replace(/の?(体重|體重|체중|%)/, ' $1 ')
        .split(/[\s_.,:;()（）[\]/*#&"'’-]+/)
        .filter(Boolean);
}

export function readHeading(cell: string): Heading {
    const text = readText(cell.slice(0, LONGEST_HEADING));
    const all = wordsOf(text);
    // A unit never leads other words, so "Oz (g)" is a bird.
    const isUnit = (word: string, place: number): boolean => (place > 0 || all.length === 1) && !!unitNamed(word);
    const unit = unitNamed(all.find(isUnit) ?? '');
    const words = all.filter((word, place) => !isUnit(word, place)).map((word) => ({ word, folded: foldText(word) }));
    const roles = words.map(({ folded }) => ROLE_OF_WORD.get(folded));
    const unknown = words.filter(({ folded }, place) => !roles[place] && !FILLERS.has(folded));
    const [first, last] = [unknown[0]?.word ?? '', unknown.at(-1)?.word ?? ''];
    const mentions = ROLES_BY_RANK.find((role) => roles.includes(role)) ?? (unit && !first ? 'weight' : null);
    const isAllName = unknown.length === all.length;
    return {
        role: first ? null : mentions,
        mentions,
        unit,
        name: first && (isAllName ? text : text.slice(text.indexOf(first), text.lastIndexOf(last) + last.length)),
        isDerived: text === '#' || unknown.some(({ folded }) => NOT_BIRDS.has(folded)),
    };
}

/** The unit in a title such as "Weights in ounces" or "Unit: kg". */
export function unitInTitle(title: string): MassUnit | null {
    const marked = [...title.matchAll(/(?:[([]|\b(?:in|en|units?)[: ]+)([a-z]+)/gi)];
    return marked.map(([, word = '']) => unitNamed(word)).find(Boolean) ?? null;
}
