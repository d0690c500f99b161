import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/States';
import { useBird } from '@/hooks/useBirds';
import type { StackProps } from '@/types/routes';

import { EntryEditor } from './EntryEditor';
import { useEditorOpening } from './useEditorOpening';

export function EntryEditorScreen({ route, navigation }: StackProps<'EntryEditor'>): ReactNode {
    const { birdId, date, weigh = false } = route.params;
    const bird = useBird(birdId);
    const query = useEditorOpening({ birdId, date });

    if (bird && query.data) {
        return (
            <EntryEditor
                key={date}
                bird={bird}
                opening={query.data}
                weigh={weigh}
                openDay={(day) => navigation.setParams({ date: day, weigh: false })}
            />
        );
    }
    return (
        <Screen inner title="">
            <Loaded query={query}>{() => null}</Loaded>
        </Screen>
    );
}
