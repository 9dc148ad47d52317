import type {Fields, ShopRecord} from '@core/records';
import {changedFields, hasChanges} from '@/lib/changedFields';
import {sameName} from '@/lib/sameName';
import {hashPin, perform, Refusal, type Shift, type Work} from '@/session';
import type {ShopDirectory} from '@/store';

type Staff = Fields<'staff'>;

export interface StaffInput extends Partial<Pick<Staff, 'name' | 'role' | 'branchId' | 'active' | 'lendingLimit'>> {
  /** A person who is already stored is edited: only the fields given change. */
  id?: string;
  pin?: string;
  permissions?: Partial<Staff['permissions']>;
}

const isActiveOwner = ({role, active}: Staff) => role === 'owner' && active;

/** The reason why a person can be neither deactivated nor made staff, if there is one. */
export function whyStaysOwner({people, settings}: ShopDirectory, person: ShopRecord<'staff'>) {
  if (!isActiveOwner(person.fields)) {
    return null;
  }
  if (!people.some(({id, fields}) => id !== person.id && isActiveOwner(fields))) {
    return 'staff.lastOwner';
  }
  // An e-mail code resets this person's PIN, which is the shop's only way back in.
  return person.id === settings.ownerUserId ? 'staff.accountHolder' : null;
}

/** The lock and the receipts show nothing but a name. */
function mustBeToldApart(work: Work, {id, fields: person}: ShopRecord<'staff'>) {
  const sharesLock = (other: Staff) =>
    other.branchId === person.branchId || [other.role, person.role].includes('owner');
  const namesake = work.directory.people.find(
    other =>
      other.id !== id && other.fields.active && sharesLock(other.fields) && sameName(other.fields.name, person.name),
  );
  if (person.active && namesake) {
    throw new Refusal('staff.nameTaken', {field: 'name', values: {name: namesake.fields.name}});
  }
}

/** Adds or edits a person, resets their PIN, or turns their access off or on. Gives their id. */
export async function saveStaff(shift: Shift, actionId: string, input: StaffInput) {
  const {crypto} = shift.shop.services;
  const {id = actionId, role, branchId, active, lendingLimit} = input;
  const name = input.name?.trim();
  const pin = input.pin === undefined ? null : await hashPin(crypto, input.pin);

  await perform(shift, actionId, work => {
    if (branchId !== undefined && !work.directory.branches.some(branch => branch.id === branchId)) {
      throw new Refusal('problems.badId', {field: 'branchId'});
    }
    const stored = work.directory.people.find(person => person.id === id);
    if (stored) {
      const permissions = {...stored.fields.permissions, ...input.permissions};
      const changed = changedFields(stored.fields, {name, role, branchId, active, lendingLimit, permissions, ...pin});
      if (hasChanges(changed)) {
        const edited = work.edit(stored, changed);
        const staysOwner = whyStaysOwner(work.directory, stored);
        if (staysOwner && !isActiveOwner(edited.fields)) {
          throw new Refusal(staysOwner, {field: 'role'});
        }
        if (changed.name || changed.role || changed.branchId || changed.active) {
          mustBeToldApart(work, edited);
        }
      }
    } else if (pin) {
      const fields = {name: name ?? '', role: role ?? 'staff', branchId: branchId ?? work.branch.id};
      const rights = {active, lendingLimit, permissions: input.permissions};
      mustBeToldApart(work, work.put('staff', {...fields, ...rights, ...pin}, id));
    } else {
      throw new Refusal('problems.badPin', {field: 'pin'});
    }
  });
  return id;
}
