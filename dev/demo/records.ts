import { randomUUID } from 'node:crypto';

import type { BirdDetails, Day, Entry, EntryValues } from '@/types/diary';
import type { Settings } from '@/types/settings';
import { NEW_BIRD } from '@/utils/birds';
import { BLANK_ENTRY } from '@/utils/entry';

export interface DemoEntry extends Partial<EntryValues> {
    date: Day;
    /** How many pictures to draw for it. */
    photos?: number;
}

export interface DemoBird extends Partial<BirdDetails> {
    id?: string;
    /** Draws it a picture of its own. */
    avatar?: boolean;
    entries?: DemoEntry[];
}

/** The first bird is the one that Diary opens on. */
export interface DemoDiary {
    birds: DemoBird[];
    settings?: Partial<Settings>;
}

export const PLAIN_BIRD: BirdDetails = { ...NEW_BIRD, name: 'Kiwi', speciesId: 'cockatiel' };

export function entryOf(birdId: string, values: Omit<DemoEntry, 'photos'>): Entry {
    const morning = `${values.date}T08:00:00.000Z`;
    return { ...BLANK_ENTRY, ...values, id: randomUUID(), birdId, createdAt: morning, updatedAt: morning };
}
