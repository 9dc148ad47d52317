import {loanSummary} from '@/store';
import {expect, test} from '../support/browser';

const MINUTE = 60_000;

test('a loan due yesterday is overdue when the app opens, and counts on Home', async ({shop, openPhone}) => {
  await shop.loan({startDate: '2026-10-31', termMonths: 2});
  await shop.loan({startDate: '2026-12-05', termMonths: 1, principal: 3_000_00});
  const phone = await openPhone();
  const figures = {
    'Principal out': '₹13,000.00',
    'Interest due': '₹467.33',
    'Active loans': '2',
    'Loans overdue': '1',
    'Due in 7 days': '1',
  };
  for (const [label, figure] of Object.entries(figures)) {
    await expect(phone.row(label)).toContainText(figure);
  }
  await phone.tap('Hide figures');
  await expect(phone.text(/₹/)).toBeHidden();
  await phone.row('Loans overdue').click();
  await expect(phone.row('MAIN-00001')).toContainText('Overdue');
  await expect(phone.row('MAIN-00002')).toBeHidden();
});

test('a loan in grace turns overdue at midnight with the app open', async ({shop, world, openPhone}) => {
  await shop.settings({graceDays: 1});
  await shop.loan({startDate: '2026-10-31', termMonths: 2});
  await world.wait((13 * 60 + 56) * MINUTE);
  const phone = await openPhone();
  await expect(phone.row('MAIN-00001')).toContainText('In grace');
  await expect(phone.row('Loans overdue')).toHaveText(/0$/);
  await world.wait(4 * MINUTE);
  await expect(phone.row('MAIN-00001')).toContainText('Overdue');
  await expect(phone.row('Loans overdue')).toHaveText(/1$/);
});

test('an alert opens the due list after the PIN, and a reminder sent offline is recorded everywhere', async ({
  shop,
  world,
  openPhone,
}) => {
  const loanId = await shop.loan({termMonths: 1});
  const phone = await openPhone();
  const alerts = (list: 'scheduled' | 'shown') => phone.page.evaluate(name => window.handset!.state()[name], list);
  await phone.tap('Turn on alerts');
  await expect.poll(() => alerts('scheduled')).toHaveLength(1);
  await phone.airplaneMode(true);
  await world.wait(28 * 24 * 60 * MINUTE);
  const [alert] = await alerts('shown');
  expect(alert.body).toBe('1 loan falls due soon');
  await phone.page.evaluate(id => window.handset!.tapNotification(id), alert.id);
  await phone.unlock();
  await expect(phone.button('Back')).toBeVisible();

  await phone.tap('Call Ravi Menon');
  await phone.tap('Remind Ravi Menon');
  await phone.tap('SMS');
  await expect(phone.text('Reminded 29 Jan')).toBeVisible();
  expect(await phone.outputs('call')).toMatchObject([{to: '9000000001'}]);
  expect(await phone.outputs('sms')).toMatchObject([{to: '9000000001', text: expect.stringContaining('1 Feb 2027')}]);

  await world.passDays(2);
  await phone.tap('Back');
  await phone.tap('Alerts, 2');
  await expect(phone.heading('New')).toBeVisible();
  await expect(phone.row('1 loan falls due soon')).toBeVisible();
  await expect(phone.row('the oldest for over a day')).toBeVisible();
  await phone.airplaneMode(false);
  await expect(phone.row('the oldest for over a day')).toBeHidden();
  await phone.tap('Back');
  await phone.tap('Alerts');
  await expect(phone.heading('Earlier')).toBeVisible();
  await expect(phone.heading('New')).toBeHidden();
  await phone.tap('Back');
  await shop.device.sync();
  expect((await loanSummary(shop.db, loanId))?.state.lastReminderOn).toBe('2027-01-29');
});

test('with notifications denied, Home shows the due list alone', async ({shop, openPhone}) => {
  await shop.loan({startDate: '2026-12-05', termMonths: 1});
  const phone = await openPhone({locked: true});
  await phone.set({notificationsAllowed: false});
  await phone.restart();
  await expect(phone.row('MAIN-00001')).toBeVisible();
  await expect(phone.button('Turn on alerts')).toBeHidden();
  await phone.tap('Take payment from Ravi Menon');
  await expect(phone.field('Amount')).toHaveValue('180');
});

test("Home's interest due opens the loans that it adds up from", async ({shop, world, openPhone}) => {
  await shop.loan();
  await shop.loan({principal: 3_000_00});
  await world.passDays(30);
  const phone = await openPhone();
  await phone.tap('Interest due ₹260.00');
  await expect(phone.row('MAIN-00001')).toContainText('Interest ₹200.00');
  await expect(phone.row('MAIN-00002')).toContainText('Interest ₹60.00');
});
