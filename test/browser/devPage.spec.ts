import {test as base, expect, type Page} from '@playwright/test';
import {DEMO_SHOP, LOGINS} from '../../dev/demo/logins';
import {startDevProcess} from '../support/browser/devProcess';
import {fillItem} from '../support/browser/loanForm';
import {phoneOn, type Phone} from '../support/browser/phone';
import {missingFrom, readPdf} from '../support/pdf';
import {scratchDatabase} from '../support/postgres';

const OWNER = {name: 'Lakshmi Rao', pin: '4321'};

const test = base.extend<{runDev(databaseUrl?: string): Promise<string>}>({
  /** Starts `npm run dev`, or stops it and starts it again at the same address. */
  runDev: async ({page}, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    let dev;
    await provide(async databaseUrl => {
      await dev?.stop();
      dev = await startDevProcess(databaseUrl, dev && new URL(dev.origin).port);
      return dev.origin;
    });
    await page.close();
    await dev?.stop();
    expect(errors).toEqual([]);
  },
});
test.use({viewport: {width: 1600, height: 900}, reducedMotion: 'reduce'});
test.slow();

async function framedPhone(page: Page, title: string, login = OWNER) {
  const frame = await (await page.getByTitle(title).elementHandle()).contentFrame();
  return phoneOn(frame as unknown as Page, login);
}

async function signIn(page: Page, phone: Phone) {
  const shown = page.getByRole('region', {name: 'Latest sign-in code'});
  const before = await shown.textContent();
  await phone.field('E-mail address').fill('lakshmi@example.com');
  await phone.tap('Send code');
  await expect(shown).not.toHaveText(before!);
  await phone.field('Code from the e-mail').fill(await shown.getByRole('status').innerText());
}

test('without PostgreSQL, the whole counter works on the stand-ins, driven from the dev page', async ({
  page,
  runDev,
}) => {
  const origin = await runDev();
  await page.goto(`${origin}/?shop=empty`);
  await expect(page.getByText('Running on stand-ins')).toBeVisible();
  const controls = page.getByRole('region', {name: 'First phone'});
  const phone = await framedPhone(page, 'First phone');

  await test.step('sign in and set up', async () => {
    await signIn(page, phone);
    await phone.field('Shop name').fill('Sample Bankers');
    await phone.field('Country').selectOption('IN');
    await phone.field('Opening cash').fill('50000');
    await phone.tap('Next');
    await phone.field('Your name').fill(OWNER.name);
    await phone.field('New PIN').fill(OWNER.pin);
    await phone.field('PIN again').fill(OWNER.pin);
    await phone.tap('Open the shop');
  });

  await test.step('lend in airplane mode', async () => {
    await controls.getByRole('switch', {name: 'Airplane mode'}).check();
    await expect(phone.text(/^Offline/)).toBeVisible();
    await phone.open('Customers');
    await phone.tap('Add customer');
    await phone.field('Name').fill('Ravi Menon');
    await phone.field('Phone').fill('9000000001');
    await phone.tap('Save customer');
    await phone.row('Ravi Menon').click();
    await phone.tap('New loan');
    await fillItem(phone, 'Gold chain', '20000');
    await phone.tap('Next');
    await phone.field('Principal').fill('10000');
    await phone.tap(/^Lend/);
    await expect(phone.text('Provisional number')).toBeVisible();
    await controls.getByRole('switch', {name: 'Airplane mode'}).uncheck();
    await expect(phone.text('MAIN-00001')).toBeVisible();
  });

  await test.step('thirty days later, a second device takes a payment and saves its receipt', async () => {
    await page.getByRole('button', {name: '+30 days'}).click();
    await page.getByRole('switch', {name: 'Second device'}).check();
    const second = await framedPhone(page, 'Second phone');
    await signIn(page, second);
    await second.unlock();
    await second.find('MAIN-00001');
    await second.tap(/^Take/);
    await second.field('Amount').fill('500');
    await second.tap('Take ₹500.00');
    await expect(second.text('MAIN-R00001')).toBeVisible();
    await second.tap('Save as PDF');
    const {text} = await readPdf((await second.lastFile()).bytes);
    expect(missingFrom(text, ['Ravi Menon', 'Interest paid ₹200.00', 'Balance ₹9,700.00'])).toEqual([]);
    await expect(page.getByRole('link', {name: 'Payment-receipt-MAIN-R00001.pdf'})).toBeVisible();
  });

  await test.step('the first device scans the ticket and releases the goods', async () => {
    await Promise.all([page.waitForEvent('framenavigated'), controls.getByRole('button', {name: 'Restart'}).click()]);
    await phone.unlock();
    await phone.tap(/^Scan/);
    await controls.getByLabel('Ticket to scan').selectOption({index: 1});
    await phone.tap('Release');
    await phone.tap('Take ₹9,700.00 and release');
    await expect(phone.text('MAIN-R00002')).toBeVisible();
  });

  await test.step('a route that the stand-ins lack names DATABASE_URL', async () => {
    await Promise.all([page.waitForEvent('framenavigated'), controls.getByRole('button', {name: 'Restart'}).click()]);
    await phone.unlock();
    await phone.open('Settings');
    await phone.row('Devices').click();
    await expect(phone.text(/Set DATABASE_URL/)).toBeVisible();
  });

  await test.step('the next run starts with clean phones', async () => {
    await runDev();
    await expect(page.getByTitle('First phone').contentFrame().getByLabel('E-mail address')).toBeVisible();
  });
});

test('a newcomer first sees the demo shop, which the real server takes whole and keeps', async ({page, runDev}) => {
  const database = await scratchDatabase();
  async function loanCounts() {
    const phone = await framedPhone(page, 'First phone', LOGINS.owner);
    await phone.unlock();
    await expect(phone.heading(DEMO_SHOP)).toBeVisible();
    await phone.open('Loans');
    const counts = [];
    for (const state of ['Active', 'Overdue', 'Released', 'Forfeited']) {
      counts.push(await phone.page.getByRole('radio', {name: new RegExp(`^${state}\\W*[1-9]`)}).innerText());
    }
    expect(await phone.outputs('crash')).toEqual([]);
    return counts;
  }

  try {
    await page.goto(await runDev(database.url));
    await expect(page.getByRole('row', {name: LOGINS.owner.name})).toContainText(LOGINS.owner.pin);
    const atFirst = await loanCounts();

    await runDev(database.url);
    await page.getByRole('button', {name: 'Erase'}).click();
    expect(await loanCounts()).toEqual(atFirst);
  } finally {
    await database.drop();
  }
});
