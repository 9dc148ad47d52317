import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {pullReply, pushReply} from '@core/protocol';
import {recordRules} from '@core/records';
import {query} from '../support/postgres';
import {startServer, type TestServer} from '../support/server';
import {call, Client, draft, edited} from './client';

let server: TestServer;
let owner: Client;
beforeAll(async () => {
  server = await startServer({limits: {pageVersions: 10, pageBytes: 30_000}});
});
beforeEach(async () => {
  server.clock.set(Date.parse('2027-03-10T09:00:00Z'));
  owner = await Client.signIn(server);
});
afterAll(() => server.stop());

test('a loan and a payment with the least fields are numbered and reach a second device', async () => {
  const pledge = owner.pledge();
  const pushed = await owner.push([...owner.action(pledge), ...owner.action([owner.payment(pledge[0])])]);
  expect(pushed.status).toBe(200);
  expect(pushReply.parse(pushed.body).records.map(({fields}) => fields.loanNo ?? fields.receiptNo)).toEqual([
    'MAIN-00001',
    'MAIN-R00001',
  ]);

  const {pages, changes, since} = await (await Client.signIn(server, owner.email)).pull();
  pullReply.parse(pages[0]);
  expect(changes.map(({type}) => type)).toEqual(['business', 'branch', 'staff', 'customer', 'loan', 'item', 'payment']);
  expect(changes[4]).toMatchObject({deviceId: owner.session.deviceId, fields: {fee: 0, payoutMethod: 'cash'}});
  expect((await owner.pull(since)).changes).toEqual([]);
});

test('a repeat is accepted and numbered the same, also after an edit and from another device', async () => {
  const pledge = owner.pledge();
  const action = owner.action(pledge);
  await owner.push(action);
  await owner.add(edited(pledge[1], {description: 'Bangle'}));
  const {since} = await owner.pull();

  const again = await (await Client.signIn(server, owner.email)).push(action);
  expect(again.body.results).toEqual([{actionId: action[0].actionId, status: 'accepted'}]);
  expect(again.body.records).toMatchObject([{fields: {loanNo: 'MAIN-00001'}}, {fields: {description: 'Bangle'}}]);
  expect((await owner.save(pledge[0])).outcome).toBe('accepted');
  expect((await owner.pull()).since).toBe(since);
});

test('money records cannot be altered or deleted', async () => {
  const [loan, item, customer] = owner.pledge();
  const payment = owner.payment(loan);
  const action = owner.action([loan, item, customer, payment]);
  await owner.push(action);
  for (const attempt of [
    edited(payment, {amount: 1}),
    {...payment, deleted: true},
    edited(loan, {ratePct: 1}),
    {...loan, deleted: true},
    edited(item, {appraisedValue: 1}),
  ]) {
    expect((await owner.save(attempt)).outcome).toBe('appendOnly');
    expect((await owner.save(attempt, {actionId: action[0].actionId})).outcome).toBe('appendOnly');
  }
  expect((await owner.save(draft('item', item.fields), {actionId: action[0].actionId})).outcome).toBe(
    'itemWithoutLoan',
  );
});

test('a refused action is refused whole, takes no number and blocks nothing', async () => {
  const [loan, item, customer] = owner.pledge();
  const bad = owner.action([loan, edited(item, {appraisedValue: -1}), customer]);
  const {status, body} = await owner.push([
    ...bad,
    null,
    ...owner.action([draft('gadget', {})]),
    ...owner.action(owner.pledge()),
  ]);
  expect(status).toBe(200);
  expect(body.results).toMatchObject([
    {code: 'malformed', reason: expect.stringContaining('appraisedValue')},
    {code: 'malformed'},
    {code: 'newerType'},
    {status: 'accepted'},
  ]);
  expect(body.records).toMatchObject([{fields: {loanNo: 'MAIN-00001'}}]);
  expect(await owner.stored(customer)).toBeUndefined();
});

test('events need their loan, and targets of that loan', async () => {
  const [one, other] = [await owner.add(owner.pledge()), await owner.add(owner.pledge())];
  const paid = await owner.add(owner.payment(other));
  const outcome = async record => (await owner.save(record)).outcome;
  expect(await outcome(owner.payment(draft('loan', {})))).toBe('unknownLoan');
  expect(await outcome(owner.pledge({customerId: randomUUID()}))).toBe('unknownCustomer');
  expect(await outcome(owner.event('void', one, {targetId: paid.id, reason: 'Slip'}))).toBe('unknownTarget');
  expect(await outcome(owner.event('itemRelease', other, {itemId: paid.id}))).toBe('wrongTarget');
  expect(await outcome(owner.event('void', other, {targetId: paid.id, reason: 'Slip'}))).toBe('accepted');
  expect(await outcome(owner.event('void', one, {targetId: one.id, reason: 'Slip'}))).toBe('accepted');
});

test('the events of one receipt share a number, and each branch counts for itself', async () => {
  const loan = await owner.add(owner.pledge());
  const payment = owner.payment(loan);
  const {records} = await owner.save([
    payment,
    owner.event('release', loan, {provisionalNo: payment.fields.provisionalNo}),
  ]);
  expect(records.map(({fields}) => fields.receiptNo)).toEqual(['MAIN-R00001', 'MAIN-R00001']);
  expect((await owner.save(owner.payment(loan))).records[0].fields.receiptNo).toBe('MAIN-R00002');
  const east = await owner.add(draft('branch', {name: 'East', code: 'east'}));
  expect((await owner.save(owner.pledge({branchId: east.id}))).records[0].fields.loanNo).toBe('EAST-00001');
});

