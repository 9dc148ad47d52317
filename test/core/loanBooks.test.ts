import {NO_FIGURES, totalOf} from '@core/ledger';
import {forfeitBar, interestDueOn, replayLoan} from '@core/loans';
import {day, eventId, history, LOAN} from '../support/histories';

const replay = (...parts) => replayLoan(history(...parts));
const cashOf = ({movements}) => movements.filter(one => one.method).map(one => [one.date, one.method, one.amount]);
const anomaliesOf = ({state}) => state.anomalies.map(({kind, amount}) => [kind, amount]);
const settle = ['payment', 30, {amount: 10200_00}];

test('a waiver is not revenue, and never more than is due', () => {
  const {state, movements} = replay({ratePct: 4.27}, [
    ['waiver', 30, {amount: 27_00}],
    ['payment', 30, {amount: 10400_00}],
  ]);
  expect(totalOf(movements)).toMatchObject({interest: 400_00, waived: 27_00});
  expect(state.standing).toBe('paid');
  expect(totalOf(replay({}, [['waiver', 30, {amount: 900_00}]]).movements)).toMatchObject({
    waived: 200_00,
    recovered: 0,
  });
});

test('a fee is not interest', () => {
  const {movements} = replay({fee: 50_00, scheme: {firstMonthInAdvance: true}});
  expect(movements.map(one => one.amount)).toEqual([-10000_00, 200_00, 50_00]);
  expect(totalOf(movements)).toMatchObject({lent: 10000_00, interest: 200_00, fees: 50_00});
});

test('a top-up with its interest netted', () => {
  const result = replay({principal: 50000_00}, [
    ['payment', 45, {amount: 1500_00}],
    ['topUp', 45, {amount: 20000_00}],
  ]);
  expect(result.movements.map(one => one.amount)).toEqual([-50000_00, 1500_00, -20000_00]);
  expect(result.state).toMatchObject({principal: 70000_00, carried: 0});
});

test('an old loan is brought in, and moves cash only on its payout date', () => {
  expect(cashOf(replay({isOldEntry: true}))).toEqual([]);
  const booked = replay({isOldEntry: true, payoutDate: day(9)});
  expect(cashOf(booked)).toEqual([[day(9), 'cash', -10000_00]]);
  expect(totalOf(booked.movements)).toMatchObject({broughtIn: 10000_00, lent: 0, opened: 1});
});

test.each([
  [80000_00, 'customer', {owed: 15500_00, saleResult: 0}],
  [80000_00, 'shop', {owed: 0, saleResult: 15500_00}],
  [60000_00, 'customer', {owed: 0, saleResult: -4500_00}],
])('goods sold for %i, any surplus to the %s', (amount, surplusTo, result) => {
  const sale = ['sale', 500, {targetId: eventId(0), amount, costs: 500_00, surplusTo}];
  const sold = replay({principal: 50000_00}, [['forfeit', 420], sale, sale]);
  expect(totalOf(sold.movements)).toMatchObject({...result, forfeited: 50000_00, saleInterest: 14000_00, interest: 0});
  expect(sold.state).toMatchObject({standing: 'sold', owedToCustomer: result.owed});
  expect(anomaliesOf(sold)).toEqual([['secondSettlement', amount]]);
  expect(cashOf(sold).map(([, , moved]) => moved)).toEqual([-50000_00, amount, -500_00, amount, -500_00]);
});

