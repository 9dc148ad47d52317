// How much time a loan is charged for. It is counted in ticks, so that every scheme's fractions are whole numbers.
import {addDays, addMonths, daysBetween, wholeMonthsBetween, type Day} from '../dates';
import type {LoanState} from './types';

export const MONTH_TICKS = 2190;
export const DAY_TICKS = MONTH_TICKS / 30;
const YEARLY_DAY_TICKS = (MONTH_TICKS * 12) / 365;
const LONGEST_PERIOD_DAYS = 400;

type Counting = Pick<LoanState, 'startDate' | 'counting' | 'blockDays' | 'minimumDays'>;

const PART_MONTH = {
  monthsThenDays: (days: number) => days * DAY_TICKS,
  halfMonths: (days: number) => (days <= 15 ? MONTH_TICKS / 2 : MONTH_TICKS),
  startedMonths: () => MONTH_TICKS,
};

function ticksPassed({startDate, counting, blockDays}: Counting, day: Day) {
  switch (counting) {
    case 'daily30':
      return daysBetween(startDate, day) * DAY_TICKS;
    case 'daily365':
      return daysBetween(startDate, day) * YEARLY_DAY_TICKS;
    case 'startedBlocks':
      return Math.ceil(daysBetween(startDate, day) / blockDays) * blockDays * DAY_TICKS;
    case 'monthsThenDays':
    case 'halfMonths':
    case 'startedMonths': {
      const months = wholeMonthsBetween(startDate, day);
      const daysLeft = daysBetween(addMonths(startDate, months), day);
      return months * MONTH_TICKS + (daysLeft === 0 ? 0 : PART_MONTH[counting](daysLeft));
    }
    default:
      // A way of counting from a newer release must not stop the loan from being stored.
      return 0;
  }
}

/** The time charged from the start to a day. It never falls as the day moves on. */
export const ticksCharged = (loan: Counting, day: Day) =>
  Math.max(ticksPassed(loan, day), loan.minimumDays * DAY_TICKS);

/** The last day in a range that passes a test which, once failed, stays failed. `first` if none does. */
export function lastDayWhere(first: Day, last: Day, passes: (day: Day) => boolean) {
  let low = 0;
  let high = daysBetween(first, last);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (passes(addDays(first, middle))) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return addDays(first, low);
}

/** The last day that costs no more than this one does. */
export function endOfChargedPeriod(loan: Counting, day: Day) {
  const charged = ticksCharged(loan, day);
  const costsTheSame = (later: Day) => ticksCharged(loan, later) === charged;
  return costsTheSame(addDays(day, 1)) ? lastDayWhere(day, addDays(day, LONGEST_PERIOD_DAYS), costsTheSame) : day;
}

interface Span {
  months: number;
  days: number;
  /** Each day is 12/365 of a month, and not 1/30. */
  yearly: boolean;
}

/** Charged time as a customer would count it. */
export function spanOf(ticks: number, counting: Counting['counting']): Span {
  if (counting === 'daily365' && ticks % YEARLY_DAY_TICKS === 0) {
    return {months: 0, days: ticks / YEARLY_DAY_TICKS, yearly: true};
  }
  if (ticks % DAY_TICKS !== 0) {
    // Yearly days that follow a minimum, which is in 30ths, are no whole number of either.
    return {months: Number((ticks / MONTH_TICKS).toFixed(6)), days: 0, yearly: false};
  }
  const months = counting in PART_MONTH ? Math.floor(ticks / MONTH_TICKS) : 0;
  return {months, days: (ticks - months * MONTH_TICKS) / DAY_TICKS, yearly: false};
}
