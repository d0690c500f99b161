import type { ReactNode } from 'react';

import { Drawing } from '@/components/art/Drawing';
import { KEEL_SCORES } from '@/constants/art/keel';

import { Term } from './Term';
import type { GuideTexts } from './topics';

interface KeelScoresProps {
    guide: GuideTexts;
}

export function KeelScores({ guide }: KeelScoresProps): ReactNode {
    return KEEL_SCORES.map(({ id, shapes }) => (
        <Term
            key={id}
            picture={<Drawing shapes={shapes} size={64} />}
            name={guide(`keel.${id}.name`)}
            hint={guide(`keel.${id}.hint`)}
        />
    ));
}
