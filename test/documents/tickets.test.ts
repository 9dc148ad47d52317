import {labelDocument} from '@/features/paper/documents/label';
import {dealingOf} from '@/parts/paper/queries';
import {maskId} from '@/lib/maskId';
import {loanFile, loansByNumber} from '@/store';
import {scanPdf} from '../support/pdf';
import {expectAll, openPaperShop} from './shop';

let shop: Awaited<ReturnType<typeof openPaperShop>>;
beforeAll(async () => {
  shop = await openPaperShop();
});
afterAll(() => shop.close());

test('a ticket printed offline gains its confirmed number, and its code still finds the loan', async () => {
  const {actionId, loanId} = await shop.lend();
  const offline = await shop.receipt(actionId);
  const code = await scanPdf(offline.bytes);
  expect(offline.text).toContain(`${code} Provisional number`);

  await shop.device.sync();
  expect((await shop.receipt(actionId)).text).toContain(`MAIN-00001 Provisional no. ${code}`);
  expect(await loansByNumber(shop.db, code, [shop.shift.branchId])).toMatchObject([{loan: {id: loanId}}]);
});

test('a ticket states the shop, the goods, the amount and the cost to redeem, and masks the ID', async () => {
  const {actionId} = await shop.lend({
    customer: {idType: 'Aadhaar', idNumber: '4321 8765 1234'},
    items: [{weightG: 12.5, stoneWeightG: 0.3, purity: '22K'}],
  });
  const {text} = await shop.receipt(actionId);
  expectAll(
    text,
    'Kaveri Bankers',
    'Licence no. PB/77',
    'Ravi Menon',
    '•••• 1234',
    '22K · 12.5 g · net 12.2 g',
    'Served by Meera Nair',
  );
  expectAll(text, 'Amount lent ₹10,000.00', '2% a month', 'Due date 16 Aug 2027', 'To redeem on that date ₹10,613.33');
  expect(text).toMatch(/ten thousand/i);
  expect(text).not.toMatch(/4321|8765|DUPLICATE|VOID|FINANCE/);
});

test('a short ID number is at most half shown', () => {
  expect(['', 'A', 'AB12', 'ABCDE1234F'].map(maskId)).toEqual(['', '••••', '•••• 12', '•••• 234F']);
});

test('the US disclosure counts a fee and advance interest as finance charge', async () => {
  await shop.configure({usDisclosure: true});
  const scheme = {counting: 'startedMonths', firstMonthInAdvance: true};
  const {text} = await shop.receipt((await shop.lend({terms: {scheme, fee: 50_00}})).actionId);
  await shop.configure({usDisclosure: false});
  expectAll(text, 'Paid out (Cash) ₹9,750.00', 'Amount financed ₹9,750.00', 'FINANCE CHARGE ₹650.00');
  expectAll(text, 'Total of payments ₹10,400.00', 'RATE 26.67%', 'A month that has begun is charged in full');
});

test.each(['roll58', 'roll80'])('thirty long items fit one length of %s', async size => {
  const items = Array.from({length: 30}, (_, at) => ({
    description: `Necklace${at}x with red stones and a broken clasp`,
    weightG: 10.1,
  }));
  const {pages, text} = await shop.receipt((await shop.lend({items})).actionId, {size});
  expect(pages).toHaveLength(1);
  expect(text.match(/Necklace\d+x/g)).toHaveLength(30);
  expect(text).toContain('30 items · 303 g ₹6,00,000.00');
});

test('a packet label is one page with the ticket’s code, however long the name', async () => {
  const file = await loanFile(shop.db, (await shop.lend()).loanId);
  const label = await shop.pdfOf(labelDocument(await shop.stationery(), file, 'Venkata '.repeat(20)), 'label');
  expect(label).toMatchObject({widthMm: 60, heightMm: 40, pages: [expect.stringContaining('₹10,000.00')]});
  expect(await scanPdf(label.bytes)).toBe(file.loan.fields.provisionalNo);
});

test('a voided loan’s ticket says VOID', async () => {
  const {actionId, loanId} = await shop.lend();
  await shop.deal(['void', {loanId, targetId: loanId, reason: 'Wrong customer'}]);
  expect((await shop.receipt(actionId)).text).toContain('VOID');
});

test('another branch’s ticket does not open', async () => {
  expect(await dealingOf(shop.db, (await shop.lend()).actionId, ['another-branch'])).toBeNull();
});
