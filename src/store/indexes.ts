import {sql} from 'kysely';
import {anyOf} from './bulk';
import type {Tables, Tx} from './tables';

/** Building an index once its table is full is several times quicker than keeping it up row by row. */
export async function withoutIndexes(tx: Tx, tables: (keyof Tables)[], fill: () => Promise<void>) {
  const {rows: indexes} = await sql<{name: string; definition: string}>`select name, sql as definition
    from sqlite_schema where type = 'index' and sql is not null and tbl_name in ${anyOf(tables)}`.execute(tx);
  for (const {name} of indexes) {
    await sql`drop index ${sql.id(name)}`.execute(tx);
  }
  await fill();
  for (const {definition} of indexes) {
    await sql.raw(definition).execute(tx);
  }
}
