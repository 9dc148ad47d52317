import {dealingMessage} from '@/features/paper/documents/dealing';
import {dealingOf} from '@/parts/paper/queries';
import {loanFile, recordsOfAction} from '@/store';
import {expectAll, openPaperShop} from './shop';

let shop: Awaited<ReturnType<typeof openPaperShop>>;
beforeAll(async () => {
  shop = await openPaperShop();
});
afterAll(() => shop.close());

const receiptFor = async (...events) => (await shop.receipt(await shop.deal(...events))).text;
const recordOf = async (actionId: string) => (await recordsOfAction(shop.db, actionId))[0].id;

test('a reprint keeps the figures first printed, though an earlier payment has since arrived', async () => {
  const {loanId} = await shop.lend();
  const actionId = await shop.deal(['payment', {loanId, amount: 500_00}]);
  const earlier = {loanId, amount: 3_000_00, method: 'cash', date: '2027-06-01', provisionalNo: 'MAIN-R00001-ZZ'};
  await shop.act(work => work.put('payment', {...earlier, paidAt: work.now()}));
  const {text} = await shop.receipt(actionId, {duplicate: true});
  expectAll(
    text,
    'DUPLICATE',
    'Received (Cash) ₹500.00',
    'Interest paid ₹200.00',
    'Principal paid ₹300.00',
    'Balance ₹9,700.00',
  );
});

test('one receipt covers two loans and two methods', async () => {
  const {loanId, customerId} = await shop.lend();
  const other = await shop.lend({terms: {customerId, principal: 5_000_00}});
  const text = await receiptFor(
    ['payment', {loanId, amount: 200_00}],
    ['payment', {loanId: other.loanId, amount: 1_100_00, method: 'bank'}],
  );
  expectAll(text, 'Received (Cash ₹200.00, Bank ₹1,100.00) ₹1,300.00', 'Balance ₹10,000.00', 'Balance ₹4,000.00');
});

test('a release shows the waiver, the goods returned and who took them', async () => {
  const {loanId} = await shop.lend();
  const text = await receiptFor(
    ['waiver', {loanId, amount: 50_00}],
    ['payment', {loanId, amount: 10_150_00}],
    ['release', {loanId, collectedBy: 'Asha Menon'}],
  );
  expectAll(text, 'Release receipt', '₹10,150.00', 'Interest paid ₹150.00', 'Interest waived ₹50.00', 'Balance ₹0.00');
  expectAll(text, 'Items returned', 'Gold chain', 'Collected by Asha Menon');
});

test('a renewal names the new due date and rate', async () => {
  const {loanId} = await shop.lend();
  const text = await receiptFor(
    ['payment', {loanId, amount: 200_00}],
    ['renewal', {loanId, dueDate: '2027-11-16', ratePct: 1.5}],
  );
  expectAll(text, 'Renewal receipt', 'New due date 16 Nov 2027', 'New rate 1.5% a month');
});

test('a top-up with the interest kept back shows what crossed the counter', async () => {
  const {loanId} = await shop.lend();
  const text = await receiptFor(['payment', {loanId, amount: 200_00}], ['topUp', {loanId, amount: 5_000_00}]);
  expectAll(text, 'Paid out (Cash) ₹4,800.00', 'Added to the loan ₹5,000.00', 'Balance ₹15,000.00');
});

test('an item’s release lists what left and what stayed at that time', async () => {
  const {loanId} = await shop.lend({items: [{description: 'Ring'}, {description: 'Bangle'}]});
  const [ring, bangle] = (await loanFile(shop.db, loanId)).items;
  const actionId = await shop.deal(['payment', {loanId, amount: 5_200_00}], ['itemRelease', {loanId, itemId: ring.id}]);
  await shop.deal(['itemRelease', {loanId, itemId: bangle.id}]);
  expect((await shop.receipt(actionId)).text).toMatch(/Items returned 1 Ring.*Items in pledge 1 Bangle/);
});

test('a sale shows its surplus and not the customer, and the refund is paid out', async () => {
  const {loanId} = await shop.lend({terms: {startDate: '2027-01-16'}});
  const forfeit = await recordOf(await shop.deal(['forfeit', {loanId}]));
  const sale = await shop.deal([
    'sale',
    {loanId, targetId: forfeit, amount: 15_000_00, costs: 500_00, buyer: 'Anil Traders'},
  ]);
  const {text} = await shop.receipt(sale);
  expectAll(text, 'Sale receipt', 'Anil Traders', 'Interest owed ₹1,000.00', 'Surplus for the customer ₹3,500.00');
  expect(text).not.toContain('Ravi');
  expectAll(
    await receiptFor(['refund', {loanId, targetId: await recordOf(sale), amount: 3_500_00}]),
    'Refund receipt',
    'Paid out (Cash) ₹3,500.00',
  );
});

test('a voided payment keeps its number and figures under VOID, and its void opens it', async () => {
  const {loanId} = await shop.lend();
  const payment = await shop.deal(['payment', {loanId, amount: 500_00}]);
  const text = await receiptFor(['void', {loanId, targetId: await recordOf(payment), reason: 'Wrong loan'}]);
  expectAll(text, 'VOID', 'MAIN-R000', 'Balance ₹9,700.00');
  expect((await shop.receipt(payment)).text).toBe(text);
});

test('the message gives the main figures and nothing of the ID', async () => {
  const {loanId} = await shop.lend({customer: {idNumber: '432187651234'}});
  const dealing = await dealingOf(shop.db, await shop.deal(['payment', {loanId, amount: 500_00}]), [
    shop.shift.branchId,
  ]);
  expect(dealingMessage(await shop.stationery(), dealing).replace(/MAIN-\S+/g, '#')).toBe(
    'Dear Ravi Menon,\nPayment receipt #\nReceived (Cash): ₹500.00\nLoan #\nBalance: ₹9,700.00\nDue date: 16 Aug 2027\nThank you. Kaveri Bankers',
  );
});
