import {randomUUID as newId} from 'node:crypto';
import {figuresOn} from '@core/loans';
import {takePayment} from '@/features/loans/actions';
import {discardRefused} from '@/features/sync/actions';
import {checkPin} from '@/session';
import * as store from '@/store';
import {Client} from '../server/client';
import {derivedRows} from '../support/derived';
import {RELEASES, usingRelease} from './open';
import {EMAIL, LAST_DAY, OWNER_PIN, PHOTOS} from './story';

const ALL = {offset: 0, limit: 100};
const dbOf = phone => phone.shop.store.db;
const mainOf = phone => [phone.shop.identity.branchId];
const ownerAt = ({shop}) => ({shop, staffId: shop.identity.ownerId, branchId: shop.identity.branchId});

async function loansOn(phone) {
  const customers = await store.selectMatchingCustomers(dbOf(phone), '', ALL).select('id').execute();
  const loans = await Promise.all(customers.map(({id}) => store.customerLoans(dbOf(phone), id, mainOf(phone))));
  return loans.flat().sort((one, other) => one.number.localeCompare(other.number));
}

async function booksOn(phone) {
  const {opening, closing} = await store.dayBalance(dbOf(phone), mainOf(phone)[0], LAST_DAY);
  return {
    loans: (await loansOn(phone)).map(({customerName, state}) => {
      const {status, principal, interestDue, dueDate} = figuresOn(state, LAST_DAY);
      return [customerName, status, principal, interestDue, dueDate];
    }),
    drawer: {opening, closing},
    totals: await store.totalsBetween(dbOf(phone), mainOf(phone), store.EARLIEST_DAY, LAST_DAY),
  };
}

const BOOKS = {
  loans: [
    ['Ravi Menon', 'active', 9000_00, 0, '2027-04-01'],
    ['Ravi Menon', 'active', 45_000_00, 450_00, '2027-07-01'],
    ["मीना D'Souza", 'sold', 0, 0, '2027-02-01'],
    ["मीना D'Souza", 'released', 0, 0, '2027-07-01'],
    ['Asha Rao', 'overdue', 4000_00, 280_00, '2027-03-02'],
    ["मीना D'Souza", 'active', 2000_00, 0, '2027-06-17'],
  ],
  drawer: {opening: 132_450_00, closing: 131_441_00},
  totals: {
    interest: 2681_00,
    waived: 100_00,
    lent: 85_000_00,
    broughtIn: 4000_00,
    recovered: 24_000_00,
    forfeited: 5000_00,
  },
};

async function photoOf(phone, loanId: string) {
  const {items} = await store.loanFile(dbOf(phone), loanId);
  return Buffer.from((await phone.shop.photos.load(items[0].fields.photoKey)).bytes);
}

async function photosOn(phone) {
  const loans = await loansOn(phone);
  return {sent: await photoOf(phone, loans[0].id), unsent: await photoOf(phone, loans[5].id)};
}

describe.each(RELEASES)('what release %s stored', release => {
  const world = usingRelease(release);

  test('opens offline with its books, PINs, photos and unsent work', async () => {
    const phone = await world.oldPhone('owner');
    phone.services.network.setConnected(false);
    expect(await booksOn(phone)).toMatchObject(BOOKS);
    expect(await photosOn(phone)).toEqual(PHOTOS);
    expect(phone.shop.sync.status()).toMatchObject({ready: true, waiting: 2, refused: 1, photosWaiting: 1});
    expect(await store.needingAttention(dbOf(phone), {branchIds: mainOf(phone), oversees: true}, ALL)).toMatchObject([
      {kind: 'refused', code: 'branchCodeTaken'},
      {kind: 'flagged', flags: ['afterClose'], about: {amount: 10_00}},
    ]);
    const {settings, people} = await store.shopDirectory(dbOf(phone));
    expect(settings).toMatchObject({name: 'Sample Bankers', graceDays: 5, extras: ['schemes', 'packets', 'auctions']});
    const person = people.find(({fields}) => fields.name === 'Lakshmi Rao');
    expect(await checkPin(phone.shop, {person, branchId: mainOf(phone)[0], pin: OWNER_PIN})).toEqual({status: 'right'});
    for (const typed of ['MAIN-00001', 'P-7', 'MAIN-R00001']) {
      expect(await store.loansByNumber(dbOf(phone), typed, mainOf(phone))).toMatchObject([{loan: {lent: 10_000_00}}]);
    }
  });

  test('has the derived rows that a rebuild gives', async () => {
    const phone = await world.oldPhone('owner');
    const opened = await derivedRows(dbOf(phone));
    await phone.shop.store.transact(store.rebuildDerived);
    expect(await derivedRows(dbOf(phone))).toEqual(opened);
  });

  test('is served whole, with its history', async () => {
    const {changes, history} = await (await Client.signIn(world.server, EMAIL)).pull();
    expect([changes.length, history.length, new Set(changes.map(({type}) => type)).size]).toEqual([53, 8, 32]);
    expect(history.find(({type}) => type === 'ledgerEntry').fields).toMatchObject({reason: 'Tea', amount: 20_00});
  });

  test('goes on syncing: the outbox arrives, numbers continue, and a new phone gets everything', async () => {
    const phone = await world.oldPhone('owner');
    await phone.sync();
    expect(phone.shop.sync.status()).toMatchObject({waiting: 0, refused: 1, photosWaiting: 0});
    const fresh = await world.newPhone();
    expect(await booksOn(fresh)).toMatchObject(BOOKS);
    expect(await photosOn(fresh)).toEqual(PHOTOS);
    const loans = await loansOn(phone);
    expect(loans.map(({number}) => number)).toEqual([1, 2, 3, 4, 5, 6].map(count => `MAIN-0000${count}`));

    const pay = on => takePayment(ownerAt(on), newId(), {loanId: loans[1].id, amount: 50_00, method: 'cash'});
    const paid = [await pay(phone), await pay(fresh)];
    const [refused] = await store.needingAttention(dbOf(phone), {branchIds: mainOf(phone), oversees: true}, ALL);
    await discardRefused(ownerAt(phone), newId(), refused.subjectId);
    for (const one of [phone, fresh, phone]) {
      await one.sync();
    }
    expect(await Promise.all(paid.map(actionId => store.recordsOfAction(dbOf(phone), actionId)))).toMatchObject([
      [{fields: {receiptNo: 'MAIN-R00011', provisionalNo: `MAIN-R00011-${phone.shop.identity.deviceSuffix}`}}],
      [{fields: {receiptNo: 'MAIN-R00012'}}],
    ]);
    expect(await derivedRows(dbOf(phone))).toEqual(await derivedRows(dbOf(fresh)));
    expect(await store.shopDirectory(dbOf(phone))).toEqual(await store.shopDirectory(dbOf(fresh)));
  });

  test('lets a first download go on from where it was cut', async () => {
    const counter = await world.oldPhone('downloading');
    expect(counter.shop.sync.status()).toMatchObject({ready: false, download: {done: 22}});
    await (await world.oldPhone('owner')).sync();
    await counter.sync();
    expect(counter.shop.sync.status()).toMatchObject({ready: true, download: null});
    expect(await booksOn(counter)).toMatchObject(BOOKS);
  });
});
