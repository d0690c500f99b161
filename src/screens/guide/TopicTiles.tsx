import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { Tile } from '@/components/Tile';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

import { topicTitle, type GuideTexts } from './topics';

const TILES = [
    { topic: 'weight', icon: 'scale-outline', fill: 'song' },
    { topic: 'body', icon: 'hand-left-outline', fill: 'good' },
    { topic: 'diet', icon: 'nutrition-outline', fill: 'food' },
    { topic: 'vet', icon: 'medkit-outline', fill: 'poor' },
] as const;

interface TopicTilesProps {
    guide: GuideTexts;
}

export function TopicTiles({ guide }: TopicTilesProps): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Row wraps gap={SPACE.fields}>
            {TILES.map(({ topic, icon, fill }) => (
                <Tile
                    key={topic}
                    label={topicTitle(topic, t, guide)}
                    icon={icon}
                    statusFill={colors[fill]}
                    onPress={() => navigation.navigate('Article', { topic })}
                    testID={`topic-${topic}`}
                />
            ))}
        </Row>
    );
}
