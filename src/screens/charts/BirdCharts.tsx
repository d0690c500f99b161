import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { Loaded } from '@/components/States';
import { Tile } from '@/components/Tile';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useRecentPeriod } from '@/hooks/usePeriod';
import type { Bird } from '@/types/diary';

import { ChartCard } from './ChartCard';
import { PeriodCard } from './PeriodCard';

interface BirdChartsProps {
    bird: Bird;
    days: number | null;
}

export function BirdCharts({ bird, days }: BirdChartsProps): ReactNode {
    const { t } = useWords();
    const { colors } = useTheme();
    const navigation = useNavigation();
    const shown = useIsFocused();
    const query = useRecentPeriod(bird.id, days, shown);
    if (!shown && !query.data) return null;
    return (
        <Loaded query={query}>
            {(period) => (
                <>
                    <ChartCard bird={bird} period={period} />

                    <Row wraps gap={SPACE.fields}>
                        <Tile
                            icon="document-text-outline"
                            label={t('summary.title')}
                            statusFill={colors.song}
                            onPress={() => navigation.navigate('VetSummary', { birdId: bird.id, ...period.range })}
                            testID="charts-summary"
                        />
                        <Tile
                            icon="share-outline"
                            label={t('common.export')}
                            statusFill={colors.food}
                            onPress={() => navigation.navigate('Export', { birdId: bird.id })}
                            testID="open-export"
                        />
                    </Row>
                    <PeriodCard bird={bird} period={period} />
                </>
            )}
        </Loaded>
    );
}
