import {isNewer} from '@core/records';
import {startServer, type TestServer} from '../support/server';
import {Client, draft, edited} from './client';

const MINUTE = 60_000;
const DAY = 86_400_000;

let server: TestServer;
let owner: Client;
const ago = (minutes: number) => ({updatedAt: owner.instant(-minutes * MINUTE)});

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set(Date.parse('2027-03-10T09:00:00Z'));
  owner = await Client.signIn(server);
});
// A phone takes the newest version that it holds as current, so the server must agree.
afterEach(async () => {
  const {changes, history} = await owner.pull();
  for (const old of history) {
    expect(
      isNewer(
        changes.find(({id}) => id === old.id),
        old,
      ),
    ).toBe(true);
  }
});
afterAll(() => server.stop());

test('of two edits the newer wins, the loser stays in the history, and its loan is kept', async () => {
  const customer = await owner.add(owner.customer(), ago(9));
  await owner.add(edited(customer, {name: 'Newer'}), ago(1));
  const [loan, item] = owner.pledge({customerId: customer.id});
  const late = await owner.save([edited(customer, {name: 'Older'}), loan, item], ago(5));

  expect(late).toMatchObject({http: 409, outcome: 'superseded'});
  expect(late.records).toMatchObject([{fields: {name: 'Newer'}}, {fields: {loanNo: 'MAIN-00001'}}]);
  expect((await owner.pull()).history.map(({fields}) => fields.name)).toEqual(['Ravi Menon', 'Older']);
});

test('edits from the future count as now and keep their order', async () => {
  const customer = owner.customer();
  const edits = ['One', 'Two', 'Three'].map((name, place) =>
    owner.action([edited(customer, {name})], ago(-9000 - place)),
  );
  expect((await owner.push(edits.flat())).status).toBe(200);
  expect(await owner.stored(customer)).toMatchObject({fields: {name: 'Three'}, flags: ['clockWrong']});

  server.clock.advance(MINUTE);
  await owner.add(edited(customer, {name: 'Honest'}));
  await owner.push(edits.flat());
  expect((await owner.stored(customer)).fields.name).toBe('Honest');
});

test('a payment dated after the branch’s day counts on that day', async () => {
  const loan = await owner.add(owner.pledge());
  const early = await owner.save(owner.payment(loan, {date: '2027-03-11'}), {updatedAt: owner.instant(DAY)});
  expect(early.records).toMatchObject([{fields: {date: '2027-03-11', countsOn: '2027-03-10'}, flags: ['clockWrong']}]);

  server.clock.set(Date.parse('2027-03-10T20:00:00Z'));
  owner = await Client.signIn(server, undefined, {timeZone: 'Asia/Kolkata'});
  const {records} = await owner.save(owner.pledge({startDate: '2027-03-11'}));
  expect([records[0].fields.countsOn, records[0].flags]).toEqual([null, undefined]);
});

test('payments and releases from two phones all count, even past the debt or a forfeit', async () => {
  const loan = await owner.add(owner.pledge());
  await owner.add(owner.event('forfeit', loan));
  for (const phone of [owner, await owner.counter()]) {
    await phone.add([phone.payment(loan, {amount: 1_000_000}), phone.event('release', loan)]);
  }
  const payments = (await owner.pull()).changes.filter(({type}) => type === 'payment');
  expect(payments.map(({fields}) => fields.receiptNo)).toEqual(['MAIN-R00001', 'MAIN-R00002']);
});

