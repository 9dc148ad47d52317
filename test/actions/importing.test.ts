import {randomUUID as id} from 'node:crypto';
import {openRegister, guessLayout} from '@core/register';
import {saveCustomer} from '@/features/customers/actions';
import {takePayment} from '@/features/loans/actions';
import {undoImport} from '@/features/moving/actions';
import {blankTemplate, problemWorkbook} from '@/features/moving/importing/files';
import {pastImports} from '@/features/moving/queries';
import {createLoan} from '@/features/pledge/actions';
import {attentionCount, dayBalance, loansByNumber, rebuildDerived, recentAlerts} from '@/store';
import {bigRegister} from '../support/bigRegister';
import {importFile} from '../support/importing';
import {csv, read} from '../support/registers';
import {testShops} from '../support/shop';

const openShop = testShops();
const TODAY = '2027-01-01';
const HEADINGS = 'Ticket,Date,Name,Mobile,Item,Amount,Rate p.m.,Paid up to,Principal owed,Status,Closed on';
const ROWS = [
  'A-1,2026-10-03,Asha Rao,9000000011,Chain,10000,2,2026-12-02,8000,Open,',
  'A-2,2026-11-02,Lata Rao,9000000011,Ring,5000,2,,,Open,',
  'A-3,2026-01-05,Gopal,,Anklet,3000,2,,0,Released,2026-02-04',
  'A-4,2026-11-20,Gopal,,Coin,4000,2,,,Forfeited,2026-12-20',
  'A-5,2026-01-06,Gopal,,Studs,2000,2,,,Auctioned,',
];
const REGISTER = csv(HEADINGS, ...ROWS);

const dbOf = device => device.shop.store.db;
const loansOn = device => dbOf(device).selectFrom('loans').selectAll().orderBy('oldNo').execute();
const namesOn = async device =>
  (await dbOf(device).selectFrom('customers').select('name').orderBy('name').execute()).map(({name}) => name);
const concernsOn = device => attentionCount(dbOf(device), {branchIds: [device.shop.identity.branchId], oversees: true});
const pay = (shift, loanId) => takePayment(shift, id(), {loanId, amount: 100_00, method: 'cash'});
async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

test('open and closed loans come in with their balances, moving no cash and raising no alarm', async () => {
  const {owner, device, db, branchId} = await openShop({openingCash: 500_00});
  const {plan} = await importFile(owner, REGISTER, TODAY);
  await device.sync();
  expect(plan.open).toEqual({count: 2, principal: 13_000_00, interestDue: 160_00 + 200_00});
  expect(await loansOn(device)).toMatchObject([
    {standing: 'open', principal: 8000_00, number: 'MAIN-00003'},
    {standing: 'open', principal: 5000_00},
    {standing: 'released', closedOn: '2026-02-04', number: 'MAIN-00001'},
    {standing: 'forfeited', closedOn: '2026-12-20'},
    {standing: 'sold', closedOn: '2026-01-06'},
  ]);
  const [{loan: forfeited}] = await loansByNumber(db, 'a4', [branchId]);
  expect(forfeited.state.closing).toMatchObject({principal: 4000_00, interest: 80_00});
  expect(await dayBalance(db, branchId, TODAY)).toMatchObject({opening: 500_00, closing: 500_00});
  const moved = await db.selectFrom('movements').selectAll().execute();
  expect(moved.filter(one => one.method || one.amount || one.closedShort || one.interest)).toEqual([]);
  expect(moved.reduce((out, one) => out + one.broughtIn - one.recovered - one.forfeited, 0)).toBe(13_000_00);
  expect(await concernsOn(device)).toBe(0);
  const alerts = await recentAlerts(db, {branchIds: [branchId], oversees: true, today: TODAY, timeZone: 'UTC'});
  expect(alerts.filter(({kind}) => kind === 'forfeit')).toEqual([]);
});

