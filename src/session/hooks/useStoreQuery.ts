import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useInFront} from '@/lib/useInFront';
import type {Page, StoreQuery} from '@/store';
import {useShop} from './contexts';

const PAGE_SIZE = 50;

function useOptions(query: Pick<StoreQuery<never, unknown>, 'key' | 'reads'>, args: unknown[]) {
  return {
    queryKey: ['store', query.key, ...args],
    meta: {reads: query.reads},
    staleTime: Infinity,
    retry: false,
    // A covered screen stops reading, so that it never delays the one in front. It catches up when it is back.
    enabled: useInFront(),
  };
}

/** Reads the store, and reads again whenever what the query names has changed. */
export function useStoreQuery<Args extends unknown[], Result>(query: StoreQuery<Args, Result>, ...args: Args) {
  const {store} = useShop();
  return useQuery({...useOptions(query, args), queryFn: () => query(store.db, ...args)});
}

/** The same for a list. The query's last parameter is the page, and the old rows stay until a new search answers. */
export function usePagedQuery<Args extends unknown[], Row>(query: StoreQuery<[...Args, Page], Row[]>, ...args: Args) {
  const {store} = useShop();
  return useInfiniteQuery({
    ...useOptions(query, [...args, 'pages']),
    queryFn: ({pageParam}) => query(store.db, ...args, {offset: pageParam, limit: PAGE_SIZE}),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) => (last.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    placeholderData: keepPreviousData,
  });
}