describe('a void', () => {
  test('leaves its target in the ledger, and reverses it once, on its own day', () => {
    const undo = ['void', 31, {targetId: eventId(0)}];
    const result = replay({}, [['payment', 30, {amount: 200_00, method: 'card'}], undo, undo]);
    expect(cashOf(result).slice(1)).toEqual([
      [day(30), 'card', 200_00],
      [day(31), 'card', -200_00],
    ]);
    expect(totalOf(result.movements).interest).toBe(0);
    expect(result.steps[0]).toMatchObject({voidedBy: eventId(1), figures: {interestPart: 200_00}});
    expect(anomaliesOf(result)).toEqual([['secondSettlement', 0]]);
  });

  test('books the new split of later payments on its own day', () => {
    const pay = on => ['payment', on, {amount: 500_00}];
    const {movements} = replay({}, [pay(30), pay(60), ['void', 70, {targetId: eventId(0)}]]);
    const on = count => totalOf(movements.filter(one => one.date === day(count)));
    expect(on(60)).toMatchObject({interest: 194_00, recovered: 306_00});
    expect(on(70)).toMatchObject({interest: 6_00, recovered: -506_00});
  });

  test('of a loan takes its events with it', () => {
    const {state, movements, steps} = replay({fee: 50_00}, [
      ['payment', 30, {amount: 500_00}],
      ['void', 45, {targetId: LOAN}],
    ]);
    expect(state).toMatchObject({standing: 'void', principal: 0, closedOn: day(45), anomalies: []});
    expect(interestDueOn(state, day(45))).toBe(0);
    expect(totalOf(movements)).toEqual(NO_FIGURES);
    expect(steps.map(step => step.voidedBy)).toEqual([eventId(1), null]);
  });

  test('of a release opens the loan again', () => {
    expect(replay({}, [settle, ['release', 30], ['void', 31, {targetId: eventId(1)}]]).state.standing).toBe('paid');
  });
});

describe('phones that could not see each other', () => {
  const refund = ['refund', 32, {targetId: eventId(2), amount: 10200_00}];

  test('release twice: the second payment is owed back, and is not revenue', () => {
    const twice = [settle, ['release', 30], settle, ['release', 30]];
    expect(anomaliesOf(replay({}, twice))).toEqual([
      ['secondClose', 0],
      ['overpaid', 10200_00],
    ]);
    const refunded = replay({}, [...twice, refund, refund]);
    expect(anomaliesOf(refunded)).toEqual([
      ['secondClose', 0],
      ['secondSettlement', 10200_00],
    ]);
    expect(totalOf(refunded.movements)).toMatchObject({interest: 200_00, owed: 0, opened: 0});
  });

  test('refund twice: both leave the drawer, until either is voided', () => {
    const twice = [settle, ['release', 30], settle, refund, refund];
    const drawerAfter = events => cashOf(replay({}, events)).reduce((total, [, , moved]) => total + moved, 0);
    expect(drawerAfter(twice)).toBe(200_00 - 10200_00);
    for (const mistake of [3, 4]) {
      const mended = [...twice, ['void', 33, {targetId: eventId(mistake), reason: 'Twice'}]];
      expect(drawerAfter(mended)).toBe(200_00);
      expect(anomaliesOf(replay({}, mended))).toEqual([]);
    }
  });

  test.each([
    ['a top-up before a release', [['topUp', 30, {amount: 700_00}], settle, ['release', 30]], 'closedShort', 700_00],
    ['a top-up after a release', [settle, ['release', 30], ['topUp', 31, {amount: 700_00}]], 'closedShort', 700_00],
    [
      'a payment after a forfeit',
      [
        ['forfeit', 100],
        ['payment', 101, {amount: 5_00}],
      ],
      'overpaid',
      5_00,
    ],
    ['a payment after a void', [['void', 1, {targetId: LOAN}], settle], 'overpaid', 10200_00],
    ['a forfeit after the settlement', [settle, ['forfeit', 100]], 'forfeitNotDue', 0],
  ])('%s leaves the loan closed, for the owner to see', (_, events, kind, amount) => {
    const result = replay({}, events);
    expect(result.state.closedOn).not.toBeNull();
    expect(anomaliesOf(result)).toEqual([[kind, amount]]);
  });
});

test('a forfeit waits for the due date, a lifted hold and the notice period', () => {
  const settings = {graceDays: 5, noticeDays: 14, extras: ['auctions']};
  const bar = (events, on) => forfeitBar(replay({}, events).state, day(on), settings);
  const notice = ['notice', 100];
  expect(bar([], 95)).toEqual({reason: 'notOverdue'});
  expect(bar([], 96)).toEqual({reason: 'noticeNeeded'});
  expect(bar([notice], 113)).toEqual({reason: 'noticeRunning', allowedFrom: day(114)});
  expect(bar([notice, ['hold', 101]], 114)).toEqual({reason: 'onHold'});
  expect(bar([notice, ['hold', 101], ['holdLift', 102, {targetId: eventId(1)}]], 114)).toBeNull();
  expect(bar([notice, ['renewal', 101, {dueDate: day(180)}]], 300)).toEqual({reason: 'noticeNeeded'});
});
