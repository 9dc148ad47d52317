// What a void takes with it and what it leaves. The preview and the action both ask here.
import {laterOf, type Day} from '@core/dates';
import type {Movement} from '@core/ledger';
import {replayLoan, type AnomalyKind, type LoanHistory, type LoanReplay, type LoanState} from '@core/loans';
import {sum} from '@core/money';
import type {LoanEvent} from '@core/records';

export interface VoidOutcome {
  day: Day;
  before: LoanReplay;
  after: LoanReplay;
  /** What the void would book. */
  reversals: Movement[];
}

const AFTER_EVERYTHING = '9998-01-01T00:00:00.000Z';

export function outcomeOfVoiding({loan, events}: LoanHistory, targetIds: string[], today: Day): VoidOutcome {
  const before = replayLoan({loan, events});
  const day = laterOf(today, before.state.lastEventOn);
  const voids = targetIds.map((targetId, index): LoanEvent => ({
    ...loan,
    type: 'void',
    id: `void ${index}`,
    fields: {loanId: loan.id, targetId, date: day, countsOn: null, madeAt: AFTER_EVERYTHING, reason: ''},
  }));
  const after = replayLoan({loan, events: [...events, ...voids]});
  return {day, before, after, reversals: after.movements.slice(before.movements.length)};
}

/** The events of one receipt stand or fall together. Any other event, even one of a batch, stands alone. */
function sharesEntry(one: LoanEvent, other: LoanEvent) {
  return 'receiptNo' in one.fields && 'receiptNo' in other.fields
    ? one.actionId === other.actionId && one.fields.provisionalNo === other.fields.provisionalNo
    : one.id === other.id;
}

/** The steps of this loan that go with an event and still stand, newest first. */
export const stepsOfEntry = ({steps}: LoanReplay, event: LoanEvent) =>
  steps
    .filter(step => step.voidedBy === null && step.event.type !== 'void' && sharesEntry(step.event, event))
    .reverse();

/** Each of these appears when something that came later has lost the ground it stood on. */
const RELIANT: [AnomalyKind, 'refundFirst' | 'saleFirst' | 'forfeitFirst' | 'releaseFirst'][] = [
  ['overRefunded', 'refundFirst'],
  ['saleWithoutForfeit', 'saleFirst'],
  ['forfeitNotDue', 'forfeitFirst'],
  ['closedShort', 'releaseFirst'],
];

const extentOf = (kind: AnomalyKind, {state}: LoanReplay) =>
  sum(state.anomalies.map(anomaly => (anomaly.kind === kind ? anomaly.amount : 0)));

/** The later entry that must be voided before this one, if there is one. */
export const entryVoidBar = ({before, after}: VoidOutcome) =>
  RELIANT.find(([kind]) => extentOf(kind, after) > extentOf(kind, before))?.[1] ?? null;

/** Why a loan cannot be voided, or null if it can. */
export function loanVoidBar({standing, onHold, releasedItemIds}: LoanState) {
  if (standing !== 'open' && standing !== 'paid') {
    return ({void: 'alreadyVoid', released: 'releaseFirst', forfeited: 'forfeitFirst', sold: 'saleFirst'} as const)[
      standing
    ];
  }
  return onHold ? 'heldLoan' : releasedItemIds.length > 0 ? 'itemReleaseFirst' : null;
}
