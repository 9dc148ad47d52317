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
  if (row && approvedBy) {
    const approved = JSON.parse(row.changes).map((change: Change) => ({...change, approvedBy}));
    await writeRecords(tx, approved, 'local');
  } else {
    const cleared = {refusalCode: null, refusalReason: null};
    await tx.updateTable('outbox').set(cleared).where('actionId', '=', actionId).execute();
  }
}

/** An action that is merely waiting may already be on the server, so only a refused one can be taken back. */
export async function discardRefused(tx: Tx, actionId: string) {
  if (await refusedRow(tx, actionId)) {
    await withdrawAction(tx, actionId);
  }
}
