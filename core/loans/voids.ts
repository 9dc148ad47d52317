import {figuresFrom, MOVEMENT_FIGURES, totalOf, type Movement} from '../ledger';
import {inReplayOrder, type Dated} from './order';
import type {LoanHistory} from './types';

/** For each voided record, the first void that names it and is not voided itself. */
export function voidsInForce(timeline: readonly Dated[]) {
  const voids = new Map<string, Dated>();
  for (const dated of [...timeline].reverse()) {
    if (dated.event.type === 'void' && !voids.has(dated.event.id)) {
      voids.set(dated.event.fields.targetId, dated);
    }
  }
  return voids;
}

/** A loan's events without its voids and what they name. */
export function eventsInForce({loan, events}: Pick<LoanHistory, 'loan' | 'events'>) {
  const voids = voidsInForce(inReplayOrder(events, loan.fields.startDate));
  return events.filter(({id, type}) => type !== 'void' && !voids.has(id));
}

function missingFrom(others: Movement[], movements: Movement[]) {
  const known = new Set(others.map(movement => movement.recordId));
  return movements.filter(movement => !known.has(movement.recordId));
}

/**
 * What a void books on its own day, to turn the books as they were into those of a twin that never had its target:
 * each entry reversed by its own method, and then the change in how everything after the target was split.
 */
export function reversal({event, day}: Dated, before: Movement[], after: Movement[]): Movement[] {
  const origin = {recordId: event.id, date: day, kind: 'void'} as const;
  const reversed = missingFrom(after, before).map(gone => ({
    ...figuresFrom(figure => 0 - gone[figure]),
    method: gone.method,
    amount: 0 - gone.amount,
  }));
  // With the first of two sales voided, say, the second now counts.
  const entries = [...reversed, ...missingFrom(before, after)].map(movement => ({...movement, ...origin}));

  const wanted = totalOf(after);
  const booked = totalOf([...before, ...entries]);
  const resplit = figuresFrom(figure => wanted[figure] - booked[figure]);
  const changed = MOVEMENT_FIGURES.some(figure => resplit[figure] !== 0);
  return changed ? [...entries, {...resplit, ...origin, method: null, amount: 0}] : entries;
}
