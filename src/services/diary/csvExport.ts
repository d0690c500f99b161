import { read } from '@/services/database/connection';
import { shareFile } from '@/services/device/sharing';
import type { CsvRecord } from '@/types/csv';
import type { Bird, Day, DayRange } from '@/types/diary';
import { writeCsv } from '@/utils/csv/writeCsv';

import { selectItems } from './rows';

const IN_RANGE = 'FROM entries WHERE bird_id = ? AND date BETWEEN ? AND ?';

/** From the bird's first record to today, or past it: a record made further east can be dated tomorrow. */
export async function loadWholeRange(birdId: string, today: Day): Promise<DayRange> {
    const end = (pick: 'min' | 'max'): string =>
        `${pick}(?2, ifnull((SELECT ${pick}(date) FROM entries WHERE bird_id = ?1), ?2))`;
    const query = `SELECT ${end('min')} AS "from", ${end('max')} AS "to"`;
    return (await read((db) => db.getFirstAsync<DayRange>(query, [birdId, today]))) ?? { from: today, to: today };
}

export async function countRecords(birdId: string, { from, to }: DayRange): Promise<number> {
    const query = `SELECT count(*) AS count ${IN_RANGE}`;
    return (await read((db) => db.getFirstAsync<{ count: number }>(query, [birdId, from, to])))?.count ?? 0;
}

export async function loadCsv(bird: Bird, { from, to }: DayRange): Promise<string> {
    const query = `SELECT json_object('date', date, 'weightTenths', weight_tenths, 'condition', condition,
        'songLevel', song_level, 'foodTenths', food_tenths, 'note', note) AS item ${IN_RANGE} ORDER BY date`;
    const records = await read((db) => selectItems<CsvRecord>(db, query, [bird.id, from, to]));
    return writeCsv([{ ...bird, records }]);
}

export function shareCsv(bird: Bird, range: DayRange): Promise<void> {
    return shareFile({ title: `${bird.name} ${range.from}_${range.to}`, kind: 'csv' }, async (append) =>
        append(new TextEncoder().encode(await loadCsv(bird, range))),
    );
}
