export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const WEIGHT_UNITS = ['auto', 'g', 'kg'] as const;
