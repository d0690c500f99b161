import { PRINT_COLORS } from '@/constants/print';
import type { Period, Shape } from '@/types/charts';
import type { TenthsRange } from '@/types/diary';
import type { Words } from '@/types/words';
import { dateLabel, layOutChart, legendOf } from '@/utils/chart/layout';
import { paintsOf, SWATCH, swatchOf, type Paint } from '@/utils/chart/paints';
import { boxPath } from '@/utils/chart/paths';
import type { Topic } from '@/utils/periodWords';

import { html, type Markup } from './markup';

const SIZE = { width: 600, weightHeight: 150, foodHeight: 40, dateCount: 6 };
const LABEL_WIDTH = 110;
const LINE_HEIGHT = 16;

interface PrintedLane {
    topic: Topic;
    height: number;
    shapes: Shape[];
    labels: { y: number; text: string }[];
}

function pathMarkup(path: string, paint: Paint): Markup {
    const { fill, stroke = 'none', strokeWidth = 0, strokeDasharray = 'none', opacity = 1 } = paint;
    // A printed line is all ink, and needs half the width of an outlined one.
    const style = `fill:${fill};stroke:${stroke};stroke-width:${Math.min(strokeWidth, 2)};stroke-dasharray:${strokeDasharray};opacity:${opacity}`;
    return html`<path d="${path}" style="${style}" />`;
}

function textMarkup(text: string, x: number, y: number, anchor: string, weight = 'normal'): Markup {
    return html`<text x="${x}" y="${y + 3.5}" text-anchor="${anchor}" font-weight="${weight}">${text}</text>`;
}

/** A full-width band of the page, whose origin is the start of the time axis. */
function rowMarkup(height: number, content: Markup[]): Markup {
    const box = `${-LABEL_WIDTH} 0 ${LABEL_WIDTH + SIZE.width} ${height}`;
    return html`<svg viewBox="${box}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}

export function chartMarkup(period: Period, band: TenthsRange | null, words: Words): Markup[] {
    const layout = layOutChart(period, band, SIZE);
    const { axis, weight, food, strips } = layout;
    const paints = paintsOf(PRINT_COLORS, axis);
    const drawn = ({ paint, path }: Shape): Markup => pathMarkup(path, paints[paint]);
    const inGrams = ({ y, tenths }: { y: number; tenths: number }): PrintedLane['labels'][number] => ({
        y,
        text: words.t('units.grams', { value: words.number(tenths / 10) }),
    });

    const lanes: PrintedLane[] = strips.map((strip) => ({
        ...strip,
        topic: strip.name,
        labels: strip.rows.map(({ y, label }) => ({ y, text: words.t(label) })),
    }));
    if (food) lanes.unshift({ ...food, topic: 'food', labels: food.ticks.map(inGrams) });
    if (weight) {
        const dots = weight.dots.map(({ x, y, radius, paint }) => {
            const r = radius * 0.5;
            return { paint, path: boxPath({ from: x - r, to: x + r }, y - r, y + r, r) };
        });
        lanes.unshift({
            ...weight,
            topic: 'weight',
            shapes: [...weight.shapes, ...dots],
            labels: weight.ticks.map(inGrams),
        });
    }

    const legend = legendOf(layout, words).map(
        ({ paint, label }, index) =>
            html`<g transform="translate(${(index * SIZE.width) / 3} 1)"
                >${drawn(swatchOf(paint))}${textMarkup(label, SWATCH.width + 5, SWATCH.height / 2, 'start')}</g
            >`,
    );
    const dates = rowMarkup(
        LINE_HEIGHT,
        axis.ticks.map(({ date, x }) => textMarkup(dateLabel(axis, date, words), x, LINE_HEIGHT / 2, 'middle')),
    );

    return lanes.flatMap(({ topic, height, shapes, labels }, index) => [
        ...(topic === 'weight' ? [rowMarkup(LINE_HEIGHT, legend)] : []),
        rowMarkup(height, [
            textMarkup(words.t(`common.${topic}`), -LABEL_WIDTH, -2, 'start', 'bold'),
            ...shapes.map(drawn),
            ...labels.map(({ y, text }) => textMarkup(text, -6, y, 'end')),
        ]),
        topic === 'weight' || index === lanes.length - 1 ? dates : rowMarkup(LINE_HEIGHT / 2, []),
    ]);
}
