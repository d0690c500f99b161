const BLACK = '#000';
const WHITE = '#FFF';

/** Greys only, far enough apart for an office printer. */
export const PRINT_COLORS = {
    card: WHITE,
    field: '#EEE',
    outline: BLACK,
    quiet: '#444',
    accent: BLACK,
    band: '#ECECEC',
    cautionWash: '#D6D6D6',
    dangerWash: '#BDBDBD',
    good: WHITE,
    fair: '#AAA',
    poor: BLACK,
    food: '#AAA',
    song: '#777',
} as const;

export const PRINT_MARGIN_POINTS = 32;

// Flexbox instead of CSS `columns`, which WebKit collapses to one column when printing.
export const PRINT_STYLE = `
@page { margin: ${PRINT_MARGIN_POINTS}pt }
* { margin: 0 }
body { font: 12px/1.35 system-ui, sans-serif; color: ${BLACK}; background: ${WHITE}; overflow-wrap: anywhere }
header, .figures { display: flex; justify-content: space-between; gap: 16px; padding-bottom: 8px }
header { align-items: flex-end; border-bottom: 2px solid; margin-bottom: 8px }
header div + div { text-align: end; flex: none }
h1 { font-size: 24px; line-height: 1.2 }
.figures b { font-size: 17px }
svg { display: block; width: 100%; direction: ltr; font-size: 10px; overflow: visible }
text { unicode-bidi: plaintext }
.columns { display: flex; gap: 24px }
.column { flex: 1 }
.column:empty { display: none }
section { break-inside: avoid; padding-top: 8px }
.compact { font-size: 10px; line-height: 1.25 }
h2 { font-size: 1.1em; border-bottom: 1px solid; margin-bottom: 3px }
section b { margin-inline-end: 4px }
footer { margin-top: 10px; font-size: 10px }
`;
