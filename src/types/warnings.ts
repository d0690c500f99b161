import type { ChosenUsual, Day, Sign, Tenths, TenthsRange } from './diary';

export interface Weighing {
    date: Day;
    tenths: Tenths;
}

export interface WeightProfile {
    growing: boolean;
    /** The day that "still growing" was switched off. Weighings before it stay a chick's. */
    grownOn?: Day | null;
    adultRange: TenthsRange | null;
    chosenUsuals: ChosenUsual[];
}

export interface WeightWarning {
    level: 'watch' | 'vet';
    kind: 'suddenLoss' | 'suddenGain' | 'underUsual' | 'overUsual' | 'notGaining';
    /** The weight that the sentence measures from: the usual weight, or the earlier weighing. */
    referenceTenths: Tenths;
    /** The day of that earlier weighing, or the first day of the run away from the usual weight. */
    since: Day;
}

export interface JudgedWeighing extends Weighing {
    usualTenths: Tenths | null;
    /** The lowest and highest that the settled usual weight has been, which expose a very slow change. */
    usualSpan: TenthsRange | null;
    warning: WeightWarning | null;
}

export type VerdictLevel = 'watch' | 'vet' | 'urgent';

export type VerdictReason =
    | { kind: 'weight'; weighing: Weighing; warning: WeightWarning }
    | { kind: 'sign'; sign: Sign; date: Day }
    | { kind: 'poorCondition'; date: Day }
    | { kind: 'noFood'; date: Day }
    | { kind: 'halfFood'; date: Day }
    | { kind: 'lessFood'; since: Day }
    | { kind: 'quieter'; since: Day; moulting: boolean };

export interface Verdict {
    level: VerdictLevel;
    /** Most serious first. */
    reasons: VerdictReason[];
}

export type MascotMood = 'cheer' | 'calm' | 'concern';
