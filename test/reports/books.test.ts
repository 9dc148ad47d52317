import {randomUUID} from 'node:crypto';
import {read, utils} from '@e965/xlsx';
import {EXTRAS} from '@core/records';
import {pdfFile, workbookFile} from '@/documents';
import {saveCustomer} from '@/features/customers/actions';
import {releaseItem, topUpLoan, voidEntry, voidLoan, waiveInterest} from '@/features/events/actions';
import {addEntry, removeEntry} from '@/features/ledger/actions';
import {releaseLoan, takePayment} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {revealBookIds} from '@/features/reports/actions';
import {financialYearName, presetPeriod} from '@/features/reports/periods';
import {summaryReport} from '@/features/reports/queries';
import {finishAudit, scanPacket} from '@/features/reports/safe/actions';
import {auditProgress, savedAudit} from '@/features/reports/safe/queries';
import {NeedsApproval, perform} from '@/session';
import {ledgerDay, loanFile, openLoanTotals} from '@/store';
import {openPrintShop} from '../../dev/host/printShop';
import {bigRegister} from '../support/bigRegister';
import {importFile} from '../support/importing';
import {missingFrom, readPdf} from '../support/pdf';
import {testShops} from '../support/shop';
import {act, readBook} from './reader';

const openShop = testShops();
const printShop = openPrintShop();
afterAll(() => printShop.close());

async function pawnshop(person = {}) {
  const shop = await openShop({settings: {extras: [...EXTRAS]}});
  const {owner, db, branchId} = shop;
  const customerId = await act(saveCustomer, owner, {name: 'Ravi Menon', phone: '9000000001', ...person});
  return {
    ...shop,
    customerId,
    over: (from, to = from) => ({branchIds: [branchId], from, to}),
    async lend(terms = {}, shift = owner) {
      const id = randomUUID();
      await act(createLoan, shift, {
        id,
        customerId,
        principal: 10_000_00,
        items: [{description: 'Chain', appraisedValue: 30_000_00}],
        ...terms,
      });
      return id;
    },
    async voidThe(type, loanId) {
      const {events} = await loanFile(db, loanId);
      await act(voidEntry, owner, {loanId, eventId: events.find(event => event.type === type).id, reason: 'A mistake'});
    },
  };
}

test("voiding yesterday's interest leaves no revenue over the two days, and today's ledger has the opposite entry", async () => {
  const {db, owner, branchId, goTo, over, lend, voidThe, hire} = await pawnshop();
  const loanId = await lend();
  goTo('2027-01-31');
  await act(takePayment, await hire(), {loanId, amount: 200_00, method: 'cash'});
  goTo('2027-02-01');
  await voidThe('payment', loanId);

  const revenue = async (from, to?) => (await summaryReport(db, over(from, to))).interest;
  expect([await revenue('2027-01-31'), await revenue('2027-02-01'), await revenue('2027-01-31', '2027-02-01')]).toEqual(
    [200_00, -200_00, 0],
  );
  expect((await ledgerDay(db, branchId, '2027-02-01')).cashFlows).toMatchObject([{kind: 'void', wentOut: 200_00}]);
  await act(takePayment, owner, {loanId, amount: 50_00, method: 'cash'});
  expect((await readBook(db, 'sideBySide', over('2027-01-31', '2027-02-01'))).tables[1].rows).toMatchObject([
    {Person: 'Lakshmi Rao', 'Interest collected': 50_00},
    {Person: 'Arun Das', 'Interest collected': 0},
  ]);
});

test('voiding a 45-day-old loan and a top-up takes their interest out of Home and the reports, and filed days stay as filed', async () => {
  const {db, owner, branchId, goTo, over, lend, voidThe} = await pawnshop();
  const [mistaken, toppedUp] = [await lend({termMonths: 1}), await lend()];
  goTo('2027-01-16');
  await act(topUpLoan, owner, {loanId: toppedUp, amount: 5000_00, method: 'cash'});
  goTo('2027-02-15');
  const filed = () =>
    Promise.all([
      summaryReport(db, over('2027-01-01', '2027-02-14')),
      ...['outstanding', 'pledgeRegister'].map(name => readBook(db, name, over('2027-01-01', '2027-02-14'))),
    ]);
  const asFiled = await filed();
  expect((await readBook(db, 'outstanding', over('2027-02-15'))).totals['Interest due']).toBe(700_00);

  await act(voidLoan, owner, {loanId: mistaken, reason: 'Entered twice'});
  await voidThe('topUp', toppedUp);

  const soFar = over('2027-01-01', '2027-02-15');
  expect(await openLoanTotals(db, [branchId], '2027-02-15', 0)).toMatchObject({interestDue: 300_00, overdue: 0});
  expect((await readBook(db, 'outstanding', soFar)).totals).toMatchObject({
    Principal: 10_000_00,
    'Interest due': 300_00,
  });
  expect((await readBook(db, 'ageing', soFar)).tables[1].rows).toEqual([]);
  expect(await summaryReport(db, soFar)).toMatchObject({
    lent: 10_000_00,
    active: 1,
    overdue: 0,
    topCustomers: [{count: 1}],
  });
  expect((await readBook(db, 'pledgeRegister', soFar)).rows).toMatchObject([
    {Status: 'VOID', Principal: null},
    {Status: 'Active'},
  ]);
  expect(asFiled[0]).toMatchObject({lent: 25_000_00, active: 2, overdue: 1});
  expect(await filed()).toEqual(asFiled);
});

