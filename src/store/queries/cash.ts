import {sql} from 'kysely';
import {addDays, type Day} from '@core/dates';
import {MOVEMENT_FIGURES} from '@core/ledger';
import {sum, type Money} from '@core/money';
import type {Method} from '@core/records';
import {anyOf} from '../bulk';
import {storeQuery} from '../query';
import type {DayTotalsRow, Db} from '../tables';
import {toRecord} from '../versions';
import {fieldOf, findRecord} from './records';

/** Before every day that a record can have. */
export const EARLIEST_DAY = '1899-12-31';

export type Totals = Omit<DayTotalsRow, 'branchId' | 'date'>;

/** What moved in these branches from one day to another, both included. */
export const totalsBetween = storeQuery(
  'totalsBetween',
  ['dayTotals'],
  (db: Db, branchIds: string[], from: Day, to: Day): Promise<Totals> =>
    db
      .selectFrom('dayTotals')
      .select(
        (['cashIn', 'cashOut', ...MOVEMENT_FIGURES] as const).map(column =>
          sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column),
        ),
      )
      .where('branchId', 'in', anyOf(branchIds))
      .where('date', '>=', from)
      .where('date', '<=', to)
      .executeTakeFirstOrThrow(),
);

/** The day that a manual entry, a close or a transfer counts on. */
export const bookedDay = sql<Day>`coalesce(${fieldOf('countsOn')}, ${fieldOf('date')})`;

async function lastCloseUpTo(db: Db, branchId: string, day: Day) {
  const row = await db
    .selectFrom('records')
    .selectAll()
    .select(bookedDay.as('day'))
    .where('type', '=', sql.lit('dayClose'))
    .where(fieldOf('branchId'), '=', branchId)
    .where(bookedDay, '<=', day)
    .orderBy('day', 'desc')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? {day: row.day, record: toRecord<'dayClose'>(row)} : null;
}

/** One day of a branch's drawer. A day opens with the last counted cash, plus all that has moved since. */
export const dayBalance = storeQuery(
  'dayBalance',
  ['dayTotals', 'branch', 'dayClose'],
  async (db: Db, branchId: string, day: Day) => {
    const yesterday = addDays(day, -1);
    const [record, count, latest] = await Promise.all([
      findRecord(db, 'branch', branchId),
      lastCloseUpTo(db, branchId, yesterday),
      lastCloseUpTo(db, branchId, day),
    ]);
    const branch = record?.fields;
    const firstDay = branch?.firstLedgerDay ?? EARLIEST_DAY;
    if (!branch || day < firstDay) {
      return {opening: 0, cashIn: 0, cashOut: 0, closing: 0, close: null, entriesFrom: addDays(day, 1)};
    }
    // Cash dated before the ledger began, as by a slow clock, counts on its first day.
    const entriesFrom = day === firstDay ? EARLIEST_DAY : day;
    const counted = count && count.day >= firstDay ? count : null;
    const [since, {cashIn, cashOut}] = await Promise.all([
      day > firstDay
        ? totalsBetween(db, [branchId], counted ? addDays(counted.day, 1) : EARLIEST_DAY, yesterday)
        : {cashIn: 0, cashOut: 0},
      totalsBetween(db, [branchId], entriesFrom, day),
    ]);
    const opening = (counted?.record.fields.counted ?? branch.openingCashFirstDay) + since.cashIn - since.cashOut;
    const close = latest?.day === day ? latest.record : null;
    return {opening, cashIn, cashOut, closing: opening + cashIn - cashOut, close, entriesFrom};
  },
);

/** A day's balance, with what came in and went out by each kind of entry and each method. */
export const ledgerDay = storeQuery('ledgerDay', dayBalance.reads, async (db: Db, branchId: string, day: Day) => {
  const balance = await dayBalance(db, branchId, day);
  const flows = await db
    .selectFrom('movements')
    .select([
      'kind',
      'method',
      sql<Money>`sum(max(amount, 0))`.as('cameIn'),
      sql<Money>`sum(max(-amount, 0))`.as('wentOut'),
    ])
    .where('branchId', '=', branchId)
    .where('date', '>=', balance.entriesFrom)
    .where('date', '<=', day)
    .where('method', 'is not', null)
    .groupBy(['kind', 'method'])
    .execute();
  const by = (method: Method) => {
    const own = flows.filter(flow => flow.method === method);
    return {method, cameIn: sum(own.map(flow => flow.cameIn)), wentOut: sum(own.map(flow => flow.wentOut))};
  };
  return {
    ...balance,
    day,
    cashFlows: flows.filter(flow => flow.method === 'cash'),
    otherMethods: [by('bank'), by('card')].filter(({cameIn, wentOut}) => cameIn + wentOut > 0),
  };
});
export type LedgerDay = Awaited<ReturnType<typeof ledgerDay>>;
