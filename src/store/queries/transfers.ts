import {sql} from 'kysely';
import type {ShopRecord} from '@core/records';
import {anyOf} from '../bulk';
import {storeQuery, type Page} from '../query';
import type {Db, VersionRow} from '../tables';
import {toRecord} from '../versions';
import {fieldOf} from './records';

export interface Transfer {
  sent: ShopRecord<'transfer'>;
  /** The acceptance that counts, by either branch. Null while the cash is in transit. */
  taken: ShopRecord<'transferAcceptance'> | null;
}

const READS = ['transfer', 'transferAcceptance'] as const;

const acceptances = (db: Db) => db.selectFrom('records').where('type', '=', sql.lit('transferAcceptance'));

/** Of each transfer's acceptances, the one that was booked. */
export async function acceptancesOf(db: Db, transferIds: string[]) {
  const rows = await acceptances(db)
    .selectAll()
    .where(fieldOf('targetId'), 'in', anyOf(transferIds))
    .where(sql<boolean>`exists (select 1 from movements where sourceId = records.id)`)
    .execute();
  return rows.map(row => toRecord<'transferAcceptance'>(row));
}

const transfersAt = (db: Db, branchId: string, settled: boolean) =>
  db
    .selectFrom('records')
    .selectAll()
    .where('type', '=', 'transfer')
    .where(is => is.or([is(fieldOf('branchId'), '=', branchId), is(fieldOf('toBranchId'), '=', branchId)]))
    .where(sql`+id`, settled ? 'in' : 'not in', acceptances(db).select(fieldOf('targetId').as('id')))
    .orderBy('updatedAt', 'desc');

async function withOutcomes(db: Db, rows: VersionRow[]): Promise<Transfer[]> {
  const ids = rows.map(row => row.id);
  const taken = new Map((await acceptancesOf(db, ids)).map(record => [record.fields.targetId, record]));
  return rows.map(row => ({sent: toRecord<'transfer'>(row), taken: taken.get(row.id) ?? null}));
}

/** Cash on its way to or from a branch, newest first. */
export const transfersInTransit = storeQuery('transfersInTransit', READS, async (db: Db, branchId: string) =>
  withOutcomes(db, await transfersAt(db, branchId, false).execute()),
);

export const settledTransfers = storeQuery(
  'settledTransfers',
  READS,
  async (db: Db, branchId: string, {limit, offset}: Page) =>
    withOutcomes(db, await transfersAt(db, branchId, true).limit(limit).offset(offset).execute()),
);
