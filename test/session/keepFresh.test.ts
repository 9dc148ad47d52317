import {setTimeout as pause} from 'node:timers/promises';
import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {keepFresh} from '@/session/providers/keepFresh';
import {openStore, readFact, writeFact} from '@/store';
import {nodeServices} from '../../dev/node';

test('a slow read shows its result although changes keep coming, and ends on the last one', async () => {
  const store = await openStore(await nodeServices().databases.open('shop'));
  const client = new QueryClient();
  keepFresh(client, store);
  let finishRead = () => {};
  const observer = new QueryObserver(client, {
    queryKey: ['count'],
    meta: {reads: ['facts']},
    staleTime: Infinity,
    async queryFn() {
      const count = await readFact(store.db, 'count');
      await new Promise<void>(finish => (finishRead = finish));
      return count ?? 0;
    },
  });
  const stop = observer.subscribe(() => {});

  const shown = [];
  for (const count of [1, 2, null]) {
    await pause();
    await store.transact(async tx => count && writeFact(tx, 'count', count));
    finishRead();
    await pause();
    shown.push(observer.getCurrentResult().data);
  }
  expect(shown).toEqual([0, 1, 2]);
  stop();
  await store.close();
});

test('a form that saved does not read again while its receipt is being read ahead', async () => {
  const store = await openStore(await nodeServices().databases.open('shop'));
  const client = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  keepFresh(client, store);
  const form = new QueryObserver(client, {
    queryKey: ['form'],
    meta: {reads: ['facts']},
    staleTime: Infinity,
    queryFn: async () => (await readFact(store.db, 'standing')) ?? 'open',
  });
  await form.refetch();
  const released = new Promise<void>(seen => form.subscribe(({data}) => data === 'released' && seen()));

  await store.transact(tx => writeFact(tx, 'standing', 'released'));
  let finishRead = (_: string) => {};
  void client.prefetchQuery({queryKey: ['receipt'], queryFn: () => new Promise(finish => (finishRead = finish))});
  await pause(20);
  expect(form.getCurrentResult().data).toBe('open');
  finishRead('receipt');
  await released;
  form.destroy();
  await store.close();
});