test('saved customers and a ticket that was typed in are recognised, and a taken phone is shared', async () => {
  const {owner, device, db} = await openShop();
  const customerId = await saveCustomer(owner, id(), {name: 'LATA RAO', phone: '+91 90000 00011'});
  const items = [{description: 'Ring', appraisedValue: 9000_00}];
  await createLoan(owner, id(), {customerId, principal: 5000_00, items, startDate: '2026-11-02', oldNo: 'a 2'});
  const {plan} = await importFile(
    owner,
    csv(HEADINGS, ...ROWS, 'A-6,2026-12-01,Lata Rao,9000000011,Ring,900,2'),
    TODAY,
  );
  await device.sync();
  expect(plan.alreadyHere).toEqual({loans: 1, customers: 1});
  expect(await db.selectFrom('customers').select(['name', 'phoneKey']).orderBy('name').execute()).toEqual([
    {name: 'Asha Rao', phoneKey: ''},
    {name: 'Gopal', phoneKey: ''},
    {name: 'LATA RAO', phoneKey: expect.stringContaining('9000000011')},
  ]);
  expect((await loansOn(device)).filter(loan => loan.customerId === customerId)).toHaveLength(2);
  expect(await concernsOn(device)).toBe(0);
});

test('the same file adds nothing: again, sorted otherwise, or on a phone that had not heard of the first time', async () => {
  const {owner, device, addDevice, shiftOn} = await openShop();
  await device.sync();
  const other = await addDevice();
  await importFile(owner, REGISTER, TODAY);
  const {plan} = await importFile(owner, csv(HEADINGS, ...[...ROWS].reverse()), TODAY);
  expect(plan).toMatchObject({loans: [], customers: [], alreadyHere: {loans: 5}});

  expect((await importFile(shiftOn(other), REGISTER, TODAY)).plan.loans).toHaveLength(5);
  await pay(shiftOn(other), (await loansOn(other))[0].id);
  await syncAll(device, other);
  expect(await loansOn(device)).toHaveLength(5);
  expect(await loansOn(other)).toEqual(await loansOn(device));
  expect(await namesOn(other)).toEqual(['Asha Rao', 'Gopal', 'Lata Rao']);
  expect(await dbOf(other).selectFrom('outbox').selectAll().execute()).toEqual([]);
  expect(await concernsOn(other)).toBe(0);
});

test('an import that was cut off is finished by the same file, as one batch', async () => {
  const {owner, device} = await openShop();
  const {bytes, customers} = bigRegister(600, TODAY);
  let slices = 0;
  expect(await importFile(owner, bytes, TODAY, {shouldStop: () => ++slices > 2})).toMatchObject({finished: false});
  await device.restart();
  const [cutOff] = await pastImports(dbOf(device));
  expect(cutOff.state).toBe('running');
  expect(cutOff.loans).toBeGreaterThan(0);
  expect((await importFile(owner, bytes, TODAY)).plan.loans).toHaveLength(600 - cutOff.loans);
  expect(await pastImports(dbOf(device))).toMatchObject([{state: 'finished', loans: 600, customers}]);
});

test('an undo clears every phone, keeps a customer who was completed, and lets the file in again', async () => {
  const {owner, device, db, branchId, addDevice} = await openShop();
  const {batchId} = await importFile(owner, REGISTER, TODAY);
  await device.sync();
  const other = await addDevice();
  await saveCustomer(owner, id(), {id: (await loansOn(device))[2].customerId, phone: '9000000077'});
  await undoImport(owner, id(), {batchId});
  await syncAll(device, other);
  await device.shop.store.transact(rebuildDerived);
  for (const phone of [device, other, await addDevice()]) {
    expect(await loansOn(phone)).toEqual([]);
    expect(await namesOn(phone)).toEqual(['Gopal']);
    expect(await loansByNumber(dbOf(phone), 'A-1', [branchId])).toEqual([]);
    expect(await dbOf(phone).selectFrom('movements').selectAll().execute()).toEqual([]);
    expect(await dbOf(phone).selectFrom('dueSpells').selectAll().execute()).toEqual([]);
  }

  await importFile(owner, REGISTER, TODAY);
  await syncAll(device, other);
  expect(await loansOn(other)).toHaveLength(5);
  expect(await namesOn(other)).toEqual(['Asha Rao', 'Gopal', 'Lata Rao']);
  expect((await pastImports(db)).map(({state}) => state)).toEqual(['finished', 'undone']);
  expect(await concernsOn(other)).toBe(0);
});

