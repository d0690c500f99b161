import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScroll } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/States';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useBirds } from '@/hooks/useBirds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useFlockOverviews } from '@/hooks/useOverview';
import type { Overview } from '@/services/diary/overview';
import type { Bird, Day } from '@/types/diary';

import { FlockRow } from './FlockRow';
import { ScaleCard } from './ScaleCard';
import { useFlockRound, type FlockMember } from './useFlockRound';

function memberOf(bird: Bird, { todayEntry, latest, previous, verdict }: Overview, today: Day): FlockMember {
    const earlier = [latest, previous].find((weighing) => weighing && weighing.date < today);
    return { bird, verdict, todayTenths: todayEntry?.weightTenths ?? null, previous: earlier ?? null };
}

export function FlockScreen(): ReactNode {
    const { t, list } = useWords();
    const today = useToday();
    const query = useFlockOverviews();
    const members = useBirds().flatMap((bird) => {
        const overview = query.data?.find(({ birdId }) => birdId === bird.id);
        return overview ? memberOf(bird, overview, today) : [];
    });
    const round = useFlockRound(members);
    const guard = useLeaveGuard(round.hasUnsavedText);
    const scroll = useRef<ScrollView>(null);

    const left = members.filter(({ todayTenths }) => todayTenths === null).length;
    const worrying = members.filter(({ verdict }) => verdict).map(({ bird }) => bird.name);
    const needsVet = members.some(({ verdict }) => verdict && verdict.level !== 'watch');

    return (
        <Screen
            inner
            title={t('diary.weighEveryone')}
            subtitle={query.data && t('flock.left', { number: left })}
            testID="flock"
        >
            <Loaded query={query}>
                {() => (
                    <ScreenScroll form ref={scroll} keyboardShouldPersistTaps="always">
                        {round.current ? (
                            <ScaleCard member={round.current} round={round} />
                        ) : (
                            <EmptyState troubled={worrying.length > 0} title={t('flock.finished')}>
                                <Button label={t('common.done')} onPress={() => guard.leave()} testID="flock-done" />
                            </EmptyState>
                        )}
                        {worrying.length > 0 && (
                            <Notice
                                tone={needsVet ? 'danger' : 'caution'}
                                text={t('flock.needLook', { names: list(worrying) })}
                                testID="flock-worry"
                            />
                        )}
                        <Card flush>
                            {members.map((member, index) => (
                                <FlockRow
                                    key={member.bird.id}
                                    member={member}
                                    current={member === round.current}
                                    skipped={round.isSkipped(member)}
                                    last={index === members.length - 1}
                                    onPress={() => {
                                        round.turnTo(member);
                                        scroll.current?.scrollTo({ y: 0, animated: false });
                                    }}
                                />
                            ))}
                        </Card>
                    </ScreenScroll>
                )}
            </Loaded>
        </Screen>
    );
}
