import {randomUUID} from 'node:crypto';
import {MAX_PHOTO_BYTES, photoKeyFor} from '@core/protocol';
import {startServer, type TestServer} from '../support/server';
import {dumpOf} from './backup';
import {openTestBucket} from './bucket';
import {call, Client, draft, edited, jpeg, mailedCode} from './client';

let bucket: Awaited<ReturnType<typeof openTestBucket>>;
let server: TestServer;
let owner: Client;
let key: string;

beforeAll(async () => {
  bucket = await openTestBucket();
  server = await startServer({bucket});
});
beforeEach(async () => {
  owner = await Client.signIn(server);
  key = photoKeyFor(owner.session.businessId, randomUUID());
});
afterAll(async () => {
  await server.stop();
  await bucket.close();
});

const deleteBusiness = async (client: Client) =>
  client.call('DELETE', '/business', {email: owner.email, code: await mailedCode(client.server, owner.email)});

test('a photo is missing until it is uploaded, and then every device of the business gets it', async () => {
  const counter = await owner.counter();
  expect((await counter.call('GET', `/media/${key}`)).status).toBe(404);
  expect((await owner.upload(jpeg('ring'), key)).body).toEqual({key});
  const {bytes, headers} = await counter.call('GET', `/media/${key}`);
  expect(bytes).toEqual(jpeg('ring'));
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
  expect((await counter.upload(jpeg('chain'))).body.key).toMatch(owner.session.businessId);
  expect(await bucket.get(`${owner.session.businessId}/none`)).toBeNull();
});

test('the first upload under a key stands', async () => {
  const download = async () => (await owner.call('GET', `/media/${key}`)).bytes.toString('latin1');
  const seen = await Promise.all(['a', 'b', 'c'].map(text => owner.upload(jpeg(text), key).then(download)));
  expect((await owner.upload(jpeg('swap'), key)).body).toEqual({key});
  expect(new Set(seen)).toEqual(new Set([await download()]));
});

test('only photos within the size limit are taken', async () => {
  const ofSize = (bytes: number) => jpeg('x'.repeat(bytes - 4));
  expect((await owner.upload(Buffer.from('<svg></svg>'))).code).toBe('unsupportedType');
  expect((await owner.upload(ofSize(MAX_PHOTO_BYTES + 1))).code).toBe('tooLarge');
  expect((await owner.upload(jpeg('a'), `${owner.session.businessId}/../a`)).code).toBe('badRequest');
  expect((await owner.call('POST', '/media', {file: 'a'})).code).toBe('badRequest');
  expect(await bucket.keysIn(owner.session.businessId)).toEqual([]);
  expect((await owner.upload(ofSize(MAX_PHOTO_BYTES))).status).toBe(200);
});

test('a dump, the bucket and the log hold nothing personal', async () => {
  const person = {name: 'Zenobia Quill', phone: '9314159265', address: '14 Marigold Lane', idNumber: 'QX77120459'};
  const device = await Client.signIn(server, 'zenobia@example.com', {deviceName: 'Zenobia’s phone'});
  const {branchId, businessId, accessToken, refreshToken} = device.session;
  await device.add(edited(await device.add(device.customer(person)), {place: 'Quillton'}));
  await device.add(draft('staff', {branchId, name: person.name, role: 'staff', pinHash: 'planted-pin-hash'}));
  await device.upload(jpeg('planted-photo'));
  await device.save(device.customer({...person, idType: 5}));
  await device.call('GET', `/sync?since=${person.phone}`);
  await device.call('GET', `/${person.idNumber}`);
  const pairing = (await device.call('POST', '/devices/pairings', {branchId})).body.code;

  const objects = await Promise.all((await bucket.keysIn(businessId)).map(bucket.get));
  const dump = dumpOf(server.databaseUrl, 'plain').toString();
  expect([objects.length, dump.includes(businessId)]).toEqual([1, true]);
  const everything = [dump, ...objects, ...server.log].join().toLowerCase();
  for (const secret of [
    ...Object.values(person),
    'zenobia',
    'Zenobia',
    'planted',
    pairing,
    accessToken,
    refreshToken,
  ]) {
    for (const spelling of [secret.toLowerCase(), Buffer.from(secret).toString('hex')]) {
      expect([spelling, everything.includes(spelling)]).toEqual([spelling, false]);
    }
  }
});

test('deleting a business needs a fresh code, removes all of it, and tells its devices', async () => {
  const [counter, neighbour] = [await owner.counter(), await Client.signIn(server)];
  const {businessId, refreshToken} = counter.session;
  await Promise.all([owner.add(owner.pledge()), owner.upload(jpeg('a')), neighbour.upload(jpeg('b'))]);
  const held = counter.call('GET', `/sync?wait=50&since=${(await counter.pull()).since}`);
  const usedCode = {email: owner.email, code: server.codeFor(owner.email)};
  expect((await owner.call('DELETE', '/business', usedCode)).code).toBe('wrongCode');
  expect((await deleteBusiness(owner)).status).toBe(204);

  const told = [held, owner.push([]), counter.upload(jpeg('c')), call(server, 'POST', '/auth/refresh', {refreshToken})];
  expect(await Promise.all(told)).toMatchObject(told.map(() => ({status: 410, code: 'businessDeleted'})));
  expect(await bucket.keysIn(businessId)).toEqual([]);
  const traces = dumpOf(server.databaseUrl, 'plain')
    .toString()
    .split('\n')
    .filter(line => line.includes(businessId));
  expect(traces).toEqual([`${businessId}\tt`]);
  expect(await bucket.keysIn(neighbour.session.businessId)).toHaveLength(1);
  expect((await Client.signIn(server, owner.email)).session.businessId).not.toBe(businessId);
});

test('while the bucket is down uploads wait, and a deletion is finished later', async () => {
  await owner.upload(jpeg('a'));
  const down = () => Promise.reject(new Error('down'));
  const cutOff = await startServer({
    databaseUrl: server.databaseUrl,
    bucket: {put: down, get: down, removeFolder: down},
  });
  const client = new Client(cutOff, owner.session);
  const statuses = [(await client.upload(jpeg('b'), key)).status, (await deleteBusiness(client)).status];
  await cutOff.stop();
  expect(statuses).toEqual([503, 204]);

  await (await startServer({databaseUrl: server.databaseUrl, bucket})).stop();
  expect(await bucket.keysIn(owner.session.businessId)).toEqual([]);
});
