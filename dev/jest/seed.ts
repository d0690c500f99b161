// Fills the diary through the app's own services.
import { addBird } from '@/services/diary/birds';
import { writeDiary } from '@/services/diary/changes';
import { saveEntry } from '@/services/diary/entries';
import { takeInPhoto } from '@/services/diary/photoIntake';
import { putEntries } from '@/services/diary/rows';
import { rejudge } from '@/services/diary/weighings';
import type { Bird, BirdDetails, Day, EntryValues, Photo } from '@/types/diary';
import { shiftDay } from '@/utils/days';
import { BLANK_ENTRY } from '@/utils/entry';

import { entryOf, PLAIN_BIRD } from '../demo/records';
import { TODAY } from './clock';
import { pictureBytes, type Picture } from './pictures';
import { cacheFile } from './standIns/files';

export { saveSettings as seedSettings } from '@/services/diary/settings';

/** Kiwi, a cockatiel, unless the details say otherwise. */
export function seedBird(details: Partial<BirdDetails> = {}): Promise<Bird> {
    return addBird({ ...PLAIN_BIRD, ...details });
}

/** A picture taken into the photo folder, which no entry holds yet. */
export function seedPhoto(picture: Partial<Picture> = {}): Promise<Photo> {
    return takeInPhoto(cacheFile('picked.jpg', pictureBytes(picture)));
}

interface EntrySeed extends Partial<EntryValues> {
    photos?: Photo[];
    share?: boolean;
}

export function seedEntry(bird: Bird, date: Day, { photos = [], share, ...values }: EntrySeed): Promise<void> {
    return saveEntry({
        birdId: bird.id,
        openedOn: date,
        date,
        values: { ...BLANK_ENTRY, ...values },
        photos,
        photoIdsToShare: share ? photos.map((photo) => photo.id) : [],
    });
}

/** One weight a day, in grams, ending on `lastDay`. A null leaves its day out. */
export function seedWeights(bird: Bird, grams: (number | null)[], lastDay: Day = TODAY): Promise<void> {
    const entries = grams.flatMap((weight, index) => {
        const date = shiftDay(lastDay, index + 1 - grams.length);
        return weight === null ? [] : entryOf(bird.id, { date, weightTenths: Math.round(weight * 10) });
    });
    return writeDiary(async (db) => {
        await putEntries(db, entries);
        await rejudge(db, bird.id);
    });
}
