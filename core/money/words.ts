import {ToWords as IndianEnglish} from 'to-words/en-IN';
import {ToWords as WesternEnglish} from 'to-words/en-US';
import {ToWords as Hindi} from 'to-words/hi-IN';
import type {Language} from '../records/fields';
import {HUNDREDTHS, type Money} from './exact';
import type {MoneyStyle} from './format';

const spellers = {indian: new IndianEnglish(), western: new WesternEnglish(), hi: new Hindi()};
const AND = {en: 'and', hi: 'और'};
const RUPEES = /^(₹|₨|rs\.?|inr|रु\.?)$/i;

/** Rupees and paise are named. Any other currency is only a sign to us, so it is written as on a cheque: "and 50/100". */
export function amountInWords(
  amount: Money,
  {currency, grouping, language = 'en'}: MoneyStyle & {language?: Language},
) {
  const speller = spellers[language === 'hi' ? 'hi' : grouping];
  if (RUPEES.test(currency.trim())) {
    return speller.convert(amount / HUNDREDTHS, {currency: true, ignoreZeroCurrency: amount !== 0});
  }
  const whole = speller.convert(Math.trunc(amount / HUNDREDTHS));
  const fraction = Math.abs(amount) % HUNDREDTHS;
  return fraction === 0 ? whole : `${whole} ${AND[language]} ${String(fraction).padStart(2, '0')}/100`;
}
