// What was owed on a day: loan by loan, and by how late it was.
import {daysBetween} from '@core/dates';
import {rateOn} from '@core/loans';
import {sum} from '@core/money';
import {day, percent} from '@/documents';
import {lookedUpOnce} from '@/i18n/lookedUpOnce';
import {amount, column, summed, table, withTotalsAbove} from '../table';
import {openLoans, openLoanStretches, type OpenLoan} from './loansAsOn';
import {inSlices, longTable, mustFit, rowsIn, type Book} from './reading';

type Debt = Pick<OpenLoan, 'principal' | 'interestDue' | 'settlement'>;

const DEBT_COLUMNS = [
  amount<Debt>('principal', debt => debt.principal),
  amount<Debt>('interestDue', debt => debt.interestDue),
  amount<Debt>('owed', debt => debt.settlement),
];

export const outstanding: Book = {
  asks: 'day',
  opensOn: 'today',
  size: 'a4Landscape',
  async read(reading) {
    const stretches = await openLoanStretches(reading);
    mustFit(rowsIn(stretches));
    const word = lookedUpOnce(reading.t);
    return withTotalsAbove(
      await longTable(reading, stretches, openLoans, {
        empty: reading.t('books.noOpenLoans'),
        columns: [
          column('loanNo', loan => loan.number),
          column('customer', loan => loan.customerName),
          column('date', loan => day(loan.state.startDate)),
          column('dueDate', loan => day(loan.dueDate)),
          column('paidUntil', loan => day(loan.interestPaidUntil)),
          column('status', loan => word(`loans.status.${loan.status}`)),
          column('rate', loan => percent(rateOn(loan.state, reading.to))),
          ...DEBT_COLUMNS,
        ],
      }),
    );
  },
};

/** Days past the due date, both ends included. */
const AGES = [
  {name: 'notDue', from: -Infinity, to: 0},
  {name: 'between', from: 1, to: 30},
  {name: 'between', from: 31, to: 60},
  {name: 'between', from: 61, to: 90},
  {name: 'between', from: 91, to: 180},
  {name: 'beyond', from: 181, to: Infinity},
] as const;

export const ageing: Book = {
  asks: 'day',
  opensOn: 'today',
  size: 'a4',
  async read(reading) {
    const {t} = reading;
    const loans = await inSlices(reading, await openLoanStretches(reading), async started =>
      (await openLoans(reading, started)).map(loan =>
        Object.assign(loan, {late: loan.status === 'paid' ? 0 : daysBetween(loan.dueDate, reading.to)}),
      ),
    );
    const bands = AGES.map(({name, from, to}) => {
      const within = loans.filter(({late}) => late >= from && late <= to);
      const total = (figure: keyof Debt) => sum(within.map(loan => loan[figure]));
      const debt = {principal: total('principal'), interestDue: total('interestDue'), settlement: total('settlement')};
      return {name: t(`books.ageing.${name}`, {from, to}), count: within.length, ...debt};
    });
    const pastDue = loans.filter(({late}) => late > 0).sort((a, b) => b.late - a.late);
    mustFit(pastDue.length);
    return [
      {
        bars: true,
        ...table(t, bands, {
          columns: [column('pastDue', band => band.name), summed('loans', band => band.count), ...DEBT_COLUMNS],
        }),
      },
      table(t, pastDue, {
        title: t('books.ageing.list'),
        empty: t('books.ageing.none'),
        columns: [
          column('loanNo', loan => loan.number),
          column('customer', loan => loan.customerName),
          column('phone', loan => loan.customerPhone),
          column('dueDate', loan => day(loan.dueDate)),
          column('daysLate', loan => loan.late),
          amount('owed', loan => loan.settlement),
        ],
      }),
    ];
  },
};
