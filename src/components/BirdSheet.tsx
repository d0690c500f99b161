import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useWords } from '@/context/WordsContext';
import { useBirds, useChooseBird } from '@/hooks/useBirds';
import { useFlockOverviews } from '@/hooks/useOverview';

import { BirdAvatar } from './BirdAvatar';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { VerdictBadge } from './VerdictBadge';

interface BirdSheetProps {
    chosenId: string;
    onClose: () => void;
}

export function BirdSheet({ chosenId, onClose }: BirdSheetProps): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const birds = useBirds();
    const chooseBird = useChooseBird();
    const overviews = useFlockOverviews().data;

    return (
        <Sheet title={t('birds.title')} onClose={onClose}>
            {birds.map((bird) => {
                const verdict = overviews?.find(({ birdId }) => birdId === bird.id)?.verdict;
                return (
                    <ListRow
                        key={bird.id}
                        label={bird.name}
                        detail={t(
                            bird.archived
                                ? 'birds.archived'
                                : verdict
                                  ? 'birds.needsLook'
                                  : `species.${bird.speciesId ?? 'other'}`,
                        )}
                        picture={<BirdAvatar bird={bird} size={44} />}
                        chosen={bird.id === chosenId}
                        trailing={verdict ? <VerdictBadge level={verdict.level} /> : undefined}
                        onPress={() => {
                            chooseBird(bird.id);
                            onClose();
                        }}
                        testID="bird-option"
                    />
                );
            })}
            <ListRow
                last
                icon="add-circle-outline"
                label={t('birds.add')}
                onPress={() => {
                    onClose();
                    navigation.navigate('BirdForm');
                }}
                testID="add-bird"
            />
        </Sheet>
    );
}
