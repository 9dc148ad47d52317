import {sql, type SelectQueryBuilder} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/sqlite';
import type {Db} from './tables';

/** A query's rows, brought over as one JSON text: for hundreds of rows, that is several times quicker. */
export async function manyRows<Tables, From extends keyof Tables, Row>(
  db: Db,
  query: SelectQueryBuilder<Tables, From, Row>,
) {
  const {rows} = await sql<{text: string}>`select ${jsonArrayFrom(query)} as text`.execute(db);
  return rows.flatMap(({text}): Row[] => JSON.parse(text));
}
