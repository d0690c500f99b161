import { getCalendars } from 'expo-localization';

import type { Day } from '@/types/diary';
import { dayOf } from '@/utils/days';

const DATE_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

/** Uses the time zone that the device reports now, because Hermes' `Date` keeps the zone it had at launch. */
export function getCurrentDay(): Day {
    const timeZone = getCalendars()[0]?.timeZone ?? undefined;
    const now = new Date();
    try {
        const [month, day, year] = new Intl.DateTimeFormat('en-US', { ...DATE_FIELDS, timeZone })
            .format(now)
            .split('/');
        return `${year}-${month}-${day}`;
    } catch {
        // Android can report a custom `timeZone` such as "GMT+05:30", for which Intl throws a RangeError.
        return dayOf(now);
    }
}
