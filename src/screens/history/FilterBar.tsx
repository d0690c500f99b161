import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import type { HistoryFilter } from '@/types/history';

import { partsOf } from './filter';
import { FilterSheet } from './FilterSheet';
import { SquareButton } from './SquareButton';

export interface FilterBarProps {
    filter: HistoryFilter;
    onFilter: (changes: Partial<HistoryFilter>) => void;
}

export function FilterBar({ filter, onFilter }: FilterBarProps): ReactNode {
    const words = useWords();
    const [choosing, setChoosing] = useState(false);
    const parts = partsOf(filter, words);
    return (
        <View style={styles.bar}>
            <Row>
                <View style={styles.search}>
                    <SearchField
                        label={words.t('history.search')}
                        value={filter.text}
                        onChange={(text) => onFilter({ text })}
                        testID="history-search"
                    />
                </View>
                <SquareButton
                    icon="funnel-outline"
                    label={words.t('history.filters')}
                    onPress={() => setChoosing(true)}
                    testID="history-filters"
                />
            </Row>
            {parts.length > 0 && (
                <Row wraps>
                    {parts.map(({ name, label }) => (
                        <Chip
                            key={name}
                            chosen
                            icon="close"
                            label={label}
                            onPress={() => onFilter({ [name]: [] })}
                            testID={`filtered-${name}`}
                        />
                    ))}
                </Row>
            )}
            {choosing && <FilterSheet filter={filter} onFilter={onFilter} onClose={() => setChoosing(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({ bar: { gap: SPACE.tight }, search: { flex: 1 } });
