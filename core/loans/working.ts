import {laterOf, type Day} from '../dates';
import {sum, type Money} from '../money/exact';
import {interestDueOn, runningCharges} from './interest';
import type {Charge, LoanReplay} from './types';

/** charged − paid − waived = due */
interface InterestWorking {
  charges: Charge[];
  charged: Money;
  /** A first month in advance is part of it. */
  paid: Money;
  waived: Money;
  /** For a closed loan, what was still due when it closed. */
  due: Money;
}

/** A loan's interest up to a day, period by period. */
export function interestWorking({state, steps, charges: fixed}: LoanReplay, day: Day): InterestWorking {
  const running = state.standing === 'open' ? runningCharges(state, laterOf(day, state.lastEventOn)) : [];
  const charges = [...fixed, ...running.filter(charge => charge.ticks > 0)];
  const charged = sum(charges.map(charge => charge.interest));
  const waived = sum(steps.map(step => (step.voidedBy ? 0 : step.waived)));
  const due = state.closing?.interest ?? interestDueOn(state, day);
  return {charges, charged, paid: charged - waived - due, waived, due};
}
