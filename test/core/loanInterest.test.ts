import {
  billFor,
  figuresOn,
  interestDueOn,
  interestWorking,
  itemReleaseBill,
  itemShares,
  oldLoanPayoutDate,
  quote,
  renewedDueDate,
  replayLoan,
  roundingWaiver,
  settlementBill,
  spanOf,
} from '@core/loans';
import {day, history, itemId} from '../support/histories';

const stateOf = (...parts) => replayLoan(history(...parts)).state;

test('interest is exact, and rounds once, half up', () => {
  expect(interestDueOn(stateOf(), day(30))).toBe(200_00);
  expect(interestDueOn(stateOf({principal: 1005_00, ratePct: 1.5}), day(2))).toBe(1_01);
});

test('a part-payment lowers the debt by exactly itself, and moves the paid-up-to date by whole days', () => {
  const state = stateOf({}, [['payment', 30, {amount: 50_00}]]);
  expect(figuresOn(state, day(30))).toMatchObject({interestDue: 150_00, interestPaidUntil: day(7)});
});

test('500 against 200 of interest takes 300 off the principal', () => {
  const pay = amount => ['payment', 30, {amount}];
  expect(stateOf({}, [pay(500_00)])).toMatchObject({principal: 9700_00, interestPaidUntil: day(30)});
  expect(stateOf({principal: 10100_00}, [pay(2_00), pay(500_00)]).principal).toBe(9800_00);
});

test.each([
  ['daily30', 426_67, {months: 0, days: 64}],
  ['daily365', 420_82, {days: 64, yearly: true}],
  ['monthsThenDays', 433_33, {months: 2, days: 5}],
  ['halfMonths', 500_00, {months: 2, days: 15}],
  ['startedMonths', 600_00, {months: 3, days: 0}],
  ['startedBlocks', 466_67, {months: 0, days: 70}],
])('%s from 10 January to 15 March', (counting, interest, span) => {
  const replay = replayLoan(history({startDate: '2027-01-10', scheme: {counting}}));
  const {due, charges} = interestWorking(replay, '2027-03-15');
  expect(due).toBe(interest);
  expect(spanOf(charges[0].ticks, counting)).toMatchObject(span);
});

test('minimum days', () => {
  const state = stateOf({principal: 100_00, ratePct: 20, scheme: {minimumDays: 30}});
  expect([3, 40].map(count => interestDueOn(state, day(count)))).toEqual([20_00, 26_67]);
});

test('a first month and a fee come off the payout, and the whole principal is owed', () => {
  const made = history({fee: 50_00, scheme: {firstMonthInAdvance: true}});
  const {state, payout, atDueDate} = quote(made.loan.fields);
  expect(payout).toEqual({principal: 10000_00, advance: 200_00, fee: 50_00, handedOver: 9750_00});
  expect(figuresOn(state, day(30))).toMatchObject({settlement: 10000_00, interestPaidUntil: day(30)});
  expect(atDueDate.total).toBe(10400_00);
  expect(replayLoan(made).state).toEqual(state);
});

describe('rate steps', () => {
  const scheme = {rateSteps: [{afterDays: 180, ratePct: 2.5}]};

  test('a step is a fixing on its day', () => expect(interestDueOn(stateOf({scheme}), day(240))).toBe(1700_00));

  test('a renewal restarts them', () => {
    const state = stateOf({scheme}, [['renewal', 240, {dueDate: day(330)}]]);
    expect(interestDueOn(state, day(480))).toBe(3400_00);
  });

  test('one from the due date follows a renewal', () => {
    const late = {scheme: {rateSteps: [{ratePct: 3}]}};
    expect(interestDueOn(stateOf(late), day(120))).toBe(900_00);
    expect(interestDueOn(stateOf(late, [['renewal', 80, {dueDate: day(181)}]]), day(120))).toBe(800_00);
  });

  test('one that passed before an old loan was paid up to only sets the rate', () => {
    expect(interestDueOn(stateOf({scheme, interestPaidUntil: day(210)}), day(240))).toBe(250_00);
  });

  test('a part-payment pays the oldest days first', () => {
    const paying = amount => stateOf({scheme}, [['payment', 240, {amount}]]).interestPaidUntil;
    expect([200_00, 1200_00, 1450_00].map(paying)).toEqual([day(30), day(180), day(210)]);
  });
});

test('new money inside a charged month owes for the days left in it', () => {
  const state = stateOf({scheme: {counting: 'startedMonths'}}, [['topUp', '2027-01-17', {amount: 3000_00}]]);
  expect(interestDueOn(state, '2027-02-01')).toBe(230_00);
});

