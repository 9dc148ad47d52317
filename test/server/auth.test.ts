import {setTimeout as sleep} from 'node:timers/promises';
import {deviceList, signInReply} from '@core/protocol';
import {smtpMailer} from '../../server/mail';
import {startServer, type TestServer} from '../support/server';
import {call, Client, mailedCode, newEmail} from './client';
import {openInbox} from './inbox';

const MINUTE = 60_000;

let server: TestServer;
let email: string;
const others: TestServer[] = [];
const another = async options =>
  others[others.push(await startServer({databaseUrl: server.databaseUrl, ...options})) - 1];
const verify = (code: string) => call(server, 'POST', '/auth/verify', {email, code});
const refresh = ({refreshToken}) => call(server, 'POST', '/auth/refresh', {refreshToken});
const wrong = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const atOnce = async (count: number, attempt) =>
  (await Promise.all(Array.from({length: count}, attempt))).map(({status}: any) => status).sort();

beforeAll(async () => {
  server = await startServer();
});
beforeEach(() => {
  email = newEmail();
});
afterEach(() => Promise.all(others.splice(0).map(other => other.stop())));
afterAll(() => server.stop());

describe('codes', () => {
  test('go out by SMTP, and a mail failure is told without logging the address', async () => {
    const inbox = await openInbox();
    const mailing = await another({mailer: smtpMailer(inbox.url, 'Pledgewell <codes@example.com>')});
    const {session} = await Client.signIn({url: mailing.url, codeFor: inbox.codeFor}, email);
    expect(signInReply.parse(session).staffId).toBeDefined();
    expect(inbox.messages.get(email)).toMatch('From: Pledgewell <codes@example.com>');

    await inbox.close();
    expect(await call(mailing, 'POST', '/auth/request', {email})).toMatchObject({status: 503, code: 'unavailable'});
    expect(mailing.log.join()).not.toMatch(email);
  });

  test('are read as people type them, and lead to the same business each time', async () => {
    const first = await Client.signIn(server, email, {suffixSeed: 'k7f3'});
    const code = (await mailedCode(server, email)).replace(/^.../, '$& ');
    const {body} = await call(server, 'POST', '/auth/verify', {
      email: ` ${email.toUpperCase()}`,
      code,
      suffixSeed: 'k7f3',
    });
    const {businessId, branchId, staffId, deviceSuffix} = first.session;
    expect(body).toMatchObject({businessId, branchId, staffId});
    expect(deviceSuffix).toBe('K7');
    expect(body.deviceSuffix).not.toBe('K7');
  });

  test('expire after ten minutes', async () => {
    const code = await mailedCode(server, email);
    server.clock.advance(10 * MINUTE);
    expect((await verify(code)).code).toBe('wrongCode');
  });

  test('work once, also when used at the same moment', async () => {
    const code = await mailedCode(server, email);
    expect(await atOnce(4, () => verify(code))).toEqual([200, 400, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
    [40, 400],
  ])('after %i wrong tries at the same moment give %i for the right one', async (tries, status) => {
    const code = await mailedCode(server, email);
    expect(new Set(await atOnce(tries, () => verify(wrong(code))))).toEqual(new Set([400]));
    expect((await verify(code)).status).toBe(status);
  });

  test('are limited by address, for an hour', async () => {
    const limited = await another({limits: {codesPerAddress: 2}});
    const request = () => call(limited, 'POST', '/auth/request', {email});
    expect(await atOnce(4, request)).toEqual([202, 202, 429, 429]);
    limited.clock.advance(61 * MINUTE);
    expect((await request()).status).toBe(202);
  });

  test.each([
    [undefined, [202, 202, 429]],
    ['127.0.0.1', [202, 202, 202]],
  ])('are limited by caller, whom only a trusted proxy (%s) may name', async (trustProxy, statuses) => {
    const limited = await another({limits: {signInsPerCaller: 2}, trustProxy});
    const request = (_, place) =>
      fetch(`${limited.url}/auth/request`, {
        method: 'POST',
        headers: {'content-type': 'application/json', 'x-forwarded-for': `192.0.2.${place}`},
        body: JSON.stringify({email: newEmail()}),
      });
    expect(await atOnce(3, request)).toEqual(statuses);
  });

  test('prove the owner again on any of the business’s devices, once', async () => {
    const counter = await (await Client.signIn(server, email)).counter();
    const proof = {email, code: await mailedCode(server, email)};
    expect(await atOnce(2, () => counter.call('POST', '/auth/confirm', proof))).toEqual([204, 400]);
  });
});

describe('sessions', () => {
  test('a repeated refresh gives the same successor until that is used, and revokes nothing', async () => {
    const owner = await Client.signIn(server);
    server.clock.advance(61 * MINUTE);
    expect(await owner.call('GET', '/sync')).toMatchObject({status: 401, code: 'tokenExpired'});
    const [one, other] = await Promise.all([refresh(owner.session), refresh(owner.session)]);
    expect(other.body.refreshToken).toBe(one.body.refreshToken);
    expect(one.body.refreshToken).not.toBe(owner.session.refreshToken);

    const third = await refresh(one.body);
    expect((await refresh(owner.session)).status).toBe(401);
    expect(server.log.filter(line => line.includes(owner.session.deviceId))).toEqual([
      expect.stringMatching('used again'),
    ]);
    expect((await new Client(server, (await refresh(third.body)).body).call('GET', '/sync')).status).toBe(200);
  });

  test('a pairing code works once, for ten minutes, however it is typed', async () => {
    const owner = await Client.signIn(server);
    const {branchId} = owner.session;
    const newCode = async () => (await owner.call('POST', '/devices/pairings', {branchId})).body.code;
    const pair = (code: string) => call(server, 'POST', '/auth/pair', {code, deviceName: 'Front desk'});
    const [code, late] = [await newCode(), await newCode()];
    const {body} = await pair(code.toLowerCase().replace(/^.{5}/, '$&-'));
    expect([body.branchId, body.staffId]).toEqual([branchId, undefined]);
    expect((await pair(code)).code).toBe('wrongCode');
    server.clock.advance(10 * MINUTE);
    expect((await pair(late)).code).toBe('wrongCode');

    await new Client(server, body).pull();
    expect(deviceList.parse((await owner.call('GET', '/devices')).body).devices).toMatchObject([
      {kind: 'owner', lastSyncedAt: null},
      {kind: 'counter', name: 'Front desk', branchId, lastSyncedAt: expect.any(String)},
    ]);
  });

  test('revoking ends a device’s held pull, its refreshes and the pairing codes that it made', async () => {
    const [owner, lost] = [await Client.signIn(server, email), await Client.signIn(server, email)];
    const pairing = await lost.call('POST', '/devices/pairings', {branchId: lost.session.branchId});
    const held = lost.call('GET', `/sync?wait=50&since=${(await lost.pull()).since}`);
    await sleep(100);
    expect((await owner.call('DELETE', `/devices/${lost.session.deviceId}`)).status).toBe(204);
    expect(await held).toMatchObject({status: 401, code: 'deviceRevoked'});
    expect((await refresh(lost.session)).code).toBe('deviceRevoked');
    expect((await call(server, 'POST', '/auth/pair', pairing.body)).code).toBe('wrongCode');
  });

  test('signing out ends only that device’s session', async () => {
    const [owner, leaving] = [await Client.signIn(server, email), await Client.signIn(server, email)];
    expect((await leaving.call('POST', '/auth/sign-out')).status).toBe(204);
    expect((await leaving.call('GET', '/sync')).code).toBe('signedOut');
    expect((await refresh(leaving.session)).code).toBe('signedOut');
    expect((await owner.call('GET', '/devices')).body.devices).toMatchObject([{id: owner.session.deviceId}]);
  });

  test('a device that floods the server does not stop another at the same address', async () => {
    const limited = await another({limits: {requestsPerCaller: 2}});
    const [flooding, quiet] = [await Client.signIn(limited, email), await Client.signIn(limited, email)];
    expect(await atOnce(3, () => flooding.call('GET', '/sync'))).toEqual([200, 200, 429]);
    expect((await flooding.push([])).headers.get('retry-after')).toMatch(/^\d+$/);
    expect((await quiet.call('GET', '/sync')).status).toBe(200);
  });
});
