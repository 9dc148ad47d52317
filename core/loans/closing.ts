// The events by which goods leave, and what is settled afterwards.
import type {Day} from '../dates';
import type {ShopRecord} from '../records';
import {fix} from './account';
import {flag, nothingOwed, post, type Book} from './book';
import {saleSurplus} from './figures';
import {interestDueOn} from './interest';

export function applyClose(book: Book, {id, type}: ShopRecord<'release' | 'forfeit'>, day: Day) {
  const {state} = book;
  if (state.closedOn !== null) {
    flag(book, 'secondClose', id);
    return;
  }
  const {principal} = state;
  const interest = interestDueOn(state, day);
  const owing = state.standing === 'open';
  if (owing) {
    fix(book, day);
  }
  Object.assign(state, nothingOwed());
  state.standing = type === 'release' ? 'released' : 'forfeited';
  state.closedOn = day;
  state.closing = {recordId: id, principal, interest};

  if (type === 'release') {
    if (owing) {
      flag(book, 'closedShort', id, principal + interest);
    }
    post(book, id, 'release', {closedShort: principal, opened: -1});
  } else {
    if (!owing || day <= state.dueDate) {
      flag(book, 'forfeitNotDue', id, principal + interest);
    }
    post(book, id, 'forfeit', {forfeited: principal, opened: -1});
  }
}

export function applyItemRelease(book: Book, {id, fields}: ShopRecord<'itemRelease'>) {
  const {state} = book;
  if (state.closedOn !== null || state.releasedItemIds.includes(fields.itemId)) {
    flag(book, 'secondClose', id);
  } else {
    state.releasedItemIds.push(fields.itemId);
  }
}

export function applySale(book: Book, {id, fields}: ShopRecord<'sale'>, day: Day) {
  const {state} = book;
  const {amount, costs, method} = fields;
  const isSecond = book.movements.some(movement => movement.kind === 'sale');
  if (state.standing === 'forfeited' && !isSecond) {
    const surplus = saleSurplus(state, fields);
    const owed = fields.surplusTo === 'customer' ? Math.max(0, surplus) : 0;
    if (owed > 0) {
      state.credits.push({recordId: id, cause: 'sale', amount: owed});
    }
    state.standing = 'sold';
    state.sale = {recordId: id, on: day, amount, surplus};
    const saleInterest = state.closing?.interest ?? 0;
    post(book, id, 'sale', {amount, method, owed, saleResult: surplus - owed, saleInterest});
  } else {
    // It settles nothing, but its money has crossed the counter.
    flag(book, isSecond ? 'secondSettlement' : 'saleWithoutForfeit', id, amount);
    post(book, id, 'sale', {amount, method});
  }
  if (costs > 0) {
    post(book, id, 'saleCosts', {amount: -costs, method});
  }
}

export function applyRefund(book: Book, {id, fields: {targetId, amount, method}}: ShopRecord<'refund'>) {
  const {state} = book;
  const named = state.credits.filter(credit => credit.recordId === targetId);
  // A payment that arrives late can raise what an already refunded one overpaid. Refunding that is no repeat.
  if (book.refunded.has(targetId) && amount > (named[0]?.amount ?? 0)) {
    flag(book, 'secondSettlement', id, amount);
    post(book, id, 'refund', {amount: -amount, method});
    return;
  }
  book.refunded.add(targetId);

  let left = amount;
  for (const credit of [...named, ...state.credits]) {
    const repaid = Math.min(left, credit.amount);
    credit.amount -= repaid;
    left -= repaid;
  }
  state.credits = state.credits.filter(credit => credit.amount > 0);
  if (left > 0) {
    flag(book, 'overRefunded', id, left);
  }
  post(book, id, 'refund', {amount: -amount, method, owed: left - amount});
}
