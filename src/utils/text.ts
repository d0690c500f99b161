/** The code point of zero in Arabic, Persian, Devanagari, Bengali and Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Accents, Hebrew points and Arabic vowel marks. Marks that make another letter (Thai, Hindi, kana) stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0640|\u0670/g;

/** The keypad follows the phone's region, so any digit set can arrive in any app language. */
export function westernDigits(text: string): string {
    return text
        .normalize('NFKC')
        .replace(DIRECTION_MARKS, '')
        .replace(OTHER_DIGITS, (digit) => {
            const code = digit.charCodeAt(0);
            return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
        });
}

/** The form in which text is searched: no letter case, accents or width. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .toUpperCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(/[‘’]/g, "'")
        .replace(/Ø/g, 'O')
        .replace(/Ł/g, 'L')
        .replace(/Đ/g, 'D')
        .normalize('NFC');
}

/** Counted as SQLite counts them, so an emoji is one character in the form and in the constraint. */
export function characterCount(text: string): number {
    return [...text].length;
}
