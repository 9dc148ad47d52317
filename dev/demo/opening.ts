// The demo shop's first morning: settings, branches, staff and schemes.
import {randomUUID} from 'node:crypto';
import {EXTRAS} from '@core/records';
import {setUpShop} from '@/features/auth/actions';
import {saveBranch} from '@/features/branches/actions';
import {saveScheme} from '@/features/schemes/actions';
import {saveSettings, switchExtra} from '@/features/settings/actions';
import {saveStaff, type StaffInput} from '@/features/staff/actions';
import type {Shift} from '@/session';
import type {Shop} from '@/sync';
import {BRANCH_NAMES, DEMO_SHOP, LOGINS} from './logins';

export const act = <Input, Result>(
  shift: Shift,
  action: (shift: Shift, actionId: string, input: Input) => Promise<Result>,
  input: NoInfer<Input>,
) => action(shift, randomUUID(), input);

async function addSchemes(owner: Shift) {
  const ids = {monthly: randomUUID(), short: randomUUID()};
  await act(owner, saveScheme, {
    id: ids.monthly,
    name: 'Gold, by the month',
    ratePct: 2,
    termMonths: 6,
    rateBands: [{from: 50_000_00, ratePct: 1.5}],
    terms: {counting: 'monthsThenDays', minimumDays: 15, roundDownTo: 1, rateSteps: [{ratePct: 2.5}]},
  });
  await act(owner, saveScheme, {
    id: ids.short,
    name: 'Short loan, by the week',
    ratePct: 3,
    termMonths: 1,
    feeAmount: 50_00,
    terms: {counting: 'startedBlocks', blockDays: 7},
  });
  return ids;
}

export async function openForBusiness(shop: Shop) {
  const owner: Shift = {shop, staffId: shop.identity.ownerId ?? '', branchId: shop.identity.branchId};
  await setUpShop(shop, randomUUID(), {
    shopName: DEMO_SHOP,
    ownerName: LOGINS.owner.name,
    pin: LOGINS.owner.pin,
    openingCash: 4_00_000_00,
    currency: '₹',
    grouping: 'indian',
    country: 'IN',
  });
  await act(owner, saveSettings, {
    graceDays: 3,
    noticeDays: 14,
    receiptHeader: 'Loans on gold, silver and goods. Open 10 to 7.',
    licenceNo: 'DEMO/PB/0417',
    ticketTerms:
      'Bring this ticket to pay or to collect your goods. Goods that are not redeemed by the due date may be sold after written notice.',
  });
  for (const extra of EXTRAS) {
    await act(owner, switchExtra, {extra, on: true});
  }

  await act(owner, saveBranch, {
    id: owner.branchId,
    name: BRANCH_NAMES.main,
    address: '14, Temple Street, Kaveripuram',
  });
  const marketId = await act(owner, saveBranch, {
    name: BRANCH_NAMES.market,
    code: 'MKT',
    address: '82, Market Road, Pudur',
    openingCashFirstDay: 2_00_000_00,
  });

  async function hire({name, pin}: {name: string; pin: string}, branchId: string, rights?: StaffInput): Promise<Shift> {
    return {shop, branchId, staffId: await act(owner, saveStaff, {name, pin, branchId, ...rights})};
  }
  await hire(LOGINS.trainee, owner.branchId, {
    lendingLimit: 25_000_00,
    permissions: {changeRate: false, backdate: false, cashOut: false, reports: false, idPhotos: false},
  });
  const counters = {
    main: {owner, clerk: await hire(LOGINS.main, owner.branchId)},
    market: {owner: {...owner, branchId: marketId}, clerk: await hire(LOGINS.market, marketId)},
  };
  return {db: shop.store.db, counters, schemes: await addSchemes(owner)};
}
export type Business = Awaited<ReturnType<typeof openForBusiness>>;
