// The settings that hold one value: how each reads in its row, and how it is typed or chosen.
import {z} from 'zod';
import {field, recordRules, type Fields} from '@core/records';
import type {Translate} from '@/i18n';
import type {Format} from '@/lib/format';
import {amountInput, amountText, orBlank, rateInput, wholeInput} from '@/lib/inputs';
import {countryOptions, groupingOptions, monthOptions} from '@/parts/shopChoices';
import type {Option} from '@/ui';

export interface SingleSetting {
  shown: string;
  /** What its field starts with, and how that is read back. */
  text: string;
  input: z.ZodType<unknown, string>;
  box: 'line' | 'lines' | 'number' | 'amount' | readonly Option[];
  unit?: string;
}

const rules = recordRules.business.schema.shape;

function choice(value: string | number, options: readonly Option[]): SingleSetting {
  const text = String(value);
  const input = z.string().transform(chosen => (typeof value === 'number' ? Number(chosen) : chosen));
  return {shown: options.find(option => option.value === text)?.label ?? text, text, input, box: options};
}

export function singleSettings(settings: Fields<'business'>, t: Translate, format: Format) {
  const {name, currency, receiptHeader, defaultRatePct, defaultTermMonths, cashLimit} = settings;
  const days = (setting: 'graceDays' | 'reminderLeadDays' | 'noticeDays'): SingleSetting => ({
    shown: t('settings.days', {count: settings[setting]}),
    text: String(settings[setting]),
    input: wholeInput(rules[setting].unwrap()),
    box: 'number',
    unit: t('settings.unit.days'),
  });
  const takers = (['customer', 'shop'] as const).map(value => ({value, label: t(`settings.taker.${value}`)}));

  return {
    name: {shown: name, text: name, input: field.requiredText(), box: 'line'},
    receiptHeader: {
      shown: receiptHeader || t('common.none'),
      text: receiptHeader,
      input: rules.receiptHeader.unwrap().trim(),
      box: 'lines',
    },
    currency: {shown: currency, text: currency, input: rules.currency.unwrap(), box: 'line'},
    grouping: choice(settings.grouping, groupingOptions),
    country: choice(settings.country, countryOptions(t)),
    financialYearStartMonth: choice(settings.financialYearStartMonth, monthOptions(format)),
    defaultRatePct: {
      shown: t('settings.monthly', {rate: defaultRatePct}),
      text: String(defaultRatePct),
      input: rateInput(),
      box: 'number',
      unit: t('settings.unit.rate'),
    },
    defaultTermMonths: {
      shown: t('settings.months', {count: defaultTermMonths}),
      text: String(defaultTermMonths),
      input: wholeInput(field.termMonths),
      box: 'number',
      unit: t('settings.unit.months'),
    },
    graceDays: days('graceDays'),
    reminderLeadDays: days('reminderLeadDays'),
    noticeDays: days('noticeDays'),
    surplusTo: choice(settings.surplusTo, takers),
    cashLimit: {
      shown: cashLimit === null ? t('common.none') : format.money(cashLimit),
      text: amountText(cashLimit, settings.grouping),
      input: orBlank(amountInput()),
      box: 'amount',
    },
  } satisfies Partial<Record<keyof Fields<'business'>, SingleSetting>>;
}

export type SingleSettingName = keyof ReturnType<typeof singleSettings>;
