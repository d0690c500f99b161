import { SPECIES, SPECIES_IDS, type SpeciesId } from '@/constants/species';
import type { BirdDetails, TenthsRange } from '@/types/diary';

/** A backup or a gallery post may name a species that this release does not know. */
export function knownSpecies(id: string | null): SpeciesId | null {
    return SPECIES_IDS.find((known) => known === id) ?? null;
}

export function adultRangeOf(speciesId: SpeciesId | null): TenthsRange | null {
    if (!speciesId) return null;
    const [minGrams, maxGrams] = SPECIES[speciesId].grams;
    return { min: minGrams * 10, max: maxGrams * 10 };
}

/** The band that screens show: an adult range says nothing about a chick. */
export function idealBandOf(bird: Pick<BirdDetails, 'speciesId' | 'growing'>): TenthsRange | null {
    return bird.growing ? null : adultRangeOf(bird.speciesId);
}
