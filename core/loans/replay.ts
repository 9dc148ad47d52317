// The one place where a loan's balance, dates and standing are worked out.
import {laterOf, type Day} from '../dates';
import {NO_FIGURES} from '../ledger';
import {sum} from '../money/exact';
import type {LoanEvent, ShopRecord} from '../records';
import {advanceTo} from './account';
import {flag, openBook, voidBook, type Book} from './book';
import {applyClose, applyItemRelease, applyRefund, applySale} from './closing';
import {followDueDate} from './dueSpells';
import {interestDueOn} from './interest';
import {applyPayment, applyRenewal, applyTopUp, applyWaiver} from './lending';
import {inReplayOrder, type Dated} from './order';
import {heldValue} from './shares';
import {stateAtStart} from './terms';
import type {DueSpell, LoanHistory, LoanReplay, LoanStep} from './types';
import {reversal, voidsInForce} from './voids';

function apply(book: Book, event: LoanEvent, day: Day) {
  const {state} = book;
  switch (event.type) {
    case 'payment':
      return applyPayment(book, event, day);
    case 'waiver':
      return applyWaiver(book, event, day);
    case 'topUp':
      return applyTopUp(book, event, day);
    case 'renewal':
      return applyRenewal(book, event, day);
    case 'itemRelease':
      return applyItemRelease(book, event);
    case 'release':
    case 'forfeit':
      return applyClose(book, event, day);
    case 'sale':
      return applySale(book, event, day);
    case 'refund':
      return applyRefund(book, event);
    case 'hold':
      state.holdIds.push(event.id);
      break;
    case 'holdLift':
      state.holdIds = state.holdIds.filter(id => id !== event.fields.targetId);
      break;
    case 'notice':
      state.lastNoticeOn = day;
      // A later notice never takes back time that an earlier one gave.
      state.noticeLastDay = laterOf(state.noticeLastDay ?? '', event.fields.lastDay ?? '') || null;
      break;
    case 'reminder':
      state.lastReminderOn = day;
      break;
    case 'lostTicket':
      state.ticketLost = true;
      break;
    case 'void':
      break;
    default:
      event satisfies never;
  }
}

type Steps = Map<string, LoanStep>;

function take(book: Book, {event, day}: Dated, steps: Steps) {
  const {state, movements} = book;
  const booked = movements.length;
  advanceTo(book, day);
  apply(book, event, day);
  const {interest: interestPart, recovered: principalPart, owed, waived} = movements[booked] ?? NO_FIGURES;
  const {principal, interestPaidUntil, dueDate} = state;
  const interestDue = interestDueOn(state, day);
  steps.set(event.id, {
    event,
    day,
    voidedBy: null,
    figures: {interestPart, principalPart, principal, interestDue, interestPaidUntil, dueDate},
    excess: event.type === 'payment' ? owed : 0,
    waived,
  });
}

/** The book of a twin that never had what this timeline voids. */
function twinBook(loan: ShopRecord<'loan'>, timeline: Dated[], steps: Steps): Book {
  const voids = voidsInForce(timeline);
  const loanVoid = voids.get(loan.id);
  const book = loanVoid ? voidBook(loan, loanVoid.day) : openBook(loan);
  // Money that another phone takes after a loan was voided is real, so only what came before goes with the loan.
  const goneWithLoan = loanVoid ? timeline.indexOf(loanVoid) : 0;

  timeline.forEach((dated, position) => {
    const {event} = dated;
    const undoneBy = voids.get(event.id) ?? (position < goneWithLoan && event.type !== 'void' ? loanVoid : undefined);
    const step = steps.get(event.id);
    if (undoneBy && step) {
      step.voidedBy = undoneBy.event.id;
    } else if (position >= goneWithLoan) {
      take(book, dated, steps);
      if (event.type === 'void' && voids.get(event.fields.targetId) !== dated) {
        flag(book, 'secondSettlement', event.id);
      }
    }
  });
  return book;
}

function flagIfUncovered(book: Book, items: LoanHistory['items'], steps: LoanStep[]) {
  const topUp = steps.filter(({event, voidedBy}) => event.type === 'topUp' && voidedBy === null).at(-1);
  const excess = topUp ? book.state.principal - heldValue({items}, book.state) : 0;
  if (topUp && excess > 0) {
    flag(book, 'uncovered', topUp.event.id, excess);
  }
}

/** With `upTo`, the loan as it stood at the end of that day: later events, voids among them, have not happened. */
export function replayLoan(
  {loan, events, items}: Pick<LoanHistory, 'loan' | 'events'> & Partial<LoanHistory>,
  upTo?: Day,
): LoanReplay {
  let book = openBook(loan, upTo);
  const movements = [...book.movements];
  const steps: Steps = new Map();
  const dueSpells: DueSpell[] = [];
  const {startDate, closedOn} = book.state;
  if (closedOn !== null) {
    // It was imported after it had ended, and was open until then.
    followDueDate(dueSpells, stateAtStart(loan.fields), startDate);
  }
  followDueDate(dueSpells, book.state, closedOn ?? startDate);
  const timeline = inReplayOrder(events, startDate).filter(({day}) => upTo === undefined || day <= upTo);

  timeline.forEach((dated, position) => {
    const booked = book.movements;
    if (dated.event.type === 'void') {
      book = twinBook(loan, timeline.slice(0, position + 1), steps);
      movements.push(...reversal(dated, booked, book.movements));
    } else {
      const before = booked.length;
      take(book, dated, steps);
      movements.push(...booked.slice(before));
    }
    followDueDate(dueSpells, book.state, dated.day);
  });

  const {state, charges} = book;
  state.onHold = state.holdIds.length > 0;
  state.owedToCustomer = sum(state.credits.map(credit => credit.amount));
  for (const {cause, recordId, amount} of state.credits) {
    if (cause === 'payment') {
      flag(book, 'overpaid', recordId, amount);
    }
  }
  const taken = [...steps.values()];
  if (items) {
    flagIfUncovered(book, items, taken);
  }
  return {state, steps: taken, movements, charges, dueSpells};
}
