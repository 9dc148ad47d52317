import {sql} from 'kysely';
import type {Day} from '@core/dates';
import {day, money} from '@/documents/model';
import {t} from '@/i18n';
import {lookedUpOnce} from '@/i18n/lookedUpOnce';
import {inGroupsOf} from '@/lib/inGroups';
import {nameIn} from '@/lib/nameIn';
import {dotted} from '@/lib/present';
import {anyOf, bookedDay, dayBalance, fieldOf, lineReceiptNo, manyRows} from '@/store';
import {columnTitles} from './register';
import {sourceOf, type Books} from './source';

const DAYS_AT_ONCE = 10;

/** Movements in which money changed hands, with the cells that payments and ledger share. */
async function moneyLines({db, branches, people}: Books, date: Day) {
  const lines = db
    .selectFrom('movements as m')
    .leftJoin('loans', 'loans.id', 'm.loanId')
    .leftJoin('customers', 'customers.id', 'loans.customerId')
    .leftJoin('records', 'records.id', 'm.recordId')
    .select(['m.branchId', 'm.staffId', 'kind', 'method', 'amount', 'interest', 'recovered', 'voided'])
    .select(['number', 'name', lineReceiptNo])
    .select((['expenseHead', 'reason', 'note'] as const).map(name => fieldOf<string | null>(name).as(name)))
    .where('m.branchId', 'in', anyOf(branches.map(({id}) => id)))
    .where('date', '=', date)
    .where('method', 'is not', null)
    .orderBy('m.madeAt');
  const word = lookedUpOnce(t);
  return (await manyRows(db, lines)).map(line => ({
    line,
    entry: word(`ledger.kind.${line.kind}`),
    before: [
      day(date),
      nameIn(branches, line.branchId) ?? '',
      line.receiptNo,
      line.number,
      line.name,
      line.method && word(`common.method.${line.method}`),
    ],
    after: [nameIn(people, line.staffId) ?? '', dotted([line.expenseHead, line.reason, line.note])],
  }));
}

export async function moneySheets(books: Books) {
  const days = await books.db.selectFrom('dayTotals').select('date').distinct().orderBy('date').execute();
  const titled = (own: ('amount' | 'interest' | 'principal' | 'voided' | 'entry' | 'moneyIn' | 'moneyOut')[]) => [
    t('moving.sheet.date'),
    t('moving.columns.branch'),
    t('moving.sheet.receiptNo'),
    ...columnTitles(['oldNo', 'name']),
    ...(['method', ...own, 'staff', 'note'] as const).map(name => t(`moving.sheet.${name}`)),
  ];
  return sourceOf(days, ({date}) => moneyLines(books, date), [
    {
      name: t('moving.sheet.payments'),
      titles: titled(['amount', 'interest', 'principal', 'voided']),
      rowsOf: ({before, line: {kind, amount, interest, recovered, voided}, after}) =>
        kind === 'payment'
          ? [[...before, ...[amount, interest, recovered].map(money), voided ? t('common.yes') : null, ...after]]
          : [],
    },
    {
      name: t('moving.sheet.ledger'),
      titles: titled(['entry', 'moneyIn', 'moneyOut']),
      rowsOf: ({before, entry, line: {amount}, after}) => [
        [...before, entry, money(amount > 0 ? amount : null), money(amount < 0 ? -amount : null), ...after],
      ],
    },
  ]);
}

/** Each drawer's balances today, and on every day that its cash moved or was counted. */
export async function cashSheet({db, branches, today}: Books) {
  const {rows: days} = await sql<{date: Day; branchId: string}>`
    select date, branchId from dayTotals where cashIn or cashOut
    union select ${bookedDay}, ${fieldOf('branchId')} from records where type = 'dayClose'
    union select ${today}, id from records where type = 'branch' order by 1`.execute(db);
  const read = (some: typeof days) =>
    Promise.all(some.map(async ({date, branchId}) => ({date, branchId, ...(await dayBalance(db, branchId, date))})));
  return sourceOf(inGroupsOf(DAYS_AT_ONCE, days), read, [
    {
      name: t('moving.sheet.cash'),
      titles: [
        t('moving.sheet.date'),
        t('moving.columns.branch'),
        ...(['opening', 'moneyIn', 'moneyOut', 'closing', 'counted'] as const).map(name => t(`moving.sheet.${name}`)),
      ],
      rowsOf: ({date, branchId, opening, cashIn, cashOut, closing, close}) => [
        [
          day(date),
          nameIn(branches, branchId) ?? '',
          ...[opening, cashIn, cashOut, closing, close?.fields.counted ?? null].map(money),
        ],
      ],
    },
  ]);
}