describe('renewal', () => {
  test('keeps the day of the month after February', () => {
    const state = stateOf({startDate: '2027-01-31', termMonths: 1});
    expect(state.dueDate).toBe('2027-02-28');
    expect(renewedDueDate(state, '2027-02-28')).toBe('2027-03-31');
  });

  test('of a loan a whole term late runs from today', () => {
    expect(renewedDueDate(stateOf(), '2027-07-01')).toBe('2027-10-01');
  });

  test('on two phones extends the loan once, and a new rate runs from its day', () => {
    const renewal = ['renewal', 90, {dueDate: '2027-07-01', ratePct: 3}];
    const state = stateOf({}, [renewal, renewal]);
    expect(figuresOn(state, day(120))).toMatchObject({dueDate: '2027-07-01', interestDue: 900_00});
  });
});

test('a loan is overdue only after its grace days, and a paid one never is', () => {
  expect(figuresOn(stateOf(), day(90), 0)).toMatchObject({status: 'active', inGrace: false});
  expect(figuresOn(stateOf(), day(97), 7)).toMatchObject({status: 'active', inGrace: true});
  expect(figuresOn(stateOf(), day(98), 7).status).toBe('overdue');
  expect(figuresOn(stateOf({}, [['payment', 30, {amount: 10200_00}]]), day(400)).status).toBe('paid');
});

test('shares follow value or are equal, and shrink with the principal', () => {
  const sharesOf = (terms, events, values) => {
    const pledge = history(terms, events, values);
    return itemShares(pledge, replayLoan(pledge).state, day(30)).map(share => share.principal);
  };
  const values = [6000_00, 3000_00];
  expect(sharesOf({principal: 6000_00}, [], values)).toEqual([4000_00, 2000_00]);
  expect(sharesOf({principal: 6000_00}, [['payment', 0, {amount: 3000_00}]], values)).toEqual([2000_00, 1000_00]);
  expect(sharesOf({principal: 100_00, splitMode: 'equal'}, [], [...values, 1])).toEqual([33_33, 33_33, 33_34]);
});

describe('releasing one item', () => {
  const values = [40000_00, 30000_00, 20000_00];

  test('costs all the interest and its share', () => {
    const pledge = history({principal: 60000_00}, [], values);
    expect(itemReleaseBill(pledge, replayLoan(pledge).state, day(45), itemId(1)).total).toBe(21800_00);
    const events = [
      ['payment', 45, {amount: 21800_00}],
      ['itemRelease', 45, {itemId: itemId(1)}],
    ];
    const shares = itemShares(pledge, stateOf({principal: 60000_00}, events), day(45));
    expect(shares.map(share => share.principal)).toEqual([26666_67, 13333_33]);
  });

  test('costs more if what stays would not cover the rest', () => {
    const pledge = history({principal: 90000_00, splitMode: 'equal'}, [], values);
    expect(itemReleaseBill(pledge, replayLoan(pledge).state, day(0), itemId(0)).total).toBe(40000_00);
  });
});

test('rounding down forgives interest, never principal', () => {
  const state = stateOf({principal: 10004_00, scheme: {roundDownTo: 10}});
  expect(settlementBill(state, day(64))).toMatchObject({interest: 426_84, rounding: 84, total: 10430_00});
  expect(billFor(state, day(64))).toMatchObject({rounding: 6_84, total: 420_00});
  expect([10430_00, 420_00, 400_00].map(paid => roundingWaiver(state, day(64), paid))).toEqual([84, 6_84, 0]);
  expect(settlementBill(state, day(0)).total).toBe(10004_00);
});

test('an old loan pays out in the ledger only if it began after the ledger did', () => {
  const entry = {firstLedgerDay: day(10), today: day(50), byOwner: true};
  expect(oldLoanPayoutDate({...entry, startDate: day(9)})).toBeNull();
  expect(oldLoanPayoutDate({...entry, startDate: day(10)})).toBe(day(10));
  expect(oldLoanPayoutDate({...entry, startDate: day(10), byOwner: false})).toBe(day(50));
});

test('what a wrong clock dated too late counts on the day it reached the server', () => {
  const state = stateOf({startDate: day(365), countsOn: day(0)}, [
    ['payment', 395, {amount: 500_00, countsOn: day(30)}],
  ]);
  expect(state).toMatchObject({principal: 9700_00, dueDate: day(90), lastEventOn: day(30)});
});
