// Reads numbers as people type and paste them. Each problem is a key under `problems` in the app's words.
import {LIMITS} from '../records/fields';

type NumberProblem = 'required' | 'notANumber' | 'negative' | 'tooManyDecimals' | 'ambiguousNumber' | 'tooLarge';
export type Parsed = {value: number; problem?: undefined} | {value?: undefined; problem: NumberProblem};

// The zeros of the Arabic, Persian, Devanagari and Bengali digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

/** Writes the digits of any keyboard as 0 to 9. */
export const latinDigits = (text: string) =>
  text.normalize('NFKC').replace(OTHER_DIGITS, digit => {
    const code = digit.charCodeAt(0);
    return String(code - Math.max(...ZEROS.filter(zero => zero <= code)));
  });

// A shop may spell its currency any way. But a lone l, I or O is a mistyped digit, and 5k or 2 LAC is not 5 or 2.
const CURRENCY_BEFORE = /^(?![lIoO]+[\d.,])(?:[\p{L}\p{M}]{0,3}\p{Sc}|[\p{L}\p{M}]{1,8}[./]{0,2})\s*/u;
const CURRENCY_AFTER = /\s*(?:\/[-=]?|\p{Sc}|rs\.?|inr|rupees?)$/iu;
const GROUPED = /^[1-9]\d{0,2}([,. '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** The number in units of its last decimal place. */
function readScaled(text: string, decimals: number): Parsed {
  if (/^[-−(].*\d/.test(text)) {
    return {problem: 'negative'};
  }
  const [, before = text, point, after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const grouped = GROUPED.test(text);
  // 1,250 and 1.250 can each be read two ways.
  const twoWays = grouped && point !== undefined && /^\d+$/.test(before);
  if (twoWays && point === ',' && decimals >= 3) {
    return {problem: 'ambiguousNumber'};
  }
  if (twoWays && point === '.' && decimals < 3) {
    return {problem: after.endsWith('0') ? 'ambiguousNumber' : 'tooManyDecimals'};
  }

  const isWhole = grouped && !(twoWays && point === '.');
  const whole = isWhole ? text : before;
  const wellFormed = isWhole || /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(point ?? ''));
  if (!wellFormed || !/\d/.test(text)) {
    return {problem: 'notANumber'};
  }
  // Spreadsheets pad with zeros after a point. After a comma they may be thousands, badly grouped.
  const fraction = isWhole ? '' : after.replace(/0+$/, zeros => (point === '.' ? '' : zeros));
  if (fraction.length > decimals) {
    return {problem: 'tooManyDecimals'};
  }
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  return Number.isSafeInteger(value) ? {value} : {problem: 'tooLarge'};
}

const LONGEST_NUMBER = 64;

function read(text: string, decimals: number, bare: (typed: string) => string): Parsed {
  const typed = text.trim();
  if (typed === '') {
    return {problem: 'required'};
  }
  return typed.length > LONGEST_NUMBER ? {problem: 'notANumber'} : readScaled(bare(latinDigits(typed)), decimals);
}

/** "₹1,00,000.00", "Rs. 500/-" or "58,99", in hundredths. */
export function parseAmount(text: string): Parsed {
  const parsed = read(text, 2, typed => typed.replace(CURRENCY_BEFORE, '').replace(CURRENCY_AFTER, ''));
  return (parsed.value ?? 0) > LIMITS.amount ? {problem: 'tooLarge'} : parsed;
}

/** A rate, a weight or a count, as a plain number: "2,5 %" is 2.5. */
export function parseDecimal(text: string, decimals: number): Parsed {
  const parsed = read(text, decimals, typed => typed.replace(/\s*%$/, ''));
  return parsed.problem ? parsed : {value: parsed.value / 10 ** decimals};
}
