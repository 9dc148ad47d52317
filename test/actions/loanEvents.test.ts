import {saveCustomer} from '@/features/customers/actions';
import {
  correctItem,
  liftHold,
  movePacket,
  paySeveralLoans,
  placeHold,
  releaseItem,
  reportLostTicket,
  topUpLoan,
  waiveInterest,
} from '@/features/events/actions';
import {spreadOver} from '@/features/events/spread';
import {forfeitLoan, releaseLoan, takePayment} from '@/features/loans/actions';
import {loanFile, loansByNumber, outlining, recordsOfAction} from '@/store';
import {testCounters} from '../support/counter';

const openCounter = testCounters();

test('a waiver forgives interest, and is neither revenue nor cash', async () => {
  const {lend, onDay, act, refusalOf, totals} = await openCounter();
  const loanId = await lend();
  onDay(64);
  const waiver = {loanId, amount: 26_67, reason: 'Old customer'};
  expect(await refusalOf(waiveInterest, {...waiver, amount: 426_68})).toBe('overInterest');
  expect(await refusalOf(waiveInterest, {...waiver, amount: 0})).toBe('notPositive');
  expect(await refusalOf(waiveInterest, {...waiver, reason: ' '})).toBe('required');
  await act(waiveInterest, waiver);
  await act(releaseLoan, {loanId, agreed: 10_400_00});
  expect(await totals()).toMatchObject({interest: 400_00, waived: 26_67, cashIn: 10_400_00});
  expect(await refusalOf(waiveInterest, waiver)).toBe('loanClosed');
});

describe('a top-up', () => {
  test.each([
    [true, 1_500_00, 0],
    [false, 0, 1_500_00],
  ])('of 20,000 on 50,000 on day 45, netted: %s', async (netInterest, cashIn, interestDue) => {
    const {lend, onDay, act, figuresOf, totals} = await openCounter();
    const loanId = await lend(50_000_00);
    onDay(45);
    await act(topUpLoan, {loanId, amount: 20_000_00, netInterest});
    expect(await totals()).toMatchObject({cashOut: 20_000_00, cashIn, interest: cashIn});
    expect(await figuresOf(loanId)).toMatchObject({principal: 70_000_00, interestDue});
    onDay(75);
    expect(await figuresOf(loanId)).toMatchObject({interestDue: interestDue + 1_400_00});
  });

  test("stays within the items' value, and holds the lending limit against the whole loan", async () => {
    const {lend, onDay, act, refusalOf, hire, figuresOf} = await openCounter();
    const loanId = await lend(10_000_00, [12_000_00]);
    const clerk = await hire({lendingLimit: 11_000_00});
    onDay(30);
    const netted = {loanId, netInterest: true};
    expect(await refusalOf(topUpLoan, {loanId, amount: 2_000_01})).toBe('overValue');
    expect(await refusalOf(topUpLoan, {...netted, amount: 199_99})).toBe('underInterest');
    expect(await refusalOf(topUpLoan, {...netted, amount: 500_00, agreed: 193_33})).toBe('amountChanged');
    await act(topUpLoan, {loanId, amount: 1_000_00}, clerk);
    expect(await refusalOf(topUpLoan, {loanId, amount: 1}, clerk)).toBe('notAllowed');
    await act(topUpLoan, {loanId, amount: 1_000_00});
    expect(await figuresOf(loanId)).toMatchObject({principal: 12_000_00});
  });
});

describe('releasing one item', () => {
  test('takes all the interest and its share, and never the last item', async () => {
    const {lend, onDay, act, refusalOf, figuresOf, totals, db} = await openCounter();
    const loanId = await lend(60_000_00, [40_000_00, 30_000_00, 20_000_00]);
    const [first, second, third] = (await loanFile(db, loanId)).items.map(item => ({loanId, itemId: item.id}));
    onDay(45);
    await act(releaseItem, {...second, agreed: 21_800_00});
    expect(await totals()).toMatchObject({cashIn: 21_800_00, interest: 1_800_00});
    expect(await figuresOf(loanId)).toMatchObject({status: 'active', settlement: 40_000_00});
    expect(await refusalOf(releaseItem, second)).toBe('itemGone');
    expect(await refusalOf(correctItem, {...second, description: 'Other'})).toBe('itemGone');
    expect(await refusalOf(topUpLoan, {loanId, amount: 20_000_01})).toBe('overValue');
    await act(releaseItem, third);
    expect(await refusalOf(releaseItem, first)).toBe('lastItem');
  });

  test('takes more than its share if what stays would not cover the rest', async () => {
    const {lend, act, figuresOf, db} = await openCounter();
    const loanId = await lend(10_000_00, [9_000_00, 2_000_00], {splitMode: 'equal'});
    await act(releaseItem, {loanId, itemId: (await loanFile(db, loanId)).items[0].id, agreed: 8_000_00});
    expect(await figuresOf(loanId)).toMatchObject({principal: 2_000_00});
  });
});

