// What a counter device can send that its app would not, and what it must still be able to send after a time offline.
import {startServer, type TestServer} from '../support/server';
import {Client, draft, edited} from './client';

const NOTHING = {changeRate: false, backdate: false, cashOut: false, reports: false, idPhotos: false};

let server: TestServer;
let owner: Client;
let counter: Awaited<ReturnType<Client['counter']>>;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set(Date.parse('2027-03-10T20:00:00Z'));
  owner = await Client.signIn(server);
  counter = await owner.counter(undefined, {permissions: NOTHING});
});
afterAll(() => server.stop());

const reasonFor = async drafts => (await counter.save(drafts)).reason;
const flagsOf = async drafts => (await owner.stored(await counter.add(drafts))).flags;

test('a fee or terms other than the scheme’s need the right to change rates', async () => {
  const terms = {counting: 'startedMonths'};
  const scheme = await owner.add(draft('scheme', {name: 'Gold', ratePct: 1.5, termMonths: 6, feeAmount: 50_00, terms}));
  const usual = {schemeId: scheme.id, ratePct: 1.5, fee: 50_00, scheme: terms};
  expect(await flagsOf(counter.pledge(usual))).toBeUndefined();
  for (const unusual of [{fee: 1}, {scheme: terms}, {...usual, fee: 0}, {...usual, scheme: null}]) {
    expect(await reasonFor(counter.pledge(unusual))).toMatch('changeRate');
  }
  await owner.add(edited(scheme, {active: false}));
  expect(await flagsOf(counter.pledge(usual))).toEqual(['permissionWithdrawn']);
});

test('a waiver passes as rounding only as far as the loan’s scheme rounds', async () => {
  const plain = await owner.add(owner.pledge());
  const rounded = await owner.add(owner.pledge({scheme: {roundDownTo: 5}}));
  const rounding = (loan, amount) => reasonFor(counter.event('waiver', loan, {amount, rounding: true}));
  expect(await rounding(rounded, 4_99)).toBeUndefined();
  expect(await rounding(rounded, 5_00)).toMatch('waive');
  expect(await rounding(plain, 1)).toMatch('waive');
});

test('an event dated before the day it was made needs the right to backdate', async () => {
  const loan = await owner.add(owner.pledge({startDate: owner.day(-90)}));
  const date = owner.day(-60);
  expect(await reasonFor(counter.payment(loan, {date}))).toMatch('backdate');
  expect(await reasonFor(counter.event('release', loan, {date}))).toMatch('backdate');
  expect(await reasonFor(counter.event('notice', loan, {date, kind: 'auction'}))).toMatch('backdate');
  expect(await flagsOf(counter.payment(loan))).toBeUndefined();
});

test('a hold and a lost ticket are kept although their clerk was deactivated meanwhile', async () => {
  const loan = await counter.add(counter.pledge());
  await owner.add(edited(counter.clerk, {active: false}));
  expect(await flagsOf(counter.event('hold', loan, {authority: 'police', reference: '12/27'}))).toEqual([
    'deactivated',
  ]);
  expect(await flagsOf(counter.event('lostTicket', loan))).toEqual(['deactivated']);
});

test('it learns another branch’s name, and not its opening cash', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST', openingCashFirstDay: 777_777_777}));
  await owner.add(edited(east, {name: 'East Street'}));
  expect((await counter.stored(east)).fields.name).toBe('East Street');
  expect(JSON.stringify(await counter.pull())).not.toMatch('777777777');
  expect((await (await owner.counter(east.id)).stored(east)).fields.openingCashFirstDay).toBe(777_777_777);
});

test('the day’s work is kept although the branch’s time zone was changed meanwhile', async () => {
  const loan = await counter.add(counter.pledge());
  await owner.add(edited(await owner.stored({id: owner.session.branchId}), {timeZone: 'Asia/Kolkata'}));
  for (const work of [counter.entry({direction: 'in'}), counter.pledge(), counter.payment(loan)]) {
    expect(await flagsOf(work)).toEqual(['dayPassed']);
  }
});

test('an ID cannot be changed or removed without the right to it', async () => {
  const customer = await owner.add(owner.customer({idNumber: 'A1', idPhotoKeys: ['front']}));
  for (const change of [{idNumber: ''}, {idNumber: 'B2'}, {idPhotoKeys: []}]) {
    expect(await reasonFor(edited(customer, change))).toMatch('idPhotos');
  }
  await counter.add(edited(customer, {idPhotoKeys: ['front', 'back']}));
  await counter.add(edited(customer, {idNumber: 'B2'}), {approvedBy: owner.session.staffId});
  expect((await owner.stored(customer)).fields.idNumber).toBe('B2');
});

test('an edit made before the phone heard of an ID counts, and the ID stays', async () => {
  const customer = await counter.add(counter.customer());
  const idProof = {idType: 'Passport', idNumber: 'A1', idPhotoKeys: ['front']};
  await owner.add(edited(customer, idProof));
  await counter.save(edited(customer, {address: 'Fort Road'}));
  expect((await owner.stored(customer)).fields).toMatchObject({...idProof, address: 'Fort Road'});
});

test('it cannot take anything off the owner’s list, even in the owner’s name', async () => {
  const unpaid = await counter.add(counter.event('release', await counter.add(counter.pledge())));
  const seen = draft('acknowledgement', {branchId: counter.session.branchId, subjectId: unpaid.id});
  expect((await counter.save(seen, {staffId: owner.session.staffId})).outcome).toBe('ownerDeviceOnly');
});
