import type {Change} from '@core/records';
import {writeRecords, withdrawAction, type Tx} from '@/store';

const refusedRow = (tx: Tx, actionId: string) =>
  tx
    .selectFrom('outbox')
    .select('changes')
    .where('actionId', '=', actionId)
    .where('refusalCode', 'is not', null)
    .executeTakeFirst();

export async function retryRefused(tx: Tx, actionId: string, approvedBy?: string) {
  const row = await refusedRow(tx, actionId);
  const changes: Change[] = row ? JSON.parse(row.changes) : [];
  const approved = changes.map(change => ({...change, approvedBy: approvedBy ?? change.approvedBy}));
  await writeRecords(tx, approved, 'local');
}

/** An action that is merely waiting may already be on the server, so only a refused one can be taken back. */
export async function discardRefused(tx: Tx, actionId: string) {
  if (await refusedRow(tx, actionId)) {
    await withdrawAction(tx, actionId);
  }
}
