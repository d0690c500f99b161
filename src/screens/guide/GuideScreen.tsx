import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/AdSlot';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { EmptyState, Loaded } from '@/components/States';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import { useBirds } from '@/hooks/useBirds';
import { useGuideTexts } from '@/hooks/useGuideTexts';
import { usePageStyle } from '@/hooks/usePageStyle';
import { findSpecies } from '@/utils/speciesSearch';

import { shelve } from './shelves';
import { SpeciesShelf } from './SpeciesShelf';
import { TopicTiles } from './TopicTiles';

export function GuideScreen(): ReactNode {
    const { t } = useWords();
    const texts = useGuideTexts();
    const pageStyle = usePageStyle();
    const [search, setSearch] = useState('');
    const shelves = shelve(findSpecies(search, t), useBirds());
    const browsing = search.trim() === '';
    return (
        <Screen title={t('tabs.Guide')}>
            <Loaded query={texts}>
                {(guide) => (
                    <FlatList
                        data={shelves}
                        initialNumToRender={2}
                        maxToRenderPerBatch={3}
                        keyboardShouldPersistTaps="handled"
                        automaticallyAdjustKeyboardInsets
                        contentContainerStyle={[pageStyle, styles.stack]}
                        ListHeaderComponent={
                            <View style={styles.stack}>
                                <SearchField
                                    label={t('common.searchSpecies')}
                                    value={search}
                                    onChange={setSearch}
                                    testID="search-guide"
                                />
                                {browsing && <TopicTiles guide={guide} />}
                                {browsing && <AdSlot placement="guide" />}
                            </View>
                        }
                        renderItem={({ item: { key, speciesIds } }) => (
                            <SpeciesShelf
                                title={key === 'kept' ? t('birds.title') : guide(`groups.${key}`)}
                                speciesIds={speciesIds}
                            />
                        )}
                        ListEmptyComponent={<EmptyState title={t('common.noMatch')} testID="no-species" />}
                        ListFooterComponent={browsing ? <Notice text={guide('disclaimer')} /> : null}
                    />
                )}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.cards } });
