import type {Fields} from '@core/records';
import {hashPin, perform, Refusal} from '@/session';
import type {Shop} from '@/sync';

export interface SetUp extends Pick<Fields<'business'>, 'currency' | 'grouping' | 'country'> {
  shopName: string;
  ownerName: string;
  openingCash: number;
  pin: string;
}

/** The e-mail code has just proved the owner, so no PIN is asked for. */
function ownerShift(shop: Shop) {
  const {ownerId, branchId} = shop.identity;
  if (!ownerId) {
    throw new Refusal('session.needsOwnerDevice');
  }
  return {shop, staffId: ownerId, branchId};
}

/** Fills in the business, the branch and the owner that the first sign-in made. */
export async function setUpShop(shop: Shop, actionId: string, input: SetUp) {
  const {shopName, ownerName, openingCash, currency, grouping, country} = input;
  const pin = await hashPin(shop.services.crypto, input.pin);
  return perform(ownerShift(shop), actionId, work => {
    work.editSettings({name: shopName.trim(), currency: currency.trim(), grouping, country});
    work.edit(work.branch, {openingCashFirstDay: openingCash, firstLedgerDay: work.today});
    work.edit(work.person, {name: ownerName.trim(), ...pin});
  });
}

export async function resetOwnerPin(shop: Shop, actionId: string, input: {code: string; pin: string}) {
  const shift = ownerShift(shop);
  const pin = await hashPin(shop.services.crypto, input.pin);
  await shop.server.confirmOwner(shop.identity.email ?? '', input.code);
  return perform(shift, actionId, work => work.edit(work.person, pin));
}
