import type {Change} from '@core/records';
import {outlining, storeQuery, type Db} from '@/store';

/** The newest of the actions that the server does not have yet. */
export const waitingActions = storeQuery('waitingActions', ['outbox'], async (db: Db, limit: number) => {
  const rows = await db
    .selectFrom('outbox')
    .select('changes')
    .where('refusalCode', 'is', null)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  const actions: [Change][] = rows.map(row => JSON.parse(row.changes));
  return actions.map(await outlining(db, actions.flat()));
});

export const refusedAction = (db: Db, actionId: string) =>
  db
    .selectFrom('outbox')
    .selectAll()
    .where('actionId', '=', actionId)
    .where('refusalCode', 'is not', null)
    .executeTakeFirst();
