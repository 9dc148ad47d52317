import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {latinDigits} from './money/parse';

export const phoneDigits = (text: string) => latinDigits(text).replace(/\D/g, '');

/**
 * One spelling for a number however it is typed: +919000000001 for 90000 00001, 09000000001 and +91 9000000001.
 * A number that fits no numbering plan is its digits, and no number is ''.
 */
export function phoneKey(text: string, country: string) {
  const digits = phoneDigits(text);
  const dialled = /^\D*\+/.test(latinDigits(text)) ? `+${digits}` : digits;
  const parsed = parsePhoneNumberFromString(dialled, isSupportedCountry(country) ? country : undefined);
  return parsed?.isPossible() ? String(parsed.number) : digits;
}

/** Lenient on purpose: a shop must be able to save a number that our numbering plans have not heard of. */
export function isPhoneNumber(text: string) {
  const {length} = phoneDigits(text);
  // Numbers copied from a phone's contacts come wrapped in invisible direction marks.
  const visible = latinDigits(text).replace(/\p{Cf}/gu, '');
  return length >= 6 && length <= 15 && /^\(?\+?[\d\s().\-‐–]+$/.test(visible.trim());
}

/** With the country code and nothing but digits, as a WhatsApp link takes it. */
export const internationalDigits = (text: string, country: string) => phoneDigits(phoneKey(text, country));
