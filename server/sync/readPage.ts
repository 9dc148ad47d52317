import {sql} from 'kysely';
import {asSeenFrom, hasPrivatePart} from '@core/sync';
import type {Visit} from '../auth/visit';
import type {Tables} from '../db/tables';
import type {Limits} from '../limits';
import {listsOf, type Page} from './page';

/** Two stamps. */
export interface Span {
  after: number;
  until: number;
}

type Row = Pick<Tables['versions'], 'id' | 'type' | 'current' | 'stamp' | 'body'>;

const visibleIn = ({businessId, device: {branchId}}: Visit, {after, until}: Span) => sql`
  from versions where business_id = ${businessId} and stamp > ${after} and stamp <= ${until}
  ${branchId === null ? sql`` : sql`and (branches = '{}' or ${branchId} = any(branches))`}`;

async function fetchRows(visit: Visit, span: Span, {pageVersions, pageBytes}: Limits) {
  // An action's versions share a stamp, so ties and window peers keep it whole.
  // Not prepared: a plan made without the cursor may sort all that is left for each page.
  const {rows} = await sql<Row>`
    select id, type, current, stamp, body from (
      select *, sum(octet_length(body)) over (order by stamp range between unbounded preceding and 1 preceding) as before
      from (select * ${visibleIn(visit, span)} order by stamp fetch first ${sql.lit(pageVersions)} rows with ties) page
    ) sized
    where coalesce(before, 0) < ${pageBytes} order by stamp, position`.execute(visit.trx);
  return rows;
}

async function survey(visit: Visit, span: Span, {pageVersions}: Limits) {
  const {rows} = await sql<Pick<Page, 'remaining' | 'stops'>>`
    select count(*) as remaining,
      coalesce(json_agg(distinct stamp order by stamp) filter (where place % ${pageVersions} = 0), '[]') as stops
    from (select stamp, row_number() over (order by stamp) as place ${visibleIn(visit, span)}) rest`.execute(visit.trx);
  return rows[0];
}

export async function readPage(visit: Visit, {after, until: asked}: Span, limits: Limits): Promise<Page> {
  const {business, device, key} = visit;
  // Versions up to the business's stamp are all committed, because that stamp was written with them.
  const until = Math.min(Math.max(asked, after), business.stamp);
  const rows = after < until ? await fetchRows(visit, {after, until}, limits) : [];
  const versions = rows.map(({id, type, current, body}) => {
    const json = key.open(body, id);
    return hasPrivatePart(type)
      ? {current, json: Buffer.from(JSON.stringify(asSeenFrom(device.branchId, JSON.parse(json.toString()), current)))}
      : {current, json};
  });
  const bytes = rows.reduce((total, {body}) => total + body.length, 0);
  const isFull = rows.length >= limits.pageVersions || bytes >= limits.pageBytes;
  const stamp = (isFull && rows.at(-1)?.stamp) || until;
  const more = stamp < business.stamp;
  const ahead = more && after === 0 ? await survey(visit, {after: stamp, until: business.stamp}, limits) : null;
  return {...listsOf(versions), ...ahead, stamp, more, epoch: business.epoch};
}

/** Whether a device at this cursor has nothing to pull. */
export async function isLevel(visit: Visit, after: number) {
  const until = visit.business.stamp;
  return after < until
    ? (await sql`select ${visibleIn(visit, {after, until})} limit 1`.execute(visit.trx)).rows.length === 0
    : after === until;
}
