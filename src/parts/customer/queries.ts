import {sql} from 'kysely';
import {anyOf, findRecords, groupBy, searchCustomers, storeQuery, type Db, type Page} from '@/store';

/** The index lacks these columns, so only an open loan's row is read for them. */
const ifOpen = <Column extends 'id' | 'firstItem'>(column: Column) =>
  sql<string>`iif(standing in ('open', 'paid'), ${sql.ref(column)}, '')`.as(column);

/** Customers as a list shows them: each with their loans in these branches, soonest due first. */
export async function cardsOf(db: Db, ids: string[], branchIds: string[]) {
  const [customers, loans] = await Promise.all([
    findRecords(db, 'customer', ids),
    db
      .selectFrom('loans')
      .select(['customerId', 'branchId', 'number', 'principal', 'standing', 'dueDate', 'needsUpdate'])
      .select([ifOpen('id'), ifOpen('firstItem')])
      .where('customerId', 'in', anyOf(ids))
      .orderBy('dueDate')
      .execute(),
  ]);
  const records = new Map(customers.map(record => [record.id, record.fields]));
  const visible = loans.filter(loan => loan.standing !== 'void' && branchIds.includes(loan.branchId));
  const byCustomer = groupBy(visible, loan => loan.customerId);
  return ids.flatMap(id => {
    const fields = records.get(id);
    const own = byCustomer.get(id) ?? [];
    const open = own.filter(({standing}) => standing === 'open' || standing === 'paid');
    return fields ? [{id, fields, open, closedCount: own.length - open.length}] : [];
  });
}

export const customerCards = storeQuery(
  'customerCards',
  ['customers', 'loans'],
  async (db: Db, typed: string, branchIds: string[], page: Page) => {
    const ids = (await searchCustomers(db, typed, page)).map(row => row.id);
    return ids.length > 0 ? cardsOf(db, ids, branchIds) : [];
  },
);

export type CustomerCard = Awaited<ReturnType<typeof customerCards>>[number];
