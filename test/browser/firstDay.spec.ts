import {expect, OWNER, test, type Phone} from '../support/browser';
import {expectFieldAboveKeyboard} from '../support/browser/flaws';
import {missingFrom, readPdf} from '../support/pdf';

test('a new shop lends offline, and a second device takes the payment, releases and saves the receipt', async ({
  world,
  newPhone,
}) => {
  const email = 'lakshmi@example.com';
  async function askForCode(on: Phone) {
    await on.field('E-mail address').fill(' Lakshmi@Example.com ');
    await on.tap('Send code');
    await expect(on.field('Code from the e-mail')).toBeVisible();
    return world.codeFor(email);
  }

  const phone = await newPhone({viewport: {width: 320, height: 600}});
  await test.step('the owner signs in and sets the shop up', async () => {
    const code = await askForCode(phone);
    await expectFieldAboveKeyboard(phone.page, 'the sign-in code');
    await phone.field('Code from the e-mail').fill(code === '000000' ? '111111' : '000000');
    await expect(phone.text(/^That code is wrong/)).toBeVisible();
    await phone.field('Code from the e-mail').fill(code);

    await phone.field('Opening cash').fill('₹1,00,000.00');
    await phone.tap('Next');
    await expect(phone.text('Fill this in.')).toBeVisible();
    await phone.field('Shop name').fill('Sample Bankers');
    await phone.tap('Next');
    await phone.field('Your name').fill(OWNER.name);
    await phone.field('New PIN').fill(OWNER.pin);
    await phone.field('PIN again').fill(OWNER.pin);
    await phone.tap('Open the shop');
    await expect(phone.row('Opening today')).toContainText('₹1,00,000.00');
  });

  await test.step('offline, a new customer pledges two items, and the loan outlives a restart', async () => {
    await phone.airplaneMode(true);
    await phone.tap('Customer');
    await phone.field('Name').fill('Ravi Menon');
    await phone.field('Phone').fill('9000000001');
    await phone.tap('Save customer');
    await phone.tap('New loan');
    await phone.row('Ravi Menon').click();
    await phone.field('Description').fill('Gold chain');
    await phone.field('Appraised value').fill('12000');
    await phone.tap('Add item');
    await phone.field('Description').fill('Silver anklets');
    await phone.field('Appraised value').fill('3000');
    await phone.tap('Next');
    await phone.field('Principal').fill('10000');
    await phone.tap('Lend ₹10,000.00');
    await expect(phone.text(/^MAIN-00001-\w+$/)).toBeVisible();

    await phone.restart();
    await expect(phone.text(/^Offline\. Changes are saved/)).toBeVisible();
    await expect(phone.row('Closing today')).toContainText('₹90,000.00');
    await phone.open('Loans');
    await expect(phone.row('Ravi Menon')).toContainText('MAIN-00001-');
    await phone.airplaneMode(false);
    await expect(phone.row('Ravi Menon')).not.toContainText('MAIN-00001-');
  });

  const second = await newPhone();
  await second.field('Code from the e-mail').fill(await askForCode(second));
  await second.unlock();
  await world.passDays(30);
  await second.find('MAIN-00001');
  await second.tap(/^Take/);
  await expect(second.field('Amount')).toHaveValue('200');
  await second.field('Amount').fill('500');
  await second.tap('Take ₹500.00');
  await expect(second.text('MAIN-R00001')).toBeVisible();
  await expect(phone.row('Ravi Menon')).toContainText('₹9,700.00');

  await world.passDays(15);
  await second.tap('Back');
  await second.tap('Release');
  await second.tap('Take ₹9,797.00 and release');
  await expect(second.text('MAIN-R00002')).toBeVisible();
  await second.tap('Save as PDF');
  const {text} = await readPdf((await second.lastFile()).bytes);
  const parts = ['Sample Bankers', 'Ravi Menon', 'MAIN-00001', 'Gold chain', 'Silver anklets', OWNER.name];
  expect(missingFrom(text, [...parts, '₹9,797.00', 'Interest paid ₹97.00', '₹9,700.00'])).toEqual([]);
  await phone.open('Home');
  await expect(phone.row('Closing today')).toContainText('₹1,00,297.00');
});
