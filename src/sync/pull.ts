import {sql} from 'kysely';
import type {OnProgress} from '@core/pause';
import type {PullReply} from '@core/protocol';
import {admitArrivals, anyOf, keepArrivals, writeRecords, type Store, type Tx} from '@/store';
import {acceptEpoch, isSendingAgain} from './epoch';
import type {Exchange, PulledPage} from './exchange';
import {pager} from './pages';
import {readPlace, writePlace, type Place} from './place';
import {dropStrays} from './scope';
import type {Identity} from './types';

/**
 * `pushFirst`: the server was restored, and must be given what this phone holds before anything is pulled.
 * `overtaken`: the page does not start at this phone's cursor, because a push moved one of them.
 */
export type PullOutcome = 'nothingNew' | 'arrived' | 'pushFirst' | 'overtaken';

function progressAfter({download, ready}: Place, page: PulledPage, count: number) {
  const done = (download?.done ?? 0) + count;
  const total = page.remaining === undefined ? (download?.total ?? 0) : done + page.remaining;
  if (page.more) {
    return {done, total: Math.max(total, done + 1)};
  }
  return ready ? null : {done, total: done};
}

async function writeVersions(tx: Tx, json: string) {
  const {history, changes}: PullReply = JSON.parse(json);
  const versions = [...history, ...changes];
  if (versions.length > 0) {
    await writeRecords(tx, versions, 'server');
    // An action that comes back is on the server, whatever became of the reply to its push.
    const actionIds = new Set(versions.map(version => version.actionId));
    await tx.deleteFrom('outbox').where('actionId', 'in', anyOf(actionIds)).execute();
  }
  return versions.length;
}

/** A page and its cursor are one transaction, so a cut download goes on from the last whole page. */
async function applyPage(tx: Tx, identity: Identity, page: PulledPage, from: string | null): Promise<PullOutcome> {
  const place = await acceptEpoch(tx, identity, page.epoch);
  if (place?.since !== (page.after ?? from)) {
    return place ? 'overtaken' : 'pushFirst';
  }
  if (place.since === null) {
    await tx.deleteFrom('arrivals').execute();
  }
  const count = await (place.ready ? writeVersions : keepArrivals)(tx, page.json);
  await writePlace(tx, {
    ...place,
    since: page.since,
    download: progressAfter(place, page, count),
    syncedAt: page.more ? place.syncedAt : Date.parse(page.serverTime),
  });
  return count > 0 ? 'arrived' : 'nothingNew';
}

async function finishDownload(tx: Tx, onReplay: OnProgress) {
  // The unary plus keeps SQLite from reading every arrival when the outbox is empty.
  await sql`delete from outbox where +actionId in (select actionId from arrivals)`.execute(tx);
  await admitArrivals(tx, onReplay);
  await writePlace(tx, {...(await readPlace(tx)), ready: true, download: null});
}

interface PullOptions {
  waitSeconds?: number;
  signal?: AbortSignal;
  onArrival(): Promise<void>;
  onReplay: OnProgress;
}

/** Pulls until this phone has all that the server has. */
export async function pull(
  store: Store,
  identity: Identity,
  exchange: Exchange,
  {waitSeconds, signal, onArrival, onReplay}: PullOptions,
): Promise<PullOutcome> {
  const {since, ready, holdsStrays} = await readPlace(store.db);
  if (since === null && (await isSendingAgain(store.db))) {
    return 'pushFirst';
  }
  const pageAfter = pager(exchange, signal);
  let outcome: PullOutcome = 'nothingNew';
  let from = since;
  let coming: Promise<PulledPage> | null = exchange.pull(from, {waitSeconds, signal});
  while (coming) {
    const page: PulledPage = await coming;
    // The next page travels while this one is stored.
    coming = page.more ? pageAfter(page) : null;
    const applied = await store.transact(tx => applyPage(tx, identity, page, from));
    if (applied === 'pushFirst' || applied === 'overtaken') {
      return applied;
    }
    from = page.since;
    if (applied === 'arrived') {
      outcome = applied;
      await onArrival();
    }
  }
  if (!ready) {
    await store.transact(tx => finishDownload(tx, onReplay));
  }
  if (holdsStrays) {
    await store.transact(dropStrays);
  }
  return outcome;
}
