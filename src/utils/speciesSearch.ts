import { SPECIES, SPECIES_IDS, type SpeciesId } from '@/constants/species';
import ENGLISH from '@/locales/en/app.json';
import type { Translate } from '@/types/words';

import { foldText } from './text';

/** What keepers type that is no part of the listed name. */
const NICKNAMES: Partial<Record<SpeciesId, string>> = {
    budgerigar: 'budgie parakeet',
    english_budgerigar: 'budgie',
    lineolated_parakeet: 'linnie',
    african_grey_congo: 'gray parrot',
    african_grey_timneh: 'gray parrot',
};

/** Finds species by their local, English or scientific name, with the words in any order. */
export function findSpecies(query: string, t: Translate): SpeciesId[] {
    const wanted = foldText(query).split(/[\s-]+/);
    return SPECIES_IDS.filter((id) => {
        const names = foldText(
            `${t(`species.${id}`)} ${ENGLISH.species[id]} ${SPECIES[id].latin} ${NICKNAMES[id] ?? ''}`,
        );
        return wanted.every((word) => names.includes(word));
    });
}
