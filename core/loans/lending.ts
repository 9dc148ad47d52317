// The events of a running loan. Each is a fact: the counter has checked its conditions, or could not know better.
import {daysBetween, earlierOf, laterOf, type Day} from '../dates';
import type {ShopRecord} from '../records';
import {clearInterest, fix} from './account';
import {flag, post, type Book} from './book';
import {DAY_TICKS, endOfChargedPeriod} from './counting';
import {interestDueOn, interestFor} from './interest';
import {stepsOfTerm} from './terms';

function markIfPaid({state}: Book, day: Day) {
  if (state.standing === 'open' && state.principal === 0 && interestDueOn(state, day) === 0) {
    state.standing = 'paid';
  }
}

export function applyPayment(book: Book, {id, fields: {amount, method}}: ShopRecord<'payment'>, day: Day) {
  const {state} = book;
  const interest = state.standing === 'open' ? clearInterest(book, day, amount) : 0;
  const recovered = Math.min(amount - interest, state.principal);
  const owed = amount - interest - recovered;
  state.principal -= recovered;
  if (owed > 0) {
    state.credits.push({recordId: id, cause: 'payment', amount: owed});
  }
  post(book, id, 'payment', {amount, method, interest, recovered, owed});
  markIfPaid(book, day);
}

export function applyWaiver(book: Book, {id, fields}: ShopRecord<'waiver'>, day: Day) {
  if (book.state.standing === 'open') {
    const waived = clearInterest(book, day, fields.amount);
    post(book, id, 'waiver', {waived});
    markIfPaid(book, day);
  }
}

export function applyTopUp(book: Book, {id, fields: {amount, method}}: ShopRecord<'topUp'>, day: Day) {
  const {state} = book;
  const paidOut = {amount: -amount, method, lent: amount};
  if (state.closedOn !== null) {
    flag(book, 'closedShort', id, amount);
    post(book, id, 'topUp', {...paidOut, closedShort: amount});
    return;
  }

  fix(book, day);
  const to = endOfChargedPeriod(state, day);
  const ticks = daysBetween(day, to) * DAY_TICKS;
  const interest = interestFor(amount, state.ratePct, ticks);
  if (interest > 0) {
    book.charges.push({kind: 'topUp', from: day, to, principal: amount, ratePct: state.ratePct, ticks, interest});
    state.carried += interest;
    state.interestPaidUntil = earlierOf(state.interestPaidUntil, day);
  }
  state.principal += amount;
  state.standing = 'open';
  post(book, id, 'topUp', paidOut);
}

export function applyRenewal(book: Book, {fields}: ShopRecord<'renewal'>, day: Day) {
  const {state} = book;
  if (state.closedOn !== null) {
    return;
  }
  state.agreedRatePct = fields.ratePct ?? state.agreedRatePct;
  if (state.agreedRatePct !== state.ratePct) {
    fix(book, day);
    state.ratePct = state.agreedRatePct;
  }
  // A phone that had missed two renewals must not take the second one back.
  state.dueDate = laterOf(state.dueDate, fields.dueDate);
  state.renewedOn = day;
  state.comingSteps = stepsOfTerm(book.scheme, day, state.dueDate);
  state.lastNoticeOn = null;
  state.noticeLastDay = null;
}
