import {z} from 'zod';
import type {Grouping, Money} from '@core/money';
import {field, LIMITS, type Fields} from '@core/records';
import {amountInput, amountText, orBlank, wholeInput} from '@/lib/inputs';
import {countedIn} from './actions';

const countInput = orBlank(wholeInput(field.wholeNumber(0, 1_000_000))).transform(count => count ?? 0);
const looseInput = orBlank(amountInput(field.money)).transform(amount => amount ?? 0);

export const countForm = z.object({
  pieces: z.array(z.object({value: z.number(), count: countInput})),
  loose: looseInput,
  reason: field.text(LIMITS.paragraph),
});
export type TypedCount = z.input<typeof countForm>;

/** A blank count, or the day's earlier one to correct. */
export function startingCount(denominations: Money[], grouping: Grouping, earlier?: Fields<'dayClose'>): TypedCount {
  const pieces = denominations.map(value => earlier?.pieces.find(piece => piece.value === value) ?? {value, count: 0});
  const loose = (earlier?.counted ?? 0) - countedIn({pieces});
  return {
    pieces: pieces.map(({value, count}) => ({value, count: count > 0 ? String(count) : ''})),
    loose: amountText(loose || null, grouping),
    reason: earlier?.reason ?? '',
  };
}

/** The count while it is being typed. What cannot be read yet counts as nothing. */
export const countSoFar = ({pieces, loose}: Omit<TypedCount, 'reason'>) => ({
  pieces: pieces.map(({value, count}) => ({value, count: countInput.safeParse(count).data ?? 0})),
  loose: looseInput.safeParse(loose).data ?? 0,
});
