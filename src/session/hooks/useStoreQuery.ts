import {NavigationContext} from '@react-navigation/native';
import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useContext, useEffect, useRef, useState} from 'react';
import type {Db, Page, StoreQuery} from '@/store';
import {useShop} from './contexts';

type PagedQuery<Args extends unknown[], Row> = StoreQuery<[...Args, Page], Row[]>;

// Most lists are never scrolled, and a search reads its first page again for each letter.
const FIRST_ROWS = 30;
const FIRST_FINDINGS = 12;
const PAGE_SIZE = 50;

const named = (query: Pick<StoreQuery<never, unknown>, 'key' | 'reads'>, args: unknown[]) => ({
  queryKey: ['store', query.key, ...args],
  meta: {reads: query.reads},
  staleTime: Infinity,
  retry: false,
});

const whole = <Args extends unknown[], Result>(db: Db, query: StoreQuery<Args, Result>, args: Args) =>
  queryOptions({...named(query, args), queryFn: () => query(db, ...args)});

const inPages = <Args extends unknown[], Row>(db: Db, query: PagedQuery<Args, Row>, args: Args, firstRows: number) =>
  infiniteQueryOptions({
    ...named(query, [...args, 'pages', firstRows]),
    queryFn: ({pageParam}) => query(db, ...args, pageParam),
    initialPageParam: {offset: 0, limit: firstRows},
    getNextPageParam: (rows, _, {offset, limit}) =>
      rows.length < limit ? null : {offset: offset + limit, limit: PAGE_SIZE},
  });

/** A covered screen neither reads nor draws, so it never delays the one in front. It catches up when it is back. */
function useWhileInFront(queryKey: QueryKey) {
  const navigation = useContext(NavigationContext);
  const client = useQueryClient();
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
  return () => navigation?.isFocused() ?? true;
}

/** Reads the store, and reads again whenever what the query names has changed. */
export function useStoreQuery<Args extends unknown[], Result>(query: StoreQuery<Args, Result>, ...args: Args) {
  const options = whole(useShop().store.db, query, args);
  return useQuery({...options, enabled: useWhileInFront(options.queryKey)});
}

/** Gives a function that starts a read for a screen which is about to open, so that it is drawn once, with its data. */
export function useReadAhead<Args extends unknown[], Result>(query: StoreQuery<Args, Result>) {
  const {store} = useShop();
  const client = useQueryClient();
  return (...args: Args) => client.prefetchQuery(whole(store.db, query, args));
}

/** A list. The query's last parameter is the page, and the old rows stay until a new filter answers. */
export function usePagedQuery<Args extends unknown[], Row>(query: PagedQuery<Args, Row>, ...args: Args) {
  const options = inPages(useShop().store.db, query, args, FIRST_ROWS);
  return useInfiniteQuery({...options, enabled: useWhileInFront(options.queryKey), placeholderData: keepPreviousData});
}

/** A list that follows a `SearchBox`. The screen is drawn again only once there is an answer, which is to `typed`. */
export function useSearch<Args extends unknown[], Row>(query: PagedQuery<[string, ...Args], Row>, ...args: Args) {
  const {store} = useShop();
  const client = useQueryClient();
  const [typed, setTyped] = useState('');
  const latest = useRef('');
  const optionsFor = (words: string) =>
    inPages<[string, ...Args], Row>(store.db, query, [words, ...args], FIRST_FINDINGS);
  async function search(words: string) {
    latest.current = words;
    await client.prefetchInfiniteQuery(optionsFor(words));
    if (latest.current === words) {
      setTyped(words);
    }
  }
  const options = optionsFor(typed);
  const found = useInfiniteQuery({...options, enabled: useWhileInFront(options.queryKey)});
  return {search, found, typed, lastAsked: () => latest.current};
}
