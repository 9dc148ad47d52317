import {randomUUID} from 'node:crypto';
import {recordRules, ruleOf} from '@core/records';
import {inBusiness, openDatabase} from '../../server/db/connection';
import {startServer, type TestServer} from '../support/server';
import {call, Client, draft, jpeg, mailedCode} from './client';
import {actionsOfEveryType} from './everyType';

let server: TestServer;
let owner: Client;
let stranger: Client;
let otherBranch: Client;
let revoked: Client;
let actions: any[][];
let photoKey: string;
let before: unknown;

async function holdings() {
  const {changes, history, since} = await owner.pull();
  const {devices} = (await owner.call('GET', '/devices')).body;
  const photo = (await owner.call('GET', `/media/${photoKey}`)).bytes;
  return {changes, history, since, photo, devices: devices.map(({id, revokedAt}) => [id, revokedAt])};
}

/** The action as it was, again under a new action id, and again with new record ids too. */
function variantsOf(action: any[]) {
  const anew = records => owner.action(records);
  return [action, anew(action), anew(action.map(change => ({...change, id: randomUUID()})))];
}

const signedInRoutes = (): [string, string, unknown?][] => [
  ['GET', '/sync'],
  ['POST', '/sync', {changes: actions.flatMap(action => owner.action(action))}],
  ['GET', '/devices'],
  ['POST', '/devices/pairings', {branchId: owner.session.branchId}],
  ['DELETE', `/devices/${owner.session.deviceId}`],
  ['GET', `/media/${photoKey}`],
  ['POST', '/auth/confirm', {email: owner.email, code: server.codeFor(owner.email)}],
  ['POST', '/auth/sign-out'],
  ['DELETE', '/business', {email: owner.email, code: server.codeFor(owner.email)}],
];

beforeAll(async () => {
  server = await startServer();
  [owner, stranger] = [await Client.signIn(server), await Client.signIn(server)];
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const west = await owner.add(draft('branch', {name: 'West', code: 'WEST'}));
  otherBranch = await owner.counter(west.id);
  revoked = await Client.signIn(server, owner.email);
  await owner.call('DELETE', `/devices/${revoked.session.deviceId}`);
  actions = actionsOfEveryType(owner, east.id).map(action => owner.action(action));
  await owner.push(actions.flat());
  photoKey = (await owner.upload(jpeg('theirs'))).body.key;
  await mailedCode(server, owner.email);
  before = await holdings();
});
afterEach(async () => expect(await holdings()).toEqual(before));
afterAll(() => server.stop());

test('these tests cover every record type and every route that needs a token', async () => {
  expect(new Set((await owner.pull()).changes.map(({type}) => type))).toEqual(new Set(Object.keys(recordRules)));
  const {paths} = (await call(server, 'GET', '/openapi.json')).body;
  const guarded = Object.values<any>(paths).flatMap(path => Object.values<any>(path).filter(route => !route.security));
  expect(guarded).toHaveLength([...signedInRoutes(), 'upload'].length);
});

test.each([
  ['a revoked device', () => revoked, 'deviceRevoked'],
  ['a caller without a token', () => new Client(server, {}), 'signedOut'],
  ['a refresh token used for access', () => new Client(server, {accessToken: owner.session.refreshToken}), 'signedOut'],
])('%s gets nothing from any route', async (_, client, code) => {
  for (const [method, path, body] of signedInRoutes()) {
    expect({path, ...(await client().call(method, path, body))}).toMatchObject({path, status: 401, code});
  }
  expect(await client().upload(jpeg('swap'), photoKey)).toMatchObject({status: 401, code});
});

test('another business reads and changes no record, even with the real ids', async () => {
  for (const action of actions.flatMap(variantsOf)) {
    expect((await stranger.push(action)).body).toMatchObject({results: [{status: 'refused'}], records: []});
  }
  expect((await stranger.pull()).changes).toHaveLength(3);

  // In its own owner's name, a record that names nothing else is simply its own.
  await stranger.push(actions.flatMap(action => stranger.action(action)));
  const own = (await stranger.pull()).changes.slice(3);
  expect(own.map(({type}) => type)).toEqual(['branch', 'scheme', 'metalRate', 'customer']);
  expect(own.at(-1)).toMatchObject({deviceId: stranger.session.deviceId, fields: {duplicateOf: null}});
});

