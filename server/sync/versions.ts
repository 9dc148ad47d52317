// Moves versions between the encrypted table and a shelf.
import {sql} from 'kysely';
import {withDefaults} from '@core/records';
import {Shelf, type KnownChange, type Version, type Wanted} from '@core/sync';
import type {DataKey} from '../crypto';
import {prepared, unawaited} from '../db/statements';
import type {Db, Tables} from '../db/tables';

/** One business's records, opened inside a transaction. */
export interface Books {
  trx: Db;
  businessId: string;
  key: DataKey;
}

type Row = Pick<Tables['versions'], 'id' | 'action_id' | 'type' | 'current' | 'branches' | 'body'>;

const LOOKUP_BYTES = 16;
const hashOf = (key: DataKey, lookup: string) => key.hash(lookup).subarray(0, LOOKUP_BYTES);

async function fetchRows({trx, businessId, key}: Books, {ids, lookups}: Wanted) {
  const columns = sql.raw('id, action_id, type, current, branches, body, stamp');
  // `offset 0` makes it one index probe for each id, whatever the planner believes about the business's size.
  const {rows} = await sql<Row>`${prepared}
    select found.* from unnest(${ids}::uuid[]) as wanted,
      lateral (select ${columns} from versions where business_id = ${businessId} and id = wanted offset 0) found
    union all
    select found.* from unnest(${lookups.map(lookup => hashOf(key, lookup))}::bytea[]) as wanted,
      lateral (select ${columns} from versions where current and lookup = wanted offset 0) found
    order by stamp`.execute(trx);
  return rows;
}

/** Loads what `wanted` lists, and asks it again until it lists nothing new. */
export async function loadShelf(books: Books, wanted: (shelf: Shelf) => Wanted) {
  const shelf = new Shelf();
  const seen = new Set<string>();
  const isNew = (name: string) => !seen.has(name) && Boolean(seen.add(name));
  for (;;) {
    const {ids, lookups} = wanted(shelf);
    const missing = {ids: ids.filter(isNew), lookups: lookups.filter(isNew)};
    const rows = missing.ids.length + missing.lookups.length > 0 ? await fetchRows(books, missing) : [];
    if (rows.length === 0) {
      return shelf;
    }
    // The settings go first, since they say how to read a customer's phone number.
    rows.sort((one, other) => Number(other.type === 'business') - Number(one.type === 'business'));
    for (const {id, current, branches, body} of rows.filter(row => isNew(row.id + row.action_id))) {
      const change: KnownChange = JSON.parse(books.key.open(body, id).toString());
      change.fields = withDefaults(change);
      shelf.hold({change, current, branches, lookup: current ? shelf.lookupOf(change) : null});
    }
  }
}

/** PostgreSQL stores one lot while the next is being sealed. */
const VERSIONS_AT_ONCE = 200;

/**
 * Writes versions and the shelf's counters, and gives the last stamp. The caller holds the business's row, and each action
 * is stamped after that row's last stamp, so nothing can commit behind a cursor, even if the clock is set back.
 */
export async function storeVersions(
  {trx, businessId, key}: Books,
  shelf: Shelf,
  written: readonly Version[],
  {after, now}: {after: number; now: number},
) {
  const first = Math.max(after + 1, Math.floor(now * 1000));
  const actionIds = [...new Set(written.map(({change}) => change.actionId))];
  const stamps = new Map(actionIds.map((actionId, place) => [actionId, first + place]));
  const last = first + actionIds.length - 1;
  const replaced = written.flatMap(({change: {id}, current}) => (current && shelf.versionsOf(id).length > 1 ? id : []));
  if (replaced.length > 0) {
    await sql`
      update versions set current = false, lookup = null
      where business_id = ${businessId} and id = any(${replaced}::uuid[]) and current ${unawaited}`.execute(trx);
  }
  for (let at = 0; at < written.length; at += VERSIONS_AT_ONCE) {
    // The bodies travel as one run of bytes, which PostgreSQL need not parse or decode.
    const bodies: Buffer[] = [];
    let end = 1;
    const rows = written.slice(at, at + VERSIONS_AT_ONCE).map(({change, current, branches, lookup}, place) => {
      const body = key.seal(Buffer.from(JSON.stringify(change)), change.id);
      bodies.push(body);
      end += body.length;
      return {
        id: change.id,
        action_id: change.actionId,
        stamp: stamps.get(change.actionId),
        position: at + place,
        type: change.type,
        current,
        branches,
        lookup: lookup && hashOf(key, lookup).toString('base64'),
        start: end - body.length,
        size: body.length,
      };
    });
    await sql`${prepared}
      with stamped as (
        update businesses set stamp = ${last}, counters = ${JSON.stringify(shelf.counters)} where id = ${businessId}
      )
      insert into versions (business_id, id, action_id, stamp, position, type, current, branches, lookup, body)
      select ${businessId}::uuid, id, action_id, stamp, position, type, current, branches,
        decode(lookup, 'base64'), substr(${Buffer.concat(bodies)}::bytea, start, size)
      from json_to_recordset(${JSON.stringify(rows)}) as sent (
        id uuid, action_id uuid, stamp bigint, position integer, type text, current boolean, branches uuid[],
        lookup text, start integer, size integer
      )
      on conflict (business_id, id, action_id) do update
      set stamp = excluded.stamp, position = excluded.position, body = excluded.body ${unawaited}`.execute(trx);
  }
  return last;
}
