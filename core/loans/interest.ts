// interest due = carried + round(principal × rate × time charged since the last fixing)
import {laterOf, type Day} from '../dates';
import {divideRounded, rateUnits, WHOLE_RATE, type Money} from '../money/exact';
import {MONTH_TICKS, ticksCharged} from './counting';
import type {Charge, LoanState} from './types';

/** All of a loan's state that its interest depends on. */
export const ACCRUAL_FIELDS = [
  'standing',
  'principal',
  'carried',
  'ratePct',
  'comingSteps',
  'startDate',
  'fixedOn',
  'lastEventOn',
  'counting',
  'blockDays',
  'minimumDays',
] as const;
export type Accrual = Pick<LoanState, (typeof ACCRUAL_FIELDS)[number]>;

const DIVISOR = WHOLE_RATE * MONTH_TICKS;

export function interestFor(principal: Money, ratePct: number, ticks: number): Money {
  const halfUp = principal * rateUnits(ratePct) * ticks + DIVISOR / 2;
  // Most loans stay within the range where plain numbers are exact, and BigInt is slow on a phone.
  return Number.isSafeInteger(halfUp)
    ? (halfUp - (halfUp % DIVISOR)) / DIVISOR
    : divideRounded(BigInt(principal) * BigInt(rateUnits(ratePct)) * BigInt(ticks), BigInt(DIVISOR));
}

function periodOf(state: Accrual, fixedOn: Day | null, day: Day, ratePct: number): Charge {
  const {principal} = state;
  const from = fixedOn ?? state.startDate;
  const to = laterOf(day, from);
  const ticks = ticksCharged(state, to) - (fixedOn === null ? 0 : ticksCharged(state, fixedOn));
  return {kind: 'period', from, to, principal, ratePct, ticks, interest: interestFor(principal, ratePct, ticks)};
}

/** What has been charged from the last fixing to a day: one period, and one more for each rate step on the way. */
export function runningCharges(state: Accrual, day: Day): Charge[] {
  const charges: Charge[] = [];
  let {fixedOn, ratePct} = state;
  for (const step of state.comingSteps) {
    if (step.on <= day) {
      const period = periodOf(state, fixedOn, step.on, ratePct);
      charges.push(period);
      fixedOn = period.to;
      ratePct = step.ratePct;
    }
  }
  charges.push(periodOf(state, fixedOn, day, ratePct));
  return charges;
}

/** A day before the loan's last event counts as that day, just as a new event would be dated. */
export function interestDueOn(state: Accrual, day: Day): Money {
  if (state.standing !== 'open') {
    return 0;
  }
  const charges = runningCharges(state, laterOf(day, state.lastEventOn));
  const due = charges.reduce((total, charge) => total + charge.interest, state.carried);
  return Math.max(0, due);
}

/** The monthly rate that runs from this day on. */
export const rateOn = (state: Accrual, day: Day) =>
  state.comingSteps.reduce((rate, step) => (step.on <= day ? step.ratePct : rate), state.ratePct);
