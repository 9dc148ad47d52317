import {randomUUID as uuid} from 'node:crypto';
import {saveBranch} from '@/features/branches/actions';
import {timeZoneOptions} from '@/features/branches/timeZones';
import {saveCustomer} from '@/features/customers/actions';
import {revokeDevice, startPairing} from '@/features/devices/actions';
import {takePayment} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {deleteBusiness, saveSettings, signOut, switchExtra} from '@/features/settings/actions';
import {saveStaff} from '@/features/staff/actions';
import {recentUnlocks, staffDay} from '@/features/staff/queries';
import {checkPin, NeedsApproval, type Shift} from '@/session';
import {dayBalance, findRecord, shopDirectory, shopSettings, storedActions} from '@/store';
import {counterDevice} from '../../dev/node';
import {testShops} from '../support/shop';

const openShop = testShops();

async function lend(shift: Shift) {
  const id = uuid();
  const customerId = await saveCustomer(shift, uuid(), {name: 'Ravi Menon', phone: '9000000001'});
  await createLoan(shift, uuid(), {
    id,
    customerId,
    principal: 10_000_00,
    items: [{description: 'Chain', appraisedValue: 20_000_00}],
  });
  return id;
}

describe('staff', () => {
  test('a new person is saved once, with a hashed PIN and without voids or waivers', async () => {
    const {owner, db} = await openShop();
    const actionId = uuid();
    const [id] = await Promise.all([1, 2].map(() => saveStaff(owner, actionId, {name: ' Meena ', pin: '135790'})));
    const {fields} = (await findRecord(db, 'staff', id))!;
    expect((await shopDirectory(db)).people).toHaveLength(2);
    expect(fields).toMatchObject({
      name: 'Meena',
      lendingLimit: null,
      permissions: {cashOut: true, void: false, waive: false},
    });
    expect(JSON.stringify(fields)).not.toContain('"135790"');
    await expect(saveStaff(owner, uuid(), {name: 'meena', pin: '1111'})).rejects.toMatchObject({
      key: 'staff.nameTaken',
    });
    await expect(saveStaff(owner, uuid(), {name: 'Asha'})).rejects.toMatchObject({field: 'pin'});
    await expect(saveStaff(owner, uuid(), {id, branchId: uuid()})).rejects.toMatchObject({field: 'branchId'});
  });

  test('a reset PIN ends a lockout, and the old PIN is wrong', async () => {
    const {owner, db, branchId} = await openShop();
    const id = await saveStaff(owner, uuid(), {name: 'Meena', pin: '1357'});
    const enter = async (pin: string) =>
      (await checkPin(owner.shop, {person: (await findRecord(db, 'staff', id))!, branchId, pin})).status;
    for (let tries = 0; tries < 5; tries++) {
      await enter('0000');
    }
    expect(await enter('1357')).toBe('locked');
    await saveStaff(owner, uuid(), {id, pin: '86420'});
    expect([await enter('1357'), await enter('86420')]).toEqual(['wrong', 'right']);
    expect(await recentUnlocks(db, id)).toMatchObject([{fields: {kind: 'pinLockout'}}]);
  });

  test.each([{active: false}, {role: 'staff' as const}])('the shop keeps an owner against %j', async change => {
    const {owner, db} = await openShop();
    const leave = () => saveStaff(owner, uuid(), {id: owner.staffId, ...change});
    await expect(leave()).rejects.toMatchObject({key: 'staff.lastOwner'});
    const id = await saveStaff(owner, uuid(), {name: 'Partner', role: 'owner', pin: '1357'});
    await expect(leave()).rejects.toMatchObject({key: 'staff.accountHolder'});
    await saveStaff(owner, uuid(), {id, ...change});
    expect((await findRecord(db, 'staff', id))!.fields).toMatchObject(change);
  });

  test("a person's day holds their own work only", async () => {
    const {owner, db, branchId, hire} = await openShop();
    const clerk = await hire();
    await takePayment(owner, uuid(), {loanId: await lend(clerk), amount: 500_00, method: 'cash'});
    const dayOf = ({staffId}: Shift) => staffDay(db, staffId, [branchId], '2027-01-01');
    expect(await dayOf(clerk)).toMatchObject({lent: 10_000_00, loans: 1, collected: 0, payments: 0});
    expect(await dayOf(owner)).toMatchObject({lent: 0, loans: 0, collected: 500_00, payments: 1});
  });
});

