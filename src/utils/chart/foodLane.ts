import type { Lane } from '@/types/charts';
import { mean } from '@/utils/averages';

import { boxPath, linePath, shapeOf } from './paths';
import { inColumns, type TimeAxis } from './timeAxis';

const HEADROOM = 8;
const WIDEST_BAR = 20;

/** Bars from zero, on a scale of their own. A day of no food keeps a flat bar, which a day not logged lacks. */
export function foodLaneOf(axis: TimeAxis, height: number): Lane | null {
    const bars = inColumns(axis.days.filter(({ foodTenths }) => foodTenths !== null)).map((days) => ({
        ...axis.spanOf(days[0].column),
        tenths: mean(days.map(({ foodTenths }) => foodTenths ?? 0)),
    }));
    if (!bars.length) return null;

    const most = Math.ceil(Math.max(1, ...bars.map(({ tenths }) => tenths)) / 10) * 10;
    const floor = height - 1;
    const paths = bars.map(({ from, to, tenths }) => {
        const margin = Math.max((to - from) * 0.18, (to - from - WIDEST_BAR) / 2);
        const top = floor - (tenths / most) * (floor - HEADROOM);
        return boxPath({ from: from + margin, to: to - margin }, top, floor, (to - from) / 8);
    });
    const rules = [HEADROOM, floor].map((y) => linePath([0, axis.width].map((x) => ({ x, y }))));
    return {
        height,
        shapes: [...shapeOf('grid', rules), ...shapeOf('food', paths)],
        ticks: [{ tenths: most, y: HEADROOM }],
    };
}
