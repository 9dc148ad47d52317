import {billFor, figuresOn, interestDueOn, itemReleaseBill, itemsHeld, roundingWaiver, topUpRoom} from '@core/loans';
import {sum, type Money} from '@core/money';
import type {Method} from '@core/records';
import {mustBeSoundTender, perform, Refusal, workOnLoan, type Shift, type Tender} from '@/session';
import {owingLoans} from '../queries';

export function waiveInterest(shift: Shift, actionId: string, input: {loanId: string; amount: Money; reason: string}) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, input.loanId);
    loan.mustBeOwing();
    const due = interestDueOn(loan.state, loan.day);
    if (input.amount > due) {
      throw new Refusal('loans.refusal.overInterest', {field: 'amount', values: {amount: due}});
    }
    if (input.reason.trim() === '') {
      throw new Refusal('problems.required', {field: 'reason'});
    }
    await loan.add('waiver', {amount: input.amount, reason: input.reason.trim()});
  });
}

export interface TopUp {
  loanId: string;
  amount: Money;
  method: Method;
  /** The interest due is kept back from what is handed over. */
  netInterest?: boolean;
  /** The interest that the customer was told would be kept back. */
  agreed?: Money;
}

export function topUpLoan(shift: Shift, actionId: string, {loanId, amount, method, netInterest, agreed}: TopUp) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    loan.mustBeOwing();
    const room = topUpRoom(loan.history, loan.state);
    if (amount > room) {
      throw new Refusal('loans.refusal.overValue', {field: 'amount', values: {amount: room}});
    }
    if (netInterest) {
      const bill = billFor(loan.state, loan.day);
      if (amount < bill.total) {
        throw new Refusal('events.refusal.underInterest', {field: 'amount', values: {amount: bill.total}});
      }
      await loan.settle(bill, {method, agreed});
    }
    await loan.add('topUp', {amount, method});
    // Held against the whole loan, or small top-ups would lead round a person's limit.
    work.requireLending(loan.state.principal);
  });
}

export interface ItemRelease extends Tender {
  loanId: string;
  itemId: string;
  /** The total that the customer was told. */
  agreed?: Money;
  /** Empty if it was the customer. */
  collectedBy?: string;
}

/** Hands one item back. The rest of the loan runs on under its number. */
export function releaseItem(shift: Shift, actionId: string, {loanId, itemId, collectedBy, ...tender}: ItemRelease) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    loan.mustBeOpen();
    loan.mustNotBeHeld();
    const held = itemsHeld(loan.history, loan.state);
    if (!held.some(item => item.id === itemId)) {
      throw new Refusal('events.refusal.itemGone');
    }
    if (held.length === 1) {
      throw new Refusal('events.refusal.lastItem');
    }
    await loan.settle(itemReleaseBill(loan.history, loan.state, loan.day, itemId), tender);
    await loan.add('itemRelease', {itemId, collectedBy: collectedBy?.trim()});
  });
}

/** One receipt must fit in one push, and on a roll of paper. */
export const MOST_LOANS_PAID = 100;

export interface SpreadPayment extends Tender {
  customerId: string;
  parts: {loanId: string; amount: Money}[];
}

/** One payment and one receipt for several of a customer's loans in this branch. */
export function paySeveralLoans(shift: Shift, actionId: string, {customerId, parts, ...tender}: SpreadPayment) {
  return perform(shift, actionId, async work => {
    if (parts.length === 0 || parts.length > MOST_LOANS_PAID) {
      throw new Refusal('events.refusal.loanCount', {values: {most: MOST_LOANS_PAID}});
    }
    const {method, second, note} = tender;
    const total = sum(parts.map(part => part.amount));
    mustBeSoundTender(total, tender);
    const payable = new Set((await owingLoans(work.db, customerId, work.branch.id)).map(loan => loan.id));

    let leftByFirst = total - (second?.amount ?? 0);
    for (const {loanId, amount} of parts) {
      const loan = payable.delete(loanId) && (await workOnLoan(work, loanId));
      if (!loan || amount > figuresOn(loan.state, loan.day).settlement) {
        throw new Refusal('events.refusal.loansChanged');
      }
      await loan.roundOff(roundingWaiver(loan.state, loan.day, amount));
      const bySecond = second && amount > leftByFirst ? {...second, amount: amount - leftByFirst} : null;
      await loan.take(
        amount,
        bySecond?.amount === amount ? {method: bySecond.method, note} : {method, second: bySecond, note},
      );
      leftByFirst = Math.max(0, leftByFirst - amount);
    }
  });
}
