import { useCallback, useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useWords } from '@/context/WordsContext';
import { useBird } from '@/hooks/useBirds';
import { useHistoryCount } from '@/hooks/useHistory';
import type { Day } from '@/types/diary';
import type { StackProps } from '@/types/routes';

import { NO_FILTER } from './filter';
import { HistoryCalendar } from './HistoryCalendar';
import { HistoryList } from './HistoryList';
import { SquareButton } from './SquareButton';

export function HistoryScreen({ navigation, route }: StackProps<'History'>): ReactNode {
    const { birdId } = route.params;
    const { t } = useWords();
    const bird = useBird(birdId);
    const [filter, setFilter] = useState(NO_FILTER);
    const [showsCalendar, setShowsCalendar] = useState(false);
    const count = useHistoryCount(birdId, showsCalendar ? NO_FILTER : filter);
    const open = useCallback((date: Day) => navigation.navigate('EntryEditor', { birdId, date }), [navigation, birdId]);

    return (
        <Screen
            inner
            title={t('common.history')}
            subtitle={[bird?.name, count !== undefined && t('common.records', { count })].filter(Boolean).join(' · ')}
            action={
                <SquareButton
                    icon={showsCalendar ? 'list-outline' : 'calendar-outline'}
                    label={t(showsCalendar ? 'history.list' : 'history.calendar')}
                    onPress={() => setShowsCalendar(!showsCalendar)}
                    testID="history-view"
                />
            }
            testID="history"
        >
            {showsCalendar ? (
                <HistoryCalendar birdId={birdId} onOpen={open} />
            ) : (
                <HistoryList
                    birdId={birdId}
                    filter={filter}
                    onFilter={(changes) => setFilter((current) => ({ ...current, ...changes }))}
                    onOpen={open}
                />
            )}
        </Screen>
    );
}
