import {isNewer} from '../records';
import type {KnownChange} from './actions';
import type {PushContext} from './hearing';

const TOLERATED_DRIFT_MS = 10 * 60_000;

export const isFromTheFuture = ({now}: PushContext, change: KnownChange) =>
  Date.parse(change.updatedAt) > now + TOLERATED_DRIFT_MS;

/** A time in the future counts as now, or just after the stored version, so that two such edits keep their order. */
export function timeOf({now, shelf}: PushContext, change: KnownChange) {
  const sent = Date.parse(change.updatedAt);
  if (sent <= now) {
    return change.updatedAt;
  }
  const stored = shelf.current(change.id)?.change;
  const latest = stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now;
  return new Date(Math.min(sent, latest)).toISOString();
}

/** Whether a change will become its record's current version. */
export function wins(context: PushContext, change: KnownChange) {
  const stored = context.shelf.current(change.id)?.change;
  return !stored || isNewer({updatedAt: timeOf(context, change), actionId: change.actionId}, stored);
}
