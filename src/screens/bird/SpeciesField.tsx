import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BirdAvatar } from '@/components/BirdAvatar';
import type { Choosing } from '@/components/ChoiceChips';
import { ListRow } from '@/components/ListRow';
import { PickerField } from '@/components/PickerField';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { SPACE } from '@/constants/layout';
import { SPECIES, type SpeciesId } from '@/constants/species';
import { useWords } from '@/context/WordsContext';
import { findSpecies } from '@/utils/speciesSearch';

export function SpeciesField({ value, onChange }: Choosing<SpeciesId>): ReactNode {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    return (
        <>
            <PickerField
                label={t('common.species')}
                shown={t(`species.${value ?? 'other'}`)}
                onPress={() => {
                    Keyboard.dismiss();
                    setOpen(true);
                }}
                testID="bird-species"
            />
            {open && <SpeciesSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
        </>
    );
}

interface SpeciesSheetProps extends Choosing<SpeciesId> {
    onClose: () => void;
}

function SpeciesSheet({ value, onChange, onClose }: SpeciesSheetProps): ReactNode {
    const { t } = useWords();
    const [query, setQuery] = useState('');
    const found = findSpecies(query, t);
    return (
        <Sheet
            title={t('common.species')}
            onClose={onClose}
            pinned={
                <SearchField
                    label={t('common.searchSpecies')}
                    value={query}
                    onChange={setQuery}
                    testID="bird-species-search"
                />
            }
        >
            {!found.length && (
                <AppText quiet style={styles.noMatch}>
                    {t('common.noMatch')}
                </AppText>
            )}
            {[...found, null].map((speciesId) => (
                <ListRow
                    key={speciesId}
                    label={t(`species.${speciesId ?? 'other'}`)}
                    detail={speciesId ? SPECIES[speciesId].latin : undefined}
                    picture={<BirdAvatar bird={{ speciesId }} size={48} />}
                    chosen={speciesId === value}
                    last={!speciesId}
                    onPress={() => {
                        onChange(speciesId);
                        onClose();
                    }}
                    testID={`species-${speciesId ?? 'other'}`}
                />
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({ noMatch: { padding: SPACE.inset } });
