// An audit in progress is one fact on this device for each packet found, so that it outlasts a restart.
import {sql, type SqlBool} from 'kysely';
import {fieldOf, findRecord, readFact, selectLoans, storeQuery, toRecord, toSummary, type Db, type Page} from '@/store';
import {IN_SAFE, loansInSafe} from '../queries';

const READS = ['facts', 'loans', 'safeAudit'] as const;

/** A stray is a packet that did not belong in this safe when it was found. */
export type Finding = 'found' | 'stray';

export const findingName = (branchId: string, loanId = '') => `safeAudit/${branchId}/${loanId}`;
export const isFindingIn = (branchId: string) =>
  sql<SqlBool>`name between ${findingName(branchId)} and ${findingName(branchId, '~')}`;
const isTicked = (branchId: string) =>
  sql<SqlBool>`exists (select 1 from facts where facts.name = ${findingName(branchId)} || loans.id)`;

export const untickedLoans = (db: Db, branchId: string) =>
  loansInSafe(db, [branchId]).where(({not}) => not(isTicked(branchId)));

export const auditProgress = storeQuery('auditProgress', READS, async (db: Db, branchId: string) => {
  const findings = db.selectFrom('facts').where(isFindingIn(branchId));
  const loanId = sql<string>`substr(name, ${findingName(branchId).length + 1})`;
  // This runs after every tick. Matching by rowid keeps it to indexes, and off the loans' wide rows.
  const ticked = findings
    .crossJoin('loans')
    .where('loans.id', '=', loanId)
    .select(sql`loans.rowid`.as('row'));
  const counts = await loansInSafe(db, [branchId])
    .select([sql<number>`count(*)`.as('expected'), sql<number>`count(*) filter (where rowid in ${ticked})`.as('found')])
    .executeTakeFirstOrThrow();
  const strayIds = findings.select(loanId.as('id')).where('value', '=', JSON.stringify('stray' satisfies Finding));
  const strays = (await selectLoans(db).where('loans.id', 'in', strayIds).orderBy('number').execute()).map(toSummary);
  // Voiding a mistaken release makes a stray belong again.
  return {...counts, strays: strays.filter(loan => !belongsIn(branchId, loan))};
});

export const belongsIn = (branchId: string, loan: {branchId: string; standing: (typeof IN_SAFE)[number]}) =>
  loan.branchId === branchId && IN_SAFE.includes(loan.standing);

export const isPacketFound = storeQuery(
  'isPacketFound',
  ['facts', 'safeAudit'],
  async (db: Db, branchId: string, loanId: string) =>
    Boolean(await readFact<Finding>(db, findingName(branchId, loanId))),
);

/** In the order in which they lie: by place, then by packet. */
export const packetsToCheck = storeQuery(
  'packetsToCheck',
  ['loans', 'customers'],
  (db: Db, branchId: string, {limit, offset}: Page) =>
    loansInSafe(db, [branchId])
      .leftJoin('customers', 'customers.id', 'loans.customerId')
      .select(['loans.id', 'number', 'packetNo', 'place', 'firstItem', 'customers.name as customerName'])
      .orderBy('place')
      .orderBy(sql`length(packetNo)`)
      .orderBy('packetNo')
      .orderBy('number')
      .limit(limit)
      .offset(offset)
      .execute(),
);

export const pastAudits = storeQuery(
  'pastAudits',
  ['safeAudit'],
  async (db: Db, branchId: string, {limit, offset}: Page) => {
    const rows = await db
      .selectFrom('records')
      .selectAll()
      .where('type', '=', 'safeAudit')
      .where(fieldOf('branchId'), '=', branchId)
      .orderBy('updatedAt', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    return rows.map(row => toRecord<'safeAudit'>(row));
  },
);

export const savedAudit = storeQuery('savedAudit', ['safeAudit'], (db: Db, auditId: string) =>
  findRecord(db, 'safeAudit', auditId),
);
