import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Chip } from '@/components/Chip';
import { SPACE } from '@/constants/layout';
import { SPECIES_IDS } from '@/constants/species';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useGutter } from '@/hooks/usePageStyle';

const CHOICES = [null, ...SPECIES_IDS];

interface SpeciesChipsProps {
    chosen: string | null;
    onChoose: (speciesId: string | null) => void;
}

export const SpeciesChips = memo(function SpeciesChips({ chosen, onChoose }: SpeciesChipsProps): ReactNode {
    const { t } = useWords();
    const { isRtl } = useTheme();
    const gutter = useGutter();
    return (
        <View role="radiogroup" aria-label={t('common.species')} style={{ marginHorizontal: -gutter }}>
            <FlatList
                horizontal
                data={CHOICES}
                extraData={chosen}
                keyExtractor={(speciesId) => speciesId ?? 'all'}
                // FlatList virtualizes by `I18nManager.isRTL`, which stays false because the app sets its own direction.
                initialNumToRender={isRtl ? CHOICES.length : 5}
                maxToRenderPerBatch={3}
                windowSize={7}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={{ paddingHorizontal: gutter }}
                renderItem={({ item: speciesId }) => (
                    <Chip
                        role="radio"
                        label={speciesId ? t(`species.${speciesId}`) : t('common.all')}
                        picture={speciesId && <SpeciesPicture speciesId={speciesId} size={32} />}
                        chosen={speciesId === chosen}
                        onPress={() => onChoose(speciesId)}
                        style={{ marginEnd: SPACE.tight }}
                        testID={`filter-${speciesId ?? 'all'}`}
                    />
                )}
            />
        </View>
    );
});
