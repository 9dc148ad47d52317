import {sql} from 'kysely';
import {anyOf} from '../bulk';
import {numbersOn, stemsOf} from '../numberKeys';
import {storeQuery} from '../query';
import {compact, numberKey} from '../searchKeys';
import type {Db} from '../tables';
import {toChange} from '../versions';
import {selectLoans, toSummary} from './loans';

const MOST_MATCHES = 200;

/** Loans by any number that they ever had, or by that of a receipt, a packet or a serial. */
export const loansByNumber = storeQuery(
  'loansByNumber',
  ['loans', 'customers'],
  async (db: Db, typed: string, branchIds: string[]) => {
    const [number, serial] = [numberKey(typed), compact(typed)];
    const candidates = await db
      .selectFrom('numbers')
      .crossJoin('records')
      .whereRef('records.id', '=', 'numbers.recordId')
      .select('numbers.kind')
      .selectAll('records')
      .where(where => where('key', 'in', anyOf(stemsOf(number))).or(where.and({key: serial, kind: 'serial'})))
      // A short stem that many records share must not fill the limit.
      .orderBy(sql`length(key)`, 'desc')
      .orderBy('records.updatedAt', 'desc')
      .limit(MOST_MATCHES)
      .execute();
    const matches = candidates.filter(row =>
      numbersOn(toChange(row)).some(
        ({key, kind}) => kind === row.kind && (key === number || (kind === 'serial' && key === serial)),
      ),
    );
    if (matches.length === 0) {
      return [];
    }
    // Where a loan's packet or receipt has the same number as the loan itself, the loan's own counts.
    const ownLast = [...matches, ...matches.filter(({kind}) => kind === 'loan')];
    const byLoan = new Map(ownLast.map(match => [match.loanId ?? '', match]));
    const rows = await selectLoans(db).where('loans.id', 'in', anyOf(byLoan.keys())).execute();
    return rows.flatMap(row => {
      const match = byLoan.get(row.id);
      return match && branchIds.includes(row.branchId)
        ? [{kind: match.kind, actionId: match.actionId, loan: toSummary(row)}]
        : [];
    });
  },
);
