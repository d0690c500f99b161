import { SIGNS } from '@/constants/health';
import type { HistoryFilter } from '@/types/history';
import type { Words } from '@/types/words';

export const NO_FILTER: HistoryFilter = { text: '', conditions: [], songLevels: [], signs: [] };

export const wantsAnySign = ({ signs }: HistoryFilter): boolean => signs.length === SIGNS.length;

interface FilterPart {
    name: Exclude<keyof HistoryFilter, 'text'>;
    label: string;
}

/** The parts that are in use, in words. */
export function partsOf(filter: HistoryFilter, { t, list }: Words): FilterPart[] {
    const signs = wantsAnySign(filter) ? [t('history.anySign')] : filter.signs.map((sign) => t(`signs.${sign}.name`));
    const parts = [
        ['conditions', 'common.condition', filter.conditions.map((value) => t(`condition.${value}`))],
        ['songLevels', 'common.song', filter.songLevels.map((value) => t(`song.${value}`))],
        ['signs', 'common.signs', signs],
    ] as const;
    return parts
        .filter(([name]) => filter[name].length)
        .map(([name, title, values]) => ({ name, label: t('history.fact', { label: t(title), value: list(values) }) }));
}
