import {expect, OWNER, test} from '../support/browser';

test('the owner adds a person, whose side menu has neither Staff nor Branches', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.open('Staff');
  await phone.tap('Add staff');
  await phone.field('Name').fill('Meena Shah');
  await phone.field('New PIN').fill('13579');
  await phone.field('PIN again').fill('13570');
  await phone.field('Lending limit').fill('₹1,00,000.00');
  await phone.page.getByRole('switch', {name: 'Void entries'}).click();
  await phone.tap('Save');
  await expect(phone.text('The two PINs differ.')).toBeVisible();
  await phone.field('PIN again').fill('13579');
  await phone.button('Save').dblclick();
  await expect(phone.button(/Meena Shah/)).toHaveCount(1);
  await phone.row('Meena Shah').click();
  await expect(phone.text('₹1,00,000.00')).toBeVisible();
  await phone.tap('Back');

  await phone.row(OWNER.name).click();
  await expect(phone.button(/^Deactivate/)).toBeHidden();
  await phone.tap('Edit');
  await phone.text('Staff member').click();
  await phone.tap('Save');
  await expect(phone.text("The last owner can't be deactivated or made staff.")).toBeVisible();
  await expect(phone.heading('Edit staff member')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.open('Lock');
  await phone.unlock({name: 'Meena Shah', pin: '13579'});
  await phone.tap('Open menu');
  await expect(phone.button('Settings')).toBeVisible();
  await expect(phone.button('Staff')).toHaveCount(0);
  await expect(phone.button('Branches')).toHaveCount(0);

  await phone.tap('Settings');
  await expect(phone.text('2% a month')).toBeVisible();
  await expect(phone.button(/^(Default rate|Extras|Devices|Activity|Delete the business)/)).toHaveCount(0);
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(phone.heading('Approval needed')).toBeVisible();
  await phone.field('PIN').fill(OWNER.pin);
  await expect(phone.field('E-mail address')).toBeVisible();
});

test('a new PIN, and then a deactivation, reach the counter phone', async ({shop, openPhone}) => {
  const clerk = await shop.hire();
  await shop.loan({principal: 7_500_00}, clerk);
  const counter = await openPhone({as: clerk, pairedTo: shop.branchId});
  const phone = await openPhone();
  await phone.open('Staff');
  await phone.row(clerk.name).click();
  await expect(phone.text('₹7,500.00')).toBeVisible();
  await expect(phone.text(/^1 Jan 2027, 10:0\d\sAM$/)).toBeVisible();
  await phone.airplaneMode(true);
  await phone.tap('Reset PIN');
  await phone.field('New PIN').fill('8642');
  await phone.field('PIN again').fill('8642');
  await phone.tap('Save the new PIN');
  await expect(phone.text('PIN changed')).toBeVisible();
  await phone.tap('Edit');
  await phone.field('Name').fill('Arun K Das');
  await phone.tap('Save');

  await expect(phone.heading('Arun K Das')).toBeVisible();
  await phone.airplaneMode(false);
  await counter.open('Lock');
  await counter.row('Arun K Das').click();
  await counter.field('PIN').fill(clerk.pin);
  await expect(counter.text('Wrong PIN. 4 tries left.')).toBeVisible();
  await counter.field('PIN').fill('8642');
  await expect(counter.heading('Sample Bankers')).toBeVisible();

  await phone.tap('Deactivate');
  await phone.page.getByRole('dialog').getByRole('button', {name: 'Deactivate'}).click();
  await expect(counter.heading('Who is at the counter?')).toBeVisible();
  await expect(counter.row('Arun K Das')).toBeHidden();
  await phone.tap('Make active again');
  await expect(counter.row('Arun K Das')).toBeVisible();
});
