import {ruleOf, type ShopRecord} from '../records';
import {textOf, type Action, type KnownChange} from './actions';
import {BLOCKED_BY_HOLD, ledgerDayOf} from './flags';
import {importedBorrower} from './imports';
import {lookups, type Shelf} from './shelf';

export interface Wanted {
  /** Records of which every version is needed. */
  ids: string[];
  /** Lookups of which the current records are needed. */
  lookups: string[];
}

const POINTERS = ['branchId', 'customerId', 'loanId', 'targetId', 'itemId', 'schemeId', 'mergedInto'];

/**
 * What must be on the shelf before these actions are judged. Stored customers can point further, so ask again after
 * loading, until nothing new is wanted. `fromCounter` is whether a counter device sent any of them.
 */
export function wantedBy(actions: readonly Action[], businessId: string, shelf: Shelf, fromCounter = true): Wanted {
  const ids = new Set<string | null | undefined>();
  const found = new Set<string | null | undefined>([lookups.settings, lookups.branches]);

  const wantEventsOf = (loanId: string) => found.add(lookups.holds(loanId)).add(lookups.events(loanId));

  function wantImportOf(loan: ShopRecord<'loan'>) {
    if (loan.fields.importBatchId) {
      ids.add(loan.fields.importBatchId);
      wantEventsOf(loan.id);
    }
  }

  function wantDependants(customerId: string) {
    const lookup = lookups.dependants(customerId);
    if (!found.has(lookup)) {
      found.add(lookup);
      shelf.find(lookup).forEach(one => (one.type === 'loan' ? wantImportOf(one) : wantDependants(one.id)));
    }
  }

  function wantCloses(change: KnownChange | undefined) {
    const day = change && ruleOf(change.type).movesValue && ledgerDayOf(change);
    found.add(day ? lookups.closes(day) : null);
  }

  for (const change of actions.flatMap(action => (action.refusal ? [] : action.changes))) {
    ids.add(change.id).add(change.staffId).add(change.approvedBy);
    POINTERS.forEach(name => ids.add(textOf(change, name)));
    ids.add(importedBorrower(shelf, change));
    // Only for someone who may not backdate does an event's day matter, and with it the branch's earlier time zones.
    const person = shelf.get('staff', change.staffId)?.fields;
    ids.add(person?.permissions.backdate === false ? person.branchId : null);
    if (fromCounter && ruleOf(change.type).lends && (person?.role === 'owner' || change.approvedBy)) {
      found.add(lookups.staff);
    }
    wantCloses(change);
    wantCloses(shelf.current(change.id)?.change);
    if (change.type === 'loan') {
      ids.add(businessId);
    } else if (change.type === 'staff') {
      found.add(lookups.staff);
    } else if (change.type === 'topUp' || change.type === 'void') {
      wantEventsOf(textOf(change, 'loanId') ?? '');
    } else if (BLOCKED_BY_HOLD.includes(change.type)) {
      found.add(lookups.holds(textOf(change, 'loanId') ?? ''));
    } else if (change.type === 'customer') {
      found.add(shelf.lookupOf(change)).add(shelf.current(change.id)?.lookup);
      if (change.deleted) {
        wantDependants(change.id);
      }
    }
  }
  // A set's loop also visits what is added on the way, so this follows each chain of merges to its end.
  for (const id of ids) {
    const customer = shelf.get('customer', id);
    ids.add(customer?.fields.mergedInto);
    if (customer?.deleted) {
      found.add(shelf.lookupOf({...customer, deleted: false}));
    }
  }
  const named = (values: typeof ids) => [...values].filter(value => typeof value === 'string');
  return {ids: named(ids), lookups: named(found)};
}
