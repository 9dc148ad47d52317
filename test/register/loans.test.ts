import fc from 'fast-check';
import {writeRateSteps} from '@core/register';
import {csv, problemsOf, read, registerWith} from '../support/registers';

const HEADINGS = 'Loan No,Date,Name,Item,Amount,Rate';
const readRows = (rows, answers = {}) => read(csv(HEADINGS, ...rows), answers);
const outline = ({loans}) =>
  loans.map(({oldNo, principal, items}) => [oldNo, principal, items.map(item => item.description)]);
const keys = ({loans}) => loans.map(loan => loan.key).sort();

describe('a row per item', () => {
  test.each([
    ['blank cells', ['7,2026-01-25,Asha,Ring,900,2', ',,,Chain,,']],
    ['ditto marks', ['7,2026-01-25,Asha,Ring,900,2', '-do-,-do-,-do-,Chain,,']],
    ['an amount for each', ['7,2026-01-25,Asha,Ring,600,2', '7,2026-01-25,ASHA,Chain,300,2']],
  ])('with %s', async (_, rows) => {
    expect(outline(await readRows(rows))).toEqual([['7', 90000, ['Ring', 'Chain']]]);
  });

  test('asks whether a repeated amount is the whole loan', async () => {
    const rows = ['7,2026-01-25,Asha,Ring,900,2', '7,2026-01-25,Asha,Chain,900,2'];
    expect((await readRows(rows)).questions).toMatchObject([{code: 'repeatedAmount', row: 3}]);
    expect((await readRows(rows, {repeatedAmount: 'perItem'})).loans).toMatchObject([{principal: 180000}]);
    expect((await readRows(rows, {repeatedAmount: 'wholeLoan'})).loans).toMatchObject([
      {principal: 90000, items: [{appraisedValue: 45000}, {appraisedValue: 45000}]},
    ]);
  });

  test.each([
    ['7,someday,Asha,Chain,300,2', 'Date', 'badDate'],
    ['7,2026-01-25,Ravi,Chain,300,2', 'Name', 'disagrees'],
    ['7,2026-01-25,Asha,Chain,300,3', 'Rate', 'disagrees'],
    ['7,2026-04-25,Asha,Ring,600,2', 'Loan No', 'openTwice'],
  ])('%s holds back its whole ticket', async (row, column, code) => {
    const register = await readRows(['7,2026-01-25,Asha,Ring,600,2', '8,2026-01-25,Mala,Coin,100,2', row]);
    expect(outline(register)).toEqual([['8', 10000, ['Coin']]]);
    expect(problemsOf(register)).toEqual([
      [2, '', 'heldWithLoan'],
      [4, column, code],
    ]);
  });

  test('a number used again from a new ticket book is another loan', async () => {
    const register = await readRows(['7,2025-01-25,Asha,Ring,600,2', '7,2026-01-25,Ravi,Chain,300,2']);
    expect(new Set(keys(register)).size).toBe(2);
  });

  test('one released item does not close the whole loan', async () => {
    const register = await read(
      registerWith({'Loan No': ['7', '7'], Amount: ['600', '300'], Status: ['', 'Released']}),
    );
    expect(problemsOf(register)).toEqual([
      [2, '', 'heldWithLoan'],
      [3, 'Status', 'disagrees'],
    ]);
  });
});

test('open, closed and void loans', async () => {
  const register = await read(
    registerWith({
      Status: ['Active', 'REDEEMED', '', 'Auctioned', '', 'Cancelled', 'Open'],
      'Release date': ['', '', '2026-03-20', '2026-09-20', '', '', '2026-03-20'],
      Balance: ['4000', '', '', '', '0', '', ''],
      'Int. paid upto': ['2026-06-25', '', '', '', '', '', ''],
    }),
  );
  expect(register.loans).toMatchObject([
    {closed: null, interestPaidUntil: '2026-06-25', broughtForward: {principal: 400000}},
    {closed: {as: 'released', on: null}},
    {closed: {as: 'released', on: '2026-03-20'}},
    {closed: {as: 'sold', on: '2026-09-20'}},
    {closed: {as: 'released', on: null}},
  ]);
  expect(register.rowCounts).toMatchObject({read: 5, void: 1, problem: 1});
  expect(problemsOf(register)).toEqual([[8, 'Release date', 'openButClosed']]);
});

