import type {ExpressionBuilder} from 'kysely';
import {addDays, type Day} from '@core/dates';
import type {Fields} from '@core/records';
import {
  DUE_SOON_DAYS,
  overdueBefore,
  selectLoans,
  storeQuery,
  toSummary,
  type Db,
  type Page,
  type Tables,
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

const dueIn =
  (branchId: string, [from, before]: Span) =>
  (is: ExpressionBuilder<Tables, 'loans'>) =>
    is.and([is.and({branchId, standing: 'open'}), is('dueDate', '>=', from), is('dueDate', '<', before)]);

/** Longest overdue first. */
export const dueLoans = storeQuery(
  'dueLoans',
  ['loans', 'customers'],
  async (db: Db, branchId: string, span: Span, page: Page) => {
    const rows = await selectLoans(db)
      .where(dueIn(branchId, span))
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
  (db: Db, branchId: string, spans: Record<DueFilter, Span>) => {
    const counted = db.selectFrom('loans').select(db.fn.countAll<number>().as('count'));
    const counts = DUE_FILTERS.map(filter =>
      counted.where(dueIn(branchId, spans[filter])).$asScalar().$notNull().as(filter),
    );
    return db.selectNoFrom(counts).executeTakeFirstOrThrow();
  },
);
