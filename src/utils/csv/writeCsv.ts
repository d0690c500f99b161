import Papa from 'papaparse';

import { CSV_HEADER } from '@/constants/csv';
import ENGLISH from '@/locales/en/app.json';
import type { BirdRecords } from '@/types/csv';
import type { Tenths } from '@/types/diary';

import { FORMULA_START, tidyText } from './cellText';

const gramsCell = (tenths: Tenths | null): string => (tenths === null ? '' : (tenths / 10).toFixed(1));

/** The same in every app language and display unit, so that any vet's software can read it. */
export function writeCsv(birds: BirdRecords[]): string {
    const rows = birds.flatMap(({ name, speciesId, records }) => {
        const bird = [tidyText(name), speciesId && ENGLISH.species[speciesId]];
        return records.map(({ date, weightTenths, condition, songLevel, foodTenths, note }) => [
            date,
            ...bird,
            gramsCell(weightTenths),
            condition,
            songLevel,
            gramsCell(foodTenths),
            tidyText(note),
        ]);
    });
    return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([CSV_HEADER, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}