test('an exported register carries its scheme, due date, last fixing and carried interest', async () => {
  const rateSteps = [
    {afterDays: 180, ratePct: 2.5},
    {afterDays: null, ratePct: 3},
  ];
  const {loans} = await read(
    registerWith({
      'Interest counting': ['startedBlocks'],
      'Block days': ['10'],
      'Minimum days': ['30'],
      'First month in advance': ['Yes'],
      'Rate steps': [writeRateSteps(rateSteps)],
      'Round down to': ['5'],
      'Principal still owed': ['7000'],
      'Due date': ['2026-07-25'],
      'Last fixing': ['2026-03-20'],
      'Carried interest': ['-50.25'],
    }),
  );
  expect(loans).toMatchObject([
    {
      termMonths: 6,
      scheme: {
        counting: 'startedBlocks',
        blockDays: 10,
        minimumDays: 30,
        firstMonthInAdvance: true,
        rateSteps,
        roundDownTo: 5,
      },
      broughtForward: {principal: 700000, dueDate: '2026-07-25', fixedOn: '2026-03-20', carried: -5025},
    },
  ]);
});

test('customers without a phone, or on a shared one, come in marked for completion', async () => {
  const register = await read(
    csv(
      'Name,Mobile,Village',
      'Ravi Menon,90000 00001,',
      'RAVI  MENON,+91 9000000001,Kolar',
      'Lata Menon,09000000001,Kolar',
      'Asha,-,Kolar',
      'Asha,0,Hosur',
      'asha,,Hosur',
      'Mala,9000000002 / 9000000003,',
    ),
  );
  expect(register).toMatchObject({kind: 'customers', problems: []});
  expect(register.customers).toMatchObject([
    {name: 'Ravi Menon', phone: '9000000001', place: 'Kolar', incomplete: false},
    {name: 'Lata Menon', phone: '', contactPhone: '09000000001', incomplete: true},
    {name: 'Asha', phone: '', place: 'Kolar', incomplete: true},
    {name: 'Asha', phone: '', place: 'Hosur', incomplete: true},
    {name: 'Mala', phone: '9000000002', contactPhone: '9000000003'},
  ]);
});

describe('keys', () => {
  test('survive sorting and respelling, and tell like loans without numbers apart', async () => {
    const twin = ',2026-01-25,Mala,Coin,100,2';
    const first = await readRows(['A-7,2026-01-25,Asha,Ring,600,2', twin, twin]);
    expect(new Set(keys(first)).size).toBe(3);
    expect(keys(await readRows([twin, 'a 7,25 Jan 26,Asha Rao,Ring,600.00,2%', twin]))).toEqual(keys(first));
  });

  test('corrected problem rows make exactly the loans that were missing', async () => {
    const rows = ['7,25/01/26,Asha,Ring,600,2', '8,02/03/26,Mala,Coin,1oo,2', ',,,Chain,,'];
    const correct = row => row.replace('1oo', '100');
    const first = await readRows(rows);
    const later = await readRows(first.problemRows.map(({cells}) => correct(cells.join(','))));
    expect(outline(later)).toEqual([['8', 10000, ['Coin', 'Chain']]]);
    expect([...keys(first), ...keys(later)]).toEqual(keys(await readRows(rows.map(correct))));
  });
});

test('every row is in a loan, has a problem or is counted as skipped', async () => {
  const cell = (...values) => fc.constantFrom('', ...values);
  const row = fc.tuple(
    cell('1', '2', 'Total'),
    cell('2026-01-25', '17/02/26', 'x'),
    cell('Asha', 'Ravi'),
    cell('Ring'),
    cell('100', '250', 'x'),
    cell('2', '3'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, {maxLength: 12}), async cells => {
      const rows = ['9,2026-01-25,Mala,Coin,100,2', ...cells.map(parts => parts.join(','))];
      const {loans, problems, rowCounts} = await readRows(rows, {repeatedAmount: 'perItem'});
      const accounted = [...loans.flatMap(loan => loan.rows), ...new Set(problems.map(problem => problem.row))];
      expect(new Set(accounted).size).toBe(accounted.length);
      expect(accounted.length + rowCounts.blank + rowCounts.totals).toBe(rows.length);
    }),
    {seed: 8, numRuns: 300},
  );
});
