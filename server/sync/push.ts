import type {PushReply} from '@core/protocol';
import {judgePush, readActions, wantedBy, type Action, type Version} from '@core/sync';
import type {Caller} from '../auth/tokens';
import {asDevices, isAdmitted, type Visit} from '../auth/visit';
import type {Context} from '../context';
import {MINUTE_MS} from '../limits';
import {JUST_RESTORED} from '../maintenance';
import {noteSynced} from './lastSynced';
import {inRounds} from './rounds';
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

interface Push {
  deviceId: string;
  actions: Action[];
}

/** Judges the pushes in order against one shelf, and commits them together. */
async function takePushes(context: Context, businessId: string, pushes: Push[]) {
  const deviceIds = pushes.map(({deviceId}) => deviceId);
  const written: Version[] = [];
  const outcomes = await asDevices(context, {businessId, deviceIds}, {exclusive: true}, async admit => {
    const visits = deviceIds.map(admit).filter(isAdmitted);
    const [books] = visits;
    if (!books) {
      return deviceIds.map(admit).filter(refusal => refusal instanceof Error);
    }
    const allActions = pushes.flatMap(({actions}) => actions);
    const shelf = await loadShelf(books, held => wantedBy(allActions, businessId, held));
    const now = context.now();
    shelf.counters = books.business.counters;
    shelf.restoredAt = await restoreTime(books, now);

    const judged = pushes.map(({deviceId, actions}) => {
      const visit = admit(deviceId);
      if (!isAdmitted(visit)) {
        return visit;
      }
      const verdict = judgePush(actions, {businessId, device: visit.device, now, shelf});
      written.push(...verdict.written);
      return {results: verdict.results, records: verdict.records, epoch: visit.business.epoch};
    });
    // A later push may have replaced a version that an earlier one wrote.
    const standing = written.filter(version => shelf.versionsOf(version.change.id).includes(version));
    if (standing.length > 0) {
      await storeVersions(books, shelf, standing, {after: books.business.stamp, now});
    }
    await noteSynced(visits, now);
    return judged;
  });
  if (written.length > 0) {
    context.news.announce(businessId);
  }
  return outcomes;
}

export function createPusher(context: Context) {
  // Fewer lanes than the pool has connections, which leaves some for pulls and sign-ins.
  const take = inRounds<Push, Omit<PushReply, 'serverTime'>>({lanes: 12, jobsPerRound: 20}, (businessId, pushes) =>
    takePushes(context, businessId, pushes),
  );
  return async ({businessId, deviceId}: Caller, changes: readonly unknown[]): Promise<PushReply> => ({
    ...(await take(businessId, {deviceId, actions: readActions(changes)})),
    serverTime: new Date(context.now()).toISOString(),
  });
}
