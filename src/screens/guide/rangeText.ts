import { SPECIES, type SpeciesId } from '@/constants/species';
import type { Translate } from '@/types/words';

/** Always in grams, whatever the display unit. */
export function rangeText(speciesId: SpeciesId, t: Translate): string {
    const [min, max] = SPECIES[speciesId].grams;
    return t('units.gramRange', { min, max });
}
