import {randomUUID as id} from 'node:crypto';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync} from 'fflate';
import {addDays} from '@core/dates';
import {figuresOn, replayLoan} from '@core/loans';
import {LIMITS} from '@core/records';
import {openRegister} from '@core/register';
import {writeWorkbook} from '@/documents/workbook';
import {saveBranch} from '@/features/branches/actions';
import {saveCustomer} from '@/features/customers/actions';
import {takePayment} from '@/features/loans/actions';
import {registerRows, registerTitles} from '@/features/moving/exporting/register';
import {workbooks} from '@/features/moving/exporting/workbooks';
import {createLoan} from '@/features/pledge/actions';
import {i18n} from '@/i18n';
import {zipped} from '@/lib/zip';
import {loanFile, selectLoans, shopDirectory, toSummary} from '@/store';
import {bigRegister} from '../support/bigRegister';
import {anyHistory, day, history, runningHistory} from '../support/histories';
import {exportAndUnzip, importFile, joined} from '../support/importing';
import {testShops} from '../support/shop';

const openShop = testShops();
const sheetsOf = bytes => Object.fromEntries(openRegister(bytes).sheets.map(({name, rows}) => [name, rows.slice(1)]));
afterEach(() => i18n.changeLanguage('en'));

test.each(['en', 'hi'])(
  'a register exported in %s owes the same in an empty business, today and later',
  async language => {
    await i18n.changeLanguage(language);
    const today = day(400);
    const branches = ['Main', 'Hill Road', 'बाज़ार'];
    const customer = {id: id(), fields: {name: 'Asha Rao', phone: '9000000011'}};
    const entries = fc
      .sample(fc.oneof(runningHistory, runningHistory, anyHistory), {seed: language === 'en' ? 8 : 9, numRuns: 400})
      .map((file, place) => {
        file.loan.fields.loanNo = `OLD-${place}`;
        return {file: {...file, packet: null}, state: replayLoan(file).state, customer, branch: branches[place % 3]};
      })
      .filter(
        ({state}) => Math.max(state.principal, Math.abs(state.carried), state.closing?.interest ?? 0) <= LIMITS.amount,
      );
    const rows = entries.flatMap(entry => registerRows(entry, today, 0));
    const bytes = await writeWorkbook([{name: 'Loans', columns: registerTitles().map(title => ({title})), rows}]);

    const {owner, db, device} = await openShop({day: today});
    const {plan} = await importFile(owner, bytes, today);
    await device.sync();
    expect(plan.register.problems).toEqual([]);
    const copies = new Map((await selectLoans(db).execute()).map(row => [row.oldNo, toSummary(row)]));
    const kept = entries.filter(({state}) => state.standing !== 'void');
    expect(copies.size).toBe(kept.length);
    expect(new Set(kept.map(({file, branch}) => branch + copies.get(file.loan.fields.loanNo).branchId)).size).toBe(3);
    expect((await shopDirectory(db)).branches).toHaveLength(3);

    const later = history({}, [
      ['payment', 430, {amount: 700}],
      ['renewal', 470, {dueDate: day(560)}],
      ['topUp', 500, {amount: 9000}],
    ]).events.map(event => ({...event, id: id()}));
    const owing = (state, on) => ({...figuresOn(state, on), interestPaidUntil: null});
    for (const {file, state} of kept) {
      const copy = copies.get(file.loan.fields.loanNo);
      for (const on of [0, 1, 17, 95, 400].map(count => addDays(today, count))) {
        expect([copy.oldNo, owing(copy.state, on)]).toEqual([copy.oldNo, owing(state, on)]);
      }
      const goneOn = ({loan, events}) => owing(replayLoan({loan, events: [...events, ...later]}).state, day(900));
      expect([copy.oldNo, goneOn(await loanFile(db, copy.id))]).toEqual([copy.oldNo, goneOn(file)]);
    }
  },
  60_000,
);

