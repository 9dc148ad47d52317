import type {PushReply} from '@core/protocol';
import {judgePush, readActions, wantedBy} from '@core/sync';
import type {Caller} from '../auth/tokens';
import {asDevice, type Visit} from '../auth/visit';
import type {Context} from '../context';
import {MINUTE_MS} from '../limits';
import {JUST_RESTORED} from '../maintenance';
import {noteSynced} from './lastSynced';
import {loadShelf, storeVersions} from './versions';

/** The first push after a restore dates it, by the same clock that bounded the times of the lost records. */
async function restoreTime({trx, business}: Visit, now: number) {
  if (business.restored_at !== JUST_RESTORED) {
    return business.restored_at;
  }
  const restored_at = Math.floor(now) + MINUTE_MS;
  await trx.updateTable('businesses').set({restored_at}).where('id', '=', business.id).execute();
  return restored_at;
}

export async function push(context: Context, caller: Caller, changes: readonly unknown[]): Promise<PushReply> {
  const {businessId} = caller;
  const actions = readActions(changes);
  const {results, records, written, epoch} = await asDevice(context, caller, {exclusive: true}, async visit => {
    const {business, device} = visit;
    const shelf = await loadShelf(visit, held => wantedBy(actions, businessId, held));
    const now = context.now();
    shelf.counters = business.counters;
    shelf.restoredAt = await restoreTime(visit, now);
    const verdict = judgePush(actions, {businessId, device, now, shelf});
    if (verdict.written.length > 0) {
      await storeVersions(visit, shelf, verdict.written, {after: business.stamp, now});
    }
    await noteSynced(visit, now);
    return {...verdict, epoch: business.epoch};
  });
  if (written.length > 0) {
    context.news.announce(businessId);
  }
  return {results, records, epoch, serverTime: new Date(context.now()).toISOString()};
}
