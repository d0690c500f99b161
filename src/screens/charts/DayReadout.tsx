import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LeftToRight } from '@/components/chart/LeftToRight';
import { Icon } from '@/components/Icon';
import { Raised } from '@/components/Raised';
import { Row } from '@/components/Row';
import { FONT_SIZES, SIZE, SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { ChartDay } from '@/types/charts';
import type { Bird, Day } from '@/types/diary';
import { compareWithUsual, speakDay } from '@/utils/periodWords';

/** More than this, direction marks aside, does not fit beside the keys on a narrow phone. */
const MOST_HERO_LETTERS = 5;

interface DayReadoutProps {
    bird: Bird;
    days: ChartDay[];
    chosen: ChartDay;
    onChoose: (date: Day) => void;
}

/** The chosen day's weight. Its two keys walk the chart for anyone who cannot point at it. */
export function DayReadout({ bird, days, chosen, onChoose }: DayReadoutProps): ReactNode {
    const words = useWords();
    const { colors, isRtl, leading } = useTheme();
    const { weightTenths, warning } = chosen;
    const color = warning ? { vet: colors.danger, watch: colors.caution }[warning.level] : undefined;

    const figure = weightTenths === null ? words.t('common.notWeighed') : words.weight(weightTenths);
    const figureSize = figure.replace(/[\u2066-\u2069]/g, '').length > MOST_HERO_LETTERS ? 'title' : 'hero';

    const stepKey = (name: 'earlier' | 'later'): ReactNode => {
        const target = days[days.indexOf(chosen) + (name === 'later' ? 1 : -1)];
        const step = (): void => {
            if (!target) return;
            onChoose(target.date);
            AccessibilityInfo.announceForAccessibility(speakDay(target, bird, words));
        };
        // Icon mirrors its arrows in a right-to-left language, but the time axis stays as it is.
        const icon = (name === 'later') !== isRtl ? 'chevron-forward' : 'chevron-back';
        return (
            <Raised
                label={words.t(`charts.${name}`)}
                disabled={!target}
                onPress={step}
                faceStyle={styles.key}
                testID={`chart-${name}`}
            >
                <Icon name={icon} color={target ? colors.text : colors.quiet} />
            </Raised>
        );
    };

    return (
        <View testID="chart-readout">
            <Row spread>
                <View style={styles.shrinks}>
                    <AppText size="caption">{words.day(chosen.date, 'weekday')}</AppText>
                    <Row style={{ minHeight: Math.round(FONT_SIZES.hero * leading) }}>
                        <AppText bold size={weightTenths === null ? 'button' : figureSize} color={color}>
                            {figure}
                        </AppText>
                    </Row>
                </View>
                <LeftToRight style={styles.keys}>
                    {stepKey('earlier')}
                    {stepKey('later')}
                </LeftToRight>
            </Row>
            <Row gap={4}>
                {warning && <Icon name="warning" size={16} color={color} />}
                <AppText quiet size="caption" color={color}>
                    {compareWithUsual(chosen, words) ?? ' '}
                </AppText>
            </Row>
            {Platform.OS === 'web' && (
                <AppText aria-live="polite" style={styles.spokenOnly}>
                    {speakDay(chosen, bird, words)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    shrinks: { flexShrink: 1 },
    keys: { gap: SPACE.tight },
    key: { width: SIZE.target, height: SIZE.target - SIZE.ledge },
    spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
