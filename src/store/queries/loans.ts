import {sql} from 'kysely';
import {addDays, type Day} from '@core/dates';
import {ACCRUAL_FIELDS, interestDueOn, type Accrual, type LoanState} from '@core/loans';
import {isEventType, isNewer, type LoanEvent, type ShopRecord} from '@core/records';
import {anyOf} from '../bulk';
import {storeQuery} from '../query';
import type {Db, LoanRow} from '../tables';
import {toRecords, versionsAsJson} from '../versions';
import {undoneImports} from './imports';

/** Everything on record about one loan. It can be handed to `replayLoan` as it is. */
export interface LoanFile {
  loan: ShopRecord<'loan'>;
  items: ShopRecord<'item'>[];
  events: LoanEvent[];
  packet: ShopRecord<'packet'> | null;
  records: ShopRecord[];
}

function toFile(records: ShopRecord[]): LoanFile[] {
  const loan = records.find(record => record.type === 'loan');
  const items = records
    .filter(record => record.type === 'item')
    .sort((a, b) => a.fields.position - b.fields.position || (a.id < b.id ? -1 : 1));
  const events = records.filter((record): record is LoanEvent => isEventType(record.type));
  const [packet = null] = records.filter(record => record.type === 'packet').sort((a, b) => (isNewer(a, b) ? -1 : 1));
  return loan ? [{loan, items, events, packet, records}] : [];
}

/** A list for each loan. It comes as one JSON text, which is far quicker to read than a row for each record. */
export async function recordsOfLoans(db: Db, loanIds: Iterable<string>) {
  const {rows} = await sql<{own: string}>`select (select ${versionsAsJson} from records where loanId = value) as own
    from ${anyOf(new Set(loanIds))}`.execute(db);
  return rows.map(({own}) => toRecords(own));
}

/** A loan of an import that was undone has no file, and so no derived rows. */
export async function filesOf(db: Db, recordsByLoan: ShopRecord[][]) {
  const files = recordsByLoan.flatMap(toFile);
  // What another phone did to a loan before it heard of the undo is real, so a loan with an event stays.
  const batchOf = ({loan, events}: LoanFile) => (events.length === 0 ? loan.fields.importBatchId : null);
  const undone = await undoneImports(db, new Set(files.flatMap(file => batchOf(file) ?? [])));
  return files.filter(file => !undone.has(batchOf(file) ?? ''));
}

export const loanFiles = async (db: Db, loanIds: Iterable<string>) => filesOf(db, await recordsOfLoans(db, loanIds));

export const loanFile = storeQuery(
  'loanFile',
  ['loans'],
  async (db: Db, loanId: string) => (await loanFiles(db, [loanId]))[0] ?? null,
);

/** A loan as lists show it. `figuresOn(state, ...)` gives any day's balance. */
export interface LoanSummary extends Omit<LoanRow, 'state'> {
  state: LoanState;
  customerName: string;
  customerPhone: string;
}

/** Narrow and order this, then map its rows with `toSummary`. */
export const selectLoans = (db: Db) =>
  db
    .selectFrom('loans')
    .leftJoin('customers', 'customers.id', 'loans.customerId')
    .selectAll('loans')
    .select(['customers.name as customerName', 'customers.phone as customerPhone']);

export const toSummary = (row: LoanRow & {customerName: string | null; customerPhone: string | null}): LoanSummary => ({
  ...row,
  state: JSON.parse(row.state),
  customerName: row.customerName ?? '',
  customerPhone: row.customerPhone ?? '',
});

export const loanSummary = storeQuery('loanSummary', ['loans', 'customers'], async (db: Db, loanId: string) => {
  const row = await selectLoans(db).where('loans.id', '=', loanId).executeTakeFirst();
  return row ? toSummary(row) : null;
});

/** Newest first, in the branches that the reader may see. */
export const customerLoans = storeQuery(
  'customerLoans',
  ['loans', 'customers'],
  async (db: Db, customerId: string, branchIds: string[]) => {
    const rows = await selectLoans(db)
      .where('loans.customerId', '=', customerId)
      .orderBy('loans.startDate', 'desc')
      .orderBy('loans.madeAt', 'desc')
      .execute();
    return rows.filter(row => branchIds.includes(row.branchId)).map(toSummary);
  },
);

/** An open loan is overdue if its due date is before this day. */
export const overdueBefore = (today: Day, graceDays: number) => addDays(today, -graceDays);

export const DUE_SOON_DAYS = 7;

/** From the values in a loan's `accrual` column. */
export function toAccrual(values: unknown[]) {
  const accrual: Record<string, unknown> = {};
  ACCRUAL_FIELDS.forEach((name, at) => (accrual[name] = values[at]));
  return accrual as Accrual;
}

/** Today's totals over the open loans of these branches. */
export const openLoanTotals = storeQuery(
  'openLoanTotals',
  ['loans'],
  async (db: Db, branchIds: string[], today: Day, graceDays: number) => {
    // One text for each due date: thousands of rows would take far longer to cross from SQLite than to work out.
    const groups = await db
      .selectFrom('loans')
      .select(['standing', 'dueDate', db.fn.max('needsUpdate').as('needsUpdate')])
      .select(sql<string>`'[' || group_concat(accrual) || ']'`.as('accruals'))
      .where('branchId', 'in', anyOf(branchIds))
      .where('accrual', 'is not', null)
      .groupBy(['branchId', 'standing', 'dueDate'])
      .execute();
    const [late, soon] = [overdueBefore(today, graceDays), addDays(today, DUE_SOON_DAYS)];
    const totals = {active: 0, overdue: 0, dueSoon: 0, principal: 0, interestDue: 0, needsUpdate: false};
    for (const {standing, dueDate, needsUpdate, accruals} of groups) {
      const loans: unknown[][] = JSON.parse(accruals);
      const owing = standing === 'open' ? loans.length : 0;
      totals.active += loans.length;
      totals.overdue += dueDate < late ? owing : 0;
      totals.dueSoon += dueDate >= today && dueDate <= soon ? owing : 0;
      totals.needsUpdate ||= needsUpdate === 1;
      for (const accrual of loans.map(toAccrual)) {
        totals.principal += accrual.principal;
        totals.interestDue += interestDueOn(accrual, today);
      }
    }
    return totals;
  },
);
