import type { Day, Instant } from '@/types/diary';
import { shiftDay } from '@/utils/days';

import { region } from './standIns/localization';

/** Every test starts at noon UTC on this Monday. */
export const TODAY: Day = '2026-06-15';

const PROMPT = ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'] as const;
const DELAYED = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] as const;
const FRAMES = ['requestAnimationFrame', 'cancelAnimationFrame'] as const;

export function daysAgo(days: number): Day {
    return shiftDay(TODAY, -days);
}

/** The clock runs on from there. The zone is the phone's: `Date` keeps the one it started in, as in Hermes. */
export function setNow(now: Instant, timeZone: string = region.timeZone): void {
    jest.setSystemTime(Date.parse(now));
    region.timeZone = timeZone;
}

export function setToday(day: Day): void {
    setNow(`${day}T12:00:00Z`, 'UTC');
}

/** From here on, timers wait for `jest.advanceTimersByTimeAsync`. */
export function holdTimers(): void {
    const now = Date.now();
    jest.useRealTimers();
    jest.useFakeTimers({ now, doNotFake: [...PROMPT, ...FRAMES] });
}

export function resetClock(): void {
    jest.useRealTimers();
    jest.useFakeTimers({ advanceTimers: 5, doNotFake: [...PROMPT, ...DELAYED, ...FRAMES] });
    setToday(TODAY);
}
