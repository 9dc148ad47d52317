// Loans as they stood at the end of a book's last day.
import {sql} from 'kysely';
import type {Day} from '@core/dates';
import {figuresOn, replayLoan, type LoanState} from '@core/loans';
import {inGroupsOf} from '@/lib/inGroups';
import {EARLIEST_DAY, loanFiles, manyRows, toAccrual} from '@/store';
import type {Period} from '../periods';
import {howMany, loansStartedIn} from '../queries';
import {stretchesOf, type Reading} from './reading';

export type Loans = ReturnType<typeof loansStartedIn>;

export const LOANS_AT_ONCE = 1000;
export const REPLAYS_AT_ONCE = 100;

/** Oldest first, each with the customer who holds it. */
export const withCustomers = (loans: Loans) =>
  loans
    .leftJoin('customers', 'customers.id', 'customerId')
    .select(({fn, val}) => [
      'loans.id',
      'number',
      fn.coalesce('name', val('')).as('customerName'),
      fn.coalesce('phone', val('')).as('customerPhone'),
    ])
    .orderBy('startDate')
    .orderBy('madeAt');

/** Every loan that started in the period and was open on the book's last day, and a few that were not. */
function perhapsOpen({db, branchIds, to}: Reading, started: Period) {
  // A void can reopen a loan, and a void of that void close it again as of the first date.
  const voidedSince = db
    .selectFrom('records')
    .crossJoin('loans')
    .select(sql`loans.rowid`.as('row'))
    .whereRef('loans.id', '=', 'loanId')
    .where('type', '=', 'void')
    .where(sql`state ->> 'lastEventOn'`, '>', to);
  return loansStartedIn(db, {branchIds, ...started}).where(({eb, or}) =>
    or([eb('closedOn', 'is', null), eb('closedOn', '>', to), eb(sql`loans.rowid`, 'in', voidedSince)]),
  );
}

export async function openLoanStretches(reading: Reading, size = LOANS_AT_ONCE) {
  const days = perhapsOpen(reading, {from: EARLIEST_DAY, to: reading.to})
    .select(['startDate as day', howMany])
    .groupBy('startDate')
    .orderBy('startDate');
  return stretchesOf(size, await manyRows(reading.db, days));
}

async function statesThen({db, to}: Reading, ids: string[]) {
  const states = new Map<string, LoanState>();
  for (const some of inGroupsOf(REPLAYS_AT_ONCE, ids)) {
    (await loanFiles(db, some)).forEach(file => states.set(file.loan.id, replayLoan(file, to).state));
  }
  return states;
}

/** Only a loan to which something has happened since is replayed. */
export async function openLoans(reading: Reading, started: Period) {
  const {db, to, settings} = reading;
  const rows = await manyRows(
    db,
    withCustomers(perhapsOpen(reading, started)).select([
      'accrual',
      'dueDate',
      sql<Day>`state ->> 'interestPaidUntil'`.as('interestPaidUntil'),
    ]),
  );
  const unchanged = rows.map(({accrual, dueDate, interestPaidUntil}) => {
    const latest = accrual === null ? null : toAccrual(JSON.parse(accrual));
    return latest && latest.lastEventOn <= to
      ? Object.assign(latest, {dueDate, interestPaidUntil, closedOn: null})
      : null;
  });
  const replayed = await statesThen(
    reading,
    rows.filter((_, at) => !unchanged[at]).map(({id}) => id),
  );
  return rows.flatMap(({id, number, customerName, customerPhone}, at) => {
    const state = unchanged[at] ?? replayed.get(id);
    return state?.closedOn === null
      ? Object.assign(figuresOn(state, to, settings.graceDays), {id, number, customerName, customerPhone, state})
      : [];
  });
}
export type OpenLoan = Awaited<ReturnType<typeof openLoans>>[number];
