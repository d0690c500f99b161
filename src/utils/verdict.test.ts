import { MILD_SIGNS, URGENT_SIGNS } from '@/constants/health';

import { shiftDay } from './days';
import { judgeBird, mascotMood, VERDICT_LOOKBACK } from './verdict';

const TODAY = '2026-05-20';
const BLANK = {
    weightTenths: null,
    condition: null,
    songLevel: null,
    foodTenths: null,
    signs: [],
    passedSigns: [],
    events: [],
};
const ago = (days) => shiftDay(TODAY, -days);
const song = (count, songLevel) => Array(count).fill({ songLevel });
const food = (count, foodTenths) => Array(count).fill({ foodTenths });
const weighed = (level) => ({
    date: TODAY,
    tenths: 940,
    usualTenths: 1000,
    usualSpan: null,
    warning: { level, kind: 'underUsual', referenceTenths: 1000, since: ago(2) },
});

/** The last entry is today's. */
function judge(entries, latest = null) {
    const logs = entries.map((entry, i) => ({ ...BLANK, ...entry, date: ago(entries.length - 1 - i) }));
    return judgeBird({ today: TODAY, logs: logs.slice(-VERDICT_LOOKBACK), latest });
}
const level = (...args) => judge(...args)?.level ?? 'none';

describe('signs and condition', () => {
    test('each sign has its level', () => {
        for (const sign of URGENT_SIGNS) expect(level([{ signs: [sign] }])).toBe('urgent');
        for (const sign of MILD_SIGNS) expect(level([{ signs: [sign] }])).toBe('watch');
    });

    test('a sign counts until it has passed or is two days old', () => {
        const straining = { signs: ['straining'] };
        expect(level([straining, { condition: 'good' }])).toBe('urgent');
        expect(level([straining, {}, {}])).toBe('none');
        expect(level([straining, { ...straining, passedSigns: ['straining'] }])).toBe('none');
        expect(level([{ ...straining, passedSigns: ['straining'] }, straining])).toBe('urgent');
    });

    test('two reasons to watch call for a vet, and one sign on two days is one reason', () => {
        expect(level([{ signs: ['thirst', 'plucking'] }])).toBe('vet');
        expect(level([{ signs: ['thirst'] }], weighed('watch'))).toBe('vet');
        expect(level([{ signs: ['thirst'] }, { signs: ['thirst'] }])).toBe('watch');
    });

    test('poor condition calls for a vet until a better day is logged', () => {
        expect(level([{ condition: 'poor' }, {}])).toBe('vet');
        expect(level([{ condition: 'poor' }, { condition: 'fair' }])).toBe('none');
    });

    test('a vet-level weight with anything else is urgent', () => {
        expect(level([], weighed('vet'))).toBe('vet');
        const others = [
            [{ signs: ['thirst'] }],
            [{ condition: 'poor' }],
            [...song(9, 'lots'), ...song(3, 'some')],
            [...food(9, 100), ...food(3, 70)],
        ];
        for (const entries of others) expect(level(entries, weighed('vet'))).toBe('urgent');
    });

    test('the most serious reason comes first', () => {
        const { reasons } = judge([{ signs: ['thirst', 'voice'], condition: 'poor' }], weighed('watch'));
        expect(reasons.map((reason) => reason.sign ?? reason.kind)).toEqual([
            'voice',
            'poorCondition',
            'weight',
            'thirst',
        ]);
    });
});

describe('song', () => {
    test('a singer is quieter on the third logged day, and blank days are not silent ones', () => {
        expect(level([...song(9, 'lots'), ...song(2, 'silent'), {}, {}])).toBe('none');
        expect(judge([...song(9, 'lots'), ...song(2, 'silent'), {}, ...song(1, 'some')])).toEqual({
            level: 'watch',
            reasons: [{ kind: 'quieter', since: ago(3), moulting: false }],
        });
    });

    test('weeks of quiet do not become its usual, and one song ends the warning', () => {
        const quiet = [...song(30, 'lots'), ...song(50, 'silent')];
        expect(judge(quiet).reasons[0].since).toBe(ago(49));
        expect(level([...quiet, ...song(1, 'lots')])).toBe('none');
    });

    test('a hen that never sings, or a bird that sings on and off, gets no warning', () => {
        expect(level(song(40, 'silent'))).toBe('none');
        const onAndOff = Array(10)
            .fill([...song(1, 'lots'), ...song(1, 'some')])
            .flat();
        expect(level([...onAndOff, ...song(3, 'some')])).toBe('none');
        expect(level([...onAndOff, ...song(3, 'silent')])).toBe('watch');
    });

    test('a moult is named, and softens nothing', () => {
        const moulting = [...song(9, 'lots'), { events: ['moult'] }, ...song(3, 'silent')];
        expect(judge(moulting)).toMatchObject({ level: 'watch', reasons: [{ moulting: true }] });
        expect(level(moulting, weighed('watch'))).toBe('vet');
        expect(level(moulting, weighed('vet'))).toBe('urgent');
    });

    test('a quiet spell that nobody has logged for over a week is history', () => {
        expect(level([...song(9, 'lots'), ...song(3, 'silent'), ...song(8, null)])).toBe('none');
    });
});

describe('food', () => {
    test('only a finished day can be none or half', () => {
        expect(level([...food(9, 100), ...food(1, 0)])).toBe('none');
        expect(level([...food(1, 0), {}])).toBe('urgent');
        expect(level([...food(9, 100), ...food(1, 49), {}])).toBe('vet');
        expect(level([...food(9, 100), ...food(1, 50), {}])).toBe('none');
    });

    test('less on three logged days running is a watch, and ordinary variation is not', () => {
        expect(judge([...food(9, 100), ...food(3, 75)]).reasons).toEqual([{ kind: 'lessFood', since: ago(2) }]);
        expect(level([...food(9, 100), ...food(3, 90)])).toBe('none');
    });

    test('weeks of eating little do not become its usual', () => {
        expect(level([...food(9, 100), ...food(30, 40)])).toBe('vet');
    });
});

describe('the mascot', () => {
    const at = (tenths) => ({ date: TODAY, tenths });
    const mood = (state) =>
        mascotMood({ verdict: null, archived: false, latest: at(1020), previous: null, band: null, ...state });

    test('cheers inside the band or within 2% of the previous weight', () => {
        expect(mood({ band: { min: 800, max: 1020 } })).toBe('cheer');
        expect(mood({ previous: at(1000) })).toBe('cheer');
        expect(mood({ previous: at(999) })).toBe('calm');
        expect(mood({ latest: null })).toBe('calm');
    });

    test('never cheers over a warning, or for an archived bird', () => {
        expect(mood({ previous: at(1020), verdict: judge([{ signs: ['thirst'] }]) })).toBe('concern');
        expect(mood({ previous: at(1020), archived: true })).toBe('calm');
    });
});
