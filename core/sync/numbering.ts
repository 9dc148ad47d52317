import {confirmedNumber, countOf, type Series} from '../numbers';
import {ruleOf} from '../records';
import {textOf, type KnownChange} from './actions';
import {deviceHolds, holdersOf, named, type Hearing} from './hearing';
import type {Counter, Shelf} from './shelf';

const counterKey = (branchId: string, series: Series) => `${branchId}:${series}`;
const UNUSED: Counter = {last: 0, ahead: []};

export const hasNumbered = ({counters}: Shelf, branchId: string) =>
  counterKey(branchId, 'loanNo') in counters || counterKey(branchId, 'receiptNo') in counters;

/** The confirmed number that a record carries. */
export function numberOn(change: KnownChange) {
  const series = ruleOf(change.type).numbered;
  return series ? textOf(change, series) : null;
}

function seriesOf(hearing: Hearing, change: KnownChange) {
  const series = ruleOf(change.type).numbered;
  const branch = series && named(hearing, 'branch', holdersOf(hearing, change)[0]);
  if (!branch || !deviceHolds(hearing, [branch.id]) || textOf(change, 'provisionalNo') === null) {
    return null;
  }
  const key = counterKey(branch.id, series);
  const counter = hearing.shelf.counters[key] ?? UNUSED;
  const spell = (count: number) => confirmedNumber(series, branch.fields.code, count);
  const had = hearing.sentBack ? numberOn(change) : null;
  const count = countOf(had ?? '');
  const isFree = had === spell(count) && count > counter.last && !counter.ahead.includes(count);
  return {series, key, counter, spell, had, kept: isFree ? count : null};
}

function take({last, ahead}: Counter, count: number): Counter {
  const taken = new Set(ahead).add(count);
  let reached = last;
  while (taken.delete(reached + 1)) {
    reached += 1;
  }
  return {last: reached, ahead: [...taken]};
}

/** Whether some record of the action must be given a number that it did not have. */
export const needsNewNumber = (hearing: Hearing) =>
  hearing.changes.some(change => seriesOf(hearing, change)?.kept === null);

/**
 * Gives one action's records their number fields. A new number is always the lowest free one, so that a series ends
 * up without gaps in whatever order devices send back what a restore lost.
 */
export function numberer(hearing: Hearing) {
  const receipts = new Map<string, string>();
  return (change: KnownChange) => {
    const found = seriesOf(hearing, change);
    if (!found) {
      return {};
    }
    const {series, key, counter, spell, had, kept} = found;
    const receipt = series === 'receiptNo' ? `${key}:${change.fields.provisionalNo}` : change.id;
    let number = receipts.get(receipt);
    if (number === undefined) {
      const count = kept ?? counter.last + 1;
      hearing.shelf.counters[key] = take(counter, count);
      number = spell(count);
      receipts.set(receipt, number);
    }
    const former = had === number ? textOf(change, 'formerNo') : had;
    return {[series]: number, formerNo: former};
  };
}
