import type {Visit} from '../auth/visit';
import {MINUTE_MS} from '../limits';

/** Kept to the minute, so that most pulls write nothing. */
export async function noteSynced({trx, device}: Visit, now: number) {
  if (!device.lastSyncedAt || Math.abs(now - device.lastSyncedAt.getTime()) >= MINUTE_MS) {
    await trx
      .updateTable('devices')
      .set({last_synced_at: new Date(now)})
      .where('id', '=', device.id)
      .execute();
  }
}
