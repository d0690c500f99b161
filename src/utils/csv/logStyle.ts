import { FOOD_RANGE, WEIGHT_RANGE } from '@/constants/limits';
import type { ColumnRoles, DateOrder, DecimalMark, Log, LogChoices, LogContext, MassUnit } from '@/types/csv';
import type { Day, TenthsRange } from '@/types/diary';

import { DECIMAL_MARKS, readAmountCell, type AmountCell } from './amountCell';
import { columnsWith } from './columnRoles';
import { createDateReader, DATE_ORDERS, type DateReader } from './dateCell';
import { settleStyle, type Settled } from './spelling';
import { remembered } from './vocabulary';

/** No grown cage bird is this light, so a log that stays under it is hardly in grams. */
const LIGHTEST_BIRD_GRAMS = 7;

export interface AmountColumn {
    index: number;
    range: TenthsRange;
    read: (text: string) => AmountCell;
}

/** How a file writes its dates and numbers. */
export interface LogStyle {
    readDate: DateReader;
    weights: AmountColumn[];
    food: AmountColumn | undefined;
    dates: Settled<DateOrder, Day>;
    numbers: Settled<DecimalMark, number>;
    unit: MassUnit | null;
}

function differentCells<Cell>({ rows, headingRows }: Log, column: number, read: (text: string) => Cell): Cell[] {
    const texts = new Set<string>();
    rows.forEach((row, index) => headingRows.includes(index) || texts.add(row[column] ?? ''));
    return [...texts].map(read);
}

function unstatedUnit(weights: AmountCell[], mark: DecimalMark | undefined): MassUnit | null {
    const bare = weights.filter(({ ownUnit }) => !ownUnit);
    const values = bare.flatMap(({ readings }) => (mark && readings[mark]) ?? Object.values(readings)).filter(Boolean);
    if (!values.length) return weights.find(({ ownUnit }) => ownUnit)?.ownUnit ?? 'g';
    const namesOtherUnit = weights.some(({ ownUnit }) => ownUnit && ownUnit !== 'g');
    const tooLight = values.filter((grams) => grams > 0 && grams < LIGHTEST_BIRD_GRAMS);
    return namesOtherUnit || tooLight.length * 2 > values.length ? null : 'g';
}

/** Looks at every row before any is read: a 13th further down says which of 03/04 is the month. */
export function settleLogStyle(log: Log, roles: ColumnRoles, choices: LogChoices, context: LogContext): LogStyle {
    const amountColumn = (index: number, range: TenthsRange, chosen?: MassUnit): AmountColumn => {
        const unit = chosen ?? log.columns[index]?.unit ?? 'g';
        return { index, range, read: remembered((text) => readAmountCell(text, unit, range)) };
    };
    const readDate = createDateReader(context);
    const weights = columnsWith(roles, 'weight').map((index) => amountColumn(index, WEIGHT_RANGE, choices.unit));
    const [food] = columnsWith(roles, 'food').map((index) => amountColumn(index, FOOD_RANGE));

    const weightCells = weights.map(({ index, read }) => differentCells(log, index, read));
    const foodCells = food ? differentCells(log, food.index, food.read) : [];
    const dates = settleStyle(differentCells(log, roles.indexOf('date'), readDate), DATE_ORDERS, choices.dateOrder);
    const numbers = settleStyle([...weightCells, foodCells].flat(), DECIMAL_MARKS, choices.decimalMark);
    const units = weights.map(
        ({ index }, place) => log.columns[index]?.unit ?? unstatedUnit(weightCells[place] ?? [], numbers.style),
    );
    const unit = choices.unit ?? (units.includes(null) ? null : (units[0] ?? 'g'));
    return { readDate, weights, food, dates, numbers, unit };
}
