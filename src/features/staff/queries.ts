import {sql} from 'kysely';
import type {Day} from '@core/dates';
import {anyOf, fieldOf, storeQuery, toRecord, type Db} from '@/store';

const RECENT_UNLOCKS = 5;

/** What passed through one person's hands on a day. What was voided is left out, and counted for whoever voided it. */
export const staffDay = storeQuery(
  'staffDay',
  ['movements'],
  (db: Db, staffId: string, branchIds: string[], day: Day) =>
    db
      .selectFrom('movements')
      .select([
        sql<number>`coalesce(sum(lent) filter (where kind != 'void' and not voided), 0)`.as('lent'),
        sql<number>`count(*) filter (where kind = 'payout' and not voided)`.as('loans'),
        sql<number>`coalesce(sum(amount) filter (where kind = 'payment' and not voided), 0)`.as('collected'),
        sql<number>`count(distinct actionId) filter (where kind = 'payment' and not voided)`.as('payments'),
        sql<number>`coalesce(sum(waived) filter (where kind != 'void' and not voided), 0)`.as('waived'),
        sql<number>`count(distinct actionId) filter (where kind = 'void')`.as('voids'),
      ])
      .where('branchId', 'in', anyOf(branchIds))
      .where('date', '=', day)
      .where('staffId', '=', staffId)
      .executeTakeFirstOrThrow(),
);

/** Newest first, with the times that five wrong PINs locked them out. */
export const recentUnlocks = storeQuery('recentUnlocks', ['incident'], async (db: Db, staffId: string) => {
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('type', '=', sql.lit('incident'))
    .where(fieldOf('subjectId'), '=', staffId)
    .where(fieldOf('kind'), 'in', ['unlock', 'pinLockout'])
    .orderBy('updatedAt', 'desc')
    .limit(RECENT_UNLOCKS)
    .execute();
  return rows.map(row => toRecord<'incident'>(row));
});
