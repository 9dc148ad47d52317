import {PHOTO_CACHE_BYTES} from '@/sync/photoCache';
import {cut, loginPage, until} from './line';
import {jpeg, syncAll, usingServer} from './phones';

const world = usingServer();
const addPhoto = (phone, bytes = jpeg()) => phone.shop.photos.add(bytes, 'image/jpeg');
const keysOn = async phone => (await phone.rows('photos')).map(photo => photo.key).sort();

test('a photo taken offline is sent by itself, and fetched ahead by the second phone', async () => {
  const {owner, counter, customer} = await world.withLoan();
  counter.services.network.setConnected(false);
  const photoKey = await addPhoto(counter);
  await counter.lend(customer, {photoKey});
  await counter.restart();
  expect(counter.status().photosWaiting).toBe(1);
  counter.shop.sync.start();
  counter.services.network.setConnected(true);
  await until(() => counter.status().photosWaiting + counter.status().waiting === 0);

  await owner.sync();
  owner.services.network.setConnected(false);
  expect([...(await owner.shop.photos.load(photoKey)).bytes]).toEqual([...jpeg()]);
});

test('records do not wait for photos', async () => {
  const {owner, counter, customer} = await world.withLoan();
  const photoKey = await addPhoto(counter);
  const loan = await counter.lend(customer, {photoKey});
  counter.line.meddle = (config, pass) => (config.url === '/media' ? cut() : pass());
  await expect(counter.sync()).rejects.toMatchObject({code: 'unreachable'});
  await owner.sync();
  expect(await owner.find(loan)).not.toBeNull();
  expect(await owner.shop.photos.load(photoKey)).toBe('missing');

  counter.line.meddle = null;
  await counter.sync();
  expect(await owner.shop.photos.load(photoKey)).toMatchObject({mimeType: 'image/jpeg'});
});

test('a Wi-Fi login page is taken neither for an upload nor for a photo', async () => {
  const {owner, counter} = await world.withLoan();
  const key = await addPhoto(counter);
  counter.line.meddle = owner.line.meddle = (config, pass) =>
    config.url.startsWith('/media') ? loginPage(config) : pass();
  await expect(counter.sync()).rejects.toMatchObject({code: 'unreachable'});
  expect(counter.status().photosWaiting).toBe(1);
  expect(await owner.shop.photos.load(key)).toBe('missing');
  expect(await keysOn(owner)).toEqual([]);
});

test('a file that the server turns away holds up no other photo', async () => {
  const {owner, counter} = await world.withLoan();
  const good = await addPhoto(counter);
  const bad = await addPhoto(counter, new Uint8Array(50));
  await syncAll(counter, owner);
  expect(await owner.shop.photos.load(good)).toMatchObject({mimeType: 'image/jpeg'});
  expect(await keysOn(counter)).toContain(bad);
});

test("another business's photo is hidden", async () => {
  const [one, other] = [await world.owner(), await world.owner()];
  const key = await addPhoto(one);
  await one.sync();
  expect(await other.shop.photos.load(key)).toBe('hidden');
});

test('a full cache drops the photos longest unseen, and never an unsent one', async () => {
  const phone = await world.owner();
  const size = PHOTO_CACHE_BYTES * 0.4;
  const rows = ['unsent', 'old', 'recent', 'newest'].map((key, usedAt) => ({
    key,
    usedAt,
    size,
    uploaded: usedAt ? 1 : 0,
    mimeType: 'image/jpeg',
    bytes: jpeg(),
  }));
  await phone.shop.store.db.insertInto('photos').values(rows).execute();
  const added = await addPhoto(phone);
  expect(await keysOn(phone)).toEqual([added, 'newest', 'recent', 'unsent'].sort());
});
