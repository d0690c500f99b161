import type { Day as Weekday, Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';

import type { DateNames } from '@/types/words';

/** Builds a date-fns locale that translates the tokens MMM, MMMM, LLL, LLLL, EEE, EEEE, EEEEEE, cccccc and a. */
export function createDateLocale(code: string, names: DateNames): Locale {
    return {
        ...enGB,
        code,
        options: { weekStartsOn: names.weekStartsOn as Weekday },
        localize: {
            ...enGB.localize,
            month: (month, { width, context = 'standalone' } = {}) =>
                names[context].months[width === 'wide' ? 'wide' : 'abbreviated'][month]!,
            day: (weekday, { width, context = 'standalone' } = {}) =>
                names[context].weekdays[width === 'wide' || width === 'short' ? width : 'abbreviated'][weekday]!,
            dayPeriod: (period) => (period === 'am' ? names.am : names.pm),
        },
    };
}
