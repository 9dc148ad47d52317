import type {Day} from '@core/dates';
import type {Cell} from '@/documents/model';
import type {Worksheet} from '@/documents/workbook';
import {readAhead} from '@/lib/readAhead';
import type {Db, ShopDirectory} from '@/store';

export interface Books extends ShopDirectory {
  db: Db;
  today: Day;
}

interface Sheet<Entry> {
  name: string;
  titles: string[];
  rowsOf(entry: Entry): Cell[][];
}

/** Sheets that are filled from the same entries, which are read a slice at a time. */
export function sourceOf<Slice, Entry>(
  slices: Slice[],
  read: (slice: Slice) => Promise<Entry[]>,
  sheets: Sheet<Entry>[],
) {
  const reads = readAhead(slices, read);
  return {
    slicesLeft: slices.length,
    /** The sheets of the next workbook: read on until one of them has about so many rows. */
    async next(mostRows: number, onSlice: () => void): Promise<Worksheet[]> {
      const filled = sheets.map(sheet => ({...sheet, rows: [] as Cell[][]}));
      while (this.slicesLeft > 0 && filled.every(({rows}) => rows.length < mostRows)) {
        const entries = (await reads.next()).value ?? [];
        filled.forEach(({rows, rowsOf}) => entries.forEach(entry => rows.push(...rowsOf(entry))));
        this.slicesLeft -= 1;
        onSlice();
      }
      return filled.map(({name, titles, rows}) => ({name, columns: titles.map(title => ({title})), rows}));
    },
  };
}

export const byId = <Row extends {id: string}>(rows: Row[]) => new Map(rows.map(row => [row.id, row]));
