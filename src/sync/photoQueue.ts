import {MAX_PHOTO_BYTES, photoKeyFor} from '@core/protocol';
import type {BaseServices} from '@/services';
import {anyOf, type Store} from '@/store';
import type {Send} from './http';
import {keepPhoto, photosWantedAhead} from './photoCache';
import {downloadPhoto, IMAGE_TYPE, uploadPhoto} from './photoTransfer';
import {hasStatus, ServerError} from './serverError';
import type {Identity, Shop, ShopPhotos} from './types';

const DAY_MS = 24 * 60 * 60_000;
const ASK_AGAIN_MS = 5 * 60_000;

export interface PhotoQueue extends ShopPhotos {
  /** Uploads what waits, then fetches what the counter is likely to want. */
  exchange(): Promise<void>;
}

interface Parts {
  services: BaseServices;
  identity: Identity;
  store: Store;
  clock: Shop['clock'];
  send: Send;
}

export function photoQueue({services, identity, store, clock, send}: Parts): PhotoQueue {
  // A photo that the server turns away stays on the phone, and is offered again at the next start.
  const turnedAway = new Set<string>();
  const askedAt = new Map<string, number>();
  const downloads = new Map<string, ReturnType<ShopPhotos['load']>>();
  let mayLackSome = true;
  store.onChange(changed => {
    mayLackSome ||= changed.has('item');
  });

  async function downloadAndKeep(key: string) {
    const photo = await downloadPhoto(send, key);
    if (typeof photo !== 'string') {
      // On a full disk the photo can still be shown.
      await store.transact(tx => keepPhoto(tx, key, photo, 1, clock.now())).catch(() => {});
    }
    return photo;
  }

  function fetchOnce(key: string) {
    const download = downloads.get(key) ?? downloadAndKeep(key).finally(() => downloads.delete(key));
    downloads.set(key, download);
    return download;
  }

  const nextUnsent = () =>
    store.db
      .selectFrom('photos')
      .select(['key', 'bytes', 'mimeType'])
      .where('uploaded', '=', 0)
      .where('key', 'not in', anyOf(turnedAway))
      .orderBy('usedAt', 'desc')
      .limit(1)
      .executeTakeFirst();

  async function uploadAll() {
    for (let photo = await nextUnsent(); photo; photo = await nextUnsent()) {
      const {key} = photo;
      try {
        await uploadPhoto(send, services.crypto.randomHex(16), key, photo);
        await store.transact(tx => tx.updateTable('photos').set({uploaded: 1}).where('key', '=', key).execute());
      } catch (error) {
        if (!hasStatus(error, 400, 403, 413, 415)) {
          throw error;
        }
        turnedAway.add(key);
      }
    }
  }

  async function fetchAhead() {
    mayLackSome = false;
    for (const key of await photosWantedAhead(store.db, identity.branchId)) {
      mayLackSome = true;
      if (services.clock.elapsed() - (askedAt.get(key) ?? -Infinity) > ASK_AGAIN_MS) {
        await fetchOnce(key);
        askedAt.set(key, services.clock.elapsed());
      }
    }
  }

  return {
    async add(bytes, mimeType) {
      if (bytes.length === 0 || bytes.length > MAX_PHOTO_BYTES || !IMAGE_TYPE.test(mimeType)) {
        throw new RangeError(`A photo must be an image of at most ${MAX_PHOTO_BYTES} bytes`);
      }
      const key = photoKeyFor(identity.businessId, services.crypto.uuid());
      await store.transact(tx => keepPhoto(tx, key, {bytes, mimeType}, 0, clock.now()));
      return key;
    },
    async load(key) {
      const kept = await store.db.selectFrom('photos').selectAll().where('key', '=', key).executeTakeFirst();
      if (!kept) {
        return fetchOnce(key).catch(error => (error instanceof ServerError ? 'missing' : Promise.reject(error)));
      }
      const usedAt = Math.round(clock.now());
      if (usedAt - kept.usedAt > DAY_MS) {
        await store
          .transact(tx => tx.updateTable('photos').set({usedAt}).where('key', '=', key).execute())
          .catch(() => {});
      }
      return {bytes: kept.bytes, mimeType: kept.mimeType};
    },
    async exchange() {
      await uploadAll();
      if (mayLackSome) {
        await fetchAhead();
      }
    },
  };
}
