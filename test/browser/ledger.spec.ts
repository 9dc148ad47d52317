import {addEntry} from '@/features/ledger/actions';
import {takePayment} from '@/features/loans/actions';
import {expect, FIRST_DAY, OWNER, test} from '../support/browser';
import {choose, expectBalances, pickDay} from '../support/browser/ledger';

test('a day that opens with 5,000, lends 2,000 and takes 500 closes with 3,500, and so opens the next', async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.write(work => work.edit(work.branch, {openingCashFirstDay: 5_000_00}));
  const loanId = await shop.loan({principal: 2_000_00});
  await shop.act(takePayment, {loanId, amount: 500_00, method: 'cash'});
  const phone = await openPhone();
  await phone.open('Ledger');
  await expectBalances(phone, '₹5,000.00', '₹3,500.00');

  await shop.act(takePayment, {loanId, amount: 300_00, method: 'bank'});
  await expect(phone.row('+₹300.00')).toContainText('Bank');
  await expect(phone.text('Bank, not in the drawer')).toBeVisible();
  await expectBalances(phone, '₹5,000.00', '₹3,500.00');

  await phone.row('+₹500.00').click();
  await expect(phone.text(/MAIN-R00001/)).toBeVisible();
  await phone.tap('Back');
  await phone.row('−₹2,000.00').click();
  await expect(phone.button(/Take payment/)).toBeVisible();
  await phone.tap('Back');

  await world.passDays(1);
  await expect(phone.text('Today, 2 Jan 2027')).toBeVisible();
  await expect(phone.text('No entries on this day')).toBeVisible();
  await expectBalances(phone, '₹3,500.00', '₹3,500.00');
});

test("the owner's offline edit of a past day carries forward, on a second phone too", async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.act(addEntry, {direction: 'out', amount: 900_00, reason: 'Electricity'});
  await shop.act(addEntry, {direction: 'out', amount: 50_00, reason: 'Entered twice'});
  await world.passDays(3);
  const [phone, second] = [await openPhone(), await openPhone({pairedTo: shop.branchId})];
  await second.open('Ledger');
  await phone.open('Ledger');
  await phone.airplaneMode(true);

  await pickDay(phone, /^Choose a date/, FIRST_DAY);
  await expect(phone.button('Previous day')).toBeDisabled();
  await phone.row('Electricity').click();
  await phone.field('Amount').fill('₹1,900.00');
  await phone.tap('Save ₹1,900.00 out');
  await phone.row('Entered twice').click();
  await phone.tap('More actions');
  await phone.row('Remove entry').click();
  await phone.page
    .getByRole('dialog', {name: 'Remove this entry?'})
    .getByRole('button', {name: 'Remove entry'})
    .click();
  await expectBalances(phone, '₹1,00,000.00', '₹98,100.00');
  await expect(phone.heading('Removed, and not counted')).toBeVisible();
  await expect(phone.row('Electricity')).toContainText('Corrected');
  await phone.tap('Go to today');
  await expectBalances(phone, '₹98,100.00', '₹98,100.00');

  await expectBalances(second, '₹99,050.00', '₹99,050.00');
  await phone.airplaneMode(false);
  await expectBalances(second, '₹98,100.00', '₹98,100.00');
  await pickDay(second, /^Choose a date/, FIRST_DAY);
  await second.row('Electricity').click();
  await expect(second.text('−₹900.00')).toBeVisible();
});

test("staff enter and correct today's cash, and need the owner's PIN for yesterday's", async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.settings({extras: ['cashDetails']});
  const clerk = await shop.hire();
  await world.passDays(1);
  const phone = await openPhone({as: clerk, pairedTo: shop.branchId});
  await phone.open('Ledger');

  await phone.tap('Add entry');
  await phone.field('Amount').fill('1,00,001');
  await expect(phone.text('This is ₹1.00 more than the ledger shows in the drawer.')).toBeVisible();
  await phone.field('Amount').fill('58,99');
  await phone.tap('Save ₹58.99 out');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('Reason').fill('Morning tea');
  await choose(phone, 'Expense');
  await phone.field('Expense head').selectOption('Tea and food');
  await phone.tap('Save ₹58.99 out');
  await expect(phone.row('Morning tea')).toContainText('Tea and food');
  await phone.row('Morning tea').click();
  await phone.field('Amount').fill('60');
  await phone.tap('Save ₹60.00 out');
  await expectBalances(phone, '₹1,00,000.00', '₹99,940.00');

  await phone.tap('Previous day');
  await phone.tap('Add entry');
  await choose(phone, 'Money in');
  await phone.field('Amount').fill('200');
  await phone.field('Reason').fill('Old newspapers');
  await phone.tap('Save ₹200.00 in');
  const approval = phone.page.getByRole('dialog', {name: 'Approval needed'});
  await approval.getByRole('button', {name: 'Close'}).click();
  await phone.tap('Back');
  await expectBalances(phone, '₹1,00,000.00', '₹1,00,000.00');

  await phone.tap('Add entry');
  await expect(phone.field('Reason')).toHaveValue('Old newspapers');
  await phone.tap('Save ₹200.00 in');
  await phone.field('PIN').fill(OWNER.pin);
  await expectBalances(phone, '₹1,00,000.00', '₹1,00,200.00');
  await phone.row('Old newspapers').click();
  await expect(phone.text(/approved by Lakshmi Rao/)).toBeVisible();
});
