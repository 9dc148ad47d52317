import {afterRestore} from '../../server/maintenance';
import {query} from './postgres';

/** A quick backup of the server's records. The function that it gives restores them, and takes the operator's step. */
export async function snapshotRecords(databaseUrl: string) {
  const run = (statements: string) => query(databaseUrl, `set pledgewell.maintenance = 'on'; ${statements}`);
  await run(`drop schema if exists backup cascade; create schema backup;
    create table backup.versions as table versions; create table backup.businesses as table businesses`);
  return async () => {
    await run(`delete from versions; insert into versions table backup.versions;
      update businesses set stamp = old.stamp, counters = old.counters
      from backup.businesses old where old.id = businesses.id`);
    await afterRestore(databaseUrl);
  };
}
