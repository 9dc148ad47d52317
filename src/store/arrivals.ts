// A first download is only appended while it lasts. Indexing and replaying wait until all of it is there.
import {sql} from 'kysely';
import type {OnProgress} from '@core/pause';
import {recordRules, type RecordType} from '@core/records';
import {rebuildDerived} from './derive/rebuild';
import {withoutIndexes} from './indexes';
import type {Tx} from './tables';
import {rowFromJson} from './versions';

/** Takes a pull's reply as it came, and gives the count of its versions. */
export async function keepArrivals(tx: Tx, reply: string) {
  await sql`insert into arrivals select ${rowFromJson} from (
    select version.value from jsonb_each(${reply}) list, jsonb_each(list.value) version
    where list.key in ('changes', 'history'))`.execute(tx);
  const {rows} = await sql<{count: number}>`select changes() as count`.execute(tx);
  return rows[0]?.count ?? 0;
}

/** `isNewer`, for the versions of one record. */
const NEWEST = `rowid in (select rowid from (
  select rowid, row_number() over (partition by id order by updatedAt desc, actionId desc) as age from history
) where age = 1)`;

// Every record with several versions goes through `history`, where the copy that came last replaces any other.
const MERGE = [
  'replace into history select * from records',
  'delete from records',
  `replace into history select * from arrivals
    where id in (select id from history union all select id from arrivals group by id having count(*) > 1)
    order by rowid`,
  'delete from arrivals where id in (select id from history)',
  `insert into arrivals select * from history where ${NEWEST}`,
  `delete from history where ${NEWEST}`,
];

// Renaming spares writing every record a second time.
const SWAP = [
  'alter table records rename to emptied',
  'alter table arrivals rename to records',
  'alter table emptied rename to arrivals',
];

/** Leaves the store as if `writeRecords` had been given each arrival. */
export async function admitArrivals(tx: Tx, onProgress?: OnProgress) {
  await withoutIndexes(tx, ['records'], async () => {
    for (const statement of [...MERGE, ...SWAP]) {
      await sql.raw(statement).execute(tx);
    }
  });
  await rebuildDerived(tx, onProgress);
  Object.keys(recordRules).forEach(type => tx.announce(type as RecordType));
}
