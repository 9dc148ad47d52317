import {randomUUID as uuid} from 'node:crypto';
import {denominationsOf} from '@core/denominations';
import {closeDay, receiveCash, sendCash} from '@/features/cash/actions';
import {addEntry} from '@/features/ledger/actions';
import {firstCloseFrom} from '@/features/ledger/queries';
import {perform} from '@/session';
import {dayBalance, needingAttention, settledTransfers, transfersInTransit} from '@/store';
import {testShops} from '../support/shop';

const openShop = testShops();
const DAY = '2027-01-01';
const PAGE = {offset: 0, limit: 50};

test("a drawer is counted in the owner's notes and coins, or else the country's", () => {
  expect(denominationsOf({denominations: [100, 5000, 100], country: 'IN'})).toEqual([5000, 100]);
  expect(denominationsOf({denominations: [], country: 'US'}).slice(-4)).toEqual([25, 10, 5, 1]);
  expect(denominationsOf({denominations: [], country: 'FJ'})).toContain(100_00);
});

test('a count that differs needs a reason, and the newest count opens the next day', async () => {
  const {db, branchId, hire, goTo} = await openShop({openingCash: 1_000_00});
  const clerk = await hire();
  const opening = async () => (await dayBalance(db, branchId, '2027-01-02')).opening;
  const count = {
    pieces: [
      {value: 500_00, count: 1},
      {value: 200_00, count: 0},
    ],
    loose: 480_00,
  };
  await expect(closeDay(clerk, uuid(), {...count, reason: ' '})).rejects.toMatchObject({field: 'reason'});
  await closeDay(clerk, uuid(), {...count, reason: 'Wrong change'});
  expect(await opening()).toBe(980_00);
  await closeDay(clerk, uuid(), {loose: 1_000_00});
  expect(await opening()).toBe(1_000_00);

  goTo('2027-01-02');
  await expect(closeDay(clerk, uuid(), {date: DAY, loose: 1_000_00})).rejects.toMatchObject({name: 'NeedsApproval'});
});

test('an entry after a close changes its difference, not the next opening, and is shown to the owner', async () => {
  const {owner, db, branchId, device, goTo} = await openShop({openingCash: 1_000_00});
  await closeDay(owner, uuid(), {loose: 900_00, reason: 'Unknown'});
  goTo('2027-01-02');
  await addEntry(owner, uuid(), {date: DAY, direction: 'out', amount: 70_00, reason: 'Courier'});
  await device.sync();

  expect(await dayBalance(db, branchId, DAY)).toMatchObject({closing: 930_00, close: {fields: {expected: 1_000_00}}});
  expect((await dayBalance(db, branchId, '2027-01-02')).opening).toBe(900_00);
  expect([await firstCloseFrom(db, branchId, DAY), await firstCloseFrom(db, branchId, '2027-01-02')]).toEqual([
    DAY,
    null,
  ]);
  expect(await needingAttention(db, {branchIds: [branchId], oversees: true}, PAGE)).toMatchObject([
    {flags: ['afterClose'], about: {name: 'Courier'}},
  ]);
});

async function cashOnItsWay() {
  const shop = await openShop({openingCash: 1_000_00});
  const north = uuid();
  await perform(shop.owner, uuid(), work => work.put('branch', {name: 'North', code: 'N', firstLedgerDay: DAY}, north));
  await sendCash(shop.owner, uuid(), {toBranchId: north, amount: 300_00});
  const [{sent}] = await transfersInTransit(shop.db, north);
  const drawers = (db = shop.db) =>
    Promise.all([shop.branchId, north].map(async id => (await dayBalance(db, id, DAY)).closing));
  return {...shop, north, drawers, transfer: {transferId: sent.id}};
}

test('cash in transit is in neither drawer, and is accepted once', async () => {
  const {owner, db, branchId, north, hire, drawers, transfer} = await cashOnItsWay();
  expect(await drawers()).toEqual([700_00, 0]);
  await receiveCash(await hire({branchId: north}), uuid(), transfer);
  await expect(receiveCash(owner, uuid(), transfer)).rejects.toMatchObject({key: 'cash.refusal.accepted'});
  await expect(sendCash(owner, uuid(), {toBranchId: branchId, amount: 1})).rejects.toMatchObject({field: 'toBranchId'});
  expect(await drawers()).toEqual([700_00, 300_00]);
  expect(await transfersInTransit(db, branchId)).toEqual([]);
});

test('taken back and accepted on two offline phones, the first counts and the owner sees the second', async () => {
  const {owner, db, branchId, north, device, addDevice, shiftOn, server, drawers, transfer} = await cashOnItsWay();
  await device.sync();
  const other = await addDevice();
  await receiveCash(owner, uuid(), transfer);
  server.clock.advance(60_000);
  await receiveCash(shiftOn(other, owner.staffId, north), uuid(), transfer);
  for (const phone of [other, device, other]) {
    await phone.sync();
  }

  expect(await drawers()).toEqual([1_000_00, 0]);
  expect(await drawers(other.shop.store.db)).toEqual([1_000_00, 0]);
  expect(await settledTransfers(db, north, PAGE)).toMatchObject([{taken: {fields: {branchId}}}]);
  expect(await needingAttention(db, {branchIds: [branchId, north], oversees: true}, PAGE)).toMatchObject([
    {kind: 'secondAcceptance'},
  ]);
});
