import type {Locator} from '@playwright/test';
import {expect, test, OWNER, type Phone, type SeededShop} from '../support/browser';
import {choose, chooseDay, fillItem, line, reachTerms} from '../support/browser/loanForm';

/** As another device has them. */
const loansOf = (shop: SeededShop) =>
  expect.poll(async () => {
    await shop.device.sync();
    return shop.db.selectFrom('loans').selectAll().orderBy('madeAt').execute();
  });

/** Types without a tap: the field must already have the focus. */
async function type(phone: Phone, label: string, keys: string) {
  await expect(phone.field(label)).toBeFocused();
  // In a browser, a field selects its text a moment after it takes the focus.
  await phone.page.evaluate(() => new Promise(done => setTimeout(done)));
  await phone.page.keyboard.type(keys);
}

test('a loan made in airplane mode is saved, and reaches a second device', async ({shop, openPhone}) => {
  await shop.customer();
  const phone = await openPhone();
  await phone.airplaneMode(true);
  await phone.open('New loan');
  await phone.row('Ravi Menon').click();
  await fillItem(phone, 'Gold chain', '6000');
  await phone.tap('Photo: Camera');
  await expect(phone.page.getByRole('textbox')).toHaveCount(4);
  await phone.tap('Add item');
  await fillItem(phone, 'Anklets', '3000');
  await phone.field('Category').selectOption('Silver');
  await phone.tap('Next');
  await phone.field('Principal').fill('6000');
  await expect(phone.page.getByRole('textbox')).toHaveCount(3);
  await expect(line(phone, 'Due date')).toContainText('1 Apr 2027');
  await expect(line(phone, 'Gold chain')).toContainText('₹4,000.00');
  await choose(phone, 'Equally');
  await expect(line(phone, 'Gold chain')).toContainText('₹3,000.00');
  await phone.button('Lend ₹6,000.00').dblclick();
  await phone.page.keyboard.press('Enter');
  await expect(phone.text(/MAIN-00001-\w+/)).toBeVisible();
  await expect(phone.text(/^Offline\. Changes are saved/)).toBeVisible();

  await phone.airplaneMode(false);
  await loansOf(shop).toMatchObject([{number: 'MAIN-00001', lent: 6_000_00, itemCount: 2}]);
  const second = await openPhone();
  await second.open('Loans');
  await second.row('MAIN-00001').click();
  await expect(second.text('Anklets')).toBeVisible();
});

test('Enter leads through a pledge, and the field in use stays above the keyboard', async ({shop, openPhone}) => {
  await shop.loan();
  // The height that a small phone has left above its keyboard.
  const phone = await openPhone({viewport: {width: 360, height: 420}});
  async function pledge(description: string) {
    await type(phone, 'Description', `${description}\n`);
    await type(phone, 'Weight', '12.5\n');
    await type(phone, 'Purity', '22K\n');
    const top = async (part: Locator) => (await part.boundingBox())!.y;
    await expect
      .poll(async () => (await top(phone.button('Next'))) - (await top(phone.field('Appraised value'))))
      .toBeGreaterThan(48);
    await type(phone, 'Appraised value', '80000\n');
    await type(phone, 'Principal', '25000');
    await phone.tap('Lend ₹25,000.00');
    await expect(phone.button('Save as PDF')).toBeVisible();
  }

  await phone.tap('New loan');
  await expect(phone.heading('Recent')).toBeVisible();
  await phone.row('Ravi Menon').click();
  await pledge('Bangle');

  await phone.tap('Back');
  await phone.tap('New loan');
  await type(phone, 'Name, phone or ID number', '9000000002');
  await phone.tap('Add customer');
  await type(phone, 'Name', 'Meena Iyer');
  await phone.tap('Save and lend');
  await pledge('Ring');
  await expect(phone.text(/Meena Iyer/)).toBeVisible();
  await loansOf(shop).toMatchObject([{}, {firstItem: 'Bangle'}, {firstItem: 'Ring'}]);
});

test('bad input is explained at its field, and what was typed outlasts a restart', async ({shop, openPhone}) => {
  await shop.customer({warning: 'Brought plated goods before.'});
  await shop.settings({cashLimit: 20_000_00});
  const phone = await openPhone();
  const alerts = phone.page.getByRole('alert');
  await phone.open('New loan');
  await phone.row('Ravi Menon').click();
  await expect(phone.text('Brought plated goods before.')).toBeVisible();
  await phone.field('Weight').fill('heavy');
  await phone.field('Appraised value').fill('₹2,00,000.00');
  await phone.tap('Next');
  await expect(alerts).toHaveText(['Fill this in.', 'Enter a number, in digits.']);
  await expect(phone.field('Weight')).toHaveValue('heavy');
  await type(phone, 'Description', 'Necklace');
  await phone.field('Weight').fill('30,5');
  await expect(alerts).toHaveCount(0);
  await phone.tap('Add item');
  await fillItem(phone, 'Toe ring', '500');
  await phone.tap('Remove');
  await phone.tap('Remove item');
  await expect(phone.field('Description')).toHaveValue('Necklace');
  await phone.tap('Next');

  await phone.field('Principal').fill('2,00,000.01');
  await phone.tap(/^Lend/);
  await expect(alerts).toHaveText(['The items are worth ₹2,00,000.00. Lend that much or less.']);
  await expect(phone.text(/drawer holds only ₹1,00,000.00.\s+This is over the cash limit/)).toBeVisible();
  await phone.field('Principal').clear();
  await phone.field('Principal').pressSequentially('58,99');
  await expect(phone.button('Lend ₹58.99')).toBeVisible();
  await phone.field('Principal').fill('₹1,50,000.00');
  await phone.field('Monthly rate').fill('1,5');

  await phone.tap('Back');
  await expect(phone.field('Description')).toHaveValue('Necklace');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.button('Open menu')).toBeVisible();
  await phone.restart();
  await phone.open('New loan');
  await expect(phone.text('What you typed earlier is still here.')).toBeVisible();
  await phone.row('Ravi Menon').click();
  await expect(phone.field('Weight')).toHaveValue('30,5');
  await phone.button('Next').dblclick({delay: 50});
  await expect(line(phone, 'Interest a month')).toContainText('₹2,250.00');
  await phone.tap('Lend ₹1,50,000.00');
  await loansOf(shop).toMatchObject([{lent: 1_50_000_00, itemCount: 1}]);

  await phone.tap('Back');
  await phone.open('New loan');
  await phone.row('Ravi Menon').click();
  await expect(phone.field('Description')).toBeEmpty();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('New loan');
  await expect(phone.heading('Recent')).toBeVisible();
  await expect(phone.button('Start afresh')).toBeHidden();
});

