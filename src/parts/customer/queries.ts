import {sql, type Expression} from 'kysely';
import {
  anyOf,
  selectMatchingCustomers,
  storeQuery,
  toRecord,
  type Db,
  type LoanRow,
  type Page,
  type VersionRow,
} from '@/store';

const SHOWN = ['id', 'number', 'principal', 'standing', 'dueDate', 'needsUpdate', 'firstItem'] as const;
type OpenLoan = Pick<LoanRow, (typeof SHOWN)[number]>;

/** A long list gives each customer a few loans. Once a search has narrowed it, any loan is one tap away. */
const loansShownAmong = (customers: number) => (customers > 3 ? 3 : 20);

/** In one statement, since a search waits for it at each letter. `ids` is a subquery whose column is named `value`. */
async function readCards(db: Db, ids: Expression<unknown>, branchIds: string[]) {
  const theirLoans = sql`from loans where customerId = chosen.value and branchId in ${anyOf(branchIds)}`;
  const shown = sql.raw(SHOWN.map(column => `'${column}', ${column}`).join());
  const {rows} = await sql<VersionRow & {open: string; closedCount: number}>`select records.*,
      (select json_group_array(json_object(${shown}) order by dueDate)
        ${theirLoans} and standing in ('open', 'paid')) as open,
      (select count(*) ${theirLoans} and standing not in ('open', 'paid', 'void')) as closedCount
    from ${ids} as chosen cross join records where records.id = chosen.value and deleted = 0`.execute(db);
  return rows.map(row => ({
    id: row.id,
    fields: toRecord<'customer'>(row).fields,
    open: JSON.parse(row.open) as OpenLoan[],
    closedCount: row.closedCount,
    loansShown: loansShownAmong(rows.length),
  }));
}

/** Customers as a list shows them: each with their loans in these branches, soonest due first. */
export const cardsOf = (db: Db, ids: string[], branchIds: string[]) => readCards(db, anyOf(ids), branchIds);

export const customerCards = storeQuery(
  'customerCards',
  ['customers', 'loans'],
  (db: Db, typed: string, branchIds: string[], page: Page) =>
    readCards(db, selectMatchingCustomers(db, typed, page).select('id as value'), branchIds),
);

export type CustomerCard = Awaited<ReturnType<typeof customerCards>>[number];
