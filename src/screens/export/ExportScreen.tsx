import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { birdOptions } from '@/components/OptionSheet';
import { Screen, ScreenScroll } from '@/components/Screen';
import { SelectField } from '@/components/SelectField';
import { EmptyState } from '@/components/States';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { useBirds } from '@/hooks/useBirds';
import type { StackProps } from '@/types/routes';
import { birdToShow } from '@/utils/birds';

import { ExportPeriod } from './ExportPeriod';

export function ExportScreen({ route, navigation }: StackProps<'Export'>): ReactNode {
    const { t } = useWords();
    const birds = useBirds();
    const { chosenBirdId } = useSettings();
    const [birdId, setBirdId] = useState(route.params?.birdId ?? chosenBirdId);
    const bird = birdToShow(birds, birdId);
    return (
        <Screen inner title={t('common.export')} testID="export-screen">
            <ScreenScroll form>
                {bird ? (
                    <>
                        <SelectField
                            label={t('common.bird')}
                            sheetTitle={t('birds.title')}
                            options={birdOptions(birds, t)}
                            value={bird.id}
                            onChange={setBirdId}
                            testID="export-bird"
                        />
                        <ExportPeriod bird={bird} />
                    </>
                ) : (
                    <EmptyState title={t('common.records', { count: 0 })}>
                        <Button label={t('common.addBird')} onPress={() => navigation.navigate('BirdForm')} />
                    </EmptyState>
                )}
            </ScreenScroll>
        </Screen>
    );
}
