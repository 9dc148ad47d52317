import type {Day} from '@core/dates';
import type {ShopRecord} from '@core/records';
import type {Cell} from '@/documents/model';
import type {Db, ShopDirectory} from '@/store';
import {inGroupsOf} from '../inGroups';

const READ_AT_ONCE = 250;

export interface Books extends ShopDirectory {
  db: Db;
  today: Day;
}

/** A sheet's rows, as the reads that are still to be made. */
export interface Source {
  name: string;
  titles: string[];
  reads: (() => Promise<Cell[][]>)[];
}

export const readsOf = <Key>(keys: Key[], read: (some: Key[]) => Promise<Cell[][]>) =>
  inGroupsOf(READ_AT_ONCE, keys).map(some => () => read(some));
export const byId = <Row extends {id: string}>(rows: Row[]) => new Map(rows.map(row => [row.id, row]));
export const nameIn = (records: ShopRecord<'branch' | 'staff'>[], id: string) =>
  records.find(record => record.id === id)?.fields.name ?? '';
