import type { ReactNode } from 'react';

import { Screen, ScreenScroll } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { SPECIES } from '@/constants/species';
import { useWords } from '@/context/WordsContext';
import { useGuideTexts } from '@/hooks/useGuideTexts';
import type { StackProps } from '@/types/routes';

import { SpeciesCards } from './SpeciesCards';

export function SpeciesScreen({ route }: StackProps<'Species'>): ReactNode {
    const { speciesId } = route.params;
    const { t } = useWords();
    const texts = useGuideTexts();
    return (
        <Screen
            inner
            keepCase
            title={t(`species.${speciesId}`)}
            subtitle={SPECIES[speciesId].latin}
            testID="species-page"
        >
            <ScreenScroll>
                <Loaded query={texts}>{(guide) => <SpeciesCards speciesId={speciesId} guide={guide} />}</Loaded>
            </ScreenScroll>
        </Screen>
    );
}
