import type { IconName } from '@/components/Icon';
import { CONDITION_ICONS, EVENT_ICONS, SONG_ICONS } from '@/constants/healthIcons';
import type { Condition, Sign, SongLevel } from '@/types/diary';
import type { HistoryItem } from '@/types/history';
import type { Colors } from '@/types/theme';
import type { TextKey, Words } from '@/types/words';
import { isUrgentSign } from '@/utils/verdict';

/** How a logged value looks, the same in a row and in the calendar. */
export interface Mark {
    label: TextKey;
    icon: IconName;
    fill: keyof Colors;
    ink: keyof Colors;
}

export const UNLOGGED_MARK: Mark = {
    label: 'common.notLogged',
    icon: 'ellipsis-horizontal',
    fill: 'card',
    ink: 'text',
};

export function conditionMark(condition: Condition): Mark {
    return { label: `condition.${condition}`, icon: CONDITION_ICONS[condition], fill: condition, ink: 'ink' };
}

export function songMark(level: SongLevel): Mark {
    const fill = ({ silent: 'rule', some: 'band', lots: 'song' } as const)[level];
    return { label: `song.${level}`, icon: SONG_ICONS[level], fill, ink: level === 'lots' ? 'ink' : 'text' };
}

function signMark(sign: Sign): Mark {
    return isUrgentSign(sign)
        ? { label: `signs.${sign}.name`, icon: 'warning', fill: 'dangerWash', ink: 'danger' }
        : { label: `signs.${sign}.name`, icon: 'eye', fill: 'cautionWash', ink: 'caution' };
}

export function marksOf({ condition, songLevel, signs, events }: HistoryItem): Mark[] {
    return [
        ...(condition ? [conditionMark(condition)] : []),
        ...(songLevel ? [songMark(songLevel)] : []),
        ...signs.map(signMark),
        ...events.map((id): Mark => ({
            label: `events.${id}.name`,
            icon: EVENT_ICONS[id],
            fill: 'field',
            ink: 'text',
        })),
    ];
}

/** All that a row or a calendar day shows, for a screen reader. */
export function describeItem(item: HistoryItem, { t, day, weight, list }: Words): string {
    const fact = (label: TextKey, values: TextKey[]): string =>
        values.length ? t('history.fact', { label: t(label), value: list(values.map((value) => t(value))) }) : '';
    const signs = item.signs.map((sign): TextKey => `signs.${sign}.name`);
    const events = item.events.map((event): TextKey => `events.${event}.name`);
    const facts = [
        day(item.date, 'weekday'),
        item.weightTenths === null ? t('common.notWeighed') : weight(item.weightTenths),
        item.warning ? t('history.warned') : '',
        fact('common.condition', item.condition ? [`condition.${item.condition}`] : []),
        fact('common.song', item.songLevel ? [`song.${item.songLevel}`] : []),
        fact('common.signs', signs),
        fact('common.events', events),
        item.excerpt,
    ];
    return list(facts.filter(Boolean));
}
