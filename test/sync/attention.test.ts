import {randomUUID} from 'node:crypto';
import {
  acknowledge,
  discardRefused,
  mergeCustomers,
  refundCredit,
  retryRefused,
  sharePhone,
} from '@/features/sync/actions';
import {attentionCount, needingAttention} from '@/store';
import {clockFollowing} from '../../dev/node';
import {answer, isPush} from './line';
import {DAY, syncAll, usingServer} from './phones';

const world = usingServer();
const run = (phone, action, input, as = {}) =>
  action(
    {shop: phone.shop, staffId: phone.staffId, branchId: phone.shop.identity.branchId, ...as},
    randomUUID(),
    input,
  );

async function concernsOn(phone, {oversees = true, branchIds = [phone.shop.identity.branchId]} = {}) {
  const {db} = phone.shop.store;
  const list = await needingAttention(db, {branchIds, oversees}, {offset: 0, limit: 50});
  expect(await attentionCount(db, {branchIds, oversees})).toBe(list.length);
  return list;
}

test('a double release asks for a refund, and shows the owner the second release', async () => {
  const {owner, counter, loan} = await world.withLoan();
  await owner.release(loan, 1_000_000);
  world.server.clock.advance(1000);
  await counter.release(loan, 1_000_000);
  await syncAll(owner, counter);
  expect(await concernsOn(owner)).toHaveLength(2);
  expect(await concernsOn(owner, {oversees: false, branchIds: [randomUUID()]})).toEqual([]);
  const seenByStaff = await concernsOn(counter, {oversees: false});
  expect(seenByStaff).toMatchObject([
    {anomaly: {kind: 'overpaid', amount: 1_000_000}, about: {name: 'Ravi Menon', loan: {number: 'MAIN-00001'}}},
  ]);

  const refund = {loanId: loan.id, targetId: seenByStaff[0].subjectId, agreed: 1_000_000, method: 'cash'};
  await expect(run(counter, refundCredit, {...refund, agreed: 5})).rejects.toMatchObject({
    key: 'sync.refusal.refundChanged',
  });
  await run(counter, refundCredit, refund);
  await expect(run(counter, refundCredit, refund)).rejects.toMatchObject({key: 'sync.refusal.nothingToRefund'});
  await syncAll(counter, owner);
  expect(await owner.cash()).toBe(0);

  const left = await concernsOn(owner);
  expect(left).toMatchObject([{anomaly: {kind: 'secondClose'}}]);
  await expect(run(counter, acknowledge, left, {staffId: owner.staffId})).rejects.toThrow('session.needsOwnerDevice');
  await run(owner, acknowledge, left);
  await syncAll(owner, counter);
  expect(await concernsOn(counter)).toEqual([]);
});

test.each([
  ['keeping the first', (one, two) => [mergeCustomers, {keptId: one.id, mergedId: two.id}], 1],
  ['keeping the second', (one, two) => [mergeCustomers, {keptId: two.id, mergedId: one.id}], 1],
  ['sharing the phone', (_, two) => [sharePhone, two.id], 2],
])('a duplicate is settled, offline too, by %s', async (_, settle, people) => {
  const owner = await world.owner();
  const counter = await world.counter(owner);
  const first = await owner.edit(await owner.register('Ravi Menon'), {address: 'Fort Road', idType: 'PAN'});
  const second = await counter.edit(await counter.register('R Menon'), {idType: 'Passport', idNumber: 'Z1'});
  await syncAll(owner, counter);
  expect(await concernsOn(owner)).toMatchObject([
    {kind: 'duplicate', otherName: 'Ravi Menon', about: {name: 'R Menon'}},
  ]);

  await run(owner, ...settle(first, second));
  expect(await concernsOn(owner)).toEqual([]);
  await syncAll(owner, counter);
  expect(await concernsOn(counter)).toEqual([]);
  const standing = (await counter.all('customer')).map(({fields}) => fields).filter(fields => !fields.mergedInto);
  expect(standing.map(fields => fields.duplicateOf)).toEqual(Array(people).fill(null));
  expect(standing).toContainEqual(expect.objectContaining({address: 'Fort Road'}));
  expect(standing).toContainEqual(expect.objectContaining({idType: 'Passport', idNumber: 'Z1'}));
});

