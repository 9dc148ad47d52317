import {HUNDREDTHS, type Money} from './exact';

export type Grouping = 'indian' | 'western';

export interface MoneyStyle {
  currency: string;
  grouping: Grouping;
}

const GROUP_BREAKS = {indian: /\B(?=(\d{2})*\d{3}$)/g, western: /\B(?=(\d{3})+$)/g};

/** 100000 as 1,00,000 or 100,000. */
export const groupDigits = (digits: string, grouping: Grouping) => digits.replace(GROUP_BREAKS[grouping], ',');

/** ₹1,00,000.00. A currency that is spelled in letters stands apart: Rs 500.00. */
export function formatMoney(amount: Money, {currency, grouping}: MoneyStyle) {
  const sign = amount < 0 ? '−' : '';
  const size = Math.abs(amount);
  const whole = String(Math.floor(size / HUNDREDTHS));
  const fraction = String(size % HUNDREDTHS).padStart(2, '0');
  const gap = /[a-z.]$/i.test(currency) ? '\u00a0' : '';
  return `${sign}${currency}${gap}${groupDigits(whole, grouping)}.${fraction}`;
}

/** 1,00,000.00 */
export const formatAmount = (amount: Money, grouping: Grouping) => formatMoney(amount, {currency: '', grouping});
