import type {Day} from '@core/dates';
import {sum, type Money} from '@core/money';
import type {Fields} from '@core/records';
import {ledgerDayFor, perform, Refusal, type Shift} from '@/session';
import {acceptancesOf, dayBalance, findRecord} from '@/store';

interface DrawerCount {
  pieces?: Fields<'dayClose'>['pieces'];
  /** Cash that was added up without listing its notes and coins. */
  loose?: Money;
}

export const countedIn = ({pieces = [], loose = 0}: DrawerCount): Money =>
  sum(pieces.map(({value, count}) => value * count)) + loose;

/** Records what the drawer holds, which the next day opens with. Counting a day again replaces its count. */
export function closeDay(shift: Shift, actionId: string, input: DrawerCount & {date?: Day; reason?: string}) {
  return perform(shift, actionId, async work => {
    const branchId = work.branch.id;
    const date = ledgerDayFor(work, input.date);
    const {closing: expected} = await dayBalance(work.db, branchId, date);
    const counted = countedIn(input);
    const reason = input.reason?.trim() ?? '';
    if (counted !== expected && reason === '') {
      throw new Refusal('cash.refusal.needsReason', {field: 'reason'});
    }
    const pieces = input.pieces?.filter(piece => piece.count !== 0);
    work.put('dayClose', {branchId, date, counted, pieces, expected, reason});
  });
}

interface Sending {
  toBranchId: string;
  amount: Money;
  note?: string;
}

/** The cash leaves this drawer now, and is in neither until it is accepted or taken back. */
export function sendCash(shift: Shift, actionId: string, {toBranchId, amount, note = ''}: Sending) {
  return perform(shift, actionId, work => {
    if (toBranchId === work.branch.id || !work.directory.branches.some(({id}) => id === toBranchId)) {
      throw new Refusal('cash.refusal.chooseBranch', {field: 'toBranchId'});
    }
    work.put('transfer', {branchId: work.branch.id, date: work.today, toBranchId, amount, note: note.trim()});
  });
}

/** Puts cash in transit into the shift's drawer: the receiving branch accepts it, or the sending one takes it back. */
export function receiveCash(shift: Shift, actionId: string, {transferId}: {transferId: string}) {
  return perform(shift, actionId, async work => {
    const branchId = work.branch.id;
    const sent = (await findRecord(work.db, 'transfer', transferId))?.fields;
    if (!sent || ![sent.branchId, sent.toBranchId].includes(branchId)) {
      throw new Refusal('session.otherBranch');
    }
    const [taken] = await acceptancesOf(work.db, [transferId]);
    if (taken) {
      throw new Refusal(taken.fields.branchId === sent.branchId ? 'cash.refusal.takenBack' : 'cash.refusal.accepted');
    }
    const otherBranchId = branchId === sent.branchId ? sent.toBranchId : sent.branchId;
    work.put('transferAcceptance', {
      branchId,
      otherBranchId,
      date: work.today,
      targetId: transferId,
      amount: sent.amount,
    });
  });
}
