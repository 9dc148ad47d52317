import {forfeitLoans, recordNotice, sellGoods} from '@/features/auctions/actions';
import {readyToForfeit, stockPage, stockTotals} from '@/features/auctions/queries';
import {placeHold} from '@/features/events/actions';
import {takePayment} from '@/features/loans/actions';
import {testCounters} from '../support/counter';
import {day} from '../support/histories';

const openCounter = testCounters();
const WITH_NOTICE = {extras: ['auctions'], noticeDays: 14};

test('the notice period runs from the day on the notice, and changes no figure', async () => {
  const {lend, onDay, act, refusalOf, figuresOf, db, branchId} = await openCounter(WITH_NOTICE);
  const loanId = await lend();
  const notice = {loanId, kind: 'auction'};
  expect(await refusalOf(recordNotice, notice)).toBe('notOverdue');
  onDay(110);
  await act(takePayment, {loanId, amount: 900_00});
  const figures = await figuresOf(loanId);
  for (const date of [day(90), day(111), '2027-04-1']) {
    expect(await refusalOf(recordNotice, {...notice, date})).toBe('noticeDay');
  }
  expect(await refusalOf(recordNotice, {...notice, lastDay: day(109)})).toBe('lastDay');
  await act(recordNotice, {...notice, date: day(100)});

  expect(await figuresOf(loanId)).toEqual(figures);
  expect(await readyToForfeit(db, branchId, day(113))).toEqual([]);
  expect(await readyToForfeit(db, branchId, day(114))).toEqual([loanId]);
});

test('a later notice does not take back the time that an earlier one gave', async () => {
  const {lend, onDay, act, db, branchId} = await openCounter(WITH_NOTICE);
  const loanId = await lend();
  onDay(100);
  await act(recordNotice, {loanId, kind: 'overdue', lastDay: day(160)});
  await act(recordNotice, {loanId, kind: 'auction'});
  expect(await readyToForfeit(db, branchId, day(160))).toEqual([]);
  expect(await readyToForfeit(db, branchId, day(161))).toEqual([loanId]);
});

test('a batch forfeits all or nothing, and names each loan that stands in its way', async () => {
  const {lend, onDay, act, refusalOf, totals} = await openCounter(WITH_NOTICE);
  const loanIds = [
    await lend(),
    await lend(),
    await lend(),
    await lend(),
    await lend(1_000_00, undefined, {termMonths: 12}),
  ];
  const [ready, held, recent] = loanIds;
  onDay(120);
  for (const loanId of [ready, held, recent]) {
    await act(recordNotice, {loanId, kind: 'auction', date: day(loanId === recent ? 119 : 100)});
  }
  await act(placeHold, {loanId: held, authority: 'police', reference: 'FIR 12'});

  expect(await refusalOf(forfeitLoans, {loanIds})).toBe('barred');
  const {text} = await act(forfeitLoans, {loanIds}).catch(error => error);
  expect(text).toMatch(/00002.*hold\n.*00003.*14 May 2027\n.*00004.*No notice yet\n.*00005.*Not overdue$/);
  await act(forfeitLoans, {loanIds: [ready, ready]});
  expect(await totals()).toMatchObject({forfeited: 10_000_00, opened: -1});
});

test.each([
  [80_000_00, 'customer', {owed: 15_500_00, saleResult: 0}],
  [80_000_00, 'shop', {owed: 0, saleResult: 15_500_00}],
  [60_000_00, 'customer', {owed: 0, saleResult: -4_500_00}],
])(
  '50,000 with 14,000 of interest and 500 of costs, sold for %i with any surplus to the %s',
  async (amount, surplusTo, result) => {
    const {lend, onDay, act, refusalOf, totals, db, branchId} = await openCounter({surplusTo});
    const loanId = await lend(50_000_00);
    const sale = {loanId, amount, costs: 500_00};
    onDay(420);
    expect(await refusalOf(sellGoods, sale)).toBe('notForfeited');
    await act(forfeitLoans, {loanIds: [loanId]});
    onDay(450);
    expect(await stockPage(db, branchId, 'inStock', {offset: 0, limit: 5})).toMatchObject([
      {items: ['Item 1'], figure: 64_000_00},
    ]);
    expect(await refusalOf(sellGoods, {...sale, costs: amount + 1})).toBe('costs');
    await act(sellGoods, sale);

    expect(await totals()).toMatchObject({...result, interest: 0, cashIn: amount, cashOut: 500_00});
    expect(Object.fromEntries(await stockTotals(db, branchId))).toMatchObject({
      inStock: {count: 0},
      sold: {count: 1, amount},
      surplusOwed: {amount: result.owed},
    });
    expect(await refusalOf(sellGoods, sale)).toBe('sold');
  },
);

test('a hold on forfeited goods stops their sale', async () => {
  const {lend, onDay, act, refusalOf} = await openCounter();
  const loanId = await lend();
  onDay(120);
  await act(forfeitLoans, {loanIds: [loanId]});
  await act(placeHold, {loanId, authority: 'court', reference: 'OS 4'});
  expect(await refusalOf(sellGoods, {loanId, amount: 12_000_00})).toBe('onHold');
});
