import { SIGNS, URGENT_SIGNS } from '@/constants/health';
import type { Day, DayLog, Sign, TenthsRange } from '@/types/diary';
import type { JudgedWeighing, MascotMood, Verdict, VerdictLevel, VerdictReason, Weighing } from '@/types/warnings';

import { daysBetween } from './days';
import { eatingLessSince, foodReadings, quieterSince, songReadings, usualOf, type Reading } from './habits';
import { weightChange } from './weightRule';

/** A verdict reads no further back than this many entries. */
export const VERDICT_LOOKBACK = 60;

const LEVELS: VerdictLevel[] = ['urgent', 'vet', 'watch'];
/** A run of quiet or hungry days is history once nothing has been logged for longer than this. */
const RUN_STALE_DAYS = 7;
/** A moult lasts weeks and is often logged only once. */
const MOULT_DAYS = 42;

interface BirdState {
    today: Day;
    /** Oldest first. */
    logs: DayLog[];
    latest: JudgedWeighing | null;
}

interface MascotState {
    verdict: Verdict | null;
    archived: boolean;
    latest: Weighing | null;
    previous: Weighing | null;
    band: TenthsRange | null;
}

export function isUrgentSign(sign: Sign): boolean {
    return URGENT_SIGNS.some((urgent) => urgent === sign);
}

/** Today or yesterday. After a flight west, an entry can also be dated tomorrow. */
function isFresh(date: Day, today: Day): boolean {
    return daysBetween(date, today) <= 1;
}

function isOngoing(readings: Reading[], today: Day): boolean {
    return readings.slice(-1).some(({ date }) => daysBetween(date, today) <= RUN_STALE_DAYS);
}

function signReasons(fresh: DayLog[]): VerdictReason[] {
    return SIGNS.flatMap((sign): VerdictReason[] => {
        const last = fresh.filter(({ signs }) => signs.includes(sign)).at(-1);
        return last && !last.passedSigns.includes(sign) ? [{ kind: 'sign', sign, date: last.date }] : [];
    });
}

function conditionReasons(fresh: DayLog[]): VerdictReason[] {
    const last = fresh.filter(({ condition }) => condition).at(-1);
    return last?.condition === 'poor' ? [{ kind: 'poorCondition', date: last.date }] : [];
}

/** Today's amount may still grow, so it is never "none" or "half". */
function foodReasons(logs: DayLog[], today: Day): VerdictReason[] {
    const food = foodReadings(logs);
    const finished = food.filter(({ date }) => date < today);
    const since = isOngoing(food, today) ? eatingLessSince(food) : null;
    const last = finished.at(-1);
    if (last && isFresh(last.date, today)) {
        const half = (usualOf(finished.filter(({ date }) => date < (since ?? last.date))) ?? 0) / 2;
        if (last.value === 0) return [{ kind: 'noFood', date: last.date }];
        if (last.value < half) return [{ kind: 'halfFood', date: last.date }];
    }
    return since ? [{ kind: 'lessFood', since }] : [];
}

function songReasons(logs: DayLog[], today: Day): VerdictReason[] {
    const song = songReadings(logs);
    const since = isOngoing(song, today) ? quieterSince(song) : null;
    if (!since) return [];
    const moulting = logs.some(
        ({ date, events }) => events.includes('moult') && daysBetween(date, since) <= MOULT_DAYS,
    );
    return [{ kind: 'quieter', since, moulting }];
}

function levelAlone(reason: VerdictReason): VerdictLevel {
    switch (reason.kind) {
        case 'weight':
            return reason.warning.level;
        case 'sign':
            return isUrgentSign(reason.sign) ? 'urgent' : 'watch';
        case 'noFood':
            return 'urgent';
        case 'poorCondition':
        case 'halfFood':
            return 'vet';
        case 'lessFood':
        case 'quieter':
            return 'watch';
    }
}

export function judgeBird({ today, logs, latest }: BirdState): Verdict | null {
    const fresh = logs.filter(({ date }) => isFresh(date, today));
    const weight: VerdictReason[] = latest?.warning
        ? [{ kind: 'weight', weighing: { date: latest.date, tenths: latest.tenths }, warning: latest.warning }]
        : [];
    const reasons = [
        ...weight,
        ...signReasons(fresh),
        ...conditionReasons(fresh),
        ...foodReasons(logs, today),
        ...songReasons(logs, today),
    ].sort((a, b) => LEVELS.indexOf(levelAlone(a)) - LEVELS.indexOf(levelAlone(b)));

    const [worst, another] = reasons;
    if (!worst) return null;
    if (another && latest?.warning?.level === 'vet') return { level: 'urgent', reasons };
    if (another && levelAlone(worst) === 'watch') return { level: 'vet', reasons };
    return { level: levelAlone(worst), reasons };
}

export function mascotMood({ verdict, archived, latest, previous, band }: MascotState): MascotMood {
    if (archived) return 'calm';
    if (verdict) return 'concern';
    if (!latest) return 'calm';
    const isInBand = band !== null && latest.tenths >= band.min && latest.tenths <= band.max;
    const isSteady = previous !== null && Math.abs(weightChange(previous.tenths, latest.tenths).percent) <= 2;
    return isInBand || isSteady ? 'cheer' : 'calm';
}
