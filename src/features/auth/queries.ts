import {sql} from 'kysely';
import {isRecordType} from '@core/records';
import {storeQuery, type Db} from '@/store';

/** Whether a newer release has written something that this one leaves out of its figures. */
export const holdsNewerRecords = storeQuery('holdsNewerRecords', ['records'], async (db: Db) => {
  // Steps through the index from one type to the next, where `distinct` would read every record.
  const {rows} = await sql<{type: string; unreadableLoans: number}>`with recursive held(type) as (
      select min(type) from records
      union all select (select min(type) from records where type > held.type) from held where type is not null)
    select type, exists (select 1 from loans where needsUpdate = 1) as unreadableLoans
    from held where type is not null`.execute(db);
  return rows.some(({type, unreadableLoans}) => unreadableLoans === 1 || !isRecordType(type));
});
