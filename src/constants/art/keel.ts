import type { Shape } from '@/types/art';

import { oval } from './oval';
import { PAINTS } from './paints';

function chest(muscle: string, disc: string): Shape[] {
    return [
        { d: oval(50, 50, 50), color: disc },
        { d: `M18 68${muscle}Z`, fill: PAINTS.coral },
        { d: 'M18 68Q44 66 46 56L47 30Q50 24 53 30L54 56Q56 66 82 68Q50 80 18 68Z', fill: PAINTS.white },
    ];
}

/** The chest in cross-section, ridge upwards, for each score from 1 to 5. */
export const KEEL_SCORES = [
    { id: 'wasted', shapes: chest('Q42 60 47 38H53Q58 60 82 68', PAINTS.palePink) },
    { id: 'thin', shapes: chest('L47 33H53L82 68', PAINTS.paleYellow) },
    { id: 'right', shapes: chest('Q21 38 50 28Q79 38 82 68', PAINTS.paleGreen) },
    { id: 'heavy', shapes: chest('C11 38 26 25 50 26C74 25 89 38 82 68', PAINTS.paleYellow) },
    { id: 'obese', shapes: chest('C3 50 11 20 30 19H41L50 24L59 19H70C89 20 97 50 82 68', PAINTS.palePink) },
] as const;
