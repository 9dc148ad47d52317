// Keeps pushes, pulls and photos going side by side, so that none waits for another.
import {withoutUserData} from '@core/crashReport';
import {inTurn} from '@core/inTurn';
import type {BaseServices, Unsubscribe} from '@/services';
import type {Store} from '@/store';
import type {ShopClock} from './clock';
import {clockReporter} from './clockIncident';
import type {Exchange} from './exchange';
import type {PhotoQueue} from './photoQueue';
import {pull, type PullOutcome} from './pull';
import {pusher} from './push';
import {discardRefused, retryRefused} from './refused';
import {ServerError} from './serverError';
import {statusBoard} from './status';
import type {Identity, SyncEngine} from './types';
import {worker} from './worker';

// Under the half minute after which many proxies and mobile networks cut a silent connection.
const HOLD_SECONDS = 25;
const REST_MS = 250;

interface Parts {
  services: BaseServices;
  identity: Identity;
  store: Store;
  clock: ShopClock;
  exchange: Exchange;
  photos: PhotoQueue;
}

export async function syncEngine({services, identity, store, clock, exchange, photos}: Parts): Promise<SyncEngine> {
  const board = await statusBoard(store, clock);
  const reportClock = await clockReporter(store, identity, clock, services.crypto);
  const outbox = pusher(store, identity, exchange);
  const turns = {push: inTurn(), pull: inTurn(), photos: inTurn()};
  let watching: Unsubscribe[] = [];
  let held: AbortController | null = null;
  let mayHold = false;
  let callersWaiting = 0;
  let pushHolders = 0;

  const pushAll = () => turns.push(() => board.track('push', outbox.push));

  function onArrival() {
    outbox.noteArrivals();
    workers.push.wake();
    workers.photos.wake();
    // The status must be read before the long transaction that ends a first download.
    return board.fresh();
  }

  async function pullAll(hold?: AbortSignal) {
    const options = {waitSeconds: hold ? HOLD_SECONDS : 0, signal: hold, onArrival, onReplay: board.setReplayed};
    let outcome: PullOutcome;
    do {
      outcome = await pull(store, identity, exchange, options);
    } while (outcome === 'overtaken');
    if (outcome !== 'pushFirst') {
      await reportClock();
    }
    return outcome;
  }

  // The first pull after a start or a failure is not held, so that the phone learns at once that it is online.
  async function keepPulling() {
    const hold = mayHold && callersWaiting === 0 && watching.length > 0 ? new AbortController() : null;
    held = hold;
    mayHold = false;
    try {
      const outcome = await board.track('pull', () => pullAll(hold?.signal), hold?.signal);
      mayHold = outcome !== 'pushFirst';
      return outcome === 'pushFirst' || (hold && outcome === 'nothingNew') ? REST_MS : 0;
    } catch (error) {
      if (!hold?.signal.aborted) {
        throw error;
      }
      return 0;
    }
  }

  const inBackground = (job: () => Promise<number | void>) =>
    worker(() =>
      job().catch(error => {
        if (watching.length > 0 && !(error instanceof ServerError)) {
          services.crashes.record(withoutUserData(error));
        }
        throw error;
      }),
    );

  const workers = {
    push: inBackground(async () => (pushHolders > 0 ? undefined : pushAll())),
    pull: inBackground(() => turns.pull(keepPulling)),
    photos: inBackground(() => turns.photos(photos.exchange)),
  };

  function onNetwork(connected: boolean) {
    board.setConnected(connected);
    if (connected) {
      Object.values(workers).forEach(one => one.hurry());
    }
    // A request held on the old network would never be answered.
    held?.abort();
  }

  function pullNow() {
    callersWaiting++;
    held?.abort();
    return turns.pull(() => board.track('pull', pullAll)).finally(() => callersWaiting--);
  }

  return {
    status: board.get,
    subscribe: board.subscribe,
    start() {
      if (watching.length > 0) {
        return;
      }
      watching = [
        services.network.watch(onNetwork),
        clock.onJump(() => held?.abort()),
        store.onChange(changed => {
          if (changed.has('outbox')) {
            workers.push.wake();
          }
          if (changed.has('photos')) {
            workers.photos.wake();
          }
        }),
        board.onRecovery(() => Object.values(workers).forEach(one => one.hurry())),
      ];
      Object.values(workers).forEach(one => one.start());
    },
    stop() {
      watching.splice(0).forEach(unsubscribe => unsubscribe());
      Object.values(workers).forEach(one => one.stop());
      mayHold = false;
      held?.abort();
    },
    async syncNow() {
      do {
        await pushAll();
      } while ((await pullNow()) === 'pushFirst' || board.get().waiting > 0);
      if (board.get().refused > 0) {
        await pushAll();
      }
      await turns.photos(photos.exchange).finally(board.fresh);
    },
    holdingPushes(work) {
      pushHolders++;
      return work().finally(() => {
        pushHolders--;
        workers.push.wake();
      });
    },
    retry: (actionId, approvedBy) => store.transact(tx => retryRefused(tx, actionId, approvedBy)).then(board.fresh),
    // In the push's turn, so that the action is not on its way to the server while it is taken back.
    discard: actionId => turns.push(() => store.transact(tx => discardRefused(tx, actionId))).then(board.fresh),
  };
}
