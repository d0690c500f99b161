import { read } from '@/services/database/connection';
import type { Day } from '@/types/diary';
import type { Translate } from '@/types/words';
import { planAlarms } from '@/utils/reminderPlan';

// Loaded only for a keeper who uses the reminder: on import the library sets up push handling, and warns in Expo Go.
const loadNotifications = (): Promise<typeof import('./notifications')> => import('./notifications');

let scheduled = '';

export async function isReminderAllowed(): Promise<boolean> {
    return (await loadNotifications()).isAllowed();
}

export async function askReminderPermission(t: Translate): Promise<void> {
    await (await loadNotifications()).askPermission(t);
}

function loadWeights(day: Day): Promise<{ tenths: number | null }[]> {
    const query = `SELECT weight_tenths AS tenths FROM birds
        LEFT JOIN entries ON bird_id = birds.id AND date = ? WHERE NOT archived`;
    return read((db) => db.getAllAsync(query, [day]));
}

/** Brings the phone's alarms in line with the diary. A null time removes them. */
export async function refreshReminder(time: string | null, today: Day, t: Translate): Promise<void> {
    const [notifications, weights] = await Promise.all([loadNotifications(), loadWeights(today)]);
    const allWeighed = weights.every(({ tenths }) => tenths !== null);
    const alarms = time && weights.length ? planAlarms(time, today, allWeighed) : [];

    // iOS drops alarms that are set without permission, so a change of permission sets them again.
    const wanted = JSON.stringify([alarms, t('reminder.title'), t('reminder.body'), await notifications.isAllowed()]);
    if (wanted === scheduled) return;
    scheduled = '';
    await notifications.replaceAlarms(alarms, t);
    if (allWeighed) await notifications.dismissShown();
    scheduled = wanted;
}
