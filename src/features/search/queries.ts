import {customerCards, type CustomerCard} from '@/parts/customer/queries';
import {loansByNumber, storeQuery, type Db, type Page} from '@/store';

const KINDS = ['loan', 'receipt', 'packet', 'serial'] as const;

export type Finding = Awaited<ReturnType<typeof loansByNumber>>[number] | {kind: 'customer'; customer: CustomerCard};

/** Loans with that number lead the first page, and customers follow. */
export const findings = storeQuery(
  'findings',
  ['customers', 'loans'],
  async (db: Db, typed: string, branchIds: string[], page: Page): Promise<Finding[]> => {
    if (typed === '') {
      return [];
    }
    const [numbered, customers] = await Promise.all([
      page.offset === 0 ? loansByNumber(db, typed, branchIds) : [],
      customerCards(db, typed, branchIds, page),
    ]);
    return [
      ...KINDS.flatMap(kind => numbered.filter(match => match.kind === kind)),
      ...customers.map(customer => ({kind: 'customer' as const, customer})),
    ];
  },
);
