import {storeQuery} from '../query';
import type {Db} from '../tables';
import {loanFile, loanSummary} from './loans';
import {findRecord} from './records';

/** Everything that a loan's screens show. Null if there is no such loan in the branches that the reader may see. */
export const loanDetail = storeQuery(
  'loanDetail',
  ['loans', 'customer'],
  async (db: Db, loanId: string, branchIds: string[]) => {
    const [summary, file] = await Promise.all([loanSummary(db, loanId), loanFile(db, loanId)]);
    if (!summary || !file || !branchIds.includes(summary.branchId)) {
      return null;
    }
    return {summary, file, customer: await findRecord(db, 'customer', summary.customerId)};
  },
);
export type LoanDetail = NonNullable<Awaited<ReturnType<typeof loanDetail>>>;
