// The rows under the headings, without the blank rows, totals and repeated headings among them.
import type {Column} from './columns';
import {readDay} from './dateCells';
import type {Layout} from './layout';
import {fold, tidy, type Cell, type Sheet} from './sheet';
import type {InSlices} from './slices';
import type {ShopDefaults} from './types';

export interface Row {
  /** Counted from 1. */
  number: number;
  cells: Cell[];
}

export interface Table {
  rows: Row[];
  width: number;
  skipped: Record<'heading' | 'blank' | 'totals', number>;
  has(column: Column): boolean;
  heading(column: Column): string;
  /** Empty where the file has no such column, or a dash or "n/a" in it. */
  cell(row: Row, column: Column): Cell;
}

const LONGEST_LABEL = 60;
const NOTHING = /^([-–—]+|n\/a|n\.a\.?|NA|N\/A|[Nn]il|NIL|[Nn]one|NULL|null)$/;
const DITTO = /^(["”〃]|''|,,|-+ ?do ?-+|ditto)$/i;
const TOTAL =
  /^((grand|sub|page|net|running) ?)?totals?( (amount|loans?|principal|rs|\d+|(for|of|as) .*))*$|^sum$|^(कुल|योग|कुल योग|कुल जोड|जोड|महायोग)$/;

export async function readTable(
  sheet: Sheet,
  layout: Layout,
  {today}: ShopDefaults,
  inSlices: InSlices,
): Promise<Table> {
  const {columns, headings, firstRow} = layout;
  const table: Table = {
    rows: [],
    width: headings.length,
    skipped: {heading: firstRow, blank: 0, totals: 0},
    has: column => columns[column] !== undefined,
    heading: column => headings[columns[column] ?? headings.length] ?? '',
    cell(row, column) {
      const place = columns[column];
      const cell = place === undefined ? '' : (row.cells[place] ?? '');
      return typeof cell === 'string' && NOTHING.test(cell) ? '' : cell;
    },
  };
  const used = new Set(Object.values(columns));
  const isUnused = (place: number) => place < headings.length && !used.has(place);
  const headingWords = sheet.rows[layout.headingRow]?.slice(0, headings.length).map(fold) ?? [];
  const repeatsHeading = (row: Row, column: Column) =>
    fold(table.cell(row, column)) === (headingWords[columns[column] ?? headings.length] ?? '');
  const isHeading = (row: Row) =>
    table.cell(row, 'name') !== '' &&
    (['name', 'phone', 'principal'] as const).every(column => repeatsHeading(row, column));
  const isTotals = (row: Row) =>
    (table.has('principal') || table.cell(row, 'phone') === '') &&
    (['dayFirst', 'monthFirst'] as const).every(order => !readDay(table.cell(row, 'startDate'), order, today)) &&
    row.cells.some(cell => String(cell).length <= LONGEST_LABEL && TOTAL.test(fold(cell)));

  await inSlices(sheet.rows.slice(firstRow), (raw, index) => {
    const above = table.rows[table.rows.length - 1]?.cells;
    const cells = raw.map((cell, place) => {
      const tidied = typeof cell === 'string' && cell !== '' ? tidy(cell) : cell;
      return DITTO.test(String(tidied)) ? (above?.[place] ?? '') : tidied;
    });
    const row = {number: firstRow + index + 1, cells};
    if (cells.every((cell, place) => cell === '' || isUnused(place))) {
      table.skipped.blank += 1;
    } else if (isTotals(row)) {
      table.skipped.totals += 1;
    } else if (isHeading(row)) {
      table.skipped.heading += 1;
    } else {
      table.rows.push(row);
    }
  });
  return table;
}
