import {releaseLoan} from '@/features/loans/actions';
import {loanFile} from '@/store';
import {expect, OWNER, test} from '../support/browser';
import {expectLine, expectReceipt, expectTexts, fromMenu, giveReason, openTab} from '../support/browser/counter';
import {expectBalances} from '../support/browser/ledger';

const item = (description: string, value: number) => ({description, appraisedValue: value * 100});

test('offline: one item goes home, a top-up is made and voided, interest is waived, and a second phone sees it all', async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.settings({extras: ['packets']});
  const items = [item('Necklace', 40_000), item('Bangle', 30_000), item('Rnig', 20_000)];
  const loanId = await shop.loan({principal: 60_000_00, items, packet: {packetNo: 'P7', place: 'Tray 2'}});
  await shop.loan({packet: {packetNo: 'P8'}});
  await world.passDays(45);
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.find('MAIN-00001');

  await fromMenu(phone, 'Top up');
  await expect(phone.field('More to lend')).toBeFocused();
  await phone.field('More to lend').fill('30,001');
  await phone.tap('Top up');
  await expectTexts(phone, 'The items cover only ₹30,000.00 more.');
  await phone.field('More to lend').fill('₹20,000.00');
  await expectLine(phone, 'To hand over', '₹18,200.00');
  await phone.button('Lend ₹20,000.00 more').dblclick();
  await expectReceipt(phone, '₹18,200.00', '₹80,000.00');

  await fromMenu(phone, 'Void the last entry');
  await expectTexts(phone, 'Top-up of ₹20,000.00', 'Payment of ₹1,800.00');
  await expectLine(phone, 'Principal', '₹60,000.00');
  await expectLine(phone, 'Cash in', '+₹18,200.00');
  await phone.tap('Void the entry');
  await expectTexts(phone, 'Fill this in.');
  await giveReason(phone, 'Meant for the other loan', 'Void the entry');
  await expectTexts(phone, '₹61,800.00');

  await fromMenu(phone, 'Release one item');
  await phone.page.getByRole('radio', {name: 'Bangle'}).click();
  await expectLine(phone, 'To collect now', '₹21,800.00');
  await expectTexts(phone, 'P7', 'Tray 2', /^₹40,000.00 of principal runs on/);
  await phone.field('Collected by').fill('Uma Menon');
  await phone.tap('Take ₹21,800.00 and release');
  await expectReceipt(phone, '₹21,800.00', 'Uma Menon', '₹40,000.00');

  await phone.tap('Correct Rnig');
  await phone.field('Description').fill('Ring');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap(/Gallery/);
  await (await choosing).setFiles({name: 'ring.png', mimeType: 'image/png', buffer: await phone.page.screenshot()});
  await expect(phone.button(/^Remove/)).toBeVisible();
  await phone.tap('Save');
  await expect(phone.button('Correct Ring')).toBeVisible();

  await fromMenu(phone, 'Change packet or place');
  await phone.field('Packet').fill('p8');
  await expectTexts(phone, 'MAIN-00002, from Ravi Menon, has this packet number too.');
  await phone.field('Packet').fill('P9');
  await phone.field('Kept in').fill('Tray 5');
  await phone.tap('Save');

  await fromMenu(phone, 'Ticket lost');
  await phone.field('Note').fill('Voter card seen');
  await phone.tap('Record the loss');
  await expectTexts(phone, 'The ticket was reported lost');

  await world.passDays(3);
  await fromMenu(phone, 'Waive interest');
  await expect(phone.field('Interest to waive')).toBeFocused();
  await phone.field('Interest to waive').fill('81');
  await giveReason(phone, 'Shop was shut', 'Waive interest');
  await expectTexts(phone, 'Only the interest due, ₹80.00, can be waived.');
  await phone.field('Interest to waive').fill('50');
  await expectLine(phone, 'Interest still due', '₹30.00');
  await phone.tap('Waive ₹50.00');
  await expectReceipt(phone, '₹50.00', '₹40,030.00');
  await phone.airplaneMode(false);

  const other = await openPhone();
  await other.find('MAIN-00001');
  await expectTexts(other, '₹40,030.00', 'The ticket was reported lost', 'Ring', 'P9', 'Tray 5');
  await openTab(other, 'History');
  await expectTexts(
    other,
    '₹50.00 of interest waived',
    'Ticket reported lost',
    'One item released',
    'Voided: Top-up of ₹20,000.00',
  );
  await fromMenu(other, 'Activity');
  await expectTexts(other, /Meant for the other loan/, /Rnig/, /Tray 5/, /Shop was shut/);
  await other.restart();
  await other.open('Ledger');
  await expectBalances(other, '₹51,800.00', '₹51,800.00');
  await other.open('Reports');
  await expectLine(other, 'Interest waived', '₹50.00');
  await shop.device.sync();
  expect((await loanFile(shop.db, loanId))!.items[2].fields.photoKey).not.toBeNull();
});

