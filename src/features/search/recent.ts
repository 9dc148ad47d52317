// What each person last opened from a search. Ids are kept, not the typed text, which may be an ID number.
import type {Shift} from '@/session';
import {findCustomer, loanSummary, readFact, storeQuery, writeFact, type Db} from '@/store';

export interface Visit {
  kind: 'customer' | 'loan';
  id: string;
}

const MOST_KEPT = 6;

const factOf = (staffId: string) => `recentVisits.${staffId}`;
const visitsOf = async (db: Db, staffId: string) => (await readFact<Visit[]>(db, factOf(staffId))) ?? [];

export const rememberVisit = ({shop, staffId}: Shift, visit: Visit) =>
  shop.store.transact(async tx => {
    const others = (await visitsOf(tx, staffId)).filter(({id}) => id !== visit.id);
    await writeFact(tx, factOf(staffId), [visit, ...others].slice(0, MOST_KEPT));
  });

export const forgetVisits = ({shop, staffId}: Shift) => shop.store.transact(tx => writeFact(tx, factOf(staffId), []));

async function describe(db: Db, visit: Visit, branchIds: string[]) {
  if (visit.kind === 'loan') {
    const loan = await loanSummary(db, visit.id);
    return loan && branchIds.includes(loan.branchId) ? [{visit, title: loan.number, subtitle: loan.customerName}] : [];
  }
  const fields = (await findCustomer(db, visit.id))?.fields;
  return fields ? [{visit, title: fields.name, subtitle: fields.phone || fields.contactPhone}] : [];
}

export const recentVisits = storeQuery(
  'recentVisits',
  ['facts', 'customers', 'loans'],
  async (db: Db, staffId: string, branchIds: string[]) =>
    (await Promise.all((await visitsOf(db, staffId)).map(visit => describe(db, visit, branchIds)))).flat(),
);
