import type {Money} from '../money';
import {openAccount} from './account';
import {MONTH_TICKS} from './counting';
import {settlementBill, type Bill} from './figures';
import {interestFor} from './interest';
import {payoutOf, type LoanTerms, type Payout} from './terms';
import type {LoanState} from './types';

export interface Quote {
  /** The loan as it would stand once made, for `figuresOn` or `settlementBill` on any day. */
  state: LoanState;
  payout: Payout;
  monthlyInterest: Money;
  atDueDate: Bill;
}

/** What a loan on these terms would cost. */
export function quote(terms: LoanTerms): Quote {
  const {state} = openAccount(terms);
  return {
    state,
    payout: payoutOf(terms),
    monthlyInterest: interestFor(state.principal, terms.ratePct, MONTH_TICKS),
    atDueDate: settlementBill(state, state.dueDate),
  };
}
