import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {DEFAULT_SCHEME} from '@core/loans';
import {COUNTINGS, field, recordRules, schemeTerms, type Fields} from '@core/records';
import {amountInput, amountText, orBlank, rateInput, wholeInput} from '@/lib/inputs';

const rules = schemeTerms.shape;
const orZero = (input: z.ZodType<number, string>) => orBlank(input).transform(value => value ?? 0);

export const schemeForm = z.object({
  name: recordRules.scheme.schema.shape.name.trim(),
  active: z.boolean(),
  ratePct: rateInput(),
  termMonths: wholeInput(field.termMonths),
  rateBands: z.array(z.object({from: amountInput(), ratePct: rateInput()})),
  feeAmount: orZero(amountInput(field.money)),
  feePct: orZero(rateInput()),
  terms: z.object({
    counting: z.enum(COUNTINGS),
    blockDays: wholeInput(rules.blockDays.unwrap()),
    minimumDays: orZero(wholeInput(rules.minimumDays.unwrap())),
    firstMonthInAdvance: z.boolean(),
    rateSteps: z.array(
      z.object({afterDays: orBlank(wholeInput(field.dayCount.min(1, 'tooSmall'))), ratePct: rateInput()}),
    ),
    roundDownTo: z.string().transform(Number).pipe(rules.roundDownTo.unwrap()),
  }),
});
type SchemeValues = z.input<typeof schemeForm>;
export type SchemeControl = Control<SchemeValues, unknown, z.output<typeof schemeForm>>;

export const ROUNDINGS = [...rules.roundDownTo.unwrap().values];

/** The form for a scheme. A new one starts as the shop's usual terms. */
export function schemeValues(scheme: Fields<'scheme'> | undefined, settings: Fields<'business'>): SchemeValues {
  const terms = scheme?.terms ?? DEFAULT_SCHEME;
  return {
    name: scheme?.name ?? '',
    active: scheme?.active ?? true,
    ratePct: String(scheme?.ratePct ?? settings.defaultRatePct),
    termMonths: String(scheme?.termMonths ?? settings.defaultTermMonths),
    rateBands: (scheme?.rateBands ?? []).map(band => ({
      from: amountText(band.from, settings.grouping),
      ratePct: String(band.ratePct),
    })),
    feeAmount: amountText(scheme?.feeAmount || null, settings.grouping),
    feePct: String(scheme?.feePct || ''),
    terms: {
      ...terms,
      blockDays: String(terms.blockDays),
      minimumDays: String(terms.minimumDays || ''),
      rateSteps: terms.rateSteps.map(step => ({
        afterDays: String(step.afterDays ?? ''),
        ratePct: String(step.ratePct),
      })),
      roundDownTo: String(terms.roundDownTo),
    },
  };
}
