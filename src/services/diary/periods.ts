import { read, type Database } from '@/services/database/connection';
import type { ChartDay, DatedNote, Period, VetRecord } from '@/types/charts';
import type { DayLog, DayRange } from '@/types/diary';
import type { JudgedWeighing } from '@/types/warnings';
import { judgeBird, VERDICT_LOOKBACK } from '@/utils/verdict';

import { DAY_LOG_JSON, selectItems } from './rows';

const NOTES_SHOWN = 4;

const CHART_DAY_JSON = `json_insert(${DAY_LOG_JSON},
    '$.usualTenths', judged -> 'usualTenths', '$.warning', judged -> 'warning')`;

function selectDays(db: Database, birdId: string, { from, to }: DayRange): Promise<ChartDay[]> {
    return selectItems(
        db,
        `SELECT ${CHART_DAY_JSON} AS item FROM entries LEFT JOIN weighings USING (bird_id, date)
         WHERE bird_id = ? AND date BETWEEN ? AND ? ORDER BY date`,
        [birdId, from, to],
    );
}

export function loadPeriod(birdId: string, range: DayRange): Promise<Period> {
    return read(async (db) => ({ range, days: await selectDays(db, birdId, range) }));
}

export function loadVetRecord(birdId: string, range: DayRange): Promise<VetRecord> {
    return read(async (db) => {
        const newest = <Item>(item: string, table: string, count: number): Promise<Item[]> =>
            selectItems(
                db,
                `SELECT ${item} AS item FROM ${table} WHERE bird_id = ? AND date <= ? ORDER BY date DESC LIMIT ?`,
                [birdId, range.to, count],
            );
        const [latest = null] = await newest<JudgedWeighing>('judged', 'weighings', 1);
        const logs = (await newest<DayLog>(DAY_LOG_JSON, 'entries', VERDICT_LOOKBACK)).reverse();
        const notes = await selectItems<DatedNote>(
            db,
            `SELECT json_object('date', date, 'note', note) AS item FROM entries
             WHERE bird_id = ? AND date BETWEEN ? AND ? AND note <> '' ORDER BY date DESC LIMIT ?`,
            [birdId, range.from, range.to, NOTES_SHOWN],
        );
        const days = await selectDays(db, birdId, range);
        return { range, days, latest, notes, verdict: judgeBird({ today: range.to, logs, latest }) };
    });
}
