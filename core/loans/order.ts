import {laterOf, type Day} from '../dates';
import type {LoanEvent} from '../records';

export interface Dated {
  event: LoanEvent;
  day: Day;
}

export const madeAtOf = (event: LoanEvent) => (event.type === 'payment' ? event.fields.paidAt : event.fields.madeAt);

const dayOf = ({fields}: LoanEvent) => fields.countsOn ?? fields.date;
const compare = (one: string, other: string) => (one === other ? 0 : one < other ? -1 : 1);
const byDateTimeAndId = (a: LoanEvent, b: LoanEvent) =>
  compare(dayOf(a), dayOf(b)) || compare(madeAtOf(a), madeAtOf(b)) || compare(a.id, b.id);

/** By date, then time made, then id. However wrong a clock was, nothing precedes the loan, nor a void its target. */
export function inReplayOrder(events: readonly LoanEvent[], startDate: Day): Dated[] {
  const unplaced = new Set(events.map(event => event.id));
  const waiting = new Map<string, LoanEvent[]>();
  const timeline: Dated[] = [];
  let day = startDate;

  for (const next of [...events].sort(byDateTimeAndId)) {
    if (next.type === 'void' && unplaced.has(next.fields.targetId)) {
      waiting.set(next.fields.targetId, [...(waiting.get(next.fields.targetId) ?? []), next]);
      continue;
    }
    const ready = [next];
    for (let event = ready.shift(); event; event = ready.shift()) {
      day = laterOf(day, dayOf(event));
      timeline.push({event, day});
      unplaced.delete(event.id);
      ready.push(...(waiting.get(event.id) ?? []));
      waiting.delete(event.id);
    }
  }
  return timeline;
}
