import {attentionCount, recordsOfType} from '@/store';
import {demoDevice} from '../../dev/demo/alone';

test('the demo shop has loans in every state, and nothing refused or flagged', async () => {
  const device = await demoDevice(async svg => Buffer.from(svg));
  const {db} = device.shop.store;
  const branchIds = (await recordsOfType(db, 'branch')).map(({id}) => id);
  const standings = await db.selectFrom('loans').select('standing').distinct().orderBy('standing').execute();

  expect(branchIds).toHaveLength(2);
  expect(standings.map(({standing}) => standing)).toEqual(['forfeited', 'open', 'paid', 'released', 'sold', 'void']);
  expect(device.shop.sync.status()).toMatchObject({waiting: 0, refused: 0, photosWaiting: 0, clockErrorMs: 0});
  expect(await attentionCount(db, {branchIds, oversees: true})).toBe(0);
  await device.close();
});
