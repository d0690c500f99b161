import type { Language } from '@/constants/languages';
import type { APPEARANCES, WEIGHT_UNITS } from '@/constants/settings';
import type { ThemeColor } from '@/constants/theme';

import type { Instant } from './diary';

export type Appearance = (typeof APPEARANCES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface Settings {
    themeColor: ThemeColor;
    gradient: boolean;
    appearance: Appearance;
    /** Null follows the phone. */
    locale: Language | null;
    weightUnit: WeightUnit;
    autoShare: boolean;
    widgetBirdId: string | null;
    chosenBirdId: string | null;
    /** `HH:MM` on the phone's clock, or null for no reminder. */
    reminderTime: string | null;
    lastBackupAt: Instant | null;
}
