// Dates as registers spell them.
import {addDays, type Day} from '../dates';
import {latinDigits} from '../money';
import {field} from '../records';
import {vocabulary, type Cell} from './sheet';

export type DateOrder = 'dayFirst' | 'monthFirst';

const monthNamed = vocabulary({
  '1': 'jan|january|जनवरी',
  '2': 'feb|february|फरवरी',
  '3': 'mar|march|मार्च',
  '4': 'apr|april|अप्रैल',
  '5': 'may|मई',
  '6': 'jun|june|जून',
  '7': 'jul|july|जुलाई',
  '8': 'aug|august|अगस्त',
  '9': 'sep|sept|september|सितंबर|सितम्बर',
  '10': 'oct|october|अक्टूबर|अक्तूबर',
  '11': 'nov|november|नवंबर|नवम्बर',
  '12': 'dec|december|दिसंबर|दिसम्बर',
} as Record<string, string>);

const LONGEST_DATE = 60;
const TIME = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** A two-digit year is taken as at most this far ahead, which covers the longest term. */
const YEARS_AHEAD = 10;

/** A spreadsheet's count of days, from 1954 to 2119. Other numbers are more likely amounts or years. */
export const dayOfSerial = (serial: number): Day | null =>
  serial >= 20_000 && serial < 80_000 ? addDays('1970-01-01', Math.floor(serial + 1e-6) - 25_569) : null;

function partsOf(cell: Cell) {
  const text = latinDigits(String(cell).slice(0, LONGEST_DATE)).toLowerCase().replace(TIME, '').replace(WEEKDAY, '');
  const spaced = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').replace(/(\d)(st|nd|rd|th)\b/, '$1');
  return spaced.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
}

/** The order that a cell proves; `either` if it is a different day each way; nothing if order does not matter. */
export function orderShownBy(cell: Cell): DateOrder | 'either' | undefined {
  const parts = partsOf(cell);
  const [first = NaN, second = NaN] = parts.map(Number);
  if (parts.length !== 3 || !(first <= 31 && second <= 31) || first === second || Math.min(first, second) > 12) {
    return undefined;
  }
  if (first > 12) {
    return 'dayFirst';
  }
  return second > 12 ? 'monthFirst' : 'either';
}

function fullYear(year: string, today: Day) {
  const latest = Number(today.slice(0, 4)) + YEARS_AHEAD;
  return year.length === 2 ? String(latest - ((latest - Number(year)) % 100)) : year;
}

export function readDay(cell: Cell, order: DateOrder | undefined, today: Day): Day | null {
  if (/^\d{5}([.,]\d+)?$/.test(String(cell))) {
    return dayOfSerial(Number(String(cell).replace(',', '.')));
  }
  const [first, second, third, ...rest] = partsOf(cell);
  if (!first || !second || !third || rest.length > 0) {
    return null;
  }
  let [day, month, year] = [first, second, third];
  if (/^\d{4}$/.test(first)) {
    [day, year] = [third, first];
  } else if (/\D/.test(first) || (order === 'monthFirst' && /\d/.test(second))) {
    [day, month] = [second, first];
  }
  const monthNumber = /\d/.test(month) ? month : (monthNamed(month)?.meaning ?? '');
  return (
    field.day.safeParse(`${fullYear(year, today)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null
  );
}
