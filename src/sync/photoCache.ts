// Photos live in the database, so that its encryption covers them.
import {sql} from 'kysely';
import type {Db} from '@/store';
import type {Photo} from './types';

export const PHOTO_CACHE_BYTES = 500 * 1024 * 1024;
const LOANS_FETCHED_AHEAD = 200;

/** Keeps a photo, and makes room by dropping those longest unseen. One that the server lacks is never dropped. */
export async function keepPhoto(tx: Db, key: string, {bytes, mimeType}: Photo, uploaded: 0 | 1, usedAt: number) {
  const row = {key, bytes, mimeType, size: bytes.length, uploaded, usedAt: Math.round(usedAt)};
  await tx.insertInto('photos').orIgnore().values(row).execute();
  await sql`delete from photos where rowid in (select id from (
    select rowid as id, sum(size) over (order by usedAt desc rows unbounded preceding) as filled
    from photos where uploaded = 1) where filled > ${PHOTO_CACHE_BYTES})`.execute(tx);
}

/** The item photos of a branch's newest open loans that this phone lacks. */
export async function photosWantedAhead(db: Db, branchId: string) {
  const {rows} = await sql<{wanted: string}>`select fields ->> 'photoKey' as wanted
    from (select id from loans indexed by loansByStart where branchId = ${branchId} and closedOn is null
      order by startDate desc, madeAt desc limit ${LOANS_FETCHED_AHEAD}) as newest
    cross join records indexed by recordsByLoan on records.loanId = newest.id
    where type = 'item' and wanted is not null and wanted not in (select key from photos)`.execute(db);
  return rows.map(row => row.wanted);
}
