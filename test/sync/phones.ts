// Phones on the real server, with the fewest records that each job needs.
import {randomUUID} from 'node:crypto';
import {perform} from '@/session';
import {findRecord, recordsOfType} from '@/store';
import {counterDevice, ownerDevice} from '../../dev/node';
import {startServer} from '../support/server';
import {openLine} from './line';

export const DAY = 24 * 60 * 60_000;
export const jpeg = (size = 300) =>
  Uint8Array.from({length: size}, (_, at) => [0xff, 0xd8, 0xff, 0xe0][at] ?? at % 251);

function equip(device, line, staffId) {
  const act = async (run, as = {}) => {
    let made;
    const shift = {shop: device.shop, branchId: device.shop.identity.branchId, staffId, ...as};
    await perform(shift, randomUUID(), async work => (made = await run(work)));
    return made;
  };
  const event = async (work, type, loan, fields = {}) => {
    const at = type === 'payment' ? {paidAt: work.now()} : {madeAt: work.now()};
    const receipted = ['payment', 'release'].includes(type) ? {provisionalNo: await work.number('receiptNo')} : {};
    return work.put(type, {loanId: loan.id, date: work.today, ...at, ...receipted, ...fields});
  };
  const db = () => device.shop.store.db;
  return Object.assign(device, {
    line,
    staffId,
    act,
    status: () => device.shop.sync.status(),
    all: type => recordsOfType(db(), type),
    find: record => findRecord(db(), record.type, record.id),
    rows: table => db().selectFrom(table).selectAll().execute(),
    stateOf: async loan => JSON.parse((await device.rows('loans')).find(row => row.id === loan.id).state),
    cash: async () => (await device.rows('dayTotals')).reduce((sum, day) => sum + day.cashIn - day.cashOut, 0),
    register: (name = 'Ravi Menon', phone = '9000000001') => act(work => work.put('customer', {name, phone})),
    edit: (record, fields) => act(async work => work.edit(await findRecord(work.db, record.type, record.id), fields)),
    lend: (customer, {principal = 1_000_000, photoKey = null, ...as} = {}) =>
      act(async work => {
        const terms = {principal, ratePct: 2, termMonths: 3, splitMode: 'value', startDate: work.today};
        const provisionalNo = await work.number('loanNo');
        const loan = work.put('loan', {...terms, branchId: work.branch.id, customerId: customer.id, provisionalNo});
        work.put('item', {loanId: loan.id, description: 'Ring', category: 'Gold', appraisedValue: principal, photoKey});
        return loan;
      }, as),
    record: (type, loan, fields) => act(work => event(work, type, loan, fields)),
    pay: (loan, amount) => device.record('payment', loan, {amount, method: 'cash'}),
    release: (loan, amount) =>
      act(async work => {
        await event(work, 'payment', loan, {amount, method: 'cash'});
        return event(work, 'release', loan);
      }),
  });
}

/** Gives each test file a server, and each test a business of its own on it. */
export function usingServer(options = {}) {
  const opened = [];
  const world = {
    server: null,
    async owner(email = `${randomUUID()}@example.test`, more = {}) {
      const line = openLine();
      const device = await ownerDevice(world.server, email, {adapter: line.adapter, ...more});
      opened.push(device);
      return Object.assign(equip(device, line, device.shop.identity.ownerId), {email});
    },
    /** A paired phone, with a new member of staff at it. */
    async counter(owner, branchId = owner.shop.identity.branchId, more = {}) {
      const clerk = await owner.act(work => work.put('staff', {branchId, name: 'Meena', role: 'staff'}));
      await owner.sync();
      const line = openLine();
      const device = await counterDevice(owner, branchId, {adapter: line.adapter, ...more});
      opened.push(device);
      return Object.assign(equip(device, line, clerk.id), {clerk});
    },
    /** Two phones that both hold one loan of 10,000. */
    async withLoan() {
      const owner = await world.owner();
      const customer = await owner.register();
      const loan = await owner.lend(customer);
      return {owner, counter: await world.counter(owner), customer, loan};
    },
  };
  beforeAll(async () => {
    world.server = await startServer(options);
  });
  afterEach(async () => {
    const devices = opened.splice(0);
    await Promise.all(devices.map(device => device.close()));
    expect(devices.flatMap(device => device.services.reported)).toEqual([]);
  });
  afterAll(() => world.server.stop());
  return world;
}

/** Each sends in the order given, and then all hold everything. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
}
