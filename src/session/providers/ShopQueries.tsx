import {notifyManager, QueryCache, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, type ReactNode} from 'react';
import {withoutUserData} from '@core/crashReport';
import {useServices} from '@/lib/useServices';
import type {Topic} from '@/store';
import {ServerError, type Shop} from '@/sync';
import {ShopProvider} from '../hooks/contexts';
import {keepFresh} from './keepFresh';
import {keepServerAnswers} from './serverAnswers';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** What a query of the store reads. */
      reads?: readonly Topic[];
      /** An answer that only the server has, kept for when the phone is offline. */
      kept?: boolean;
    };
  }
}

// By default an answer waits for a timer, and so for another frame, before it is drawn.
notifyManager.setScheduler(queueMicrotask);

function createClient({services: {crashes}}: Shop) {
  return new QueryClient({
    defaultOptions: {queries: {networkMode: 'always'}, mutations: {networkMode: 'always'}},
    queryCache: new QueryCache({
      onError: error => error instanceof ServerError || crashes.record(withoutUserData(error)),
    }),
  });
}

/** Runs a shop's sync, and keeps every query of its store fresh. */
export function ShopQueries({shop, children}: {shop: Shop; children: ReactNode}) {
  const services = useServices();
  const client = useMemo(() => createClient(shop), [shop]);

  useEffect(() => {
    const stopRefreshing = keepFresh(client, shop.store);
    const stopKeeping = keepServerAnswers(services, client, shop.identity.businessId);
    shop.sync.start();
    return () => {
      shop.sync.stop();
      stopKeeping();
      stopRefreshing();
    };
  }, [client, services, shop]);

  return (
    <ShopProvider value={shop}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ShopProvider>
  );
}
