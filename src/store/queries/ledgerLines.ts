import {sql} from 'kysely';
import type {Day} from '@core/dates';
import type {Method, ShopRecord} from '@core/records';
import type {Db} from '../tables';
import {fieldOf, findRecords, recordsById} from './records';

/** Every movement in which money changed hands. Order and page this, then hand it to `readLedgerLines`. */
export const selectLedgerLines = (db: Db, branchId: string, from: Day, to: Day) =>
  db
    .selectFrom('movements as m')
    .leftJoin('loans', 'loans.id', 'm.loanId')
    .leftJoin('customers', 'customers.id', 'loans.customerId')
    .select(['m.recordId', 'm.loanId', 'm.date', 'm.kind', 'm.method', 'm.amount', 'm.voided'])
    .select(['loans.number as loanNumber', 'customers.name as customerName'])
    .select(sql<number>`m.rowid`.as('key'))
    .where('m.branchId', '=', branchId)
    .where('m.date', '>=', from)
    .where('m.date', '<=', to)
    .where('m.method', 'is not', null)
    .$narrowType<{method: Method}>();

/** The number on the receipt behind a line. A payout has none: its record is the loan, with the loan's number. */
export const lineReceiptNo = sql<string | null>`(select coalesce(${fieldOf('receiptNo')}, ${fieldOf('provisionalNo')})
  from records where records.id = iif(m.recordId != m.loanId, m.recordId, null))`.as('receiptNo');

/** Each line with the record behind it. */
export async function readLedgerLines(db: Db, selection: ReturnType<typeof selectLedgerLines>) {
  const rows = await selection
    .select(sql<0 | 1>`exists (select 1 from history where history.id = m.recordId)`.as('corrected'))
    .execute();
  const recordIds = rows.map(row => row.recordId);
  const records = await recordsById(db, recordIds);
  const byId = new Map(records.map(record => [record.id, record]));
  const transferIds = records.flatMap(record => (record.type === 'transferAcceptance' ? record.fields.targetId : []));
  const senders = new Map(
    (await findRecords(db, 'transfer', transferIds)).map(({id, fields}) => [id, fields.branchId]),
  );
  const isTakenBack = (record: ShopRecord) =>
    record.type === 'transferAcceptance' && senders.get(record.fields.targetId) === record.fields.branchId;
  return rows.flatMap(row => {
    const record = byId.get(row.recordId);
    return record ? [{...row, record, takenBack: isTakenBack(record)}] : [];
  });
}
export type LedgerLine = Awaited<ReturnType<typeof readLedgerLines>>[number];
