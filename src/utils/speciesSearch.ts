import { SPECIES, SPECIES_IDS, type SpeciesId } from '@/constants/species';
import { ENGLISH } from '@/locales/en';
import type { Translate } from '@/types/words';

import { foldText } from './text';

/** Finds species by their local, English or scientific name, with the words in any order. */
export function findSpecies(query: string, t: Translate): SpeciesId[] {
    const wanted = foldText(query).split(/[\s-]+/);
    return SPECIES_IDS.filter((id) => {
        const names = foldText(`${t(`species.${id}`)} ${ENGLISH.species[id]} ${SPECIES[id].latin}`);
        return wanted.every((word) => names.includes(word));
    });
}
