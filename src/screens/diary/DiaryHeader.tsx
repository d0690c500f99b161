import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BirdSwitcher } from '@/components/BirdSwitcher';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import type { Overview } from '@/services/diary/overview';
import type { Bird } from '@/types/diary';

const LONG_NAME = 12;

interface DiaryHeaderProps {
    bird: Bird;
    overview: Overview | null | undefined;
}

export function DiaryHeader({ bird, overview }: DiaryHeaderProps): ReactNode {
    const { t } = useWords();
    const streakLine = overview?.streak ? t('diary.streak', { count: overview.streak }) : t('diary.noStreak');
    return (
        <Row gap={SPACE.fields} style={styles.header}>
            <View style={styles.words}>
                <AppText lowered size="label" testID="diary-streak">
                    {bird.archived ? t('birds.archived') : streakLine}
                </AppText>
                <AppText bold role="heading" size={bird.name.length > LONG_NAME ? 'lead' : 'title'} testID="diary-bird">
                    {bird.name}
                </AppText>
            </View>
            <BirdSwitcher bird={bird} />
        </Row>
    );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.fields }, words: { flex: 1 } });
