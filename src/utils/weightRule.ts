import type { Day, Tenths, TenthsRange } from '@/types/diary';
import type { JudgedWeighing, Weighing, WeightProfile, WeightWarning } from '@/types/warnings';

import { dayNumber } from './days';
import { adultUsual, chickUsual, fixedUsual, type PastWeighing } from './usualWeight';

/** A judgement reads no further back than this many weighings. */
export const JUDGE_LOOKBACK = 100;

const SUDDEN_DAYS = 7;
const STALLED_DAYS = 3;
/** Nearer to its usual weight than this, a bird is not under it. */
const UNDER_PERCENT = 3;
/** A step is reached when that many weighings running are each that far under the usual weight. */
const UNDER_STEPS = [
    { level: 'vet', weighings: 1, percent: 10 },
    { level: 'vet', weighings: 3, percent: 5 },
    { level: 'watch', weighings: 1, percent: 4.75 },
    { level: 'watch', weighings: 5, percent: UNDER_PERCENT },
] as const;

export function weightChange(previous: Tenths, current: Tenths): { tenths: number; percent: number } {
    return { tenths: current - previous, percent: ((current - previous) * 100) / previous };
}

/** The first day of the unbroken run, ending at `now`, whose weights pass the test. */
function runStart(now: Weighing, past: Weighing[], isInRun: (tenths: Tenths) => boolean): Day {
    return (
        past.reduce<Day | null>((start, { date, tenths }) => (isInRun(tenths) ? (start ?? date) : null), null) ??
        now.date
    );
}

function suddenChange(
    now: PastWeighing,
    past: PastWeighing[],
    kind: 'suddenLoss' | 'suddenGain',
): WeightWarning | null {
    const direction = kind === 'suddenLoss' ? -1 : 1;
    const furthest = past
        .filter(({ day }) => now.day - day <= SUDDEN_DAYS)
        .reduce((best, other) => (direction * (best.tenths - other.tenths) >= 0 ? other : best), now);
    if (direction * weightChange(furthest.tenths, now.tenths).percent <= 10) return null;
    return { level: 'vet', kind, referenceTenths: furthest.tenths, since: furthest.date };
}

function underUsual(now: PastWeighing, past: PastWeighing[]): WeightWarning | null {
    const usual = now.usualTenths;
    if (usual === null) return null;
    const under = (tenths: Tenths): number => -weightChange(usual, tenths).percent;
    if (under(now.tenths) < UNDER_PERCENT) return null;

    const recent = [...past.slice(-4), now].map(({ tenths }) => under(tenths));
    const step = UNDER_STEPS.find(
        ({ weighings, percent }) => recent.length >= weighings && Math.min(...recent.slice(-weighings)) >= percent,
    );
    const ongoing = past.at(-1)?.warning;
    if (!step && ongoing?.kind !== 'underUsual') return null;
    // On a second weighing the usual weight is the first, so the 10% rule's own boundary holds.
    const isOnBoundary = past.length === 1 && under(now.tenths) === 10;
    return {
        level: step && !isOnBoundary ? step.level : 'watch',
        kind: 'underUsual',
        referenceTenths: usual,
        since:
            ongoing?.kind === 'underUsual'
                ? ongoing.since
                : runStart(now, past, (tenths) => under(tenths) >= UNDER_PERCENT),
    };
}

function lastingGain(now: PastWeighing, past: PastWeighing[]): WeightWarning | null {
    const lowestUsual = now.usualSpan?.min ?? now.usualTenths;
    if (lowestUsual === null || past.length < 2) return null;
    const isOver = (tenths: Tenths): boolean => weightChange(lowestUsual, tenths).percent >= 10;
    if (![...past.slice(-2), now].every(({ tenths }) => isOver(tenths))) return null;
    const ongoing = past.at(-1)?.warning;
    const since = ongoing?.kind === 'overUsual' ? ongoing.since : runStart(now, past, isOver);
    return { level: 'watch', kind: 'overUsual', referenceTenths: lowestUsual, since };
}

function stalledGrowth(now: PastWeighing, past: PastWeighing[], adultRange: TenthsRange | null): WeightWarning | null {
    if (!adultRange || now.tenths >= adultRange.min) return null;
    const before = past.filter(({ day }) => now.day - day >= STALLED_DAYS).at(-1);
    if (!before || now.tenths > before.tenths) return null;
    const ongoing = past.at(-1)?.warning;
    if (ongoing?.kind === 'notGaining' && now.tenths <= ongoing.referenceTenths) return ongoing;
    return { level: 'watch', kind: 'notGaining', referenceTenths: before.tenths, since: before.date };
}

function from(start: Day | null | undefined, past: PastWeighing[]): PastWeighing[] {
    return start ? past.filter(({ date }) => date >= start) : past;
}

function judge({ date, tenths }: Weighing, past: PastWeighing[], profile: WeightProfile): PastWeighing {
    const day = dayNumber(date);
    const isChick = profile.growing || date < (profile.grownOn ?? '');
    const grownOn = isChick ? null : profile.grownOn;
    const chosen = profile.chosenUsuals.filter(({ since }) => since <= date && since >= (grownOn ?? '')).at(-1);
    const sameAge = from(grownOn, past);
    const comparable = from(chosen?.since, sameAge);

    // A chick outgrows the figure that was chosen for it. An adult's holds until the keeper changes it.
    const learnt = isChick ? chickUsual : adultUsual;
    const usual = chosen && !(isChick && comparable.length) ? fixedUsual(chosen.tenths) : learnt(comparable, day);
    const now: PastWeighing = { date, tenths, day, ...usual, warning: null };

    const warnings = [
        suddenChange(now, past, 'suddenLoss'),
        underUsual(now, comparable),
        ...(isChick
            ? [stalledGrowth(now, past, profile.adultRange)]
            : [suddenChange(now, sameAge, 'suddenGain'), lastingGain(now, comparable)]),
    ];
    return { ...now, warning: warnings.find((found) => found?.level === 'vet') ?? warnings.find(Boolean) ?? null };
}

/**
 * Judges each weighing (oldest first) from that day and earlier ones only. `earlier` holds the results that
 * precede them; its last `JUDGE_LOOKBACK` rows give the same answers as a replay from the start.
 */
export function judgeWeighings(
    weighings: Weighing[],
    profile: WeightProfile,
    earlier: JudgedWeighing[] = [],
): JudgedWeighing[] {
    const past = earlier.slice(-JUDGE_LOOKBACK).map((row): PastWeighing => ({ ...row, day: dayNumber(row.date) }));
    return weighings.map((weighing) => {
        const judged = judge(weighing, past, profile);
        if (past.push(judged) > JUDGE_LOOKBACK) past.shift();
        const { date, tenths, usualTenths, usualSpan, warning } = judged;
        return { date, tenths, usualTenths, usualSpan, warning };
    });
}
