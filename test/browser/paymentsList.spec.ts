import {takePayment} from '@/features/loans/actions';
import {workOnLoan} from '@/session';
import {recordsOfAction} from '@/store';
import {expect, FIRST_DAY, test} from '../support/browser';
import {choose, pickDay} from '../support/browser/ledger';

test('a new shop is told how to take its first payment, and a quiet week is called that', async ({
  shop,
  world,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.open('Payments');
  await expect(phone.text('No payments yet')).toBeVisible();
  await shop.act(takePayment, {loanId: await shop.loan(), amount: 100_00, method: 'cash'});
  await world.passDays(10);
  await expect(phone.text('No payments in this period')).toBeVisible();
});

test('payments are listed by day, narrowed by dates, method and person, and open their receipts', async ({
  shop,
  world,
  openPhone,
}) => {
  const [loanId, {staffId}] = [await shop.loan(), await shop.hire()];
  await shop.act(takePayment, {loanId, amount: 100_00, method: 'cash'});
  await world.passDays(10);
  await shop.act(takePayment, {loanId, amount: 200_00, method: 'bank'}, {staffId});
  await world.passDays(1);
  await shop.act(takePayment, {loanId, amount: 400_00, method: 'cash'}, {staffId});
  const [mistake] = await recordsOfAction(
    shop.db,
    await shop.act(takePayment, {loanId, amount: 999_00, method: 'cash'}),
  );
  const phone = await openPhone();
  const total = () => phone.text(/^\d+ payments?$/).locator('..');
  await phone.open('Payments');
  await expect(total()).toHaveText('3 payments₹1,599.00');

  await shop.write(async work => (await workOnLoan(work, loanId)).add('void', {targetId: mistake!.id, reason: 'Typo'}));
  await shop.act(takePayment, {loanId, amount: 800_00, method: 'card'});
  await expect(total()).toHaveText('3 payments₹1,400.00');
  await expect(phone.row('₹999.00')).toContainText('Voided');
  await expect(phone.heading('Today, 12 Jan 2027').locator('..')).toContainText('₹1,200.00');

  await phone.airplaneMode(true);
  await phone.tap('Filter');
  await phone.field('Taken by').selectOption('Arun Das');
  await expect(total()).toHaveText('2 payments₹600.00');
  await choose(phone, 'Card');
  await phone.tap('Done');
  await phone.tap('Show all payments');
  await expect(total()).toHaveText('4 payments₹1,500.00');

  await choose(phone, 'Dates');
  await pickDay(phone, /^To, /, FIRST_DAY);
  await expect(total()).toHaveText('1 payment₹100.00');
  await phone.row('MAIN-R00001').click();
  await expect(phone.button('Print')).toBeVisible();
  await expect(phone.text(/MAIN-R00001/)).toBeVisible();
});