test('another business gets nothing from the other routes', async () => {
  const proof = {email: owner.email, code: server.codeFor(owner.email)};
  expect((await stranger.call('GET', '/devices')).body.devices).toMatchObject([{id: stranger.session.deviceId}]);
  expect((await stranger.call('DELETE', `/devices/${owner.session.deviceId}`)).status).toBe(404);
  expect((await stranger.call('POST', '/devices/pairings', {branchId: owner.session.branchId})).status).toBe(404);
  expect((await stranger.call('GET', `/media/${photoKey}`)).status).toBe(403);
  expect((await stranger.upload(jpeg('swap'), photoKey)).status).toBe(403);
  expect((await stranger.call('POST', '/auth/confirm', proof)).code).toBe('wrongCode');
  expect((await stranger.call('DELETE', '/business', proof)).code).toBe('wrongCode');
});

test('another branch’s device gets only what the whole business shares', async () => {
  const {changes, history} = await otherBranch.pull();
  const shared = ['business', 'branch', 'staff', 'scheme', 'metalRate', 'customer', 'importBatch'];
  expect(new Set([...changes, ...history].map(({type}) => type))).toEqual(new Set(shared));
  const staff = changes.filter(({type}) => type === 'staff');
  expect(staff.map(({id}) => id)).toEqual([owner.session.staffId, otherBranch.session.staffId]);
});

test('another branch’s device writes nothing of this one, even in the owner’s name', async () => {
  for (const action of actions.filter(([{type}]) => !['customer', 'metalRate'].includes(type))) {
    // Repeating a shared record, which it holds, is harmless.
    const attempts = variantsOf(action).slice(ruleOf(action[0].type).heldBy === 'business' ? 2 : 0);
    for (const attempt of attempts) {
      expect((await otherBranch.push(attempt)).body).toMatchObject({results: [{status: 'refused'}], records: []});
    }
    const inItsBranch = action.map(one => ({...one, fields: {...one.fields, branchId: otherBranch.session.branchId}}));
    expect((await otherBranch.push(owner.action(inItsBranch))).body.results).toMatchObject([{status: 'refused'}]);
  }
  for (const [method, path, body] of signedInRoutes().filter(([, route]) => /devices|business/.test(route))) {
    expect((await otherBranch.call(method, path, body)).code).toBe('ownerDeviceOnly');
  }
});

test('calls that are served together each keep their own device’s scope', async () => {
  const loan = actions.find(([{type}]) => type === 'loan')!;
  const devices = Array(6).fill([owner, otherBranch, revoked]).flat();
  for (const ask of [device => device.push(loan), device => device.call('GET', '/sync')]) {
    const replies = await Promise.all(devices.map(ask));
    expect(replies.map(({status, bytes}) => [status, bytes.includes('MAIN-00001')])).toEqual(
      devices.map(device => [device === revoked ? 401 : 200, device === owner]),
    );
  }
});

test('the database keeps businesses apart when a query forgets to', async () => {
  const db = openDatabase(server.databaseUrl);
  const asStranger = work => inBusiness(db, stranger.session.businessId, work);
  try {
    for (const table of ['versions', 'devices', 'businesses'] as const) {
      expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
      const rows = await asStranger(trx => trx.selectFrom(table).selectAll().execute());
      expect(JSON.stringify(rows)).not.toMatch(owner.session.businessId);
    }
    const plant = trx => trx.updateTable('versions').set({business_id: owner.session.businessId}).execute();
    await expect(asStranger(plant)).rejects.toThrow('row-level');
    await asStranger(trx => trx.deleteFrom('versions').execute());
  } finally {
    await db.destroy();
  }
});
