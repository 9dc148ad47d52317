import {sql} from 'kysely';
import {selectCustomers, storeQuery, type Db} from '@/store';

/** What deleting the business would take with it. */
export const businessSize = storeQuery('businessSize', ['loans', 'customers'], async (db: Db) => ({
  ...(await selectCustomers(db)
    .select(sql<number>`count(*)`.as('customers'))
    .executeTakeFirstOrThrow()),
  ...(await db
    .selectFrom('loans')
    .select([
      sql<number>`count(*)`.as('loans'),
      sql<number>`count(*) filter (where standing in ('open', 'paid'))`.as('open'),
    ])
    .executeTakeFirstOrThrow()),
}));
