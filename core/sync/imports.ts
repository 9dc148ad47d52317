// Phones that cannot see each other may import one register twice, or work on a loan whose import was undone.
import {isEventType, type ShopRecord} from '../records';
import {textOf, type KnownChange} from './actions';
import {lookups, type Shelf} from './shelf';

/** A register's loan has the same ids on every phone, but each phone's own provisional number. The first stands. */
export function isImportedAgain(shelf: Shelf, change: KnownChange) {
  const loan = shelf.get('loan', change.type === 'loan' ? change.id : textOf(change, 'loanId'));
  return Boolean(loan?.fields.importBatchId) && loan?.actionId === change.actionId;
}

const isOfUndoneImport = (shelf: Shelf, loan: ShopRecord<'loan'>) =>
  shelf.historyOf('importBatch', loan.fields.importBatchId).some(({fields}) => fields.state === 'undone');

export const isWithdrawn = (shelf: Shelf, loan: ShopRecord<'loan'>) =>
  isOfUndoneImport(shelf, loan) &&
  [lookups.holds, lookups.events].every(lookup => shelf.find(lookup(loan.id)).length === 0);

/** For an event on an imported loan, the customer whom an undo may have deleted meanwhile. */
export function importedBorrower(shelf: Shelf, change: KnownChange) {
  const loan = isEventType(change.type) ? shelf.get('loan', textOf(change, 'loanId')) : undefined;
  return loan?.fields.importBatchId ? loan.fields.customerId : null;
}
