import {sql} from 'kysely';
import type {Series} from '@core/numbers';
import type {Db, Tables} from './tables';

export async function highestCount(db: Db, branchId: string, series: Series) {
  const row = await db
    .selectFrom('counters')
    .select('count')
    .where('branchId', '=', branchId)
    .where('series', '=', series)
    .executeTakeFirst();
  return row?.count ?? 0;
}

/** A counter never goes down, so this device never prints one provisional number twice. */
export async function raiseCounters(db: Db, counts: Tables['counters'][]) {
  const highest = new Map<string, Tables['counters']>();
  for (const counter of counts) {
    const key = counter.branchId + counter.series;
    if (counter.count > (highest.get(key)?.count ?? 0)) {
      highest.set(key, counter);
    }
  }
  if (highest.size > 0) {
    await db
      .insertInto('counters')
      .values([...highest.values()])
      .onConflict(taken => taken.doUpdateSet({count: sql`max(count, excluded.count)`}))
      .execute();
  }
}
