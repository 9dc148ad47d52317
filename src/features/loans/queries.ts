import {expressionBuilder, sql, type RawBuilder} from 'kysely';
import {addDays, type Day} from '@core/dates';
import type {Standing} from '@core/loans';
import {sum} from '@core/money';
import type {LoanFilter} from '@/navigation/routes';
import {
  DUE_SOON_DAYS,
  overdueBefore,
  selectLoans,
  storeQuery,
  toSummary,
  type Db,
  type Page,
  type Tables,
} from '@/store';

export const LOAN_FILTERS = ['open', 'overdue', 'dueSoon', 'paid', 'released', 'forfeited', 'void', 'all'] as const;

export const LOAN_ORDERS = ['newest', 'oldest', 'dueFirst', 'largest'] as const;
type LoanOrder = (typeof LOAN_ORDERS)[number];

/** A branch's loans as they stand on a day. */
interface LoanScope {
  branchId: string;
  today: Day;
  graceDays: number;
}

const STANDINGS: Record<Exclude<LoanFilter, 'all'>, Standing[]> = {
  open: ['open', 'paid'],
  overdue: ['open'],
  dueSoon: ['open'],
  paid: ['paid'],
  released: ['released'],
  forfeited: ['forfeited', 'sold'],
  void: ['void'],
};

function matching(filter: LoanFilter, {branchId, today, graceDays}: LoanScope) {
  const is = expressionBuilder<Tables, 'loans'>();
  const conditions = [is('loans.branchId', '=', branchId)];
  if (filter !== 'all') {
    conditions.push(is('loans.standing', 'in', STANDINGS[filter]));
  }
  if (filter === 'overdue') {
    conditions.push(is('loans.dueDate', '<', overdueBefore(today, graceDays)));
  }
  if (filter === 'dueSoon') {
    conditions.push(is.between('loans.dueDate', today, addDays(today, DUE_SOON_DAYS)));
  }
  return is.and(conditions);
}

export const loanCounts = storeQuery('loanCounts', ['loans'], async (db: Db, scope: LoanScope) => {
  const counted = db.selectFrom('loans').select(db.fn.countAll<number>().as('count'));
  const counts = await db
    .selectNoFrom(
      LOAN_FILTERS.filter(filter => filter !== 'all').map(filter => counted.where(matching(filter, scope)).as(filter)),
    )
    .executeTakeFirstOrThrow();
  const all = sum([counts.open, counts.released, counts.forfeited, counts.void].map(count => count ?? 0));
  return new Map(LOAN_FILTERS.map(filter => [filter, {...counts, all}[filter] ?? 0]));
});

const SORTING: Record<LoanOrder, RawBuilder<unknown>> = {
  newest: sql`startDate desc, madeAt desc`,
  oldest: sql`startDate, madeAt`,
  dueFirst: sql`dueDate, madeAt`,
  largest: sql`principal desc, lent desc, madeAt`,
};

export const loansPage = storeQuery(
  'loansPage',
  ['loans', 'customers'],
  async (db: Db, scope: LoanScope, filter: LoanFilter, order: LoanOrder, {offset, limit}: Page) => {
    // The page is chosen within one index, so the customer and the state are read for it and not for the whole branch.
    const page = sql`(select rowid from loans indexed by loansByStart
      where ${matching(filter, scope)}
      order by ${SORTING[order]} limit ${limit} offset ${offset})`;
    const rows = await selectLoans(db)
      .where(sql`loans.rowid`, 'in', page)
      .orderBy(SORTING[order])
      .execute();
    return rows.map(toSummary);
  },
);
