// What a book is, and how one of any length is read without holding up the screen.
import type {Day} from '@core/dates';
import {pause} from '@core/pause';
import type {Extra, Permission} from '@core/records';
import type {Block, Stationery} from '@/documents';
import type {Db, ShopDirectory} from '@/store';
import type {Preset, Scope} from '../periods';
import {cellsOf, tableOfCells, type Layout} from '../table';

export interface Reading extends Scope, Pick<Stationery, 't' | 'format'>, Omit<ShopDirectory, 'business'> {
  db: Db;
  idsShown?: boolean;
  /** Called before each slice. It may throw, to stop a reading that nobody waits for. */
  onProgress?(done: number, total: number): void;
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

export const MOST_ROWS = 50_000;
const SLICE_ROWS = 100;

export class BookTooLong extends Error {
  override name = 'BookTooLong';
}

export function mustFit(rows: number) {
  if (rows > MOST_ROWS) {
    throw new BookTooLong();
  }
}

export async function inSlices<Key, Row>(
  {onProgress}: Reading,
  keys: readonly Key[],
  read: (slice: Key[]) => Promise<Row[]>,
  size = SLICE_ROWS,
) {
  const slices: Row[][] = [];
  for (let done = 0; done < keys.length; done += size) {
    onProgress?.(done, keys.length);
    if (done > 0) {
      await pause();
    }
    slices.push(await read(keys.slice(done, done + size)));
  }
  return slices.flat();
}

export const oneByOne = <Key, Row>(reading: Reading, keys: readonly Key[], read: (key: Key) => Promise<Row[]>) =>
  inSlices(reading, keys, async slice => (await Promise.all(slice.map(read))).flat(), 1);

/** A table whose rows are loaded a slice at a time, and kept only as cells. */
export async function longTable<Row>(
  reading: Reading,
  ids: readonly string[],
  load: (reading: Reading, ids: string[]) => Promise<Row[]>,
  layout: Layout<NoInfer<Row>>,
) {
  mustFit(ids.length);
  const cells = await inSlices(reading, ids, async slice => cellsOf(layout, await load(reading, slice)));
  return tableOfCells(reading.t, layout, cells);
}

export const footnote = (text: string): Block => ({kind: 'text', text, small: true});

export const personName = ({people, t}: Reading, staffId: string) =>
  people.find(({id}) => id === staffId)?.fields.name ?? t('books.someoneElse');

export const chosenBranches = ({branches, branchIds}: Reading) => branches.filter(({id}) => branchIds.includes(id));

export const byDay = (a: {day: Day}, b: {day: Day}) => Number(a.day > b.day) - Number(a.day < b.day);
