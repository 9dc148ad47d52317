import {randomUUID} from 'node:crypto';
import {saveCustomer} from '@/features/customers/actions';
import {releaseLoan, takePayment} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {saveStaff} from '@/features/staff/actions';
import {findCustomer, loanSummary} from '@/store';
import {counterDevice} from '../../dev/node';
import {expect, OWNER, test} from '../support/browser';

test('the Sync screen shows what waits, and a refused edit stays in sight until it is retried or discarded', async ({
  shop,
  openPhone,
}) => {
  const clerk = await shop.hire();
  const customerId = await shop.customer();
  const phone = await openPhone({as: clerk, pairedTo: shop.branchId});
  await phone.airplaneMode(true);
  await phone.open('Customers');
  await phone.row('Ravi Menon').click();
  for (const name of ['Ravi K Menon', 'Ravi Wrong']) {
    await phone.tap('Edit');
    await phone.field('Name').fill(name);
    await phone.tap('Save customer');
    await expect(phone.text(name)).toBeVisible();
  }
  await phone.tap('Back');
  await phone.open('Sync');
  await expect(phone.heading('Working offline')).toBeVisible();
  await expect(phone.text(/^Ravi K Menon\s+Arun Das/)).toBeVisible();
  await expect(phone.text('Other phones')).toBeHidden();

  await shop.act(saveStaff, {id: clerk.staffId, active: false});
  await phone.airplaneMode(false);
  await expect(phone.heading('Who is at the counter?')).toBeVisible();
  await phone.unlock(OWNER);
  await phone.open('Sync');
  await expect(phone.heading('Some work was refused')).toBeVisible();
  await phone.row('Needs attention').click();
  await expect(phone.text(/saved on this phone only\. The person who did it no longer has the right/)).toBeVisible();
  await phone.tap('Discard: Customer Ravi Wrong');
  await phone.tap('Discard');
  await shop.act(saveStaff, {id: clerk.staffId, active: true});
  await phone.tap('Retry: Customer Ravi K Menon');
  await expect(phone.text('Nothing needs attention')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.heading('Up to date')).toBeVisible();
  await shop.device.sync();
  expect((await findCustomer(shop.db, customerId))?.fields.name).toBe('Ravi K Menon');

  await phone.set({clockError: -3 * 86_400_000});
  await phone.tap('Sync now');
  await expect(phone.text("This phone's clock is 3 days behind")).toBeVisible();
});

test('the owner settles what an offline phone left: a refund, a second release, a merge and flagged work', async ({
  shop,
  openPhone,
}) => {
  const clerk = await shop.hire();
  const [loanId, otherLoanId] = [await shop.loan(), await shop.loan()];
  const counter = await counterDevice(shop.device, shop.branchId, {deviceName: 'Front desk'});
  const offline = (action, input) =>
    action({shop: counter.shop, staffId: clerk.staffId, branchId: shop.branchId}, randomUUID(), input);
  await shop.act(releaseLoan, {loanId, method: 'cash'});
  await shop.loan({customerId: await shop.customer({name: 'Lata Rao', phone: '9000000002', address: '4 Fort Road'})});
  await offline(releaseLoan, {loanId, method: 'cash'});
  await offline(takePayment, {loanId: otherLoanId, amount: 500_00, method: 'cash'});
  const customerId = await offline(saveCustomer, {name: 'Latha R', phone: '90000 00002'});
  await offline(createLoan, {
    customerId,
    principal: 3_000_00,
    items: [{description: 'Anklet', appraisedValue: 4_000_00}],
  });
  await shop.act(saveStaff, {id: clerk.staffId, active: false});
  await counter.sync();

  const phone = await openPhone();
  await phone.open('Sync');
  await expect(phone.text(/^Front desk/)).toBeVisible();
  await expect(phone.text(/^Main branch\s+Last synced 1 Jan 2027/)).toBeVisible();
  await phone.airplaneMode(true);
  await phone.row('Needs attention').click();
  await expect(phone.text('Closed twice')).toBeVisible();
  await phone.tap('Mark 4 checks as seen');
  await expect(phone.text('To check')).toBeHidden();
  await phone.tap(/^Mark as seen: Release/);
  await phone.tap(/^Refund ₹10,000.00:/);
  await phone.tap('Refund ₹10,000.00');
  await expect(phone.button('Save as PDF')).toBeVisible();
  await phone.tap('Back');

  await phone.tap(/^Merge:/);
  await expect(phone.text('4 Fort Road')).toBeVisible();
  await phone.tap('Merge');
  await expect(phone.heading('Merge Latha R into Lata Rao?')).toBeVisible();
  await phone.tap('Merge');
  await expect(phone.text('Nothing needs attention')).toBeVisible();
  await phone.airplaneMode(false);
  await phone.tap('Back');
  await expect(phone.heading('Up to date')).toBeVisible();

  await counter.sync();
  expect((await loanSummary(counter.shop.store.db, loanId))?.state.owedToCustomer).toBe(0);
  expect((await findCustomer(counter.shop.store.db, customerId))?.fields.name).toBe('Lata Rao');
  await counter.close();
});

test('a clock set forward offline charges no interest for days that have not passed', async ({shop, openPhone}) => {
  await shop.loan({startDate: '2026-12-02'});
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.set({clockError: 90 * 86_400_000});
  await phone.find('MAIN-00001');
  await phone.tap(/^Take/);
  await phone.field('Amount').fill('500');
  await phone.tap('Take ₹500.00');
  await expect(phone.text('Provisional number')).toBeVisible();
  await expect(phone.text('₹9,700.00')).toBeVisible();
});
