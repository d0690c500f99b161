import type { ReactNode } from 'react';

import { BirdSwitcher } from '@/components/BirdSwitcher';
import { Screen } from '@/components/Screen';
import { useChosenBird } from '@/hooks/useBirds';

import { FirstRun } from './FirstRun';

export function DiaryScreen(): ReactNode {
    const bird = useChosenBird();
    if (!bird) return <FirstRun />;
    return (
        <Screen keepCase title={bird.name} action={<BirdSwitcher bird={bird} />}>
            {null}
        </Screen>
    );
}
