import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpeciesPicture } from '@/components/art/SpeciesPicture';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { OUTLINE, RADIUS } from '@/constants/layout';
import type { SpeciesId } from '@/constants/species';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { GuideTopic } from '@/types/routes';
import { speciesNotes } from '@/utils/speciesNotes';

import { Points } from './Points';
import { rangeText } from './rangeText';
import { SignList } from './SignList';
import { topicTitle, type GuideTexts } from './topics';

interface SpeciesCardsProps {
    speciesId: SpeciesId;
    guide: GuideTexts;
}

/** The four topics for one species. Each card's title opens the general article. */
export function SpeciesCards({ speciesId, guide }: SpeciesCardsProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const navigation = useNavigation();
    const notes = (topic: GuideTopic): string[] => speciesNotes(speciesId, topic).map((note) => guide(`notes.${note}`));
    const heading = (topic: GuideTopic): ComponentProps<typeof Card> => ({
        title: topicTitle(topic, t, guide),
        link: { onPress: () => navigation.navigate('Article', { topic }), testID: `more-${topic}` },
    });
    return (
        <>
            <View style={styles.portrait}>
                <SpeciesPicture speciesId={speciesId} size={160} />
            </View>
            <Card {...heading('weight')}>
                <AppText bold size="title" testID="ideal-range">
                    {rangeText(speciesId, t)}
                </AppText>
                <Points texts={[t('common.rangeCaveat'), ...notes('weight')]} />
            </Card>
            <Card {...heading('body')}>
                <Points texts={[...notes('body'), guide('sections.keel.text')]} />
            </Card>
            <Card {...heading('diet')}>
                <Points texts={notes('diet')} />
                <AppText bold role="heading">
                    {guide('sections.never.title')}
                </AppText>
                <Points texts={[guide('sections.never.text')]} />
            </Card>
            <Card {...heading('vet')}>
                <Points texts={[guide('sections.now.text'), ...notes('vet')]} />
                <AppText bold role="heading">
                    {guide('sections.now.title')}
                </AppText>
                <SignList urgent />
            </Card>
            <Notice text={guide('disclaimer')} />
        </>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    portrait: {
        alignSelf: 'center',
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.round,
    },
}));
