import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {sentChange} from '@core/protocol';
import {isRecordType, ruleOf} from '@core/records';
import {startServer, type TestServer} from '../support/server';
import {dumpOf} from './backup';
import {Client, draft} from './client';
import {actionsOfEveryType} from './everyType';

const SEED = 20270107;
const LANES = 8;

let server: TestServer;
let owner: Client;
let records: any[];

beforeAll(async () => {
  // The clock stands still, so that not even a device's last sync time changes.
  const now = Date.parse('2027-03-10T09:00:00Z');
  server = await startServer({clock: {now: () => now, set() {}, advance() {}}});
  owner = await Client.signIn(server);
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  await owner.push(actionsOfEveryType(owner, east.id).flatMap(action => owner.action(action)));
  records = (await owner.pull()).changes;
});
afterAll(() => server.stop());

const oddValue = fc.oneof(
  fc.jsonValue({maxDepth: 3}),
  fc.constantFrom<unknown>(
    ...[undefined, '', '\0', '\ud800', 'x'.repeat(6000), -1, 0.5, 1e308, 2 ** 53, '2027-02-30', '0000-01-01T00:00:00Z'],
    ...['constructor', {valueOf: 1}, {inner: {toString: 1}}, JSON.parse(`${'['.repeat(200)}${']'.repeat(200)}`)],
  ),
);

/** A real record with one value replaced, in its fields or around them. */
const alteredChange = (value: fc.Arbitrary<unknown>) =>
  fc.tuple(fc.nat(), fc.nat(), value, fc.boolean()).map(([which, where, odd, isNew]) => {
    const record = records[which % records.length];
    const change = {
      ...record,
      fields: {...record.fields},
      actionId: randomUUID(),
      id: isNew ? randomUUID() : record.id,
    };
    const places = [
      ...Object.keys(sentChange.shape).map(name => [change, name]),
      ...Object.keys(change.fields).map(name => [change.fields, name]),
    ];
    const [holder, name] = places[where % places.length];
    holder[name] = odd;
    return JSON.parse(JSON.stringify(change));
  });

const isWellFormed = change =>
  sentChange.safeParse(change).success &&
  isRecordType(change.type) &&
  ruleOf(change.type).schema.safeParse(change.fields).success;

const json = (method: string, path: string, body: unknown) => ({
  method,
  path,
  type: 'application/json',
  body: JSON.stringify(body),
});

function malformedRequests() {
  const route = fc.constantFrom(
    ...['request', 'verify', 'refresh', 'pair', 'confirm'].map(name => ['POST', `/auth/${name}`]),
    ...[
      ['POST', '/devices/pairings'],
      ['POST', '/sync'],
      ['POST', '/media'],
      ['DELETE', '/business'],
    ],
  );
  const oddBody = fc.dictionary(
    fc.constantFrom('email', 'code', 'refreshToken', 'branchId', 'changes', 'key'),
    oddValue,
  );
  const type = fc.constantFrom(
    'application/json',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    ';',
  );
  const part = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const text = fc.oneof(
    fc.string(),
    fc.constantFrom('{"changes":[', '['.repeat(9000), part, `${part}a\r\n--b--`, '--b\r\n'),
  );
  const address = fc.constantFrom(
    ['GET', '/sync?since='],
    ['GET', '/sync?wait=x'],
    ['GET', '/media/'],
    ['DELETE', '/devices/'],
    ['PUT', '/'],
  );
  return fc.oneof(
    {
      weight: 3,
      arbitrary: alteredChange(oddValue)
        .filter(change => !isWellFormed(change))
        .map(change => json('POST', '/sync', {changes: [change]})),
    },
    fc.tuple(route, fc.oneof(oddValue, oddBody)).map(([[method, path], body]) => json(method, path, body)),
    fc.tuple(route, type, text).map(([[method, path], contentType, body]) => ({method, path, type: contentType, body})),
    fc
      .tuple(address, fc.oneof(fc.string(), fc.constantFrom('%00', '%ff', 'a'.repeat(500))))
      .map(([[method, path], rest]) => ({method, path: path + rest})),
  );
}

/** Sends them all, and returns those that the server failed on or refused without its error body. */
async function faultsAmong(requests: any[]) {
  const faults = [];
  const queue = requests.values();
  const lane = async () => {
    for (const {method, path, type, body} of queue) {
      const headers = {authorization: `Bearer ${owner.session.accessToken}`, ...(type && {'content-type': type})};
      const response = await fetch(server.url + path, {method, headers, body});
      const reply: any = await response.json();
      if (response.status >= 500 || !(reply.serverTime || (reply.error.code && reply.error.message))) {
        faults.push({method, path, body, reply});
      }
    }
  };
  await Promise.all(Array.from({length: LANES}, lane));
  return faults.slice(0, 3);
}

const storedRows = () =>
  dumpOf(server.databaseUrl, 'plain')
    .toString()
    .split('\n')
    .filter(line => line.includes('\t'))
    .sort();

test('10,000 malformed requests give no 5xx and change no data', async () => {
  const before = storedRows();
  expect(await faultsAmong(fc.sample(malformedRequests(), {seed: SEED, numRuns: 10_000}))).toEqual([]);
  expect(storedRows()).toEqual(before);
}, 240_000);

test('well-formed changes that name the wrong records give no 5xx', async () => {
  const realValue = fc.constantFrom<unknown>(true, null, ...records.flatMap(({id, type}) => [id, id, type]));
  const pushes = fc
    .array(alteredChange(fc.oneof(realValue, oddValue)).filter(isWellFormed), {minLength: 25, maxLength: 25})
    .map(changes => json('POST', '/sync', {changes}));
  expect(await faultsAmong(fc.sample(pushes, {seed: SEED, numRuns: 120}))).toEqual([]);
  expect((await owner.pull()).changes.filter(change => !isWellFormed(change))).toEqual([]);
});
