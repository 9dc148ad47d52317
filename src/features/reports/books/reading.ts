// What a book is, and how one of any length is read without holding up the screen.
import type {Day} from '@core/dates';
import {sum} from '@core/money';
import type {OnProgress} from '@core/pause';
import type {Extra, Permission} from '@core/records';
import type {Block, Stationery} from '@/documents';
import {nameIn} from '@/lib/nameIn';
import {readAhead} from '@/lib/readAhead';
import type {Db, ShopDirectory} from '@/store';
import type {Period, Preset, Scope} from '../periods';
import {growingTable, type Layout} from '../table';

export interface Reading extends Scope, Pick<Stationery, 't' | 'format'>, Omit<ShopDirectory, 'business'> {
  db: Db;
  idsShown?: boolean;
  onProgress?: OnProgress;
  /** Hears how a long book begins, without its totals, while the rest is still to be read. */
  onFirstLines?(blocks: Block[]): void;
}

export interface Book {
  /** What the reader chooses. A book that asks nothing is about today. */
  asks: 'range' | 'day' | 'year' | 'nothing';
  opensOn: Preset;
  size: 'a4' | 'a4Landscape';
  extra?: Extra;
  permission?: Permission;
  hasIdNumbers?: boolean;
  comparesBranches?: boolean;
  read(reading: Reading): Promise<Block[]>;
}

/** A book is held in memory. A line of the widest, the pledge register, takes nearly 1 KB. */
export const MOST_ROWS = 100_000;
const FIRST_LINES = 50;
/** So few are read in less time than it takes to draw the first lines. */
const FEW_SLICES = 2;

export class BookTooLong extends Error {
  override name = 'BookTooLong';
}

export function mustFit(rows: number) {
  if (rows > MOST_ROWS) {
    throw new BookTooLong();
  }
}

/** Days that are read together, and how many rows they have. */
export interface Stretch extends Period {
  count: number;
}

/** Gathers days, which are in order, into stretches of at most `size` rows. A day is never split. */
export function stretchesOf(size: number, days: {day: Day; count: number}[]) {
  const stretches: Stretch[] = [];
  for (const {day, count} of days) {
    const last = stretches.at(-1);
    // The first lines are waited for, so the first stretches are short.
    if (last && last.count + count <= Math.min(size, FIRST_LINES * 2 ** stretches.length)) {
      Object.assign(last, {to: day, count: last.count + count});
    } else {
      stretches.push({from: day, to: day, count});
    }
  }
  return stretches;
}

export const rowsIn = (stretches: Stretch[]) => sum(stretches.map(({count}) => count));

/** The reading of one part of a book, whose progress is a share of the whole. Only the first part begins the book. */
export const shareOf = (reading: Reading, before: number, share: number): Reading => ({
  ...reading,
  onProgress: done => reading.onProgress?.(before + done * share),
  onFirstLines: before === 0 ? reading.onFirstLines : undefined,
});

export async function inSlices<Slice, Row>(
  {onProgress}: Reading,
  slices: Slice[],
  read: (slice: Slice) => Promise<Row[]>,
) {
  const parts: Row[][] = [];
  for await (const rows of readAhead(slices, read)) {
    parts.push(rows);
    onProgress?.(parts.length / slices.length);
  }
  return parts.flat();
}

/** A table whose rows are read a slice at a time, and kept only as cells. Its cells are worked out in order. */
export async function longTable<Slice, Row>(
  reading: Reading,
  slices: Slice[],
  read: (reading: Reading, slice: Slice) => Promise<Row[]>,
  layout: Layout<NoInfer<Row>>,
) {
  const long = growingTable(reading.t, layout);
  let slicesRead = 0;
  for await (const rows of readAhead(slices, slice => read(reading, slice))) {
    long.add(rows);
    slicesRead += 1;
    reading.onProgress?.(slicesRead / slices.length);
    if (slicesRead === 1 && slices.length > FEW_SLICES) {
      const soFar = long.table();
      reading.onFirstLines?.([{...soFar, rows: soFar.rows.slice(0, FIRST_LINES), totals: undefined, empty: undefined}]);
    }
  }
  return long.table();
}

export const footnote = (text: string): Block => ({kind: 'text', text, small: true});

export const personName = ({people, t}: Reading, staffId: string) => nameIn(people, staffId) ?? t('books.someoneElse');

export const chosenBranches = ({branches, branchIds}: Reading) => branches.filter(({id}) => branchIds.includes(id));

export const byDay = (a: {day: Day}, b: {day: Day}) => Number(a.day > b.day) - Number(a.day < b.day);
