import type { Database } from '@/services/database/connection';
import { selectBirds } from '@/services/diary/birds';
import { putBirds } from '@/services/diary/rows';
import { putSettings } from '@/services/diary/settings';
import type { Bird } from '@/types/diary';

import { isReAdded, mergeBird } from './mergeRules';
import type { InspectedBackup } from './readBackup';

/** Stores the backup's birds, and its settings if the diary is empty. Gives each bird's id here by its id there. */
export async function mergeBirds(db: Database, { head, records }: InspectedBackup): Promise<Map<string, string>> {
    const stored = await selectBirds(db);
    const unmatched = new Map(stored.map((bird) => [bird.id, bird]));
    const merged = new Map<string, Bird>();

    // A bird that an earlier restore merged is known by its records, whatever it has been renamed to.
    const holderOfRecords = async ({ id }: Bird): Promise<string | undefined> => {
        const query = 'SELECT bird_id AS id FROM entries WHERE id = ?';
        return (await db.getFirstAsync<{ id: string }>(query, [records.get(id)?.firstEntryId ?? null]))?.id;
    };
    const namesake = (bird: Bird): string | undefined => {
        const [own, ...others] = [...unmatched.values()].filter((candidate) => isReAdded(candidate, bird));
        if (!own || others.length) return undefined;
        const hasRival = head.birds.some((rival) => rival !== bird && !merged.has(rival.id) && isReAdded(own, rival));
        return hasRival ? undefined : own.id;
    };

    for (const findId of [(bird: Bird): string => bird.id, holderOfRecords, namesake]) {
        for (const bird of head.birds) {
            const match = unmatched.size && !merged.has(bird.id) && unmatched.get((await findId(bird)) ?? '');
            if (!match) continue;
            unmatched.delete(match.id);
            merged.set(bird.id, mergeBird(match, bird, records.get(bird.id)?.to ?? null));
        }
    }

    const birdHere = (bird: Bird): Bird => merged.get(bird.id) ?? bird;
    await putBirds(db, head.birds.map(birdHere));
    if (!stored.length) await putSettings(db, { ...head.settings, lastBackupAt: head.createdAt });
    return new Map(head.birds.map((bird) => [bird.id, birdHere(bird).id]));
}
