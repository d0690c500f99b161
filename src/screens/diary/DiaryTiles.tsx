import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Row } from '@/components/Row';
import { Tile } from '@/components/Tile';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useBirds } from '@/hooks/useBirds';

interface DiaryTilesProps {
    birdId: string;
}

export const DiaryTiles = memo(function DiaryTiles({ birdId }: DiaryTilesProps): ReactNode {
    const { t } = useWords();
    const { colors } = useTheme();
    const { navigate } = useNavigation();
    const hasFlock = useBirds().filter((bird) => !bird.archived).length > 1;
    return (
        <Row wraps gap={SPACE.fields}>
            <Tile
                icon="time-outline"
                label={t('common.history')}
                statusFill={colors.food}
                onPress={() => navigate('History', { birdId })}
                testID="open-history"
            />
            {hasFlock && (
                <Tile
                    icon="scale-outline"
                    label={t('diary.weighEveryone')}
                    statusFill={colors.good}
                    onPress={() => navigate('Flock')}
                    testID="open-flock"
                />
            )}
            <Tile
                icon="create-outline"
                label={t('diary.editBird')}
                onPress={() => navigate('BirdForm', { birdId })}
                testID="edit-bird"
            />
            {hasFlock && (
                <Tile
                    icon="share-outline"
                    label={t('common.export')}
                    onPress={() => navigate('Export', { birdId })}
                    testID="diary-export"
                />
            )}
        </Row>
    );
});
