// What the counter asks of a replayed loan.
import {addMonths, daysBetween, wholeMonthsBetween, type Day} from '../dates';
import {HUNDREDTHS, type Money} from '../money/exact';
import {interestDueOn, type Accrual} from './interest';
import type {LoanState, LoanStatus} from './types';

export interface LoanFigures {
  principal: Money;
  interestDue: Money;
  settlement: Money;
  interestPaidUntil: Day;
  dueDate: Day;
  status: LoanStatus;
  /** Past its due date, but not yet overdue. */
  inGrace: boolean;
}

export function statusOn(loan: Pick<LoanState, 'standing' | 'dueDate'>, day: Day, graceDays: number): LoanStatus {
  if (loan.standing !== 'open') {
    return loan.standing;
  }
  return daysBetween(loan.dueDate, day) > graceDays ? 'overdue' : 'active';
}

/** For today or a day to come. For a past day, replay up to it first. */
export function figuresOn(
  state: Accrual & Pick<LoanState, 'dueDate' | 'interestPaidUntil'>,
  day: Day,
  graceDays = 0,
): LoanFigures {
  const {principal, interestPaidUntil, dueDate} = state;
  const interestDue = interestDueOn(state, day);
  const status = statusOn(state, day, graceDays);
  const inGrace = status === 'active' && day > dueDate;
  return {principal, interestDue, settlement: principal + interestDue, interestPaidUntil, dueDate, status, inGrace};
}

/** The old due date plus the term, or today plus the term if that would not be in the future. */
export function renewedDueDate({startDate, dueDate, termMonths}: LoanState, today: Day): Day {
  // Counting from the start keeps a loan of 31 January on the month's last day after February.
  const monthsRun = wholeMonthsBetween(startDate, dueDate);
  const onStartDay = addMonths(startDate, monthsRun) === dueDate;
  const extended = onStartDay ? addMonths(startDate, monthsRun + termMonths) : addMonths(dueDate, termMonths);
  return extended > today ? extended : addMonths(today, termMonths);
}

/** What the customer is asked for: all the interest due, and some or all of the principal. */
export interface Bill {
  principal: Money;
  interest: Money;
  waived: Money;
  /** Forgiven without asking, where the loan's scheme rounds down. */
  rounding: Money;
  total: Money;
}

export function billFor(state: LoanState, day: Day, {principal = 0, waive = 0} = {}): Bill {
  const interest = interestDueOn(state, day);
  const waived = Math.min(waive, interest);
  const exact = principal + interest - waived;
  const rounding = state.roundDownTo && Math.min(exact % (state.roundDownTo * HUNDREDTHS), interest - waived);
  return {principal, interest, waived, rounding, total: exact - rounding};
}

export const settlementBill = (state: LoanState, day: Day, waive: Money = 0) =>
  billFor(state, day, {principal: state.principal, waive});

/** The waiver that goes with a payment of exactly the rounded settlement, or the rounded interest. */
export function roundingWaiver(state: LoanState, day: Day, paid: Money): Money {
  return [settlementBill(state, day), billFor(state, day)].find(bill => bill.total === paid)?.rounding ?? 0;
}

/** How the counter would apply a payment of no more than the settlement, and what it would leave. */
export function paymentPreview(state: LoanState, day: Day, paid: Money) {
  const rounding = roundingWaiver(state, day, paid);
  const due = interestDueOn(state, day) - rounding;
  const interestPart = Math.min(paid, due);
  const principalPart = paid - interestPart;
  return {
    rounding,
    interestPart,
    principalPart,
    interestDue: due - interestPart,
    principal: state.principal - principalPart,
  };
}

/** What a sale of forfeited goods leaves after the debt and its costs. Negative is a shortfall. */
export const saleSurplus = ({closing}: LoanState, sale: {amount: Money; costs: Money}): Money =>
  sale.amount - sale.costs - (closing ? closing.principal + closing.interest : 0);
