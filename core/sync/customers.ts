// Customers belong to the whole business, so offline phones can register one twice, or delete one who has a loan.
import type {ShopRecord} from '../records';
import type {Hearing} from './hearing';
import {idProofToKeep} from './idProofs';
import {isWithdrawn} from './imports';
import {lookups, type Shelf} from './shelf';
import {amended, type Writer} from './writer';

type Customer = ShopRecord<'customer'>;

function hasLoans(shelf: Shelf, id: string): boolean {
  return shelf
    .find(lookups.dependants(id))
    .some(one => (one.type === 'loan' ? !isWithdrawn(shelf, one) : hasLoans(shelf, one.id)));
}

/** The other customers who have this one's phone number. */
function samePhone(shelf: Shelf, customer: Customer | undefined) {
  const lookup = customer?.fields.mergedInto === null && shelf.lookupOf(customer);
  return lookup ? shelf.find<'customer'>(lookup).filter(({id}) => id !== customer.id) : [];
}

const firstOf = (sharing: Customer[]) => sharing.find(({fields}) => fields.duplicateOf === null) ?? sharing[0];

/** Makes a version current, and settles who is a duplicate under the phone number that it takes and leaves. */
function install({shelf, write, report}: Writer, customer: Customer) {
  const left = samePhone(shelf, shelf.get('customer', customer.id));
  const sharing = samePhone(shelf, customer);
  const wasFirst = sharing.every(({fields}) => fields.duplicateOf === customer.id);
  const duplicateOf = wasFirst ? null : (firstOf(sharing)?.id ?? null);
  const installed = {...customer, fields: {...customer.fields, duplicateOf}};
  write(installed);

  const remaining = left.filter(other => !sharing.includes(other));
  const first = firstOf(remaining);
  for (const other of remaining) {
    const wanted = other === first ? null : (first?.id ?? null);
    if (other.fields.duplicateOf !== wanted) {
      report(write(amended(other, {duplicateOf: wanted})));
    }
  }
  return installed;
}

/** Brings back a deleted customer, and any whom they were merged into. */
export function reviveCustomer(writer: Writer, id: string | null) {
  const customer = writer.shelf.get('customer', id);
  if (customer?.deleted) {
    writer.report(install(writer, amended(customer, {})));
  }
  if (customer) {
    reviveCustomer(writer, customer.fields.mergedInto);
  }
}

/** Returns the version as it was stored. A merge outlasts every edit, whichever of the two is newer. */
export function writeCustomer(hearing: Hearing, writer: Writer, sent: Customer, wins: boolean): Customer {
  const {shelf, write, report} = writer;
  const before = shelf.get('customer', sent.id);
  const mergedInto = before?.fields.mergedInto ?? sent.fields.mergedInto;
  const idProof = wins && idProofToKeep(hearing, sent);
  const stored = wins ? install(writer, {...sent, fields: {...sent.fields, mergedInto}}) : write(sent, false);
  if (idProof) {
    report(install(writer, amended(stored, idProof)));
  }
  if (!wins && before && before.fields.mergedInto !== mergedInto) {
    report(install(writer, amended(before, {mergedInto})));
  }
  if (sent.deleted ? hasLoans(shelf, sent.id) : mergedInto !== (before?.fields.mergedInto ?? null)) {
    reviveCustomer(writer, sent.id);
  }
  return stored;
}
