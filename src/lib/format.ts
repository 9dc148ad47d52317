import {format as formatDate} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {hi} from 'date-fns/locale/hi';
import {dayAt, timeAt, type Day} from '@core/dates';
import {amountInWords, formatMoney, type Money} from '@core/money';
import type {Language} from '@core/records';

export interface ShopStyle {
  currency: string;
  grouping: 'indian' | 'western';
}

export interface FormatSettings extends ShopStyle {
  language: Language;
  /** The branch's. Without it, times follow the phone. */
  timeZone?: string;
}

/** An ISO instant, or milliseconds since 1970. */
type Instant = string | number;

export const DEFAULT_STYLE: ShopStyle = {currency: '₹', grouping: 'indian'};

const SHORT_UNITS = {
  indian: [
    {size: 1e7, mark: 'Cr'},
    {size: 1e5, mark: 'L'},
    {size: 1e3, mark: 'K'},
  ],
  western: [
    {size: 1e9, mark: 'B'},
    {size: 1e6, mark: 'M'},
    {size: 1e3, mark: 'K'},
  ],
};

export function createFormat({currency, grouping, language, timeZone}: FormatSettings) {
  const locale = language === 'hi' ? hi : enUS;
  // Hindi's short month names read as other words.
  const month = language === 'hi' ? 'MMMM' : 'MMM';
  // Noon by the phone's own clock is the same calendar day in every time zone.
  const onDay = (pattern: string) => (day: Day) => formatDate(new Date(`${day}T12:00:00`), pattern, {locale});
  const fullDay = onDay(`d ${month} yyyy`);
  function time(instant: Instant, zone = timeZone) {
    const date = new Date(instant);
    // The zone's time is put on a day when no clocks changed, so that the phone's own zone cannot shift it.
    const shown = zone ? new Date(`2001-01-10T${timeAt(date.getTime(), zone)}:00`) : date;
    return formatDate(shown, 'h:mm\u00a0a', {locale});
  }
  function dayAndTime(instant: Instant, zone = timeZone) {
    const date = new Date(instant);
    const day = zone ? dayAt(date.getTime(), zone) : formatDate(date, 'yyyy-MM-dd');
    return `${fullDay(day)}, ${time(instant, zone)}`;
  }
  const money = (amount: Money) => formatMoney(amount, {currency, grouping});
  const trimmed = (amount: Money) => money(amount).replace(/\.?0{1,2}$/, '');

  return {
    currency,
    grouping,
    language,
    /** ₹1,00,000.00 */
    money,
    /** 1,00,000.00, with no currency sign. */
    amount: (amount: Money) => formatMoney(amount, {currency: '', grouping}),
    /** ₹1.25L, for chart labels. It is cut short, never rounded up. */
    shortMoney(amount: Money) {
      const unit = SHORT_UNITS[grouping].find(({size}) => Math.abs(amount) >= size * 100);
      return unit ? trimmed(Math.trunc(amount / unit.size)) + unit.mark : money(amount).replace(/\.00$/, '');
    },
    words: (amount: Money) => amountInWords(amount, {currency, grouping, language}),
    /** 2 Feb 2026 */
    day: fullDay,
    /** 2 Feb */
    shortDay: onDay(`d ${month}`),
    /** Mon, 2 Feb 2026 */
    longDay: onDay(`EEE, d ${month} yyyy`),
    /** Feb 2026, from any day of that month. */
    month: onDay(`${month} yyyy`),
    /** 4:05 PM */
    time,
    /** 2 Feb 2026, 4:05 PM */
    dayAndTime,
    /** 12.5 g */
    weight: (grams: number) => `${Number(grams.toFixed(3))} ${language === 'hi' ? 'ग्राम' : 'g'}`,
    /** 2.5% */
    percent: (value: number) => `${Number(value.toFixed(4))}%`,
    /** 40,000 */
    count: (value: number) => formatMoney(value * 100, {currency: '', grouping}).replace(/\.00$/, ''),
  };
}

export type Format = ReturnType<typeof createFormat>;
