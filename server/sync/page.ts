import {sql} from 'kysely';
import {asSeenFrom, hasPrivatePart} from '@core/sync';
import type {Visit} from '../auth/visit';
import type {Tables} from '../db/tables';
import type {Limits} from '../limits';
import {cursorOf} from './cursor';

export interface Page {
  /** The reply's `changes` and `history`. They stay text, since parsing them would cost more than sending them. */
  versions: Buffer;
  isEmpty: boolean;
  stamp: number;
  more: boolean;
  remaining?: number;
  epoch: string;
}

type Row = Pick<Tables['versions'], 'id' | 'type' | 'current' | 'stamp' | 'body'>;

/** Versions up to the business's stamp are all committed, because that stamp was written with them. */
const visibleAfter = ({businessId, business, device: {branchId}}: Visit, after: number) => sql`
  from versions where business_id = ${businessId} and stamp > ${after} and stamp <= ${business.stamp}
  ${branchId === null ? sql`` : sql`and (branches = '{}' or ${branchId} = any(branches))`}`;

async function fetchRows(visit: Visit, after: number, {pageVersions, pageBytes}: Limits) {
  // An action's versions share a stamp, so ties and window peers keep it whole.
  // Not prepared: a plan made without the cursor may sort all that is left for each page.
  const {rows} = await sql<Row>`
    select id, type, current, stamp, body from (
      select *, sum(octet_length(body)) over (order by stamp range between unbounded preceding and 1 preceding) as before
      from (select * ${visibleAfter(visit, after)} order by stamp fetch first ${sql.lit(pageVersions)} rows with ties) page
    ) sized
    where coalesce(before, 0) < ${pageBytes} order by stamp, position`.execute(visit.trx);
  return rows;
}

async function countAfter(visit: Visit, after: number) {
  const {rows} = await sql<{count: number}>`select count(*) ${visibleAfter(visit, after)}`.execute(visit.trx);
  return rows[0]?.count;
}

const COMMA = Buffer.from(',');
const member = (name: string, items: Buffer[]) => [
  Buffer.from(`"${name}":[`),
  ...items.flatMap((json, place) => (place === 0 ? [json] : [COMMA, json])),
  Buffer.from('],'),
];

export async function readPage(visit: Visit, after: number, limits: Limits): Promise<Page> {
  const {business, device, key} = visit;
  const rows = after < business.stamp ? await fetchRows(visit, after, limits) : [];
  const changes: Buffer[] = [];
  const history: Buffer[] = [];
  let bytes = 0;
  for (const {id, type, current, body} of rows) {
    let json = key.open(body, id);
    if (hasPrivatePart(type)) {
      json = Buffer.from(JSON.stringify(asSeenFrom(device.branchId, JSON.parse(json.toString()), current)));
    }
    (current ? changes : history).push(json);
    bytes += body.length;
  }
  const isFull = rows.length >= limits.pageVersions || bytes >= limits.pageBytes;
  const stamp = (isFull && rows.at(-1)?.stamp) || business.stamp;
  const more = stamp < business.stamp;
  const remaining = more && after === 0 ? await countAfter(visit, stamp) : undefined;
  const versions = Buffer.concat([...member('changes', changes), ...member('history', history)]);
  return {versions, isEmpty: rows.length === 0, stamp, more, remaining, epoch: business.epoch};
}

/** The body of a `pullReply`. */
export function pageJson({versions, stamp, more, remaining, epoch}: Page, now: number) {
  const rest = JSON.stringify({
    since: cursorOf(stamp),
    more,
    remaining,
    epoch,
    serverTime: new Date(now).toISOString(),
  });
  return Buffer.concat([Buffer.from('{'), versions, Buffer.from(rest.slice(1))]);
}