test('a loan that was imported after it had ended is outstanding, and overdue, until that day', async () => {
  const {db, owner, branchId, customerId, over} = await pawnshop();
  await act(perform, owner, work => {
    const terms = {principal: 10_000_00, ratePct: 2, startDate: '2026-03-01', termMonths: 1, splitMode: 'value'};
    const broughtForward = {closed: {as: 'released', on: '2026-06-01'}};
    work.put('loan', {...terms, branchId, customerId, provisionalNo: 'OLD-1', broughtForward});
  });
  for (const [day, active, overdue] of [
    ['2026-04-01', 1, 0],
    ['2026-05-31', 1, 1],
    ['2026-06-01', 0, 0],
  ]) {
    expect(await summaryReport(db, over(day))).toMatchObject({active, overdue, principalAtEnd: active * 10_000_00});
    expect((await readBook(db, 'outstanding', over(day))).totals.Principal).toBe(active * 10_000_00);
  }
});

test('a long book is read in slices, and its PDF and spreadsheet give back its figures and its text', async () => {
  const name = '=1+1 <b>Ravi</b>';
  const {db, goTo, over, lend} = await pawnshop({name});
  for (let made = 0; made < 210; made++) {
    await lend({principal: 1005_00, ratePct: 1.5});
  }
  goTo('2027-01-03');
  const [onProgress, onFirstLines] = [jest.fn(), jest.fn()];
  const register = await readBook(db, 'pledgeRegister', over('2027-01-01'), {onProgress, onFirstLines});
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  expect([register.rows.length, register.totals.Principal]).toEqual([210, 211_050_00]);
  const [, {rows: allLines}] = register.document.sections[0].blocks;
  expect(onFirstLines.mock.calls).toMatchObject([[[{rows: allLines.slice(0, 50), totals: undefined}]]]);
  const {document} = await readBook(db, 'outstanding', over('2027-01-03'));

  const {pages} = await readPdf((await pdfFile(document, 'a4Landscape', printShop)).bytes);
  expect(pages.length).toBeGreaterThan(3);
  expect(pages.flatMap(page => missingFrom(page, ['Loan no.', 'Total owed']))).toEqual([]);
  expect(missingFrom(pages.join(' '), [name, 'Total ₹2,11,050.00 ₹212.10 ₹2,11,262.10'])).toEqual([]);

  const rows = utils.sheet_to_json(read((await workbookFile(document)).bytes).Sheets['Loans outstanding']);
  expect(rows).toHaveLength(211);
  expect(rows[0]).toMatchObject({Customer: name, Principal: 1005, 'Interest due': 1.01});
  expect(rows.at(-1)).toMatchObject({Principal: 211050, 'Interest due': 212.1, 'Total owed': 211262.1});
}, 120_000);

test('loans outstanding that are read in several stretches come once each, oldest first, and add up to Home', async () => {
  const {db, owner, branchId, over} = await pawnshop();
  const {bytes, open} = bigRegister(3000, '2027-01-01');
  await importFile(owner, bytes, '2027-01-01');
  const onProgress = jest.fn();
  const {rows, totals} = await readBook(db, 'outstanding', over('2027-01-01'), {onProgress});
  expect(onProgress.mock.calls.length).toBeGreaterThan(2);
  expect([rows.length, new Set(rows.map(row => row['Loan no.'])).size]).toEqual([open.count, open.count]);
  expect(rows.map(row => row.Date)).toEqual(rows.map(row => row.Date).sort());
  const {interestDue} = await openLoanTotals(db, [branchId], '2027-01-01', 0);
  expect(totals).toMatchObject({Principal: open.principal, 'Interest due': interestDue});
});

test('ID numbers are masked until someone who may see them reveals them', async () => {
  const {db, over, lend, hire} = await pawnshop({idType: 'Passport', idNumber: 'Z12345678'});
  await lend();
  for (const book of ['pledgeRegister', 'policeList']) {
    expect(JSON.stringify(await readBook(db, book, over('2027-01-01')))).not.toContain('Z1234');
    expect((await readBook(db, book, over('2027-01-01'), {idsShown: true})).rows[0].ID).toContain('Z12345678');
  }
  await expect(
    act(revealBookIds, await hire({permissions: {idPhotos: false}}), {book: 'Police list'}),
  ).rejects.toBeInstanceOf(NeedsApproval);
});

