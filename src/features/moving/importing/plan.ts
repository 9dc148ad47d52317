// What importing a register would add to this shop. Nothing is saved here.
import type {Day} from '@core/dates';
import {interestDueOn, quote, type LoanTerms} from '@core/loans';
import {fold, slicer, ticketKey, type Register, type RegisterLoan} from '@core/register';
import {inGroupsOf} from '@/lib/inGroups';
import type {Shift} from '@/session';
import {anyOf, groupBy, shopDirectory, type Db} from '@/store';
import {matchBranches} from './branches';
import {settleIds} from './ids';
import {matchCustomers} from './people';

const DAYS_AT_ONCE = 60;

/** A closed loan whose register gives no date ends on the last day that is known of it. */
export function termsOf(loan: RegisterLoan): LoanTerms {
  const {principal, ratePct, startDate, termMonths, scheme, interestPaidUntil} = loan;
  const closed = loan.closed && {
    as: loan.closed.as,
    on: loan.closed.on ?? loan.broughtForward.fixedOn ?? interestPaidUntil ?? startDate,
  };
  // Nothing is owed on a closed loan, but something was lent.
  const owed = closed ? loan.broughtForward.principal || null : loan.broughtForward.principal;
  const broughtForward = {...loan.broughtForward, principal: owed, closed};
  return {principal, ratePct, startDate, termMonths, scheme, interestPaidUntil, broughtForward};
}

/** The shop's loans of these days, under each number that they have: a ticket may have been typed in, or be our own. */
async function ticketsOn(db: Db, branchIds: string[], days: Day[]) {
  const tickets = [];
  for (const some of inGroupsOf(DAYS_AT_ONCE, days)) {
    const rows = await db
      .selectFrom('loans')
      .leftJoin('customers', 'customers.id', 'loans.customerId')
      .select(['branchId', 'startDate', 'oldNo', 'number', 'provisionalNo', 'lent', 'name'])
      .where('branchId', 'in', anyOf(branchIds))
      .where('startDate', 'in', anyOf(some))
      .where('standing', '!=', 'void')
      .execute();
    for (const row of rows) {
      for (const number of new Set([row.oldNo, row.number, row.provisionalNo].filter(Boolean))) {
        tickets.push({row, isOldNo: number === row.oldNo, key: `${ticketKey(number)}|${row.startDate}`});
      }
    }
  }
  return groupBy(tickets, ({key}) => key);
}

export interface PlanOptions {
  today: Day;
  /** The branch that the owner chose for a branch named in the file. */
  branchIds?: Record<string, string>;
}

export async function planImport(shift: Shift, register: Register, {today, branchIds = {}}: PlanOptions) {
  const {shop} = shift;
  const {db} = shop.store;
  const directory = await shopDirectory(db);
  const branches = await matchBranches(shift, register, directory.branches, branchIds);
  const placed = register.loans.map(loan => {
    const branchId = (loan.branch && branches.get(fold(loan.branch))?.id) || shift.branchId;
    // Two branches may each have a ticket 1 of the same day.
    return {loan, branchId, day: loan.startDate, key: loan.oldNo ? `${branchId}|${loan.key}` : loan.key};
  });
  const ids = await settleIds(shop, 'loans', placed);
  const days = new Set(placed.filter(({key}) => !ids.get(key)?.isHere).map(({day}) => day));
  const tickets = await ticketsOn(
    db,
    directory.branches.map(({id}) => id),
    [...days],
  );
  const people = await matchCustomers(shop, register.customers, directory.settings.country);
  const names = new Map(register.customers.map(({key, name}) => [key, name]));

  const loans: {id: string; branchId: string; customerId: string; loan: RegisterLoan}[] = [];
  const open = {count: 0, principal: 0, interestDue: 0};
  const oldestFirst = placed.sort((one, other) => Number(one.day > other.day) - Number(one.day < other.day));
  await slicer(1)(oldestFirst, ({loan, branchId, key}) => {
    const settled = ids.get(key);
    const customerId = people.get(loan.customerKey)?.id;
    const hasTwin = tickets
      .get(`${ticketKey(loan.oldNo)}|${loan.startDate}`)
      ?.some(
        ({row, isOldNo}) =>
          (isOldNo && row.branchId === branchId && !loan.branch) ||
          (row.lent === loan.principal && fold(row.name ?? '') === fold(names.get(loan.customerKey) ?? '')),
      );
    if (!settled || settled.isHere || hasTwin || !customerId) {
      return;
    }
    loans.push({id: settled.id, branchId, customerId, loan});
    if (!loan.closed) {
      const {state} = quote(termsOf(loan));
      open.count += 1;
      open.principal += state.principal;
      open.interestDue += interestDueOn(state, today);
    }
  });

  const firstLoans = new Map([...loans].reverse().map(planned => [planned.customerId, planned]));
  const concerned = [...people.values()].filter(({id}) => register.kind === 'customers' || firstLoans.has(id));
  const customers = concerned.flatMap(({id, details}) => {
    const first = firstLoans.get(id);
    return details
      ? {id, details, createdIn: first?.branchId ?? shift.branchId, createdOn: first?.loan.startDate ?? today}
      : [];
  });
  return {
    register,
    branches: [...branches.values()],
    /** Those to add, oldest first. */
    loans,
    customers,
    /** Of the loans to add. */
    open,
    alreadyHere: {loans: register.loans.length - loans.length, customers: concerned.length - customers.length},
  };
}

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;
