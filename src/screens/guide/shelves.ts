import { SPECIES, type SpeciesGroup, type SpeciesId } from '@/constants/species';
import type { Bird } from '@/types/diary';

export interface Shelf {
    key: SpeciesGroup | 'kept';
    speciesIds: SpeciesId[];
}

/** Sorts species into their groups, after those that the keeper has. Each is listed once. */
export function shelve(speciesIds: SpeciesId[], birds: Bird[]): Shelf[] {
    const shelfOf = (id: SpeciesId): Shelf['key'] =>
        birds.some((bird) => bird.speciesId === id && !bird.archived) ? 'kept' : SPECIES[id].group;
    return [...new Set(['kept' as const, ...speciesIds.map(shelfOf)])]
        .map((key) => ({ key, speciesIds: speciesIds.filter((id) => shelfOf(id) === key) }))
        .filter((shelf) => shelf.speciesIds.length > 0);
}
