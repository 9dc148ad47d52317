// Every signed-in call runs in a transaction that is bound to its business and begins by checking its device.
import {sql, type Selectable} from 'kysely';
import type {Context} from '../context';
import {inBusiness} from '../db/connection';
import {prepared} from '../db/statements';
import type {Db, Tables} from '../db/tables';
import {ApiError} from '../errors';
import type {Books} from '../sync/versions';
import type {Caller} from './tokens';

type BusinessRow = Selectable<Tables['businesses']> & {
  /** The ids of its signed-in devices. Only an exclusive visit reads them. */
  signed_in?: string[];
};
type DeviceRow = Pick<Tables['devices'], 'branch_id' | 'generation' | 'last_synced_at' | 'revoked_at'>;

export interface Visit extends Books {
  business: BusinessRow;
  device: {id: string; branchId: string | null; generation: number; lastSyncedAt: Date | null};
}

interface Terms {
  ownerDevice?: boolean;
  /** Holds the business's row until the commit, so that such visits happen one after another. */
  exclusive?: boolean;
}

/** Only a recorded deletion tells phones to erase their copy. A business that a restore lost must not. */
export async function isDeleted(db: Db, businessId: string) {
  const rows = await db.selectFrom('deleted_businesses').select('id').where('id', '=', businessId).execute();
  return rows.length > 0;
}

/** A device's visit, or why it is turned away. */
type Admission = Visit | ApiError;

export const isAdmitted = (admission: Admission): admission is Visit => !(admission instanceof ApiError);

const SIGNED_IN =
  '(select json_agg(id) from devices where business_id = b.id and generation is not null) as signed_in,';

/** One transaction for several devices of a business. */
export function asDevices<Result>(
  {db, keyring}: Context,
  {businessId, deviceIds}: {businessId: string; deviceIds: string[]},
  {ownerDevice, exclusive}: Terms,
  work: (admit: (deviceId: string) => Admission) => Promise<Result>,
) {
  return inBusiness(db, businessId, async trx => {
    const {rows} = await sql<BusinessRow & DeviceRow & {device_id: string}>`${prepared}
      select b.id, b.wrapped_key, b.epoch, b.stamp, b.counters, b.restored_at, ${sql.raw(exclusive ? SIGNED_IN : '')}
        d.id as device_id, d.branch_id, d.generation, d.last_synced_at, d.revoked_at
      from businesses b join devices d on d.business_id = b.id
      where b.id = ${businessId} and d.id = any(${deviceIds})
      ${sql.raw(exclusive ? 'for no key update of b, d' : '')}`.execute(trx);
    const [business] = rows;
    if (!business) {
      throw new ApiError((await isDeleted(trx, businessId)) ? 'businessDeleted' : 'signedOut');
    }
    const key = keyring.unwrap(business.wrapped_key, businessId);
    return work(id => {
      const row = rows.find(({device_id}) => device_id === id);
      if (!row || row.generation === null) {
        return new ApiError(row?.revoked_at ? 'deviceRevoked' : 'signedOut');
      }
      if (ownerDevice && row.branch_id !== null) {
        return new ApiError('ownerDeviceOnly');
      }
      const device = {id, branchId: row.branch_id, generation: row.generation, lastSyncedAt: row.last_synced_at};
      return {trx, businessId, key, business, device};
    });
  });
}

export function asDevice<Result>(
  context: Context,
  {businessId, deviceId}: Caller,
  terms: Terms,
  work: (visit: Visit) => Promise<Result>,
) {
  return asDevices(context, {businessId, deviceIds: [deviceId]}, terms, admit => {
    const visit = admit(deviceId);
    return isAdmitted(visit) ? work(visit) : Promise.reject(visit);
  });
}
