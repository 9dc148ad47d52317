// Every signed-in call runs in a transaction that is bound to its business and begins by checking its device.
import {sql, type Selectable} from 'kysely';
import type {Context} from '../context';
import {inBusiness} from '../db/connection';
import type {Db, Tables} from '../db/tables';
import {ApiError} from '../errors';
import type {Books} from '../sync/versions';
import type {Caller} from './tokens';

type BusinessRow = Selectable<Tables['businesses']>;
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

export function asDevice<Result>(
  {db, keyring}: Context,
  {businessId, deviceId}: Caller,
  {ownerDevice, exclusive}: Terms,
  work: (visit: Visit) => Promise<Result>,
) {
  return inBusiness(db, businessId, async trx => {
    const {rows} = await sql<BusinessRow & DeviceRow>`
      select b.*, d.branch_id, d.generation, d.last_synced_at, d.revoked_at
      from businesses b join devices d on d.business_id = b.id
      where b.id = ${businessId} and d.id = ${deviceId}
      ${sql.raw(exclusive ? 'for no key update of b, d' : '')}`.execute(trx);
    const [row] = rows;
    if (!row) {
      throw new ApiError((await isDeleted(trx, businessId)) ? 'businessDeleted' : 'signedOut');
    }
    if (row.generation === null) {
      throw new ApiError(row.revoked_at ? 'deviceRevoked' : 'signedOut');
    }
    if (ownerDevice && row.branch_id !== null) {
      throw new ApiError('ownerDeviceOnly');
    }
    return work({
      trx,
      businessId,
      key: keyring.unwrap(row.wrapped_key, businessId),
      business: row,
      device: {id: deviceId, branchId: row.branch_id, generation: row.generation, lastSyncedAt: row.last_synced_at},
    });
  });
}
