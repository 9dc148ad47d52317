import type {ExpressionBuilder} from 'kysely';
import {addDays, type Day} from '@core/dates';
import type {Standing} from '@core/loans';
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
export type LoanOrder = (typeof LOAN_ORDERS)[number];

/** A branch's loans as they stand on a day. */
export interface LoanScope {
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
  return (is: ExpressionBuilder<Tables, 'loans'>) => {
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
  };
}

export const loanCounts = storeQuery('loanCounts', ['loans'], async (db: Db, scope: LoanScope) => {
  const counted = db.selectFrom('loans').select(db.fn.countAll<number>().as('count'));
  const counts = new Map<LoanFilter, number>();
  for (const filter of LOAN_FILTERS) {
    counts.set(filter, (await counted.where(matching(filter, scope)).executeTakeFirstOrThrow()).count);
  }
  return counts;
});

function idsInOrder(db: Db, order: LoanOrder) {
  const ids = db.selectFrom('loans').select('id');
  switch (order) {
    case 'newest':
      return ids.orderBy('startDate', 'desc').orderBy('madeAt', 'desc');
    case 'oldest':
      return ids.orderBy('startDate').orderBy('madeAt');
    case 'dueFirst':
      return ids.orderBy('dueDate').orderBy('madeAt');
    case 'largest':
      return ids.orderBy('principal', 'desc').orderBy('lent', 'desc').orderBy('madeAt');
  }
}

export const loansPage = storeQuery(
  'loansPage',
  ['loans', 'customers'],
  async (db: Db, scope: LoanScope, filter: LoanFilter, order: LoanOrder, {offset, limit}: Page) => {
    // Only ids are sorted, so the customer and the state are read for one page and not for the whole branch.
    const page = await idsInOrder(db, order).where(matching(filter, scope)).limit(limit).offset(offset).execute();
    const ids = page.map(row => row.id);
    const rows = await selectLoans(db).where('loans.id', 'in', ids).execute();
    return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(toSummary);
  },
);
