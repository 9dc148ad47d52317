import {z} from 'zod';
import {field} from '@core/records';
import {parsePurity, purityName} from '@core/valuation';
import {t} from '@/i18n';
import {amountInput, orBlank, rateInput, weightInput, wholeInput} from '@/lib/inputs';

const shortText = field.text(60).trim();

export const typedAmount = amountInput();

export const weighing = z.object({weightG: orBlank(weightInput()), stoneWeightG: orBlank(weightInput())});

const item = weighing
  .extend({
    description: field.requiredText().trim(),
    category: shortText,
    goods: z.enum(['gold', 'silver', 'other']),
    byWeight: z.boolean(),
    purity: field.text(20).trim(),
    appraisedValue: typedAmount,
    photoKey: field.photoKey.nullable(),
    brand: shortText,
    model: shortText,
    serial: shortText,
  })
  // These two explain why no value could be worked out, so they are checked even when it is missing.
  .refine(({byWeight, purity}) => !byWeight || purity === '' || !parsePurity(purity).problem, {
    path: ['purity'],
    error: () => t('pledge.refusal.purity'),
    when: () => true,
  })
  .refine(({weightG, stoneWeightG}) => !(stoneWeightG && stoneWeightG >= (weightG ?? 0)), {
    path: ['stoneWeightG'],
    error: () => t('pledge.refusal.stoneWeight'),
    when: () => true,
  })
  .transform(({goods, byWeight, purity, ...rest}) => {
    const metal = goods === 'other' ? null : goods;
    const fineness = byWeight && parsePurity(purity).value;
    return {...rest, metal, purity: metal && fineness ? purityName(fineness, metal) : purity || null};
  });

export const termsSchema = z.object({
  principal: typedAmount,
  ratePct: rateInput(),
  termMonths: wholeInput(field.termMonths),
  startDate: z.string().min(1, 'required').pipe(field.day),
  interestPaidUntil: orBlank(field.day),
});

export const loanSchema = termsSchema.extend({
  customerId: z.string(),
  items: z.array(item),
  schemeId: z.string(),
  splitMode: z.enum(['value', 'equal']),
  payoutMethod: field.method,
  packetNo: shortText,
  place: field.text().trim(),
  isOldEntry: z.boolean(),
  oldNo: shortText,
});
export type CheckedLoan = z.output<typeof loanSchema>;
