import {branchesOf} from '../records';
import type {KnownChange} from './actions';

/** Whether a device of this branch gets a version that is for those. An owner device has none, and gets all. */
export const reaches = (branchId: string | null, branches: readonly string[]) =>
  branchId === null || branches.length === 0 || branches.includes(branchId);

/** Whether `asSeenFrom` may hold back a part of such a record. */
export const hasPrivatePart = (type: string) => type === 'staff' || type === 'branch';

/**
 * A version as a device of this branch gets it. A counter device needs only the PINs that can unlock it today, and no
 * other branch's cash.
 */
export function asSeenFrom(branchId: string | null, change: KnownChange, current = true): KnownChange {
  if (!hasPrivatePart(change.type) || branchId === null) {
    return change;
  }
  if (change.type === 'branch') {
    return change.id === branchId ? change : {...change, fields: {...change.fields, openingCashFirstDay: undefined}};
  }
  const worksHere = branchesOf('staff', change.fields, null).every(id => id === branchId);
  return current && worksHere ? change : {...change, fields: {...change.fields, pinHash: '', pinSalt: ''}};
}
