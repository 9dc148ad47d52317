import {addDays, endOfMonth} from '@core/dates';
import {figuresOn, replayLoan} from '@core/loans';
import {sum} from '@core/money';
import {ledgerLines} from '@/features/ledger/queries';
import {paymentsPage} from '@/features/payments/queries';
import {splitInto} from '@/features/reports/periods';
import {summaryReport} from '@/features/reports/queries';
import {ledgerDay, loanFiles, openLoanTotals, shopSettings} from '@/store';
import {diceFor} from '../simulation/dice';
import {testShops} from '../support/shop';
import {FIRST_DAY, LAST_DAY, workRandomYear} from './randomYear';
import {readBook} from './reader';

const openShop = testShops();
const EVERYTHING = {offset: 0, limit: 10_000};
const total = (rows, figure) => sum(rows.map(row => (typeof figure === 'string' ? row[figure] : figure(row))));

/** What the Ledger screen shows for each day of the period. */
async function ledgerOver(db, {branchIds, ...period}) {
  const days = [];
  for (const branchId of branchIds) {
    for (const {from: day} of splitInto('day', period)) {
      days.push({
        branchId,
        ...(await ledgerDay(db, branchId, day)),
        lines: await ledgerLines(db, branchId, day, EVERYTHING),
      });
    }
  }
  return {
    days,
    lines: days.flatMap(day => day.lines),
    differences: total(days, ({close, closing}) => (close ? close.fields.counted - closing : 0)),
  };
}

/** The slow, plain way: every loan replayed up to that day. */
function replayedTo(files, branchIds, day, graceDays) {
  return files
    .filter(({loan}) => branchIds.includes(loan.fields.branchId) && loan.fields.startDate <= day)
    .map(file => replayLoan(file, day).state)
    .filter(state => state.closedOn === null)
    .map(state => figuresOn(state, day, graceDays));
}

async function expectAgreement(db, files, scope) {
  const {branchIds, from, to} = scope;
  const {graceDays} = await shopSettings(db);
  const report = await summaryReport(db, scope);
  const ledger = await ledgerOver(db, scope);
  const open = replayedTo(files, branchIds, to, graceDays);
  const own = files.filter(({loan}) => branchIds.includes(loan.fields.branchId));
  const events = type =>
    own
      .flatMap(file => file.events)
      .filter(event => event.type === type && event.fields.date >= from && event.fields.date <= to);
  const booked = kind => ledger.lines.filter(line => line.kind === kind);

  const atStart = total(replayedTo(files, branchIds, addDays(from, -1), graceDays), 'principal');
  expect(atStart + report.lent + report.broughtIn - report.recovered - report.forfeited - report.closedShort).toBe(
    total(open, 'principal'),
  );
  expect(report).toMatchObject({
    principalAtStart: atStart,
    principalAtEnd: total(open, 'principal'),
    active: open.length,
    overdue: open.filter(loan => loan.status === 'overdue').length,
    interest: total(report.parts, 'interest'),
    lent: total(report.parts, 'lent'),
  });

  const paid = total(events('payment'), ({fields}) => fields.amount);
  const listed = await Promise.all(branchIds.map(branchId => paymentsPage(db, {branchId, from, to}, EVERYTHING)));
  expect([total(booked('payment'), 'amount'), total(listed.flat(), 'amount')]).toEqual([paid, paid]);

  const owed = {
    Principal: total(open, 'principal'),
    'Interest due': total(open, 'interestDue'),
    'Total owed': total(open, 'settlement'),
  };
  const outstanding = await readBook(db, 'outstanding', scope);
  expect(outstanding.rows).toHaveLength(open.length);
  expect(outstanding.totals).toMatchObject(owed);
  expect((await readBook(db, 'ageing', scope)).totals).toMatchObject({...owed, Loans: open.length});

  for (const branchId of branchIds) {
    const days = ledger.days.filter(day => day.branchId === branchId);
    const net = method =>
      total(
        days.flatMap(day => day.lines).filter(line => line.method === method),
        'amount',
      );
    const {rows, totals, figures} = await readBook(db, 'cashBook', {...scope, branchIds: [branchId]});
    const entries = rows.filter(row => !row.Particulars.startsWith('Drawer counted'));
    const balanceAfter = ({day}) => rows.findLast(row => row.Date <= day)?.['Cash balance'] ?? figures['Opening cash'];
    expect(figures).toMatchObject({
      'Opening cash': days[0].opening,
      'Closing cash': (await ledgerDay(db, branchId, addDays(to, 1))).opening,
    });
    expect(days.map(balanceAfter)).toEqual(days.map(({close, closing}) => close?.fields.counted ?? closing));
    expect([total(entries, 'Cash in'), total(entries, 'Cash out')]).toEqual([
      total(days, 'cashIn'),
      total(days, 'cashOut'),
    ]);
    expect(totals).toMatchObject({Bank: net('bank'), Card: net('card')});
  }

  const income = await readBook(db, 'incomeAndExpenses', scope);
  const spent =
    0 -
    total(
      booked('manual').filter(line => line.record.fields.entryKind === 'expense'),
      'amount',
    );
  const earned = report.interest + report.fees + report.saleInterest + report.saleResult;
  expect(income.totals).toMatchObject({Income: earned, Expenses: spent + report.closedShort});
  expect(income.figures['Income less expenses']).toBe(earned - spent - report.closedShort);
  expect((income.figures['Drawer counted over'] ?? 0) - (income.figures['Drawer counted short'] ?? 0)).toBe(
    ledger.differences,
  );

  const moved = {Lent: report.lent, Recovered: report.recovered, 'Interest collected': report.interest};
  const [branches, staff] = (await readBook(db, 'sideBySide', scope)).tables;
  expect(branches.totals).toMatchObject({
    ...moved,
    'Overdue loans': report.overdue,
    'New customers': report.newCustomers,
  });
  expect(staff.totals).toMatchObject({...moved, Fees: report.fees, Waived: report.waived});

  expect((await readBook(db, 'exceptions', scope)).totals).toMatchObject({
    Voids: events('void').length,
    Waived: total(events('waiver'), ({fields}) => fields.amount),
    'Cash differences': ledger.differences,
  });

  const started = own.filter(({loan}) => loan.fields.startDate >= from && loan.fields.startDate <= to);
  const made = started.filter(file => replayLoan(file, to).state.standing !== 'void');
  const [register, police] = [await readBook(db, 'pledgeRegister', scope), await readBook(db, 'policeList', scope)];
  const principal = total(made, ({loan}) => loan.fields.principal);
  expect([register.rows.length, police.rows.length, report.newLoans]).toEqual([
    started.length,
    made.length,
    made.length,
  ]);
  expect([register.totals.Principal, police.totals.Principal]).toEqual([principal, principal]);
}

