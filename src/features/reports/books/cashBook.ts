import {laterOf, type Day} from '@core/dates';
import {sum, type Money} from '@core/money';
import type {Method, ShopRecord} from '@core/records';
import {day, money, present, type Block} from '@/documents';
import {lineWords} from '@/documents/ledgerWords';
import {dotted} from '@/lib/present';
import {anyOf, dayBalance, readLedgerLines, selectLedgerLines, type LedgerLine} from '@/store';
import {splitInto} from '../periods';
import {amount, cellsOf, column, tableOfCells, type Layout} from '../table';
import {countDifferences, type CountDifference} from './counts';
import {byDay, chosenBranches, footnote, mustFit, oneByOne, type Book, type Reading} from './reading';

interface Entry {
  day: Day;
  particulars: string;
  receiptNo: string | null;
  method: Method;
  amount: Money;
}

const cashOf = (entry: Entry) => (entry.method === 'cash' ? entry.amount : 0);
const positive = (value: Money) => (value > 0 ? value : null);

function fromLedger({t, branches}: Reading, line: LedgerLine, firstDay: Day): Entry {
  const {title, about} = lineWords(t, line, branches);
  const {fields} = line.record;
  return {
    day: laterOf(line.date, firstDay),
    particulars: dotted([title, about, line.voided === 1 && t('loans.status.void')]),
    receiptNo: 'receiptNo' in fields ? (fields.receiptNo ?? fields.provisionalNo) : null,
    method: line.method,
    amount: line.amount,
  };
}

const fromCount = ({t}: Reading, count: CountDifference): Entry => ({
  day: count.day,
  particulars: dotted([
    t(count.difference < 0 ? 'books.countedShort' : 'books.countedOver'),
    count.close.fields.reason,
  ]),
  receiptNo: null,
  method: 'cash',
  amount: count.difference,
});

async function branchBook(reading: Reading, {id, fields}: ShopRecord<'branch'>): Promise<Block[]> {
  const {db, t, to} = reading;
  const from = laterOf(reading.from, fields.firstLedgerDay ?? reading.from);
  if (from > to) {
    return [];
  }
  const {opening, entriesFrom} = await dayBalance(db, id, from);
  const counts = await countDifferences({...reading, branchIds: [id]});
  const title = reading.branchIds.length > 1 ? fields.name : undefined;
  const layout: Layout<Entry & {balance: Money}> = {
    title: title && t('books.cashBook.entries', {branch: title}),
    columns: [
      column('date', entry => day(entry.day)),
      column('particulars', entry => entry.particulars),
      column('receiptNo', entry => entry.receiptNo),
      amount('bank', entry => (entry.method === 'bank' ? entry.amount : null)),
      amount('card', entry => (entry.method === 'card' ? entry.amount : null)),
      amount('cashIn', entry => positive(cashOf(entry))),
      amount('cashOut', entry => positive(-cashOf(entry))),
      column('balance', entry => money(entry.balance)),
    ],
  };

  let balance = opening;
  const cells = await oneByOne(reading, splitInto('week', {from, to}), async week => {
    const lines = selectLedgerLines(db, id, week.from === from ? entriesFrom : week.from, week.to);
    const booked = await readLedgerLines(db, lines.orderBy('m.date').orderBy('m.madeAt').orderBy('key'));
    const entries = [
      ...booked.map(line => fromLedger(reading, line, from)),
      ...counts.filter(count => count.day >= week.from && count.day <= week.to).map(count => fromCount(reading, count)),
    ].sort(byDay);
    return cellsOf(
      layout,
      entries.map(entry => ({...entry, balance: (balance += cashOf(entry))})),
    );
  });

  const figures = present([
    {label: t('books.cashBook.opening'), value: money(opening)},
    counts.length > 0 && {
      label: t('books.column.cashDifferences'),
      value: money(sum(counts.map(count => count.difference))),
    },
    {label: t('books.cashBook.closing'), value: money(balance), strong: true},
  ]);
  return [{kind: 'figures', title, figures}, tableOfCells(t, layout, cells)];
}

export const cashBook: Book = {
  asks: 'range',
  opensOn: 'thisMonth',
  size: 'a4Landscape',
  async read(reading) {
    const {db, t, branchIds, from, to} = reading;
    const {lines} = await db
      .selectFrom('movements')
      .select(db.fn.count<number>('method').as('lines'))
      .where('branchId', 'in', anyOf(branchIds))
      .where('date', '>=', from)
      .where('date', '<=', to)
      .executeTakeFirstOrThrow();
    mustFit(lines);
    const blocks: Block[] = [];
    for (const branch of chosenBranches(reading)) {
      blocks.push(...(await branchBook(reading, branch)));
    }
    return blocks.length > 0 ? blocks : [footnote(t('books.nothing'))];
  },
};
