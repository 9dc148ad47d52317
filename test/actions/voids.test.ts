import {forfeitLoans, sellGoods} from '@/features/auctions/actions';
import {paySeveralLoans, placeHold, releaseItem, topUpLoan, voidEntry, voidLoan} from '@/features/events/actions';
import {outcomeOfVoiding} from '@/features/events/voiding';
import {releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {refundCredit} from '@/features/sync/actions';
import {loanFile, loanSummary, openLoanTotals} from '@/store';
import {testCounters} from '../support/counter';
import {day} from '../support/histories';

const openCounter = testCounters();

test("voiding yesterday's interest payment leaves no revenue, and the opposite entry today", async () => {
  const {lend, onDay, act, entryOf, totals, figuresOf, refusalOf} = await openCounter();
  const loanId = await lend();
  onDay(30);
  const entry = await entryOf(await act(takePayment, {loanId, amount: 200_00}));
  onDay(31);
  expect(await refusalOf(voidEntry, {...entry, reason: '  '})).toBe('required');
  const voiding = await act(voidEntry, entry);

  expect(await totals(30, 30)).toMatchObject({interest: 200_00, cashIn: 200_00});
  expect(await totals(31, 31)).toMatchObject({interest: -200_00, cashOut: 200_00});
  expect(await figuresOf(loanId)).toMatchObject({interestDue: 206_67});
  expect(await refusalOf(voidEntry, entry)).toBe('alreadyVoid');
  expect(await refusalOf(voidEntry, await entryOf(voiding))).toBe('alreadyVoid');
});

test('the interest of a voided 45-day-old loan, and of a voided top-up, leaves every total', async () => {
  const {lend, onDay, act, entryOf, totals, db, branchId} = await openCounter();
  const [wrong, toppedUp] = [await lend(), await lend()];
  const topUp = await entryOf(await act(topUpLoan, {loanId: toppedUp, amount: 5_000_00}));
  onDay(30);
  await act(takePayment, {loanId: wrong, amount: 200_00, method: 'bank'});
  onDay(45);
  const {reversals} = outcomeOfVoiding(await loanFile(db, wrong), [wrong], day(45));
  expect(reversals).toMatchObject([
    {method: 'cash', amount: 10_000_00},
    {method: 'bank', amount: -200_00},
  ]);
  await act(voidLoan, {loanId: wrong, reason: 'Entered twice'});
  await act(voidEntry, topUp);

  expect(await openLoanTotals(db, [branchId], day(45), 0)).toMatchObject({
    active: 1,
    principal: 10_000_00,
    interestDue: 300_00,
  });
  expect(await openLoanTotals(db, [branchId], day(100), 0)).toMatchObject({overdue: 1});
  expect(await totals(0, 45)).toMatchObject({lent: 10_000_00, interest: 0});
  expect(await totals()).toMatchObject({cashIn: 15_000_00, cashOut: 0});
});

test('a receipt is voided whole, on every loan and every phone', async () => {
  const {lend, onDay, act, entryOf, figuresOf, stateOf, customerId, device, addDevice} = await openCounter();
  const [first, second, twin] = [await lend(), await lend(), await lend()];
  onDay(30);
  const parts = [first, second].map(loanId => ({loanId, amount: 500_00}));
  const spread = await entryOf(await act(paySeveralLoans, {customerId, parts}));
  onDay(60);
  await act(voidEntry, await entryOf(await act(renewLoan, {loanId: first, interest: 'lend', ratePct: 3}), 'payment'));
  await act(voidEntry, spread);

  expect(await figuresOf(first)).toEqual(await figuresOf(twin));
  expect(await figuresOf(second)).toEqual(await figuresOf(twin));
  await device.sync();
  const other = await addDevice();
  await other.sync();
  expect((await loanSummary(other.shop.store.db, second)).state).toEqual(await stateOf(second));
});

test('only the owner undoes a release, and what led up to it waits for that', async () => {
  const {lend, onDay, act, entryOf, figuresOf, refusalOf, hire, owner} = await openCounter();
  const clerk = await hire({permissions: {void: true}});
  const loanId = await lend();
  onDay(30);
  const payment = await entryOf(await act(takePayment, {loanId, amount: 500_00}));
  const release = await entryOf(await act(releaseLoan, {loanId}), 'payment');
  expect(await refusalOf(voidEntry, payment)).toBe('releaseFirst');
  expect(await refusalOf(voidLoan, payment)).toBe('releaseFirst');
  expect(await refusalOf(voidEntry, release, clerk)).toBe('notAllowed');

  await act(voidEntry, release, {...clerk, approvedBy: owner.staffId});
  await act(voidEntry, payment, clerk);
  expect(await figuresOf(loanId)).toMatchObject({status: 'active', settlement: 10_200_00});
});

test('a refund, a sale and a forfeit are undone from the last, and the rest of the batch stays forfeited', async () => {
  const {lend, onDay, act, entryOf, figuresOf, refusalOf, totals} = await openCounter();
  const loanIds = [await lend(), await lend()];
  onDay(120);
  const forfeit = await entryOf(await act(forfeitLoans, {loanIds}));
  const {loanId} = forfeit;
  const sale = await entryOf(await act(sellGoods, {loanId, amount: 11_000_00}));
  const refund = await entryOf(await act(refundCredit, {loanId, targetId: sale.eventId, agreed: 200_00}));
  expect(await refusalOf(voidEntry, sale)).toBe('refundFirst');
  await act(voidEntry, refund);
  expect(await refusalOf(voidEntry, forfeit)).toBe('saleFirst');
  await act(voidEntry, sale);
  await act(voidEntry, forfeit);

  expect(await figuresOf(loanId)).toMatchObject({status: 'overdue', settlement: 10_800_00});
  expect(await totals()).toMatchObject({forfeited: 10_000_00, owed: 0, cashIn: 11_200_00, cashOut: 11_200_00});
});

test('of one payment entered on two phones, the spare can be voided after the release', async () => {
  const {lend, onDay, act, entryOf, stateOf, device, addDevice, shiftOn} = await openCounter();
  const loanId = await lend();
  await device.sync();
  const other = await addDevice();
  await other.sync();
  onDay(30);
  await act(releaseLoan, {loanId}, shiftOn(other));
  const spare = await entryOf(await act(takePayment, {loanId, amount: 200_00}));
  await other.sync();
  await device.sync();
  expect(await stateOf(loanId)).toMatchObject({owedToCustomer: 200_00});
  await act(voidEntry, spare);
  expect(await stateOf(loanId)).toMatchObject({standing: 'released', owedToCustomer: 0, anomalies: []});
});

test('a loan is not voided while it is held, after an item has left, or twice', async () => {
  const {lend, act, entryOf, refusalOf, hire, db} = await openCounter();
  const loanId = await lend(10_000_00, [8_000_00, 8_000_00]);
  const hold = await entryOf(await act(placeHold, {loanId, authority: 'court', reference: 'OS 4'}));
  expect(await refusalOf(voidLoan, hold)).toBe('heldLoan');
  expect(await refusalOf(voidEntry, hold, await hire({permissions: {void: true}}))).toBe('notAllowed');
  await act(voidEntry, hold);

  const gone = await entryOf(await act(releaseItem, {loanId, itemId: (await loanFile(db, loanId)).items[0].id}));
  expect(await refusalOf(voidLoan, gone)).toBe('itemReleaseFirst');
  await act(voidEntry, gone);
  await act(voidLoan, gone);
  expect(await refusalOf(voidLoan, gone)).toBe('alreadyVoid');
});
