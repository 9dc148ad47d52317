import {sql} from 'kysely';
import {eventRules} from '@core/records';
import {anyOf, fieldOf, importedLoans, recordsOfType, storeQuery, toRecord, undoneImports, type Db} from '@/store';

/** Oldest first. */
export async function importBatches(db: Db) {
  const batches = await recordsOfType(db, 'importBatch');
  const undone = await undoneImports(db, new Set(batches.map(({id}) => id)));
  return batches.map(batch => ({batch, state: undone.has(batch.id) ? 'undone' : batch.fields.state}));
}

/** The id of this file's import, if one was begun and not finished. */
export const cutOffImport = storeQuery('cutOffImport', ['importBatch'], async (db: Db, digest: string) => {
  const batches = await importBatches(db);
  return batches.find(({batch, state}) => state === 'running' && batch.fields.fileDigest === digest)?.batch.id ?? null;
});

/** Newest first, each with what the shop holds of it now. */
export const pastImports = storeQuery('pastImports', ['importBatch', 'loan', 'customer'], async (db: Db) => {
  const batches = await importBatches(db);
  const counting = db
    .selectFrom('records')
    .select(['type', fieldOf('importBatchId').as('batchId'), db.fn.countAll<number>().as('count')])
    .where('type', 'in', ['loan', 'customer'])
    .where('deleted', '=', 0)
    .where(fieldOf('importBatchId'), 'is not', null)
    .groupBy(['type', 'batchId']);
  const counts = batches.length > 0 ? await counting.execute() : [];
  return batches.reverse().map(past => {
    const countOf = (type: string) =>
      counts.find(row => row.type === type && row.batchId === past.batch.id)?.count ?? 0;
    return {...past, loans: countOf('loan'), customers: countOf('customer')};
  });
});
export type PastImport = Awaited<ReturnType<typeof pastImports>>[number];

/** The number of a loan in this import to which something has happened since, if there is one. */
export const loanWithActivity = storeQuery('loanWithActivity', ['loans'], async (db: Db, batchId: string) => {
  const {rows} = await sql<{number: string}>`select number from records as event indexed by recordsByLoan
    cross join loans on loans.id = event.loanId
    where event.loanId in ${importedLoans(db, [batchId])} and event.type in ${anyOf(Object.keys(eventRules))}
    limit 1`.execute(db);
  return {number: rows[0]?.number ?? null};
});

/** Customers whom these imports brought, and to whom nobody has since added a loan, a detail or a merge. */
export async function customersOnlyImported(db: Db, batchIds: string[], leavingBatchId: string) {
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('type', '=', 'customer')
    .where('deleted', '=', 0)
    .where(fieldOf('importBatchId'), 'in', anyOf(batchIds))
    .where('updatedAt', '<=', fieldOf('createdAt'))
    .where('id', 'not in', db.selectFrom('customers').select('holderId').where('mergedInto', 'is not', null))
    .where(
      'id',
      'not in',
      db
        .selectFrom('loans')
        .select('customerId')
        .where('id', 'not in', importedLoans(db, [leavingBatchId])),
    )
    .execute();
  return rows.map(row => toRecord<'customer'>(row));
}
