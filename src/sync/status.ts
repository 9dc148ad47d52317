import {sql} from 'kysely';
import {observable, signal} from '@core/observable';
import type {Db, Store} from '@/store';
import type {ShopClock} from './clock';
import {readPlace} from './place';
import {ServerError} from './serverError';
import type {SyncStatus} from './types';

interface Counts {
  waiting: number;
  refused: number;
  oldest: string | null;
  photosWaiting: number;
}

/** The part of the status that the database holds. */
async function storedStatus(db: Db): Promise<Omit<SyncStatus, 'connection' | 'clockErrorMs' | 'replayedPct'>> {
  const {rows} = await sql<Counts>`select count(*) - count(refusalCode) as waiting, count(refusalCode) as refused,
    min(queuedAt) filter (where refusalCode is null and position > 0) as oldest,
    (select count(*) from photos where uploaded = 0) as photosWaiting from outbox`.execute(db);
  const {waiting = 0, refused = 0, photosWaiting = 0, oldest = null} = rows[0] ?? {};
  const {ready, download, syncedAt} = await readPlace(db);
  const waitingSince = oldest === null ? null : Date.parse(oldest);
  return {waiting, waitingSince, refused, photosWaiting, lastSyncedAt: syncedAt, download, ready};
}

/** Keeps the sync status in step with the store, the clock and the fate of each request. */
export async function statusBoard(store: Store, clock: ShopClock) {
  const failing = new Set<'network' | 'push' | 'pull'>();
  const recovery = signal();
  let stored = await storedStatus(store.db);
  let reading = Promise.resolve();
  let readQueued = false;
  let replayedPct = 0;

  const present = (): SyncStatus => ({
    ...stored,
    connection: failing.size > 0 ? 'offline' : 'online',
    clockErrorMs: clock.errorMs(),
    replayedPct,
  });
  const status = observable(present());

  function publish() {
    if (JSON.stringify(present()) !== JSON.stringify(status.get())) {
      status.set(present());
    }
  }

  async function readAgain() {
    readQueued = false;
    // This fails only on a store that was closed meanwhile, whose status nobody shows.
    stored = await storedStatus(store.db).catch(() => stored);
    publish();
  }

  function queueRead() {
    if (!readQueued) {
      readQueued = true;
      reading = reading.then(readAgain);
    }
  }

  clock.onJump(queueRead);
  store.onChange(changed => {
    if (changed.has('outbox') || changed.has('photos') || changed.has('facts')) {
      queueRead();
    }
  });

  return {
    get: status.get,
    subscribe: status.subscribe,
    /** Calls back when a pull gets through after one has failed. */
    onRecovery: recovery.subscribe,
    /** Waits until the status shows every commit so far. */
    fresh: () => reading,
    setConnected(connected: boolean) {
      failing[connected ? 'delete' : 'add']('network');
      publish();
    },
    setReplayed(done: number) {
      replayedPct = Math.floor(100 * done);
      publish();
    },
    async track<Result>(lane: 'push' | 'pull', job: () => Promise<Result>, abort?: AbortSignal) {
      try {
        const result = await job();
        const recovered = failing.delete(lane);
        if (lane === 'pull') {
          // An answer outweighs what the phone believes about its network.
          failing.delete('network');
          if (recovered) {
            recovery.emit();
          }
        }
        return result;
      } catch (error) {
        if (error instanceof ServerError && !abort?.aborted) {
          failing[error.status === 401 ? 'delete' : 'add'](lane);
        }
        throw error;
      } finally {
        await reading;
        publish();
      }
    },
  };
}
