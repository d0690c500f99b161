import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { CONDITION_ICONS, EVENT_ICONS, SONG_ICONS } from '@/constants/healthIcons';
import { useWords } from '@/context/WordsContext';
import type { Chart } from '@/hooks/useChart';
import { legendOf } from '@/utils/chart/layout';
import { SWATCH, swatchOf } from '@/utils/chart/paints';
import type { PlacedDay } from '@/utils/chart/timeAxis';
import { describeDay, trendFigures } from '@/utils/periodWords';

import { AxisText, DateLabels } from './AxisLabels';
import { Drawing } from './Drawing';
import { Figures } from './Figures';
import { LaneSection } from './LaneSection';
import { Legend } from './Legend';
import { Plot } from './Plot';

const ROW_ICONS = { ...CONDITION_ICONS, ...SONG_ICONS, ...EVENT_ICONS, signs: 'warning-outline' } as const;

interface ChartLanesProps {
    chart: Chart;
    chosen?: PlacedDay;
    onPoint?: (x: number) => void;
}

/** Weight, food, condition, song and events, one under another on the same time axis. Put it in a Card. */
export function ChartLanes({ chart, chosen, onPoint }: ChartLanesProps): ReactNode {
    const words = useWords();
    const { t, number } = words;
    const { weight, food, strips } = chart;
    const values = chosen && describeDay(chosen, words);
    const figures = useMemo(() => trendFigures(chart.axis.days, words), [chart, words]);
    const shared = { chart, onPoint, cursorX: chosen?.x };
    return (
        <>
            {weight && (
                <View style={{ gap: 6 }} testID="chart-weight">
                    <Plot
                        {...shared}
                        lane={weight}
                        labels={weight.ticks.map(({ y, tenths }) => ({
                            y,
                            content: <AxisText>{words.weight(tenths)}</AxisText>,
                        }))}
                        cursorY={chosen?.weightTenths ? weight.yOf(chosen.weightTenths) : undefined}
                    />
                    <DateLabels chart={chart} />
                    <Legend
                        items={legendOf(chart, words).map(({ paint, label }) => ({
                            label,
                            symbol: <Drawing {...SWATCH} shapes={[swatchOf(paint)]} paints={chart.paints} />,
                        }))}
                    />
                    {chart.band && (
                        <AppText quiet size="tiny">
                            {t('common.rangeCaveat')}
                        </AppText>
                    )}
                </View>
            )}
            {weight && <Figures figures={figures} />}
            {food && (
                <LaneSection topic="food" value={values?.food}>
                    <Plot
                        {...shared}
                        lane={food}
                        labels={food.ticks.map(({ y, tenths }) => ({
                            y,
                            content: <AxisText>{t('units.grams', { value: number(tenths / 10) })}</AxisText>,
                        }))}
                    />
                    {!weight && !strips.length && <DateLabels chart={chart} />}
                </LaneSection>
            )}
            {strips.map((strip) => {
                const rows = strip.rows.map((row) => ({
                    ...row,
                    content: <Icon name={ROW_ICONS[row.id]} size={15} />,
                }));
                return (
                    <LaneSection key={strip.name} topic={strip.name} value={values?.[strip.name]}>
                        <Plot {...shared} lane={strip} labels={rows} />
                        {strip === strips.at(-1) && <DateLabels chart={chart} />}
                        <Legend
                            items={rows.map(({ content, label, count }) => ({
                                symbol: content,
                                label: `${t(label)} ${number(count)}`,
                            }))}
                        />
                    </LaneSection>
                );
            })}
        </>
    );
}