test.each([1, 2])(
  'over random year %i, every report and book agrees with the ledger and with a replay of every loan',
  async seed => {
    const dice = diceFor(seed);
    const shop = await openShop({day: FIRST_DAY, openingCash: 50_00_000_00});
    const {db} = shop;
    const {branchIds, loanIds, neverMade} = await workRandomYear(shop, dice, async (day, branches) => {
      if (day === endOfMonth(day)) {
        const {active, overdue, principal} = await openLoanTotals(
          db,
          branches,
          day,
          (await shopSettings(db)).graceDays,
        );
        expect(await summaryReport(db, {branchIds: branches, from: day, to: day})).toMatchObject({
          active,
          overdue,
          principalAtEnd: principal,
        });
      }
    });
    expect(neverMade).toEqual([]);
    const files = await loanFiles(db, loanIds);
    const year = {branchIds, from: FIRST_DAY, to: LAST_DAY};

    // Every coin that loans moved through the ledger is income, principal, or owed to a customer.
    const report = await summaryReport(db, year);
    const loans = files
      .map(file => ({...file.loan.fields, state: replayLoan(file).state}))
      .filter(({state}) => state.standing !== 'void');
    const oldPayouts = total(
      loans.filter(loan => loan.isOldEntry && loan.payoutDate),
      'principal',
    );
    const soldPrincipal = total(
      loans.filter(({state}) => state.sale),
      ({state}) => state.closing.principal,
    );
    const {totals} = await readBook(db, 'incomeAndExpenses', year);
    expect(
      total(
        (await ledgerOver(db, year)).lines.filter(line => line.loanId),
        'amount',
      ),
    ).toBe(totals.Income + report.recovered - report.lent - oldPayouts + soldPrincipal + report.owed);

    await expectAgreement(db, files, year);
    for (let round = 0; round < 8; round++) {
      const [from, to] = [0, 1].map(() => addDays(FIRST_DAY, dice.between(0, 364))).sort();
      await expectAgreement(db, files, {from, to, branchIds: dice.pick([branchIds, [branchIds[0]], [branchIds[1]]])});
    }
  },
  180_000,
);
