// The summary replays no loan: every figure is a sum over day totals, or a count over one index.
import {sql} from 'kysely';
import {addDays, type Day} from '@core/dates';
import {principalChange, totalOf} from '@core/ledger';
import type {Standing} from '@core/loans';
import type {Money} from '@core/money';
import {
  anyOf,
  EARLIEST_DAY,
  overdueBefore,
  selectCustomers,
  shopDirectory,
  storeQuery,
  totalsBetween,
  type Db,
} from '@/store';
import {splitInto, stepFor, type Scope} from './periods';

const TOP_CUSTOMERS = 10;
export const howMany = sql<number>`count(*)`.as('count');

async function overdueOn(db: Db, branchIds: string[], day: Day, graceDays: number) {
  const {count} = await db
    .selectFrom('dueSpells')
    .select(howMany)
    .where('branchId', 'in', anyOf(branchIds))
    .where('until', '>', day)
    .where('since', '<=', day)
    .where('dueDate', '<', overdueBefore(day, graceDays))
    .executeTakeFirstOrThrow();
  return count;
}

async function customersAdded(db: Db, {branchIds, from, to}: Scope, everyBranch: boolean) {
  const {count} = await selectCustomers(db)
    .select(howMany)
    .where('createdOn', '>=', from)
    .where('createdOn', '<=', to)
    .$if(!everyBranch, query => query.where('createdIn', 'in', anyOf(branchIds)))
    .executeTakeFirstOrThrow();
  return count;
}

export const loansStartedIn = (db: Db, {branchIds, from, to}: Scope) =>
  db
    .selectFrom('loans')
    .where('branchId', 'in', anyOf(branchIds))
    .where('startDate', '>=', from)
    .where('startDate', '<=', to);

/** The same, without those that had been voided by the last day. */
export const loansMadeIn = (db: Db, scope: Scope) =>
  loansStartedIn(db, scope).where(({eb}) => eb('standing', '!=', 'void').or('closedOn', '>', scope.to));

/** Goods stay in the shop until they are released or sold. */
export const IN_SAFE: Standing[] = ['open', 'paid', 'forfeited'];

export const loansInSafe = (db: Db, branchIds: string[]) =>
  db.selectFrom('loans').where('branchId', 'in', anyOf(branchIds)).where('standing', 'in', IN_SAFE);

function topCustomers(db: Db, scope: Scope) {
  const busiest = loansMadeIn(db, scope)
    .select(['customerId', howMany, sql<Money>`sum(lent)`.as('borrowed')])
    .groupBy('customerId')
    .orderBy('count', 'desc')
    .orderBy('borrowed', 'desc')
    .orderBy('customerId')
    .limit(TOP_CUSTOMERS);
  return db
    .selectFrom(busiest.as('busiest'))
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['customerId', 'name', 'count', 'borrowed'])
    .orderBy('count', 'desc')
    .orderBy('borrowed', 'desc')
    .orderBy('sortName')
    .execute();
}

/** What moved in the period, and where the loans stood at the end of its last day. */
export async function periodFigures(db: Db, scope: Scope) {
  const {branchIds, from, to} = scope;
  const {settings, branches} = await shopDirectory(db);
  const before = await totalsBetween(db, branchIds, EARLIEST_DAY, addDays(from, -1));
  const moved = await totalsBetween(db, branchIds, from, to);
  const everyBranch = branches.every(({id}) => branchIds.includes(id));
  return {
    ...moved,
    principalAtStart: principalChange(before),
    principalAtEnd: principalChange(before) + principalChange(moved),
    active: before.opened + moved.opened,
    overdue: await overdueOn(db, branchIds, to, settings.graceDays),
    newLoans: (await loansMadeIn(db, scope).select(howMany).executeTakeFirstOrThrow()).count,
    newCustomers: await customersAdded(db, scope, everyBranch),
  };
}

export const summaryReport = storeQuery(
  'summaryReport',
  ['dayTotals', 'loans', 'customers', 'business'],
  async (db: Db, scope: Scope) => {
    const days = await db
      .selectFrom('dayTotals')
      .selectAll()
      .where('branchId', 'in', anyOf(scope.branchIds))
      .where('date', '>=', scope.from)
      .where('date', '<=', scope.to)
      .execute();
    const parts = splitInto(stepFor(scope), scope).map(part => ({
      ...part,
      ...totalOf(days.filter(({date}) => date >= part.from && date <= part.to)),
    }));
    return {scope, parts, ...(await periodFigures(db, scope)), topCustomers: await topCustomers(db, scope)};
  },
);
export type Summary = Awaited<ReturnType<typeof summaryReport>>;
