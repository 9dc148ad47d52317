import {sql} from 'kysely';
import {storeQuery} from '../query';
import type {Db} from '../tables';
import {loanFile, loanSummary} from './loans';
import {recordNamedBy} from './records';

/** Everything that a loan's screens show. Null if there is no such loan in the branches that the reader may see. */
export const loanDetail = storeQuery(
  'loanDetail',
  ['loans', 'customer'],
  async (db: Db, loanId: string, branchIds: string[]) => {
    const [summary, file, customer] = await Promise.all([
      loanSummary(db, loanId),
      loanFile(db, loanId),
      recordNamedBy<'customer'>(db, sql`(select customerId from loans where id = ${loanId})`),
    ]);
    return summary && file && branchIds.includes(summary.branchId) ? {summary, file, customer} : null;
  },
);
export type LoanDetail = NonNullable<Awaited<ReturnType<typeof loanDetail>>>;
