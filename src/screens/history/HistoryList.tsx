import { useCallback, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type ListRenderItem } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, Loaded } from '@/components/States';
import { SPACE } from '@/constants/layout';
import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { useHistory } from '@/hooks/useHistory';
import { usePageStyle } from '@/hooks/usePageStyle';
import type { Day } from '@/types/diary';
import type { HistoryItem } from '@/types/history';

import { NO_FILTER, partsOf } from './filter';
import { FilterBar, type FilterBarProps } from './FilterBar';
import { HistoryRow } from './HistoryRow';
import { SwipeArea } from './SwipeToDelete';

const ROWS_PER_SCREEN = 7;
const MOUNTED_SCREENS = 5;

const dateOfItem = (item: HistoryItem): Day => item.date;

interface HistoryListProps extends FilterBarProps {
    birdId: string;
    onOpen: (date: Day) => void;
}

export function HistoryList({ birdId, filter, onFilter, onOpen }: HistoryListProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const today = useToday();
    const pageStyle = usePageStyle();
    const history = useHistory(birdId, filter);
    const { showFailure } = useMessages();
    const deleteEntry = useEntryDeletion();
    const deleteDay = useCallback(
        (date: Day) => deleteEntry(birdId, date).catch(showFailure),
        [deleteEntry, birdId, showFailure],
    );
    const renderItem = useCallback<ListRenderItem<HistoryItem>>(
        ({ item }) => (
            <View style={styles.cell}>
                <HistoryRow item={item} onOpen={onOpen} onDelete={deleteDay} />
            </View>
        ),
        [onOpen, deleteDay],
    );

    const empty = (): ReactNode =>
        filter.text || partsOf(filter, words).length ? (
            <EmptyState title={t('history.noMatch')} testID="history-no-match">
                <Button
                    kind="plain"
                    label={t('common.clear')}
                    onPress={() => onFilter(NO_FILTER)}
                    testID="history-clear"
                />
            </EmptyState>
        ) : (
            !history.isPlaceholderData && (
                <EmptyState title={t('history.empty')} testID="history-empty">
                    <Button
                        icon="add"
                        label={t('diary.addRecord')}
                        onPress={() => onOpen(today)}
                        testID="history-add"
                    />
                </EmptyState>
            )
        );

    return (
        <SwipeArea>
            <FlatList
                data={history.error ? undefined : history.data}
                keyExtractor={dateOfItem}
                renderItem={renderItem}
                ListHeaderComponent={<FilterBar filter={filter} onFilter={onFilter} />}
                ListEmptyComponent={<Loaded query={history}>{empty}</Loaded>}
                initialNumToRender={ROWS_PER_SCREEN}
                maxToRenderPerBatch={ROWS_PER_SCREEN}
                windowSize={MOUNTED_SCREENS}
                onEndReached={() => history.hasNextPage && void history.fetchNextPage({ cancelRefetch: false })}
                // A browser takes any scroll for a drag, even the one of a list that a search has shortened.
                keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
                keyboardShouldPersistTaps="handled"
                automaticallyAdjustKeyboardInsets
                contentContainerStyle={pageStyle}
                testID="history-list"
            />
        </SwipeArea>
    );
}

// Not `gap`, which the list leaves out when it measures the rows that it has unmounted.
const styles = StyleSheet.create({ cell: { paddingTop: SPACE.fields } });
