// The choices that several forms offer.
import {COUNTRY_CODES} from '@core/countries';
import {dayFrom} from '@core/dates';
import {groupDigits} from '@core/money';
import {METHODS} from '@core/records';
import type {Translate} from '@/i18n';
import type {Format} from '@/lib/format';
import type {useCounter} from '@/session/hooks';

/** Branches, people or schemes, each under its name. */
export const namedOptions = (records: readonly {id: string; fields: {name: string}}[]) =>
  records.map(({id, fields}) => ({value: id, label: fields.name}));

/** The branches that this person sees, from the one that they are in. */
export const branchOptions = ({branch, branches, visibleBranchIds}: ReturnType<typeof useCounter>) =>
  namedOptions([branch, ...branches.filter(({id}) => id !== branch.id && visibleBranchIds.includes(id))]);

export const countryOptions = (t: Translate) =>
  COUNTRY_CODES.map(value => ({value, label: t(`auth.country.${value}`)}));

export const methodOptions = (t: Translate) => METHODS.map(value => ({value, label: t(`common.method.${value}`)}));

export const groupingOptions = (['indian', 'western'] as const).map(value => ({
  value,
  label: groupDigits('100000', value),
}));

/** January is 1. Each is named by its first day. */
export const monthOptions = (format: Format) =>
  Array.from({length: 12}, (_, index) => ({
    value: String(index + 1),
    label: format.shortDay(dayFrom(2001, index + 1, 1)),
  }));

/** Each in its own script, so that it can be found from the other. */
export const languageOptions = [
  {value: 'en', label: 'English'},
  {value: 'hi', label: 'हिन्दी'},
] as const;
