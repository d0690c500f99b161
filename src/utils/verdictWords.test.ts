import { enGB } from 'date-fns/locale/en-GB';

import ENGLISH from '@/locales/en/app.json';

import { describeAdvice, describeReason } from './verdictWords';
import { createWords } from './words';

const words = createWords({ language: 'en', texts: ENGLISH, dateLocale: enGB }, 'auto', '2026-05-20');
const since = '2026-05-03';
const weight = (kind, tenths, date = '2026-05-06') => ({
    kind: 'weight',
    weighing: { date, tenths },
    warning: { level: 'watch', kind, referenceTenths: 354, since },
});

test.each([
    [weight('underUsual', 335), 'female', 'Pip is 5.4% under her usual 35.4 g, and has been since 3 May.'],
    [weight('underUsual', 335), 'male', 'Pip is 5.4% under his usual 35.4 g, and has been since 3 May.'],
    [weight('underUsual', 335), null, 'Pip is 5.4% under the usual 35.4 g, and has been since 3 May.'],
    [weight('underUsual', 335, since), 'male', 'Pip was 5.4% under the usual 35.4 g on 3 May.'],
    [weight('suddenLoss', 310), null, 'Pip has lost 12.4% since 3 May, from 35.4 g to 31.0 g.'],
    [{ kind: 'sign', sign: 'straining', date: since }, null, 'You noted this sign in Pip on 3 May: Straining.'],
    [
        { kind: 'quieter', since, moulting: true },
        null,
        'Pip has been quieter than usual since 3 May, and the moult is a likely reason.',
    ],
])('reason %# is one sentence', (reason, sex, sentence) => {
    expect(describeReason(reason, { name: 'Pip', sex }, words)).toBe(sentence);
});

test.each([
    ['urgent', weight('underUsual', 300), 'Call a vet now.'],
    ['vet', weight('underUsual', 300), 'Call a vet today.'],
    ['watch', weight('underUsual', 335), 'Keep an eye on it and weigh again tomorrow.'],
    ['watch', weight('overUsual', 400), 'Keep an eye on it, and ask a vet if it lasts.'],
    ['watch', weight('notGaining', 354), 'Look closely, and call a vet if it lasts.'],
    ['watch', { kind: 'lessFood', since }, 'Look closely, and call a vet if it lasts.'],
])('the advice for %s suits its reason', (level, reason, advice) => {
    expect(describeAdvice({ level, reasons: [reason] }, words)).toBe(advice);
});
