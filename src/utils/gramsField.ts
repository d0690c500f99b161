import type { Tenths, TenthsRange } from '@/types/diary';
import type { Words } from '@/types/words';

import { readGrams } from './grams';

export function gramsFieldText(tenths: Tenths | null | undefined, { number }: Pick<Words, 'number'>): string {
    return typeof tenths === 'number' ? number(tenths / 10, 1) : '';
}

/** What is wrong with typed grams, if anything. */
export function gramsFieldError(text: string, range: TenthsRange, { t, number }: Words): string | undefined {
    const { fault } = readGrams(text, range);
    return fault && t(`grams.${fault}`, { example: number(35.5, 1), min: range.min / 10, max: range.max / 10 });
}
