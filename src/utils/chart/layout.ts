import { format } from 'date-fns/format';

import type { Lane, PaintName, Period } from '@/types/charts';
import type { Day, TenthsRange } from '@/types/diary';
import type { Words } from '@/types/words';
import { dateOf } from '@/utils/days';

import { foodLaneOf } from './foodLane';
import { stripsOf, type Strip } from './strips';
import { timeAxisOf, type TimeAxis } from './timeAxis';
import { weightLaneOf, type WeightLane } from './weightLane';

export interface ChartSize {
    width: number;
    weightHeight: number;
    foodHeight: number;
    dateCount: number;
}

export interface ChartLayout {
    axis: TimeAxis;
    band: TenthsRange | null;
    weight: WeightLane | null;
    food: Lane | null;
    strips: Strip[];
}

export interface LegendItem {
    paint: Extract<PaintName, 'usual' | 'band' | 'watch' | 'vet'>;
    label: string;
}

/** All of a chart's geometry. The screen and the printed page only add paint and words. */
export function layOutChart(period: Period, band: TenthsRange | null, size: ChartSize): ChartLayout {
    const axis = timeAxisOf(period, size.width, size.dateCount);
    return {
        axis,
        band,
        weight: weightLaneOf(axis, band, size.weightHeight),
        food: foodLaneOf(axis, size.foodHeight),
        strips: stripsOf(axis),
    };
}

/** Over three months or less, the year would only crowd the axis. */
export function dateLabel(axis: TimeAxis, date: Day, { t, dateLocale }: Words): string {
    return format(dateOf(date), t(axis.daysPerColumn > 1 ? 'formats.full' : 'formats.short'), { locale: dateLocale });
}

/** Names only what the weight lane shows. */
export function legendOf({ axis, band }: ChartLayout, { t, number }: Words): LegendItem[] {
    const items: LegendItem[] = [{ paint: 'usual', label: t('common.usualWeight') }];
    if (band) {
        const grams = t('units.gramRange', { min: number(band.min / 10), max: number(band.max / 10) });
        items.push({ paint: 'band', label: `${t('common.idealRange')} ${grams}` });
    }
    const worst = (['vet', 'watch'] as const).find((level) =>
        axis.days.some(({ warning }) => warning?.level === level),
    );
    if (worst) items.push({ paint: worst, label: t('charts.warned') });
    return items;
}
