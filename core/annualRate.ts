import {addMonths, daysBetween, wholeMonthsBetween, type Day} from './dates';
import type {Money} from './money';

interface Credit {
  financed: Money;
  /** Paid back at once, on the due date. */
  repaid: Money;
  startDate: Day;
  dueDate: Day;
}

/** A term in whole years, counted back from its end, and the part of a year before them. */
function termOf(startDate: Day, dueDate: Day) {
  const months = wholeMonthsBetween(startDate, dueDate);
  const years = Math.floor(months / 12);
  const inMonths = addMonths(startDate, months) === dueDate;
  return {years, part: inMonths ? (months % 12) / 12 : daysBetween(startDate, addMonths(dueDate, -12 * years)) / 365};
}

const HALVINGS = 100;

/**
 * The annual percentage rate of one advance repaid in one payment, by the actuarial method, to two decimals.
 * It is simple within a year and compounds over whole years.
 */
export function annualPercentageRate({financed, repaid, startDate, dueDate}: Credit): number | null {
  if (financed <= 0 || dueDate <= startDate) {
    return null;
  }
  const {years, part} = termOf(startDate, dueDate);
  let [low, high] = [0, (repaid - financed) / financed / (years + part)];
  for (let step = 0; years > 0 && step < HALVINGS; step++) {
    const rate = (low + high) / 2;
    [low, high] = financed * (1 + part * rate) * (1 + rate) ** years < repaid ? [rate, high] : [low, rate];
  }
  return Math.round(Number((high * 10_000).toFixed(6))) / 100;
}
