import {addDays, type Day} from '@core/dates';
import type {Fields} from '@core/records';
import {
  dayBalance,
  DUE_SOON_DAYS,
  openLoanTotals,
  overdueBefore,
  selectCustomers,
  selectLoans,
  storeQuery,
  toSummary,
  type Db,
  type Page,
} from '@/store';

export const DUE_FILTERS = ['all', 'overdue', 'inGrace', 'soon'] as const;
export type DueFilter = (typeof DUE_FILTERS)[number];

type Schedule = Pick<Fields<'business'>, 'graceDays' | 'reminderLeadDays'>;
/** Due dates from the first, and before the second. */
type Span = [from: Day | '', before: Day];

export function dueSpans(today: Day, {graceDays, reminderLeadDays}: Schedule): Record<DueFilter, Span> {
  const late = overdueBefore(today, graceDays);
  const horizon = addDays(today, Math.max(DUE_SOON_DAYS, reminderLeadDays) + 1);
  return {all: ['', horizon], overdue: ['', late], inGrace: [late, today], soon: [today, horizon]};
}

const dueIn = (db: Db, branchId: string, [from, before]: Span) =>
  selectLoans(db)
    .where('loans.branchId', '=', branchId)
    .where('loans.standing', '=', 'open')
    .where('loans.dueDate', '>=', from)
    .where('loans.dueDate', '<', before);

/** Longest overdue first. */
export const dueLoans = storeQuery(
  'dueLoans',
  ['loans', 'customers'],
  async (db: Db, branchId: string, span: Span, page: Page) => {
    const rows = await dueIn(db, branchId, span)
      .orderBy('loans.dueDate')
      .orderBy('loans.number')
      .limit(page.limit)
      .offset(page.offset)
      .execute();
    return rows.map(toSummary);
  },
);

export const dueCounts = storeQuery(
  'dueCounts',
  ['loans'],
  async (db: Db, branchId: string, spans: Record<DueFilter, Span>) => {
    const counts: Partial<Record<DueFilter, number>> = {};
    for (const filter of DUE_FILTERS) {
      const counting = dueIn(db, branchId, spans[filter]).clearSelect().select(db.fn.countAll<number>().as('count'));
      counts[filter] = (await counting.executeTakeFirstOrThrow()).count;
    }
    return counts;
  },
);

export const homeFigures = storeQuery(
  'homeFigures',
  [...openLoanTotals.reads, ...dayBalance.reads, 'customers'],
  async (db: Db, branchId: string, today: Day, graceDays: number) => ({
    loans: await openLoanTotals(db, [branchId], today, graceDays),
    drawer: await dayBalance(db, branchId, today),
    customers: (await selectCustomers(db).select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count,
  }),
);
