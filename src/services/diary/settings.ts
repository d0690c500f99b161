import { read, write, type Database } from '@/services/database/connection';
import type { Settings } from '@/types/settings';

const COLUMNS: Record<keyof Settings, string> = {
    themeColor: 'theme_color',
    gradient: 'gradient',
    appearance: 'appearance',
    locale: 'locale',
    weightUnit: 'weight_unit',
    autoShare: 'auto_share',
    widgetBirdId: 'widget_bird_id',
    chosenBirdId: 'chosen_bird_id',
    reminderTime: 'reminder_time',
    lastBackupAt: 'last_backup_at',
};
const NAMES = Object.keys(COLUMNS) as (keyof Settings)[];

export async function selectSettings(db: Database): Promise<Settings> {
    const row = await db.getFirstAsync<Settings>(
        `SELECT ${NAMES.map((name) => `${COLUMNS[name]} AS ${name}`).join()} FROM settings`,
    );
    if (!row) throw new Error('The settings row is missing');
    return { ...row, gradient: Boolean(row.gradient), autoShare: Boolean(row.autoShare) };
}

export async function putSettings(db: Database, changes: Partial<Settings>): Promise<void> {
    const changed = NAMES.filter((name) => changes[name] !== undefined);
    if (!changed.length) return;
    await db.runAsync(
        `UPDATE settings SET ${changed.map((name) => `${COLUMNS[name]} = ?`).join()}`,
        changed.map((name) => changes[name] ?? null),
    );
}

export function loadSettings(): Promise<Settings> {
    return read(selectSettings);
}

export function saveSettings(changes: Partial<Settings>): Promise<void> {
    return write((db) => putSettings(db, changes));
}
