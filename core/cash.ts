import type {Fields, Method, ShopRecord} from './records';

export type Direction = Fields<'ledgerEntry'>['direction'];
export type EntryKind = Fields<'ledgerEntry'>['entryKind'];

/** The kinds of manual entry that bring money in, and those that take it out. */
export const KINDS_GOING: Record<Direction, readonly EntryKind[]> = {
  in: ['capital', 'bankWithdrawal', 'other'],
  out: ['expense', 'drawings', 'bankDeposit', 'other'],
};

/** Cash taken to or from the bank is still the shop's: one balance falls as the other rises. */
export const isBanking = (kind: EntryKind) => kind === 'bankDeposit' || kind === 'bankWithdrawal';

export const signedAmountOf = ({direction, amount}: {direction: Direction; amount: number}) =>
  direction === 'in' ? amount : -amount;

interface CashMove {
  date: string;
  kind: 'manual' | 'transfer';
  method: Method;
  /** Positive comes into the branch. */
  amount: number;
}

/** What a manual entry or a transfer books in its own branch. */
export function cashMovesOf(record: ShopRecord<'ledgerEntry' | 'transfer' | 'transferAcceptance'>): CashMove[] {
  const date = record.fields.countsOn ?? record.fields.date;
  if (record.type !== 'ledgerEntry') {
    const {amount} = record.fields;
    return [{date, kind: 'transfer', method: 'cash', amount: record.type === 'transfer' ? -amount : amount}];
  }
  const {method, entryKind} = record.fields;
  const amount = signedAmountOf(record.fields);
  const move: CashMove = {date, kind: 'manual', method, amount};
  return method === 'cash' && isBanking(entryKind) ? [move, {...move, method: 'bank', amount: -amount}] : [move];
}
