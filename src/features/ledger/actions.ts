import {isBanking, KINDS_GOING} from '@core/cash';
import type {Day} from '@core/dates';
import type {Fields} from '@core/records';
import {ledgerDayFor, perform, Refusal, type Shift, type Work} from '@/session';
import {findRecord} from '@/store';

type Entry = Fields<'ledgerEntry'>;
export type EntryInput = Pick<Entry, 'direction' | 'amount' | 'reason'> &
  Partial<Pick<Entry, 'method' | 'entryKind' | 'expenseHead'>>;

function entryFields({direction, amount, reason, method = 'cash', entryKind = 'other', expenseHead = ''}: EntryInput) {
  if (!KINDS_GOING[direction].includes(entryKind)) {
    throw new Refusal('ledger.refusal.wrongKind', {field: 'entryKind'});
  }
  return {
    direction,
    amount,
    reason: reason.trim(),
    entryKind,
    method: isBanking(entryKind) ? 'cash' : method,
    expenseHead: entryKind === 'expense' ? expenseHead : '',
  };
}

async function workOnEntry(work: Work, entryId: string) {
  const entry = await findRecord(work.db, 'ledgerEntry', entryId);
  if (!entry) {
    throw new Refusal('ledger.refusal.gone');
  }
  work.moveTo(entry.fields.branchId);
  // An entry from a fast clock counts on an earlier day than the one that it names.
  if ((entry.fields.countsOn ?? entry.fields.date) < work.today) {
    work.require('editPastLedger');
  }
  return entry;
}

/** Money in or out for a reason other than a loan, today unless a date is given. */
export function addEntry(shift: Shift, actionId: string, input: EntryInput & {id?: string; date?: Day}) {
  return perform(shift, actionId, work => {
    const date = ledgerDayFor(work, input.date);
    work.put('ledgerEntry', {branchId: work.branch.id, date, ...entryFields(input)}, input.id);
  });
}

/** An entry stays on its day, so that its earlier values are found where they once counted. */
export function correctEntry(shift: Shift, actionId: string, input: Partial<EntryInput> & {entryId: string}) {
  return perform(shift, actionId, async work => {
    const entry = await workOnEntry(work, input.entryId);
    work.edit(entry, entryFields({...entry.fields, ...input}));
  });
}

export function removeEntry(shift: Shift, actionId: string, {entryId}: {entryId: string}) {
  return perform(shift, actionId, async work => work.remove(await workOnEntry(work, entryId)));
}
