export const INK = '#252525';
export const PAPER = '#FFFFFF';

export const ACCENTS = {
    blue: '#4463F7',
    violet: '#7C4DEB',
    coral: '#FF5151',
    orange: '#FF8C42',
    amber: '#F9C117',
    green: '#26F170',
    teal: '#2DD4C8',
    pink: '#FF8FC1',
} as const;

export type ThemeColor = keyof typeof ACCENTS;
export const THEME_COLORS = Object.keys(ACCENTS) as ThemeColor[];

/** The second colour of each theme's corner glow. */
export const GLOW_PARTNERS: Record<ThemeColor, ThemeColor> = {
    blue: 'coral',
    violet: 'pink',
    coral: 'amber',
    orange: 'pink',
    amber: 'orange',
    green: 'teal',
    teal: 'blue',
    pink: 'violet',
};

export const LIGHT_SURFACES = {
    page: PAPER,
    card: PAPER,
    field: '#F5F5F5',
    rule: '#E0E0E0',
    grid: '#F3F3F3',
    outline: INK,
    ledge: INK,
    underside: '#C9C9C9',
    text: INK,
    quiet: '#666666',
    danger: '#B81D1D',
    dangerWash: '#FFECEC',
    caution: '#7A5600',
    cautionWash: '#FFF5D6',
    band: '#D7FBE4',
    scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Surfaces = typeof LIGHT_SURFACES;

export const DARK_SURFACES: Surfaces = {
    page: '#17171A',
    card: INK,
    field: '#303034',
    rule: '#444449',
    grid: '#202024',
    outline: '#DADADA',
    ledge: '#DADADA',
    underside: '#55555B',
    text: '#F5F5F5',
    quiet: '#B4B4B8',
    danger: '#FF9A9A',
    dangerWash: '#451B1D',
    caution: '#FFD75E',
    cautionWash: '#3D320F',
    band: '#1D4430',
    scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Flat fills that mean the same in every theme. Ink is the label colour on each. */
export const STATUS_FILLS = {
    good: ACCENTS.green,
    fair: ACCENTS.amber,
    poor: ACCENTS.coral,
    food: ACCENTS.amber,
    song: ACCENTS.teal,
    heart: ACCENTS.coral,
} as const;

export const MIN_CONTRAST = 4.5;
