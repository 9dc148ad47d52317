import {laterOf, type Day} from '@core/dates';
import {billFor, settlementBill, type LoanState} from '@core/loans';
import type {Money} from '@core/money';

/** What a loan asks for today: its interest, and all that settles it. */
export function duesOf(state: LoanState, today: Day) {
  const day = laterOf(today, state.lastEventOn);
  return {day, interest: billFor(state, day).total, settlement: settlementBill(state, day).total};
}

/** Clears the interest on every loan before any principal, each time in the order given. */
export function spreadOver(amount: Money, dues: {interest: Money; settlement: Money}[]): Money[] {
  let left = amount;
  function upTo(most: Money) {
    const part = Math.min(left, most);
    left -= part;
    return part;
  }
  return dues
    .map(({interest, settlement}) => ({paid: upTo(interest), settlement}))
    .map(({paid, settlement}) => paid + upTo(settlement - paid));
}
