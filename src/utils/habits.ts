import { SONG_LEVELS } from '@/constants/health';
import type { Day, DayLog } from '@/types/diary';

import { median } from './averages';

export interface Reading {
    date: Day;
    value: number;
}

/** Fewer logged days than this say nothing about what is usual for a bird. */
const FEWEST_FOR_USUAL = 3;
const DAYS_RUNNING = 3;
const LESS_FOOD_SHARE = 0.8;

export function songReadings(logs: DayLog[]): Reading[] {
    return logs.flatMap(({ date, songLevel }) => (songLevel ? [{ date, value: SONG_LEVELS.indexOf(songLevel) }] : []));
}

export function foodReadings(logs: DayLog[]): Reading[] {
    return logs.flatMap(({ date, foodTenths }) => (foodTenths === null ? [] : [{ date, value: foodTenths }]));
}

export function usualOf(readings: Reading[]): number | null {
    return readings.length < FEWEST_FOR_USUAL ? null : median(readings.map(({ value }) => value));
}

/** The level that the bird reaches on two days in three, so that one who sings on and off is not "quieter". */
function usualSong(readings: Reading[]): number {
    return readings.map(({ value }) => value).sort((a, b) => a - b)[Math.floor(readings.length / 3)] ?? 0;
}

/**
 * The start of the longest closing run that is low against the days before it.
 * Those days alone set the standard, so a long run never becomes its own usual.
 */
function lowSince(readings: Reading[], isLow: (highest: number, before: Reading[]) => boolean): Day | null {
    const start = readings.find((_, index) => {
        if (index < FEWEST_FOR_USUAL || readings.length - index < DAYS_RUNNING) return false;
        return isLow(Math.max(...readings.slice(index).map(({ value }) => value)), readings.slice(0, index));
    });
    return start?.date ?? null;
}

export function quieterSince(song: Reading[]): Day | null {
    return lowSince(song, (highest, before) => highest < usualSong(before));
}

export function eatingLessSince(food: Reading[]): Day | null {
    return lowSince(food, (highest, before) => {
        const usual = usualOf(before) ?? 0;
        return usual > 0 && highest <= usual * LESS_FOOD_SHARE;
    });
}
