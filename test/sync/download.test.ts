import {openDevice, servicesFor, signIn} from '../../dev/node';
import {cut, isPull, openLine} from './line';
import {usingServer} from './phones';

const world = usingServer({limits: {pageVersions: 10, pageBytes: 9000}});

test('a first download shows its progress, and goes on from where it was cut', async () => {
  const owner = await world.owner();
  for (let count = 10; count < 57; count++) {
    await owner.register(`Customer ${count}`, `90000000${count}`);
  }
  await owner.sync();
  const line = openLine();
  const phone = await openDevice(servicesFor(world.server, {adapter: line.adapter}));
  await signIn(phone, world.server, owner.email);
  const pulls = () => line.requests.filter(isPull).length;
  line.meddle = (_, pass) => (pulls() > 2 ? cut() : pass());
  await expect(phone.sync()).rejects.toMatchObject({code: 'unreachable'});
  await phone.restart();
  expect(phone.shop.sync.status()).toMatchObject({ready: false, download: {done: 20, total: 50}, lastSyncedAt: null});

  line.meddle = null;
  const shown = [];
  phone.shop.sync.subscribe(() => shown.push(phone.shop.sync.status().download));
  await phone.sync();
  expect(shown).toContainEqual({done: 50, total: 50});
  expect(line.requests.filter(config => isPull(config) && !config.params.since)).toHaveLength(1);
  expect(phone.shop.sync.status()).toMatchObject({ready: true, download: null});
  expect(await phone.shop.store.db.selectFrom('customers').select('id').execute()).toHaveLength(47);
  await phone.close();
});

test('a first download counts the loans that it has replayed', async () => {
  const owner = await world.owner();
  const customer = await owner.register();
  for (let count = 0; count < 250; count++) {
    await owner.lend(customer);
  }
  await owner.sync();
  const phone = await openDevice(servicesFor(world.server));
  await signIn(phone, world.server, owner.email);
  const shown = new Set();
  phone.shop.sync.subscribe(() => shown.add(phone.shop.sync.status().replayedPct));
  await phone.sync();
  expect([...shown]).toEqual([0, 80, 100]);
  expect(await phone.shop.store.db.selectFrom('loans').select('id').execute()).toHaveLength(250);
  await phone.close();
});

test('pages that fill up before their stop leave no gap', async () => {
  const owner = await world.owner();
  for (let count = 10; count < 70; count++) {
    const address = count % 20 < 8 ? 'Long Street '.repeat(80) : '';
    await owner.act(work => work.put('customer', {name: 'Asha Rao', phone: `90000000${count}`, address}));
  }
  await owner.sync();
  const phone = await world.owner(owner.email);
  const starts = phone.line.requests.filter(isPull).map(({params}) => params.since);
  expect(starts.length).toBeGreaterThan(7);
  expect(new Set(starts).size).toBe(starts.length);
  expect(await phone.rows('customers')).toHaveLength(60);
});
