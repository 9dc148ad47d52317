import {read, utils} from '@e965/xlsx';
import {releaseLoan, takePayment} from '@/features/loans/actions';
import {recordsOfType} from '@/store';
import {expect, test, type Phone} from '../support/browser';
import {choose, pickDay} from '../support/browser/ledger';
import {missingFrom, readPdf} from '../support/pdf';

const expectFigure = (phone: Phone, label: string, value: string) =>
  expect(
    phone.page
      .getByText(label + value, {exact: true})
      .filter({visible: true})
      .first(),
  ).toBeVisible();

async function openBook(phone: Phone, title: string) {
  await phone.open('Reports');
  await choose(phone, 'Books');
  await phone.row(title).click();
}

test('offline, the report follows its range and branch, and is saved as a PDF and a spreadsheet', async ({
  shop,
  world,
  openPhone,
}) => {
  const branchId = await shop.branch();
  const loanId = await shop.loan({termMonths: 1});
  await world.passDays(30);
  await shop.act(takePayment, {loanId, amount: 500_00, method: 'cash'});
  await shop.loan({principal: 4000_00}, {branchId});
  await world.passDays(10);
  const phone = await openPhone();
  await phone.airplaneMode(true);

  await phone.open('Reports');
  await expectFigure(phone, 'Revenue (interest collected)', '₹0.00');
  await expectFigure(phone, 'Overdue loans', '1');
  await choose(phone, 'Last month');
  await expectFigure(phone, 'Revenue (interest collected)', '₹200.00');
  await expectFigure(phone, 'Principal lent', '₹10,000.00');
  await expectFigure(phone, 'Overdue loans', '0');
  await expect(phone.page.getByRole('img', {name: 'Revenue: 31 Jan ₹200.00'})).toBeVisible();
  await choose(phone, 'All branches');
  await expectFigure(phone, 'Principal lent', '₹14,000.00');
  await expect(phone.row('Ravi Menon')).toContainText('2 loans');
  await phone.tap('PDF');
  const {text} = await readPdf((await phone.lastFile()).bytes);
  expect(missingFrom(text, ['All branches', '(interest collected) ₹200.00', 'Out at the end ₹13,700.00'])).toEqual([]);

  await choose(phone, 'Books');
  await expect(phone.row('Exceptions')).toBeVisible();
  await expect(phone.row(/Metal held|Debt near|Safe audit/)).toBeHidden();
  await phone.row('Loans outstanding').click();
  await pickDay(phone, /^As on/, '2027-01-16');
  await expect(phone.text('₹10,100.00')).toBeVisible();
  await phone.tap('Save as Excel');
  await expect.poll(async () => (await phone.lastFile()).name).toMatch(/\.xlsx$/);
  const [row] = utils.sheet_to_json(read((await phone.lastFile()).bytes).Sheets['Loans outstanding']);
  expect(row).toMatchObject({Customer: 'Ravi Menon', Principal: 10_000, 'Interest due': 100});

  for (const [book, shown] of [
    ['Income and expenses', '₹200.00'],
    ['Cash book', '₹90,500.00'],
    ['Ageing', '₹9,764.67'],
    ['Branches and staff', '₹13,700.00'],
  ]) {
    await phone.tap('Back');
    await phone.row(book).click();
    await expect(phone.text(shown)).toBeVisible();
  }
});

test("staff see only their branch, a revealed ID is logged, and another phone's work arrives by itself", async ({
  shop,
  openPhone,
}) => {
  const customerId = await shop.customer({idType: 'Passport', idNumber: 'Z12345678'});
  await shop.loan({customerId});
  await shop.loan({customerId, principal: 4000_00}, {branchId: await shop.branch()});
  const clerk = await shop.hire();
  const barred = await shop.hire({name: 'Bina Roy', permissions: {reports: false}});
  const phone = await openPhone({as: clerk});

  await phone.open('Reports');
  await expectFigure(phone, 'Principal lent', '₹10,000.00');
  await expect(phone.text(/All branches|Market Road/)).toBeHidden();
  await choose(phone, 'Books');
  await expect(phone.row('Police list')).toBeVisible();
  await expect(phone.row('Exceptions')).toBeHidden();
  await phone.row('Police list').click();
  await expect(phone.text(/•••• 5678/)).toBeVisible();
  await expect(phone.text(/₹4,000.00|Z1234/)).toBeHidden();

  await phone.page.getByRole('switch', {name: /^Show ID numbers/}).click();
  await expect(phone.text(/Z12345678/)).toBeVisible();
  const revealedBy = async () => {
    await shop.device.sync();
    return (await recordsOfType(shop.db, 'incident')).find(({fields}) => fields.kind === 'idRevealed')?.staffId;
  };
  await expect.poll(revealedBy).toBe(clerk.staffId);
  await choose(phone, '3 months');
  await expect(phone.text(/•••• 5678/)).toBeVisible();

  await shop.loan({customerId, principal: 2500_00});
  await expect(phone.text('₹12,500.00')).toBeVisible();

  await phone.tap('Back');
  await phone.open('Lock');
  await phone.unlock(barred);
  await phone.tap('Open menu');
  await expect(phone.button('Ledger')).toBeVisible();
  await expect(phone.button('Reports')).toBeHidden();
});

test('a safe audit outlasts a restart, is finished offline, and its report reaches a second phone', async ({
  shop,
  openPhone,
}) => {
  await shop.settings({extras: ['safeAudit', 'packets']});
  const inPacket = (packetNo: string) => shop.loan({packet: {packetNo, place: 'Tray 1'}});
  await shop.act(releaseLoan, {loanId: await inPacket('P1'), method: 'cash'});
  for (const packetNo of ['P2', 'P3', 'P4']) {
    await inPacket(packetNo);
  }
  const phone = await openPhone();
  await openBook(phone, 'Safe audit');
  await expect(phone.text('0 of 3 found')).toBeVisible();
  await phone.page.evaluate(() => window.handset!.state().scan!('MAIN-00002'));
  await expect(phone.text('MAIN-00002 found')).toBeVisible();
  await phone.field('Loan or packet number').fill('p1');
  await phone.page.keyboard.press('Enter');
  await expect(phone.text('MAIN-00001 should not be in this safe')).toBeVisible();

  await phone.restart();
  await phone.airplaneMode(true);
  await openBook(phone, 'Safe audit');
  await choose(phone, 'Tick');
  await expect(phone.page.getByRole('checkbox', {name: /Packet P2/})).toBeChecked();
  await phone.page.getByRole('checkbox', {name: /Packet P3/}).click();
  await expect(phone.text('2 of 3 found')).toBeVisible();
  await phone.tap('Finish audit');
  await phone.tap('Save audit');
  await expect(phone.text('MAIN-00004')).toBeVisible();
  await phone.airplaneMode(false);

  const second = await openPhone({pairedTo: shop.branchId});
  await openBook(second, 'Safe audit');
  await choose(second, 'Past audits');
  await second.row('2 differences').click();
  await second.tap('Save as PDF');
  const {text} = await readPdf((await second.lastFile()).bytes);
  expect(text).toMatch(/Missing.*MAIN-00004.*Should not be there.*MAIN-00001/);
});
