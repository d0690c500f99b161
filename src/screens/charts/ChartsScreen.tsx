import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { BirdSwitcher } from '@/components/BirdSwitcher';
import { Button } from '@/components/Button';
import { Screen, ScreenScroll } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { EmptyState } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useChosenBird } from '@/hooks/useBirds';

import { BirdCharts } from './BirdCharts';

const WINDOWS = [
    { id: '1w', days: 7 },
    { id: '1m', days: 30 },
    { id: '3m', days: 90 },
    { id: '1y', days: 365 },
] as const;

export function ChartsScreen(): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const bird = useChosenBird();
    const [days, setDays] = useState<number | null>(30);

    const segments = [
        ...WINDOWS.map(({ id, days: value }) => ({
            value,
            label: t(`charts.short.${id}`),
            spokenLabel: t(`charts.long.${id}`),
            testID: `range-${id}`,
        })),
        { value: null, label: t('common.all'), testID: 'range-all' },
    ];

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
                        <Segments
                            keepCase
                            label={t('charts.period')}
                            segments={segments}
                            value={days}
                            onChange={setDays}
                        />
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
