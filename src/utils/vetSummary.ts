import { differenceInMonths } from 'date-fns/differenceInMonths';

import { LIFE_EVENTS, SIGNS } from '@/constants/health';
import type { ChartDay, VetRecord } from '@/types/charts';
import type { Bird, Day } from '@/types/diary';
import type { VerdictReason } from '@/types/warnings';
import type { Words } from '@/types/words';

import { dateOf, daysBetween } from './days';
import { describePeriod, type Figure } from './periodWords';
import { describeReason } from './verdictWords';

/** Longer notes are cut, to keep to one page. The CSV has them whole. */
const MOST_NOTE_CHARACTERS = 240;

export interface SummaryLine {
    term?: string;
    text: string;
}

export interface SummarySection {
    id: 'warnings' | 'signs' | 'daily' | 'events' | 'notes';
    title: string;
    lines: SummaryLine[];
}

/** The summary's words, as plain text, for the screen and the printed page alike. */
export interface VetSummary {
    about: string;
    dates: string;
    figures: Figure[];
    sections: SummarySection[];
}

function describeAge(birthDate: Day, on: Day, { t }: Words): string {
    const months = differenceInMonths(dateOf(on), dateOf(birthDate));
    if (months >= 24) return t('summary.yearsOld', { count: Math.floor(months / 12) });
    if (months >= 4) return t('summary.monthsOld', { count: months });
    return t('summary.weeksOld', { count: Math.floor(daysBetween(birthDate, on) / 7) });
}

function describeBird({ speciesId, sex, birthDate }: Bird, on: Day, words: Words): string {
    const age = birthDate && birthDate <= on ? describeAge(birthDate, on, words) : null;
    const facts = [speciesId && words.t(`species.${speciesId}`), sex && words.t(`sex.${sex}`), age];
    return words.list(facts.filter((fact) => fact !== null));
}

function latestFigures({ latest }: VetRecord, { t, grams, day }: Words): Figure[] {
    if (!latest) return [{ id: 'latest', label: t('summary.latest'), value: t('common.notWeighed') }];
    const { tenths, usualTenths, date } = latest;
    return [
        { id: 'latest', label: t('summary.latest'), value: grams(tenths), detail: day(date) },
        ...(usualTenths === null ? [] : [{ id: 'usual', label: t('common.usualWeight'), value: grams(usualTenths) }]),
    ];
}

function tally(term: string, days: ChartDay[], { t, day }: Words): SummaryLine[] {
    return days[0] ? [{ term, text: t('summary.days', { count: days.length, day: day(days[0].date) }) }] : [];
}

/** The signs that still count share one line. */
function warningLines(reasons: VerdictReason[], bird: Bird, words: Words): SummaryLine[] {
    const signs = reasons.flatMap((reason) => (reason.kind === 'sign' ? [words.t(`signs.${reason.sign}.name`)] : []));
    return [
        ...(signs.length ? [{ term: words.t('common.signs'), text: words.list(signs) }] : []),
        ...reasons
            .filter(({ kind }) => kind !== 'sign')
            .map((reason) => ({ text: describeReason(reason, bird, words) })),
    ];
}

function shortened(note: string): string {
    const characters = [...note.trim().replace(/\s+/g, ' ')];
    return characters.slice(0, MOST_NOTE_CHARACTERS).join('') + (characters.length > MOST_NOTE_CHARACTERS ? '…' : '');
}

export function vetSummaryOf(bird: Bird, record: VetRecord, words: Words): VetSummary {
    const { t, day } = words;
    const { range, days, verdict, notes } = record;
    const { food, condition, song } = describePeriod(days, words);
    const signs = SIGNS.flatMap((id) =>
        tally(
            t(`signs.${id}.name`),
            days.filter((logged) => logged.signs.includes(id)),
            words,
        ),
    );
    const events = LIFE_EVENTS.flatMap((id) =>
        tally(
            t(`events.${id}.name`),
            days.filter((logged) => logged.events.includes(id)),
            words,
        ),
    );

    const sections: SummarySection[] = [
        {
            id: 'warnings',
            title: t('summary.warningsOn', { day: day(range.to) }),
            lines: warningLines(verdict?.reasons ?? [], bird, words),
        },
        { id: 'signs', title: t('common.signs'), lines: signs.length ? signs : [{ text: t('common.notLogged') }] },
        { id: 'daily', title: t('summary.daily'), lines: [...food, ...condition, ...song].map((text) => ({ text })) },
        { id: 'events', title: t('common.events'), lines: events },
        {
            id: 'notes',
            title: t('summary.notes'),
            lines: notes.map(({ date, note }) => ({ term: day(date), text: shortened(note) })),
        },
    ];
    return {
        about: describeBird(bird, range.to, words),
        dates: t('summary.range', { from: day(range.from, 'full'), to: day(range.to, 'full') }),
        figures: latestFigures(record, words),
        sections: sections.filter(({ lines }) => lines.length),
    };
}
