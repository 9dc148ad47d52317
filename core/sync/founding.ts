import {dayAt} from '../dates';
import {field, ruleOf, type FieldsInput, type RecordType} from '../records';
import type {KnownChange} from './actions';

interface Founding {
  businessId: string;
  branchId: string;
  staffId: string;
  actionId: string;
  /** The phone's. One that is missing or unknown gives UTC. */
  timeZone?: string;
  now: number;
}

/** The business, first branch and owner that a first sign-in creates. */
export function foundingChanges({businessId, branchId, staffId, actionId, timeZone: zone, now}: Founding) {
  const updatedAt = new Date(now).toISOString();
  const timeZone = field.timeZone.safeParse(zone).data ?? 'UTC';
  const record = <Type extends RecordType>(type: Type, id: string, fields: FieldsInput<Type>): KnownChange => ({
    type,
    id,
    fields: ruleOf(type).schema.parse(fields),
    updatedAt,
    actionId,
    staffId,
  });
  return [
    record('business', businessId, {ownerUserId: staffId}),
    record('branch', branchId, {
      name: 'Main branch',
      code: 'MAIN',
      timeZone,
      firstLedgerDay: dayAt(now, timeZone),
      createdAt: updatedAt,
    }),
    record('staff', staffId, {branchId, name: 'Owner', role: 'owner'}),
  ];
}
