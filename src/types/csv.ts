import type { COLUMN_ROLES, GRAMS_PER_UNIT } from '@/constants/csv';

import type { Bird, Day, EntryValues } from './diary';
import type { Words } from './words';

export interface CsvRecord extends Pick<
    EntryValues,
    'weightTenths' | 'condition' | 'songLevel' | 'foodTenths' | 'note'
> {
    date: Day;
}

export interface BirdRecords extends Pick<Bird, 'name' | 'speciesId'> {
    /** Oldest first, one per day. */
    records: CsvRecord[];
}

export interface ImportedBird extends BirdRecords {
    /** Null for a bird that the import adds. */
    birdId: string | null;
}

export type ColumnRole = (typeof COLUMN_ROLES)[number];
/** One for each column. Null leaves it out. */
export type ColumnRoles = (ColumnRole | null)[];
export type MassUnit = keyof typeof GRAMS_PER_UNIT;
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type DecimalMark = '.' | ',';

export interface LogContext extends Pick<Words, 't' | 'dateLocale'> {
    today: Day;
    birds: Pick<Bird, 'id' | 'name' | 'speciesId'>[];
}

export interface LogColumn {
    heading: string;
    /** Whose weights these would be, or empty where the headings don't say. */
    birdName: string;
    unit: MassUnit | null;
    /** Its first cells that hold a value. */
    samples: string[];
}

/** A file split into cells, with a first guess at its columns. */
export interface Log {
    fileName: string;
    rows: string[][];
    /** The indexes of the heading rows: none, one or two. */
    headingRows: number[];
    columns: LogColumn[];
    roles: ColumnRoles;
    /** The file ends inside its last row, where 95.0 may have become 9. */
    isCutOff: boolean;
}

/** A stored bird's id, a new bird, or none. */
export type BirdTarget = { birdId: string } | 'new' | 'leftOut';

/** The keeper's answers and corrections. */
export interface LogChoices {
    roles?: ColumnRoles;
    unit?: MassUnit;
    dateOrder?: DateOrder;
    decimalMark?: DecimalMark;
    targets?: { name: string; target: BirdTarget }[];
}

/** A cell that the file as a whole does not explain, and what each way of writing would make of it. */
export interface Doubt<Style, Value> {
    text: string;
    options: { style: Style; value: Value }[];
}

export interface LogBird extends Pick<Bird, 'name' | 'speciesId'> {
    /** Null until the keeper has said. */
    target: BirdTarget | null;
}

export type SkipReason = 'date' | 'future' | 'value' | 'range' | 'name' | 'note' | 'cells' | 'cut' | 'empty' | 'repeat';

export interface SkippedRow {
    /** As a spreadsheet numbers it. */
    row: number;
    reason: SkipReason;
    value: string;
}

export interface LogReading {
    roles: ColumnRoles;
    /** Null where it has to be asked. */
    unit: MassUnit | null;
    dateDoubt: Doubt<DateOrder, Day> | null;
    numberDoubt: Doubt<DecimalMark, number> | null;
    sources: LogBird[];
    birds: ImportedBird[];
    skipped: SkippedRow[];
    /** The first thing that the keeper must settle before anything is stored. */
    open: 'columns' | 'size' | 'date' | 'number' | 'unit' | 'bird' | null;
}
