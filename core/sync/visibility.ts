import {branchesOf} from '../records';
import type {KnownChange} from './actions';

/** A version as a device of this branch gets it. A counter device needs only the PINs that can unlock it today. */
export function asSeenFrom(branchId: string | null, change: KnownChange, current = true): KnownChange {
  if (change.type !== 'staff' || branchId === null) {
    return change;
  }
  const worksHere = branchesOf('staff', change.fields, null).every(id => id === branchId);
  return current && worksHere ? change : {...change, fields: {...change.fields, pinHash: '', pinSalt: ''}};
}
