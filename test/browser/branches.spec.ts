import {shopDirectory} from '@/store';
import {expect, test} from '../support/browser';

test('the owner opens a branch and switches to it, and its staff see no other', async ({shop, openPhone}) => {
  const mainClerk = await shop.hire();
  await shop.loan();
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.open('Branches');
  await phone.row('Main branch').click();
  await expect(phone.field('Code')).not.toBeEditable();
  await phone.field('Branch name').fill('Temple Street');
  await phone.tap('Save');

  await phone.tap('Add branch');
  await phone.field('Branch name').fill('Market Road');
  await phone.field('Code').fill('main');
  await phone.field('Time zone').selectOption({label: 'Kathmandu (UTC+05:45)'});
  await phone.field('Opening cash').fill('25,000');
  await phone.tap('Save');
  await expect(phone.text('Temple Street already has this code.')).toBeVisible();
  await phone.field('Code').fill('mkt');
  await phone.tap('Save');
  await phone.tap('Switch to Market Road');
  await expect(phone.text('₹25,000.00')).toBeVisible();

  await phone.airplaneMode(false);
  const added = async () => (await shopDirectory(shop.db)).branches.find(({fields}) => fields.code === 'MKT');
  await expect.poll(() => shop.device.sync().then(added)).toBeDefined();
  const clerk = await shop.hire({name: 'Meena Shah', branchId: (await added())!.id});
  await shop.loan({principal: 4_000_00}, clerk);

  await phone.open('Lock');
  await expect(phone.row(clerk.name)).toBeVisible();
  await expect(phone.row(mainClerk.name)).toBeHidden();
  await phone.unlock(clerk);
  await phone.open('Loans');
  await expect(phone.row('MKT-00001')).toBeVisible();
  await expect(phone.row('MAIN-00001')).toBeHidden();
  await phone.open('Customers');
  await phone.row('Ravi Menon').click();
  await phone.tap('More actions');
  await phone.tap('Activity');
  await expect(phone.row('Loan made')).toContainText('MKT-00001');
  await expect(phone.row('MAIN-00001')).toBeHidden();
});
