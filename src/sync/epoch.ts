// A new epoch means that the server was restored from a backup, and may have lost what it had confirmed.
import {sql} from 'kysely';
import {recordRules} from '@core/records';
import {anyOf, type Db, type Tx} from '@/store';
import {readPlace, writePlace} from './place';
import type {Identity} from './types';

const OWNER_DEVICE_TYPES = Object.entries(recordRules).flatMap(([type, rule]) => (rule.ownerDevice ? [type] : []));

/** Queues every action that this phone holds and may write, oldest first, at positions before all unsent work. */
async function queueEverything(tx: Tx, {kind, branchId}: Identity) {
  // As a counter phone it was not told other branches' opening cash, which must not come back as zero.
  const mayWrite =
    kind === 'owner'
      ? sql`(type != 'branch' or fields ->> 'openingCashFirstDay' is not null)`
      : sql`type not in ${anyOf(OWNER_DEVICE_TYPES)} and coalesce(
          (select branchId from loans where loans.id = loanId), fields ->> 'branchId', ${branchId}) = ${branchId}`;
  await sql`insert into outbox (position, actionId, changeCount, queuedAt, changes)
    select (select min(0, coalesce(min(position), 0)) from outbox)
        - row_number() over (order by min(updatedAt) desc, actionId desc),
      actionId, count(*), min(updatedAt),
      json_group_array(json_object('type', type, 'id', id, 'fields', json(fields), 'updatedAt', updatedAt,
        'actionId', actionId, 'staffId', staffId, 'approvedBy', approvedBy,
        'deviceId', deviceId, 'flags', json(flags), 'deleted', json(iif(deleted, 'true', 'false'))))
    from (select * from records union all select * from history)
    where actionId not in (select actionId from outbox) and ${mayWrite}
    group by actionId`.execute(tx);
  await tx.updateTable('photos').set({uploaded: 0}).execute();
}

export async function isSendingAgain(db: Db) {
  const left = db.selectFrom('outbox').select('position').where('position', '<', 0).where('refusalCode', 'is', null);
  return (await left.limit(1).executeTakeFirst()) !== undefined;
}

/** Notes the epoch of a reply, and gives the place. Null means a new epoch: the rest of the reply must be left unused. */
export async function acceptEpoch(tx: Tx, identity: Identity, epoch: string) {
  const place = await readPlace(tx);
  const greeted = {...place, epoch, greetedAs: identity.deviceId};
  if (place.epoch !== null && place.epoch !== epoch) {
    await queueEverything(tx, identity);
    await writePlace(tx, {...greeted, since: null, download: null});
    return null;
  }
  if (place.epoch === null || place.greetedAs !== identity.deviceId) {
    await writePlace(tx, greeted);
  }
  return greeted;
}
