// How each column is written. It is settled by its own cells, then by the file's other columns, and last by asking.
import {isDay} from '../dates';
import {periodIn, type Column} from './columns';
import {orderShownBy, type DateOrder} from './dateCells';
import {markShownBy, readRate, type DecimalMark} from './numberCells';
import type {Ask} from './questions';
import {fold, type Cell} from './sheet';
import type {InSlices} from './slices';
import type {Row, Table} from './table';

export interface Conventions {
  dateOrder: Partial<Record<Column, DateOrder>>;
  /** Columns in which a spreadsheet turned day and month round wherever it could. */
  swapped: Set<Column>;
  decimalMark: Partial<Record<Column, DecimalMark>>;
  /** Amount columns in which the owner said that 50.000 is fifty. */
  padded: Set<Column>;
  ratePeriod: 'monthly' | 'yearly';
  rateScale: 'percent' | 'fraction';
}

export const DATE_COLUMNS: Column[] = ['startDate', 'dueDate', 'paidUntil', 'closedOn', 'renewedOn', 'fixedOn'];
const AMOUNTS: Column[] = ['principal', 'principalOwed', 'value', 'carried'];
const WEIGHTS: Column[] = ['weight', 'netWeight', 'stoneWeight'];
const NUMBERS: Column[] = [...AMOUNTS, ...WEIGHTS, 'rate'];

/** No pawnshop lends for less than the first in a year, and hardly any for less than the second in a month. */
const LOWEST_YEARLY_PCT = 6;
const LOWEST_MONTHLY_PCT = 0.5;

type Sign = DateOrder | DecimalMark | 'either' | 'swappable' | 'unswappable';

function signOf(column: Column, cell: Cell): Sign | undefined {
  if (DATE_COLUMNS.includes(column)) {
    const text = String(cell);
    if (!isDay(text)) {
      return orderShownBy(cell);
    }
    return text.slice(8) > '12' ? 'unswappable' : 'swappable';
  }
  const shown = markShownBy(cell);
  if (!shown || shown.certain || column === 'rate') {
    return shown?.mark;
  }
  // Money has no third decimal, so 50,000 is thousands. Only 50.000 may be fifty, padded by an export.
  return AMOUNTS.includes(column) && shown.mark === 'comma' ? 'point' : 'either';
}

function orderInHeading(heading: string): DateOrder | undefined {
  const pattern = /\b(dd mm|mm dd) yy/.exec(fold(heading))?.[1];
  return pattern === undefined ? undefined : pattern === 'dd mm' ? 'dayFirst' : 'monthFirst';
}

async function survey(table: Table, inSlices: InSlices) {
  const tallies = new Map<`${Column} ${Sign}`, {count: number; first: Row}>();
  const columns = [...DATE_COLUMNS, ...NUMBERS].filter(table.has);
  const rates: {highest: number; row?: Row; signed: boolean} = {highest: 0, signed: false};
  await inSlices(table.rows, row => {
    for (const column of columns) {
      const sign = signOf(column, table.cell(row, column));
      if (sign) {
        const {count = 0, first = row} = tallies.get(`${column} ${sign}`) ?? {};
        tallies.set(`${column} ${sign}`, {count: count + 1, first});
      }
    }
    const rate = table.cell(row, 'rate');
    const {value = 0} = readRate(rate);
    if (value > rates.highest && !periodIn(rate)) {
      Object.assign(rates, {highest: value, row, signed: String(rate).includes('%')});
    }
  });
  return {seen: (column: Column, sign: Sign) => tallies.get(`${column} ${sign}`), rates};
}

export async function settleConventions(table: Table, ask: Ask, inSlices: InSlices): Promise<Conventions> {
  const {seen, rates} = await survey(table, inSlices);
  const only = <Value>(values: Value[]) => (values.length === 1 ? values[0] : undefined);
  const ordersIn = (columns: Column[]) =>
    (['dayFirst', 'monthFirst'] as const).filter(order => columns.some(column => seen(column, order)));
  const votes = (column: Column, mark: DecimalMark) => seen(column, mark)?.count ?? 0;

  function dateOrder(column: Column) {
    const own = ordersIn([column]);
    const doubt = seen(column, 'either') ?? seen(column, 'monthFirst');
    const known = own.length > 0 ? only(own) : (orderInHeading(table.heading(column)) ?? only(ordersIn(DATE_COLUMNS)));
    return known ?? (doubt && ask('dateOrder', column, doubt.first));
  }

  // Set to the other order, a spreadsheet makes a wrong date of 05/01/2026 and leaves 17/02/2026 as text.
  function isSwapped(column: Column) {
    const doubt = seen(column, 'swappable');
    const fits = ordersIn([column]).length === 1 && !seen(column, 'unswappable') && !seen(column, 'either');
    return fits && doubt !== undefined && ask('swappedDates', column, doubt.first) === 'swapBack';
  }

  function decimalMark(column: Column) {
    const lead = votes(column, 'point') - votes(column, 'comma');
    if (lead !== 0) {
      return lead > 0 ? 'point' : 'comma';
    }
    const doubt = seen(column, 'either') ?? seen(column, 'comma');
    const inFile = (['point', 'comma'] as const).filter(mark => NUMBERS.some(other => votes(other, mark) > 0));
    // A weight of 12.5 is no proof that a loan of 50.000 is fifty.
    const known = AMOUNTS.includes(column) && inFile[0] === 'point' ? undefined : only(inFile);
    return known ?? (doubt && ask('decimalMark', column, doubt.first));
  }

  const mayBeFraction = rates.highest < LOWEST_MONTHLY_PCT && !rates.signed;
  const rateScale = rates.row && mayBeFraction ? ask('rateScale', 'rate', rates.row) : 'percent';
  const mayBeYearly = rates.highest * (rateScale === 'fraction' ? 100 : 1) >= LOWEST_YEARLY_PCT;
  return {
    dateOrder: Object.fromEntries(DATE_COLUMNS.map(column => [column, dateOrder(column)])),
    swapped: new Set(DATE_COLUMNS.filter(isSwapped)),
    decimalMark: Object.fromEntries([...AMOUNTS, ...WEIGHTS].map(column => [column, decimalMark(column)])),
    padded: new Set(AMOUNTS.filter(column => votes(column, 'point') + votes(column, 'comma') === 0)),
    rateScale,
    ratePeriod:
      periodIn(table.heading('rate')) ?? (rates.row && mayBeYearly ? ask('ratePeriod', 'rate', rates.row) : 'monthly'),
  };
}
