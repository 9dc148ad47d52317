import {formatMoney, type Money} from '@core/money';
import type {Change, Method} from '@core/records';
import {perform, Refusal, workOnLoan, type Shift, type Work} from '@/session';
import {findCustomer, outlining} from '@/store';
import {refusedAction} from './queries';

interface Refund {
  loanId: string;
  /** The payment that overpaid, or the sale with a surplus. */
  targetId: string;
  /** The amount that was shown, which a sync can outdate. */
  agreed: Money;
  method: Method;
}

export function refundCredit(shift: Shift, actionId: string, {loanId, targetId, agreed, method}: Refund) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    const amount = loan.state.credits.find(credit => credit.recordId === targetId)?.amount;
    if (amount === undefined) {
      throw new Refusal('sync.refusal.nothingToRefund');
    }
    if (amount !== agreed) {
      throw new Refusal('sync.refusal.refundChanged', {values: {amount}});
    }
    await loan.add('refund', {targetId, amount, method});
  });
}

async function customerNamed(work: Work, customerId: string) {
  const customer = await findCustomer(work.db, customerId);
  if (!customer) {
    throw new Refusal('sync.refusal.customerGone');
  }
  return customer;
}

// Each group is taken whole or not at all, so that one person's ID number never stands under another kind of ID.
const DETAILS = [
  ['idNumber', 'idType'],
  ['idPhotoKeys'],
  ['photoKey'],
  ['address'],
  ['contactPhone'],
  ['relativeName'],
  ['place'],
  ['warning'],
  ['language'],
] as const;

/** Points one customer at the other, who gains their loans and whatever details they lacked. No loan is rewritten. */
export function mergeCustomers(shift: Shift, actionId: string, input: {keptId: string; mergedId: string}) {
  return perform(shift, actionId, async work => {
    const kept = await customerNamed(work, input.keptId);
    const merged = await customerNamed(work, input.mergedId);
    if (kept.id === merged.id) {
      throw new Refusal('sync.refusal.alreadyMerged');
    }
    work.edit(merged, {mergedInto: kept.id});
    const gained = DETAILS.filter(([name]) => !kept.fields[name]?.length && merged.fields[name]?.length).flat();
    if (gained.length > 0) {
      work.edit(kept, Object.fromEntries(gained.map(name => [name, merged.fields[name]])));
    }
  });
}

/** Two people really do use one phone: this one keeps it as a shared number. */
export function sharePhone(shift: Shift, actionId: string, customerId: string) {
  return perform(shift, actionId, async work => {
    const customer = await customerNamed(work, customerId);
    if (customer.fields.contactPhone !== '') {
      throw new Refusal('sync.refusal.alreadySharing');
    }
    work.edit(customer, {phone: '', contactPhone: customer.fields.phone});
  });
}

/** Takes things off the owner's list. They stay in the activity log. */
export function acknowledge(shift: Shift, actionId: string, seen: {subjectId: string; branchId: string | null}[]) {
  return perform(shift, actionId, work => {
    for (const {subjectId, branchId} of seen) {
      work.put('acknowledgement', {subjectId, branchId: branchId ?? work.branch.id});
    }
  });
}

/** Sends a refused action again. If a right was lacking, it goes with an owner's approval. */
export async function retryRefused(shift: Shift, actionId: string, refusedId: string) {
  const refused = await refusedAction(shift.shop.store.db, refusedId);
  const needsOwner = refused?.refusalCode === 'notAllowed';
  await perform(shift, actionId, work => needsOwner && work.require('oversee'));
  await shift.shop.sync.retry(refusedId, needsOwner ? (shift.approvedBy ?? shift.staffId) : undefined);
}

/** Takes a refused action off this phone. If it moved cash or goods, an owner must agree, and that goes on record. */
export async function discardRefused(shift: Shift, actionId: string, refusedId: string) {
  await perform(shift, actionId, async work => {
    const refused = await refusedAction(work.db, refusedId);
    const changes: [Change] | null = refused ? JSON.parse(refused.changes) : null;
    const about = changes && (await outlining(work.db, changes))(changes);
    if (about?.movesValue) {
      work.require('oversee');
      const amount = about.amount === null ? '' : formatMoney(about.amount, work.settings);
      const noted = {subjectId: about.loan?.id, detail: `${about.loan?.number ?? ''} ${amount}`.trim()};
      work.put('incident', {kind: 'discarded', branchId: work.branch.id, date: work.today, ...noted});
    }
  });
  await shift.shop.sync.discard(refusedId);
}
