import {randomUUID as uuid} from 'node:crypto';
import {addEntry, correctEntry, removeEntry} from '@/features/ledger/actions';
import {entryHistory, ledgerLines, removedEntries} from '@/features/ledger/queries';
import {dayBalance, ledgerDay} from '@/store';
import {testShops} from '../support/shop';

const openShop = testShops();
const TEA = {direction: 'out', amount: 50_00, reason: 'Tea'} as const;
const PAGE = {offset: 0, limit: 50};
const lacking = (...permissions: string[]) => ({lacking: {permissions}});

test('an entry sent twice counts once, and only cash moves the drawer', async () => {
  const {owner, db, branchId} = await openShop({openingCash: 5_000_00});
  const actionId = uuid();
  await Promise.all([addEntry(owner, actionId, TEA), addEntry(owner, actionId, TEA)]);
  await addEntry(owner, uuid(), {...TEA, amount: 700_00, method: 'bank', entryKind: 'expense', expenseHead: 'Rent'});
  await addEntry(owner, uuid(), {...TEA, amount: 1_000_00, method: 'card', entryKind: 'bankDeposit'});

  expect(await ledgerDay(db, branchId, '2027-01-01')).toMatchObject({
    cashOut: 1_050_00,
    closing: 3_950_00,
    otherMethods: [{method: 'bank', cameIn: 1_000_00, wentOut: 700_00}],
  });
  const lines = await ledgerLines(db, branchId, '2027-01-01', PAGE);
  expect(lines.map(line => `${line.method} ${line.amount / 100}`)).toEqual([
    'bank 1000',
    'cash -1000',
    'bank -700',
    'cash -50',
  ]);
});

test('bad input is refused with its cause, and books nothing', async () => {
  const {owner, db, branchId} = await openShop();
  for (const [wrong, refusal] of [
    [{amount: 0}, {field: 'amount'}],
    [{amount: 1e12}, {key: 'problems.tooLarge'}],
    [{reason: '  '}, {field: 'reason'}],
    [{entryKind: 'capital'}, {field: 'entryKind'}],
    [{date: '2027-01-02'}, {key: 'problems.futureDate'}],
    [{date: '2026-12-31'}, {key: 'ledger.refusal.beforeFirstDay'}],
  ]) {
    await expect(addEntry(owner, uuid(), {...TEA, ...wrong})).rejects.toMatchObject(refusal);
  }
  expect(await ledgerLines(db, branchId, '2027-01-01', PAGE)).toEqual([]);
});

test('a correction or a removal carries forward on every phone, and keeps the old value', async () => {
  const {owner, branchId, goTo, device, addDevice} = await openShop({openingCash: 1_000_00});
  const [entryId, spareId] = [uuid(), uuid()];
  await addEntry(owner, uuid(), {...TEA, id: entryId});
  await addEntry(owner, uuid(), {...TEA, id: spareId});
  goTo('2027-01-09');
  await correctEntry(owner, uuid(), {entryId, amount: 80_00});
  await removeEntry(owner, uuid(), {entryId: spareId});
  await expect(correctEntry(owner, uuid(), {entryId: spareId})).rejects.toMatchObject({key: 'ledger.refusal.gone'});
  await device.sync();

  const {db} = (await addDevice()).shop.store;
  expect((await dayBalance(db, branchId, '2027-01-09')).opening).toBe(920_00);
  expect((await entryHistory(db, entryId, branchId)).versions.map(({fields}) => fields.amount)).toEqual([80_00, 50_00]);
  expect(await removedEntries(db, branchId, '2027-01-01')).toMatchObject([{id: spareId, fields: TEA}]);
  expect(await entryHistory(db, entryId, uuid())).toBeNull();
});

test('staff correct today, and change a past day only with an approval', async () => {
  const {owner, db, branchId, goTo, hire} = await openShop({openingCash: 1_000_00});
  const [clerk, trainee, entryId] = [await hire(), await hire({permissions: {cashOut: false}}), uuid()];
  await expect(addEntry(trainee, uuid(), TEA)).rejects.toMatchObject(lacking('cashOut'));
  await addEntry(clerk, uuid(), {...TEA, id: entryId});
  await correctEntry(clerk, uuid(), {entryId, amount: 60_00});

  goTo('2027-01-02');
  for (const action of [addEntry, correctEntry, removeEntry]) {
    await expect(action(clerk, uuid(), {...TEA, entryId, date: '2027-01-01'})).rejects.toMatchObject(
      lacking('editPastLedger'),
    );
  }
  expect((await dayBalance(db, branchId, '2027-01-02')).opening).toBe(940_00);
  await correctEntry({...clerk, approvedBy: owner.staffId}, uuid(), {entryId, amount: 10_00});
  expect((await dayBalance(db, branchId, '2027-01-02')).opening).toBe(990_00);
});
