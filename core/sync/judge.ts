import equal from 'fast-deep-equal';
import type {ActionResult} from '../protocol';
import {ruleOf, SERVER_FIELDS} from '../records';
import {accept} from './accept';
import type {Action, KnownChange} from './actions';
import {checkAction, checkAgainstStored} from './checks';
import type {Hearing, PushContext, Sitting} from './hearing';
import {needsNewNumber, numberOn} from './numbering';
import {Refusal, refuseUnless} from './refusal';
import {checkRights} from './rights';
import type {Shelf, Version} from './shelf';
import {wins} from './time';
import {asSeenFrom} from './visibility';
import {createWriter, type Writer} from './writer';

export interface Verdict {
  results: ActionResult[];
  /** For the reply. */
  records: KnownChange[];
  /** To store, in order. A current one retires the record's other versions. */
  written: Version[];
}

// The server fills these in, or carries them over from another version.
const COMPLETED = [...SERVER_FIELDS, 'mergedInto', 'firstLedgerDay', 'createdAt'];

const saysTheSame = (sent: KnownChange, stored: KnownChange) =>
  sent.deleted === stored.deleted &&
  Object.keys(sent.fields).every(name => COMPLETED.includes(name) || equal(sent.fields[name], stored.fields[name]));

/** The stored version that a change merely repeats, under whichever action's id. */
function repeated(shelf: Shelf, sent: KnownChange) {
  const versions = shelf.versionsOf(sent.id);
  const same = versions.find(({change}) => change.actionId === sent.actionId);
  if (same) {
    // Calling a later edit a repeat would drop it without a word.
    const isRepeat = same.change.updatedAt === sent.updatedAt || saysTheSame(sent, same.change);
    refuseUnless(
      isRepeat || (sent.deleted && same.change.deleted),
      'malformed',
      'an edit needs an actionId of its own',
    );
    return same;
  }
  return ruleOf(sent.type).editable
    ? versions.find(({change}) => change.updatedAt === sent.updatedAt && saysTheSame(sent, change))
    : shelf.current(sent.id);
}

/** Only what the server once sent out names its device or carries a confirmed number. */
function isSentBack({restoredAt}: Shelf, changes: KnownChange[]) {
  return (
    restoredAt !== null &&
    changes.every(({updatedAt}) => Date.parse(updatedAt) <= restoredAt) &&
    changes.some(change => change.deviceId ?? numberOn(change))
  );
}

/** The first reply may have been lost, so a repeat is told again whatever the device cannot know. */
function answerRepeat({sentBack, shelf}: Hearing, sent: KnownChange, {change: stored}: Version, writer: Writer) {
  const had = sentBack ? numberOn(sent) : null;
  if (had !== null && had !== numberOn(stored) && stored.fields.formerNo === null) {
    writer.report(writer.write({...stored, fields: {...stored.fields, formerNo: had}}));
    return;
  }
  const current = shelf.current(sent.id)?.change ?? stored;
  if (current !== stored) {
    writer.report(current);
  }
  const hasNews = stored.flags || stored.type === 'branch' || SERVER_FIELDS.some(name => stored.fields[name]);
  if (stored.updatedAt !== sent.updatedAt || (current === stored && hasNews)) {
    writer.report(stored);
  }
}

/** With `mayWait`, an action that would take a new number, or that names a missing record, gets no result yet. */
function judgeAction(action: Action, context: Sitting, writer: Writer, mayWait: boolean): ActionResult | null {
  const {actionId} = action;
  const {shelf} = context;
  try {
    if (action.refusal) {
      throw action.refusal;
    }
    const sent = action.changes.map(change => checkAgainstStored(context, change));
    const repeats = new Map(sent.map(change => [change, repeated(shelf, change)]));
    const changes = sent.filter(change => !repeats.get(change));
    const hearing: Hearing = {changes, sentBack: isSentBack(shelf, action.changes), ...context};
    checkAction(
      hearing,
      changes.filter(change => wins(context, change)),
    );
    const flags = changes.length === 0 ? [] : checkRights(hearing);
    if (mayWait && needsNewNumber(hearing)) {
      return null;
    }
    repeats.forEach((version, change) => version && answerRepeat(hearing, change, version, writer));
    return {actionId, status: accept(hearing, flags, writer) ? 'accepted' : 'superseded'};
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const {code, message: reason} = error;
    return mayWait && code.startsWith('unknown') ? null : {actionId, status: 'refused', code, reason};
  }
}

/** Judges a push against the shelf, which must hold what `wantedBy` lists, and updates the shelf. */
export function judgePush(actions: readonly Action[], push: PushContext): Verdict {
  const context = {days: new Map<string, string>(), ...push};
  const writer = createWriter(context.shelf);
  // Numbers that are sent back go first, or one that is taken would push every later record off its own.
  const reclaiming = actions.some(({changes}) => isSentBack(context.shelf, changes));
  const early = actions.map(action => judgeAction(action, context, writer, reclaiming));
  const results = actions.flatMap((action, place) => early[place] ?? judgeAction(action, context, writer, false) ?? []);
  return {
    results,
    records: [...writer.reported.values()].map(change => asSeenFrom(context.device.branchId, change)),
    written: [...writer.written.values()],
  };
}
