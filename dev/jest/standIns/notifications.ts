import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import type { Day } from '@/types/diary';
import { dateOf, dayOf } from '@/utils/days';

type Status = 'undetermined' | 'granted' | 'denied';

interface Request {
    content: { title: string; body: string };
    trigger: { type: 'date'; date: Date } | { type: 'weekly'; weekday: number; hour: number; minute: number };
}

const fresh = () => ({ status: 'undetermined' as Status, answer: 'granted' as Status, scheduled: [] as Request[] });

/** `answer` is what the keeper says to the system's prompt. */
export const notifications = {
    ...fresh(),
    /** The times, as `HH:MM`, at which the phone would ring on a day. */
    ringsOn(day: Day): string[] {
        return notifications.scheduled.flatMap(({ trigger }) => {
            if (trigger.type === 'date') return dayOf(trigger.date) === day ? format(trigger.date, 'HH:mm') : [];
            const due = dateOf(day).getDay() + 1 === trigger.weekday;
            return due ? format(dateOf(day).setHours(trigger.hour, trigger.minute), 'HH:mm') : [];
        });
    },
};

export function resetNotifications(): void {
    Object.assign(notifications, fresh());
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date', WEEKLY: 'weekly' };
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);

export async function getPermissionsAsync(): Promise<object> {
    const granted = notifications.status === 'granted';
    // Android reports `denied` even before the first request.
    return { status: Platform.OS === 'android' && !granted ? 'denied' : notifications.status, granted };
}

export function requestPermissionsAsync(): Promise<object> {
    if (notifications.status === 'undetermined') notifications.status = notifications.answer;
    return getPermissionsAsync();
}

/** Keeps nothing without permission, which is the stricter of the two systems' ways. */
export async function scheduleNotificationAsync(request: Request): Promise<void> {
    if (notifications.status === 'granted') notifications.scheduled.push(request);
}

export async function cancelAllScheduledNotificationsAsync(): Promise<void> {
    notifications.scheduled = [];
}
