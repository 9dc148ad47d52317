// An edit carries the whole customer, so one from a phone that had not heard of an ID looks like its removal.
import {may} from '../permissions';
import {removesId, type ShopRecord} from '../records';
import type {Hearing} from './hearing';

type Customer = ShopRecord<'customer'>;

const idProofOf = ({fields: {idType, idNumber, idPhotoKeys}}: Customer) => ({idType, idNumber, idPhotoKeys});

/** The stored customer, if this change would take their ID away. */
function losingId({shelf}: Hearing, change: ShopRecord) {
  const stored = shelf.get('customer', change.id);
  return change.type === 'customer' && stored && removesId(stored.fields, change.fields) ? stored : undefined;
}

/** A change as its rights are judged: an edit that may have been made before the ID came is not held to touch it. */
export function asMeant(hearing: Hearing, change: ShopRecord): ShopRecord {
  const stored = losingId(hearing, change);
  if (!stored || change.type !== 'customer') {
    return change;
  }
  const mayBeUnaware = hearing.shelf
    .historyOf('customer', change.id)
    .some(({fields}) => !removesId(fields, change.fields));
  return mayBeUnaware ? {...change, fields: {...change.fields, ...idProofOf(stored)}} : change;
}

/** The ID that outlasts this edit, because none of its people may take one away. */
export function idProofToKeep(hearing: Hearing, change: Customer) {
  const stored = hearing.sentBack ? undefined : losingId(hearing, change);
  const people = [change.staffId, change.approvedBy].flatMap(id => hearing.shelf.get('staff', id)?.fields ?? []);
  return stored && !people.some(person => may(person, 'idPhotos')) ? idProofOf(stored) : undefined;
}
