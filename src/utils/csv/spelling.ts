import type { Doubt } from '@/types/csv';

/** A cell, and its value under each way of writing in which it makes sense. */
export interface Spelled<Style extends string, Value> {
    text: string;
    readings: Partial<Record<Style, Value>>;
    /** The different values that it could have, taken on its own. */
    possible: Value[];
}

export interface Settled<Style, Value> {
    style: Style | undefined;
    doubt: Doubt<Style, Value> | null;
}

/** Finds the one way of writing that fits every cell. Where there is none, or several, and it matters, that is a doubt. */
export function settleStyle<Style extends string, Value>(
    cells: Iterable<Spelled<Style, Value>>,
    styles: readonly Style[],
    answer: Style | undefined,
): Settled<Style, Value> {
    const readable = [...cells].filter(({ possible }) => possible.length);
    const fitting = styles.filter((style) => readable.every(({ readings }) => style in readings));
    let doubt: Doubt<Style, Value> | null = null;
    let mostValues = 1;
    for (const { text, readings, possible } of readable) {
        if (possible.length <= mostValues) continue;
        const options = (fitting.length ? fitting : styles).flatMap((style) => {
            const value = readings[style];
            return value === undefined ? [] : [{ style, value }];
        });
        const valueCount = new Set(options.map(({ value }) => value)).size;
        if (valueCount > mostValues) [doubt, mostValues] = [{ text, options }, valueCount];
    }
    // Both marks fit 1,250 kg, but only one makes it a bird's weight.
    const isPossible = (style: Style): boolean =>
        fitting.length === 1 ||
        readable.every(({ readings, possible }) => possible.some((value) => value === readings[style]));
    return { style: doubt ? answer : fitting.find(isPossible), doubt };
}

export function valueIn<Style extends string, Value>(
    { readings, possible }: Spelled<Style, Value>,
    style: Style | undefined,
): Value | undefined {
    return (style === undefined ? undefined : readings[style]) ?? (possible.length === 1 ? possible[0] : undefined);
}
