export const SPACE = { gutter: 25, narrowGutter: 14, cards: 16, fields: 12, inset: 15, tight: 8 } as const;
export const RADIUS = { card: 10, button: 12, sheet: 20, round: 999 } as const;
export const OUTLINE = { card: 2.5, control: 2 } as const;
export const SIZE = { target: 44, control: 50, ledge: 4, tabDisc: 52, tabBar: 92, form: 400, page: 560 } as const;
export const MOTION_MS = { sink: 120, slide: 300, count: 450 } as const;
/** Below this window width the page gives up part of its gutter. */
export const NARROW_WIDTH = 360;

export const FONT_SIZES = {
    hero: 46,
    title: 32,
    lead: 24,
    button: 20,
    label: 18,
    body: 16,
    caption: 14,
    tiny: 12,
} as const;

export const FONT_FAMILIES = { regular: 'Geologica_300Light', bold: 'Geologica_800ExtraBold' } as const;
