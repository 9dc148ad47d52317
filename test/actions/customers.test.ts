import {randomUUID as uuid} from 'node:crypto';
import {deleteCustomer, revealId, saveCustomer} from '@/features/customers/actions';
import {customerProfile, redeemingRecord} from '@/features/customers/queries';
import {createLoan} from '@/features/pledge/actions';
import {recentVisits, rememberVisit} from '@/features/search/recent';
import {customerCards} from '@/parts/customer/queries';
import {NeedsApproval} from '@/session';
import {recordsOfType, selectMatchingCustomers, type Db} from '@/store';
import {forfeitLoan, releaseLoan} from '@/features/loans/actions';
import {testShops} from '../support/shop';

const openShop = testShops();
const ravi = {name: 'Ravi Menon', phone: '9000000001'};
const page = {offset: 0, limit: 50};
const found = async (db: Db, typed = '', part = page) =>
  (await selectMatchingCustomers(db, typed, part).select('name').execute()).map(row => row.name);

test('the same action twice makes one customer', async () => {
  const {owner, db} = await openShop();
  const actionId = uuid();
  const [first, second] = await Promise.all([saveCustomer(owner, actionId, ravi), saveCustomer(owner, actionId, ravi)]);
  expect(second).toBe(first);
  expect(await found(db)).toEqual(['Ravi Menon']);
});

test('a taken number is refused however it is spelled, but family may share it', async () => {
  const {owner, db} = await openShop();
  await saveCustomer(owner, uuid(), ravi);
  for (const phone of ['9000000001', '+91 90000 00001', '09000000001', '९००००००००१']) {
    await expect(saveCustomer(owner, uuid(), {name: 'Sita Menon', phone})).rejects.toMatchObject({
      field: 'phone',
      text: 'This phone number already belongs to Ravi Menon.',
    });
  }
  await saveCustomer(owner, uuid(), {name: 'Sita Menon', contactPhone: ravi.phone});
  expect(await found(db, ravi.phone)).toEqual(['Ravi Menon', 'Sita Menon']);
});

test('a search lists those of that name before other matches, across pages too', async () => {
  const {owner, db} = await openShop();
  for (const [at, name] of ['Zoya Ravindran', 'Ravi Rao', 'Anil Ravi', 'Ravi Menon', 'Sita Das'].entries()) {
    await saveCustomer(owner, uuid(), {name, phone: `900000000${at}`});
  }
  expect(await found(db, 'ravi')).toEqual(['Ravi Menon', 'Ravi Rao', 'Anil Ravi', 'Zoya Ravindran']);
  expect(await found(db, 'ravi', {offset: 1, limit: 2})).toEqual(['Ravi Rao', 'Anil Ravi']);
  expect(await found(db, '', {offset: 3, limit: 9})).toEqual(['Sita Das', 'Zoya Ravindran']);
});

test('a missing name or a bad number is refused at its field', async () => {
  const {owner, db} = await openShop();
  await expect(saveCustomer(owner, uuid(), {...ravi, name: ' '})).rejects.toMatchObject({field: 'name'});
  await expect(saveCustomer(owner, uuid(), {...ravi, phone: ''})).rejects.toMatchObject({field: 'phone'});
  await expect(saveCustomer(owner, uuid(), {...ravi, phone: '90x'})).rejects.toThrow('badPhone');
  expect(await found(db)).toEqual([]);
});

test('a number registered on two offline phones is marked until it is corrected', async () => {
  const {owner, db, device, addDevice, shiftOn, branchId} = await openShop();
  await device.sync();
  const other = await addDevice();
  const firstId = await saveCustomer(shiftOn(other), uuid(), ravi);
  const id = await saveCustomer(owner, uuid(), {...ravi, name: 'Ravi M'});
  await other.sync();
  await device.sync();

  await saveCustomer(owner, uuid(), {id, ...ravi, address: '4 Temple Road'});
  expect((await customerProfile(db, id, [branchId]))?.samePhoneAs?.id).toBe(firstId);
  await saveCustomer(owner, uuid(), {id, phone: '9000000002'});
  await device.sync();
  expect(await customerProfile(db, id, [branchId])).toMatchObject({
    samePhoneAs: null,
    customer: {fields: {address: '4 Temple Road'}},
  });
});

test('seeing or removing an ID needs the right to it, and a look goes on record', async () => {
  const {owner, db, hire} = await openShop();
  const clerk = await hire({permissions: {idPhotos: false}});
  const id = await saveCustomer(clerk, uuid(), {...ravi, idNumber: 'ZX 1234 5678'});
  await expect(revealId(clerk, uuid(), {customerId: id})).rejects.toThrow(NeedsApproval);
  await expect(saveCustomer(clerk, uuid(), {id, idNumber: ''})).rejects.toThrow(NeedsApproval);

  await revealId({...clerk, approvedBy: owner.staffId}, uuid(), {customerId: id});
  expect(await recordsOfType(db, 'incident')).toMatchObject([
    {staffId: clerk.staffId, approvedBy: owner.staffId, fields: {kind: 'idRevealed', subjectId: id}},
  ]);
});

test('a deleted customer leaves every phone and the recent list, and frees their number', async () => {
  const {owner, db, device, addDevice, branchId} = await openShop();
  const customerId = await saveCustomer(owner, uuid(), ravi);
  await rememberVisit(owner, {kind: 'customer', id: customerId});
  expect(await recentVisits(db, owner.staffId, [branchId])).toMatchObject([{title: 'Ravi Menon'}]);
  await deleteCustomer(owner, uuid(), {customerId});
  await saveCustomer(owner, uuid(), {...ravi, name: 'Sita Menon'});
  await device.sync();
  expect(await found((await addDevice()).shop.store.db)).toEqual(['Sita Menon']);
  expect(await recentVisits(db, owner.staffId, [branchId])).toEqual([]);
});

test('totals and the record of redeeming count the loans that the reader may see', async () => {
  const {owner, db, branchId, goTo} = await openShop({day: '2027-01-01'});
  const customerId = await saveCustomer(owner, uuid(), ravi);
  const ids = [uuid(), uuid(), uuid(), uuid()] as const;
  for (const id of ids) {
    await createLoan(owner, uuid(), {
      id,
      customerId,
      principal: 1_000_000,
      termMonths: 1,
      items: [{description: 'Gold chain', appraisedValue: 2_000_000}],
    });
  }
  goTo('2027-01-31');
  await releaseLoan(owner, uuid(), {loanId: ids[0], amount: 1_020_000, method: 'cash'});
  goTo('2027-03-02');
  await releaseLoan(owner, uuid(), {loanId: ids[1], amount: 1_040_000, method: 'cash'});
  await forfeitLoan(owner, uuid(), {loanId: ids[2]});

  const profile = (await customerProfile(db, customerId, [branchId]))!;
  expect(profile.totals).toEqual({borrowed: 4_000_000, repaid: 2_000_000, interestPaid: 60_000});
  expect(redeemingRecord(profile.loans, 0)).toMatchObject({onTime: 1, late: 1, forfeited: 1});
  expect(await customerCards(db, 'ravi', [branchId], page)).toMatchObject([
    {open: [{number: expect.stringMatching(/^MAIN-00004/)}], closedCount: 3},
  ]);

  expect(await customerProfile(db, customerId, [uuid()])).toMatchObject({
    loans: [],
    totals: {borrowed: 0},
    deletable: false,
  });
  expect(await customerCards(db, '', [uuid()], page)).toMatchObject([{open: [], closedCount: 0}]);
});
