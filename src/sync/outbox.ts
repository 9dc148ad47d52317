// A row leaves the outbox only when the server has said that it holds that action.
import {MAX_CHANGES_PER_PUSH, type ActionResult, type PushReply} from '@core/protocol';
import type {Change} from '@core/records';
import {anyOf, nameDevice, writeRecords, type Db, type Tx} from '@/store';

export interface Queued {
  position: number;
  actionId: string;
  changes: string;
}

/** An early action was refused for naming something that the server did not have, and may have by now. */
export type QueueKind = 'waiting' | 'early';

export async function readBatch(db: Db, kind: QueueKind, after: number, mostCharacters: number): Promise<Queued[]> {
  const rows = await db
    .selectFrom('outbox')
    .select(['position', 'actionId', 'changes', 'changeCount'])
    .where(where => (kind === 'waiting' ? where('refusalCode', 'is', null) : where('refusalCode', 'like', 'unknown%')))
    .where('position', '>', after)
    .orderBy('position')
    .limit(MAX_CHANGES_PER_PUSH)
    .execute();
  let count = 0;
  let characters = 0;
  return rows.filter((row, index) => {
    count += row.changeCount;
    characters += row.changes.length;
    return index === 0 || (count <= MAX_CHANGES_PER_PUSH && characters <= mostCharacters);
  });
}

export function refuse(tx: Tx, actionId: string, {code = 'malformed', reason = ''}: Partial<ActionResult> = {}) {
  const refusal = {refusalCode: code, refusalReason: reason};
  return tx.updateTable('outbox').set(refusal).where('actionId', '=', actionId).execute();
}

/** Gives the count of actions that the server took. */
export async function settle(tx: Tx, batch: Queued[], reply: PushReply, deviceId: string) {
  const results = new Map(reply.results.map(result => [result.actionId, result]));
  const taken: string[] = [];
  for (const {actionId} of batch) {
    const result = results.get(actionId);
    if (result && result.status !== 'refused') {
      taken.push(actionId);
    } else {
      await refuse(tx, actionId, result);
    }
  }
  // A pull may have brought these actions back first, and what it brought is no older than this reply.
  const cleared = await tx.deleteFrom('outbox').where('actionId', 'in', anyOf(taken)).returning('actionId').execute();
  const actionIds = new Set(cleared.map(row => row.actionId));
  const sent = batch.flatMap((row): Change[] => (actionIds.has(row.actionId) ? JSON.parse(row.changes) : []));
  const ids = new Set(sent.map(change => change.id));
  // Work that was saved under an earlier sign-in stands in the name of the one that sent it.
  await nameDevice(tx, new Set(sent.flatMap(change => (change.deviceId ? [] : change.actionId))), deviceId);
  await writeRecords(
    tx,
    reply.records.filter(record => ids.has(record.id)),
    'server',
  );
  return taken.length;
}
