import fc from 'fast-check';

import { monthStart, weeksOf } from './calendar';
import { dateOf, daysBetween, shiftDay } from './days';

test('stepping from the end of a month skips none', () => {
    expect(monthStart('2026-01-31', 1)).toBe('2026-02-01');
    expect(monthStart('2024-02-29', -12)).toBe('2023-02-01');
    expect(monthStart('2026-01-15', -1)).toBe('2025-12-01');
});

test('a month’s weeks hold each of its days once, under its weekday, and no week of another month', () => {
    const property = fc.property(fc.nat(20_000), fc.nat(6), (offset, weekStartsOn) => {
        const first = monthStart(shiftDay('1990-01-01', offset));
        const weeks = weeksOf(first, weekStartsOn);
        const own = (day) => monthStart(day) === first;
        const length = daysBetween(first, monthStart(first, 1));
        expect(weeks.flat().filter(own)).toEqual(Array.from({ length }, (_, index) => shiftDay(first, index)));
        expect(weeks.every((week) => week.some(own) && dateOf(week[0]).getDay() === weekStartsOn)).toBe(true);
    });
    fc.assert(property, { seed: 4 });
});
