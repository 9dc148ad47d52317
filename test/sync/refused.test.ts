import {sql} from 'kysely';
import {syncAll, usingServer} from './phones';

const world = usingServer();

/** The clerk edits a customer, not knowing that they have been deactivated, and then takes a payment. */
async function withRefusedEdit() {
  const shop = await world.withLoan();
  const {owner, counter, customer, loan} = shop;
  await owner.edit(counter.clerk, {active: false});
  const {actionId} = await counter.edit(customer, {name: 'Ravi K'});
  const payment = await counter.pay(loan, 5000);
  await syncAll(owner, counter);
  return {...shop, actionId, payment};
}

test('a refused action stays in sight with its reason, and blocks nothing', async () => {
  const {owner, counter, actionId, payment} = await withRefusedEdit();
  await counter.restart();
  expect(await counter.rows('outbox')).toMatchObject([{actionId, refusalCode: 'notAllowed'}]);
  expect(counter.status()).toMatchObject({waiting: 0, refused: 1});
  expect(await owner.find(payment)).not.toBeNull();
});

test('a retry goes through once the cause is mended', async () => {
  const {owner, counter, customer, actionId} = await withRefusedEdit();
  await owner.edit(counter.clerk, {active: true});
  await counter.shop.sync.retry(actionId);
  await syncAll(owner, counter);
  expect((await owner.find(customer)).fields.name).toBe('Ravi K');
  expect(counter.status().refused).toBe(0);
});

test('discarding brings back the version that the server holds', async () => {
  const {counter, customer, actionId} = await withRefusedEdit();
  await counter.shop.sync.discard(actionId);
  expect((await counter.find(customer)).fields.name).toBe('Ravi Menon');
  expect(counter.status().refused).toBe(0);
});

test('an action that is only waiting cannot be discarded', async () => {
  const {counter, loan} = await world.withLoan();
  const payment = await counter.pay(loan, 5000);
  await counter.shop.sync.discard(payment.actionId);
  expect(await counter.find(payment)).not.toBeNull();
  expect(counter.status().waiting).toBe(1);
});

test('on a full disk a payment fails whole, and its number is not used up', async () => {
  const {owner, counter, loan} = await world.withLoan();
  const limitPages = pages => sql.raw(`pragma max_page_count = ${pages}`).execute(counter.shop.store.db);
  await limitPages(1);
  let saved = 0;
  const payUntilFull = async () => {
    for (; ; saved++) {
      await counter.pay(loan, 100);
    }
  };
  await expect(payUntilFull()).rejects.toMatchObject({code: 'SQLITE_FULL'});
  expect(await counter.rows('outbox')).toHaveLength(saved);
  expect(await counter.cash()).toBe(100 * saved - 1_000_000);

  await limitPages(100_000);
  expect((await counter.pay(loan, 100)).fields.provisionalNo).toContain(`${saved + 1}-`);
  await syncAll(counter, owner);
  expect(await owner.all('payment')).toHaveLength(saved + 1);
});
