import type { Bird, ChosenUsual } from '@/types/diary';

export function birdToShow(birds: Bird[], wantedId: string | null): Bird | null {
    return birds.find((bird) => bird.id === wantedId) ?? birds[0] ?? null;
}

/** The newest choice replaces any from its day on. */
export function withChosenUsual(usuals: ChosenUsual[], chosen: ChosenUsual): ChosenUsual[] {
    return [...usuals.filter(({ since }) => since < chosen.since), chosen];
}
