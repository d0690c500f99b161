import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { OUTLINE, SIZE, SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Period } from '@/types/charts';
import type { Bird } from '@/types/diary';
import { extentOf } from '@/utils/averages';
import { layOutChart, type ChartLayout } from '@/utils/chart/layout';
import { paintsOf, type Paints } from '@/utils/chart/paints';
import { MOST_DRAWN_DAYS } from '@/utils/chart/timeAxis';
import { daysBetween } from '@/utils/days';
import { idealBandOf } from '@/utils/species';

import { useGutter } from './usePageStyle';

/** Axis labels grow no further, since the read-out gives every value at full size. */
export const MOST_AXIS_SCALE = 1.3;
const AXIS_LETTER_WIDTH = 7;
const DATE_WIDTH = { short: 60, withYear: 80 };

export interface Chart extends ChartLayout {
    paints: Paints;
    /** The room before the plot, for a lane's scale or icons. */
    labelWidth: number;
}

/** A chart that fills a card. Its width comes from the window, so the first frame needs no measuring. */
export function useChart(period: Period, { speciesId, growing }: Bird): Chart {
    const { colors } = useTheme();
    const { weight } = useWords();
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const cardWidth = Math.min(windowWidth - 2 * useGutter(), SIZE.page) - 2 * (SPACE.inset + OUTLINE.card);

    return useMemo(() => {
        const band = idealBandOf({ speciesId, growing });
        const scale = Math.min(fontScale, MOST_AXIS_SCALE);
        const heaviest = extentOf([band?.max ?? 100, ...period.days.map(({ weightTenths }) => weightTenths ?? 0)]).max;
        const labelWidth = Math.ceil(weight(heaviest * 1.2).length * AXIS_LETTER_WIDTH * scale) + 4;
        const width = Math.max(cardWidth - labelWidth, DATE_WIDTH.withYear);
        const isShort = daysBetween(period.range.from, period.range.to) < MOST_DRAWN_DAYS;
        const dateCount = Math.max(2, Math.floor(width / (DATE_WIDTH[isShort ? 'short' : 'withYear'] * scale)));
        const layout = layOutChart(period, band, { width, weightHeight: 200, foodHeight: 52, dateCount });
        return { ...layout, labelWidth, paints: paintsOf(colors, layout.axis) };
    }, [period, speciesId, growing, cardWidth, fontScale, weight, colors]);
}
