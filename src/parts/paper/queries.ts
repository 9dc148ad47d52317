import {sql} from 'kysely';
import type {ShopRecord} from '@core/records';
import {
  fieldOf,
  filesOf,
  findCustomer,
  groupBy,
  storeQuery,
  toRecord,
  type Db,
  type LoanFile,
  type VersionRow,
} from '@/store';

/** The loans that one action touched, and whose they are. */
export interface Dealing {
  actionId: string;
  branchId: string;
  files: LoanFile[];
  customer: ShopRecord<'customer'> | null;
}

/** In one statement, since a customer is waiting for the receipt. */
async function touchedBy(db: Db, actionId: string) {
  const {rows} = await sql<VersionRow>`with touched as (select loanId from records where actionId = ${actionId})
    select * from records where loanId in touched
    union all select * from records
      where id in (select customerId from loans where id in touched) and deleted = 0`.execute(db);
  const recordsIn = (some: VersionRow[]) => some.map(row => toRecord(row));
  const ofLoans = groupBy(
    rows.filter(row => row.loanId !== null),
    row => row.loanId ?? '',
  );
  return {
    files: await filesOf(db, [...ofLoans.values()].map(recordsIn)),
    customers: rows.filter(row => row.type === 'customer').map(row => toRecord<'customer'>(row)),
  };
}

const hasPaper = ({type, fields}: ShopRecord) => type === 'loan' || 'receiptNo' in fields;
const ageOf = ({loan}: LoanFile) => loan.fields.startDate + loan.updatedAt;

async function readDealing(db: Db, actionId: string, branchIds: string[]): Promise<Dealing | null> {
  const touched = await touchedBy(db, actionId);
  const writtenIn = (file: LoanFile) => file.records.filter(one => one.actionId === actionId && !one.deleted);

  // A void has no paper of its own: it leads to what it undid.
  const written = touched.files.flatMap(writtenIn);
  if (written.every(record => record.type === 'void')) {
    const target = touched.files.flatMap(file => file.records).find(({id}) => id === written[0]?.fields.targetId);
    return target && target.type !== 'void' ? readDealing(db, target.actionId, branchIds) : null;
  }

  const files = touched.files
    .filter(file => writtenIn(file).some(hasPaper) && branchIds.includes(file.loan.fields.branchId))
    .sort((a, b) => (ageOf(a) < ageOf(b) ? -1 : 1));
  if (!files[0]) {
    return null;
  }
  const {branchId, customerId} = files[0].loan.fields;
  const customer = touched.customers.find(({id}) => id === customerId) ?? (await findCustomer(db, customerId));
  return {actionId, branchId, files, customer};
}

export const dealingOf = storeQuery('dealingOf', ['loans', 'customers'], readDealing);

/** How often this action's paper has left a phone. */
export const copiesOf = storeQuery('copiesOf', ['incident'], async (db: Db, actionId: string) => {
  const copies = await db
    .selectFrom('records')
    .select('id')
    .where('type', '=', sql.lit('incident'))
    .where(fieldOf('subjectId'), '=', actionId)
    .where(fieldOf('kind'), '=', 'printed')
    .execute();
  return copies.length;
});
