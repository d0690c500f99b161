import type { Language } from '@/constants/languages';

/**
 * Formats with Western digits and no grouping, because `1.250 g` is ambiguous across regions. Intl supplies only
 * the decimal separator: on iOS it ignores the `-u-nu-latn` extension, and rounds ties to even.
 */
export function createNumberFormatter(language: Language): (value: number, decimals?: number) => string {
    const decimalSeparator = new Intl.NumberFormat(language).format(0.5).includes(',') ? ',' : '.';
    return (value, decimals = 0) => {
        // `toFixed` alone rounds 5.05 down, because its binary value is slightly below the tie.
        const rounded = Math.round(value * 10 ** decimals) / 10 ** decimals;
        return rounded.toFixed(decimals).replace('.', decimalSeparator);
    };
}

/** Returns the sign of `value` after rounding to one decimal. */
export function getSign(value: number): string {
    if (Math.abs(value) < 0.05) return '±';
    return value < 0 ? '−' : '+';
}
