import { runInBatches } from '@/services/database/batch';
import { read, type Database } from '@/services/database/connection';
import type { Bird, Day } from '@/types/diary';
import type { JudgedWeighing, Weighing } from '@/types/warnings';
import { daysBetween } from '@/utils/days';
import { adultRangeOf } from '@/utils/species';
import { JUDGE_LOOKBACK, judgeWeighings } from '@/utils/weightRule';

import { BIRD_JSON, selectItems } from './rows';

export interface StoredWeighing {
    judged: JudgedWeighing;
    /** Days running with a weight, up to and including this one. */
    streak: number;
}

export const STORED_WEIGHING_JSON = `json_object('judged', json(judged), 'streak', streak)`;

/** Newest first. */
function weighingsBefore(db: Database, birdId: string, day: Day, count: number): Promise<StoredWeighing[]> {
    return selectItems(
        db,
        `SELECT ${STORED_WEIGHING_JSON} AS item FROM weighings WHERE bird_id = ? AND date < ? ORDER BY date DESC LIMIT ?`,
        [birdId, day, count],
    );
}

export function loadWeighingBefore(birdId: string, day: Day): Promise<Weighing | null> {
    return read(async (db) => (await weighingsBefore(db, birdId, day, 1))[0]?.judged ?? null);
}

/** Runs the weight rule again from a day on (from the start, without one). Call it in the write that changed a weight. */
export async function rejudge(db: Database, birdId: string, from: Day = ''): Promise<void> {
    const [bird] = await selectItems<Bird>(db, `SELECT ${BIRD_JSON} AS item FROM birds WHERE id = ?`, [birdId]);
    if (!bird) return;
    const earlier = await weighingsBefore(db, birdId, from, JUDGE_LOOKBACK);
    const changed = await selectItems<Weighing>(
        db,
        `SELECT json_object('date', date, 'tenths', weight_tenths) AS item FROM entries
         WHERE bird_id = ? AND date >= ? AND weight_tenths IS NOT NULL ORDER BY date`,
        [birdId, from],
    );
    const profile = { ...bird, adultRange: adultRangeOf(bird.speciesId) };

    let [last] = earlier;
    const rows = judgeWeighings(changed, profile, earlier.map(({ judged }) => judged).reverse()).map((judged) => {
        last = { judged, streak: last && daysBetween(last.judged.date, judged.date) === 1 ? last.streak + 1 : 1 };
        return [birdId, judged.date, last.streak, JSON.stringify(judged)];
    });
    await db.runAsync('DELETE FROM weighings WHERE bird_id = ? AND date >= ?', [birdId, from]);
    await runInBatches(db, rows, (values) => `INSERT INTO weighings (bird_id, date, streak, judged) VALUES ${values}`);
}
