import {laterOf, type Day} from '@core/dates';
import {sum, type Money} from '@core/money';
import type {Method, ShopRecord} from '@core/records';
import {day, money, type Block} from '@/documents';
import {lineWords, loanLineWords} from '@/documents/ledgerWords';
import {lookedUpOnce} from '@/i18n/lookedUpOnce';
import {dotted, present} from '@/lib/present';
import {dayBalance, lineReceiptNo, manyRows, readLedgerLines, selectLedgerLines, type Db} from '@/store';
import type {Period} from '../periods';
import {howMany} from '../queries';
import {amount, column} from '../table';
import {countDifferences, type CountDifference} from './counts';
import {
  byDay,
  chosenBranches,
  footnote,
  inSlices,
  longTable,
  MOST_ROWS,
  mustFit,
  rowsIn,
  shareOf,
  stretchesOf,
  type Book,
  type Reading,
} from './reading';

const LINES_AT_ONCE = 1000;

interface Entry {
  day: Day;
  particulars: string;
  receiptNo: string | null;
  method: Method;
  amount: Money;
}

const cashOf = (entry: Entry) => (entry.method === 'cash' ? entry.amount : 0);
const positive = (value: Money) => (value > 0 ? value : null);

async function entriesBooked({db, t, branches}: Reading, branchId: string, {from, to}: Period, firstDay: Day) {
  const lines = selectLedgerLines(db, branchId, from, to);
  // Nearly every line is a loan's, and needs no more of its record than the number on the receipt.
  const [all, others] = await Promise.all([
    manyRows(db, lines.select(lineReceiptNo).orderBy('m.date').orderBy('m.madeAt').orderBy('key')),
    readLedgerLines(db, lines.where('m.loanId', 'is', null)),
  ]);
  const worded = new Map(others.map(line => [line.key, lineWords(t, line, branches)]));
  const word = lookedUpOnce(t);
  return all.map((line): Entry => {
    const {title, about} = worded.get(line.key) ?? loanLineWords(word, line);
    return {
      day: laterOf(line.date, firstDay),
      particulars: dotted([title, about, line.voided === 1 && t('loans.status.void')]),
      receiptNo: line.receiptNo,
      method: line.method,
      amount: line.amount,
    };
  });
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

const movementsIn = (db: Db, branchId: string, {from, to}: Period) =>
  db.selectFrom('movements').where('branchId', '=', branchId).where('date', '>=', from).where('date', '<=', to);

/** What is known of a branch's book before its lines are read. Null if its ledger had not begun. */
async function openDrawer(reading: Reading, {id, fields}: ShopRecord<'branch'>) {
  const {db, to} = reading;
  const from = laterOf(reading.from, fields.firstLedgerDay ?? reading.from);
  if (from > to) {
    return null;
  }
  const {opening, entriesFrom} = await dayBalance(db, id, from);
  const counts = await countDifferences({...reading, branchIds: [id]});
  const busyDays = movementsIn(db, id, {from: entriesFrom, to}).select(['date as day', howMany]).groupBy('date');
  const days = [...counts.map(count => ({day: count.day, count: 0})), ...(await manyRows(db, busyDays))];
  const stretches = stretchesOf(LINES_AT_ONCE, [...new Map(days.map(one => [one.day, one])).values()].sort(byDay));
  return {id, name: fields.name, from, opening, counts, stretches};
}
type Drawer = NonNullable<Awaited<ReturnType<typeof openDrawer>>>;

/** An index counts the movements, but only their rows tell which of them moved money. */
async function mustFitOnCounting(reading: Reading, drawers: Drawer[]) {
  const slices = drawers.flatMap(({id, stretches}) => stretches.map(stretch => movementsIn(reading.db, id, stretch)));
  let lines = 0;
  await inSlices(reading, slices, async movements => {
    const {count} = await movements.select(howMany).where('method', 'is not', null).executeTakeFirstOrThrow();
    mustFit((lines += count));
    return [];
  });
}

async function drawerBook(reading: Reading, {id, name, from, opening, counts, stretches}: Drawer): Promise<Block[]> {
  const {t} = reading;
  const title = reading.branchIds.length > 1 ? name : undefined;
  const entriesIn = async (_: Reading, days: Period) =>
    [
      ...(await entriesBooked(reading, id, days, from)),
      ...counts.filter(count => count.day >= days.from && count.day <= days.to).map(count => fromCount(reading, count)),
    ].sort(byDay);

  let balance = opening;
  const entries = await longTable(reading, stretches, entriesIn, {
    title: title && t('books.cashBook.entries', {branch: title}),
    columns: [
      column('date', entry => day(entry.day)),
      column('particulars', entry => entry.particulars),
      column('receiptNo', entry => entry.receiptNo),
      amount('bank', entry => (entry.method === 'bank' ? entry.amount : null)),
      amount('card', entry => (entry.method === 'card' ? entry.amount : null)),
      amount('cashIn', entry => positive(cashOf(entry))),
      amount('cashOut', entry => positive(-cashOf(entry))),
      column('balance', entry => money((balance += cashOf(entry)))),
    ],
  });

  const figures = present([
    {label: t('books.cashBook.opening'), value: money(opening)},
    counts.length > 0 && {
      label: t('books.column.cashDifferences'),
      value: money(sum(counts.map(count => count.difference))),
    },
    {label: t('books.cashBook.closing'), value: money(balance), strong: true},
  ]);
  return [{kind: 'figures', title, figures}, entries];
}

export const cashBook: Book = {
  asks: 'range',
  opensOn: 'thisMonth',
  size: 'a4Landscape',
  async read(reading) {
    const preparing = shareOf(reading, 0, 0);
    const drawers = present(await Promise.all(chosenBranches(reading).map(branch => openDrawer(preparing, branch))));
    if (rowsIn(drawers.flatMap(({stretches}) => stretches)) > MOST_ROWS) {
      await mustFitOnCounting(preparing, drawers);
    }
    const blocks: Block[] = [];
    for (const [at, drawer] of drawers.entries()) {
      blocks.push(...(await drawerBook(shareOf(reading, at / drawers.length, 1 / drawers.length), drawer)));
    }
    return blocks.length > 0 ? blocks : [footnote(reading.t('books.nothing'))];
  },
};
