// From what was typed to a value, as zod schemas. Each ends in the rule that the record itself is held to.
import {z} from 'zod';
import {
  formatAmount,
  groupDigits,
  latinDigits,
  parseAmount,
  parseDecimal,
  type Grouping,
  type Money,
  type Parsed,
} from '@core/money';
import {field} from '@core/records';

const GRAM_SIGN = /(\S)\s*(?:grams?|gms?|g|ग्राम)\.?\s*$/i;

type Rule = z.ZodType<number, number>;

const typed = (parse: (text: string) => Parsed, rule: Rule) =>
  z
    .string('required')
    .transform((text, context) => {
      const {value, problem} = parse(text);
      if (problem) {
        context.addIssue({code: 'custom', message: problem});
        return z.NEVER;
      }
      return value;
    })
    .pipe(rule);

/** A field that may stay empty, which gives null. */
export const orBlank = <Value>(input: z.ZodType<Value, string>) =>
  z
    .string()
    .transform(text => text.trim() || null)
    .pipe(input.nullable());

/** More than zero. Hand in `field.money` where zero will do. */
export const amountInput = (rule: Rule = field.positiveMoney) => typed(parseAmount, rule);
export const decimalInput = (decimals: number, rule: Rule) => typed(text => parseDecimal(text, decimals), rule);
export const rateInput = () => decimalInput(4, field.ratePct);
export const weightInput = () => typed(text => parseDecimal(text.replace(GRAM_SIGN, '$1'), 3), field.weightG);
/** Reads decimals too, so that 2.5 is told that it is not whole. */
export const wholeInput = (rule: Rule) => decimalInput(2, rule);

/** An amount as its field starts out: 1,000 or 58.99. */
export const amountText = (amount: Money | null, grouping: Grouping) =>
  amount === null ? '' : formatAmount(amount, grouping).replace(/\.00$/, '');

const regrouped = (text: string, grouping: Grouping) =>
  text.replace(/,/g, '').replace(/^[1-9]\d*/, whole => groupDigits(whole, grouping));

const isOurSpelling = (text: string, grouping: Grouping) =>
  /^[\d,]*\.?\d*$/.test(text) && regrouped(text, grouping) === text;

/** The one character that `longer` has more than `shorter`, if that is all that differs. */
function extraCharacter(shorter: string, longer: string) {
  const at = [...longer].findIndex((character, index) => character !== shorter[index]);
  return longer.slice(0, at) + longer.slice(at + 1) === shorter ? longer[at] : undefined;
}

/** Respells a pasted or finished amount. What cannot be read stays, so that its error can name the cause. */
export function tidyAmount(text: string, grouping: Grouping) {
  const {value} = parseAmount(text);
  return value === undefined || isOurSpelling(text, grouping) ? text : amountText(value, grouping);
}

/** What an amount field shows after an edit. A comma that the user typed may be a decimal one, so it is never moved. */
export function editAmount(before: string, edited: string, grouping: Grouping) {
  const after = latinDigits(edited);
  const added = extraCharacter(before, after);
  if (!added && !extraCharacter(after, before)) {
    return tidyAmount(after, grouping);
  }
  if (isOurSpelling(before, grouping) && added === ',') {
    return after === `${before},` ? `${before.replace(/,/g, '')},` : after;
  }
  const commasAreGroups = isOurSpelling(before, grouping) || !after.includes(',') || /^\d{4,},\d{3}$/.test(after);
  return commasAreGroups ? regrouped(after, grouping) : after;
}
