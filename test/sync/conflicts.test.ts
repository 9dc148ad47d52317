import {findRecord, loansByNumber} from '@/store';
import {DAY, jpeg, syncAll, usingServer} from './phones';

const world = usingServer();
const later = () => world.server.clock.advance(1000);

test.each(['older', 'newer'])('of two edits the newer wins when the %s arrives first', async first => {
  const {owner, counter, customer} = await world.withLoan();
  await owner.edit(customer, {address: 'Old Street'});
  later();
  await counter.edit(customer, {address: 'New Street'});
  await (first === 'older' ? syncAll(owner, counter) : syncAll(counter, owner));
  for (const phone of [owner, counter]) {
    expect((await phone.find(customer)).fields.address).toBe('New Street');
    expect((await phone.rows('history')).map(row => JSON.parse(row.fields).address)).toContain('Old Street');
    expect(phone.status()).toMatchObject({waiting: 0, refused: 0});
  }
});

test('payments from two offline phones both count', async () => {
  const {owner, counter, loan} = await world.withLoan();
  world.server.clock.advance(30 * DAY);
  await owner.pay(loan, 20_000);
  await counter.pay(loan, 50_000);
  await syncAll(counter, owner);
  expect(await owner.stateOf(loan)).toMatchObject({principal: 950_000, anomalies: []});
  expect(await counter.stateOf(loan)).toEqual(await owner.stateOf(loan));
});

test('a double release keeps the cash, stays closed and shows what to refund', async () => {
  const {owner, counter, loan} = await world.withLoan();
  await owner.release(loan, 1_000_000);
  later();
  await counter.release(loan, 1_000_000);
  await syncAll(owner, counter);
  const state = await owner.stateOf(loan);
  expect(state).toMatchObject({standing: 'released', owedToCustomer: 1_000_000});
  expect(state.anomalies.map(anomaly => anomaly.kind).sort()).toEqual(['overpaid', 'secondClose']);
  expect(await counter.cash()).toBe(1_000_000);
});

test('a payment that meets a forfeit stays on the books', async () => {
  const {owner, counter, loan} = await world.withLoan();
  world.server.clock.advance(120 * DAY);
  await owner.record('forfeit', loan);
  later();
  await counter.pay(loan, 30_000);
  await syncAll(owner, counter);
  expect(await counter.stateOf(loan)).toMatchObject({standing: 'forfeited', owedToCustomer: 30_000});
  expect(await owner.cash()).toBe(-970_000);
});

test('three loans on each of two offline phones get six numbers, and each printed one finds its loan', async () => {
  const owner = await world.owner();
  const customer = await owner.register();
  const counter = await world.counter(owner);
  const printed = [];
  for (const phone of [owner, counter, owner, counter, owner, counter]) {
    printed.push(await phone.lend(customer));
  }
  await syncAll(owner, counter);
  const numbers = (await owner.rows('loans')).map(loan => loan.number).sort();
  expect(numbers).toEqual([1, 2, 3, 4, 5, 6].map(count => `MAIN-0000${count}`));
  for (const {id, fields} of printed) {
    expect(await loansByNumber(counter.shop.store.db, fields.provisionalNo, [fields.branchId])).toMatchObject([
      {loan: {id}},
    ]);
  }
});

test('one phone number registered on two phones keeps both customers and marks the later', async () => {
  const owner = await world.owner();
  const counter = await world.counter(owner);
  const first = await owner.register('Ravi Menon', '9000000001');
  const second = await counter.register('R Menon', '+91 90000 00001');
  await owner.lend(first);
  await counter.lend(second);
  await syncAll(owner, counter);
  expect((await owner.find(second)).fields.duplicateOf).toBe(first.id);

  await owner.edit(second, {mergedInto: first.id});
  await syncAll(owner, counter);
  expect((await counter.rows('loans')).map(loan => loan.customerId)).toEqual([first.id, first.id]);
  expect((await counter.all('loan')).map(loan => loan.fields.customerId).sort()).toEqual([first.id, second.id].sort());
});

test('two phones that merge a pair in opposite directions end with one customer, and nothing refused', async () => {
  const {owner, counter, customer: first} = await world.withLoan();
  const second = await owner.register('R Menon', '9000000002');
  await syncAll(owner, counter);
  await owner.edit(second, {mergedInto: first.id});
  await counter.act(work => work.edit(first, {mergedInto: second.id}), {staffId: owner.staffId});
  await counter.edit(first, {address: 'Fort Road'});
  await syncAll(owner, counter);
  expect(counter.status().refused).toBe(0);
  for (const phone of [owner, counter]) {
    expect((await phone.rows('customers')).map(row => row.holderId)).toEqual([first.id, first.id]);
    expect((await phone.find(first)).fields.address).toBe('Fort Road');
  }
});

test.each(['deletion', 'loan'])('a deleted customer with a loan comes back when the %s arrives first', async first => {
  const owner = await world.owner();
  const key = await owner.shop.photos.add(jpeg(), 'image/jpeg');
  const customer = await owner.edit(await owner.register(), {idPhotoKeys: [key]});
  const counter = await world.counter(owner);
  await counter.lend(customer);
  later();
  await owner.act(async work => work.remove(await findRecord(work.db, 'customer', customer.id)));
  await (first === 'deletion' ? syncAll(owner, counter) : syncAll(counter, owner));
  for (const phone of [owner, counter]) {
    expect((await phone.find(customer)).fields.idPhotoKeys).toEqual([key]);
    expect([...(await phone.shop.photos.load(key)).bytes]).toEqual([...jpeg()]);
  }
});

test.each([
  [
    'deactivated',
    ({owner, counter}) => owner.edit(counter.clerk, {active: false}),
    ({counter, loan}) => counter.pay(loan, 100),
  ],
  [
    'overLimit',
    ({owner, counter}) => owner.edit(counter.clerk, {lendingLimit: 100}),
    ({counter, customer}) => counter.lend(customer),
  ],
  [
    'permissionWithdrawn',
    ({owner, counter}) => owner.edit(counter.clerk, {permissions: {cashOut: false}}),
    ({counter}) =>
      counter.act(work =>
        work.put('ledgerEntry', {
          branchId: work.branch.id,
          date: work.today,
          direction: 'out',
          amount: 100,
          reason: 'Tea',
        }),
      ),
  ],
  [
    'onHold',
    ({owner, loan}) => owner.record('hold', loan, {authority: 'police', reference: 'Case 7'}),
    ({counter, loan}) => counter.release(loan, 1_000_000),
  ],
  [
    'afterClose',
    ({owner}) =>
      owner.act(work => work.put('dayClose', {branchId: work.branch.id, date: work.today, counted: 0, expected: 0})),
    ({counter, loan}) => counter.pay(loan, 100),
  ],
])('cash moved against something that changed meanwhile is kept and flagged %s', async (flag, change, move) => {
  const shop = await world.withLoan();
  await change(shop);
  const moved = await move(shop);
  await syncAll(shop.owner, shop.counter);
  expect((await shop.owner.find(moved)).flags).toEqual([flag]);
  expect(await shop.owner.cash()).toBe(await shop.counter.cash());
});