test('flagged work and a wrong clock are shown to the owner alone', async () => {
  const owner = await world.owner();
  const loan = await owner.lend(await owner.register());
  const {now} = world.server.clock;
  const counter = await world.counter(owner, undefined, {
    clock: {...clockFollowing(now, 'UTC'), now: () => now() - DAY},
  });
  await owner.edit(counter.clerk, {active: false});
  world.server.clock.advance(1000);
  await counter.pay(loan, 5000);
  await syncAll(owner, counter);
  expect(await concernsOn(owner, {oversees: false})).toEqual([]);
  const list = await concernsOn(owner);
  expect(list).toMatchObject([{flags: ['deactivated'], about: {type: 'payment', amount: 5000}}, {kind: 'clockWrong'}]);
  expect(list[1].errorMs / DAY).toBeCloseTo(-1);
  await run(owner, acknowledge, list);
  expect(await concernsOn(owner)).toEqual([]);
});

test('a refused payment is discarded only with an owner, and leaves a trace; another is retried', async () => {
  const {owner, counter, loan} = await world.withLoan();
  const [dropped, kept] = [await counter.pay(loan, 5000), await counter.pay(loan, 700)];
  counter.line.meddle = (config, pass) => (isPush(config) ? answer(config, 413) : pass());
  await counter.sync();
  counter.line.meddle = null;
  expect(await concernsOn(counter, {oversees: false})).toMatchObject(
    [700, 5000].map(amount => ({code: 'tooLarge', about: {amount}})),
  );

  await expect(run(counter, discardRefused, dropped.actionId)).rejects.toMatchObject({name: 'NeedsApproval'});
  await run(counter, discardRefused, dropped.actionId, {approvedBy: owner.staffId});
  await run(counter, retryRefused, kept.actionId);
  await syncAll(counter, owner);
  expect([await counter.cash(), await owner.cash()]).toEqual([-999_300, -999_300]);
  expect(await owner.all('incident')).toMatchObject([
    {approvedBy: owner.staffId, fields: {kind: 'discarded', detail: 'MAIN-00001 ₹50.00'}},
  ]);
});

test("an owner's act on a counter phone can be cleared only from an owner's phone", async () => {
  const {owner, counter, loan} = await world.withLoan();
  world.server.clock.advance(120 * DAY);
  const asOwner = {staffId: owner.staffId};
  await counter.act(work => work.put('forfeit', {loanId: loan.id, date: work.today, madeAt: work.now()}), asOwner);
  await counter.sync();
  await expect(run(counter, acknowledge, await concernsOn(counter), asOwner)).rejects.toThrow('needsOwnerDevice');
  await syncAll(counter, owner);
  expect(await concernsOn(owner)).toMatchObject([{flags: ['ownerActOnCounter'], about: {type: 'forfeit'}}]);
  await run(owner, acknowledge, await concernsOn(owner));
  expect(await concernsOn(owner)).toEqual([]);
});

test('two top-ups that together pass the value of the goods are shown until that is repaid', async () => {
  const {owner, counter, loan} = await world.withLoan();
  await owner.pay(loan, 3000_00);
  await syncAll(owner, counter);
  await owner.record('topUp', loan, {amount: 2000_00});
  await counter.record('topUp', loan, {amount: 2500_00});
  expect(await concernsOn(owner)).toEqual([]);
  await syncAll(counter, owner);
  expect(await concernsOn(owner)).toMatchObject([{anomaly: {kind: 'uncovered', amount: 1500_00}}]);
  await owner.pay(loan, 1500_00);
  expect(await concernsOn(owner)).toEqual([]);
});
