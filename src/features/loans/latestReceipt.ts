import {ruleOf} from '@core/records';
import type {LoanView} from '@/parts/loan';

/** The last paper that the customer was given and that still stands: at first, the ticket. */
export function latestReceipt({steps, summary}: LoanView) {
  const receipted = steps.filter(({event, voidedBy}) => ruleOf(event.type).numbered && !voidedBy);
  return {actionId: (receipted.at(-1)?.event ?? summary).actionId};
}
