import type {Day} from '@core/dates';
import type {Money} from '@core/money';
import {closeDay, receiveCash, sendCash} from '@/features/cash/actions';
import {addEntry} from '@/features/ledger/actions';
import type {Shift} from '@/session';
import {dayBalance, transfersInTransit} from '@/store';
import {DAYS_OPEN, type Diary} from './diary';
import {act, type Business} from './opening';

const FLOAT = 60_000_00;
const EXPENSES = [
  {everyDays: 30, amount: 3_500_00, expenseHead: 'Rent', reason: 'Shop rent'},
  {everyDays: 33, amount: 640_00, expenseHead: 'Power and phone', reason: 'Electricity bill'},
  {everyDays: 10, amount: 180_00, expenseHead: 'Stationery', reason: 'Packets and printer rolls'},
];
const DAYS_COUNTED = 7;

const drawer = async ({shop, branchId}: Shift, day: Day) => (await dayBalance(shop.store.db, branchId, day)).closing;

/** The owner brings in more cash before a payout would leave the drawer low. */
export async function fillDrawer(owner: Shift, day: Day, payout: Money) {
  const lacking = payout + FLOAT - (await drawer(owner, day));
  if (lacking > 0) {
    const amount = Math.ceil(lacking / 1_00_000_00) * 1_00_000_00;
    await act(owner, addEntry, {direction: 'in', entryKind: 'capital', amount, reason: 'Cash from the owner'});
  }
}

async function countDrawer(owner: Shift, day: Day, short: Money) {
  const counted = (await drawer(owner, day)) - short;
  await act(owner, closeDay, {
    pieces: [{value: 500_00, count: Math.floor(counted / 500_00)}],
    loose: counted % 500_00,
    reason: short > 0 ? 'Too much change given' : '',
  });
}

/** Planned last, so that each count of the drawer ends its day. */
export function planCash({db, counters}: Business, diary: Diary) {
  const {main, market} = counters;
  const toBranchId = market.clerk.branchId;
  for (const daysAgo of [45, 12, 0]) {
    diary.on(daysAgo, () => act(main.owner, sendCash, {toBranchId, amount: 20_000_00, note: 'For market day'}));
    diary.on(daysAgo - 1, async () => {
      for (const {sent} of await transfersInTransit(db, toBranchId)) {
        await act(market.clerk, receiveCash, {transferId: sent.id});
      }
    });
  }

  // The owner keeps the books: from staff, entries that reach the server on a later day are flagged.
  for (const {owner} of [main, market]) {
    for (const {everyDays, ...expense} of EXPENSES) {
      for (let daysAgo = DAYS_OPEN - everyDays; daysAgo >= 0; daysAgo -= everyDays) {
        diary.on(daysAgo, () => act(owner, addEntry, {...expense, direction: 'out', entryKind: 'expense'}));
      }
    }
    for (let daysAgo = DAYS_COUNTED; daysAgo > 0; daysAgo -= 1) {
      const short = owner === main.owner && daysAgo === 3 ? 50_00 : 0;
      diary.on(daysAgo, () => countDrawer(owner, diary.day(daysAgo), short));
    }
  }
}
