import type { ReactNode } from 'react';

import { Screen, ScreenScroll } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useBird } from '@/hooks/useBirds';
import { useVetRecord } from '@/hooks/usePeriod';
import type { StackProps } from '@/types/routes';

import { SummarySheet } from './SummarySheet';

export function VetSummaryScreen({ route }: StackProps<'VetSummary'>): ReactNode {
    const { t } = useWords();
    const { birdId, from, to } = route.params;
    const bird = useBird(birdId);
    const query = useVetRecord(birdId, { from, to });
    return (
        <Screen inner title={t('summary.title')} testID="summary-screen">
            <ScreenScroll>
                <Loaded query={query}>{(record) => bird && <SummarySheet bird={bird} record={record} />}</Loaded>
            </ScreenScroll>
        </Screen>
    );
}
