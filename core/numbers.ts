import type {ShopRecord} from './records';

export type Series = 'loanNo' | 'receiptNo';

/** MAIN-00042 for a loan, MAIN-R00042 for a receipt. */
export function confirmedNumber(series: Series, branchCode: string, count: number) {
  return `${branchCode}-${series === 'receiptNo' ? 'R' : ''}${String(count).padStart(5, '0')}`;
}

/** What a record carries until the server confirms its number: MAIN-00042-K7. */
export function provisionalNumber(series: Series, branchCode: string, count: number, deviceSuffix: string) {
  return `${confirmedNumber(series, branchCode, count)}-${deviceSuffix}`;
}

/** The place of a confirmed or provisional number in its series; 0 if it has another shape. */
export function countOf(number: string) {
  return Number(/^[A-Z0-9]+-R?(\d{1,12})(-|$)/.exec(number)?.[1] ?? 0);
}

/** The number that a loan goes by: the provisional one, until it is confirmed. */
export const loanNumber = ({fields}: ShopRecord<'loan'>) => fields.loanNo ?? fields.provisionalNo;

/** The same for a receipt. Null for a record that has none. */
export const receiptNumber = ({fields}: ShopRecord) =>
  'receiptNo' in fields ? (fields.receiptNo ?? fields.provisionalNo) : null;
