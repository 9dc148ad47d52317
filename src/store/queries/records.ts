import {sql, type Expression} from 'kysely';
import {recordRules, type RecordType, type ShopRecord} from '@core/records';
import {anyOf} from '../bulk';
import {storeQuery} from '../query';
import type {Db} from '../tables';
import {toRecord} from '../versions';

/** One field of a row in `records` or `history`, for a condition in SQL. */
export const fieldOf = <Value = string>(name: string) => sql<Value>`fields ->> ${sql.lit(name)}`;

const standing = (db: Db) => db.selectFrom('records').selectAll().where('deleted', '=', 0);

export async function recordsById(db: Db, ids: Iterable<string>) {
  const wanted = [...ids];
  const rows = wanted.length > 0 ? await standing(db).where('id', 'in', anyOf(wanted)).execute() : [];
  return rows.map(row => toRecord(row));
}

export async function findRecords<Type extends RecordType>(db: Db, type: Type, ids: Iterable<string>) {
  return (await recordsById(db, ids)).filter(record => record.type === type) as ShopRecord<Type>[];
}

/** The record whose id a subquery gives, in one trip to the database. The caller vouches for the type. */
export async function recordNamedBy<Type extends RecordType>(db: Db, id: Expression<string>) {
  const row = await standing(db).where('id', '=', id).executeTakeFirst();
  return row ? toRecord<Type>(row) : null;
}

export async function findRecord<Type extends RecordType>(db: Db, type: Type, id: string) {
  return (await findRecords(db, type, [id]))[0] ?? null;
}

/** Oldest first. Only for types that a shop has few of. */
export async function recordsOfType<Type extends RecordType>(db: Db, type: Type) {
  const rows = await standing(db).where('type', '=', type).orderBy('updatedAt').orderBy('id').execute();
  return rows.map(row => toRecord<Type>(row));
}

/** The records whose present version this action wrote. */
export async function recordsOfAction(db: Db, actionId: string) {
  return (await standing(db).where('actionId', '=', actionId).execute()).map(row => toRecord(row));
}

/** Those of these actions that are already stored. */
export async function storedActions(db: Db, actionIds: string[]) {
  const from = (table: 'records' | 'history') =>
    db.selectFrom(table).select('actionId').where('actionId', 'in', anyOf(actionIds));
  return new Set((await from('records').union(from('history')).execute()).map(row => row.actionId));
}

const settingsOf = (business?: ShopRecord<'business'>) => business?.fields ?? recordRules.business.schema.parse({});

export const shopSettings = storeQuery('shopSettings', ['business'], async (db: Db) => {
  const [business] = await recordsOfType(db, 'business');
  return settingsOf(business);
});

const DIRECTORY_TYPES = ['business', 'branch', 'staff'] as const;
const byName = (a: {fields: {name: string}}, b: {fields: {name: string}}) => a.fields.name.localeCompare(b.fields.name);

/** The settings, and every branch and person that this device knows, by name. */
export const shopDirectory = storeQuery('shopDirectory', DIRECTORY_TYPES, async (db: Db) => {
  const rows = await standing(db).where('type', 'in', DIRECTORY_TYPES).execute();
  const records = rows.map(row => toRecord<(typeof DIRECTORY_TYPES)[number]>(row)).sort(byName);
  const business = records.find(record => record.type === 'business');
  return {
    business,
    settings: settingsOf(business),
    branches: records.filter(record => record.type === 'branch'),
    people: records.filter(record => record.type === 'staff'),
  };
});
export type ShopDirectory = Awaited<ReturnType<typeof shopDirectory>>;