test('unknown fields and any script are kept, and what only the server may say is ignored', async () => {
  const name = `<b>"O'Neil"</b> 💍 रवि ரவி \\ $1`;
  const customer = await owner.add(owner.customer({name, nickname: {short: ['R']}, duplicateOf: randomUUID()}));
  expect((await owner.stored(customer)).fields).toMatchObject({name, nickname: {short: ['R']}, duplicateOf: null});

  const claims = {loanNo: 'MAIN-00099', formerNo: 'X', countsOn: '2020-01-01', scheme: {compounds: true}};
  const loan = await owner.add(owner.pledge(claims), {deviceId: randomUUID(), flags: ['onHold']});
  const {fields, deviceId, flags} = await owner.stored(loan);
  expect(fields).toMatchObject({loanNo: 'MAIN-00001', formerNo: null, countsOn: null, scheme: {compounds: true}});
  expect([deviceId, flags]).toEqual([owner.session.deviceId, undefined]);
});

test('pages hold whole actions, whether the count or the size ends them', async () => {
  const pledges = Array.from({length: 9}, () => owner.action(owner.pledge()));
  const bulky = () => owner.customer({essay: 'x'.repeat(9000)});
  const large = Array.from({length: 4}, () => owner.action([bulky(), bulky(), bulky()]));
  await owner.push([...pledges, ...large].flat());

  const {pages, changes} = await owner.pull();
  expect(new Set(changes.map(({id}) => id)).size).toBe(42);
  expect(pages.map(page => page.changes.length)).toEqual([12, 12, 9, 6, 3]);
  expect(pages[0].remaining).toBe(30);
});

test('cursors keep rising when the server’s clock is set back', async () => {
  const {since} = await owner.pull();
  server.clock.advance(-86_400_000);
  const customer = await owner.add(owner.customer());
  const next = await owner.pull(since);
  expect(next.changes).toMatchObject([{id: customer.id}]);
  expect(next.since > since).toBe(true);
});

test('a held pull ends when its own branch changes, and otherwise when its time is up', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const counter = await owner.counter();
  const {since} = await counter.pull();
  expect((await counter.call('GET', `/sync?since=${since}&wait=0.1`)).body).toMatchObject({changes: [], since});

  const held = counter.call('GET', `/sync?since=${since}&wait=50`);
  await owner.add(owner.entry({branchId: east.id}));
  await sleep(100);
  const entry = await owner.add(owner.entry());
  expect((await held).body.changes).toMatchObject([{id: entry.id}]);
});

test('a held pull gets nothing once its device is signed out, though the server was not told', async () => {
  const counter = await owner.counter();
  const held = counter.call('GET', `/sync?since=${(await counter.pull()).since}&wait=50`);
  await sleep(100);
  await query(server.databaseUrl, 'update devices set generation = null where id = $1', [counter.session.deviceId]);
  await owner.add(owner.entry());
  expect((await held).code).toBe('signedOut');
});

test('a held pull gets just what a later pull would', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const counter = await owner.counter(undefined, {pinHash: 'ab', pinSalt: 'cd'});
  const path = `/sync?since=${(await counter.pull()).since}`;
  const held = counter.call('GET', `${path}&wait=50`);
  await sleep(100);
  await owner.push([
    ...owner.action([edited(east, {openingCashFirstDay: 500}), owner.entry({branchId: east.id})]),
    ...owner.action([edited(counter.clerk, {name: 'Meena'})], {updatedAt: owner.instant(-20)}),
    ...owner.action([edited(counter.clerk, {branchId: east.id})]),
  ]);
  const {body} = await held;
  expect([body.changes.length, body.history.length]).toEqual([2, 1]);
  expect(body).toEqual({...(await counter.call('GET', path)).body, serverTime: body.serverTime});
});

test('a push past a limit is refused clearly', async () => {
  expect((await owner.push(Array(1001).fill({}))).code).toBe('tooLarge');
  const deep = JSON.parse('['.repeat(9) + ']'.repeat(9));
  expect((await owner.save(owner.customer({deep}))).reason).toMatch(/nest/);
  expect((await owner.save(owner.customer({essay: 'x'.repeat(10_001)}))).reason).toMatch(/too long/);
  expect((await owner.save(owner.customer({name: 'x'.repeat(201)}))).reason).toMatch(/name: tooLong/);
});

test('the server reports its health and describes every route and record type', async () => {
  expect((await call(server, 'GET', '/health')).body).toEqual({status: 'ok'});
  const {paths} = (await call(server, 'GET', '/openapi.json')).body;
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/auth/verify', '/devices/{id}', '/media/{key}', '/sync']),
  );
  const change = paths['/sync'].post.requestBody.content['application/json'].schema.properties.changes.items;
  expect(change.anyOf.map(({title}) => title)).toEqual(Object.keys(recordRules));
});

test('a repeat is known under another action’s id and within one push, and an edit is never taken for one', async () => {
  const action = owner.action(owner.pledge());
  const statusOf = async changes => (await owner.push(changes)).body.results.map(({status}) => status);
  expect(await statusOf([...action, ...action])).toEqual(['accepted']);
  for (const digit of '0f') {
    const actionId = action[0].actionId.replace(/^.{8}/, digit.repeat(8));
    expect(await statusOf(action.map(change => ({...change, actionId})))).toEqual(['accepted']);
  }
  const renamed = {...action[2], ...edited(action[2], {name: 'Renamed'}), updatedAt: owner.instant(1000)};
  expect(await statusOf([renamed])).toEqual(['refused']);
  expect((await owner.pull()).history).toEqual([]);
});
