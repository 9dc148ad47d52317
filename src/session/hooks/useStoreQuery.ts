import {NavigationContext} from '@react-navigation/native';
import {hashKey, keepPreviousData, useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {useContext, useEffect} from 'react';
import type {Page, StoreQuery} from '@/store';
import {useShop} from './contexts';

// Most lists are never scrolled, and a search reads its first page again for each letter.
const FIRST_PAGE: Page = {offset: 0, limit: 25};
const PAGE_SIZE = 75;

function useOptions(query: Pick<StoreQuery<never, unknown>, 'key' | 'reads'>, args: unknown[]) {
  const navigation = useContext(NavigationContext);
  const client = useQueryClient();
  const queryKey = ['store', query.key, ...args];
  const hash = hashKey(queryKey);
  useEffect(
    () =>
      navigation?.addListener('focus', () =>
        client.refetchQueries(
          {predicate: one => one.queryHash === hash && one.isStaleByTime(Infinity)},
          {cancelRefetch: false},
        ),
      ),
    [client, hash, navigation],
  );
  return {
    queryKey,
    meta: {reads: query.reads},
    staleTime: Infinity,
    retry: false,
    // A covered screen neither reads nor draws, so it never delays the one in front. It catches up when it is back.
    enabled: () => navigation?.isFocused() ?? true,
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
    queryFn: ({pageParam}) => query(store.db, ...args, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (rows, _, {offset, limit}) =>
      rows.length < limit ? null : {offset: offset + limit, limit: PAGE_SIZE},
    placeholderData: keepPreviousData,
  });
}
