import { COUNT_UNITS } from '@/constants/countUnits';
import type { Words } from '@/types/words';

/** 1,280 as "1.2K", or 12,800 as "1.2万". It rounds down, so it never claims likes that are not there. */
export function shortCount(count: number, { language, number }: Pick<Words, 'language' | 'number'>): string {
    const unit = Object.entries(COUNT_UNITS[language])
        .filter(([power]) => count >= 10 ** Number(power))
        .pop();
    if (!unit) return number(count);
    const tenths = Math.floor(count / 10 ** (Number(unit[0]) - 1));
    return (tenths < 100 && tenths % 10 ? number(tenths / 10, 1) : number(Math.floor(tenths / 10))) + unit[1];
}
