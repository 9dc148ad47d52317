import {sql} from 'kysely';
import type {Day} from '@core/dates';
import type {Method, ShopRecord} from '@core/records';
import {
  bookedDay,
  dayBalance,
  fieldOf,
  findRecords,
  recordsById,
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
    const rows = await db
      .selectFrom('movements as m')
      .leftJoin('loans', 'loans.id', 'm.loanId')
      .leftJoin('customers', 'customers.id', 'loans.customerId')
      .select(['m.recordId', 'm.loanId', 'm.date', 'm.kind', 'm.method', 'm.amount', 'm.voided'])
      .select(['loans.number as loanNumber', 'customers.name as customerName'])
      .select(sql<number>`m.rowid`.as('key'))
      .select(sql<0 | 1>`exists (select 1 from history where history.id = m.recordId)`.as('corrected'))
      .where('m.branchId', '=', branchId)
      .where('m.date', '>=', entriesFrom)
      .where('m.date', '<=', day)
      .where('m.method', 'is not', null)
      .orderBy('m.madeAt', 'desc')
      .orderBy('key', 'desc')
      .limit(limit)
      .offset(offset)
      .$narrowType<{method: Method}>()
      .execute();
    const recordIds = rows.map(row => row.recordId);
    const records = await recordsById(db, recordIds);
    const transferIds = records.flatMap(record => (record.type === 'transferAcceptance' ? record.fields.targetId : []));
    const ownTransfers = (await findRecords(db, 'transfer', transferIds)).filter(
      sent => sent.fields.branchId === branchId,
    );
    const isTakenBack = (record: ShopRecord) =>
      record.type === 'transferAcceptance' && ownTransfers.some(({id}) => id === record.fields.targetId);
    return rows.flatMap(row =>
      records.filter(({id}) => id === row.recordId).map(record => ({...row, record, takenBack: isTakenBack(record)})),
    );
  },
);
export type LedgerLine = Awaited<ReturnType<typeof ledgerLines>>[number];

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
