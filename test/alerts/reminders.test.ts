import {randomUUID} from 'node:crypto';
import {addDays} from '@core/dates';
import {digestsOn} from '@core/reminders';
import {planReminders} from '@/features/alerts/planReminders';
import {saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import type {Reminder} from '@/services';
import {perform, workOnLoan} from '@/session';
import {testShops} from '../support/shop';

const openShop = testShops();

function notifierAt(now: () => number, permission = 'granted') {
  const pending = new Map<string, Reminder>();
  const shown: Reminder[] = [];
  const notifier = {
    permission: async () => permission,
    scheduledIds: async () => [...pending.keys()],
    schedule: async (reminder: Reminder) =>
      reminder.at <= now() ? shown.push(reminder) : pending.set(reminder.id, reminder),
    cancel: async (id: string) => pending.delete(id),
  };
  const planned = () =>
    [...pending.values()].map(({at, body}) => `${new Date(at).toISOString().slice(0, 16)} ${body}`).sort();
  return {notifier, shown, planned};
}

async function shopWithTwoLoans() {
  const made = await openShop({settings: {graceDays: 2}});
  const customerId = await saveCustomer(made.owner, randomUUID(), {name: 'Ravi Menon', phone: '9000000001'});
  const loanIds = [randomUUID(), randomUUID()];
  for (const id of loanIds) {
    const items = [{description: 'Ring', appraisedValue: 500_00}];
    await createLoan(made.owner, randomUUID(), {id, customerId, principal: 100_00, termMonths: 1, items});
  }
  return {made, loanIds};
}

test('a reminder comes the lead days before the due date, on the first overdue day, and weekly after it', () => {
  const days = Array.from({length: 30}, (_, index) => addDays('2027-01-20', index));
  expect(digestsOn(days, [{dueDate: '2027-02-01', count: 1}], {reminderLeadDays: 3, graceDays: 0})).toEqual([
    {day: '2027-01-29', upcoming: 1, overdue: 0},
    {day: '2027-02-02', upcoming: 0, overdue: 1},
    {day: '2027-02-09', upcoming: 0, overdue: 1},
    {day: '2027-02-16', upcoming: 0, overdue: 1},
  ]);
});

test('alerts are one a day, and follow a renewal and a release made on another phone', async () => {
  const {made, loanIds} = await shopWithTwoLoans();
  made.goTo('2027-01-15');
  await made.device.sync();
  const other = await made.addDevice();
  const {notifier, planned} = notifierAt(made.server.clock.now);
  const after = async (loanId: string, type: 'renewal' | 'release', fields: object) => {
    await perform(made.owner, randomUUID(), async work => (await workOnLoan(work, loanId)).add(type, fields));
    await made.device.sync();
    await other.sync();
    await planReminders(other.shop, notifier);
    return planned();
  };

  await planReminders(other.shop, notifier);
  expect(planned()).toEqual([
    '2027-01-29T09:00 2 loans fall due soon',
    '2027-02-04T09:00 2 loans are overdue',
    '2027-02-11T09:00 2 loans are overdue',
  ]);
  expect((await after(loanIds[0], 'renewal', {dueDate: '2027-06-01'}))[0]).toBe(
    '2027-01-29T09:00 1 loan falls due soon',
  );
  expect(await after(loanIds[1], 'release', {})).toEqual([]);
});

test("today's alert shows once on a phone that first hears of it after its hour", async () => {
  const {made} = await shopWithTwoLoans();
  made.goTo('2027-01-29');
  const {notifier, shown} = notifierAt(made.server.clock.now);
  await planReminders(made.device.shop, notifier);
  await planReminders(made.device.shop, notifier);
  expect(shown.map(({body}) => body)).toEqual(['2 loans fall due soon']);
});

test('nothing is scheduled without the permission', async () => {
  const {made} = await shopWithTwoLoans();
  const {notifier, planned} = notifierAt(made.server.clock.now, 'denied');
  await planReminders(made.device.shop, notifier);
  expect(planned()).toEqual([]);
});
