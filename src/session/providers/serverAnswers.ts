// Answers that only the server has are kept, sealed, for when the phone is offline.
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {QueryClient} from '@tanstack/react-query';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import type {Services} from '@/services';

const KEY = 'serverAnswers';
const KEPT_FOR_MS = 30 * 24 * 3_600_000;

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
  const [unsubscribe] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_FOR_MS,
    buster: businessId,
    dehydrateOptions: {shouldDehydrateQuery: query => query.meta?.kept === true && query.state.data !== undefined},
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
}

export const eraseServerAnswers = ({preferences}: Services) => preferences.removeItem(KEY);
