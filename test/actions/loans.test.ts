import {randomUUID as newId} from 'node:crypto';
import {figuresOn} from '@core/loans';
import {forfeitLoan, releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {loanCounts, loansPage} from '@/features/loans/queries';
import {NeedsApproval, perform, workOnLoan} from '@/session';
import {loanDetail, loanFile, loanSummary} from '@/store';
import {day} from '../support/histories';
import {testShops} from '../support/shop';

const openShop = testShops();

async function lend(shift, terms = {}) {
  const loanId = newId();
  await perform(shift, newId(), async work => {
    const provisionalNo = await work.number('loanNo');
    const customerId = work.put('customer', {name: 'Ravi Menon', contactPhone: '9000000001'}).id;
    const usual = {principal: 10000_00, ratePct: 2, startDate: work.today, termMonths: 3, splitMode: 'value'};
    work.put('loan', {branchId: work.branch.id, customerId, provisionalNo, ...usual, ...terms}, loanId);
    work.put('item', {loanId, description: 'Chain', category: 'Gold', appraisedValue: 11000_00});
  });
  return loanId;
}

/** A shop with one loan of 10,000 at 2%, `age` days after it was made. */
async function counter({age = 30, terms = {}, ...options} = {}) {
  const shop = await openShop(options);
  const loanId = await lend(shop.owner, terms);
  shop.goTo(day(age));
  return Object.assign(shop, {
    loanId,
    act: (action, input = {}, shift = shop.owner) => action(shift, newId(), {loanId, method: 'cash', ...input}),
    add: (type, fields) =>
      perform(shop.owner, newId(), async work => (await workOnLoan(work, loanId)).add(type, fields)),
    state: async (db = shop.db) => (await loanSummary(db, loanId)).state,
    events: async () => {
      const madeAt = ({fields}) => fields.paidAt ?? fields.madeAt;
      const {events} = await loanFile(shop.db, loanId);
      return events.sort((a, b) => madeAt(a).localeCompare(madeAt(b))).map(({type, fields}) => ({type, ...fields}));
    },
  });
}

const refusal = (reason, more = {}) => ({key: `loans.refusal.${reason}`, ...more});

describe('taking a payment', () => {
  test('keeps the figures of its receipt, and saves once however often it is sent', async () => {
    const {owner, loanId, events} = await counter();
    const actionId = newId();
    await Promise.all([1, 2, 3].map(() => takePayment(owner, actionId, {loanId, amount: 500_00, method: 'cash'})));
    expect(await events()).toMatchObject([
      {date: day(30), printed: {interestPart: 200_00, principalPart: 300_00, principal: 9700_00, interestDue: 0}},
    ]);
  });

  test('by two methods is one receipt', async () => {
    const {act, events, device} = await counter();
    await act(takePayment, {amount: 500_00, second: {method: 'card', amount: 350_00}});
    await device.sync();
    expect(await events()).toMatchObject([
      {amount: 150_00, method: 'cash', receiptNo: 'MAIN-R00001'},
      {amount: 350_00, method: 'card', receiptNo: 'MAIN-R00001', printed: {interestPart: 50_00, principal: 9700_00}},
    ]);
  });

  test('refuses an impossible one at its field, and writes nothing', async () => {
    const {act, events} = await counter();
    const refused = (input, why) => expect(act(takePayment, {amount: 500_00, ...input})).rejects.toMatchObject(why);
    await refused({amount: 10200_01}, refusal('overSettlement', {field: 'amount'}));
    for (const amount of [0, -5, 1.5, NaN]) {
      await refused({amount}, {field: 'amount'});
    }
    await refused({second: {method: 'card', amount: 500_00}}, {field: 'secondAmount'});
    await refused({second: {method: 'cash', amount: 1_00}}, {field: 'secondMethod'});
    await refused({loanId: newId()}, refusal('notFound'));
    expect(await events()).toEqual([]);
  });

  test('of the whole settlement leaves the goods awaiting collection', async () => {
    const {act, state, goTo, events} = await counter();
    await act(takePayment, {amount: 10200_00});
    goTo(day(200));
    await expect(act(takePayment, {amount: 1})).rejects.toMatchObject(refusal('nothingOwed'));
    await expect(act(forfeitLoan)).rejects.toMatchObject(refusal('notOverdue'));
    await act(releaseLoan, {agreed: 0});
    expect(await state()).toMatchObject({standing: 'released', anomalies: []});
    expect((await events()).map(event => event.type)).toEqual(['payment', 'release']);
  });

  test('falls on the day of the branch', async () => {
    const {owner, act, server, events} = await counter();
    await perform(owner, newId(), work => work.edit(work.branch, {timeZone: 'Asia/Kolkata'}));
    server.clock.set(Date.parse(`${day(30)}T20:00:00Z`));
    await act(takePayment, {amount: 5_00});
    expect(await events()).toMatchObject([{date: day(31)}]);
  });

  test('never goes before what a faster clock has already recorded', async () => {
    const {act, goTo, state} = await counter({age: 31});
    await act(takePayment, {amount: 206_67});
    goTo(day(30));
    await act(releaseLoan, {agreed: 10000_00});
    expect(await state()).toMatchObject({standing: 'released', closedOn: day(31), anomalies: []});
  });
});

describe('releasing', () => {
  test('takes the settlement, records who came, and is final', async () => {
    const {act, events} = await counter();
    await act(releaseLoan, {collectedBy: 'Meera Menon'});
    expect(await events()).toMatchObject([{amount: 10200_00}, {type: 'release', collectedBy: 'Meera Menon'}]);
    for (const action of [releaseLoan, renewLoan, takePayment, forfeitLoan]) {
      await expect(act(action, {amount: 1})).rejects.toMatchObject(refusal('loanClosed'));
    }
  });

  test('stops if the amount has changed since the customer was told', async () => {
    const {act} = await counter({age: 31});
    await expect(act(releaseLoan, {agreed: 10200_00})).rejects.toMatchObject({values: {amount: 10206_67}});
  });

  test('with a waiver needs a reason and the right to waive', async () => {
    const {act, hire, owner, events} = await counter();
    const clerk = await hire();
    const waiver = {waive: 27_00, waiverReason: 'Old customer'};
    await expect(act(releaseLoan, {...waiver, waiverReason: ' '})).rejects.toMatchObject({field: 'waiverReason'});
    await expect(act(releaseLoan, {...waiver, waive: 200_01})).rejects.toMatchObject({field: 'waive'});
    await expect(act(releaseLoan, waiver, clerk)).rejects.toBeInstanceOf(NeedsApproval);
    await act(releaseLoan, waiver, {...clerk, approvedBy: owner.staffId});
    expect(await events()).toMatchObject([{type: 'waiver', amount: 27_00}, {amount: 10173_00}, {type: 'release'}]);
  });

  test('rounds down without asking anyone', async () => {
    const {act, hire, events} = await counter({age: 64, terms: {scheme: {roundDownTo: 10}}});
    await act(releaseLoan, {}, await hire());
    expect(await events()).toMatchObject([{amount: 6_67, rounding: true}, {amount: 10420_00}, {type: 'release'}]);
  });

  test('on two offline phones keeps both payments, and owes one back', async () => {
    const {act, device, addDevice, shiftOn, state} = await counter();
    await device.sync();
    const other = await addDevice();
    await act(releaseLoan);
    await act(releaseLoan, {}, shiftOn(other));
    for (const phone of [device, other, device]) {
      await phone.sync();
    }
    expect(await state()).toMatchObject({standing: 'released', owedToCustomer: 10200_00});
    expect(await state(other.shop.store.db)).toEqual(await state());
  });
});

test('a hold blocks release and forfeit, but not a payment', async () => {
  const {act, add, state} = await counter({age: 120});
  await add('hold', {authority: 'police', reference: 'Case 7'});
  await expect(act(releaseLoan)).rejects.toMatchObject(refusal('onHold'));
  await expect(act(forfeitLoan)).rejects.toMatchObject(refusal('onHold'));
  await act(takePayment, {amount: 900_00});
  expect((await state()).principal).toBe(9900_00);
});

test('a loan that a newer release has added to takes no action', async () => {
  const {act, add} = await counter();
  await add('lostTicket', {replacementFee: 50_00});
  await expect(act(takePayment, {amount: 5_00})).rejects.toMatchObject(refusal('needsUpdate'));
});

describe('renewing', () => {
  test.each([
    ['pay', {principal: 10000_00, interestDue: 300_00}],
    ['owe', {principal: 10000_00, interestDue: 1100_00}],
    ['lend', {principal: 10800_00, interestDue: 324_00}],
  ])('an overdue loan at a new rate, with the interest to %s', async (interest, monthLater) => {
    const {act, state} = await counter({age: 120});
    await act(renewLoan, {interest, ratePct: 3});
    expect(figuresOn(await state(), day(150))).toMatchObject({...monthLater, status: 'active', dueDate: '2027-07-01'});
  });

  test('a month lent on 31 January, on 28 February, runs to 31 March, and only once', async () => {
    const {act, state} = await counter({day: '2027-01-31', age: 58, terms: {termMonths: 1}});
    const input = {interest: 'owe', agreedDueDate: '2027-03-31'};
    await act(renewLoan, input);
    await expect(act(renewLoan, input)).rejects.toMatchObject(refusal('dueDateChanged'));
    expect((await state()).dueDate).toBe('2027-03-31');
  });

  test('keeps to the rate cap, the right to change rates and the value of the items', async () => {
    const {act, hire, state} = await counter({age: 180, settings: {rateCapPct: 2.5}});
    const clerk = await hire({permissions: {changeRate: false}});
    await expect(act(renewLoan, {interest: 'pay', ratePct: 3})).rejects.toMatchObject(refusal('overRateCap'));
    await expect(act(renewLoan, {interest: 'lend'})).rejects.toMatchObject(refusal('overValue'));
    await expect(act(renewLoan, {interest: 'pay', ratePct: 1}, clerk)).rejects.toBeInstanceOf(NeedsApproval);
    await act(renewLoan, {interest: 'pay', ratePct: 2}, clerk);
    expect((await state()).interestPaidUntil).toBe(day(180));
  });
});

test('only the owner forfeits, and only after the grace days', async () => {
  const {act, hire, goTo, state} = await counter({age: 95, settings: {graceDays: 5}});
  await expect(act(forfeitLoan)).rejects.toMatchObject(refusal('notOverdue'));
  goTo(day(96));
  await expect(act(forfeitLoan, {}, await hire())).rejects.toBeInstanceOf(NeedsApproval);
  await act(forfeitLoan);
  expect(await state()).toMatchObject({standing: 'forfeited', closing: {principal: 10000_00, interest: 640_00}});
});

test('the list counts, filters, sorts and pages one branch', async () => {
  const shop = await counter({age: 100});
  const {owner, db, branchId, loanId: late} = shop;
  const soon = await lend(owner, {startDate: day(15), principal: 10500_00});
  const gone = await lend(owner);
  await shop.act(releaseLoan, {loanId: gone});
  const scope = {branchId, today: day(100), graceDays: 0};
  const ids = async (filter, order, page = {offset: 0, limit: 9}) =>
    (await loansPage(db, scope, filter, order, page)).map(loan => loan.id);

  expect(Object.fromEntries(await loanCounts(db, scope))).toMatchObject({
    open: 2,
    overdue: 1,
    dueSoon: 1,
    released: 1,
    all: 3,
  });
  expect(await ids('overdue', 'newest')).toEqual([late]);
  expect(await ids('all', 'newest')).toEqual([gone, soon, late]);
  expect(await ids('all', 'largest', {offset: 1, limit: 1})).toEqual([late]);
  expect(await loanDetail(db, late, [newId()])).toBeNull();
});
