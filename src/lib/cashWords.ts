import {addDays, type Day} from '@core/dates';
import type {Money} from '@core/money';
import type {Translate} from '@/i18n';
import type {Format} from '@/lib/format';

export const signedMoney = (format: Format, amount: Money) => (amount < 0 ? '' : '+') + format.money(amount);

export function dayName(t: Translate, format: Format, day: Day, today: Day) {
  if (day === today) {
    return t('ledger.today', {day});
  }
  return day === addDays(today, -1) ? t('ledger.yesterday', {day}) : format.longDay(day);
}

/** How a count stands against the ledger. */
export function differenceOf(t: Translate, counted: Money, closing: Money) {
  const amount = Math.abs(counted - closing);
  if (amount === 0) {
    return {tone: 'success', label: t('cash.difference.none')} as const;
  }
  return counted < closing
    ? ({tone: 'danger', label: t('cash.difference.short', {amount})} as const)
    : ({tone: 'warning', label: t('cash.difference.over', {amount})} as const);
}
