import {numberKey} from '@/store/searchKeys';
import {signIn} from '../../dev/node';
import {snapshotRecords} from '../support/snapshot';
import {cut, isPush} from './line';
import {jpeg, syncAll, usingServer} from './phones';

const objects = new Map();
const bucket = {
  put: async (key, bytes) => objects.set(key, bytes),
  get: async key => objects.get(key) ?? null,
};
const world = usingServer({bucket});

async function backUp() {
  const restoreRecords = await snapshotRecords(world.server.databaseUrl);
  const keys = new Set(objects.keys());
  return () => {
    [...objects.keys()].filter(key => !keys.has(key)).forEach(key => objects.delete(key));
    return restoreRecords();
  };
}

const pairAgain = async (counter, owner) =>
  counter.account.pair((await owner.shop.server.createPairing(counter.shop.identity.branchId)).qrText);
const held = async phone =>
  (await phone.rows('records'))
    .map(row => ({...row, fields: JSON.parse(row.fields)}))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

test('phones give a restored server what it lost, with the numbers that were printed', async () => {
  const {owner, counter, loan} = await world.withLoan();
  const restore = await backUp();
  const photoKey = await counter.shop.photos.add(jpeg(), 'image/jpeg');
  const customer = await counter.register('Lata Rao', '9000000002');
  const lost = await counter.lend(customer, {photoKey});
  await counter.edit((await counter.all('item')).at(-1), {description: 'Chain'});
  await counter.pay(lost, 5000);
  await owner.pay(loan, 7000);
  await syncAll(counter, owner);
  const before = await held(owner);
  const unsent = await counter.lend(customer);

  await restore();
  await expect(counter.sync()).rejects.toMatchObject({status: 401});
  const newPhone = await world.owner(owner.email);
  expect(await newPhone.find(lost)).toBeNull();
  await pairAgain(counter, newPhone);
  counter.line.meddle = (config, pass) => (isPush(config) && config.data.includes(lost.id) ? pass().then(cut) : pass());
  await expect(counter.sync()).rejects.toMatchObject({code: 'unreachable'});
  counter.line.meddle = null;
  await counter.restart();
  await signIn(owner, world.server, owner.email);
  await syncAll(counter, owner, newPhone);

  expect(await held(newPhone)).toEqual(expect.arrayContaining(before));
  expect((await newPhone.find(unsent)).fields.loanNo).toBe('MAIN-00003');
  expect([...(await newPhone.shop.photos.load(photoKey)).bytes]).toEqual([...jpeg()]);
  for (const phone of [owner, counter]) {
    expect(await held(phone)).toEqual(await held(newPhone));
    expect(phone.status()).toMatchObject({waiting: 0, refused: 0, photosWaiting: 0});
  }
});

test('a printed number that was given out again still finds its loan', async () => {
  const {owner, counter, customer} = await world.withLoan();
  const restore = await backUp();
  const lost = await counter.lend(customer);
  await counter.sync();
  await restore();
  await signIn(owner, world.server, owner.email);
  const usurper = await owner.lend(customer);
  await owner.sync();
  await pairAgain(counter, owner);
  await syncAll(counter, owner);

  expect((await owner.find(lost)).fields).toMatchObject({loanNo: 'MAIN-00003', formerNo: 'MAIN-00002'});
  const found = (await counter.rows('numbers')).filter(row => row.key === numberKey('MAIN-00002'));
  expect(found.map(row => row.recordId).sort()).toEqual([lost.id, usurper.id].sort());
});

test('work by someone whom the backup lacks goes by itself once the owner has sent them back', async () => {
  const {owner, loan} = await world.withLoan();
  const restore = await backUp();
  const counter = await world.counter(owner);
  const payment = await counter.pay(loan, 5000);
  await restore();
  await pairAgain(counter, await world.owner(owner.email));
  await counter.sync();
  expect(await counter.rows('outbox')).toMatchObject([{refusalCode: 'unknownStaff'}]);

  await signIn(owner, world.server, owner.email);
  await syncAll(owner, counter);
  expect(counter.status().refused).toBe(0);
  expect(await owner.find(payment)).not.toBeNull();
});

test('a counter phone that becomes the owner’s does not send back another branch without its opening cash', async () => {
  const {owner, counter} = await world.withLoan();
  const restore = await backUp();
  await owner.act(work => work.put('branch', {name: 'East', code: 'EAST', openingCashFirstDay: 5000_00}));
  await syncAll(owner, counter);
  await restore();
  await signIn(counter, world.server, owner.email);
  await counter.sync();
  await signIn(owner, world.server, owner.email);
  await syncAll(owner, counter);
  const east = (await counter.all('branch')).find(({fields}) => fields.code === 'EAST');
  expect(east.fields.openingCashFirstDay).toBe(5000_00);
});
