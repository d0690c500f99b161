import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { useWords } from '@/context/WordsContext';
import { MOST_AXIS_SCALE, type Chart } from '@/hooks/useChart';
import { dateLabel } from '@/utils/chart/layout';

import { LeftToRight } from './LeftToRight';

export function AxisText(props: AppTextProps): ReactNode {
    return <AppText quiet size="tiny" maxFontSizeMultiplier={MOST_AXIS_SCALE} {...props} />;
}

interface DateLabelsProps {
    chart: Chart;
}

/** Equal cells, each nudged until its middle is under its day. */
export function DateLabels({ chart: { axis, labelWidth } }: DateLabelsProps): ReactNode {
    const words = useWords();
    const width = axis.width / axis.ticks.length;
    return (
        <LeftToRight aria-hidden style={styles.dates}>
            {axis.ticks.map(({ date, x }, index) => (
                <AxisText
                    key={date}
                    centered
                    testID="chart-date"
                    style={{ width, transform: [{ translateX: labelWidth + x - (index + 0.5) * width }] }}
                >
                    {dateLabel(axis, date, words)}
                </AxisText>
            ))}
        </LeftToRight>
    );
}

const styles = StyleSheet.create({ dates: { alignItems: 'flex-start' } });
