import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen, ScreenScroll } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useBird, useChosenBird } from '@/hooks/useBirds';
import { useOverview } from '@/hooks/useOverview';
import type { Overview } from '@/services/diary/overview';
import type { Bird } from '@/types/diary';

import { BackupNudge } from './BackupNudge';
import { DiaryHeader } from './DiaryHeader';
import { DiaryTiles } from './DiaryTiles';
import { FirstRun } from './FirstRun';
import { MascotCard } from './MascotCard';
import { TodayCard } from './TodayCard';
import { WeightCard } from './WeightCard';

export function DiaryScreen(): ReactNode {
    const bird = useChosenBird();
    return bird ? <BirdDiary chosen={bird} /> : <FirstRun />;
}

interface BirdDiaryProps {
    chosen: Bird;
}

function BirdDiary({ chosen }: BirdDiaryProps): ReactNode {
    const query = useOverview(chosen.id, { keepsLast: true });
    // On a switch, the last bird stays whole until the next one's figures are read.
    const bird = useBird(query.data?.birdId) ?? chosen;
    return (
        <Screen glow="wide" testID="diary">
            <ScreenScroll>
                <DiaryHeader bird={bird} overview={query.data} />
                <Loaded query={query}>
                    {(overview) => overview?.birdId === bird.id && <DiaryCards bird={bird} overview={overview} />}
                </Loaded>
                <DiaryTiles birdId={bird.id} />
                <BackupNudge />
            </ScreenScroll>
        </Screen>
    );
}

interface DiaryCardsProps {
    bird: Bird;
    overview: Overview;
}

function DiaryCards({ bird, overview }: DiaryCardsProps): ReactNode {
    const { t } = useWords();
    const today = useToday();
    const navigation = useNavigation();
    const { todayEntry } = overview;
    const openToday = (weigh: boolean): void =>
        navigation.navigate('EntryEditor', { birdId: bird.id, date: today, weigh });
    return (
        <>
            <WeightCard bird={bird} overview={overview} />
            {!bird.archived && !todayEntry?.weightTenths && (
                <Button
                    icon="add"
                    label={t(todayEntry ? 'diary.addWeight' : 'diary.addRecord')}
                    onPress={() => openToday(true)}
                    testID="entry-add"
                />
            )}
            <MascotCard bird={bird} overview={overview} />
            {!bird.archived && <TodayCard birdId={bird.id} entry={todayEntry} onOpen={() => openToday(false)} />}
        </>
    );
}
