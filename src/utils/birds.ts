import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Bird, BirdDetails, ChosenUsual } from '@/types/diary';

import { characterCount } from './text';

export const NEW_BIRD: BirdDetails = {
    name: '',
    speciesId: null,
    sex: null,
    birthDate: null,
    avatarFile: null,
    growing: false,
    grownOn: null,
    archived: false,
    chosenUsuals: [],
};

export function birdToShow(birds: Bird[], wantedId: string | null): Bird | null {
    return birds.find((bird) => bird.id === wantedId) ?? birds[0] ?? null;
}

/** The newest choice replaces any from its day on. */
export function withChosenUsual(usuals: ChosenUsual[], chosen: ChosenUsual): ChosenUsual[] {
    return [...usuals.filter(({ since }) => since < chosen.since), chosen];
}

export function isBirdName(name: string): boolean {
    return name !== '' && characterCount(name) <= MAX_NAME_LENGTH;
}
