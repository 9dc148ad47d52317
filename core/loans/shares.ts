import type {Day} from '../dates';
import {apportion, sum, type Money} from '../money/exact';
import type {Fields, ShopRecord} from '../records';
import {billFor, type Bill} from './figures';
import {interestDueOn} from './interest';
import type {LoanHistory, LoanState} from './types';

type Pledge = Pick<LoanHistory, 'loan' | 'items'>;

interface ItemShare {
  item: ShopRecord<'item'>;
  principal: Money;
  interest: Money;
}

/** Splits an amount over items of these values. */
export const splitOver = (amount: Money, values: Money[], mode: Fields<'loan'>['splitMode']) =>
  apportion(amount, mode === 'value' ? values : values.map(() => 1));

/** The items that were not released one by one, in the loan's order. */
export const itemsHeld = ({items}: Pick<Pledge, 'items'>, state: LoanState) =>
  items
    .filter(item => !state.releasedItemIds.includes(item.id))
    .sort((a, b) => a.fields.position - b.fields.position || (a.id < b.id ? -1 : 1));

const valuesOf = (items: ShopRecord<'item'>[]) => items.map(item => item.fields.appraisedValue);

/** Each held item's part of what is owed on a day. */
export function itemShares(pledge: Pledge, state: LoanState, day: Day): ItemShare[] {
  const held = itemsHeld(pledge, state);
  const split = (amount: Money) => splitOver(amount, valuesOf(held), pledge.loan.fields.splitMode);
  const principal = split(state.principal);
  const interest = split(interestDueOn(state, day));
  return held.map((item, index) => ({item, principal: principal[index] ?? 0, interest: interest[index] ?? 0}));
}

export const heldValue = (pledge: Pick<Pledge, 'items'>, state: LoanState): Money =>
  sum(valuesOf(itemsHeld(pledge, state)));

/** How much more the held items would cover. */
export const topUpRoom = (pledge: Pick<Pledge, 'items'>, state: LoanState): Money =>
  Math.max(0, heldValue(pledge, state) - state.principal);

/** All the interest due and the item's share, and more if what stays would not cover the rest. */
export function itemReleaseBill(pledge: Pledge, state: LoanState, day: Day, itemId: string): Bill {
  const share = itemShares(pledge, state, day).find(({item}) => item.id === itemId)?.principal ?? 0;
  const staying = itemsHeld(pledge, state).filter(item => item.id !== itemId);
  return billFor(state, day, {principal: Math.max(share, state.principal - sum(valuesOf(staying)))});
}
