import {sql} from 'kysely';
import {addDays} from '@core/dates';
import {anyOf, customerLoans, customersWithPhone, findCustomer, storeQuery, type Db, type LoanSummary} from '@/store';

export const hasLoans = async (db: Db, customerId: string) =>
  Boolean(await db.selectFrom('loans').select('id').where('customerId', '=', customerId).limit(1).executeTakeFirst());

/** A voided loan or payment has its opposite among the movements, so it drops out of both totals. */
function lifetimeTotals(db: Db, loans: LoanSummary[]) {
  return db
    .selectFrom('movements')
    .select([
      sql<number>`coalesce(sum(lent + broughtIn), 0)`.as('borrowed'),
      sql<number>`coalesce(sum(recovered), 0)`.as('repaid'),
      sql<number>`coalesce(sum(interest), 0)`.as('interestPaid'),
    ])
    .where('sourceId', 'in', anyOf(loans.map(loan => loan.id)))
    .executeTakeFirstOrThrow();
}

export const customerProfile = storeQuery(
  'customerProfile',
  ['customers', 'loans'],
  async (db: Db, customerId: string, branchIds: string[]) => {
    const customer = await findCustomer(db, customerId);
    if (!customer) {
      return null;
    }
    const loans = await customerLoans(db, customer.id, branchIds);
    const twin = customer.fields.duplicateOf ? await findCustomer(db, customer.fields.duplicateOf) : null;
    return {
      customer,
      loans,
      totals: await lifetimeTotals(db, loans),
      /** Counts loans in branches that the reader cannot see, too. */
      deletable: !(await hasLoans(db, customer.id)),
      samePhoneAs: twin?.id === customer.id ? null : twin,
    };
  },
);
export type CustomerProfile = NonNullable<Awaited<ReturnType<typeof customerProfile>>>;

export const phoneHolders = storeQuery('phoneHolders', ['customers'], (db: Db, phone: string, country: string) =>
  customersWithPhone(db, phone, country),
);

/** How a customer's finished loans ended. */
export function redeemingRecord(loans: LoanSummary[], graceDays: number) {
  const released = loans.filter(loan => loan.standing === 'released');
  const late = released.filter(loan => (loan.closedOn ?? '') > addDays(loan.dueDate, graceDays)).length;
  const forfeited = loans.filter(({standing}) => standing === 'forfeited' || standing === 'sold').length;
  return {
    onTime: released.length - late,
    late,
    forfeited,
    redeemed: released.length,
    finished: released.length + forfeited,
  };
}
