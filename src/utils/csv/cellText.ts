/**
 * A spreadsheet would run such text, so the export puts an apostrophe before it. Text that already has
 * apostrophes there gets one too, so that taking one off always gives the original.
 */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;

export function withPlainLineEnds(text: string): string {
    return text.replace(/\r\n?/g, '\n');
}

/** Drops only differences that cannot be seen, and that editors and systems add on their own. */
export function tidyText(text: string): string {
    if (!text) return text;
    return withPlainLineEnds(text)
        .replace(CONTROL_CHARACTERS, '')
        .replace(NO_BREAK_SPACES, ' ')
        .normalize('NFC')
        .trim();
}

export function readText(cell: string): string {
    const text = tidyText(cell);
    return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
