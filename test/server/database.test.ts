import {randomBytes} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {rotateMasterKey} from '../../server/maintenance';
import {query, scratchDatabase} from '../support/postgres';
import {startServer, TEST_MASTER_KEY, type TestServer} from '../support/server';
import {call, Client} from './client';

let database: Awaited<ReturnType<typeof scratchDatabase>>;
const servers: TestServer[] = [];
const start = async (options = {}) =>
  servers[servers.push(await startServer({databaseUrl: database.url, ...options})) - 1];

async function until(holds: () => Promise<unknown>) {
  while (!(await holds())) {
    await sleep(20);
  }
}

/** Makes the commit of each ledger entry take half a second. Returns a wait for one to be under way. */
async function slowDownEntries() {
  await query(
    database.url,
    `create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.5); return null; end';
     create constraint trigger dawdle after insert on versions initially deferred
     for each row when (new.type = 'ledgerEntry') execute function dawdle()`,
  );
  const sleepers = `select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;
  return (push: Promise<unknown>) => {
    let isOver = false;
    void push.finally(() => (isOver = true));
    return until(async () => isOver || (await query(database.url, sleepers)).length > 0);
  };
}

beforeEach(async () => {
  database = await scratchDatabase();
});
afterEach(async () => {
  await Promise.all(servers.splice(0).map(server => server.stop()));
  await database.drop();
});

test('servers that start at once on an empty database share its sessions and news', async () => {
  const [first, ...rest] = await Promise.all([start(), start(), start(), start()]);
  const owner = await Client.signIn(first);
  const {since} = await owner.pull();
  const held = rest.map(server => new Client(server, owner.session).call('GET', `/sync?wait=50&since=${since}`));
  await sleep(100);
  const {id} = await owner.add(owner.customer());
  expect(await Promise.all(held)).toMatchObject(rest.map(() => ({body: {changes: [{id}]}})));
});

test('a slow commit is not lost behind a cursor', async () => {
  const [one, other] = [await start(), await start()];
  const slow = await Client.signIn(one);
  const [quick, reader] = [await Client.signIn(other, slow.email), await Client.signIn(other, slow.email)];
  const {since} = await reader.pull();
  const underWay = await slowDownEntries();

  const entry = slow.add(slow.entry());
  await underWay(entry);
  const during = await reader.pull(since);
  const customer = await quick.add(quick.customer());
  const between = await reader.pull(during.since);
  await entry;
  const seen = [during, between, await reader.pull(between.since)].flatMap(({changes}) => changes);
  expect(seen.map(({id}) => id)).toEqual([(await entry).id, customer.id]);
});

test('the server outlives the database going away in the middle of a push', async () => {
  const [server, other] = [await start(), await start()];
  const owner = await Client.signIn(server);
  const {since} = await owner.pull();
  const underWay = await slowDownEntries();
  const [{name}] = await query(database.url, 'select current_database() as name');
  const administer = (statement: string) => query(process.env.DATABASE_URL!, statement);

  const action = owner.action([owner.entry()]);
  const cut = owner.push(action);
  await underWay(cut);
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and application_name = 'pledgewell'`,
  );
  await cut;
  expect((await call(server, 'GET', '/health')).status).toBe(503);
  expect((await owner.push(action)).status).toBeGreaterThanOrEqual(500);

  await administer(`alter database ${name} allow_connections true`);
  const held = new Client(other, owner.session).call('GET', `/sync?wait=50&since=${since}`);
  expect((await owner.push(action)).body.results).toMatchObject([{status: 'accepted'}]);
  expect((await held).body.changes).toMatchObject([{id: action[0].id}]);
});

test('held pulls hold no connection', async () => {
  const owner = await Client.signIn(await start());
  const {since} = await owner.pull();
  const held = Array.from({length: 100}, () => owner.call('GET', `/sync?wait=50&since=${since}`));
  await sleep(300);
  await owner.add(owner.customer());
  expect((await Promise.all(held)).map(({body}) => body.changes.length)).toEqual(held.map(() => 1));
});

test('after a rotation only the new master key opens the records, and sessions go on', async () => {
  const newKey = randomBytes(32);
  const owner = await Client.signIn(await start({masterKeys: [TEST_MASTER_KEY, newKey]}));
  const customer = await owner.add(owner.customer());
  await expect(start({masterKeys: [newKey]})).rejects.toThrow('master key');
  await expect(rotateMasterKey(database.url, [newKey])).rejects.toThrow('master key');

  expect(await rotateMasterKey(database.url, [newKey, TEST_MASTER_KEY])).toBe(1);
  await expect(start()).rejects.toThrow('master key');
  const rotated = new Client(await start({masterKeys: [newKey]}), owner.session);
  expect((await rotated.pull()).changes).toEqual((await owner.pull()).changes);
  const twin = await rotated.save(rotated.customer({phone: customer.fields.phone}));
  expect(twin.records).toMatchObject([{fields: {duplicateOf: customer.id}}]);
});
