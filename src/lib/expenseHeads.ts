import type {Fields} from '@core/records';
import {t} from '@/i18n';

const USUAL = ['rent', 'wages', 'utilities', 'refreshments', 'stationery', 'travel', 'repairs'] as const;

/** The owner's expense heads, or the usual ones until the owner lists any. */
export const expenseHeadsOf = ({expenseHeads}: Pick<Fields<'business'>, 'expenseHeads'>): string[] =>
  expenseHeads.length > 0 ? expenseHeads : USUAL.map(name => t(`ledger.head.${name}`));
