import {sql} from 'kysely';
import type {Visit} from '../auth/visit';
import {MINUTE_MS} from '../limits';

/** Kept to the minute, so that most pulls write nothing, and never worth waiting for a lock. */
export async function noteSynced(visits: readonly Visit[], now: number) {
  const due = visits.filter(({device}) => Math.abs(now - (device.lastSyncedAt?.getTime() ?? 0)) >= MINUTE_MS);
  if (due[0]) {
    const ids = due.map(({device}) => device.id);
    await sql`
      update devices set last_synced_at = ${new Date(now)}
      where id in (select id from devices where id = any(${ids}) for no key update skip locked)`.execute(due[0].trx);
  }
}
