import {expect, test, type Phone} from '../support/browser';

async function change(phone: Phone, setting: string, typed: string) {
  await phone.row(setting).click();
  await phone.field(setting).fill(typed);
  await phone.tap('Save');
  await expect(phone.field(setting)).toBeHidden();
}

test('settings changed offline reach a second phone, and leave existing loans alone', async ({
  shop,
  world,
  openPhone,
}) => {
  await shop.loan();
  const phone = await openPhone();
  const second = await openPhone();
  await phone.open('Settings');
  await phone.airplaneMode(true);
  await phone.row('Default term').click();
  await phone.field('Default term').fill('2.5');
  await phone.tap('Save');
  await expect(phone.text('Enter a whole number.')).toBeVisible();
  await phone.field('Default term').fill('6');
  await phone.field('Default term').press('Enter');
  await change(phone, 'Default rate', '2,5');
  await change(phone, 'Currency symbol', '₱');
  await change(phone, 'Header text', 'Open 9 to 6, closed on Sundays');
  await phone.row('Categories').click();
  await phone.field('New category').fill(' gold');
  await phone.tap('Add');
  await expect(phone.text('This is already on the list.')).toBeVisible();
  await phone.field('New category').fill('Brass');
  await phone.tap('Add');
  await phone.tap('Put Brass first');
  await phone.tap('Back');
  await phone.row('Extras').click();
  await phone.page.getByRole('switch', {name: 'Notices and auctions'}).click();
  await phone.tap('Back');
  await phone.tap('Sign out');
  await expect(phone.text(/^\d+ changes are not sent yet/)).toBeVisible();
  await phone.tap('Cancel');

  // A sheet that is open while the changes arrive saves only its own setting.
  await second.open('Settings');
  await second.row('Grace days').click();
  await second.field('Grace days').fill('5');
  await phone.airplaneMode(false);
  await expect(second.text('Notice period')).toBeAttached();
  await second.tap('Save');
  await expect(phone.row('Grace days')).toContainText('5 days');
  for (const each of [phone, second]) {
    await expect(each.row('Default rate')).toContainText('2.5% a month');
    await expect(each.row('Default term')).toContainText('6 months');
    await expect(each.row('Categories')).toContainText('9');
  }

  await world.passDays(30);
  await second.open('Loans');
  await second.row('Ravi Menon').click();
  await expect(second.text('₱10,200.00')).toBeVisible();

  await phone.text('Dark').click();
  await phone.text('हिन्दी').click();
  await expect(phone.row('छूट के दिन')).toContainText('5 दिन');
});
