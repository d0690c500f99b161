import { getCalendars } from 'expo-localization';

import type { Day } from '@/types/diary';

/** Read in the zone that the phone reports now: Hermes' `Date` keeps the zone it was started in. */
export function currentDay(): Day {
    const timeZone = getCalendars()[0]?.timeZone ?? undefined;
    const [month, day, year] = new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
    })
        .format(new Date())
        .split('/');
    return `${year}-${month}-${day}`;
}
