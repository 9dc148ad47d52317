// Empties the outbox. A row leaves it only when the server has said that it holds that action.
import {MAX_CHANGES_PER_PUSH, type ActionResult, type PushReply} from '@core/protocol';
import type {Change} from '@core/records';
import {anyOf, writeRecords, type Store, type Tx} from '@/store';
import {acceptEpoch} from './epoch';
import type {Exchange} from './exchange';
import {readPlace} from './place';
import {hasStatus} from './serverError';
import type {Identity} from './types';

const LARGEST_BATCH_CHARACTERS = 800_000;
const BEFORE_ALL = Number.MIN_SAFE_INTEGER;

interface Queued {
  position: number;
  actionId: string;
  changes: string;
}

function refuse(tx: Tx, actionId: string, {code = 'malformed', reason = ''}: Partial<ActionResult> = {}) {
  const refusal = {refusalCode: code, refusalReason: reason};
  return tx.updateTable('outbox').set(refusal).where('actionId', '=', actionId).execute();
}

/** Gives the count of actions that the server took. */
async function settle(tx: Tx, batch: Queued[], sent: Change[], reply: PushReply) {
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
  const ids = new Set(sent.filter(change => actionIds.has(change.actionId)).map(change => change.id));
  const confirmed = reply.records.filter(record => ids.has(record.id));
  await writeRecords(tx, confirmed, 'server');
  return taken.length;
}

export function pusher(store: Store, identity: Identity, exchange: Exchange) {
  let batchCharacters = LARGEST_BATCH_CHARACTERS;
  let serverHasMore = true;

  async function nextBatch(kind: 'waiting' | 'early', after: number) {
    const rows = await store.db
      .selectFrom('outbox')
      .select(['position', 'actionId', 'changes', 'changeCount'])
      .where(where =>
        kind === 'waiting' ? where('refusalCode', 'is', null) : where('refusalCode', 'like', 'unknown%'),
      )
      .where('position', '>', after)
      .orderBy('position')
      .limit(MAX_CHANGES_PER_PUSH)
      .execute();
    let count = 0;
    let characters = 0;
    return rows.filter((row, index) => {
      count += row.changeCount;
      characters += row.changes.length;
      return index === 0 || (count <= MAX_CHANGES_PER_PUSH && characters <= batchCharacters);
    });
  }

  /** False means that nothing was settled, and the batch must be picked afresh. */
  async function send(batch: Queued[]) {
    const sent = batch.flatMap((row): Change[] => JSON.parse(row.changes));
    let reply: PushReply;
    try {
      reply = await exchange.push(sent);
    } catch (error) {
      // Halving gets through a slow line, and singles out an action for which a whole request is turned away.
      batchCharacters = batch.reduce((total, row) => total + row.changes.length, 0) / 2;
      const [first] = batch;
      if (!first || !hasStatus(error, 400, 413)) {
        throw error;
      }
      if (batch.length === 1) {
        await store.transact(tx => refuse(tx, first.actionId, {code: error.code, reason: error.message}));
      }
      return batch.length === 1;
    }
    batchCharacters = Math.min(Math.max(4 * batchCharacters, 50_000), LARGEST_BATCH_CHARACTERS);
    return store.transact(async tx => {
      const sameEpoch = await acceptEpoch(tx, identity, reply.epoch);
      if (sameEpoch && (await settle(tx, batch, sent, reply)) > 0) {
        serverHasMore = true;
      }
      return sameEpoch;
    });
  }

  /** An early action was refused for naming something that the server did not have, and may have by now. */
  async function sendAll(kind: 'waiting' | 'early') {
    let after = BEFORE_ALL;
    for (let batch = await nextBatch(kind, after); batch.length > 0; batch = await nextBatch(kind, after)) {
      if ((await send(batch)) && kind === 'early') {
        after = Math.max(...batch.map(row => row.position));
      }
    }
  }

  return {
    async push() {
      const place = await readPlace(store.db);
      // A restore ends all sessions. New work must not take the numbers of lost records before those are back.
      if (place.epoch !== null && place.greetedAs !== identity.deviceId) {
        await send([]);
      }
      await sendAll('waiting');
      while (serverHasMore) {
        serverHasMore = false;
        await sendAll('early').catch(error => {
          serverHasMore = true;
          throw error;
        });
      }
    },
    noteArrivals() {
      serverHasMore = true;
    },
  };
}
