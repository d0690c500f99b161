import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { BirdSwitcher } from '@/components/BirdSwitcher';
import { Button } from '@/components/Button';
import { PeriodSegments } from '@/components/PeriodSegments';
import { Screen, ScreenScroll } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useChosenBird } from '@/hooks/useBirds';

import { BirdCharts } from './BirdCharts';

export function ChartsScreen(): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const bird = useChosenBird();
    const [days, setDays] = useState<number | null>(30);

    return (
        <Screen
            title={t('tabs.Charts')}
            subtitle={bird?.name}
            action={bird && <BirdSwitcher bird={bird} />}
            testID="charts-screen"
        >
            <ScreenScroll>
                {bird ? (
                    <>
                        <PeriodSegments days={days} onChange={setDays} testID="range" />
                        <BirdCharts key={bird.id} bird={bird} days={days} />
                    </>
                ) : (
                    <EmptyState title={t('charts.tooFew')}>
                        <Button label={t('common.addBird')} onPress={() => navigation.navigate('BirdForm')} />
                    </EmptyState>
                )}
            </ScreenScroll>
        </Screen>
    );
}