describe('one payment over several loans', () => {
  test.each([
    [250, [200, 50]],
    [400, [300, 100]],
    [10_400, [10_200, 200]],
    [15_300, [10_200, 5_100]],
  ])('%i clears all interest before any principal', (amount, parts) => {
    expect(
      spreadOver(amount, [
        {interest: 200, settlement: 10_200},
        {interest: 100, settlement: 5_100},
      ]),
    ).toEqual(parts);
  });

  test.each([100_00, 300_00, 450_00])('has one receipt, with %i of it by card', async byCard => {
    const {lend, onDay, act, totals, customerId, device, db} = await openCounter();
    const parts = [await lend(), await lend(), await lend()].map(loanId => ({loanId, amount: 300_00}));
    onDay(30);
    const actionId = await act(paySeveralLoans, {customerId, parts, second: {method: 'card', amount: byCard}});
    await device.sync();
    const records = await recordsOfAction(db, actionId);
    expect((await outlining(db, records))(records).amount).toBe(900_00);
    const numbers = records.map(({fields}) => fields.receiptNo);
    expect(new Set(numbers)).toEqual(new Set(['MAIN-R00001']));
    expect(await totals()).toMatchObject({interest: 600_00, recovered: 300_00, cashIn: 900_00 - byCard});
  });

  test("is refused whole for too much, a loan named twice, or another customer's loan", async () => {
    const {lend, refusalOf, customerId, owner} = await openCounter();
    const stranger = await saveCustomer(owner, owner.shop.services.crypto.uuid(), {name: 'Uma', phone: '9000000002'});
    const first = {loanId: await lend(), amount: 6_000_00};
    const theirs = await lend(1_000_00, undefined, {customerId: stranger});
    for (const wrong of [{loanId: await lend(), amount: 10_000_01}, first, {loanId: theirs, amount: 1}]) {
      expect(await refusalOf(paySeveralLoans, {customerId, parts: [first, wrong]})).toBe('loansChanged');
    }
    expect(await refusalOf(paySeveralLoans, {customerId, parts: []})).toBe('loanCount');
  });
});

test('goods stay until every hold is lifted, while payments go on', async () => {
  const {lend, onDay, act, refusalOf, stateOf, db} = await openCounter();
  const loanId = await lend(10_000_00, [8_000_00, 8_000_00]);
  const hold = {loanId, authority: 'police', reference: 'FIR 12'};
  expect(await refusalOf(placeHold, {...hold, reference: ' '})).toBe('required');
  await act(placeHold, hold);
  await act(placeHold, {...hold, authority: 'court'});
  onDay(120);
  await act(takePayment, {loanId, amount: 100_00});

  const itemId = (await loanFile(db, loanId)).items[0].id;
  for (const holdId of (await stateOf(loanId)).holdIds) {
    for (const action of [releaseLoan, releaseItem, forfeitLoan]) {
      expect(await refusalOf(action, {loanId, itemId})).toBe('onHold');
    }
    await act(liftHold, {loanId, holdId, reason: 'Cleared'});
    expect(await refusalOf(liftHold, {loanId, holdId, reason: 'Cleared'})).toBe('alreadyLifted');
  }
  await act(releaseLoan, {loanId});
  expect(await refusalOf(placeHold, hold)).toBe('goodsGone');
});

test('a description, a packet and a lost ticket are recorded while the goods are in the shop', async () => {
  const {lend, act, refusalOf, db, branchId} = await openCounter();
  const loanId = await lend();
  const item = {loanId, itemId: (await loanFile(db, loanId)).items[0].id};
  const packet = {loanId, packetNo: 'P7', place: 'Tray 2'};
  expect(await refusalOf(correctItem, {...item, description: ' '})).toBe('required');
  await act(correctItem, {...item, description: ' Chain '});
  await act(correctItem, {...item, photoKey: 'new-photo'});
  await act(movePacket, packet);
  await act(movePacket, {...packet, packetNo: 'P9'});
  await act(reportLostTicket, {loanId});
  expect(await refusalOf(reportLostTicket, {loanId})).toBe('alreadyLost');

  expect((await loanFile(db, loanId)).items[0].fields).toMatchObject({description: 'Chain', photoKey: 'new-photo'});
  expect(await loansByNumber(db, 'P7', [branchId])).toEqual([]);
  expect(await loansByNumber(db, 'P9', [branchId])).toMatchObject([
    {loan: {place: 'Tray 2', state: {ticketLost: true}}},
  ]);
  await act(releaseLoan, {loanId});
  expect(await refusalOf(correctItem, {...item, description: 'Ring'})).toBe('goodsGone');
  expect(await refusalOf(movePacket, packet)).toBe('goodsGone');
});
