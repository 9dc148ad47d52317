import type {Change, ShopRecord} from '@core/records';
import {customerLoans, findCustomer, outlining, storeQuery, type Db} from '@/store';

const MOST_WAITING_SHOWN = 20;

/** The newest of the actions that the server does not have yet. */
export const waitingActions = storeQuery('waitingActions', ['outbox'], async (db: Db, branchIds: string[]) => {
  const rows = await db
    .selectFrom('outbox')
    .select('changes')
    .where('refusalCode', 'is', null)
    .orderBy('position', 'desc')
    .limit(MOST_WAITING_SHOWN)
    .execute();
  const actions: [Change][] = rows.map(row => JSON.parse(row.changes));
  const outlines = actions.map(await outlining(db, actions.flat()));
  return outlines.filter(({branchId}) => branchId === null || branchIds.includes(branchId));
});

export const refusedAction = (db: Db, actionId: string) =>
  db
    .selectFrom('outbox')
    .selectAll()
    .where('actionId', '=', actionId)
    .where('refusalCode', 'is not', null)
    .executeTakeFirst();

export type PairedCustomer = ShopRecord<'customer'> & {loans: number};

/** Two customers with the count of their loans; nobody once they are merged, or one is deleted. */
export const customerPair = storeQuery(
  'customerPair',
  ['customers', 'loans'],
  async (db: Db, customerIds: string[], branchIds: string[]) => {
    const pair: PairedCustomer[] = [];
    for (const id of customerIds) {
      const customer = await findCustomer(db, id);
      if (customer?.id !== id) {
        return [];
      }
      pair.push({...customer, loans: (await customerLoans(db, id, branchIds)).length});
    }
    return pair;
  },
);
