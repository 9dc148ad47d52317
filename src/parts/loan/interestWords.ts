import {interestWorking, spanOf, type Charge, type LoanState} from '@core/loans';
import type {Translate} from '@/i18n';
import type {LoanView} from './useLoan';

/** The time that a charge covers, such as "2 months and 5 days". */
export function tellSpan(t: Translate, {ticks}: Charge, {counting}: LoanState) {
  const counted = spanOf(ticks, counting);
  const months = t('loans.months', {count: counted.months});
  const days = t('loans.days', {count: counted.days});
  const either = counted.months > 0 ? months : days;
  return counted.months > 0 && counted.days > 0 ? t('loans.working.monthsAndDays', {months, days}) : either;
}

/** Answers "interest for how long?" in a line. */
export function tellInterestDue(t: Translate, loan: LoanView) {
  const {state, day} = loan;
  const {charges, due} = interestWorking(loan, day);
  const running = charges.at(-1);
  if (due === 0) {
    return undefined;
  }
  if (running?.kind !== 'period' || running.interest !== due) {
    return t('loans.working.since', {day: state.interestPaidUntil});
  }
  const span = tellSpan(t, running, state);
  const count = spanOf(running.ticks, state.counting).days / 30;
  const inMonths = state.counting === 'daily30' && Number.isInteger(count);
  return t('loans.working.spanAtRate', {
    span: inMonths ? `${t('loans.months', {count})} (${span})` : span,
    rate: running.ratePct,
  });
}
