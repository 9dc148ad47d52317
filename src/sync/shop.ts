import type {BaseServices} from '@/services';
import {openStore, readFact, writeFact} from '@/store';
import {authorised, type TokenKeeper} from './authorised';
import {shopClock, type ClockMemory} from './clock';
import {syncEngine} from './engine';
import {exchangeOver} from './exchange';
import {senderTo} from './http';
import {photoQueue} from './photoQueue';
import {enterScope} from './scope';
import {shopServer} from './shopServer';
import type {Identity, Shop} from './types';

const CLOCK_FACT = 'sync.clock';

/** Each business has a database of its own, so none can see, send or wipe another's work. */
export const databaseNameOf = (businessId: string) => `shop-${businessId}`;

export async function openShop(services: BaseServices, identity: Identity, keeper: TokenKeeper): Promise<Shop> {
  const store = await openStore(await services.databases.open(databaseNameOf(identity.businessId)));
  try {
    await store.transact(tx => enterScope(tx, identity));
    const clock = shopClock(services.clock, await readFact<ClockMemory>(store.db, CLOCK_FACT), memory => {
      // If this is not stored, the next start works from an older reading until it syncs.
      store.transact(tx => writeFact(tx, CLOCK_FACT, memory)).catch(() => {});
    });
    const send = authorised(senderTo(services.network, identity.address), keeper);
    const photos = photoQueue({services, identity, store, clock, send});
    const sync = await syncEngine({services, identity, store, clock, photos, exchange: exchangeOver(send, clock)});
    const server = shopServer(send, identity.address, () => keeper.end('businessDeleted'));

    const close = () => {
      sync.stop();
      return store.close();
    };
    return {services, identity, store, clock, sync, photos, server, close};
  } catch (error) {
    await store.close();
    throw error;
  }
}