test('a payment ends the chance to undo', async () => {
  const {owner, device} = await openShop();
  const {batchId} = await importFile(owner, REGISTER, TODAY);
  await pay(owner, (await loansOn(device))[0].id);
  await expect(undoImport(owner, id(), {batchId})).rejects.toThrow('moving.undo.hasActivity');
  expect(await loansOn(device)).toHaveLength(5);
  expect(await namesOn(device)).toHaveLength(3);
});

test.each(['undo', 'payment'])(
  'a payment on an offline phone keeps its loan and customer, when the %s arrives first',
  async first => {
    const {owner, device, addDevice, shiftOn, branchId} = await openShop();
    const {batchId} = await importFile(owner, REGISTER, TODAY);
    await device.sync();
    const other = await addDevice();
    await pay(shiftOn(other), (await loansOn(other))[0].id);
    await undoImport(owner, id(), {batchId});
    await syncAll(...(first === 'undo' ? [device, other] : [other, device]));
    for (const phone of [device, other]) {
      expect(await loansOn(phone)).toMatchObject([{oldNo: 'A-1', principal: 8000_00}]);
      expect(await namesOn(phone)).toEqual(['Asha Rao']);
      expect(await dayBalance(dbOf(phone), branchId, TODAY)).toMatchObject({cashIn: 100_00});
    }
  },
);

test('two branches may each have a ticket 1 of the same day', async () => {
  const {owner, device} = await openShop();
  const rows = ['Main,1,2026-12-01,Asha,500,2', 'Hill Road,1,2026-12-01,Lata,700,2'];
  await importFile(owner, csv('Branch,Ticket,Date,Name,Amount,Rate p.m.', ...rows), TODAY);
  await device.sync();
  expect((await loansOn(device)).map(({number, lent}) => [number, lent]).sort()).toEqual([
    ['HILL-00001', 700_00],
    ['MAIN-00001', 500_00],
  ]);
});

test('staff cannot import', async () => {
  const {hire, device} = await openShop();
  await expect(importFile(await hire(), REGISTER, TODAY)).rejects.toThrow('session.notAllowed');
  expect(await namesOn(device)).toEqual([]);
});

test('problem rows are saved under their own headings, and read as they did', async () => {
  const bytes = csv(HEADINGS, ROWS[0], 'A-9,31 Feb 2026,=Asha,,Ring,900,2');
  const saved = await problemWorkbook(guessLayout(openRegister(bytes).sheets[0]), await read(bytes));
  const [{rows}] = openRegister(saved).sheets;
  expect(rows[1].slice(0, 5)).toEqual([3, expect.stringContaining('is not a date'), 'A-9', '31 Feb 2026', '=Asha']);
  const corrected = csv(
    ...rows.map(row => row.map(cell => (cell === '31 Feb 2026' ? '28 Feb 2026' : cell)).join('\t')),
  );
  expect(await read(corrected)).toMatchObject({problems: [], loans: [{oldNo: 'A-9', principal: 900_00}]});
});

test('every heading of the template is recognised', async () => {
  const layouts = openRegister(await blankTemplate()).sheets.map(sheet => guessLayout(sheet));
  expect(layouts.map(({columns}) => Object.keys(columns).length)).toEqual(layouts.map(({headings}) => headings.length));
});
