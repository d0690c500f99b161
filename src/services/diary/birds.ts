import { randomUUID } from 'expo-crypto';

import { read, type Database } from '@/services/database/connection';
import type { Bird, BirdDetails } from '@/types/diary';

import { writeDiary } from './changes';
import { eraseDiscardedFiles } from './looseFiles';
import { BIRD_JSON, putBirds, selectItems } from './rows';
import { rejudge } from './weighings';

/** In the order they were added, archived birds last. */
export function selectBirds(db: Database): Promise<Bird[]> {
    return selectItems(db, `SELECT ${BIRD_JSON} AS item FROM birds ORDER BY archived, created_at, rowid`);
}

export function loadBirds(): Promise<Bird[]> {
    return read(selectBirds);
}

export async function addBird(details: BirdDetails): Promise<Bird> {
    const now = new Date().toISOString();
    const bird = { ...details, id: randomUUID(), createdAt: now, updatedAt: now };
    await writeDiary((db) => putBirds(db, [bird]));
    return bird;
}

const weightProfileKey = (bird: Bird): string =>
    JSON.stringify([bird.speciesId, bird.growing, bird.grownOn, bird.chosenUsuals]);

export async function changeBird(birdId: string, changes: Partial<BirdDetails>): Promise<void> {
    await writeDiary(async (db) => {
        const stored = (await selectBirds(db)).find((bird) => bird.id === birdId);
        if (!stored) throw new Error('No such bird');
        const changed = { ...stored, ...changes, updatedAt: new Date().toISOString() };
        await putBirds(db, [changed]);
        if (weightProfileKey(changed) !== weightProfileKey(stored)) await rejudge(db, birdId);
    });
    await eraseDiscardedFiles();
}

export async function deleteBird(birdId: string): Promise<void> {
    await writeDiary((db) => db.runAsync('DELETE FROM birds WHERE id = ?', [birdId]));
    await eraseDiscardedFiles();
}
