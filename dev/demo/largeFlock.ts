import { SPECIES, type SpeciesId } from '@/constants/species';
import type { Day } from '@/types/diary';

import type { DemoDiary } from './records';
import { steadyDays } from './steadyDays';

/** Steady birds named `Bird 1` and so on, each with an entry on every day up to `lastDay`. */
export function largeFlock(birdCount: number, days: number, lastDay: Day): DemoDiary {
    const speciesIds = Object.keys(SPECIES) as SpeciesId[];
    const birds = Array.from({ length: birdCount }, (_, index) => {
        const name = `Bird ${index + 1}`;
        const speciesId = speciesIds[(2 + index * 3) % speciesIds.length]!;
        const [least, most] = SPECIES[speciesId].grams;
        return { name, speciesId, entries: steadyDays({ seed: name, grams: (least + most) / 2, days, lastDay }) };
    });
    return { birds };
}
