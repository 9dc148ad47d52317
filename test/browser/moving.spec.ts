import {readFileSync} from 'node:fs';
import {unzipSync} from 'fflate';
import {openRegister} from '@core/register';
import {takePayment} from '@/features/loans/actions';
import {bigRegister} from '../support/bigRegister';
import {expect, FIRST_DAY, test, type Phone} from '../support/browser';
import {foundShop} from '../support/browser/world';
import {exportAndUnzip} from '../support/importing';
import {csv} from '../support/registers';

async function choose(phone: Phone, bytes: Uint8Array, {name = 'register.csv', button = 'Choose a file'} = {}) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes)});
}
const tick = (phone: Phone, name: string) => phone.page.getByRole('radio', {name, exact: true}).click();

test('an untidy register comes in offline, and a loan found by its old number takes a payment', async ({openPhone}) => {
  const register = readFileSync('test/cases/register-untidy.csv');
  const [phone, second] = [await openPhone(), await openPhone()];
  await phone.airplaneMode(true);
  await phone.open('Loans');
  await phone.tap('Import a register');
  await choose(phone, csv('%PDF-1.7'), {name: 'register.pdf'});
  await expect(phone.text(/This file is a PDF/)).toBeVisible();
  // Any sooner, and the tap counts as the second half of a double tap.
  await phone.page.waitForTimeout(700);
  await choose(phone, register);
  await expect(phone.row('Loan Amt')).toContainText('Loan amount');
  await phone.tap('Next');
  await expect(phone.text('₹1,97,250.50')).toBeVisible();
  // 12,033.33 + 19,875.00 + 2,211.40 + 340.00
  await expect(phone.text('₹34,459.73')).toBeVisible();
  await phone.tap('Import 4 loans');
  await expect(phone.text('Import finished')).toBeVisible();
  await phone.tap('Done');

  await phone.find('a104', 'A-104');
  await phone.tap('Take payment');
  await phone.tap('Take ₹340.00');
  await expect(phone.text(/^Payment receipt$/i)).toBeVisible();
  await phone.airplaneMode(false);
  await expect(second.text(/₹1,00,340/)).toBeVisible();
  await second.open('Loans');
  await expect(second.row('MAIN-00004 (A-104)')).toContainText('Ravi Menon');

  await second.open('Settings');
  await second.row('Import a register').click();
  await second.row('4 loans · 3 customers').click();
  await expect(second.text(/no longer be undone, because loan MAIN-00004/)).toBeVisible();
  await second.tap('Close');
  await choose(second, register);
  await second.tap('Next');
  await expect(second.text('Nothing new to add')).toBeVisible();
  await expect(second.button(/^Import \d/)).toHaveCount(0);
});

test('columns are corrected, doubts answered and problem rows saved, and the import is undone', async ({openPhone}) => {
  const phone = await openPhone({viewport: {width: 320, height: 640}, colorScheme: 'dark'});
  await phone.open('Customers');
  await phone.tap('Import a register');
  await phone.row('Save a blank template').click();
  expect(openRegister((await phone.lastFile()).bytes).sheets.map(({name}) => name)).toEqual(['Loans', 'Customers']);

  await choose(
    phone,
    csv('Ticket #;Date;Who;Amount;Rate', '7;02/12/2026;Asha Rao;5000;24', '8;03/12/2026;Lata Das;five;24'),
  );
  await expect(phone.text('Tap the column that holds “Customer name”.')).toBeVisible();
  await phone.row('Who').click();
  await tick(phone, 'Customer name');
  await phone.tap('Next');
  await tick(phone, 'Day first (31/01)');
  await expect(phone.button('Next')).toBeDisabled();
  await tick(phone, 'A year');
  await phone.tap('Next');
  await expect(phone.text('₹100.00')).toBeVisible();
  await expect(phone.text('Row 3 · Amount')).toBeVisible();
  await phone.tap('Save problem rows');
  await expect.poll(async () => (await phone.lastFile()).name).toBe('Pledgewell-rows-to-correct.xlsx');
  expect(openRegister((await phone.lastFile()).bytes).sheets[0].rows[1].slice(2)).toEqual([
    '8',
    '2026-12-03',
    'Lata Das',
    'five',
    '24',
  ]);

  await phone.tap('Import 1 loan');
  await phone.tap('All imports');
  await phone.row('1 loan · 1 customer').click();
  await phone.tap('Undo this import');
  await expect(phone.text('Undone')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('No customers yet')).toBeVisible();
});

test('an import that was cut off is finished, behind the lock if need be', async ({shop, world, openPhone}) => {
  const {bytes} = bigRegister(800, FIRST_DAY);
  const phone = await openPhone();
  async function preview(button?: string) {
    await phone.open('Settings');
    await phone.row('Import a register').click();
    await choose(phone, bytes, {button});
    await phone.tap('Next');
  }
  await preview();
  await phone.tap('Import 800 loans');
  await phone.tap('Stop');
  await expect(phone.text('Stopped part-way')).toBeVisible();
  await phone.restart();

  await preview('Finish import');
  await phone.tap('Finish import');
  await world.wait(6 * 60_000);
  await expect(phone.heading('Who is at the counter?')).toBeVisible();
  const loansElsewhere = async () => {
    await shop.device.sync();
    return (await shop.db.selectFrom('loans').select('id').execute()).length;
  };
  await expect.poll(loansElsewhere, {timeout: 90_000}).toBe(800);
  await phone.unlock();
  await expect(phone.text('Import finished')).toBeVisible();
});

test('another business’s export moves in with its branches, and goes out again the same', async ({
  world,
  openPhone,
}) => {
  const old = await foundShop(world);
  const loanId = await old.loan();
  await old.loan({principal: 5000_00}, {branchId: await old.branch()});
  await world.passDays(30);
  await old.act(takePayment, {loanId, amount: 50_00, method: 'cash'});
  const books = (await exportAndUnzip(old.owner, world.today())).entries['books.xlsx'];
  await old.device.close();

  const phone = await openPhone();
  await phone.open('Settings');
  await phone.row('Import a register').click();
  await choose(phone, books, {name: 'books.xlsx'});
  await phone.row(/Customers.*rows/).click();
  await expect(phone.text('This reads as a customer list')).toBeVisible();
  await phone.tap('Back');
  await phone.row(/Loans.*rows/).click();
  await phone.tap('Next');
  await expect(phone.text('₹15,000.00')).toBeVisible();
  await expect(phone.text('₹250.00')).toBeVisible();
  await expect(phone.field('Loans of “Market Road” go to').locator('option:checked')).toHaveText(
    'A new branch, code MARK',
  );
  await phone.tap('Import 2 loans');
  await phone.tap('Done');

  await phone.row('Export everything').click();
  await phone.tap('Export');
  await expect(phone.text('Saved to Downloads')).toBeVisible();
  const archive = unzipSync((await phone.lastFile()).bytes);
  expect(Object.keys(archive)).toEqual(['books.xlsx', 'records.json', 'earlier-versions.json']);
  const withoutNumbers = (bytes: Uint8Array) =>
    openRegister(bytes).sheets[0].rows.map(row => [...row.slice(1, 4), ...row.slice(5, 43)]);
  expect(withoutNumbers(archive['books.xlsx'])).toEqual(withoutNumbers(books));
  await phone.tap('Back');
  await phone.row('Activity').click();
  await expect(phone.row(/exported/i)).toBeVisible();
});
