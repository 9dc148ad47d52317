import {sql} from 'kysely';
import type {Day} from '@core/dates';
import type {Fields, ShopRecord} from '@core/records';
import {
  anyOf,
  customerLoans,
  findCustomer,
  findRecords,
  loanFiles,
  selectLoans,
  storeQuery,
  toSummary,
  type Db,
  type LoanFile,
  type LoanSummary,
  type Page,
} from '@/store';

export type Customer = ShopRecord<'customer'>;

export interface CustomerAccount {
  customer: Customer;
  /** Newest first. */
  files: LoanFile[];
}

export const accountOf = storeQuery(
  'accountOf',
  ['loans', 'customers'],
  async (db: Db, customerId: string, branchIds: string[]): Promise<CustomerAccount | null> => {
    const customer = await findCustomer(db, customerId);
    if (!customer) {
      return null;
    }
    const ids = (await customerLoans(db, customer.id, branchIds))
      .filter(loan => loan.standing !== 'void')
      .map(loan => loan.id);
    const files = new Map((await loanFiles(db, ids)).map(file => [file.loan.id, file]));
    return {customer, files: ids.flatMap(id => files.get(id) ?? [])};
  },
);

interface NoticeDue {
  kind: Fields<'notice'>['kind'];
  dueBefore: Day;
}

/** Overdue loans. Goods under a hold can't go to auction. */
const selectNoticeable = (db: Db, {kind, dueBefore}: NoticeDue) =>
  selectLoans(db)
    .where('loans.standing', '=', 'open')
    .where('loans.dueDate', '<', dueBefore)
    .$if(kind === 'auction', query => query.where(sql`loans.state ->> 'onHold'`, '=', 0));

/** Longest overdue first. */
export const noticeCandidates = storeQuery(
  'noticeCandidates',
  ['loans', 'customers'],
  async (db: Db, wanted: NoticeDue & {branchId: string; withoutNotice: boolean}, page: Page) => {
    const rows = await selectNoticeable(db, wanted)
      .where('loans.branchId', '=', wanted.branchId)
      .$if(wanted.withoutNotice, query => query.where(sql`loans.state ->> 'lastNoticeOn'`, 'is', null))
      .orderBy('loans.dueDate')
      .orderBy('loans.id')
      .limit(page.limit)
      .offset(page.offset)
      .execute();
    return rows.map(toSummary);
  },
);

export interface Addressee {
  loan: LoanSummary;
  file: LoanFile;
  customer: Customer | null;
}

/** Those of these loans that may still get such a notice. */
export const addresseesOf = storeQuery(
  'addresseesOf',
  ['loans', 'customers'],
  async (db: Db, loanIds: string[], due: NoticeDue) => {
    const rows = await selectNoticeable(db, due)
      .where('loans.id', 'in', anyOf(loanIds))
      .orderBy('loans.number')
      .execute();
    const loans = rows.map(toSummary);
    const files = new Map((await loanFiles(db, loanIds)).map(file => [file.loan.id, file]));
    const people = await findRecords(
      db,
      'customer',
      loans.map(loan => loan.customerId),
    );
    const customers = new Map(people.map(customer => [customer.id, customer]));
    return loans.flatMap((loan): Addressee[] => {
      const file = files.get(loan.id);
      return file ? [{loan, file, customer: customers.get(loan.customerId) ?? null}] : [];
    });
  },
);

export const packetOf = storeQuery(
  'packetOf',
  ['loans', 'customers'],
  async (db: Db, loanId: string, branchIds: string[]) => {
    const [file] = await loanFiles(db, [loanId]);
    if (!file || !branchIds.includes(file.loan.fields.branchId)) {
      return null;
    }
    return {file, customerName: (await findCustomer(db, file.loan.fields.customerId))?.fields.name ?? ''};
  },
);
