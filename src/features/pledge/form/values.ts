// What the loan form holds. A field that is null has not been typed in, and follows the rest of the form.
import type {Day} from '@core/dates';
import type {Grouping} from '@core/money';
import type {Fields, Method} from '@core/records';
import {amountText} from '@/lib/inputs';
import type {LoanFile} from '@/store';

export const STEPS = ['customer', 'items', 'terms'] as const;
type Step = (typeof STEPS)[number];

type Goods = 'gold' | 'silver' | 'other';

export interface ItemValues {
  description: string;
  category: string;
  goods: Goods;
  weightG: string;
  stoneWeightG: string;
  purity: string;
  appraisedValue: string | null;
  photoKey: string | null;
  brand: string;
  model: string;
  serial: string;
}

export interface LoanValues {
  step: Step;
  openItem: number;
  customerId: string;
  items: ItemValues[];
  schemeId: string;
  principal: string;
  ratePct: string | null;
  termMonths: string | null;
  startDate: Day | null;
  splitMode: Fields<'loan'>['splitMode'];
  payoutMethod: Method;
  packetNo: string;
  place: string;
  isOldEntry: boolean;
  interestPaidUntil: Day;
  oldNo: string;
  releaseNow: boolean;
}

/** A first guess from the category's name, which is the owner's own text. */
export function goodsIn(category: string): Goods {
  if (/plated|imitation/i.test(category)) {
    return 'other';
  }
  return /gold|सोन/i.test(category) ? 'gold' : /silver|चाँदी|चांदी/i.test(category) ? 'silver' : 'other';
}

export const blankItem = (category = ''): ItemValues => ({
  description: '',
  category,
  goods: goodsIn(category),
  weightG: '',
  stoneWeightG: '',
  purity: '',
  appraisedValue: null,
  photoKey: null,
  brand: '',
  model: '',
  serial: '',
});

export const blankLoan = (category?: string): LoanValues => ({
  step: 'customer',
  openItem: 0,
  customerId: '',
  items: [blankItem(category)],
  schemeId: '',
  principal: '',
  ratePct: null,
  termMonths: null,
  startDate: null,
  splitMode: 'value',
  payoutMethod: 'cash',
  packetNo: '',
  place: '',
  isOldEntry: false,
  interestPaidUntil: '',
  oldNo: '',
  releaseNow: false,
});

/** The form as it would have been filled in to make this loan. */
export function copyOf({loan: {fields: loan}, items, packet}: LoanFile, grouping: Grouping): Partial<LoanValues> {
  return {
    step: 'items',
    customerId: loan.customerId,
    items: items.map(({fields: item}) => ({
      description: item.description,
      category: item.category,
      goods: item.metal ?? 'other',
      weightG: String(item.weightG ?? ''),
      stoneWeightG: String(item.stoneWeightG ?? ''),
      purity: item.purity ?? '',
      appraisedValue: amountText(item.appraisedValue, grouping),
      photoKey: item.photoKey,
      brand: item.brand,
      model: item.model,
      serial: item.serial,
    })),
    schemeId: loan.schemeId ?? '',
    principal: amountText(loan.principal, grouping),
    ratePct: String(loan.ratePct),
    termMonths: String(loan.termMonths),
    startDate: loan.startDate,
    splitMode: loan.splitMode,
    payoutMethod: loan.payoutMethod,
    packetNo: packet?.fields.packetNo ?? '',
    place: packet?.fields.place ?? '',
    isOldEntry: loan.isOldEntry,
    interestPaidUntil: loan.interestPaidUntil ?? '',
    oldNo: loan.oldNo,
  };
}