test('the archive holds the books, every record without PINs, and the photos that can be had', async () => {
  const {owner, device, goTo, addDevice, shiftOn, hire} = await openShop({openingCash: 50_000_00});
  const face = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
  const photoKey = await device.shop.photos.add(face, 'image/jpeg');
  const customerId = await saveCustomer(owner, id(), {name: '=Asha', phone: '9000000011', idPhotoKeys: [photoKey]});
  const branchId = await saveBranch(owner, id(), {name: 'Hill Road', code: 'HILL'});
  const loan = {
    customerId,
    principal: 10_000_00,
    items: ['Chain', 'Ring'].map(description => ({description, appraisedValue: 9000_00})),
  };
  const loanId = id();
  await createLoan(owner, id(), {...loan, id: loanId});
  await createLoan({...owner, branchId}, id(), loan);
  goTo('2027-01-31');
  await takePayment(owner, id(), {loanId, amount: 500_00, method: 'cash'});
  await device.sync();

  const other = await addDevice();
  other.services.network.setConnected(false);
  const offline = await exportAndUnzip(shiftOn(other), '2027-01-31');
  expect(offline.outcome).toMatchObject({photos: 0, missingPhotos: 1});
  expect(strFromU8(offline.entries['missing-photos.txt'])).toBe(photoKey);

  other.services.network.setConnected(true);
  const {outcome, entries} = await exportAndUnzip(shiftOn(other), '2027-01-31');
  expect(outcome).toMatchObject({names: ['Pledgewell-2027-01-31.zip'], photos: 1, missingPhotos: 0});
  expect(entries[`photos/${photoKey}.jpg`]).toEqual(face);
  const [records, earlier] = ['records.json', 'earlier-versions.json'].map(name => strFromU8(entries[name]));
  expect(records + earlier).not.toMatch(/pinHash|pinSalt/);
  expect(JSON.parse(earlier).map(({type}) => type)).toContain('staff');
  expect(JSON.parse(records)).toHaveLength(
    (await other.shop.store.db.selectFrom('records').select('id').execute()).length,
  );
  expect(JSON.parse(records).filter(({fields}) => fields.kind === 'export')).toHaveLength(2);

  const sheets = sheetsOf(entries['books.xlsx']);
  expect(sheets.Loans.map(row => [row[0], row[3], ...row.slice(6, 9)])).toEqual([
    ['MAIN-00001', '=Asha', 'Chain', 10_000, 9700],
    ['MAIN-00001', '', 'Ring', '', ''],
    ['HILL-00001', '=Asha', 'Chain', 10_000, 10_000],
    ['HILL-00001', '', 'Ring', '', ''],
  ]);
  expect([sheets.Items.length, sheets.Customers.length]).toEqual([4, 1]);
  expect(sheets.Payments.map(row => [row[0], ...row.slice(5, 9)])).toEqual([['2027-01-31', 'Cash', 500, 200, 300]]);
  expect(sheets.Ledger.map(row => row.slice(6, 9))).toEqual([
    ['Loan out', '', 10_000],
    ['Loan out', '', 10_000],
    ['Payment', 500, ''],
  ]);
  expect(sheets['Daily cash'].map(row => row.slice(2, 6))).toContainEqual([40_000, 500, 0, 40_500]);

  expect((await importFile(owner, entries['books.xlsx'], '2027-01-31')).plan).toMatchObject({loans: [], customers: []});
  await expect(exportAndUnzip(await hire(), '2027-01-31')).rejects.toThrow('session.notAllowed');
});

test('west of Greenwich, a loan of 2 February is exported as 2 February', async () => {
  const {owner, branchId, goTo} = await openShop();
  goTo('2027-03-01');
  await saveBranch(owner, id(), {id: branchId, timeZone: 'America/Chicago'});
  const customerId = await saveCustomer(owner, id(), {name: 'Asha', phone: '9000000011'});
  await createLoan(owner, id(), {
    customerId,
    principal: 100,
    startDate: '2027-02-02',
    items: [{description: 'Ring', appraisedValue: 100}],
  });
  const {Loans, Ledger} = sheetsOf((await exportAndUnzip(owner, '2027-03-01')).entries['books.xlsx']);
  expect([Loans[0][2], Ledger[0][0]]).toEqual(['2027-02-02', '2027-02-02']);
});

test('a large business is spread over several workbooks, with each loan once', async () => {
  const {owner, db} = await openShop();
  await importFile(owner, bigRegister(300, day(0)).bytes, day(0));
  const parts = [];
  for await (const bytes of workbooks({...(await shopDirectory(db)), db, today: day(0)}, () => {}, 100)) {
    parts.push(sheetsOf(bytes).Loans.map(([number]) => number));
  }
  expect([parts.length, parts.flat().length, new Set(parts.flat()).size]).toEqual([3, 300, 300]);
});

test('what one zip file cannot hold goes into the next', async () => {
  async function* files() {
    yield* ['a', 'b', 'c'].map(name => ({name, chunks: [strToU8(name)], compress: true}));
  }
  const archives = [];
  for await (const archive of zipped(files(), Date.UTC(2027, 0), {files: 2, bytes: 1000})) {
    archives.push(Object.values(unzipSync(await joined(archive))).map(bytes => strFromU8(bytes)));
  }
  expect(archives).toEqual([['a', 'b'], ['c']]);
});
