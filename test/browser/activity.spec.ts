import {saveCustomer} from '@/features/customers/actions';
import {saveStaff} from '@/features/staff/actions';
import {expect, test} from '../support/browser';

test('the activity log says who changed what, and keeps secrets out', async ({shop, openPhone}) => {
  const clerk = await shop.hire({lendingLimit: 5_000_00});
  const ravi = {name: 'Ravi Menon', phone: '9000000001', idType: 'Passport', idNumber: 'Z11112222'};
  const customerId = await shop.customer(ravi);
  await shop.loan({customerId}, {staffId: clerk.staffId, approvedBy: shop.owner.staffId});
  await shop.act(saveCustomer, {...ravi, id: customerId, phone: '9000000002', idNumber: 'Z33334444'}, clerk);
  await shop.act(saveStaff, {id: clerk.staffId, pin: '9753', permissions: {void: true}});
  await shop.settings({defaultRatePct: 3});

  const phone = await openPhone();
  await phone.open('Settings');
  await phone.row('Activity').click();
  await expect(phone.row('Settings changed')).toContainText('Default rate: 2% → 3%');
  await expect(phone.row('Staff member changed')).toContainText(/PIN: changed.*Switched on: Void entries/);
  await expect(phone.row('Customer changed')).toContainText(/9000000001 → 9000000002.*•••• 2222 → •••• 4444.*Arun Das/);
  await expect(phone.row('Loan made')).toContainText('Arun Das · approved by Lakshmi Rao');
  await expect(phone.page.locator('body')).not.toContainText(/Z1111|Z3333|[0-9a-f]{32}/);

  await phone.airplaneMode(true);
  await phone.text('Voids and waivers').click();
  await expect(phone.text('Nothing here yet')).toBeVisible();
  await phone.text('All').click();
  await phone.row('Loan made').click();
  await expect(phone.text('Description: Gold chain')).toBeVisible();
  await phone.tap('Open the loan');
  await phone.tap('More actions');
  await phone.tap('Activity');
  await expect(phone.row('Loan made')).toBeVisible();
  await expect(phone.row('Settings changed')).toBeHidden();
});
