// A phone does not pull its own work back, and misses nothing by that.
import {cut, isPull, isPush, until} from './line';
import {syncAll, usingServer} from './phones';

const world = usingServer();

/** Lists the ids that reach this phone in pulls, and counts its held pulls. */
function watchPulls(phone, onPush = (_, pass) => pass()) {
  const seen = {ids: [], held: 0};
  phone.line.meddle = async (config, pass) => {
    if (!isPull(config)) {
      return isPush(config) ? onPush(config, pass) : pass();
    }
    seen.held += config.params.wait ? 1 : 0;
    const reply = await pass();
    seen.ids.push(...JSON.parse(reply.data).changes.map(({id}) => id));
    return reply;
  };
  return seen;
}

const recordsOn = async phone =>
  (await phone.rows('records'))
    .map(row => ({...row, fields: JSON.parse(row.fields)}))
    .sort((one, other) => one.id.localeCompare(other.id));

test('a phone that is level gets its number from the push, and pulls nothing', async () => {
  const {owner, counter, loan} = await world.withLoan();
  const pulled = watchPulls(counter);
  const payment = await counter.pay(loan, 500_00);
  await counter.register('Asha Rao', '9000000002');
  await syncAll(counter, owner);
  expect(pulled.ids).toEqual([]);
  expect((await counter.find(payment)).fields.receiptNo).toBe('MAIN-R00001');
  expect(await recordsOn(counter)).toEqual(await recordsOn(owner));
});

test('a phone that is behind still pulls what came before its push', async () => {
  const {owner, counter, loan} = await world.withLoan();
  const earlier = await owner.pay(loan, 100_00);
  await owner.sync();
  const pulled = watchPulls(counter);
  const own = await counter.pay(loan, 200_00);
  await counter.sync();
  expect(pulled.ids).toEqual([earlier.id, own.id]);
});

test.each([
  ['arrives', false],
  ['is lost', true],
])('a held pull brings another phone’s payment after a push whose reply %s', async (_, isLost) => {
  const {owner, counter, loan} = await world.withLoan();
  let pushed = false;
  const pulled = watchPulls(counter, async (__, pass) => {
    const reply = await pass();
    pushed = true;
    return isLost ? cut() : reply;
  });
  counter.shop.sync.start();
  await until(() => pulled.held > 0);
  // A call of its own lets the pull reach the server first.
  await owner.sync();
  const own = await counter.pay(loan, 100_00);
  await until(() => (isLost ? pushed : pushed && counter.status().waiting === 0));
  const other = await owner.pay(loan, 200_00);
  await owner.sync();

  await until(() => counter.find(other));
  expect(pulled.ids.includes(own.id)).toBe(isLost);
  expect(await counter.rows('outbox')).toEqual([]);
  expect(await recordsOn(counter)).toEqual(await recordsOn(owner));
});

test('a backlog of several batches arrives in order, though a later one is cut once', async () => {
  const {owner, counter, loan} = await world.withLoan();
  for (let action = 0; action < 5; action++) {
    await counter.act(work => {
      for (let count = 0; count < 450; count++) {
        work.put('customer', {name: 'Asha Rao', phone: `91${action}0000${100 + count}`});
      }
    });
    await counter.pay(loan, (action + 1) * 100);
  }
  let pushes = 0;
  const pulled = watchPulls(counter, (_, pass) => (++pushes === 2 ? cut() : pass()));
  await expect(counter.sync()).rejects.toMatchObject({code: 'unreachable'});
  expect(counter.status().waiting).toBe(6);
  await syncAll(counter, owner);
  expect(pulled.ids).toEqual([]);
  expect((await owner.all('payment')).map(({fields}) => [fields.amount, fields.receiptNo])).toEqual(
    [1, 2, 3, 4, 5].map(count => [count * 100, `MAIN-R0000${count}`]),
  );
});
