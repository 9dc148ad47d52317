// What phones that could not see each other have left for a person to settle.
import {sql} from 'kysely';
import type {Anomaly} from '@core/loans';
import type {Change, Flag} from '@core/records';
import {anyOf} from '../bulk';
import {storeQuery, type Page} from '../query';
import type {Db, VersionRow} from '../tables';
import {toChange} from '../versions';
import {outlining, type Outline} from './outlines';

export interface AttentionReader {
  branchIds: string[];
  /** Others see only what they can settle themselves: refusals, overpayments and duplicates. */
  oversees: boolean;
}

type Particulars =
  | {kind: 'refused'; code: string; reason: string}
  | {kind: 'anomaly'; anomaly: Anomaly}
  | {kind: 'duplicate'; phone: string; otherId: string; otherName: string}
  | {kind: 'flagged'; flags: Flag[]}
  | {kind: 'secondAcceptance'}
  | {kind: 'clockWrong'; errorMs: number};

/** `subjectId` is what an acknowledgement names. */
export type Concern = Particulars & {subjectId: string; branchId: string | null; about: Outline};

const READS = ['outbox', 'records'] as const;
const branchOfRecord = sql`coalesce((select branchId from loans where loans.id = r.loanId), r.fields ->> 'branchId')`;
const seen = sql`select fields ->> 'subjectId' from records where type = 'acknowledgement'`;

const concerns = ({branchIds, oversees}: AttentionReader) => sql`
  select * from (
    select 0 as rank, 0 as forOwner, o.actionId as subjectId, r.id as recordId, ${branchOfRecord} as branchId,
      json_object('kind', 'refused', 'code', refusalCode, 'reason', refusalReason) as particulars
    from outbox o indexed by refusedActions cross join records r on r.id = o.changes ->> '$[0].id'
    where refusalCode is not null
  union all
    select 1, a.value ->> 'kind' != 'overpaid', a.value ->> 'recordId', a.value ->> 'recordId', branchId,
      json_object('kind', 'anomaly', 'anomaly', json(a.value))
    from loans indexed by irregularLoans, json_each(state, '$.anomalies') a where irregular = 1 and not needsUpdate
  union all
    select 2, 0, c.id, c.id, null,
      json_object('kind', 'duplicate', 'phone', c.phone, 'otherId', other.id, 'otherName', other.name)
    from customers c indexed by duplicateCustomers cross join customers first on first.id = c.duplicateOf
      cross join customers other on other.id = first.holderId
    where c.duplicateOf is not null and c.holderId = c.id and other.id != c.id and other.phoneKey = c.phoneKey
  union all
    select 1, 1, r.id, r.id, ${branchOfRecord}, json_object('kind', 'secondAcceptance')
    from records r where type = 'transferAcceptance' and not exists (select 1 from movements where sourceId = r.id)
  union all
    select 3, 1, actionId, min(r.id), ${branchOfRecord},
      json_object('kind', 'flagged', 'flags', json(json_group_array(distinct flag.value)))
    from records r indexed by flaggedRecords, json_each(flags) flag
    where flags is not null and r.type not in ('incident', 'acknowledgement') group by actionId
  union all
    select 3, 1, r.id, r.id, ${branchOfRecord}, json_object('kind', 'clockWrong', 'errorMs', 0 + (fields ->> 'detail'))
    from records r indexed by wrongClocks where type = 'incident' and fields ->> 'kind' = 'clockWrong'
  )
  where (branchId is null or branchId in ${anyOf(branchIds)} or (rank = 0 and ${Number(oversees)}))
    and (not forOwner or (${Number(oversees)}
      and subjectId not in (${seen})))`;

export const attentionCount = storeQuery('attentionCount', READS, async (db: Db, reader: AttentionReader) => {
  const {rows} = await sql<{total: number}>`select count(*) as total from (${concerns(reader)})`.execute(db);
  return rows[0]?.total ?? 0;
});

type ConcernRow = VersionRow & Pick<Concern, 'subjectId' | 'branchId'> & {particulars: string; changes: string | null};

/** Refusals first, then money, then duplicates, then what is only to be seen; the newest first within each. */
export const needingAttention = storeQuery(
  'needingAttention',
  READS,
  async (db: Db, reader: AttentionReader, {limit, offset}: Page): Promise<Concern[]> => {
    const {rows} = await sql<ConcernRow>`
      select records.*, subjectId, branchId, particulars,
        (select changes from outbox where rank = 0 and outbox.actionId = subjectId) as changes
      from (${concerns(reader)}) cross join records on records.id = recordId
      order by rank, updatedAt desc, subjectId, particulars limit ${limit} offset ${offset}`.execute(db);
    const actionOf = (row: ConcernRow): [Change] => (row.changes ? JSON.parse(row.changes) : [toChange(row)]);
    const outline = await outlining(db, rows.flatMap(actionOf));
    return rows.map(row => ({
      ...JSON.parse(row.particulars),
      subjectId: row.subjectId,
      branchId: row.branchId,
      about: outline(actionOf(row)),
    }));
  },
);
