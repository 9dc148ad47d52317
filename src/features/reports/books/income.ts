// Income and expenses, counted when the money moves.
import {signedAmountOf, type EntryKind} from '@core/cash';
import {sum, type Money} from '@core/money';
import type {Fields} from '@core/records';
import {money, rows} from '@/documents';
import {anyOf, bookedDay, fieldOf, groupBy, toRecord, totalsBetween} from '@/store';
import {splitInto, type Period} from '../periods';
import {amount, column, table} from '../table';
import {countDifferences} from './counts';
import {footnote, inSlices, type Book, type Reading} from './reading';

async function manualEntries({db, branchIds, from, to}: Reading) {
  const found = await db
    .selectFrom('records')
    .selectAll()
    .select(bookedDay.as('day'))
    .where('type', '=', 'ledgerEntry')
    .where('deleted', '=', 0)
    .where(fieldOf('branchId'), 'in', anyOf(branchIds))
    .where(bookedDay, '>=', from)
    .where(bookedDay, '<=', to)
    .execute();
  return found.map(row => ({...toRecord<'ledgerEntry'>(row).fields, day: row.day}));
}

const netOf = (entries: Fields<'ledgerEntry'>[]) => sum(entries.map(signedAmountOf));

export const incomeAndExpenses: Book = {
  asks: 'year',
  opensOn: 'thisYear',
  size: 'a4',
  async read(reading) {
    const {db, t, format} = reading;
    const entries = await manualEntries(reading);
    const differences = (await countDifferences(reading)).map(count => count.difference);
    const ofKind = (kind: EntryKind) => entries.filter(entry => entry.entryKind === kind);

    async function account({from, to}: Period) {
      const within = ({day}: {day: string}) => day >= from && day <= to;
      const moved = await totalsBetween(db, reading.branchIds, from, to);
      const income = moved.interest + moved.fees + moved.saleInterest + moved.saleResult;
      const expenses = moved.closedShort - netOf(ofKind('expense').filter(within));
      return {...moved, from, income, expenses};
    }
    const year = await account(reading);
    const months = await inSlices(reading, splitInto('month', reading), async month => [await account(month)]);
    const heads = [...groupBy(ofKind('expense'), entry => entry.expenseHead || t('books.incomeAndExpenses.noHead'))]
      .map(([head, own]) => ({head, spent: 0 - netOf(own)}))
      .sort((a, b) => b.spent - a.spent);
    const ifAny = (label: string, value: Money) => value !== 0 && {label, value: money(value)};
    const unsorted = (direction: 'in' | 'out') =>
      Math.abs(netOf(ofKind('other').filter(entry => entry.direction === direction)));
    const apart = [
      ifAny(t('books.incomeAndExpenses.otherIn'), unsorted('in')),
      ifAny(t('books.incomeAndExpenses.otherOut'), unsorted('out')),
      ifAny(t('ledger.entryKind.capital'), netOf(ofKind('capital'))),
      ifAny(t('ledger.entryKind.drawings'), -netOf(ofKind('drawings'))),
      ifAny(t('reports.figure.waived'), year.waived),
      // A difference is as often an entry that is missing or misdated as it is money lost or gained.
      ifAny(t('books.countedShort'), -sum(differences.filter(difference => difference < 0))),
      ifAny(t('books.countedOver'), sum(differences.filter(difference => difference > 0))),
    ];

    return [
      {kind: 'headline', label: t('books.column.result'), value: money(year.income - year.expenses)},
      rows(t('books.column.income'), [
        {label: t('books.column.interestCollected'), value: money(year.interest)},
        ...(['fees', 'saleInterest', 'saleResult'] as const).map(name =>
          ifAny(t(`reports.figure.${name}`), year[name]),
        ),
        {label: t('books.incomeAndExpenses.allIncome'), value: money(year.income), strong: true},
      ]),
      rows(t('books.column.expenses'), [
        ...heads.map(({head, spent}) => ifAny(head, spent)),
        ifAny(t('books.incomeAndExpenses.closedShort'), year.closedShort),
        {label: t('books.incomeAndExpenses.allExpenses'), value: money(year.expenses), strong: true},
      ]),
      table(t, months, {
        title: t('reports.by.month'),
        columns: [
          column('period', month => format.month(month.from)),
          amount('income', month => month.income),
          amount('expenses', month => month.expenses),
          amount('result', month => month.income - month.expenses),
        ],
      }),
      ...(apart.some(Boolean) ? [rows(t('books.incomeAndExpenses.apart'), apart)] : []),
      footnote(t('books.incomeAndExpenses.note')),
    ];
  },
};
