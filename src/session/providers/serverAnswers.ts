// Answers that only the server has are kept, sealed, for when the phone is offline.
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query, QueryClient} from '@tanstack/react-query';
import {persistQueryClientRestore, persistQueryClientSave} from '@tanstack/react-query-persist-client';
import type {Services} from '@/services';

const KEY = 'serverAnswers';
const KEPT_FOR_MS = 30 * 24 * 3_600_000;

const isKept = (query: Query) => query.meta?.kept === true && query.state.data !== undefined;

/** Gives the function that stops it. */
export function keepServerAnswers({preferences, crypto}: Services, queryClient: QueryClient, businessId: string) {
  let stopped = false;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: name => preferences.getItem(name),
      // Writes are delayed, and a late one must not bring back the answers of a business that was erased.
      setItem: async (name, value) => stopped || preferences.setItem(name, value),
      removeItem: name => preferences.removeItem(name),
    },
    key: KEY,
    serialize: answers => crypto.seal(JSON.stringify(answers)),
    deserialize: async sealed => JSON.parse(await crypto.unseal(sealed)),
  });
  const keeping = {queryClient, persister, buster: businessId};
  // Answers that cannot be unsealed are dropped, and the server is asked again.
  const restored = persistQueryClientRestore({...keeping, maxAge: KEPT_FOR_MS}).catch(() => {});
  const save = () => persistQueryClientSave({...keeping, dehydrateOptions: {shouldDehydrateQuery: isKept}});
  // The library's own subscription would seal and write them again after every read of the store.
  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe(({type, query}) => (type === 'updated' || type === 'removed') && isKept(query) && restored.then(save));
  return () => {
    stopped = true;
    unsubscribe();
  };
}

export const eraseServerAnswers = ({preferences}: Services) => preferences.removeItem(KEY);
