// From what was typed to what the form shows and saves.
import type {Day} from '@core/dates';
import {quote} from '@core/loans';
import type {Fields, ShopRecord} from '@core/records';
import {usualTerms} from '@core/usualTerms';
import {metalValue, netWeightG, parsePurity} from '@core/valuation';
import {amountText} from '@/lib/inputs';
import {termsSchema, typedAmount, weighing} from './schema';
import type {ItemValues, LoanValues} from './values';

/** How the shop lends today. */
export interface Offer {
  settings: Fields<'business'>;
  today: Day;
  schemes: ShopRecord<'scheme'>[];
  metalRate: Fields<'metalRate'> | null;
}

/** Zero while the text is not an amount. */
export const amountIn = (text: string) => typedAmount.safeParse(text).data ?? 0;

function valuationOf(item: ItemValues, {metalRate}: Offer) {
  const ratePerGram = item.goods !== 'other' && metalRate?.[item.goods];
  const {weightG, stoneWeightG = null} = weighing.safeParse(item).data ?? {};
  const fineness = parsePurity(item.purity).value;
  if (!ratePerGram || !weightG || !fineness) {
    return null;
  }
  const value = metalValue({weightG, stoneWeightG, fineness}, ratePerGram);
  return value > 0 && Number.isSafeInteger(value)
    ? {value, ratePerGram, fineness, netG: netWeightG(weightG, stoneWeightG)}
    : null;
}

function fillInItem(item: ItemValues, offer: Offer) {
  const isMetal = item.goods !== 'other';
  const byWeight = isMetal && offer.settings.extras.includes('valuation');
  const valuation = byWeight ? valuationOf(item, offer) : null;
  return {
    ...item,
    ...(isMetal ? {brand: '', model: '', serial: ''} : {stoneWeightG: ''}),
    byWeight,
    valuation,
    appraisedValue: item.appraisedValue ?? amountText(valuation?.value ?? null, offer.settings.grouping),
  };
}
export type ShownItem = ReturnType<typeof fillInItem>;

/** Gives the fields that were left alone their values, and empties those that are out of sight. */
export function fillIn(values: LoanValues, offer: Offer) {
  const scheme = offer.schemes.find(({id}) => id === values.schemeId);
  const usual = usualTerms(offer.settings, scheme?.fields, amountIn(values.principal));
  const startDate = values.startDate ?? offer.today;
  const isOldEntry = values.isOldEntry || startDate < offer.today;
  return {
    ...values,
    ...(!isOldEntry && {interestPaidUntil: '', oldNo: '', releaseNow: false}),
    usual,
    startDate,
    isOldEntry,
    schemeId: scheme?.id ?? '',
    ratePct: values.ratePct ?? String(usual.ratePct),
    termMonths: values.termMonths ?? String(usual.termMonths),
    items: values.items.map(item => fillInItem(item, offer)),
  };
}
type ShownLoan = ReturnType<typeof fillIn>;

/** Null until the terms can be read. */
export function quoteOf(shown: ShownLoan) {
  const {data} = termsSchema.safeParse(shown);
  return data ? quote({...shown.usual, ...data}) : null;
}
