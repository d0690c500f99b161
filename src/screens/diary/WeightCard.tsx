import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { VerdictBadge } from '@/components/VerdictBadge';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import type { Overview } from '@/services/diary/overview';
import type { Bird } from '@/types/diary';
import { idealBandOf } from '@/utils/species';
import { weightChange } from '@/utils/weightRule';

import { CountingWeight } from './CountingWeight';
import { RangeBar } from './RangeBar';

interface WeightCardProps {
    bird: Bird;
    overview: Overview;
}

export function WeightCard({ bird, overview: { latest, previous } }: WeightCardProps): ReactNode {
    const { t, day, grams, signedGrams, signedPercent } = useWords();
    const { colors } = useTheme();
    const today = useToday();
    const band = idealBandOf(bird);
    const level = bird.archived ? undefined : latest?.warning?.level;
    const color = level ? { watch: colors.caution, vet: colors.danger }[level] : colors.text;
    const change = latest && previous && weightChange(previous.tenths, latest.tenths);

    return (
        <Card>
            {latest ? (
                <View>
                    <Row spread wraps gap={0}>
                        <AppText quiet size="caption">
                            {latest.date === today ? t('common.today') : day(latest.date, 'weekday')}
                        </AppText>
                        {latest.usualTenths !== null && (
                            <AppText quiet size="caption" testID="diary-usual">
                                {t('common.usualWeight')}{' '}
                                <AppText bold size="caption">
                                    {grams(latest.usualTenths)}
                                </AppText>
                            </AppText>
                        )}
                    </Row>
                    <Row spread wraps>
                        <Row>
                            <CountingWeight key={bird.id} tenths={latest.tenths} color={color} />
                            {level && <VerdictBadge level={level} />}
                        </Row>
                        {change && (
                            <View accessible style={styles.change}>
                                <AppText
                                    bold
                                    color={color}
                                    testID="diary-change"
                                >{`${signedGrams(change.tenths)} · ${signedPercent(change.percent)}`}</AppText>
                                <AppText quiet size="caption">
                                    {t('diary.since', { day: day(previous.date) })}
                                </AppText>
                            </View>
                        )}
                    </Row>
                </View>
            ) : (
                <AppText bold lowered size="lead">
                    {t('diary.noWeight')}
                </AppText>
            )}
            {band && <RangeBar band={band} tenths={latest?.tenths} />}
        </Card>
    );
}

const styles = StyleSheet.create({ change: { flexShrink: 1 } });