test("a loan begun on a customer's page comes back from Home and from there, but not for another customer", async ({
  shop,
  openPhone,
}) => {
  await shop.customer();
  await shop.customer({name: 'Meena Iyer', phone: '9000000002'});
  const phone = await openPhone();
  async function lendTo(name: string) {
    await phone.find(name);
    await phone.tap('New loan');
  }
  async function goHome() {
    await expect(async () => {
      await phone.tap('Back');
      await expect(phone.button('Quote')).toBeVisible({timeout: 300});
    }).toPass({intervals: [0]});
  }
  await lendTo('Ravi Menon');
  await phone.field('Description').fill('Gold chain');
  await goHome();

  await lendTo('Meena Iyer');
  await phone.field('Weight').click();
  await expect(phone.field('Description')).toBeEmpty();
  await goHome();

  await phone.tap('New loan');
  await expect(phone.field('Description')).toHaveValue('Gold chain');
  await expect(phone.text('Ravi Menon')).toBeVisible();
  await goHome();

  await lendTo('Ravi Menon');
  await expect(phone.field('Description')).toHaveValue('Gold chain');
});

test('an old loan of 90 days, released at once, settles three months of interest', async ({shop, openPhone}) => {
  await shop.customer();
  const phone = await openPhone();
  await phone.open('Add old loan');
  await reachTerms(phone);
  await phone.field('Principal').fill('10000');
  await chooseDay(phone, 'Start date', '2026-10-03');
  await phone.field('Release now').click();
  await phone.tap('Save and settle');
  await expect(line(phone, 'Settlement')).toContainText('₹10,600.00');
  await expect(phone.text('3 months (90 days) at 2% a month')).toBeVisible();
  await phone.tap('Take ₹10,600.00 and release');
  await loansOf(shop).toMatchObject([{standing: 'released'}]);
  await phone.tap('Back');
  await phone.find('MAIN-00001');
  await expect(phone.text('Released')).toBeVisible();
});

test('a register is entered line by line, and its dates hold on a phone at UTC−6', async ({shop, openPhone}) => {
  await shop.customer();
  const phone = await openPhone({timezoneId: 'America/Regina'});
  await phone.open('Add old loan');
  await reachTerms(phone);
  await phone.field('Principal').fill('10000');
  await phone.tap('Save loan');
  await expect(phone.page.getByRole('alert')).toHaveText('Fill this in.');
  await chooseDay(phone, 'Start date', '2026-02-02');
  await chooseDay(phone, 'Interest already paid up to', '2026-12-02');
  await phone.field('Old ticket number').fill('B-17');
  await expect(line(phone, 'Interest due today')).toContainText('₹200.00');
  await phone.tap('Save and add another');

  await reachTerms(phone);
  await expect(phone.button('Start date, 2 Feb 2026')).toBeVisible();
  await phone.field('Principal').fill('5000');
  await phone.field('Old ticket number').fill('b17');
  await expect(phone.text(/This ticket is already entered as MAIN-00001/)).toBeVisible();
  await phone.field('Old ticket number').fill('B-18');
  await phone.tap('Save loan');
  await expect(phone.button('Save as PDF')).toBeVisible();
  await expect(phone.text(/2 Feb 2026/)).toBeVisible();
  await loansOf(shop).toMatchObject([
    {oldNo: 'B-17', startDate: '2026-02-02'},
    {oldNo: 'B-18', startDate: '2026-02-02'},
  ]);
});

test("a loan over a clerk's limit goes through on the owner's PIN", async ({shop, openPhone}) => {
  await shop.customer();
  const phone = await openPhone({as: await shop.hire({lendingLimit: 5_000_00}), pairedTo: shop.branchId});
  await phone.open('New loan');
  await reachTerms(phone);
  await phone.field('Principal').fill('8000');
  await phone.tap('Lend ₹8,000.00');
  await expect(phone.page.getByRole('dialog', {name: 'Approval needed'})).toContainText('₹8,000.00');
  await phone.field('PIN').fill(OWNER.pin);
  await loansOf(shop).toMatchObject([{lent: 8_000_00}]);
});
