// Whoever holds a counter device can name an owner, so the owner is shown all that their name was needed for.
import {unmet, type Demand} from '../permissions';
import type {Hearing} from './hearing';
import {lookups} from './shelf';

interface Naming {
  staffId: string;
  approverIds: string[];
  demand: Demand;
}

export function leansOnOwnerName({shelf, device}: Hearing, {staffId, approverIds, demand}: Naming) {
  if (device.branchId === null) {
    return false;
  }
  const wasOwner = (id: string) => shelf.historyOf('staff', id).some(({fields}) => fields.role === 'owner');
  const passesStaffLimit = () =>
    shelf
      .find<'staff'>(lookups.staff)
      .some(({fields}) => fields.active && fields.branchId === device.branchId && unmet(demand, [fields]));
  return (
    (wasOwner(staffId) || approverIds.some(wasOwner)) &&
    (demand.permissions.length > 0 || (demand.lends > 0 && passesStaffLimit()))
  );
}
