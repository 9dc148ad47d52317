// The choices that first-run set-up and Settings both offer.
import {COUNTRY_CODES} from '@core/countries';
import {groupDigits} from '@core/money';
import type {Translate} from '@/i18n';

export const countryOptions = (t: Translate) =>
  COUNTRY_CODES.map(value => ({value, label: t(`auth.country.${value}`)}));

export const groupingOptions = (['indian', 'western'] as const).map(value => ({
  value,
  label: groupDigits('100000', value),
}));

/** Each in its own script, so that it can be found from the other. */
export const languageOptions = [
  {value: 'en', label: 'English'},
  {value: 'hi', label: 'हिन्दी'},
] as const;
