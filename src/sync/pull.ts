import type {PullReply} from '@core/protocol';
import {admitArrivals, anyOf, keepArrivals, writeRecords, type Store, type Tx} from '@/store';
import {acceptEpoch, isSendingAgain} from './epoch';
import type {Exchange} from './exchange';
import {readPlace, writePlace, type Place} from './place';
import {dropStrays} from './scope';
import type {Identity} from './types';

/** `pushFirst`: the server was restored, and must be given what this phone holds before anything is pulled. */
export type PullOutcome = 'nothingNew' | 'arrived' | 'pushFirst';

const sizeOf = (page: PullReply) => page.changes.length + page.history.length;

function progressAfter({download, ready}: Place, page: PullReply) {
  const done = (download?.done ?? 0) + sizeOf(page);
  const total = page.remaining === undefined ? (download?.total ?? 0) : done + page.remaining;
  if (page.more) {
    return {done, total: Math.max(total, done + 1)};
  }
  return ready ? null : {done, total: done};
}

/** A page and its cursor are one transaction, so a cut download goes on from the last whole page. */
async function applyPage(tx: Tx, place: Place, page: PullReply) {
  const versions = [...page.history, ...page.changes];
  if (place.since === null) {
    await tx.deleteFrom('arrivals').execute();
  }
  if (versions.length > 0) {
    await (place.ready ? writeRecords(tx, versions, 'server') : keepArrivals(tx, versions));
    // An action that comes back is on the server, whatever became of the reply to its push.
    const actionIds = new Set(versions.map(version => version.actionId));
    await tx.deleteFrom('outbox').where('actionId', 'in', anyOf(actionIds)).execute();
  }
  await writePlace(tx, {
    ...place,
    since: page.since,
    download: progressAfter(place, page),
    syncedAt: page.more ? place.syncedAt : Date.parse(page.serverTime),
  });
}

async function finishDownload(tx: Tx) {
  await admitArrivals(tx);
  await writePlace(tx, {...(await readPlace(tx)), ready: true, download: null});
}

interface PullOptions {
  waitSeconds?: number;
  signal?: AbortSignal;
  onArrival(): Promise<void>;
}

/** Pulls until this phone has all that the server has. */
export async function pull(
  store: Store,
  identity: Identity,
  exchange: Exchange,
  {waitSeconds, signal, onArrival}: PullOptions,
): Promise<PullOutcome> {
  const {since, ready, holdsStrays} = await readPlace(store.db);
  if (since === null && (await isSendingAgain(store.db))) {
    return 'pushFirst';
  }
  let outcome: PullOutcome = 'nothingNew';
  let from = since;
  let coming: Promise<PullReply> | null = exchange.pull(from, {waitSeconds, signal});
  while (coming) {
    const page: PullReply = await coming;
    // The next page travels while this one is stored. Its failure is met when its turn comes.
    coming = page.more ? exchange.pull(page.since, {signal}) : null;
    coming?.catch(() => {});
    const applied = await store.transact(async tx => {
      const sameEpoch = await acceptEpoch(tx, identity, page.epoch);
      const place = await readPlace(tx);
      const follows = sameEpoch && place.since === from;
      if (follows) {
        await applyPage(tx, place, page);
      }
      return follows;
    });
    if (!applied) {
      return 'pushFirst';
    }
    from = page.since;
    if (sizeOf(page) > 0) {
      outcome = 'arrived';
      await onArrival();
    }
  }
  if (!ready) {
    await store.transact(finishDownload);
  }
  if (holdsStrays) {
    await store.transact(dropStrays);
  }
  return outcome;
}
