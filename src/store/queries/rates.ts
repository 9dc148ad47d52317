import {storeQuery} from '../query';
import type {Db} from '../tables';
import {toRecord} from '../versions';
import {recordsOfType} from './records';

/** By name, those that are no longer offered included. */
export const allSchemes = storeQuery('allSchemes', ['scheme'], async (db: Db) =>
  (await recordsOfType(db, 'scheme')).sort((a, b) => a.fields.name.localeCompare(b.fields.name)),
);

/** Newest first, so the first is the one in force. */
export const latestMetalRates = storeQuery('latestMetalRates', ['metalRate'], async (db: Db, count: number) => {
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('type', '=', 'metalRate')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(count)
    .execute();
  return rows.map(row => toRecord<'metalRate'>(row));
});
