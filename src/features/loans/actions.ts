import {billFor, figuresOn, renewedDueDate, roundingWaiver, settlementBill, topUpRoom} from '@core/loans';
import type {Day} from '@core/dates';
import type {Money} from '@core/money';
import {field} from '@core/records';
import {mustBeWithinRateCap, perform, Refusal, workOnLoan, type Shift, type Tender} from '@/session';

interface OnLoan {
  loanId: string;
}

export function takePayment(shift: Shift, actionId: string, input: OnLoan & Tender & {amount: Money}) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, input.loanId);
    loan.mustBeOwing();
    const {settlement} = figuresOn(loan.state, loan.day);
    if (input.amount > settlement) {
      throw new Refusal('loans.refusal.overSettlement', {field: 'amount', values: {amount: settlement}});
    }
    await loan.roundOff(roundingWaiver(loan.state, loan.day, input.amount));
    await loan.take(input.amount, input);
  });
}

interface ReleaseInput extends OnLoan, Tender {
  /** The settlement that the customer was told. */
  agreed?: Money;
  /** Interest to forgive, which needs a reason. */
  waive?: Money;
  waiverReason?: string;
  /** Empty if it was the customer. */
  collectedBy?: string;
}

/** Takes whatever is still owed, and hands the goods back. */
export function releaseLoan(shift: Shift, actionId: string, {waive = 0, ...input}: ReleaseInput) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, input.loanId);
    loan.mustBeOpen();
    loan.mustNotBeHeld();
    const bill = settlementBill(loan.state, loan.day, waive);
    if (!field.money.max(bill.interest).safeParse(waive).success) {
      throw new Refusal('loans.refusal.overInterest', {field: 'waive', values: {amount: bill.interest}});
    }
    await loan.settle(bill, input);
    await loan.add('release', {collectedBy: input.collectedBy});
  });
}

export const INTEREST_CHOICES = ['pay', 'owe', 'lend'] as const;

interface RenewalInput extends OnLoan, Tender {
  /** The interest due is paid now, left owing, or lent as a top-up. */
  interest: (typeof INTEREST_CHOICES)[number];
  ratePct?: number;
  /** The interest and the new due date that the customer was told. */
  agreed?: Money;
  agreedDueDate?: Day;
}

export function renewLoan(shift: Shift, actionId: string, input: RenewalInput) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, input.loanId);
    loan.mustBeOwing();
    const {state, day} = loan;
    const dueDate = renewedDueDate(state, day);
    if (input.agreedDueDate && input.agreedDueDate !== dueDate) {
      throw new Refusal('loans.refusal.dueDateChanged', {values: {day: dueDate}});
    }
    const ratePct = input.ratePct === state.agreedRatePct ? undefined : input.ratePct;
    if (ratePct !== undefined) {
      mustBeWithinRateCap(work, ratePct);
    }

    const bill = billFor(state, day);
    const lent = input.interest === 'lend' ? bill.total : 0;
    const room = topUpRoom(loan.history, state);
    if (lent > room) {
      throw new Refusal('loans.refusal.overValue', {field: 'interest', values: {amount: room}});
    }
    if (input.interest !== 'owe') {
      // Lent interest comes in and goes out again as cash, so it is revenue and the drawer does not move.
      await loan.settle(bill, input.interest === 'pay' ? input : {agreed: input.agreed, method: 'cash'});
    }
    await loan.add('renewal', {dueDate, ratePct});
    if (lent > 0) {
      await loan.add('topUp', {amount: lent, method: 'cash'});
    }
  });
}

export function forfeitLoan(shift: Shift, actionId: string, {loanId, note}: OnLoan & {note?: string}) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    loan.mustBeForfeitable();
    await loan.add('forfeit', {note});
  });
}
