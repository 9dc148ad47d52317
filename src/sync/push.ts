// Empties the outbox.
import type {PushReply} from '@core/protocol';
import type {Store} from '@/store';
import {acceptEpoch} from './epoch';
import type {Exchange} from './exchange';
import {readBatch, refuse, settle, type Queued, type QueueKind} from './outbox';
import {readPlace, writePlace} from './place';
import {hasStatus} from './serverError';
import type {Identity} from './types';

const LARGEST_BATCH_CHARACTERS = 800_000;
const BEFORE_ALL = Number.MIN_SAFE_INTEGER;

interface Flight {
  batch: Queued[];
  since: string | null;
  reply: Promise<PushReply>;
}

export function pusher(store: Store, identity: Identity, exchange: Exchange) {
  let batchCharacters = LARGEST_BATCH_CHARACTERS;
  let serverHasMore = true;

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

  /** Sends the batch that follows this position, if there is one. */
  async function launch(kind: QueueKind, after: number, since: string | null) {
    const batch = await readBatch(store.db, kind, after, batchCharacters);
    return batch.length > 0 ? dispatch(batch, since) : null;
  }

  async function sendAll(kind: QueueKind, after = BEFORE_ALL): Promise<void> {
    const {ready, download, since, epoch} = await readPlace(store.db);
    let flight = await launch(kind, after, ready && !download ? since : null);
    while (flight) {
      const reply: PushReply | null = await replyTo(flight);
      if (reply?.epoch !== epoch) {
        if (reply) {
          await take(flight, reply);
        }
        // A restore queues old work ahead of all that waits.
        return sendAll(kind, kind === 'early' ? after : BEFORE_ALL);
      }
      after = Math.max(...flight.batch.map(row => row.position));
      // The next batch travels while this reply is stored.
      const next: Flight | null = await launch(kind, after, reply.since ?? flight.since);
      await take(flight, reply);
      flight = next;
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
