/** Weights and food are counted in whole tenths of a gram, so sums and comparisons are exact. */
export const WEIGHT_RANGE = { min: 10, max: 200_000 } as const;
export const FOOD_RANGE = { min: 0, max: 10_000 } as const;

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PHOTOS = 4;
export const EARLIEST_DAY = '1900-01-01';

/** Photos are stored at the size the gallery takes, so sharing one needs no second encoding. */
export const PHOTO_LONG_EDGE = 1600;
export const THUMBNAIL_LONG_EDGE = 320;
