import type { Day } from '@/types/diary';

import { dateOf, shiftDay } from './days';

/** With the six weekly alarms, well under the 64 that iOS keeps for an app. */
export const DATED_WEEKS = 26;

/** Every week (Sunday is weekday 1), or once. */
export type Alarm = { weekday: number; hour: number; minute: number } | { date: Date };

const clockOf = (time: string): { hour: number; minute: number } => ({
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
});

/** `time` is `HH:MM` on the phone's clock. */
export function momentOf(day: Day, time: string): Date {
    const { hour, minute } = clockOf(time);
    return new Date(dateOf(day).setHours(hour, minute));
}

/**
 * Alarms that ring each day without the app being opened again. A repeating alarm cannot skip a turn,
 * so to keep today silent its weekday gets dated alarms instead, from next week on.
 */
export function planAlarms(time: string, today: Day, silentToday: boolean): Alarm[] {
    return Array.from({ length: 7 }, (_, days) => shiftDay(today, days)).flatMap((day): Alarm[] =>
        silentToday && day === today
            ? Array.from({ length: DATED_WEEKS }, (_, week) => ({
                  date: momentOf(shiftDay(day, 7 * (week + 1)), time),
              }))
            : [{ weekday: dateOf(day).getDay() + 1, ...clockOf(time) }],
    );
}
