// An imported record's id follows from what it is, so every phone that reads the same register writes the same records.
import {strToU8} from 'fflate';
import {sql} from 'kysely';
import type {Day} from '@core/dates';
import {inGroupsOf} from '@/lib/inGroups';
import {anyOf} from '@/store';
import type {Shop} from '@/sync';

const LOOKED_UP_AT_ONCE = 1000;

export interface Seed {
  key: string;
  /** Leads the id, so that loans written in date order land side by side in every index. */
  day?: Day;
}

export async function idFrom({services, identity}: Shop, {key, day = ''}: Seed, attempt = 0) {
  const hex =
    day.replace(/-/g, '') + (await services.crypto.digest(strToU8(`${identity.businessId}|${attempt}|${key}`)));
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{8}).*/, '$1-$2-$3-$4-$5') + '0000';
}

/** The id of something that belongs to such a record. Parts count from 1. */
export const idOfPart = (id: string, part: number) => id.slice(0, -4) + part.toString(16).padStart(4, '0');

/** Each key's id, and whether the shop has that record now. One that was undone or deleted comes again under a new id. */
export async function settleIds(shop: Shop, table: 'loans' | 'customers', seeds: readonly Seed[]) {
  const settled = new Map<string, {id: string; isHere: boolean}>();
  for (let unsettled of inGroupsOf(LOOKED_UP_AT_ONCE, seeds)) {
    for (let attempt = 0; unsettled.length > 0; attempt++) {
      const tried = await Promise.all(unsettled.map(async seed => ({seed, id: await idFrom(shop, seed, attempt)})));
      const rows = await shop.store.db
        .selectFrom('records')
        .select(['id', sql<0 | 1>`id in (select id from ${sql.table(table)})`.as('isShown')])
        .where('records.id', 'in', anyOf(tried.map(({id}) => id)))
        .execute();
      const shown = new Map(rows.map(({id, isShown}) => [id, isShown === 1]));
      tried.forEach(({seed, id}) => settled.set(seed.key, {id, isHere: shown.get(id) ?? false}));
      unsettled = tried.filter(({id}) => shown.get(id) === false).map(({seed}) => seed);
    }
  }
  return settled;
}
