// What a device may write, and what must be true of the records that a change names.
import equal from 'fast-deep-equal';
import {isEventType, LIMITS, ruleOf, SERVER_FIELDS, type ShopRecord} from '../records';
import {textOf, type KnownChange} from './actions';
import {deviceHolds, holdersOf, named, recordNamed, type Hearing, type PushContext} from './hearing';
import {isImportedAgain} from './imports';
import {hasNumbered} from './numbering';
import {refuseUnless} from './refusal';
import {lookups} from './shelf';

function isMergedInto(context: PushContext, id: string | null, keptId: string): boolean {
  const next = context.shelf.get('customer', id)?.fields.mergedInto ?? null;
  return next !== null && (next === keptId || isMergedInto(context, next, keptId));
}

/** Holds a change against the stored record with its id, and returns it with the fields that it will carry. */
export function checkAgainstStored(context: PushContext, change: KnownChange): KnownChange {
  const {editable = [], deletable} = ruleOf(change.type);
  const version = context.shelf.current(change.id);
  refuseUnless(!change.deleted || deletable, 'appendOnly');
  if (!version) {
    refuseUnless(Object.keys(change.fields).length > 0, 'unknownTarget');
    return change;
  }
  const stored = version.change;
  refuseUnless(deviceHolds(context, version.branches) && stored.type === change.type, 'idTaken');
  if (change.deleted || isImportedAgain(context.shelf, change)) {
    return {...change, fields: stored.fields};
  }
  // Two phones merged one pair in opposite directions. They are one customer already, so the first merge stands.
  if (isMergedInto(context, textOf(change, 'mergedInto'), change.id)) {
    return {...change, fields: {...change.fields, mergedInto: null}};
  }
  if (editable !== 'all') {
    const altered = Object.keys({...stored.fields, ...change.fields}).find(
      name =>
        !SERVER_FIELDS.includes(name) && !editable.includes(name) && !equal(stored.fields[name], change.fields[name]),
    );
    refuseUnless(altered === undefined, 'appendOnly', altered?.slice(0, 60));
  }
  return change;
}

function checkScope(hearing: Hearing, change: KnownChange) {
  const {ownerDevice, heldBy} = ruleOf(change.type);
  refuseUnless(!ownerDevice || hearing.device.branchId === null, 'ownerDeviceOnly');
  const holders = holdersOf(hearing, change);
  // Another branch's loan is answered like one that does not exist.
  refuseUnless(heldBy !== 'loan' || (holders.length > 0 && deviceHolds(hearing, holders)), 'unknownLoan');
  refuseUnless(deviceHolds(hearing, hearing.sentBack ? holders : holders.slice(0, 1)), 'otherBranch');
  for (const id of [...holders, textOf(change, 'branchId')]) {
    refuseUnless(id === null || named(hearing, 'branch', id), 'unknownBranch');
  }
}

function checkEventTarget(hearing: Hearing, event: KnownChange) {
  const targetId = textOf(event, 'targetId') ?? textOf(event, 'itemId');
  if (targetId !== null) {
    const target = recordNamed(hearing, targetId);
    const itsLoan = target?.type === 'loan' ? target.id : target && textOf(target, 'loanId');
    refuseUnless(target && itsLoan === event.fields.loanId, 'unknownTarget');
    const fits =
      event.type === 'itemRelease' ? target.type === 'item' : target.type === 'loan' || isEventType(target.type);
    refuseUnless(fits && target.id !== event.id, 'wrongTarget');
  }
}

function checkAcceptance(hearing: Hearing, {fields: taken}: ShopRecord<'transferAcceptance'>) {
  const sent = named(hearing, 'transfer', taken.targetId)?.fields;
  refuseUnless(sent && deviceHolds(hearing, [sent.branchId, sent.toBranchId]), 'unknownTarget');
  const sameEnds = equal([sent.branchId, sent.toBranchId].sort(), [taken.branchId, taken.otherBranchId].sort());
  refuseUnless(sameEnds && sent.amount === taken.amount, 'wrongTarget');
}

/** All records of a type, as they will stand if the action is taken. */
function afterwards<Type extends 'branch' | 'staff'>(hearing: Hearing, type: Type, lookup: string) {
  const records = [...hearing.shelf.find(lookup), ...hearing.changes.filter(change => change.type === type)];
  return [...new Map(records.map(record => [record.id, record])).values()] as unknown as ShopRecord<Type>[];
}

function checkBranch(hearing: Hearing, {id, fields: {code}}: ShopRecord<'branch'>) {
  const others = afterwards(hearing, 'branch', lookups.branches).filter(branch => branch.id !== id);
  refuseUnless(!others.some(branch => branch.fields.code === code), 'branchCodeTaken');
  const unchanged = hearing.shelf.get('branch', id)?.fields.code === code;
  refuseUnless(unchanged || !hasNumbered(hearing.shelf, id), 'branchCodeFixed');
}

function checkMerge(hearing: Hearing, {id, fields}: ShopRecord<'customer'>) {
  const passed = new Set([id]);
  for (let next = fields.mergedInto; next !== null;) {
    refuseUnless(!passed.has(next), 'wrongTarget', 'the merge leads back to this customer');
    passed.add(next);
    const kept = named(hearing, 'customer', next);
    refuseUnless(kept, 'unknownCustomer');
    next = hearing.shelf.get('customer', next)?.fields.mergedInto ?? kept.fields.mergedInto;
  }
}

function checkRecord(hearing: Hearing, record: ShopRecord) {
  switch (record.type) {
    case 'business':
      return refuseUnless(record.id === hearing.businessId, 'idTaken');
    case 'branch':
      return checkBranch(hearing, record);
    case 'staff':
      return refuseUnless(
        afterwards(hearing, 'staff', lookups.staff).some(({fields}) => fields.role === 'owner' && fields.active),
        'lastOwner',
      );
    case 'customer':
      return checkMerge(hearing, record);
    case 'loan': {
      const items = hearing.changes.filter(({type, fields}) => type === 'item' && fields.loanId === record.id);
      refuseUnless(items.length <= LIMITS.itemsPerLoan, 'malformed', `more than ${LIMITS.itemsPerLoan} items`);
      return refuseUnless(named(hearing, 'customer', record.fields.customerId), 'unknownCustomer');
    }
    case 'item': {
      const {shelf, sentBack} = hearing;
      const loan = shelf.get('loan', record.fields.loanId);
      const withItsLoan = !loan || (sentBack && loan.actionId === record.actionId);
      return refuseUnless(shelf.current(record.id) || withItsLoan, 'itemWithoutLoan');
    }
    case 'transfer':
      return refuseUnless(record.fields.toBranchId !== record.fields.branchId, 'malformed', 'toBranchId: same branch');
    case 'transferAcceptance':
      return checkAcceptance(hearing, record);
    default:
      return checkEventTarget(hearing, record);
  }
}

/** `winners` are the changes that will become current. An edit that has already lost cannot break anything. */
export function checkAction(hearing: Hearing, winners: KnownChange[]) {
  hearing.changes.forEach(change => checkScope(hearing, change));
  const outcome = {...hearing, changes: winners};
  winners.forEach(change => checkRecord(outcome, change as ShopRecord));
  // A merge is carried over to the winner, so it is checked even when it loses.
  for (const change of hearing.changes) {
    if (change.type === 'customer' && !winners.includes(change)) {
      checkMerge(hearing, change as ShopRecord<'customer'>);
    }
  }
}
