import {goodsAreInShop} from '@core/loans';
import {cardsOf} from '@/parts/customer/queries';
import {
  allSchemes,
  anyOf,
  latestMetalRates,
  loanFile,
  loansByNumber,
  selectLoans,
  storeQuery,
  toSummary,
  type Db,
  type LoanSummary,
} from '@/store';
import {compact, numberKey} from '@/store/searchKeys';

/** What a loan form starts from, beyond the settings. */
export const formBasis = storeQuery(
  'loanFormBasis',
  ['scheme', 'metalRate'],
  async (db: Db, copyOfLoanId: string | null) => ({
    schemes: (await allSchemes(db)).filter(scheme => scheme.fields.active),
    metalRate: (await latestMetalRates(db, 1))[0]?.fields ?? null,
    original: copyOfLoanId ? await loanFile(db, copyOfLoanId) : null,
  }),
);
export type FormBasis = Awaited<ReturnType<typeof formBasis>>;

const RECENT_CUSTOMERS = 5;

/** Those who last borrowed in this branch. */
export const recentBorrowers = storeQuery(
  'recentBorrowers',
  ['loans', 'customers'],
  async (db: Db, branchId: string, branchIds: string[]) => {
    const loans = await db
      .selectFrom('loans')
      .select('customerId')
      .where('branchId', '=', branchId)
      .orderBy('startDate', 'desc')
      .orderBy('madeAt', 'desc')
      .limit(RECENT_CUSTOMERS * 4)
      .execute();
    const ids = [...new Set(loans.map(loan => loan.customerId))].slice(0, RECENT_CUSTOMERS);
    return cardsOf(db, ids, branchIds);
  },
);

/** The loan under which goods with this serial number are in the shop now. */
export const pledgeWithSerial = storeQuery(
  'pledgeWithSerial',
  ['loans', 'customers'],
  async (db: Db, serial: string, branchIds: string[]) => {
    const items = await db
      .selectFrom('numbers')
      .crossJoin('records')
      .whereRef('records.id', '=', 'numbers.recordId')
      .select(['records.id', 'records.loanId'])
      .where(({and}) => and({key: compact(serial), kind: 'serial'}))
      .execute();
    const loans = await selectLoans(db)
      .where('loans.id', 'in', anyOf(items.map(item => item.loanId ?? '')))
      .execute();
    const holdsIt = ({id, branchId, state}: LoanSummary) =>
      branchIds.includes(branchId) &&
      goodsAreInShop(state) &&
      items.some(item => item.loanId === id && !state.releasedItemIds.includes(item.id));
    return loans.map(toSummary).find(holdsIt) ?? null;
  },
);

/** The loan that was already entered from this ticket. */
export const loanWithOldNo = storeQuery(
  'loanWithOldNo',
  ['loans', 'customers'],
  async (db: Db, oldNo: string, branchId: string) => {
    const loans = (await loansByNumber(db, oldNo, [branchId])).map(match => match.loan);
    return loans.find(loan => loan.standing !== 'void' && numberKey(loan.oldNo) === numberKey(oldNo)) ?? null;
  },
);
