import { read, write } from '@/services/database/connection';
import type { Day } from '@/types/diary';
import type { EntryForm } from '@/types/entryForm';

import { selectItems } from './rows';

/** The bird and day that the editor was opened on. */
export interface DraftPlace {
    birdId: string;
    date: Day;
}

export function findUnfinishedDraft(): Promise<DraftPlace | null> {
    return read((db) => db.getFirstAsync('SELECT bird_id AS birdId, date FROM drafts ORDER BY rowid DESC'));
}

export async function loadDraft({ birdId, date }: DraftPlace): Promise<EntryForm | null> {
    const query = 'SELECT form AS item FROM drafts WHERE bird_id = ? AND date = ?';
    return (await read((db) => selectItems<EntryForm>(db, query, [birdId, date])))[0] ?? null;
}

export async function keepDraft({ birdId, date }: DraftPlace, form: EntryForm): Promise<void> {
    await write((db) => db.runAsync('REPLACE INTO drafts VALUES (?, ?, ?)', [birdId, date, JSON.stringify(form)]));
}

export async function dropDraft({ birdId, date }: DraftPlace): Promise<void> {
    await write((db) => db.runAsync('DELETE FROM drafts WHERE bird_id = ? AND date = ?', [birdId, date]));
}
