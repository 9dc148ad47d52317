// Writes an action that has passed its checks. Nothing here refuses, so an action is never half taken.
import {dayAt} from '../dates';
import {ruleOf, SERVER_FIELDS, type Flag, type ShopRecord} from '../records';
import {textOf, type KnownChange} from './actions';
import {reviveCustomer, writeCustomer} from './customers';
import {circumstancesOf} from './flags';
import {branchDay, holdersOf, type Hearing} from './hearing';
import {importedBorrower} from './imports';
import {numberer} from './numbering';
import {writeSettings} from './settings';
import {isFromTheFuture, timeOf, wins} from './time';
import type {Writer} from './writer';

function countsOn(hearing: Hearing, change: KnownChange) {
  const dated = textOf(change, 'date') ?? textOf(change, 'startDate') ?? '';
  const firstArrival = hearing.sentBack ? textOf(change, 'countsOn') : null;
  const arrival = firstArrival ?? branchDay(hearing, holdersOf(hearing, change)[0], hearing.now);
  return dated > arrival ? arrival : null;
}

/** The fields that are the server's to say, apart from numbers and `duplicateOf`, which start empty. */
function serverFields(hearing: Hearing, change: KnownChange): KnownChange['fields'] {
  if (change.type === 'branch') {
    const {firstLedgerDay, createdAt, timeZone} = (change as ShopRecord<'branch'>).fields;
    const before = hearing.shelf.get('branch', change.id)?.fields;
    return {
      firstLedgerDay: firstLedgerDay ?? before?.firstLedgerDay ?? dayAt(hearing.now, timeZone),
      createdAt: createdAt ?? before?.createdAt ?? timeOf(hearing, change),
    };
  }
  const own = SERVER_FIELDS.filter(name => name in ruleOf(change.type).schema.shape);
  return Object.fromEntries(own.map(name => [name, name === 'countsOn' ? countsOn(hearing, change) : null]));
}

const wasAltered = (sent: KnownChange, stored: KnownChange) =>
  stored.flags !== undefined ||
  stored.updatedAt !== sent.updatedAt ||
  Object.keys(stored.fields).some(name => stored.fields[name] !== sent.fields[name]);

function writeVersion(hearing: Hearing, writer: Writer, change: KnownChange, isWinner: boolean): KnownChange {
  switch (change.type) {
    case 'customer':
      return writeCustomer(hearing, writer, change as ShopRecord<'customer'>, isWinner);
    case 'business':
      return writeSettings(writer, change as ShopRecord<'business'>, isWinner);
    default:
      return writer.write(change, isWinner);
  }
}

// A record is written after those that it names.
const FIRST = ['business', 'branch', 'staff', 'customer', 'loan', 'item'];
const rank = ({type}: KnownChange) => (FIRST.includes(type) ? FIRST.indexOf(type) : FIRST.length);

/** Returns false if another version stands in place of one of the action's own. */
export function accept(hearing: Hearing, rightsFlags: Flag[], writer: Writer): boolean {
  const {shelf, sentBack, device} = hearing;
  const numberFields = numberer(hearing);
  const changes = [...hearing.changes].sort((one, other) => rank(one) - rank(other));
  // What concerns the whole action is flagged once, on the record that it is about.
  const main = changes.find(({type}) => ruleOf(type).movesValue) ?? changes[0];
  const circumstances = changes.map(change => circumstancesOf(hearing, change));
  let stands = true;

  for (const [place, sent] of changes.entries()) {
    const own = serverFields(hearing, sent);
    const noticed = [...(circumstances[place] ?? [])];
    if (sent === main && (own.countsOn || isFromTheFuture(hearing, sent))) {
      noticed.push('clockWrong');
    }
    const flags = [...new Set([...(sent === main ? rightsFlags : []), ...(sentBack ? (sent.flags ?? []) : noticed)])];
    const isWinner = wins(hearing, sent);
    const change: KnownChange = {
      ...sent,
      fields: {...sent.fields, ...own, ...numberFields(sent)},
      updatedAt: timeOf(hearing, sent),
      deviceId: (sentBack && sent.deviceId) || device.id,
      flags: flags.length > 0 ? flags : undefined,
    };
    reviveCustomer(writer, change.type === 'loan' ? textOf(change, 'customerId') : importedBorrower(shelf, change));
    const stored = writeVersion(hearing, writer, change, isWinner);
    if (ruleOf(sent.type).numbered || wasAltered(sent, stored)) {
      writer.report(stored);
    }
    const current = shelf.current(sent.id)?.change ?? stored;
    if (current !== stored) {
      writer.report(current);
      stands = false;
    }
  }
  return stands;
}
