import {sql} from 'kysely';
import type {Day} from '@core/dates';
import {
  bookedDay,
  dayBalance,
  fieldOf,
  readLedgerLines,
  selectLedgerLines,
  storeQuery,
  toRecord,
  type Db,
  type Page,
} from '@/store';

/** A day's entries, newest first: every movement in which money changed hands, with the record behind it. */
export const ledgerLines = storeQuery(
  'ledgerLines',
  ['movements', 'customers', 'branch'],
  async (db: Db, branchId: string, day: Day, {limit, offset}: Page) => {
    const {entriesFrom} = await dayBalance(db, branchId, day);
    const newestFirst = selectLedgerLines(db, branchId, entriesFrom, day)
      .orderBy('m.madeAt', 'desc')
      .orderBy('key', 'desc');
    return readLedgerLines(db, newestFirst.limit(limit).offset(offset));
  },
);

export const removedEntries = storeQuery(
  'removedEntries',
  ['ledgerEntry'],
  async (db: Db, branchId: string, day: Day) => {
    const rows = await db
      .selectFrom('records')
      .selectAll()
      .where('type', '=', sql.lit('ledgerEntry'))
      .where('deleted', '=', sql.lit(1))
      .where(bookedDay, '=', day)
      .where(fieldOf('branchId'), '=', branchId)
      .execute();
    return rows.map(row => toRecord<'ledgerEntry'>(row));
  },
);

/** An entry, removed or not, with every version of it, newest first. */
export const entryHistory = storeQuery(
  'entryHistory',
  ['ledgerEntry', 'history'],
  async (db: Db, entryId: string, branchId: string) => {
    const from = (table: 'records' | 'history') =>
      db.selectFrom(table).selectAll().where('id', '=', entryId).orderBy('updatedAt', 'desc').execute();
    const versions = [...(await from('records')), ...(await from('history'))].map(row => toRecord<'ledgerEntry'>(row));
    const [entry] = versions;
    return entry?.type === 'ledgerEntry' && entry.fields.branchId === branchId ? {entry, versions} : null;
  },
);

/** The first day from this one whose drawer was counted. A change carries forward no further than that. */
export const firstCloseFrom = storeQuery('firstCloseFrom', ['dayClose'], async (db: Db, branchId: string, day: Day) => {
  const {first} = await db
    .selectFrom('records')
    .select(sql<Day | null>`min(${bookedDay})`.as('first'))
    .where('type', '=', sql.lit('dayClose'))
    .where(fieldOf('branchId'), '=', branchId)
    .where(bookedDay, '>=', day)
    .executeTakeFirstOrThrow();
  return first;
});
