export const CSV_HEADER = ['date', 'bird', 'species', 'weight_g', 'condition', 'song', 'food_g', 'note'];
/** What a column of an imported log can hold, in the export's order. */
export const COLUMN_ROLES = ['date', 'bird', 'species', 'weight', 'condition', 'song', 'food', 'note'] as const;

export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 } as const;

/** Fifty birds weighed daily for thirty years make 548,000 rows and 4.4 million cells. */
export const LOG_LIMITS = {
    bytes: 100_000_000,
    rows: 1_000_000,
    cells: 10_000_000,
    /** Also the most birds, since a log may give each its own column. */
    columns: 200,
    lineLength: 65_536,
} as const;