test('one payment over three loans has one receipt, and is voided as one, with approval', async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.loan({principal: 10_000_00, termMonths: 2});
  await shop.loan({principal: 5_000_00});
  await shop.loan({principal: 20_000_00, termMonths: 6});
  await shop.loan({principal: 1_000_00, termMonths: 12});
  await world.passDays(30);
  const phone = await openPhone({as: await shop.hire(), pairedTo: shop.branchId});
  await phone.airplaneMode(true);
  await phone.find('Ravi');
  await fromMenu(phone, 'Pay several loans');
  await expect(phone.field('Amount')).toHaveValue('720');
  const loan = (number: string) => phone.page.getByRole('checkbox', {name: number});
  await loan('MAIN-00004').click();
  await expect(phone.field('Amount')).toHaveValue('700');
  await phone.field('Amount').fill('35701');
  await phone.tap('Take payment');
  await expectTexts(phone, 'This is more than the ₹35,700.00 that settles the chosen loans.');
  await phone.field('Amount').fill('11700');
  await expect(loan('MAIN-00001')).toContainText('This settles the loan');
  await expect(loan('MAIN-00002')).toContainText('₹100.00 interest, ₹1,000.00 principal');
  await phone.tap('Take ₹11,700.00');
  await expectReceipt(phone, '₹11,700.00', /MAIN-00001/, /MAIN-00002/, /MAIN-00003/);

  await phone.row('MAIN-00002').click();
  await openTab(phone, 'History');
  await phone.tap('Actions for: Payment of ₹1,100.00');
  await phone.tap('Void this entry');
  await expectLine(phone, 'Cash out', '−₹11,700.00');
  await phone.tap('Void the entry');
  await expect(phone.field('Reason')).toBeInViewport();
  await giveReason(phone, 'Notes were fake', 'Void the entry');
  await expect(
    phone.page.getByRole('dialog', {name: 'Approval needed'}).getByLabel('PIN', {exact: true}),
  ).toBeFocused();
  await phone.page.keyboard.type(OWNER.pin);
  await expectTexts(phone, 'Voided: Payment of ₹1,100.00', /approved by Lakshmi Rao/);
  await phone.row('₹100.00 interest').click();
  await expectReceipt(phone, 'VOID');
  await phone.airplaneMode(false);

  const other = await openPhone();
  await other.open('Ledger');
  await expectTexts(other, '+₹10,200.00', '−₹10,200.00', '−₹400.00');
  await expectBalances(other, '₹64,000.00', '₹64,000.00');
});

test('a wrong loan is voided and entered again, and a wrong release is undone', async ({shop, world, openPhone}) => {
  const loanId = await shop.loan();
  await world.passDays(30);
  await shop.act(releaseLoan, {loanId, method: 'cash'});
  await shop.loan({principal: 8_000_00, items: [item('Anklet', 9_000)]});
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.find('MAIN-00002');
  await phone.tap('More actions');
  await expect(phone.page.getByRole('dialog')).not.toContainText(/hold|notice|packet or place/);
  await phone.tap('Void this loan');
  await expectLine(phone, 'Cash in', '+₹8,000.00');
  await giveReason(phone, 'It was 3,000', 'Void the loan');
  await expectTexts(phone, 'New loan');
  await phone.tap('Next');
  await expect(phone.field('Principal')).toHaveValue('8,000');
  await phone.field('Principal').fill('3000');
  await phone.tap(/^Lend/);
  await expectReceipt(phone, /Anklet/, '₹3,000.00', /MAIN-00003/);

  await phone.restart();
  await phone.airplaneMode(true);
  await phone.find('MAIN-00001');
  await fromMenu(phone, 'Void the last entry');
  await expectLine(phone, 'Status', 'Active');
  await giveReason(phone, 'Wrong Ravi', 'Void the entry');
  await expect(phone.button('Take payment')).toBeVisible();
  await phone.airplaneMode(false);

  const other = await openPhone();
  await other.open('Ledger');
  await expectBalances(other, '₹90,000.00', '₹87,000.00');
  await other.open('Home');
  await other.find('MAIN-00002');
  await expectTexts(other, 'VOID', 'Entered by mistake, voided on 31 Jan 2027');
  await fromMenu(other, 'Enter it again');
  await expect(other.field('Description')).toHaveValue('Anklet');
});
