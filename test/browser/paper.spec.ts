import {readPng} from '@/documents/escpos';
import {workOnLoan} from '@/session';
import {loanSummary, shopSettings} from '@/store';
import {expect, test} from '../support/browser';
import {missingFrom, readPdf, scanCode} from '../support/pdf';

test('a ticket prints on a Bluetooth printer after a retry, and its code opens the loan', async ({shop, openPhone}) => {
  const loanId = await shop.loan();
  const {provisionalNo} = (await loanSummary(shop.db, loanId))!;
  const phone = await openPhone();
  await phone.airplaneMode(true);

  await phone.tap('Scan');
  await expect(phone.field('Ticket or packet number')).toBeFocused();
  await phone.page.keyboard.type('OTHER-7\n');
  await expect(phone.text('No loan has the number OTHER-7')).toBeVisible();
  await phone.page.keyboard.type(`${provisionalNo}\n`);
  await phone.tap('Receipt');
  await phone.tap('More actions');
  await phone.row('Printer and paper').click();
  await phone.page.getByRole('radio', {name: 'Pretend printer'}).click();
  await expect(phone.page.getByRole('radio', {name: 'Pretend printer'})).toBeChecked();
  await phone.tap('Print a test page');
  expect(scanCode(readPng((await phone.lastFile('thermal')).bytes))).toBe('PLEDGEWELL-TEST');
  await phone.tap('Back');

  await phone.set({printerOn: false, outputs: []});
  await phone.tap('Print');
  await expect(phone.text(/The printer didn't answer/)).toBeVisible({timeout: 60_000});
  await expect(phone.text('DUPLICATE')).toBeHidden();
  await phone.set({printerOn: true});
  await phone.tap('Retry');
  const slip = readPng((await phone.lastFile('thermal')).bytes);
  expect([slip.width, scanCode(slip)]).toEqual([384, provisionalNo]);

  await test.step('the camera stops at a ticket that was reported lost', async () => {
    await shop.write(async work => (await workOnLoan(work, loanId)).add('lostTicket', {}));
    await phone.airplaneMode(false);
    await phone.tap('Done');
    await expect(phone.text(/ticket.*lost/i)).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Scan');
    await phone.page.waitForFunction(() => window.handset!.state().scan);
    await phone.page.evaluate(code => window.handset!.state().scan!(code), provisionalNo);
    await expect(phone.text(/ticket.*lost/i)).toBeVisible();
    await expect(phone.heading('Scan a ticket')).toBeVisible();
    await phone.row('Ravi Menon').click();
    await expect(phone.button('Receipt')).toBeVisible();
  });
});

test('the owner’s terms and wording reach the ticket and a batch of notices', async ({shop, openPhone}) => {
  await shop.settings({extras: ['auctions']});
  const late = [await shop.loan({startDate: '2026-08-04'}), await shop.loan({startDate: '2026-08-04'})];
  await shop.loan();
  const phone = await openPhone();
  await phone.airplaneMode(true);

  await phone.open('Settings');
  await phone.row('Pawn ticket').click();
  await phone.field(/^Licence number/).fill('PB/77');
  await phone.field(/^Your terms/).fill('No ticket, no goods.');
  await phone.page.getByRole('switch', {name: 'US disclosure'}).click();
  await phone.tap('Save');
  await phone.row('Messages and notices').click();
  await phone.row('Overdue notice').click();
  await phone.field('Text').fill('Pay {totl}');
  await phone.tap('Save');
  await expect(phone.text(/\{totl\} can't be filled in/)).toBeVisible();
  await phone.field('Text').fill('Pay {total} by ');
  await phone.tap('Last day to pay');
  await expect(phone.field('Text')).toHaveValue('Pay {total} by {lastDay}');
  await phone.tap('Save');
  await expect(phone.text('Your own words')).toBeVisible();
  await phone.tap('Back');

  await phone.open('Notices');
  await expect(phone.page.getByRole('checkbox', {name: 'Ravi Menon'})).toHaveCount(2);
  await phone.tap('Choose all');
  await phone.tap('Write 2 notices');
  await phone.tap('Print');
  const {pages} = await readPdf((await phone.lastFile('printed')).bytes);
  expect(pages.map(page => missingFrom(page, ['Pay ₹11,000.00 by 15 Jan 2027']))).toEqual([[], []]);
  await expect(phone.text(/^2 notices are recorded/)).toBeVisible();

  await phone.restart();
  await phone.find('MAIN-00003');
  await phone.tap('Receipt');
  for (const words of ['Licence no. PB/77', 'No ticket, no goods.', '24.00%']) {
    await expect(phone.text(words)).toBeVisible();
  }

  await phone.airplaneMode(false);
  await expect(async () => {
    await shop.device.sync();
    const loans = await Promise.all(late.map(id => loanSummary(shop.db, id)));
    expect(loans.map(loan => loan!.state.lastNoticeOn)).toEqual(['2027-01-01', '2027-01-01']);
    expect((await shopSettings(shop.db)).licenceNo).toBe('PB/77');
  }).toPass();
});
