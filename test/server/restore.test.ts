import {replayLoan} from '@core/loans';
import {folderBucket} from '../../dev/node/folderBucket';
import {afterRestore} from '../../server/maintenance';
import {scratchDatabase} from '../support/postgres';
import {startServer, type TestServer} from '../support/server';
import {dumpOf, restoreInto} from './backup';
import {call, Client, edited, jpeg} from './client';

let server: TestServer;
let owner: Client;
const cleanUps: (() => Promise<void>)[] = [];

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  owner = await Client.signIn(server);
});
afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));
afterAll(() => server.stop());

/** A new server on a backup, and the owner signed in to it on a new device. */
async function restore(backup: Buffer) {
  const database = await scratchDatabase();
  restoreInto(database.url, backup);
  await afterRestore(database.url);
  const restored = await startServer({databaseUrl: database.url, bucket: folderBucket(server.bucketFolder)});
  cleanUps.push(() => restored.stop().then(database.drop));
  return Client.signIn(restored, owner.email);
}

const backUp = () => dumpOf(server.databaseUrl, 'custom');
const ofType = (changes: any[], type: string) => changes.filter(change => change.type === type);

async function allVersions(client: Client) {
  const {changes, history} = await client.pull();
  const order = ({updatedAt, actionId, id}) => updatedAt + actionId + id;
  return [...history, ...changes].sort((one, other) => order(one).localeCompare(order(other)));
}

async function loanNumbers(client: Client, loans: {id: string}[]) {
  const stored = await Promise.all(loans.map(client.stored));
  return stored.map(({fields}) => [fields.loanNo, fields.formerNo].filter(Boolean).join(' was '));
}

test('a restored backup has the same figures and photos, a new epoch and no sessions', async () => {
  const loan = await owner.add(owner.pledge({startDate: owner.day(-30)}));
  await owner.add(owner.payment(loan));
  const {key} = (await owner.upload(jpeg('ring'))).body;
  const before = await owner.pull();
  const backup = backUp();
  const latecomer = await Client.signIn(server);

  const back = await restore(backup);
  const {changes, epoch} = await back.pull();
  expect(changes).toEqual(before.changes);
  const file = {loan: ofType(changes, 'loan')[0], items: ofType(changes, 'item'), events: ofType(changes, 'payment')};
  expect(replayLoan(file).state.principal).toBe(970_000);
  expect((await back.call('GET', `/media/${key}`)).bytes).toEqual(jpeg('ring'));
  expect(epoch).not.toBe(before.epoch);
  // A business that the backup lacks is not told that it was deleted, which would erase its phones.
  for (const {session} of [owner, latecomer]) {
    expect((await new Client(back.server, session).call('GET', '/sync')).code).toBe('signedOut');
    expect((await call(back.server, 'POST', '/auth/refresh', session)).code).toBe('signedOut');
  }
});

test('a photo uploaded after the backup still opens', async () => {
  const backup = backUp();
  const {key} = (await owner.upload(jpeg('ring'))).body;
  const back = await restore(backup);
  await back.upload(jpeg('swap'), key);
  expect((await back.call('GET', `/media/${key}`)).bytes).toEqual(jpeg('ring'));
});

test('devices send back what was lost, and it stands exactly as it did', async () => {
  const [loan, item, customer] = owner.pledge();
  await owner.add([loan, item, customer]);
  const backup = backUp();
  const counter = await owner.counter();
  await counter.add([counter.payment(loan), counter.event('release', loan, {provisionalNo: 'MAIN-R00001-XX'})]);
  await counter.add(counter.payment(loan, {date: counter.day(1)}));
  await owner.add(edited(customer, {name: 'Renamed'}));
  await owner.add(edited(item, {description: 'Bangle'}));
  await counter.add(counter.pledge());
  const [held, heldAtCounter, {since}] = [await allVersions(owner), await allVersions(counter), await owner.pull()];

  const back = await restore(backup);
  expect((await back.call('GET', `/sync?since=${since}&wait=55`)).body.changes).toEqual([]);
  const pairing = (await back.call('POST', '/devices/pairings', {branchId: back.session.branchId})).body;
  const counterBack = new Client(back.server, (await call(back.server, 'POST', '/auth/pair', pairing)).body);
  const {results} = (await counterBack.push(heldAtCounter)).body;
  expect(results.filter(({status}) => status !== 'accepted')).toMatchObject([{code: 'ownerDeviceOnly'}]);
  expect(new Set((await back.push(held)).body.results.map(({status}) => status))).toEqual(new Set(['accepted']));
  expect(await allVersions(back)).toEqual(held);
});

test('a number that is taken meanwhile stays findable, the others are kept, and no gap is left', async () => {
  const backup = backUp();
  const lost = [];
  for (let count = 0; count < 4; count += 1) {
    lost.push(await owner.add(owner.pledge()));
  }
  const held = await allVersions(owner);

  const back = await restore(backup);
  await back.push(held.slice(-3));
  const fresh = await back.add(back.pledge());
  await back.push(held);
  expect(await loanNumbers(back, [fresh, ...lost, await back.add(back.pledge())])).toEqual([
    'MAIN-00001',
    'MAIN-00005 was MAIN-00001',
    'MAIN-00002',
    'MAIN-00003',
    'MAIN-00004',
    'MAIN-00006',
  ]);
});

test('a number that only a second phone had heard of stays findable', async () => {
  const backup = backUp();
  await owner.add(owner.pledge());
  const unanswered = owner.action(owner.pledge());
  await owner.push(unanswered);
  const held = await allVersions(owner);

  const back = await restore(backup);
  await back.push(unanswered);
  const {since} = await back.pull();
  await back.push(held);
  const news = (await back.pull(since)).changes.find(({id}) => id === unanswered[0].id);
  expect(news.fields).toMatchObject({loanNo: 'MAIN-00001', formerNo: 'MAIN-00002'});
});

test('what a counter device sends back without the right, or long after, is kept and shown to the owner', async () => {
  const counter = await owner.counter();
  const loan = await counter.add(counter.pledge());
  const claim = {staffId: counter.clerk.id, deviceId: owner.session.deviceId, updatedAt: owner.instant()};
  const restored = (await restore(backUp())).server as TestServer;
  async function flagsOf(sent) {
    const paired = await (await Client.signIn(restored, owner.email)).counter();
    return (await paired.stored(await paired.add(sent, claim))).flags;
  }
  expect(await flagsOf(counter.entry())).toBeUndefined();
  expect(await flagsOf(counter.event('waiver', loan, {amount: 500_00}))).toEqual(['unverified']);
  restored.clock.set(restored.clock.now() + 8 * 86_400_000);
  expect(await flagsOf(counter.entry())).toEqual(['unverified']);
});
