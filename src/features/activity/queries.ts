// The log is not stored apart: it is every version of every record, read newest first.
import {sql, type RawBuilder} from 'kysely';
import {isNewer, isRecordType, ruleOf, type Change, type RecordType} from '@core/records';
import {
  anyOf,
  fieldOf,
  groupBy,
  outlining,
  storeQuery,
  toRecord,
  type Db,
  type Outline,
  type Page,
  type VersionRow,
} from '@/store';

const TOPICS = {
  corrections: ['void', 'waiver', 'refund', 'holdLift'],
  cash: ['ledgerEntry', 'dayClose', 'transfer', 'transferAcceptance'],
  customers: ['customer'],
  shop: ['business', 'branch', 'staff', 'scheme', 'metalRate', 'importBatch'],
  access: ['incident'],
} satisfies Record<string, RecordType[]>;

interface Scope {
  /** A loan's or a customer's log stays within these. */
  branchIds: string[];
  loanId?: string;
  customerId?: string;
  staffId?: string;
  topic?: keyof typeof TOPICS;
}

/** One version of a record, between its neighbours in time. */
export interface Step {
  version: Change;
  before?: Change;
  after?: Change;
  /** The record that it is about: what a void undoes, whose ID was revealed, which receipt was printed. */
  about?: Change;
}

export interface LoggedAction extends Outline {
  main: Step;
  steps: Step[];
}

type Condition = RawBuilder<unknown>;
type Source = [table: 'records' | 'history', where: Condition];

const inBoth = (where: Condition): Source[] => [
  ['records', where],
  ['history', where],
];

function shopSources({staffId, topic}: Scope): Source[] {
  const byPerson = staffId ? sql`staffId = ${staffId}` : sql`true`;
  if (!topic) {
    return inBoth(byPerson);
  }
  // A source for each type, so that each is read from its index already in order.
  return [
    ...TOPICS[topic].map((type): Source => ['records', sql`type = ${type} and ${byPerson}`]),
    ['history', sql`type in ${anyOf(TOPICS[topic])} and ${byPerson}`],
  ];
}

async function subjectSources(db: Db, {loanId, customerId, branchIds}: Scope): Promise<Source[]> {
  const merged = await db
    .selectFrom('customers')
    .select('id')
    .where('mergedInto', 'is not', null)
    .where('holderId', '=', customerId ?? '')
    .execute();
  const customers = anyOf(customerId ? [customerId, ...merged.map(({id}) => id)] : []);
  const found = await db
    .selectFrom('loans')
    .select(['id', 'branchId'])
    .where(is => (loanId ? is('id', '=', loanId) : is('customerId', 'in', customers)))
    .execute();
  const loans = anyOf(found.filter(loan => branchIds.includes(loan.branchId)).map(({id}) => id));
  const incidentsOn = (subjects: Condition) =>
    sql`id in (select id from records indexed by incidentsBySubject
      where type = 'incident' and ${fieldOf('subjectId')} in ${subjects} and ${fieldOf('branchId')} in ${anyOf(branchIds)})`;
  return [
    ...inBoth(sql`id in ${customers}`),
    ['records', sql`loanId in ${loans}`],
    ['history', sql`id in (select id from records where loanId in ${loans})`],
    ['records', incidentsOn(customers)],
    // The plus drops the column's affinity, which would keep the index from being searched.
    ['records', incidentsOn(sql`(select +actionId from records where loanId in ${loans})`)],
  ];
}

const unionOf = (sources: Source[], columns: Condition, also: Condition = sql`true`) =>
  sql.join(
    sources.map(([table, where]) => sql`select ${columns} from ${sql.table(table)} where ${where} and ${also}`),
    sql` union all `,
  );

/** The inner limit makes SQLite keep the order, so it merges the sources and stops once the page is full. */
async function actionsOnPage(db: Db, sources: Source[], {limit, offset}: Page) {
  const {rows} = await sql<{actionId: string}>`select distinct actionId
    from (${unionOf(sources, sql`actionId, updatedAt`)} order by updatedAt desc limit -1)
    limit ${limit} offset ${offset}`.execute(db);
  return rows.map(row => row.actionId);
}

const read = (row: VersionRow): Change => toRecord(row);

async function versionsIn(db: Db, sources: Source[], also?: Condition) {
  return (await sql<VersionRow>`${unionOf(sources, sql`*`, also)}`.execute(db)).rows.map(read);
}

const pointerOf = ({fields}: Change) =>
  String(fields.targetId ?? fields.itemId ?? fields.subjectId ?? fields.mergedInto ?? '');

/** A pointer names a record, or the action that a receipt belongs to. */
async function pointedAt(db: Db, versions: Change[]) {
  const pointers = anyOf(versions.map(pointerOf));
  const found = await versionsIn(db, [
    ['records', sql`id in ${pointers}`],
    ['records', sql`actionId in ${pointers} and ${fieldOf('provisionalNo')} is not null`],
  ]);
  return new Map([
    ...found.map(record => [record.actionId, record] as const),
    ...found.map(record => [record.id, record] as const),
  ]);
}

async function stepsOf(db: Db, versions: Change[]) {
  const editable = versions.filter(({type}) => isRecordType(type) && ruleOf(type).editable);
  const all = await versionsIn(db, inBoth(sql`id in ${anyOf(editable.map(({id}) => id))}`));
  const lives = groupBy(
    all.sort((one, other) => (isNewer(one, other) ? 1 : -1)),
    ({id}) => id,
  );
  const pointed = await pointedAt(db, versions);
  return versions.map((version): Step => {
    const life = lives.get(version.id) ?? [];
    const at = life.findIndex(({actionId}) => actionId === version.actionId);
    return {version, before: life[at - 1], after: life[at + 1], about: pointed.get(pointerOf(version))};
  });
}

/** One entry for each action, newest first. Of an action on several loans, a loan's log holds only its own part. */
export const activityLog = storeQuery(
  'activityLog',
  ['records', 'history'],
  async (db: Db, scope: Scope, page: Page) => {
    const ofSubject = scope.loanId || scope.customerId ? await subjectSources(db, scope) : null;
    const actionIds = await actionsOnPage(db, ofSubject ?? shopSources(scope), page);
    const versions = await versionsIn(db, ofSubject ?? inBoth(sql`true`), sql`actionId in ${anyOf(actionIds)}`);
    const byAction = groupBy(await stepsOf(db, versions), step => step.version.actionId);
    const outline = await outlining(db, versions);

    return actionIds.flatMap((actionId): LoggedAction[] => {
      const [first, ...rest] = byAction.get(actionId) ?? [];
      if (!first) {
        return [];
      }
      const outlined = outline([first.version, ...rest.map(step => step.version)]);
      const main = rest.find(step => step.version.id === outlined.id) ?? first;
      return [{...outlined, main, steps: [main, ...[first, ...rest].filter(step => step !== main)]}];
    });
  },
);
