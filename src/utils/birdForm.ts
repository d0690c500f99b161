import { WEIGHT_RANGE } from '@/constants/limits';
import type { BirdDetails, Day } from '@/types/diary';
import type { Words } from '@/types/words';

import { NEW_BIRD, withChosenUsual } from './birds';
import { readGrams } from './grams';
import { gramsFieldText } from './gramsField';

export interface BirdFields extends Omit<BirdDetails, 'chosenUsuals' | 'grownOn'> {
    usual: string;
}

export function openBirdFields(bird: BirdDetails | null, words: Pick<Words, 'number'>): BirdFields {
    const { name, speciesId, sex, birthDate, avatarFile, growing, archived, chosenUsuals } = bird ?? NEW_BIRD;
    return {
        name,
        speciesId,
        sex,
        birthDate,
        avatarFile,
        growing,
        archived,
        usual: gramsFieldText(chosenUsuals.at(-1)?.tenths, words),
    };
}

/** A new usual weight, or the end of growing, counts from `asOf`, so earlier warnings stay as they were. */
export function birdDetailsOf({ usual, ...fields }: BirdFields, bird: BirdDetails | null, asOf: Day): BirdDetails {
    const before = bird ?? NEW_BIRD;
    const { tenths } = readGrams(usual, WEIGHT_RANGE);
    const isNewUsual = tenths && tenths !== before.chosenUsuals.at(-1)?.tenths;
    const keptUsuals = tenths ? before.chosenUsuals : [];
    const grownOn = before.growing ? asOf : before.grownOn;
    return {
        ...fields,
        name: fields.name.trim(),
        grownOn: fields.growing ? null : grownOn,
        chosenUsuals: isNewUsual ? withChosenUsual(keptUsuals, { since: asOf, tenths }) : keptUsuals,
    };
}