describe('one phone number registered twice', () => {
  let first, second, third;
  const duplicates = () =>
    Promise.all([first, second, third].map(async one => (await owner.stored(one)).fields.duplicateOf));
  beforeEach(async () => {
    first = await owner.add(owner.customer({phone: '9000000001'}), ago(9));
    second = await owner.add(owner.customer({phone: '+91 90000 00001'}), ago(9));
    third = await owner.add(owner.customer({phone: '09000000001'}), ago(9));
  });

  test('marks the later ones, until their number is corrected', async () => {
    await owner.add(edited(first, {name: 'Renamed'}));
    expect(await duplicates()).toEqual([null, first.id, first.id]);
    await owner.add(edited(second, {phone: '9000000002', duplicateOf: first.id}));
    expect(await duplicates()).toEqual([null, null, first.id]);
  });

  test.each([
    ['corrected', () => edited(first, {phone: '9000000002'})],
    ['deleted', () => ({...first, fields: {}, deleted: true})],
    ['merged away', () => edited(first, {mergedInto: second.id})],
  ])('passes the number on when the first is %s', async (_, change) => {
    await owner.add(change());
    expect(await duplicates()).toEqual([null, null, second.id]);
  });

  test.each([
    ['newer, and arrives last', 1, false],
    ['newer, and arrives first', 1, true],
    ['older', 5, false],
  ])('keeps a merge when a clerk’s edit is %s', async (_, minutes, arrivesFirst) => {
    const counter = await owner.counter();
    const merge = () => owner.save(edited(second, {mergedInto: first.id}), ago(3));
    const edit = () => counter.save(edited(second, {name: 'Edited'}), ago(minutes));
    for (const step of arrivesFirst ? [edit, merge] : [merge, edit]) {
      await step();
    }
    const name = minutes === 1 ? 'Edited' : 'Ravi Menon';
    expect((await owner.stored(second)).fields).toMatchObject({name, mergedInto: first.id, duplicateOf: null});
  });

  test('keeps the edit but not the merge that would close a circle', async () => {
    await owner.add(edited(third, {mergedInto: second.id}));
    await owner.add(edited(second, {mergedInto: first.id}));
    await owner.add(edited(first, {mergedInto: third.id, name: 'Edited'}));
    expect((await owner.stored(first)).fields).toMatchObject({mergedInto: null, name: 'Edited'});
    expect((await owner.save(edited(first, {mergedInto: first.id}))).outcome).toBe('wrongTarget');
  });

  test('does not delete the customer into whom a borrower was merged', async () => {
    await owner.add(owner.pledge({customerId: third.id}));
    await owner.add(edited(third, {mergedInto: second.id}));
    await owner.add(edited(second, {mergedInto: first.id}));
    expect((await owner.save({...first, deleted: true})).outcome).toBe('superseded');
  });
});

test.each(['deletion', 'loan'])('a deleted customer with a loan comes back when the %s arrives first', async first => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const customer = await owner.add(owner.customer({idPhotoKeys: ['photo']}), ago(9));
  const [here, there] = [await owner.counter(), await owner.counter(east.id)];
  const deletion = here.action([{...edited(customer, {idPhotoKeys: []}), deleted: true}]);
  const steps = [() => here.push(deletion), () => there.add(there.pledge({customerId: customer.id}), ago(5))];
  for (const step of first === 'deletion' ? steps : steps.reverse()) {
    await step();
  }
  await here.push(deletion);
  const back = await here.stored(customer);
  expect([back.deleted, back.fields.idPhotoKeys]).toEqual([undefined, ['photo']]);
});

test('goods released under a hold are flagged, unless it was lifted or voided', async () => {
  const flagsOfRelease = async loan => (await owner.save(owner.event('release', loan))).records[0].flags;
  for (const ending of ['holdLift', 'void']) {
    const loan = await owner.add(owner.pledge());
    const hold = await owner.add(owner.event('hold', loan, {authority: 'police', reference: '12/27'}));
    expect(await flagsOfRelease(loan)).toEqual(['onHold']);
    await owner.add(owner.event(ending, loan, {targetId: hold.id, reason: 'Cleared'}));
    expect(await flagsOfRelease(loan)).toBeUndefined();
  }
});

test('cash that arrives or changes after its branch closed the day is flagged', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const entry = await owner.add(owner.entry(), ago(1));
  await owner.add(draft('dayClose', {branchId: owner.session.branchId, date: owner.day(), counted: 0, expected: 0}));
  const flagsOf = async drafts => (await owner.stored(await owner.add(drafts))).flags;
  expect(await flagsOf(owner.pledge())).toEqual(['afterClose']);
  expect(await flagsOf(edited(entry, {date: owner.day(-1)}))).toEqual(['afterClose']);
  expect(await flagsOf(owner.entry({branchId: east.id}))).toBeUndefined();
});

test('a branch code is unique, and fixed once it is on a loan', async () => {
  expect((await owner.save(draft('branch', {name: 'East', code: 'main'}))).outcome).toBe('branchCodeTaken');
  const east = await owner.add(draft('branch', {name: 'East', code: 'E'}), ago(2));
  await owner.add(edited(east, {code: 'EAST'}), ago(1));
  await owner.add(owner.pledge({branchId: east.id}));
  expect((await owner.save(east)).outcome).toBe('branchCodeFixed');
  expect((await owner.stored(east)).fields).toMatchObject({code: 'EAST', firstLedgerDay: '2027-03-10'});
});

test('a transfer reaches both its branches, and is accepted only as it was sent', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const there = await owner.counter(east.id);
  const {branchId} = owner.session;
  const sent = await owner.add(draft('transfer', {branchId, toBranchId: east.id, date: owner.day(), amount: 500}));
  const fields = {branchId: east.id, otherBranchId: branchId, targetId: sent.id, date: owner.day(), amount: 500};
  const taken = draft('transferAcceptance', fields);
  expect(await there.stored(sent)).toBeDefined();
  expect((await there.save(edited(taken, {amount: 501}))).outcome).toBe('wrongTarget');
  expect((await there.save(edited(taken, {otherBranchId: east.id}))).outcome).toBe('wrongTarget');
  expect((await there.save(taken)).outcome).toBe('accepted');
});
