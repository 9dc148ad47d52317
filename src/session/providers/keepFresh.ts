import type {Query, QueryClient} from '@tanstack/react-query';
import {pause} from '@core/pause';
import type {Store} from '@/store';

/** Has each query of the store read again after a commit that changed what it reads. */
export function keepFresh(client: QueryClient, store: Store) {
  const cache = client.getQueryCache();
  const waiting = new Set<Query>();

  async function refresh(query: Query) {
    // A read under way began too early to count. It still finishes, or a stream of changes would starve the screen.
    if (query.state.fetchStatus === 'fetching') {
      waiting.add(query);
      await Promise.allSettled([query.fetch()]);
      waiting.delete(query);
    }
    if (query.getObserversCount() === 0) {
      // Dropped, so that a screen which opens later never starts from an old balance.
      cache.remove(query);
    } else {
      query.invalidate();
      // Once its receipt has been read ahead, a screen that saved has made way for it, and need not read again.
      await pause();
      const ahead = cache.findAll({fetchStatus: 'fetching', predicate: other => other.getObserversCount() === 0});
      if (ahead.length > 0) {
        await Promise.allSettled(ahead.map(other => other.promise));
        await pause();
      }
      await client.refetchQueries(
        {predicate: other => other === query && query.state.isInvalidated},
        {cancelRefetch: false},
      );
    }
  }

  return store.onChange(changed =>
    cache
      .getAll()
      .filter(query => !waiting.has(query) && query.meta?.reads?.some(topic => changed.has(topic)))
      .forEach(refresh),
  );
}
