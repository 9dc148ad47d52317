import {addDays, isDay, type Day} from '@core/dates';
import {forfeitBar, statusOn, type LoanState} from '@core/loans';
import type {Money} from '@core/money';
import {loanNumber} from '@core/numbers';
import type {Fields, Method} from '@core/records';
import {t} from '@/i18n';
import {perform, Refusal, workOnLoan, type Shift} from '@/session';

export const firstOverdueDay = ({dueDate}: LoanState, graceDays: number) => addDays(dueDate, graceDays + 1);

interface GivenNotice {
  loanId: string;
  kind: Fields<'notice'>['kind'];
  /** When it was posted or handed over. The notice period runs from then. */
  date?: Day;
  lastDay?: Day | null;
  note?: string;
}

/** Records a notice that was not written in the app. */
export function recordNotice(shift: Shift, actionId: string, {loanId, kind, lastDay, ...input}: GivenNotice) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    const {today, settings} = work;
    const {date = today} = input;
    const earliest = firstOverdueDay(loan.state, settings.graceDays);
    if (statusOn(loan.state, today, settings.graceDays) !== 'overdue') {
      throw new Refusal('auctions.refusal.notOverdue');
    }
    if (kind === 'auction') {
      loan.mustNotBeHeld();
    }
    if (!isDay(date) || date < earliest || date > today) {
      throw new Refusal('auctions.refusal.noticeDay', {field: 'date', values: {earliest}});
    }
    if (lastDay && lastDay < date) {
      throw new Refusal('auctions.refusal.lastDay', {field: 'lastDay'});
    }

    const details = {kind, lastDay, note: input.note?.trim()};
    if (date === today) {
      await loan.add('notice', details);
    } else {
      work.put('notice', {...details, loanId, date, madeAt: work.now()});
    }
  });
}

/** One action must fit in one push. */
export const MOST_FORFEITS = 200;

/** Forfeits all of these loans, or none of them. */
export function forfeitLoans(shift: Shift, actionId: string, {loanIds}: {loanIds: string[]}) {
  return perform(shift, actionId, async work => {
    if (loanIds.length === 0 || loanIds.length > MOST_FORFEITS) {
      throw new Refusal('events.refusal.loanCount', {values: {most: MOST_FORFEITS}});
    }
    const barred: string[] = [];
    for (const loanId of new Set(loanIds)) {
      const loan = await workOnLoan(work, loanId);
      const bar = forfeitBar(loan.state, work.today, work.settings);
      if (bar) {
        barred.push(`${loanNumber(loan.history.loan)}: ${t(`auctions.bar.${bar.reason}`, bar)}`);
      } else {
        await loan.add('forfeit', {});
      }
    }
    if (barred.length > 0) {
      throw new Refusal('auctions.refusal.barred', {values: {loans: barred.join('\n')}});
    }
  });
}

interface Sale {
  loanId: string;
  amount: Money;
  costs?: Money;
  method: Method;
  buyer?: string;
}

/** Sells all that a forfeited loan left in the shop, as one lot. */
export function sellGoods(shift: Shift, actionId: string, {loanId, amount, costs = 0, method, buyer}: Sale) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    const {standing, closing} = loan.state;
    if (standing !== 'forfeited' || !closing) {
      throw new Refusal(`auctions.refusal.${standing === 'sold' ? 'sold' : 'notForfeited'}`);
    }
    loan.mustNotBeHeld();
    if (amount > 0 && costs > amount) {
      throw new Refusal('auctions.refusal.costs', {field: 'costs'});
    }
    const {surplusTo} = work.settings;
    await loan.add('sale', {targetId: closing.recordId, amount, costs, method, buyer: buyer?.trim(), surplusTo});
  });
}
