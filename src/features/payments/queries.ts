import {sql} from 'kysely';
import type {Day} from '@core/dates';
import type {Money} from '@core/money';
import type {Method} from '@core/records';
import {EARLIEST_DAY, fieldOf, storeQuery, type Db, type Page} from '@/store';

export interface PaymentFilter {
  branchId: string;
  from: Day;
  to?: Day;
  method?: Method;
  staffId?: string;
}

/** Every condition, and every sum below, is answered by the index `paymentsByDay` alone. */
function matching(db: Db, {branchId, from, to, method, staffId}: PaymentFilter) {
  const since = db
    .selectFrom('movements')
    .where('kind', '=', sql.lit('payment'))
    .where(is => is.and({branchId, method, staffId}))
    .where('date', '>=', from);
  return to ? since.where('date', '<=', to) : since;
}

const standingCount = sql<number>`count(*) filter (where not voided)`.as('count');
const standingTotal = sql<Money>`coalesce(sum(amount) filter (where not voided), 0)`.as('total');

/** Voided payments are left out. */
export const paymentTotals = storeQuery('paymentTotals', ['movements'], (db: Db, filter: PaymentFilter) => {
  const by = <Name extends Method>(method: Name) =>
    sql<Money>`coalesce(sum(amount) filter (where not voided and method = ${method}), 0)`.as(method);
  return matching(db, filter)
    .select([standingCount, standingTotal, by('cash'), by('bank'), by('card')])
    .executeTakeFirstOrThrow();
});

export const hasPayments = storeQuery('hasPayments', ['movements'], async (db: Db, branchId: string) =>
  Boolean(await matching(db, {branchId, from: EARLIEST_DAY}).select('date').limit(1).executeTakeFirst()),
);

/** Newest first. Each payment carries its whole day's total, however much of that day is on the page. */
export const paymentsPage = storeQuery(
  'paymentsPage',
  ['movements', 'customers'],
  async (db: Db, filter: PaymentFilter, {limit, offset}: Page) => {
    const page = matching(db, filter)
      .select(sql<number>`rowid`.as('position'))
      .orderBy('date', 'desc')
      .orderBy('madeAt', 'desc')
      .limit(limit)
      .offset(offset);
    const rows = await db
      .selectFrom('movements as m')
      .leftJoin('records', 'records.id', 'm.recordId')
      .leftJoin('loans', 'loans.id', 'm.loanId')
      .leftJoin('customers', 'customers.id', 'loans.customerId')
      .select(['m.recordId', 'm.actionId', 'm.staffId', 'm.date', 'm.madeAt', 'm.method', 'm.amount', 'm.voided'])
      .select(['loans.number as loanNumber', 'customers.name as customerName'])
      .select(sql<string>`coalesce(${fieldOf('receiptNo')}, ${fieldOf('provisionalNo')})`.as('receiptNo'))
      .where(sql<number>`m.rowid`, 'in', page)
      .orderBy('m.date', 'desc')
      .orderBy('m.madeAt', 'desc')
      .$narrowType<{method: Method; loanNumber: string}>()
      .execute();
    const [newest, oldest] = [rows.at(0), rows.at(-1)];
    if (!newest || !oldest) {
      return [];
    }
    const days = await matching(db, {...filter, from: oldest.date, to: newest.date})
      .select(['date', standingTotal])
      .groupBy('date')
      .orderBy('date', 'desc')
      .execute();
    return days.flatMap(day => rows.filter(row => row.date === day.date).map(row => ({...row, day})));
  },
);
export type ListedPayment = Awaited<ReturnType<typeof paymentsPage>>[number];
