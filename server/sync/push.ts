import equal from 'fast-deep-equal';
import type {PushReply} from '@core/protocol';
import {judgePush, readActions, versionKey, wantedBy, type Action, type Version} from '@core/sync';
import type {Caller} from '../auth/tokens';
import {asDevices, isAdmitted, type Visit} from '../auth/visit';
import type {Context} from '../context';
import {MINUTE_MS} from '../limits';
import {JUST_RESTORED} from '../maintenance';
import {commitOf, type Commit} from './commit';
import {cursorOf} from './cursor';
import {noteSynced} from './lastSynced';
import {isLevel} from './readPage';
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
  /** The device's cursor, if it would rather not pull its own work back. */
  after: number | null;
}
type Outcome = Omit<PushReply, 'serverTime'>;

/** Whether the device either sent each version just as it was stored, or finds it in the reply. */
function knowsAll({deviceId, actions}: Push, {records}: Outcome, versions: Version[]) {
  const sent = new Map(actions.flatMap(({changes}) => changes.map(change => [versionKey(change), change])));
  const reported = new Set(records.map(versionKey));
  return versions.every(({change}) => {
    const own = change.deviceId === deviceId && sent.get(versionKey(change));
    return own && (reported.has(versionKey(change)) || equal(own.fields, change.fields));
  });
}

/** Judges the pushes in order against one shelf, and commits them together. */
async function takePushes(context: Context, businessId: string, pushes: Push[]) {
  const deviceIds = pushes.map(({deviceId}) => deviceId);
  let commit: Commit | undefined;
  const outcomes = await asDevices(context, {businessId, deviceIds}, {exclusive: true}, async admit => {
    const visits = deviceIds.map(admit).filter(isAdmitted);
    const [books] = visits;
    if (!books) {
      return deviceIds.map(admit).filter(refusal => refusal instanceof Error);
    }
    const {stamp: after, epoch, counters, signed_in: signedIn = []} = books.business;
    const allActions = pushes.flatMap(({actions}) => actions);
    const fromCounter = visits.some(({device}) => device.branchId !== null);
    const shelf = await loadShelf(books, held => wantedBy(allActions, businessId, held, fromCounter));
    const now = context.now();
    shelf.counters = counters;
    shelf.restoredAt = await restoreTime(books, now);

    const written: Version[] = [];
    const judged = pushes.map(({deviceId, actions}): Outcome | Error => {
      const visit = admit(deviceId);
      if (!isAdmitted(visit)) {
        return visit;
      }
      const verdict = judgePush(actions, {businessId, device: visit.device, now, shelf});
      written.push(...verdict.written);
      return {results: verdict.results, records: verdict.records, epoch};
    });
    // A later push may have replaced a version that an earlier one wrote.
    const standing = written.filter(version => shelf.versionsOf(version.change.id).includes(version));
    if (standing.length > 0) {
      const stamp = await storeVersions(books, shelf, standing, {after, now});
      commit = commitOf(standing, {after, stamp, epoch, signedIn});
      const [[push], [outcome]] = [pushes, judged];
      if (push?.after && outcome && !(outcome instanceof Error)) {
        if (knowsAll(push, outcome, standing) && (await isLevel(books, push.after))) {
          outcome.since = cursorOf(stamp);
          commit.knownTo = push.deviceId;
        }
      }
    }
    await noteSynced(visits, now);
    return judged;
  });
  if (commit) {
    context.news.announce(businessId, commit);
  }
  return outcomes;
}

export function createPusher(context: Context) {
  // Fewer lanes than the pool has connections, which leaves some for pulls and sign-ins.
  const take = inRounds<Push, Outcome>({lanes: 12, jobsPerRound: 20}, (businessId, pushes) =>
    takePushes(context, businessId, pushes),
  );
  return async (
    {businessId, deviceId}: Caller,
    changes: readonly unknown[],
    after: number | null,
  ): Promise<PushReply> => ({
    ...(await take(businessId, {deviceId, actions: readActions(changes), after})),
    serverTime: new Date(context.now()).toISOString(),
  });
}
