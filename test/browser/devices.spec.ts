import {expect, test, type Phone} from '../support/browser';

async function pair(owner: Phone, counter: Phone) {
  await owner.tap('Pair a phone');
  await owner.tap('Show the code');
  const code = await owner.text(/^\w{5}-\w{5}$/).innerText();
  await counter.text('Counter phone').click();
  await counter.field('Pairing code').fill(code.toLowerCase());
  await counter.tap('Pair this phone');
  await expect(owner.text(/is paired$/)).toBeVisible();
  await owner.tap('Done');
}

test('a revoked phone locks, and sends its unsent work once it is paired again', async ({
  shop,
  openPhone,
  newPhone,
}) => {
  const clerk = await shop.hire();
  const owner = await openPhone();
  const counter = await newPhone();
  await owner.open('Settings');
  await owner.row('Devices').click();
  await pair(owner, counter);

  await counter.unlock(clerk);
  await counter.airplaneMode(true);
  await counter.open('Customers');
  await counter.tap('Add customer');
  await counter.field('Name').fill('Ravi Menon');
  await counter.field('Phone').fill('9000000001');
  await counter.tap('Save customer');

  await owner.tap(/^Revoke /);
  await owner.tap('Revoke');
  await expect(owner.heading('Revoked phones')).toBeVisible();
  await counter.airplaneMode(false);
  await expect(counter.text(/^The owner has removed this phone/)).toBeVisible();
  await shop.device.sync();
  expect(await shop.db.selectFrom('customers').select('name').execute()).toEqual([]);

  await pair(owner, counter);
  await owner.tap('Back');
  await owner.open('Customers');
  await expect(owner.row('Ravi Menon')).toBeVisible();

  await owner.airplaneMode(true);
  await owner.restart();
  await owner.open('Settings');
  await owner.row('Devices').click();
  await expect(owner.text(/This list may be out of date/)).toBeVisible();
  await expect(owner.text(/Counter · Main branch/)).toBeVisible();
  await owner.tap('Back');
  await owner.row('Activity').click();
  await expect(owner.row('Phone revoked')).toContainText(/Browser phone.*Lakshmi Rao/);
});

test('deleting the business erases it from both phones, drafts included', async ({shop, world, openPhone}) => {
  await shop.loan();
  const counter = await openPhone({pairedTo: shop.branchId});
  const owner = await openPhone();
  const leftOn = ({page}: Phone) =>
    page.evaluate(() => Object.keys(localStorage).filter(name => /drafts|serverAnswers|session/.test(name)));
  await counter.open('Settings');
  await expect(counter.text(/^This is a counter phone/)).toBeVisible();
  await expect(counter.button('Delete the business')).toBeHidden();
  await counter.open('Customers');
  await counter.tap('Add customer');
  await counter.field('Name').fill('Half typed');
  await expect.poll(() => leftOn(counter)).toContainEqual(expect.stringContaining('drafts'));

  await owner.open('Settings');
  await owner.tap('Delete the business');
  await expect(owner.text('Of those, still in pledge')).toBeVisible();
  await owner.tap('Send code');
  await owner.field('Code from the e-mail').fill('1');
  await owner.tap('Delete everything');
  await expect(owner.text(/^That code is wrong/)).toBeVisible();
  await owner.field('Code from the e-mail').fill(await world.codeFor(shop.email));
  await owner.tap('Delete everything');

  for (const phone of [owner, counter]) {
    await expect(phone.field('E-mail address')).toBeVisible();
    await expect.poll(() => leftOn(phone)).toEqual([]);
  }
});
