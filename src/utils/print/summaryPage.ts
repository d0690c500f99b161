import { RIGHT_TO_LEFT_LANGUAGES } from '@/constants/languages';
import { PRINT_STYLE } from '@/constants/print';
import type { VetRecord } from '@/types/charts';
import type { Bird } from '@/types/diary';
import type { Words } from '@/types/words';
import { trendFigures, type Figure } from '@/utils/periodWords';
import { idealBandOf } from '@/utils/species';
import { vetSummaryOf, type SummarySection } from '@/utils/vetSummary';

import { chartMarkup } from './chartMarkup';
import { html, type Markup } from './markup';

const COLUMN_SECTION_IDS: SummarySection['id'][][] = [['warnings'], ['signs'], ['daily', 'events']];
const CHARACTERS_PER_LINE = { column: 36, page: 110 };
/** Above this line count, the text uses a smaller font size to stay on one page. */
const MAX_FULL_SIZE_LINES = 15;

function countWrappedLines(sections: SummarySection[], charactersPerLine: number): number {
    return sections
        .flatMap(({ lines }) => lines)
        .reduce((count, { term = '', text }) => count + Math.ceil((term + text).length / charactersPerLine), 0);
}

function renderColumn(sections: SummarySection[]): Markup {
    return html`<div class="column">${sections.map(sectionMarkup)}</div>`;
}

function figureMarkup({ label, value, detail = '' }: Figure): Markup {
    return html`<p>${label}<br /><b>${value}</b> ${detail}</p>`;
}

function sectionMarkup({ id, title, lines }: SummarySection): Markup {
    const paragraphs = lines.map(({ term, text }) =>
        term ? html`<p><b>${term}</b> <bdi>${text}</bdi></p>` : html`<p>${text}</p>`,
    );
    return html`<section id="${id}">
        <h2>${title}</h2>
        ${paragraphs}
    </section>`;
}

export function summaryTitle(bird: Bird, record: VetRecord, { t }: Words): string {
    return `${bird.name} ${t('summary.title')} ${record.range.to}`;
}

/** The vet summary as one black and white page that needs no script, font or network. */
export function summaryPage(bird: Bird, record: VetRecord, words: Words): string {
    const { t, language } = words;
    const { about, dates, figures, sections } = vetSummaryOf(bird, record, words);
    const columns = COLUMN_SECTION_IDS.map((ids) => sections.filter(({ id }) => ids.includes(id)));
    const notes = sections.filter(({ id }) => id === 'notes');
    const columnLineCounts = columns.map((column) => countWrappedLines(column, CHARACTERS_PER_LINE.column));
    const lineCount = Math.max(...columnLineCounts) + countWrappedLines(notes, CHARACTERS_PER_LINE.page);
    return html`<!doctype html>
        <html lang="${language}" dir="${RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr'}">
            <head>
                <meta charset="utf-8" />
                <title>${summaryTitle(bird, record, words)}</title>
                <style>
                    ${PRINT_STYLE}
                </style>
            </head>
            <body>
                <header>
                    <div>
                        <h1><bdi>${bird.name}</bdi></h1>
                        ${about}
                    </div>
                    <div><b>${t('summary.title')}</b><br />${dates}</div>
                </header>
                <div class="figures">${[...figures, ...trendFigures(record.days, words)].map(figureMarkup)}</div>
                ${chartMarkup(record, idealBandOf(bird), words)}
                <main class="${lineCount > MAX_FULL_SIZE_LINES ? 'compact' : ''}">
                    <div class="columns">${columns.map(renderColumn)}</div>
                    ${notes.map(sectionMarkup)}
                </main>
                <footer>${t('summary.caveat')}</footer>
            </body>
        </html>`.source;
}
