import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { BirdTarget, LogBird, LogContext } from '@/types/csv';

import { tidyText } from './cellText';

type StoredBirds = LogContext['birds'];

/** Where a bird's name was found. Only the first is sure to be a name. */
export type NameOrigin = 'table' | 'loneHeading' | 'fileName';

/** Names with equal keys are one bird: letter case, character width, spacing and a trailing period are ignored. */
export function getNameKey(name: string): string {
    return tidyText(name).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');
}

export function birdsNamed(name: string, birds: StoredBirds): StoredBirds {
    const key = getNameKey(name);
    return birds.filter((bird) => getNameKey(bird.name) === key);
}

export function nameFromFile(fileName: string): string {
    return [...tidyText(fileName.replace(/\.\w+$/, ''))].slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Null where the keeper has to say whose records these are. */
export function likelyTarget(
    { name, speciesId }: Omit<LogBird, 'target'>,
    origin: NameOrigin,
    birds: StoredBirds,
): BirdTarget | null {
    const namesakes = birdsNamed(name, birds);
    if (!namesakes.length && (origin === 'table' || !birds.length)) return 'new';
    const candidates = namesakes.length || origin === 'loneHeading' ? namesakes : birds;
    const [match, rival] = candidates.filter((bird) => !speciesId || !bird.speciesId || bird.speciesId === speciesId);
    return match && !rival ? { birdId: match.id } : null;
}
