// Empties the outbox. A row leaves it only when the server has said that it holds that action.
import {MAX_CHANGES_PER_PUSH, type ActionResult, type PushReply} from '@core/protocol';
import type {Change} from '@core/records';
import {anyOf, nameDevice, writeRecords, type Store, type Tx} from '@/store';
import {acceptEpoch} from './epoch';
import type {Exchange} from './exchange';
import {readPlace, writePlace} from './place';
import {hasStatus} from './serverError';
import type {Identity} from './types';

const LARGEST_BATCH_CHARACTERS = 800_000;
const BEFORE_ALL = Number.MIN_SAFE_INTEGER;

interface Queued {
  position: number;
  actionId: string;
  changes: string;
}

interface Flight {
  batch: Queued[];
  since: string | null;
  reply: Promise<PushReply>;
}

function refuse(tx: Tx, actionId: string, {code = 'malformed', reason = ''}: Partial<ActionResult> = {}) {
  const refusal = {refusalCode: code, refusalReason: reason};
  return tx.updateTable('outbox').set(refusal).where('actionId', '=', actionId).execute();
}

/** Gives the count of actions that the server took. */
async function settle(tx: Tx, batch: Queued[], reply: PushReply, deviceId: string) {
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

  function dispatch(batch: Queued[], since: string | null): Flight {
    const reply = exchange.push(`[${batch.map(row => row.changes.slice(1, -1)).join()}]`, since);
    // Its failure is met when its turn comes.
    reply.catch(() => {});
    return {batch, since, reply};
  }

  /** Null means that the batch must be picked afresh. */
  async function replyTo({batch, reply}: Flight) {
    try {
      await reply;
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
      return null;
    }
    batchCharacters = Math.min(Math.max(4 * batchCharacters, 50_000), LARGEST_BATCH_CHARACTERS);
    return reply;
  }

  const take = ({batch, since}: Flight, reply: PushReply) =>
    store.transact(async tx => {
      const place = await acceptEpoch(tx, identity, reply.epoch);
      if (place && (await settle(tx, batch, reply, identity.deviceId)) > 0) {
        serverHasMore = true;
      }
      if (reply.since && place?.since === since) {
        await writePlace(tx, {...place, since: reply.since, syncedAt: Date.parse(reply.serverTime)});
      }
    });

  /** An early action was refused for naming something that the server did not have, and may have by now. */
  async function sendAll(kind: 'waiting' | 'early') {
    let after = BEFORE_ALL;
    for (let batch = await nextBatch(kind, after); batch.length > 0; batch = await nextBatch(kind, after)) {
      const {ready, download, since, epoch} = await readPlace(store.db);
      let flight: Flight | null = dispatch(batch, ready && !download ? since : null);
      for (let reply = await replyTo(flight); flight && reply; reply = flight && (await replyTo(flight))) {
        const last = Math.max(...flight.batch.map(row => row.position));
        // The next batch travels while this reply is stored, unless the server has been restored.
        const following: Queued[] = reply.epoch === epoch ? await nextBatch(kind, last) : [];
        const next: Flight | null = following.length > 0 ? dispatch(following, reply.since ?? flight.since) : null;
        await take(flight, reply);
        after = kind === 'early' && reply.epoch === epoch ? last : after;
        flight = next;
      }
    }
  }

  return {
    async push() {
      const place = await readPlace(store.db);
      // A restore ends all sessions. New work must not take the numbers of lost records before those are back.
      if (place.epoch !== null && place.greetedAs !== identity.deviceId) {
        const greeting = dispatch([], null);
        await take(greeting, await greeting.reply);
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
