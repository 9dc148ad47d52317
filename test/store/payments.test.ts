import {randomUUID as uuid} from 'node:crypto';
import {saveCustomer} from '@/features/customers/actions';
import {ledgerLines} from '@/features/ledger/queries';
import {takePayment} from '@/features/loans/actions';
import {paymentsPage, paymentTotals} from '@/features/payments/queries';
import {createLoan} from '@/features/pledge/actions';
import {perform, workOnLoan} from '@/session';
import {EARLIEST_DAY} from '@/store';
import {testShops} from '../support/shop';

const openShop = testShops();
const PAGE = {offset: 0, limit: 50};

async function shopWithPayments() {
  const shop = await openShop();
  const {owner, goTo, branchId} = shop;
  const [loanId, clerk] = [uuid(), await shop.hire()];
  const customerId = await saveCustomer(owner, uuid(), {name: 'Ravi Menon', phone: '9000000001'});
  const items = [{description: 'Chain', appraisedValue: 20_000_00}];
  await createLoan(owner, uuid(), {id: loanId, customerId, principal: 10_000_00, items});
  goTo('2027-01-31');
  await takePayment(owner, uuid(), {loanId, amount: 200_00, method: 'cash'});
  goTo('2027-02-01');
  await takePayment(clerk, uuid(), {loanId, amount: 400_00, method: 'bank'});
  await takePayment(clerk, uuid(), {loanId, amount: 800_00, method: 'cash'});
  const undo = (targetId: string) =>
    perform(owner, uuid(), async work => (await workOnLoan(work, loanId)).add('void', {targetId, reason: 'Mistake'}));
  return {...shop, loanId, clerk, undo, all: {branchId, from: EARLIEST_DAY}};
}

test("a page that cuts a day in two still carries that day's whole total", async () => {
  const {db, all} = await shopWithPayments();
  expect(await paymentsPage(db, all, {offset: 1, limit: 2})).toMatchObject([
    {amount: 400_00, customerName: 'Ravi Menon', day: {date: '2027-02-01', total: 1_200_00}},
    {amount: 200_00, receiptNo: expect.stringContaining('MAIN-R00001'), day: {total: 200_00}},
  ]);
});

test('dates, method, person and branch narrow the list and its totals alike', async () => {
  const {db, all, clerk} = await shopWithPayments();
  for (const [narrowing, amounts] of [
    [{method: undefined}, [800_00, 400_00, 200_00]],
    [{to: '2027-01-31'}, [200_00]],
    [{from: '2027-02-01'}, [800_00, 400_00]],
    [{method: 'cash'}, [800_00, 200_00]],
    [{method: 'cash', staffId: clerk.staffId}, [800_00]],
    [{branchId: uuid()}, []],
  ]) {
    const filter = {...all, ...narrowing};
    expect((await paymentsPage(db, filter, PAGE)).map(row => row.amount)).toEqual(amounts);
    expect(await paymentTotals(db, filter)).toMatchObject({
      count: amounts.length,
      total: amounts.reduce((a, b) => a + b, 0),
    });
  }
});

test("yesterday's voided payment is marked and leaves the totals, and today's ledger has the opposite entry", async () => {
  const {db, all, branchId, loanId, undo} = await shopWithPayments();
  await undo((await paymentsPage(db, all, PAGE))[2].recordId);
  expect((await paymentsPage(db, all, PAGE))[2]).toMatchObject({voided: 1, day: {total: 0}});
  expect(await paymentTotals(db, all)).toEqual({count: 2, total: 1_200_00, cash: 800_00, bank: 400_00, card: 0});
  expect(await ledgerLines(db, branchId, '2027-01-31', PAGE)).toMatchObject([{amount: 200_00, voided: 1}]);
  expect((await ledgerLines(db, branchId, '2027-02-01', PAGE))[0]).toMatchObject({kind: 'void', amount: -200_00});

  await undo(loanId);
  expect(await paymentTotals(db, all)).toMatchObject({count: 0, total: 0});
  expect(await ledgerLines(db, branchId, '2027-01-01', PAGE)).toMatchObject([{kind: 'payout', voided: 1}]);
});
