import {randomUUID} from 'node:crypto';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {nodeServices, openDevice, signIn} from '../../dev/node';
import {query} from '../support/postgres';
import {loginPage, until} from './line';
import {DAY, syncAll, usingServer} from './phones';

const world = usingServer();
const accessOf = phone => phone.account.current().access;
const pairTo = async (phone, owner, branchId) =>
  phone.account.pair((await owner.shop.server.createPairing(branchId)).qrText);

test('a loan made offline outlasts a restart, a sign-out and another business, and is still sent', async () => {
  const phone = await world.owner();
  phone.services.network.setConnected(false);
  const loan = await phone.lend(await phone.register());
  await phone.restart();
  await phone.account.signOut();
  expect(phone.account.current()).toEqual({shop: null, access: 'signedOut'});
  phone.services.network.setConnected(true);

  const otherEmail = `${randomUUID()}@example.test`;
  await signIn(phone, world.server, otherEmail);
  await phone.sync();
  expect(await phone.all('loan')).toEqual([]);
  expect(await (await world.owner(otherEmail)).all('customer')).toEqual([]);

  await signIn(phone, world.server, phone.email);
  expect(phone.status()).toMatchObject({waiting: 2, ready: true});
  await phone.sync();
  expect((await (await world.owner(phone.email)).find(loan)).fields.loanNo).toBe('MAIN-00001');
});

test('a lost session keeps the shop working, and signing in sends what was done', async () => {
  const phone = await world.owner();
  await query(world.server.databaseUrl, 'update devices set generation = null where id = $1', [
    phone.shop.identity.deviceId,
  ]);
  await expect(phone.sync()).rejects.toMatchObject({code: 'signedOut'});
  await phone.restart();
  expect(accessOf(phone)).toBe('sessionLost');
  await phone.register();

  await signIn(phone, world.server, phone.email);
  await phone.sync();
  expect([accessOf(phone), phone.status().waiting, phone.status().refused]).toEqual(['signedIn', 0, 0]);
});

test('a revoked phone locks, and keeps its unsent work until it is paired again', async () => {
  const {owner, counter, loan} = await world.withLoan();
  const payment = await counter.pay(loan, 5000);
  await owner.shop.server.revoke(counter.shop.identity.deviceId);
  await expect(counter.sync()).rejects.toMatchObject({code: 'deviceRevoked'});
  await counter.restart();
  expect([accessOf(counter), counter.status().waiting]).toEqual(['revoked', 1]);

  await pairTo(counter, owner, loan.fields.branchId);
  await syncAll(counter, owner);
  expect((await owner.find(payment)).fields.receiptNo).toBe('MAIN-R00001');
});

test('a phone paired to another branch gets all of that branch and drops the last', async () => {
  const {owner, counter, customer} = await world.withLoan();
  const north = await owner.act(work => work.put('branch', {name: 'North', code: 'N'}));
  const northern = await owner.lend(customer, {branchId: north.id, principal: 700});
  await syncAll(owner, counter);
  await pairTo(counter, owner, north.id);
  expect(counter.status().ready).toBe(false);
  await counter.sync();
  expect(await counter.all('loan')).toMatchObject([{id: northern.id}]);
  expect(await counter.all('item')).toHaveLength(1);
  expect(await counter.cash()).toBe(-700);
});

test('deleting the business erases it from each phone, a revoked one too', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'pledgewell-phone-'));
  const owner = await world.owner();
  const counter = await world.counter(owner, undefined, {folder});
  const revoked = await world.counter(owner);
  await owner.shop.server.revoke(revoked.shop.identity.deviceId);
  await revoked.sync().catch(() => {});
  await owner.account.requestCode(owner.email);
  const remove = () => owner.shop.server.deleteBusiness(owner.email, world.server.codeFor(owner.email));

  owner.line.meddle = loginPage;
  await expect(remove()).rejects.toMatchObject({code: 'unreachable'});
  expect(accessOf(owner)).toBe('signedIn');
  owner.line.meddle = null;
  await remove();
  for (const phone of [counter, revoked]) {
    await expect(phone.sync()).rejects.toMatchObject({code: 'businessDeleted'});
  }
  expect([owner, counter, revoked].map(accessOf)).toEqual(['signedOut', 'signedOut', 'signedOut']);
  expect(readdirSync(folder)).toEqual(['secrets.json']);
  rmSync(folder, {recursive: true});
});

test('a phone that had signed out, or gone over to another business, erases a deleted one too', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'pledgewell-phones-'));
  const businessesOn = (name: string) => readdirSync(join(folder, name)).filter(file => file.endsWith('.sqlite'));
  const [owner, otherOwner] = [await world.owner(), await world.owner()];
  const signedOut = await world.counter(owner, undefined, {folder: join(folder, 'signedOut')});
  const moved = await world.counter(owner, undefined, {folder: join(folder, 'moved')});
  await signedOut.account.signOut();
  await pairTo(moved, otherOwner, otherOwner.shop.identity.branchId);
  await owner.account.requestCode(owner.email);
  await owner.shop.server.deleteBusiness(owner.email, world.server.codeFor(owner.email));
  world.server.clock.advance(30 * DAY);
  expect(['signedOut', 'moved'].map(name => businessesOn(name).length)).toEqual([1, 2]);

  await signedOut.restart();
  moved.services.network.setConnected(true);
  for (const {services} of [signedOut, moved]) {
    await until(async () => (await services.secrets.getItem('leftBehind')) === null);
  }
  expect(businessesOn('signedOut')).toEqual([]);
  expect(businessesOn('moved')).toEqual([`shop-${otherOwner.shop.identity.businessId}.sqlite`]);
  await moved.sync();
  await moved.close();
  rmSync(folder, {recursive: true});
});

test('a sign-out made offline ends the session once the phone connects, and erases nothing', async () => {
  const {owner, counter, loan} = await world.withLoan();
  counter.services.network.setConnected(false);
  await counter.pay(loan, 5000);
  await counter.account.signOut();
  expect(await owner.shop.server.devices()).toHaveLength(2);
  counter.services.network.setConnected(true);
  await until(async () => (await owner.shop.server.devices()).length === 1);
  await pairTo(counter, owner, loan.fields.branchId);
  expect(counter.status().waiting).toBe(1);
});

test('a wrong code can be tried again', async () => {
  const phone = await openDevice(nodeServices({address: world.server.url}));
  await phone.account.requestCode(' Asha@Example.test');
  await expect(phone.account.signIn('asha@example.test', 'nope')).rejects.toMatchObject({code: 'wrongCode'});
  await phone.account.signIn('ASHA@example.test ', world.server.codeFor('asha@example.test'));
  expect(phone.shop.identity).toMatchObject({kind: 'owner', email: 'asha@example.test'});
  await phone.close();
});

test('an address that the build refuses is never called, whether typed or scanned', async () => {
  const adapter = jest.fn();
  const services = nodeServices({adapter});
  services.network.allows = address => address.startsWith('https://');
  const {account} = await openDevice(services);
  const refused = {code: 'addressRefused'};
  await expect(account.requestCode('asha@example.test')).rejects.toMatchObject(refused);
  await expect(account.pair('pledgewell:pair:ABCD:http://shop.test')).rejects.toMatchObject(refused);
  for (const typed of ['http://shop.test', 'https://shop.test@other.test', 'shop test', '']) {
    await expect(account.setAddress(typed)).rejects.toMatchObject(refused);
  }
  await account.setAddress(' Shop.Test:8443/api/ ');
  expect(account.address()).toBe('https://shop.test:8443/api');
  expect(adapter).not.toHaveBeenCalled();
});
