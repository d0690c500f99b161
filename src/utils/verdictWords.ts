import type { Bird } from '@/types/diary';
import type { Verdict, VerdictReason, Weighing, WeightWarning } from '@/types/warnings';
import type { Words } from '@/types/words';

import { weightChange } from './weightRule';

type NamedBird = Pick<Bird, 'name' | 'sex'>;

function describeWeight(weighing: Weighing, warning: WeightWarning, bird: NamedBird, words: Words): string {
    const values = {
        name: bird.name,
        percent: words.percent(Math.abs(weightChange(warning.referenceTenths, weighing.tenths).percent)),
        reference: words.grams(warning.referenceTenths),
        weight: words.grams(weighing.tenths),
        day: words.day(warning.since),
    };
    if (warning.kind !== 'underUsual') return words.t(`warnings.${warning.kind}`, values);
    const variant = warning.since === weighing.date ? 'once' : (bird.sex ?? 'unknown');
    return words.t(`warnings.underUsual.${variant}`, values);
}

/** One sentence that a keeper can repeat to a vet. */
export function describeReason(reason: VerdictReason, bird: NamedBird, words: Words): string {
    if (reason.kind === 'weight') return describeWeight(reason.weighing, reason.warning, bird, words);
    const values = { name: bird.name, day: words.day('since' in reason ? reason.since : reason.date) };
    if (reason.kind === 'sign')
        return words.t('warnings.sign', { ...values, sign: words.t(`signs.${reason.sign}.name`) });
    if (reason.kind === 'quieter' && reason.moulting) return words.t('warnings.quieterInMoult', values);
    return words.t(`warnings.${reason.kind}`, values);
}

export function describeAdvice({ level, reasons: [reason] }: Verdict, words: Words): string {
    const lone = level === 'watch' && reason?.kind === 'weight' ? reason.warning.kind : null;
    if (lone === 'underUsual') return words.t('warnings.advice.weighAgain');
    return words.t(lone === 'overUsual' ? 'warnings.advice.gain' : `warnings.advice.${level}`);
}
