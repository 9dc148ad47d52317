import {randomUUID} from 'node:crypto';
import {startServer, type TestServer} from '../support/server';
import {Client, draft, edited} from './client';
import {actionsOfEveryType} from './everyType';

const NOTHING = {changeRate: false, backdate: false, cashOut: false, reports: false, idPhotos: false};

let server: TestServer;
let owner: Client;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set(Date.parse('2027-03-10T09:00:00Z'));
  owner = await Client.signIn(server);
});
afterAll(() => server.stop());

const flagsOf = async (client: Client, drafts, provenance = {}) =>
  (await owner.stored(await client.add(drafts, provenance))).flags;

test('every record type that needs a right refuses a person who never had it, until an owner approves', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const {clerk} = await owner.counter(undefined, {permissions: NOTHING, lendingLimit: 0});
  const refused = [];
  for (const action of actionsOfEveryType(owner, east.id)) {
    const {outcome} = await owner.save(action, {staffId: clerk.id});
    if (outcome !== 'accepted') {
      expect(outcome).toBe('notAllowed');
      refused.push((await owner.add(action, {staffId: clerk.id, approvedBy: owner.session.staffId})).type);
    }
  }
  expect(refused.join(' ')).toBe(
    'business branch staff scheme metalRate loan waiver topUp forfeit sale refund void holdLift ' +
      'ledgerEntry transfer acknowledgement importBatch',
  );
});

test('a right can also depend on what a record says', async () => {
  const counter = await owner.counter(undefined, {permissions: NOTHING});
  const [one, other] = [await counter.add(counter.customer()), await counter.add(counter.customer())];
  const reasonFor = async drafts => (await counter.save(drafts)).reason;
  expect(await reasonFor(counter.pledge())).toBeUndefined();
  expect(await reasonFor(counter.pledge({ratePct: 1}))).toMatch('changeRate');
  expect(await reasonFor(counter.pledge({startDate: counter.day(-1)}))).toMatch('backdate');
  expect(await reasonFor(counter.entry({direction: 'in', date: counter.day(-1)}))).toMatch('editPastLedger');
  expect(await reasonFor(edited(one, {mergedInto: other.id}))).toMatch('mergeCustomers');
  expect((await counter.save(counter.pledge(), {staffId: randomUUID()})).outcome).toBe('unknownStaff');
});

test('staff of another branch can neither act nor approve, on an owner device either', async () => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const {clerk: stranger} = await owner.counter(east.id);
  const counter = await owner.counter(undefined, {permissions: NOTHING});
  expect((await owner.save(owner.pledge(), {staffId: stranger.id})).outcome).toBe('notAllowed');
  expect((await counter.save(counter.entry(), {approvedBy: stranger.id})).outcome).toBe('notAllowed');
});

test.each([
  ['deactivated', {active: false}],
  ['permissionWithdrawn', {permissions: NOTHING}],
  ['overLimit', {lendingLimit: 1}],
])('a loan made before the news reached the phone is kept as %s', async (flag, change) => {
  const counter = await owner.counter();
  await owner.add(edited(counter.clerk, change));
  const customer = await counter.add(counter.customer());
  expect(await flagsOf(counter, counter.pledge({customerId: customer.id, ratePct: 1}))).toEqual([flag]);
});

test('a deactivated person’s incidents are kept, and their edits are not', async () => {
  const counter = await owner.counter();
  const customer = await counter.add(counter.customer());
  await owner.add(edited(counter.clerk, {active: false}));
  const unlock = draft('incident', {branchId: counter.session.branchId, date: counter.day(), kind: 'unlock'});
  expect(await flagsOf(counter, unlock)).toEqual(['deactivated']);
  expect((await counter.save(edited(customer, {name: 'Other'}))).outcome).toBe('notAllowed');
});

test('a loan at a rate that was the usual one is kept', async () => {
  const counter = await owner.counter(undefined, {permissions: NOTHING});
  const scheme = await owner.add(draft('scheme', {name: 'Gold', ratePct: 1.5, termMonths: 6}));
  await owner.add([draft('business', {defaultRatePct: 3}, owner.session.businessId), edited(scheme, {ratePct: 1.75})]);
  expect(await flagsOf(counter, counter.pledge({ratePct: 3}))).toBeUndefined();
  expect(await flagsOf(counter, counter.pledge({ratePct: 2}))).toEqual(['permissionWithdrawn']);
  expect(await flagsOf(counter, counter.pledge({ratePct: 1.5, schemeId: scheme.id}))).toEqual(['permissionWithdrawn']);
  expect((await counter.save(counter.pledge({ratePct: 2.5}))).outcome).toBe('notAllowed');
});

test('yesterday’s offline entry is kept and shown, as is an owner’s act on a counter device', async () => {
  const counter = await owner.counter();
  const yesterday = {updatedAt: counter.instant(-86_400_000)};
  expect(await flagsOf(counter, counter.entry({date: counter.day(-1)}), yesterday)).toEqual(['dayPassed']);
  const forfeit = counter.event('forfeit', await counter.add(counter.pledge()));
  expect(await flagsOf(counter, forfeit, {staffId: owner.session.staffId})).toEqual(['ownerActOnCounter']);
});

