import { CONDITIONS, SONG_LEVELS } from '@/constants/health';
import { SPECIES, SPECIES_IDS, type SpeciesId } from '@/constants/species';
import ENGLISH from '@/locales/en/app.json';
import type { Condition, SongLevel } from '@/types/diary';
import type { Translate } from '@/types/words';
import { foldText } from '@/utils/text';

import { remembered } from './vocabulary';

/** Null where the text names none of them. */
type WordReader<Value> = (text: string) => Value | null;

export interface WordReaders {
    condition: WordReader<Condition>;
    song: WordReader<SongLevel>;
    species: WordReader<SpeciesId>;
}

const plain = (text: string): string => foldText(text).replace(/[\s_'()-]/g, '');

function readerOf<Value extends string>(
    values: readonly Value[],
    namesOf: (value: Value) => string[],
): WordReader<Value> {
    const named = new Map(values.flatMap((value) => namesOf(value).map((name) => [plain(name), value] as const)));
    return remembered((text) => named.get(plain(text)) ?? null);
}

/** They know the export's words and those of the app's language. */
export function createWordReaders(t: Translate): WordReaders {
    return {
        condition: readerOf(CONDITIONS, (value) => [t(`condition.${value}`), value]),
        song: readerOf(SONG_LEVELS, (value) => [t(`song.${value}`), value]),
        species: readerOf(SPECIES_IDS, (id) => [t(`species.${id}`), id, ENGLISH.species[id], SPECIES[id].latin]),
    };
}
