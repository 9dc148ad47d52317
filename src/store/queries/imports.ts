import {anyOf} from '../bulk';
import type {Db} from '../tables';
import {fieldOf} from './records';

/** Those of these imports that were undone. An undo outlasts a later "finished" from a phone that had not heard of it. */
export async function undoneImports(db: Db, batchIds: ReadonlySet<string>) {
  const from = (table: 'records' | 'history') =>
    db.selectFrom(table).select('id').where('id', 'in', anyOf(batchIds)).where(fieldOf('state'), '=', 'undone');
  const rows = batchIds.size > 0 ? await from('records').union(from('history')).execute() : [];
  return new Set(rows.map(row => row.id));
}

/** The ids of the loans that these imports brought in. */
export const importedLoans = (db: Db, batchIds: Iterable<string>) =>
  db
    .selectFrom('records')
    .select('id')
    .where('type', '=', 'loan')
    .where(fieldOf('importBatchId'), 'in', anyOf(batchIds));
