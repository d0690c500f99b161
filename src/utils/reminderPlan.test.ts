import { format } from 'date-fns/format';
import fc from 'fast-check';

import { dateOf, dayOf, shiftDay } from './days';
import { DATED_WEEKS, planAlarms } from './reminderPlan';

const twoDigits = (value) => String(value).padStart(2, '0');

function ringsOn(alarms, day) {
    return alarms.flatMap((alarm) => {
        if ('date' in alarm) return dayOf(alarm.date) === day ? [format(alarm.date, 'HH:mm')] : [];
        return dateOf(day).getDay() + 1 === alarm.weekday
            ? [`${twoDigits(alarm.hour)}:${twoDigits(alarm.minute)}`]
            : [];
    });
}

test('rings once on every day for half a year, today only if asked, within the 64 alarms of iOS', () => {
    // From 04:00, since a change of the clocks can skip an earlier hour.
    const times = fc.tuple(fc.integer({ min: 4, max: 23 }), fc.nat(59)).map((parts) => parts.map(twoDigits).join(':'));
    fc.assert(
        fc.property(times, fc.nat(1500), fc.boolean(), (time, offset, silentToday) => {
            const today = shiftDay('2026-01-01', offset);
            const alarms = planAlarms(time, today, silentToday);
            const later = Array.from({ length: DATED_WEEKS * 7 }, (_, days) =>
                ringsOn(alarms, shiftDay(today, days + 1)),
            );
            expect(alarms.length).toBeLessThanOrEqual(64);
            expect(ringsOn(alarms, today)).toEqual(silentToday ? [] : [time]);
            expect(later).toEqual(later.map(() => [time]));
        }),
        { seed: 7, numRuns: 25 },
    );
});

test('counts weekdays from Sunday, as both systems do', () => {
    const weekly = planAlarms('07:05', '2026-05-03', true).filter((alarm) => 'weekday' in alarm);
    expect(weekly).toEqual([2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, hour: 7, minute: 5 })));
});
