import type { Day } from '@/types/diary';

import type { FieldFrameProps } from './FieldFrame';

export interface DayFieldProps extends Omit<FieldFrameProps, 'children'> {
    value: Day | null;
    /** In a browser a day past `latest` can still be typed, so check it before use. */
    onChange: (day: Day) => unknown;
    /** Makes the day optional. */
    onClear?: () => void;
    latest?: Day;
    testID?: string;
}
