import {sql} from 'kysely';
import type {Day} from '@core/dates';
import {day, money, type Cell} from '@/documents/model';
import {t} from '@/i18n';
import {present} from '@/lib/present';
import {anyOf, bookedDay, dayBalance, fieldOf, recordsById} from '@/store';
import {columnTitles} from './register';
import {byId, nameIn, type Books, type Source} from './source';

/** Movements in which money changed hands, with the cells that payments and ledger share. */
async function moneyLines({db, branches, people}: Books, date: Day, paymentsOnly: boolean) {
  const lines = await db
    .selectFrom('movements as m')
    .leftJoin('loans', 'loans.id', 'm.loanId')
    .leftJoin('customers', 'customers.id', 'loans.customerId')
    .select([
      'm.branchId',
      'm.staffId',
      'recordId',
      'kind',
      'method',
      'amount',
      'interest',
      'recovered',
      'voided',
      'number',
      'name',
    ])
    .where('m.branchId', 'in', anyOf(branches.map(({id}) => id)))
    .where('date', '=', date)
    .where('method', 'is not', null)
    .$if(paymentsOnly, query => query.where('kind', '=', sql.lit('payment')))
    .orderBy('m.madeAt')
    .execute();
  const records = byId(
    await recordsById(
      db,
      lines.map(line => line.recordId),
    ),
  );
  return lines.map(line => {
    const fields: Record<string, unknown> = records.get(line.recordId)?.fields ?? {};
    const texts = (...names: string[]) => present(names.map(name => String(fields[name] ?? '')));
    const receiptNo = 'receiptNo' in fields ? (texts('receiptNo', 'provisionalNo')[0] ?? null) : null;
    return {
      ...line,
      before: [
        day(date),
        nameIn(branches, line.branchId),
        receiptNo,
        line.number,
        line.name,
        line.method && t(`common.method.${line.method}`),
      ],
      after: [nameIn(people, line.staffId), texts('expenseHead', 'reason', 'note').join(' · ')],
    };
  });
}

export async function moneySheets(books: Books): Promise<Source[]> {
  const days = await books.db
    .selectFrom('movements')
    .select('date')
    .distinct()
    .where('method', 'is not', null)
    .orderBy('date')
    .execute();
  const titled = (own: ('amount' | 'interest' | 'principal' | 'voided' | 'entry' | 'moneyIn' | 'moneyOut')[]) => [
    t('moving.sheet.date'),
    t('moving.columns.branch'),
    t('moving.sheet.receiptNo'),
    ...columnTitles(['oldNo', 'name']),
    ...(['method', ...own, 'staff', 'note'] as const).map(name => t(`moving.sheet.${name}`)),
  ];
  const reading = (paymentsOnly: boolean, own: (line: Awaited<ReturnType<typeof moneyLines>>[number]) => Cell[]) =>
    days.map(
      ({date}) =>
        async () =>
          (await moneyLines(books, date, paymentsOnly)).map(line => [...line.before, ...own(line), ...line.after]),
    );
  return [
    {
      name: t('moving.sheet.payments'),
      titles: titled(['amount', 'interest', 'principal', 'voided']),
      reads: reading(true, line => [
        money(line.amount),
        money(line.interest),
        money(line.recovered),
        line.voided ? t('common.yes') : null,
      ]),
    },
    {
      name: t('moving.sheet.ledger'),
      titles: titled(['entry', 'moneyIn', 'moneyOut']),
      reads: reading(false, ({kind, amount}) => [
        t(`ledger.kind.${kind}`),
        money(amount > 0 ? amount : null),
        money(amount < 0 ? -amount : null),
      ]),
    },
  ];
}

/** Each drawer's balances today, and on every day that its cash moved or was counted. */
export async function cashSheet({db, branches, today}: Books): Promise<Source> {
  const {rows: days} = await sql<{date: Day; branchId: string}>`
    select date, branchId from dayTotals where cashIn or cashOut
    union select ${bookedDay}, ${fieldOf('branchId')} from records where type = 'dayClose'
    union select ${today}, id from records where type = 'branch' order by 1`.execute(db);
  return {
    name: t('moving.sheet.cash'),
    titles: [
      t('moving.sheet.date'),
      t('moving.columns.branch'),
      ...(['opening', 'moneyIn', 'moneyOut', 'closing', 'counted'] as const).map(name => t(`moving.sheet.${name}`)),
    ],
    reads: days.map(({date, branchId}) => async () => {
      const {opening, cashIn, cashOut, closing, close} = await dayBalance(db, branchId, date);
      return [
        [
          day(date),
          nameIn(branches, branchId),
          ...[opening, cashIn, cashOut, closing, close?.fields.counted ?? null].map(money),
        ],
      ];
    }),
  };
}
