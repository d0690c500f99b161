import { read } from '@/services/database/connection';
import type { Day } from '@/types/diary';
import type { HistoryFilter, HistoryItem } from '@/types/history';
import { foldText } from '@/utils/text';

import { selectItems } from './rows';

const EXCERPT_LENGTH = 120;
/** A match this far into a note would be out of sight, so the excerpt starts just before it. */
const EXCERPT_REACH = 30;

const ITEM_JSON = `json_object('date', date, 'weightTenths', weight_tenths, 'condition', condition,
    'songLevel', song_level, 'signs', json(signs), 'events', json(events),
    'warning', (SELECT judged ->> '$.warning.level' FROM weighings WHERE bird_id = $bird AND date = entries.date),
    'photoFile', (SELECT file FROM photos WHERE entry_id = entries.id ORDER BY taken_at LIMIT 1),
    'excerpt', iif(instr(note_folded, $word) > ${EXCERPT_REACH},
        '…' || substr(note, instr(note_folded, $word) - ${EXCERPT_REACH / 2}, ${EXCERPT_LENGTH}),
        substr(note, 1, ${EXCERPT_LENGTH})))`;

interface Selection {
    table: string;
    where: string;
    params: Record<string, string>;
}

function buildSelection(birdId: string, { text, conditions, songLevels, signs }: HistoryFilter): Selection {
    const params: Selection['params'] = { $bird: birdId };
    const clauses = (name: string, values: string[], clause: (param: string) => string): string[] =>
        values.map((value, index) => {
            params[`$${name}${index}`] = value;
            return clause(`$${name}${index}`);
        });
    const words = foldText(text).split(/\s+/).filter(Boolean);
    const parts = [
        'bird_id = $bird',
        // The first condition repeats the predicate of the partial index `notes_of_bird`, as SQLite requires.
        ...clauses('word', words, (word) => `note_folded <> '' AND instr(note_folded, ${word})`),
        clauses('condition', conditions, (value) => `condition = ${value}`).join(' OR '),
        clauses('song', songLevels, (value) => `song_level = ${value}`).join(' OR '),
        clauses('sign', signs, (value) => `instr(signs, json_quote(${value}))`).join(' OR '),
    ];
    // The query planner would otherwise choose the (bird_id, date) index, and read every row of the bird.
    const table = words.length ? 'entries INDEXED BY notes_of_bird' : 'entries';
    return { table, params, where: `(${parts.filter(Boolean).join(') AND (')})` };
}

export interface HistoryPage {
    /** Only days earlier than this one. */
    before: Day;
    size: number;
}

/** Newest first. */
export function loadHistory(birdId: string, filter: HistoryFilter, page: HistoryPage): Promise<HistoryItem[]> {
    const { table, where, params } = buildSelection(birdId, filter);
    return read((db) =>
        selectItems(
            db,
            `SELECT ${ITEM_JSON} AS item FROM ${table} WHERE ${where} AND date < $before ORDER BY date DESC LIMIT $size`,
            { ...params, $word: params.$word0 ?? '', $before: page.before, $size: page.size },
        ),
    );
}

export async function countHistory(birdId: string, filter: HistoryFilter): Promise<number> {
    const { table, where, params } = buildSelection(birdId, filter);
    const query = `SELECT count(*) AS count FROM ${table} WHERE ${where}`;
    return (await read((db) => db.getFirstAsync<{ count: number }>(query, params)))?.count ?? 0;
}

export function loadHistoryMonth(birdId: string, firstDay: Day): Promise<HistoryItem[]> {
    return read((db) =>
        selectItems(
            db,
            `SELECT ${ITEM_JSON} AS item FROM entries
             WHERE bird_id = $bird AND date >= $first AND date < date($first, '+1 month')`,
            { $bird: birdId, $word: '', $first: firstDay },
        ),
    );
}