test('metal is added up by grade however it was typed, and a fall in the rate shows the loans at risk', async () => {
  const {db, owner, over, lend} = await pawnshop();
  const rate = gold => act(perform, owner, work => work.put('metalRate', {date: work.today, gold, silver: 100_00}));
  const gold = (purity, weightG, more = {}) => ({
    description: 'Ring',
    metal: 'gold',
    purity,
    weightG,
    appraisedValue: 90_000_00,
    ...more,
  });
  await rate(10_000_00);
  await lend({principal: 70_000_00, items: [gold('22K', 10.5, {stoneWeightG: 0.5})]});
  const itemId = randomUUID();
  const loanId = await lend({
    items: [gold('916', 0.1), gold('91.6%', 0.2), gold('18K', 4), gold('24K', 9, {id: itemId})],
  });
  await act(releaseItem, owner, {loanId, itemId, method: 'cash'});

  expect((await readBook(db, 'metalHeld', over('2027-01-01'))).rows).toEqual([
    {Purity: '22K', Items: 3, 'Gross weight': 10.8, 'Net weight': 10.3, 'Pure metal': 9.435, 'Worth now': 94_348_00},
    {Purity: '18K', Items: 1, 'Gross weight': 4, 'Net weight': 4, 'Pure metal': 3, 'Worth now': 30_000_00},
  ]);
  expect((await readBook(db, 'nearValue', over('2027-01-01'))).rows).toEqual([]);
  await rate(8000_00);
  expect((await readBook(db, 'nearValue', over('2027-01-01'))).rows).toMatchObject([
    {'Worth now': 73_280_00, 'Debt to worth': 95.5},
  ]);
});

test('exceptions are listed by person, and a rate is judged by the default of its own day', async () => {
  const {db, owner, goTo, over, lend, hire} = await pawnshop();
  const clerk = await hire();
  const loanId = await lend({}, clerk);
  await lend({ratePct: 1}, clerk);
  const entryId = randomUUID();
  await act(addEntry, clerk, {id: entryId, direction: 'out', amount: 40_00, reason: 'Tea'});
  goTo('2027-01-20');
  await act(perform, owner, work => work.editSettings({defaultRatePct: 3}));
  await lend({startDate: '2027-01-05'}, clerk);
  await act(waiveInterest, {...clerk, approvedBy: owner.staffId}, {loanId, amount: 20_00, reason: 'Regular'});
  await act(removeEntry, owner, {entryId});

  const [, arun, lakshmi] = (await readBook(db, 'exceptions', over('2027-01-01', '2027-01-20'))).tables;
  expect(arun.rows).toMatchObject([
    {What: 'Rate changed', Date: '2027-01-01', Particulars: 'Loan · 1%'},
    {What: 'Backdated', Date: '2027-01-20', Particulars: 'Loan · dated 5 Jan 2027'},
    {What: 'Waiver', Amount: 20_00},
    {What: 'Approval', 'Approved by': 'Lakshmi Rao'},
  ]);
  expect(lakshmi.rows).toMatchObject([
    {What: 'Backdated', Amount: 40_00, Particulars: expect.stringContaining('removed')},
  ]);
});

test('a safe audit follows reused packet numbers, and a release while it runs is no stray', async () => {
  const {db, owner, branchId, lend} = await pawnshop();
  const inPacket = packetNo => lend({packet: {packetNo, place: ''}});
  const release = loanId => act(releaseLoan, owner, {loanId, method: 'cash'});
  const scan = async code => (await scanPacket(owner, code, [branchId])).outcome;
  await release(await inPacket('P1'));
  const [leftBehind, leaving, lost] = [
    await inPacket('P2'),
    await inPacket('P3'),
    await inPacket('P4'),
    await inPacket('P1'),
  ];
  await release(leftBehind);

  expect([await scan('p1'), await scan('P1'), await scan('P2'), await scan('P3'), await scan('P9')]).toEqual([
    'found',
    'again',
    'stray',
    'found',
    'unknown',
  ]);
  await release(leaving);
  const audit = await savedAudit(db, await act(finishAudit, owner));
  expect(audit.fields).toMatchObject({expected: 2, missing: [lost], unexpected: [leftBehind]});
  expect(await auditProgress(db, branchId)).toEqual({expected: 2, found: 0, strays: []});
});

test("the financial year starts in the owner's month", () => {
  expect(presetPeriod('thisYear', '2028-03-31', 4)).toEqual({from: '2027-04-01', to: '2028-03-31'});
  expect(presetPeriod('lastYear', '2028-03-01', 3)).toEqual({from: '2027-03-01', to: '2028-02-29'});
  expect([financialYearName('2028-03-31', 4), financialYearName('2028-03-31', 1)]).toEqual(['2027–28', '2028']);
});
