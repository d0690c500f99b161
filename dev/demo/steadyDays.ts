import { createHash } from 'node:crypto';

import type { Day } from '@/types/diary';
import { shiftDay } from '@/utils/days';

import type { DemoEntry } from './records';

const NOTES = [
    'Ate all the broccoli, ignored the carrot.',
    'Long bath, then preened for an hour.',
    'Out for two hours and flew well.',
    'Shredded the new foraging toy.',
    'Chatty at the window all morning.',
    'Cage cleaned, perches moved.',
    'Tried sprouted seed and came back for more.',
];

interface SteadyDays {
    /** The same seed gives the same records. */
    seed: string;
    grams: number;
    days: number;
    lastDay: Day;
    /** What is different about a day, by how many days before the last it is. */
    change?: (daysBack: number, usualTenths: number) => Partial<DemoEntry> | undefined;
}

/** A well bird's daily entries, oldest first. A day's record does not depend on how many days are asked for. */
export function steadyDays({ seed, grams, days, lastDay, change }: SteadyDays): DemoEntry[] {
    return Array.from({ length: days }, (_, index): DemoEntry => {
        const back = days - 1 - index;
        const dice = createHash('sha1').update(`${seed} ${back}`).digest();
        const chance = (nth: number): number => dice.readUInt8(nth) / 256;
        const weightTenths = Math.round(grams * 10 * (1 + 0.006 * Math.sin(back / 9) + 0.014 * (chance(0) - 0.5)));
        return {
            date: shiftDay(lastDay, -back),
            weightTenths,
            foodTenths: Math.round(3.6 * grams ** 0.73 * (0.9 + 0.2 * chance(1))),
            condition: 'good',
            songLevel: chance(2) < 0.7 ? 'lots' : 'some',
            note: NOTES[Math.floor(chance(3) * NOTES.length * 3)] ?? '',
            ...change?.(back, weightTenths),
        };
    });
}
