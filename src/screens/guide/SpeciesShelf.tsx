import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { SpeciesId } from '@/constants/species';
import { useWords } from '@/context/WordsContext';

import { rangeText } from './rangeText';

interface SpeciesShelfProps {
    title: string;
    speciesIds: SpeciesId[];
}

export function SpeciesShelf({ title, speciesIds }: SpeciesShelfProps): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Card flush title={title}>
            {speciesIds.map((speciesId, index) => (
                <ListRow
                    key={speciesId}
                    label={t(`species.${speciesId}`)}
                    detail={rangeText(speciesId, t)}
                    picture={<SpeciesPicture speciesId={speciesId} size={52} />}
                    last={index === speciesIds.length - 1}
                    onPress={() => navigation.navigate('Species', { speciesId })}
                    testID={`guide-${speciesId}`}
                />
            ))}
        </Card>
    );
}
