import type {Fields, ShopRecord} from '@core/records';
import type {Translate} from '@/i18n';
import type {PlainWords} from '@/i18n/lookedUpOnce';
import {nameIn} from '@/lib/nameIn';
import type {LedgerLine} from '@/store';

/** An entry's expense head or its kind; nothing for a plain one. */
export const kindOfEntry = (t: Translate, {entryKind, expenseHead}: Fields<'ledgerEntry'>) =>
  expenseHead || (entryKind === 'other' ? '' : t(`ledger.entryKind.${entryKind}`));

export function loanLineWords(t: PlainWords, line: Pick<LedgerLine, 'kind' | 'customerName' | 'loanNumber'>) {
  const kind = t(`ledger.kind.${line.kind}`);
  return {title: line.customerName ?? kind, about: `${kind} · ${line.loanNumber}`};
}

/** What a line of the ledger is called, and what more says which one it is. */
export function lineWords(t: Translate, line: LedgerLine, branches: ShopRecord<'branch'>[]) {
  const {record} = line;
  const named = (branchId: string) => ({branch: nameIn(branches, branchId) ?? ''});
  switch (record.type) {
    case 'ledgerEntry':
      return {title: record.fields.reason, about: kindOfEntry(t, record.fields)};
    case 'transfer':
      return {title: t('ledger.transferOut', named(record.fields.toBranchId)), about: record.fields.note};
    case 'transferAcceptance':
      return {
        title: t(line.takenBack ? 'ledger.transferBack' : 'ledger.transferIn', named(record.fields.otherBranchId)),
        about: '',
      };
    default:
      return loanLineWords(t, line);
  }
}