test('all that a counter device needed an owner’s name for is shown, and nothing else', async () => {
  const counter = await owner.counter(undefined, {lendingLimit: 1_000_000});
  const loan = await counter.add(counter.pledge());
  for (const naming of [{staffId: owner.session.staffId}, {approvedBy: owner.session.staffId}]) {
    const payment = counter.payment(loan);
    expect(await flagsOf(counter, payment, naming)).toBeUndefined();
    expect(await flagsOf(counter, counter.pledge(), naming)).toBeUndefined();
    for (const drafts of [
      counter.event('void', loan, {targetId: payment.id, reason: 'Slip'}),
      counter.event('waiver', loan, {amount: 5000}),
      counter.entry(),
      counter.pledge({principal: 1_000_001}),
      counter.event('topUp', loan, {amount: 1}),
    ]) {
      expect(await flagsOf(counter, drafts, naming)).toEqual(['ownerActOnCounter']);
    }
  }
  expect(await flagsOf(owner, owner.event('waiver', loan, {amount: 5000}))).toBeUndefined();
});

test('a loan of more than its items are worth is kept and shown', async () => {
  expect(await flagsOf(owner, owner.pledge({principal: 2_000_000}))).toBeUndefined();
  expect(await flagsOf(owner, owner.pledge({principal: 2_000_001}))).toEqual(['overValue']);
  const [loan, , customer] = owner.pledge();
  expect(await flagsOf(owner, [loan, customer])).toEqual(['overValue']);
});

test('a lending limit is held against all that is out on a loan after a top-up', async () => {
  const counter = await owner.counter(undefined, {lendingLimit: 1_200_000});
  const loan = await counter.add(counter.pledge({startDate: counter.day(-30)}));
  const topUp = (amount: number) => counter.event('topUp', loan, {amount});
  // Of these 500, the interest takes 200.
  await counter.add(counter.payment(loan));
  expect(await flagsOf(counter, topUp(230_000))).toBeUndefined();
  const over = topUp(1);
  expect(await flagsOf(counter, over)).toEqual(['overLimit']);
  expect(await flagsOf(counter, [counter.payment(loan), topUp(50_000)])).toBeUndefined();
  await owner.add(owner.event('void', loan, {targetId: over.id, reason: 'Slip'}));
  await counter.add(counter.payment(loan));
  expect(await flagsOf(counter, topUp(50_000))).toBeUndefined();
});

test('a void by staff on a loan that had closed, or of one on hold, is kept and shown', async () => {
  const counter = await owner.counter(undefined, {permissions: {void: true}});
  const loan = await counter.add(counter.pledge());
  const voidOf = ({id}) => counter.event('void', loan, {targetId: id, reason: 'Slip'});
  const [first, second] = [await counter.add(counter.payment(loan)), await counter.add(counter.payment(loan))];
  const release = await owner.add(owner.event('release', loan));
  expect(await flagsOf(counter, voidOf(first))).toEqual(['loanClosed']);
  expect((await counter.save(voidOf(release))).reason).toMatch('reopen');
  expect(await flagsOf(owner, voidOf(release))).toBeUndefined();
  expect(await flagsOf(counter, voidOf(second))).toBeUndefined();
  await owner.add(owner.event('hold', loan, {authority: 'police', reference: '7/27'}));
  expect(await flagsOf(counter, voidOf(loan))).toEqual(['onHold']);
});

test('the last owner stays, and e-mail sign-in names an owner who is still one', async () => {
  const founder = await owner.stored({id: owner.session.staffId});
  expect((await owner.save(edited(founder, {active: false}))).outcome).toBe('lastOwner');
  expect((await owner.save(edited(founder, {role: 'staff'}))).outcome).toBe('lastOwner');
  const heir = await owner.add(draft('staff', {...founder.fields, name: 'Heir'}));
  await owner.add(edited(founder, {role: 'staff'}));
  expect((await Client.signIn(server, owner.email)).session.staffId).toBe(heir.id);
  expect((await owner.save([edited(founder, {}), owner.entry()])).outcome).toBe('notAllowed');
});

test.each(['staff', 'owner'])('a branch learns that its %s has left, and no longer gets their PIN', async role => {
  const east = await owner.add(draft('branch', {name: 'East', code: 'EAST'}));
  const [here, there] = [await owner.counter(undefined, {role, pinHash: 'hash'}), await owner.counter(east.id)];
  const {since} = await here.pull();
  await owner.add(edited(here.clerk, {role: 'staff', branchId: east.id}));
  expect((await here.pull(since)).changes).toMatchObject([{fields: {role: 'staff', branchId: east.id, pinHash: ''}}]);
  expect(JSON.stringify(await here.pull())).not.toMatch('"hash"');
  expect((await there.stored(here.clerk)).fields.pinHash).toBe('hash');
});
