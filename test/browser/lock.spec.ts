import {expect, OWNER, test} from '../support/browser';
import {expectReceipt, fromMenu} from '../support/browser/counter';

const MINUTE = 60_000;

test('five wrong PINs lock that person for five minutes, across a restart', async ({shop, world, openPhone}) => {
  const clerk = await shop.hire();
  const phone = await openPhone({locked: true});
  await phone.row(clerk.name).click();
  for (const left of ['4 tries', '3 tries', '2 tries', 'One try']) {
    await phone.field('PIN').fill('0000');
    await expect(phone.text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await phone.field('PIN').fill('0000');
  await expect(phone.text(/Arun Das is locked for 5 minutes/)).toBeVisible();

  await phone.airplaneMode(true);
  await phone.page.reload();
  await phone.row(clerk.name).click();
  await world.wait(4 * MINUTE);
  await expect(phone.text(/Try again in (0:\d\d|1:00)/)).toBeVisible();
  await expect(phone.field('PIN')).toBeHidden();
  await world.wait(MINUTE);
  await phone.field('PIN').fill(clerk.pin);
  await expect(phone.heading('Sample Bankers')).toBeVisible();
});

test('picking the owner’s name shows nothing of theirs, before or after a clerk unlocks', async ({shop, openPhone}) => {
  const clerk = await shop.hire();
  const phone = await openPhone({locked: true});
  await phone.row(OWNER.name).click();
  const figure = phone.page.getByText('Principal out');
  await expect(figure).toBeAttached();
  await expect(figure).toBeHidden();

  await phone.tap('Someone else');
  await phone.unlock(clerk);
  await phone.tap('Open menu');
  await expect(phone.page.getByRole('navigation')).toContainText(clerk.name);
  await expect(phone.button('Staff')).toBeHidden();
});

test('the lock returns after five idle minutes, and keeps a form for the same person only', async ({
  shop,
  world,
  openPhone,
}) => {
  const clerk = await shop.hire();
  const phone = await openPhone();
  await phone.open('Customers');
  await phone.tap('Add customer');
  await phone.field('Name').fill('Half typed');
  await world.wait(5 * MINUTE);
  await expect(phone.heading('Who is at the counter?')).toBeVisible();
  await expect(phone.field('Name')).toBeHidden();
  await phone.unlock();
  await expect(phone.field('Name')).toHaveValue('Half typed');

  await world.wait(5 * MINUTE);
  await phone.unlock(clerk);
  await phone.open('Customers');
  await phone.tap('Add customer');
  await expect(phone.field('Name')).toHaveValue('');
});

test('an approval that the lock interrupted returns above its sheet', async ({shop, world, openPhone}) => {
  await shop.loan({principal: 10_000_00});
  await world.passDays(30);
  const phone = await openPhone({as: await shop.hire()});
  await phone.find('MAIN-00001');
  await fromMenu(phone, 'Waive interest');
  await phone.page.getByRole('dialog').getByRole('textbox').first().fill('50');
  await phone.field('Reason').fill('Regular customer');
  await phone.tap('Waive ₹50.00');
  const approval = phone.page.getByRole('dialog', {name: 'Approval needed'});
  await expect(approval).toBeVisible();

  await world.wait(5 * MINUTE);
  await expect(approval).toBeHidden();
  await phone.unlock();
  await approval.getByRole('button', {name: 'Close'}).click();
  await expect(phone.field('Reason')).toHaveValue('Regular customer');
  await phone.tap('Waive ₹50.00');
  await approval.getByLabel('PIN', {exact: true}).fill(OWNER.pin);
  await expectReceipt(phone, '₹50.00');
});

test('a forgotten owner PIN is reset by an e-mailed code', async ({shop, world, openPhone}) => {
  const phone = await openPhone({locked: true});
  await phone.row(OWNER.name).click();
  await phone.tap('Forgot your PIN?');
  await phone.tap('Send code');
  await phone.field('New PIN').fill('975310');
  await phone.field('PIN again').fill('975311');
  await phone.field('Code from the e-mail').fill(await world.codeFor(shop.email));
  await phone.tap('Save the new PIN');
  await expect(phone.text('The two PINs differ.')).toBeVisible();
  await phone.field('PIN again').fill('975310');
  await phone.tap('Save the new PIN');
  await phone.open('Lock');
  await phone.unlock({name: OWNER.name, pin: '975310'});
  await expect(phone.heading('Sample Bankers')).toBeVisible();
});
