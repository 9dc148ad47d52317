import {openDevice, servicesFor, signIn} from '../../dev/node';
import {cut, isPull, openLine} from './line';
import {usingServer} from './phones';

const world = usingServer({limits: {pageVersions: 10}});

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
