import {sql, type ExpressionBuilder} from 'kysely';
import type {Day} from '@core/dates';
import {forfeitBar, itemsHeld} from '@core/loans';
import {
  anyOf,
  loanFiles,
  overdueBefore,
  selectLoans,
  shopSettings,
  storeQuery,
  toSummary,
  type Db,
  type LoanSummary,
  type Page,
  type Tables,
} from '@/store';
import {MOST_FORFEITS} from './actions';

/** A branch's overdue loans, longest overdue first, each with what stands in the way of its forfeit. */
export const forfeitCandidates = storeQuery(
  'forfeitCandidates',
  ['loans', 'customers', 'business'],
  async (db: Db, branchId: string, today: Day, {offset, limit}: Page) => {
    const settings = await shopSettings(db);
    const rows = await selectLoans(db)
      .where('loans.branchId', '=', branchId)
      .where('loans.standing', '=', 'open')
      .where('loans.dueDate', '<', overdueBefore(today, settings.graceDays))
      .orderBy('loans.dueDate')
      .orderBy('loans.madeAt')
      .limit(limit)
      .offset(offset)
      .execute();
    return rows.map(toSummary).map(loan => ({loan, bar: forfeitBar(loan.state, today, settings)}));
  },
);
export type ForfeitCandidate = Awaited<ReturnType<typeof forfeitCandidates>>[number];

const READ_AT_ONCE = 1000;

/** The first batch of loans that can be forfeited today. */
export const readyToForfeit = storeQuery(
  'readyToForfeit',
  ['loans', 'business'],
  async (db: Db, branchId: string, today: Day) => {
    const ids: string[] = [];
    for (let offset = 0, more = true; more && ids.length < MOST_FORFEITS; offset += READ_AT_ONCE) {
      const page = await forfeitCandidates(db, branchId, today, {offset, limit: READ_AT_ONCE});
      ids.push(...page.flatMap(({loan, bar}) => (bar ? [] : [loan.id])));
      more = page.length === READ_AT_ONCE;
    }
    return ids.slice(0, MOST_FORFEITS);
  },
);

export const chosenLoans = storeQuery('chosenLoans', ['loans', 'customers'], async (db: Db, loanIds: string[]) =>
  (await selectLoans(db).where('loans.id', 'in', anyOf(loanIds)).orderBy('loans.number').execute()).map(toSummary),
);

export const STOCK_FILTERS = ['inStock', 'surplusOwed', 'sold'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

const stateFigure = (path: string) => sql<number>`(loans.state ->> ${sql.lit(`$.${path}`)})`;

/** The figure that each list is about: the debt that the goods stand for, the surplus unpaid, or the price. */
const FIGURES = {
  inStock: sql<number>`${stateFigure('closing.principal')} + ${stateFigure('closing.interest')}`,
  surplusOwed: stateFigure('owedToCustomer'),
  sold: stateFigure('sale.amount'),
};

const matching = (branchId: string, filter: StockFilter) => (is: ExpressionBuilder<Tables, 'loans'>) =>
  is.and([
    is('loans.branchId', '=', branchId),
    is('loans.standing', '=', filter === 'inStock' ? 'forfeited' : 'sold'),
    ...(filter === 'surplusOwed' ? [is(FIGURES.surplusOwed, '>', 0)] : []),
  ]);

export const stockTotals = storeQuery('stockTotals', ['loans'], async (db: Db, branchId: string) => {
  const totals = new Map<StockFilter, {count: number; amount: number}>();
  for (const filter of STOCK_FILTERS) {
    const row = await db
      .selectFrom('loans')
      .select([db.fn.countAll<number>().as('count'), sql<number>`coalesce(sum(${FIGURES[filter]}), 0)`.as('amount')])
      .where(matching(branchId, filter))
      .executeTakeFirstOrThrow();
    totals.set(filter, row);
  }
  return totals;
});

export type Lot = LoanSummary & {figure: number; items: string[]};

/** Stock that has lain longest comes first, and so does the latest sale. */
export const stockPage = storeQuery(
  'stockPage',
  ['loans', 'customers'],
  async (db: Db, branchId: string, filter: StockFilter, {offset, limit}: Page): Promise<Lot[]> => {
    const page = await db
      .selectFrom('loans')
      .select(['id', FIGURES[filter].as('figure')])
      .where(matching(branchId, filter))
      .$if(filter !== 'inStock', query => query.orderBy(stateFigure('sale.on'), 'desc'))
      .orderBy('closedOn')
      .orderBy('madeAt')
      .limit(limit)
      .offset(offset)
      .execute();
    const ids = page.map(row => row.id);
    const [loans, files] = await Promise.all([chosenLoans(db, ids), loanFiles(db, ids)]);
    return page.flatMap(({id, figure}) => {
      const loan = loans.find(one => one.id === id);
      const file = files.find(one => one.loan.id === id);
      return loan && file
        ? [{...loan, figure, items: itemsHeld(file, loan.state).map(item => item.fields.description)}]
        : [];
    });
  },
);
