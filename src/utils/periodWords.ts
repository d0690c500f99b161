import type { ChartDay } from '@/types/charts';
import type { Bird } from '@/types/diary';
import type { Words } from '@/types/words';

import { mean } from './averages';
import { foodReadings } from './habits';
import { weightTrendOf } from './period';
import { describeReason } from './verdictWords';
import { weightChange } from './weightRule';

export type Topic = 'weight' | 'food' | 'condition' | 'song' | 'events';

export interface Figure {
    id: string;
    label: string;
    value: string;
    detail?: string;
}

function describeWeights(days: ChartDay[], { t, grams, day, signedPercent }: Words): string[] {
    const trend = weightTrendOf(days);
    if (!trend) return [];
    const { first, last, change } = trend;
    const count = days.filter(({ warning }) => warning).length;
    return [
        t('charts.trend', {
            first: grams(first.tenths),
            from: day(first.date),
            last: grams(last.tenths),
            to: day(last.date),
            percent: signedPercent(change.percent),
        }),
        ...(count ? [t('charts.warnedDays', { count })] : []),
    ];
}

/** Sentences for each topic. Days on which it was not logged count for nothing. */
export function describePeriod(days: ChartDay[], words: Words): Record<Exclude<Topic, 'events'>, string[]> {
    const share = (key: 'charts.good' | 'charts.sang', logged: boolean[]): string[] =>
        logged.length ? [words.t(key, { count: logged.length, days: logged.filter(Boolean).length })] : [];
    const food = foodReadings(days).map(({ value }) => value);
    return {
        weight: describeWeights(days, words),
        food: food.length ? [words.t('charts.ate', { food: words.grams(mean(food)) })] : [],
        condition: share(
            'charts.good',
            days.flatMap(({ condition }) => (condition ? [condition === 'good'] : [])),
        ),
        song: share(
            'charts.sang',
            days.flatMap(({ songLevel }) => (songLevel ? [songLevel !== 'silent'] : [])),
        ),
    };
}

/** What one day holds for each topic. Only `events` can be blank. */
export function describeDay(day: ChartDay, { t, grams, list }: Words): Record<Topic, string> {
    const notLogged = t('common.notLogged');
    return {
        weight: day.weightTenths === null ? t('common.notWeighed') : grams(day.weightTenths),
        food: day.foodTenths === null ? notLogged : grams(day.foodTenths),
        condition: day.condition ? t(`condition.${day.condition}`) : notLogged,
        song: day.songLevel ? t(`song.${day.songLevel}`) : notLogged,
        events: list([
            ...day.signs.map((sign) => t(`signs.${sign}.name`)),
            ...day.events.map((event) => t(`events.${event}.name`)),
        ]),
    };
}

/** The period's low, high and change; none with fewer than two weights. */
export function trendFigures(days: ChartDay[], { t, grams, signedGrams, signedPercent }: Words): Figure[] {
    const trend = weightTrendOf(days);
    if (!trend) return [];
    const { min, max, change } = trend;
    return [
        { id: 'low', label: t('charts.low'), value: grams(min) },
        { id: 'high', label: t('charts.high'), value: grams(max) },
        {
            id: 'change',
            label: t('charts.change'),
            value: signedGrams(change.tenths),
            detail: signedPercent(change.percent),
        },
    ];
}

export function compareWithUsual({ weightTenths, usualTenths }: ChartDay, words: Words): string | null {
    if (weightTenths === null || usualTenths === null) return null;
    const { percent } = weightChange(usualTenths, weightTenths);
    return words.t('charts.fromUsual', { percent: words.signedPercent(percent), usual: words.grams(usualTenths) });
}

/** Everything that the chart shows of a day, for a screen reader. */
export function speakDay(day: ChartDay, bird: Pick<Bird, 'name' | 'sex'>, words: Words): string {
    const { date, weightTenths: tenths, warning } = day;
    const values = describeDay(day, words);
    const logged = { food: day.foodTenths, condition: day.condition, song: day.songLevel };
    const parts = [
        words.day(date, 'weekday'),
        values.weight,
        ...(['food', 'condition', 'song'] as const).map((topic) =>
            logged[topic] === null ? '' : `${words.t(`common.${topic}`)}: ${values[topic]}`,
        ),
        values.events,
        warning && tenths ? describeReason({ kind: 'weight', weighing: { date, tenths }, warning }, bird, words) : '',
    ];
    return words.list(parts.filter(Boolean));
}