describe('branches', () => {
  test("a new branch's ledger opens on its own day, with its opening cash", async () => {
    const {owner, db, device} = await openShop();
    const id = await saveBranch(owner, uuid(), {
      name: 'Harbour',
      code: ' hb1 ',
      timeZone: 'Pacific/Pago_Pago',
      openingCashFirstDay: 5_000_00,
    });
    await device.sync();
    expect(device.shop.sync.status()).toMatchObject({waiting: 0, refused: 0});
    expect((await findRecord(db, 'branch', id))!.fields).toMatchObject({code: 'HB1', firstLedgerDay: '2026-12-31'});
    expect((await dayBalance(db, id, '2026-12-31')).opening).toBe(5_000_00);
  });

  test('a code is unique, and fixed once a loan carries it', async () => {
    const {owner, db, branchId: id} = await openShop();
    await expect(saveBranch(owner, uuid(), {name: 'Two', code: 'main'})).rejects.toMatchObject({
      key: 'branches.codeTaken',
    });
    await expect(saveBranch(owner, uuid(), {name: 'Two', code: 'A-1'})).rejects.toMatchObject({
      key: 'problems.badCode',
    });
    await expect(saveBranch(owner, uuid(), {name: 'Two', code: 'B', timeZone: 'Moon'})).rejects.toMatchObject({
      field: 'timeZone',
    });
    await saveBranch(owner, uuid(), {id, code: 'TS'});
    await lend(owner);
    await expect(saveBranch(owner, uuid(), {id, code: 'MAIN'})).rejects.toMatchObject({key: 'branches.codeFixed'});
    await saveBranch(owner, uuid(), {id, code: 'ts', name: 'Temple Street'});
    expect((await findRecord(db, 'branch', id))!.fields).toMatchObject({code: 'TS', name: 'Temple Street'});
  });

  test('the time zones include those in use, with their offsets on the day', () => {
    const labels = timeZoneOptions(['Pacific/Chatham', 'Moon'], Date.parse('2027-01-01')).map(({label}) => label);
    expect(labels).toEqual(
      expect.arrayContaining(['Chatham (UTC+13:45)', 'St Johns (UTC−03:30)', 'Kolkata (UTC+05:30)']),
    );
    expect(labels.join()).not.toMatch(/Moon|NaN/);
  });
});

describe('settings', () => {
  test('a new default leaves a loan as it was, and an unchanged value writes nothing', async () => {
    const {owner, db} = await openShop({settings: {rateCapPct: 4}});
    await lend(owner);
    const loans = await db.selectFrom('loans').selectAll().execute();
    await saveSettings(owner, uuid(), {defaultRatePct: 3, defaultTermMonths: 12});
    expect(await shopSettings(db)).toMatchObject({name: 'Sample Bankers', defaultRatePct: 3, defaultTermMonths: 12});
    expect(await db.selectFrom('loans').selectAll().execute()).toEqual(loans);
    expect((await storedActions(db, [await saveSettings(owner, uuid(), {defaultRatePct: 3})])).size).toBe(0);
    await expect(saveSettings(owner, uuid(), {defaultRatePct: 5})).rejects.toMatchObject({values: {cap: 4}});
    await expect(saveSettings(owner, uuid(), {name: ' '})).rejects.toMatchObject({field: 'name'});
  });

  test('two extras switched at once both count', async () => {
    const {owner, db} = await openShop({settings: {extras: ['holds']}});
    await Promise.all([
      switchExtra(owner, uuid(), {extra: 'packets', on: true}),
      switchExtra(owner, uuid(), {extra: 'holds', on: false}),
    ]);
    expect((await shopSettings(db)).extras).toEqual(['packets']);
  });
});

test('staff are refused every one of these, and so is the owner on a counter phone', async () => {
  const {device, branchId, hire, shiftOn} = await openShop();
  const clerk = await hire();
  await device.sync();
  const counter = await counterDevice(device, branchId);
  await counter.sync();
  const attempts: ((shift: Shift) => Promise<unknown>)[] = [
    shift => saveStaff(shift, uuid(), {id: clerk.staffId, role: 'owner'}),
    shift => saveBranch(shift, uuid(), {name: 'Two', code: 'TWO'}),
    shift => saveSettings(shift, uuid(), {graceDays: 9}),
    shift => switchExtra(shift, uuid(), {extra: 'holds', on: true}),
    shift => startPairing(shift, uuid(), branchId),
    shift => revokeDevice(shift, uuid(), {id: device.shop.identity.deviceId, name: 'Phone'}),
  ];
  for (const attempt of attempts) {
    await expect(attempt(clerk)).rejects.toBeInstanceOf(NeedsApproval);
    expect(await attempt(shiftOn(counter)).catch(error => error.key ?? error.code)).toMatch(/ownerDevice/i);
  }
  await expect(signOut(clerk, uuid(), device.account)).rejects.toBeInstanceOf(NeedsApproval);
  await expect(deleteBusiness(clerk, uuid(), '123456')).rejects.toBeInstanceOf(NeedsApproval);
  await counter.close();
});

test('a sign-out that an owner approves keeps both names', async () => {
  const {owner, hire, db} = await openShop();
  const clerk = await hire();
  const actionId = uuid();
  await signOut({...clerk, approvedBy: owner.staffId}, actionId, {signOut: async () => {}});
  const kept = await db.selectFrom('records').selectAll().where('actionId', '=', actionId).execute();
  expect(kept).toMatchObject([{type: 'incident', staffId: clerk.staffId, approvedBy: owner.staffId}]);
});
