import { read } from '@/services/database/connection';
import type { Day, DayLog, EntryWithPhotos } from '@/types/diary';
import type { JudgedWeighing, Verdict, Weighing } from '@/types/warnings';
import { daysBetween } from '@/utils/days';
import { judgeBird, VERDICT_LOOKBACK } from '@/utils/verdict';

import { DAY_LOG_JSON, ENTRY_JSON, selectItems } from './rows';
import { STORED_WEIGHING_JSON, type StoredWeighing } from './weighings';

/** How a bird stands today. */
export interface Overview {
    birdId: string;
    todayEntry: EntryWithPhotos | null;
    latest: JudgedWeighing | null;
    previous: Weighing | null;
    /** Days running with a weight. It stands until a whole day has been missed. */
    streak: number;
    verdict: Verdict | null;
}

interface OverviewRow extends Pick<Overview, 'birdId' | 'todayEntry'> {
    weighings: StoredWeighing[];
    logs: DayLog[];
}

const newest = (table: string, count: number): string =>
    `(SELECT * FROM ${table} WHERE bird_id = birds.id ORDER BY date DESC LIMIT ${count})`;

// Each part reads a fixed number of rows, however long the diary is.
const OVERVIEW_JSON = `json_object(
    'birdId', birds.id,
    'todayEntry', json((SELECT ${ENTRY_JSON} FROM entries WHERE bird_id = birds.id AND date = ?)),
    'weighings', json((SELECT json_group_array(${STORED_WEIGHING_JSON} ORDER BY date DESC) FROM ${newest('weighings', 2)})),
    'logs', json((SELECT json_group_array(${DAY_LOG_JSON} ORDER BY date) FROM ${newest('entries', VERDICT_LOOKBACK)}))
)`;

function overviewOf({ birdId, todayEntry, weighings: [last, beforeLast], logs }: OverviewRow, today: Day): Overview {
    const latest = last?.judged ?? null;
    return {
        birdId,
        todayEntry,
        latest,
        previous: beforeLast?.judged ?? null,
        streak: last && daysBetween(last.judged.date, today) <= 1 ? last.streak : 0,
        verdict: judgeBird({ today, logs, latest }),
    };
}

async function loadOverviews(today: Day, condition: string, params: string[]): Promise<Overview[]> {
    const query = `SELECT ${OVERVIEW_JSON} AS item FROM birds WHERE ${condition}`;
    const rows = await read((db) => selectItems<OverviewRow>(db, query, [today, ...params]));
    return rows.map((row) => overviewOf(row, today));
}

/** Null once the bird has been deleted. */
export async function loadOverview(birdId: string, today: Day): Promise<Overview | null> {
    return (await loadOverviews(today, 'id = ?', [birdId]))[0] ?? null;
}

/** One for each bird that is not archived. */
export function loadFlockOverviews(today: Day): Promise<Overview[]> {
    return loadOverviews(today, 'NOT archived', []);
}
