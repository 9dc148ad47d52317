// What can be asked of any record, whatever its type.
import {z} from 'zod';
import type {RecordRule} from './rule';
import {eventRules, recordRules, type Change, type EventType, type RecordType} from './types';

type Contents = Pick<Change, 'type' | 'fields'>;

/** Only the server writes these, so they are left out when two versions are compared. */
export const SERVER_FIELDS: readonly string[] = ['loanNo', 'receiptNo', 'formerNo', 'countsOn', 'duplicateOf'];

export const isRecordType = (type: string): type is RecordType => Object.hasOwn(recordRules, type);
export const isEventType = (type: string): type is EventType => Object.hasOwn(eventRules, type);
export const ruleOf = (type: RecordType) => recordRules[type] as unknown as RecordRule;

const defaults = new Map(
  Object.entries(recordRules).map(([type, {schema}]) => [
    type,
    Object.fromEntries(
      Object.entries<z.ZodType>(schema.shape).flatMap(([name, kind]) =>
        kind instanceof z.ZodDefault || kind instanceof z.ZodPrefault ? [[name, kind.parse(undefined)]] : [],
      ),
    ),
  ]),
);

/** Stored fields, with a default for each one that a later release added. Fields that lack none are not copied. */
export function withDefaults({type, fields}: Contents): Change['fields'] {
  const own = defaults.get(type);
  for (const name in own) {
    if (!(name in fields)) {
      return {...own, ...fields};
    }
  }
  return fields;
}

const fieldNames = new Map(
  Object.entries(recordRules).map(([type, {schema}]) => [type, new Set(Object.keys(schema.shape))]),
);

/** Whether a newer release wrote a type or a field that this one does not know. */
export function isFromNewerRelease({type, fields}: Contents) {
  const known = fieldNames.get(type);
  return !known || Object.keys(fields).some(name => !known.has(name));
}

/** The branches whose devices hold a record; the first is the one that writes it. None means every device. */
export function branchesOf(type: RecordType, fields: Change['fields'], loanBranchId: string | null): string[] {
  const {heldBy} = ruleOf(type);
  if (heldBy === 'loan') {
    return loanBranchId === null ? [] : [loanBranchId];
  }
  return heldBy === 'business' ? [] : heldBy(fields);
}

/** Of two versions of one record the later wins, and the action's id settles a tie the same way everywhere. */
export function isNewer(one: Pick<Change, 'updatedAt' | 'actionId'>, other: Pick<Change, 'updatedAt' | 'actionId'>) {
  return one.updatedAt === other.updatedAt ? one.actionId > other.actionId : one.updatedAt > other.updatedAt;
}
