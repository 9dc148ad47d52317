import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {sql} from 'kysely';
import {perform} from '@/session';
import {
  admitArrivals,
  dayBalance,
  keepArrivals,
  loansByNumber,
  NewerFormatError,
  openStore,
  rebuildDerived,
  selectMatchingCustomers,
  toChange,
  withdrawAction,
  writeRecords,
  type Db,
} from '@/store';
import {nodeServices} from '../../dev/node';
import {testShops} from '../support/shop';

const openShop = testShops();

async function contents(db: Db) {
  const tables = [
    'records',
    'history',
    'loans',
    'movements',
    'dayTotals',
    'dueSpells',
    'customers',
    'numbers',
  ] as const;
  const holdsSomething = (row: object) => !('cashIn' in row) || Object.values(row).some(value => Number(value));
  const rows = await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute()));
  return rows.map(all =>
    all
      .filter(holdsSomething)
      .map(row => JSON.stringify(row))
      .sort(),
  );
}

/** Two customers, later merged; a loan with two payments, one voided; a manual entry, edited. */
async function busyShop() {
  const made = await openShop({openingCash: 5_000_00});
  const [ravi, twin, loanId, slip] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const act = (run: Parameters<typeof perform>[2]) => perform(made.owner, randomUUID(), run);
  const pay = (amount: number, id?: string) =>
    act(async work => {
      const provisionalNo = await work.number('receiptNo');
      work.put('payment', {loanId, amount, method: 'cash', date: work.today, paidAt: work.now(), provisionalNo}, id);
    });
  let customer, entry;
  await act(async work => {
    work.put('customer', {name: 'Ravi Menon', phone: '90000 00001', idNumber: 'AB-12/345'}, ravi);
    customer = work.put('customer', {name: 'R. Ménon', phone: '9000000002'}, twin);
    const terms = {principal: 2_000_00, ratePct: 2, startDate: work.today, termMonths: 3, splitMode: 'value' as const};
    const provisionalNo = await work.number('loanNo');
    work.put('loan', {...terms, branchId: made.branchId, customerId: twin, provisionalNo, oldNo: 'A-101'}, loanId);
    work.put('item', {loanId, description: 'Phone', category: '', appraisedValue: 3_000_00, serial: '35 2099 01'});
    entry = work.put('ledgerEntry', {
      branchId: made.branchId,
      date: work.today,
      direction: 'in',
      amount: 1,
      reason: 'Float',
    });
  });
  made.goTo('2027-01-31');
  await pay(40_00);
  await pay(500_00, slip);
  await act(work => work.put('void', {loanId, targetId: slip, reason: 'Slip', date: work.today, madeAt: work.now()}));
  await act(work => work.edit(entry, {amount: 500_00}));
  await act(work => work.edit(customer, {mergedInto: ravi}));
  await made.device.sync();
  return {made, pay, ravi, loanId};
}

test('summaries equal a rebuild from the records', async () => {
  const {made} = await busyShop();
  const written = await contents(made.db);
  await made.device.shop.store.transact(rebuildDerived);
  expect(await contents(made.db)).toEqual(written);
});

async function versionsIn(db: Db) {
  return (await db.selectFrom('records').selectAll().unionAll(db.selectFrom('history').selectAll()).execute()).map(
    toChange,
  );
}

test('the order and grouping in which versions arrive change nothing', async () => {
  const {made} = await busyShop();
  const versions = await versionsIn(made.db);
  const expected = await contents(made.db);
  const orders = fc.shuffledSubarray(versions, {minLength: versions.length});
  await fc.assert(
    fc.asyncProperty(orders, fc.integer({min: 1, max: 6}), async (order, size) => {
      const store = await openStore(await nodeServices().databases.open('other'));
      for (let at = 0; at < order.length; at += size) {
        await store.transact(tx => writeRecords(tx, order.slice(at, at + size), 'server'));
      }
      expect(await contents(store.db)).toEqual(expected);
      await store.close();
    }),
    {seed: 7, numRuns: 25},
  );
});

test('a first download ends the same, whatever the phone already held of it', async () => {
  const {made} = await busyShop();
  const versions = await versionsIn(made.db);
  const expected = await contents(made.db);
  const unnumbered = versions.map(one => (one.type === 'loan' ? {...one, fields: {...one.fields, loanNo: null}} : one));
  const orders = fc.shuffledSubarray(versions, {minLength: versions.length});
  await fc.assert(
    fc.asyncProperty(fc.subarray(unnumbered), fc.subarray(unnumbered), orders, async (held, earlier, order) => {
      const store = await openStore(await nodeServices().databases.open('other'));
      await store.transact(tx => writeRecords(tx, held, 'local'));
      await store.transact(tx => keepArrivals(tx, JSON.stringify({history: earlier})));
      await store.transact(tx => keepArrivals(tx, JSON.stringify({changes: order})));
      await store.transact(admitArrivals);
      expect(await contents(store.db)).toEqual(expected);
      await store.close();
    }),
    {seed: 7, numRuns: 25},
  );
});

test('an edit of a past day carries into every later one', async () => {
  const {made} = await busyShop();
  const on = (day: string) => dayBalance(made.db, made.branchId, day);
  expect(await on('2027-01-01')).toMatchObject({
    opening: 5_000_00,
    cashIn: 500_00,
    cashOut: 2_000_00,
    closing: 3_500_00,
  });
  expect(await on('2027-01-02')).toMatchObject({opening: 3_500_00, closing: 3_500_00});
  expect(await on('2027-02-01')).toMatchObject({opening: 3_540_00});
});

test('a loan is found by any of its numbers, however they are typed', async () => {
  const {made, loanId, ravi} = await busyShop();
  const provisional = `MAIN-00001-${made.device.shop.identity.deviceSuffix}`;
  for (const typed of ['MAIN-00001', 'main 1', '00001', provisional, 'a101', '101', 'MAIN-R00002', '35209901']) {
    const found = await loansByNumber(made.db, typed, [made.branchId]);
    expect([typed, found.map(({loan}) => [loan.id, loan.customerId])]).toEqual([typed, [[loanId, ravi]]]);
  }
  expect(await loansByNumber(made.db, 'MAIN-00001', [randomUUID()])).toEqual([]);
});

test('a customer is found by name, phone or ID, however they are typed', async () => {
  const {made} = await busyShop();
  const names = async (typed: string) =>
    (await selectMatchingCustomers(made.db, typed, {offset: 0, limit: 9}).select('name').execute()).map(
      ({name}) => name,
    );
  for (const typed of ['', 'menon RAVI', '+91 90000-00001', '09000000001', 'ab12345', 'AB-12/345']) {
    expect([typed, await names(typed)]).toEqual([typed, ['Ravi Menon']]);
  }
  expect([await names('%'), await names("' or 1=1 --")]).toEqual([[], []]);
});

test('a withdrawn action leaves no trace', async () => {
  const {made, pay} = await busyShop();
  const before = await contents(made.db);
  const actionId = await pay(100_00);
  await made.device.shop.store.transact(tx => withdrawAction(tx, actionId));
  expect(await contents(made.db)).toEqual(before);
});

test('a database that a newer release wrote is left alone', async () => {
  const {databases} = nodeServices();
  const store = await openStore(await databases.open('newer'));
  await sql`pragma user_version = 999`.execute(store.db);
  await store.close();
  await expect(openStore(await databases.open('newer'))).rejects.toBeInstanceOf(NewerFormatError);
});
