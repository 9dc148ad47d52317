import {openStore, readFact, writeFact} from '@/store';
import {databasesInMemory} from '../../dev/node/databases';

/** A store whose answers take a turn of the event loop, as a phone's do. */
async function slowStore() {
  const database = await databasesInMemory().open('shop');
  const traffic = {underWay: 0, most: 0};
  const store = await openStore({
    close: database.close,
    async execute(sql, params) {
      traffic.most = Math.max(traffic.most, ++traffic.underWay);
      await new Promise(setImmediate);
      traffic.underWay--;
      return database.execute(sql, params);
    },
  });
  return {store, traffic};
}

test('reads do not wait for each other', async () => {
  const {store, traffic} = await slowStore();
  await Promise.all(['a', 'b', 'c'].map(name => readFact(store.db, name)));
  expect(traffic.most).toBe(3);
});

test('nothing sees or joins a transaction that is under way', async () => {
  const {store} = await slowStore();
  let outside;
  const failing = store.transact(async tx => {
    await writeFact(tx, 'half', 'done');
    outside = Promise.all([readFact(store.db, 'half'), writeFact(store.db, 'other', 'kept')]);
    await readFact(tx, 'half');
    await readFact(tx, 'half');
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  expect((await outside)[0]).toBeNull();
  expect(await readFact(store.db, 'other')).toBe('kept');
});

test('transactions take turns, and closing waits for them', async () => {
  const {store} = await slowStore();
  const count = () =>
    store.transact(async tx => {
      const next = ((await readFact<number>(tx, 'count')) ?? 0) + 1;
      await writeFact(tx, 'count', next);
      return next;
    });
  const counts = Promise.all([count(), count(), count()]);
  await new Promise(setImmediate);
  await store.close();
  expect(await counts).toEqual([1, 2, 3]);
});
