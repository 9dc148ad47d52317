// Many values travel as one JSON parameter: one round trip, one cached statement, and no limit on their count.
import {sql} from 'kysely';
import type {Db, Tables} from './tables';

/** For `where(column, 'in', anyOf(values))`. */
export const anyOf = (values: Iterable<string | number>) =>
  sql<string>`(select value from json_each(${JSON.stringify([...values])}))`;

/** What follows a table's name in an insert, for rows that all have the same columns. */
export function rowsFrom<Row extends object>(rows: Row[]) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const values = JSON.stringify(rows.map(row => columns.map(column => row[column])));
  const picks = columns.map((_, index) => `value ->> '$[${index}]'`);
  // As JSONB, a row is not written out and parsed again before its columns are picked.
  return sql`(${sql.raw(columns.join())}) select ${sql.raw(picks.join())} from jsonb_each(${values})`;
}

/** A row whose key is taken replaces the one there. */
export async function putRows<Table extends keyof Tables>(db: Db, table: Table, rows: Partial<Tables[Table]>[]) {
  if (rows.length > 0) {
    await sql`replace into ${sql.table(table)} ${rowsFrom(rows)}`.execute(db);
  }
}

export function groupBy<Row>(rows: Iterable<Row>, keyOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) {
      group.push(row);
    } else {
      groups.set(keyOf(row), [row]);
    }
  }
  return groups;
}
