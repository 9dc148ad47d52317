// A loan's interest account while it is being replayed. These functions change it in place.
import {laterOf, type Day} from '../dates';
import type {Money} from '../money';
import {endOfChargedPeriod, lastDayWhere, ticksCharged} from './counting';
import {interestDueOn, interestFor, rateOn, runningCharges} from './interest';
import {payoutOf, stateAtStart, type LoanTerms} from './terms';
import type {Charge, LoanState} from './types';

export interface Account {
  state: LoanState;
  charges: Charge[];
}

/** A fixing: what has been charged up to this day becomes `carried`, and counting starts again. */
export function fix({state, charges}: Account, day: Day) {
  for (const charge of runningCharges(state, day)) {
    state.carried += charge.interest;
    state.fixedOn = charge.to;
    if (charge.ticks > 0) {
      charges.push(charge);
    }
  }
  state.ratePct = rateOn(state, day);
  state.comingSteps = state.comingSteps.filter(step => step.on > day);
}

/** Moves on to an event's day, through any rate steps before it. */
export function advanceTo(account: Account, day: Day) {
  account.state.comingSteps.filter(step => step.on <= day).forEach(step => fix(account, step.on));
  account.state.lastEventOn = day;
}

/** The oldest interest is paid first, so what is still due belongs to the newest charges. */
function lastDayPaidFor({state, charges}: Account, day: Day, stillDue: Money) {
  let unpaid = stillDue;
  for (const charge of [...charges, ...runningCharges(state, day)].reverse()) {
    unpaid -= charge.interest;
    if (unpaid > 0) {
      continue;
    }
    if (charge.kind !== 'period') {
      return charge.from;
    }
    const ticksBefore = ticksCharged(state, charge.to) - charge.ticks;
    const chargedBy = (by: Day) => interestFor(charge.principal, charge.ratePct, ticksCharged(state, by) - ticksBefore);
    return lastDayWhere(charge.from, charge.to, by => chargedBy(by) <= -unpaid);
  }
  return state.interestPaidUntil;
}

/** Takes up to `offered` off the interest due, and says how much that was. */
export function clearInterest(account: Account, day: Day, offered: Money): Money {
  const {state} = account;
  const due = interestDueOn(state, day);
  const cleared = Math.min(offered, due);
  if (cleared === due) {
    fix(account, day);
  }
  state.carried -= cleared;
  const paidUntil = cleared === due ? endOfChargedPeriod(state, day) : lastDayPaidFor(account, day, due - cleared);
  state.interestPaidUntil = laterOf(state.interestPaidUntil, paidUntil);
  return cleared;
}

/** The account as the customer leaves the counter with the money. */
export function openAccount(terms: LoanTerms): Account {
  const state = stateAtStart(terms);
  const account: Account = {state, charges: []};
  const {principal, ratePct, carried, interestPaidUntil: from, fixedOn} = state;
  if (carried !== 0) {
    const to = fixedOn ?? from;
    account.charges.push({kind: 'broughtForward', from, to, principal, ratePct, ticks: 0, interest: carried});
  } else if (terms.scheme?.firstMonthInAdvance && fixedOn === null) {
    clearInterest(account, state.startDate, payoutOf({...terms, principal}).advance);
  }
  return account;
}
