// What is recorded about goods in the shop, with no money moving.
import {goodsAreInShop, itemsHeld} from '@core/loans';
import type {Fields} from '@core/records';
import {perform, Refusal, workOnLoan, type Shift, type Work} from '@/session';
import {loanFile} from '@/store';

async function workOnGoods(work: Work, loanId: string) {
  const loan = await workOnLoan(work, loanId);
  if (!goodsAreInShop(loan.state)) {
    throw new Refusal('loans.refusal.goodsGone');
  }
  return loan;
}

export interface ItemCorrection {
  loanId: string;
  itemId: string;
  /** What is left out stays as it is. */
  description?: string;
  photoKey?: string | null;
}

export function correctItem(shift: Shift, actionId: string, {loanId, itemId, ...input}: ItemCorrection) {
  return perform(shift, actionId, async work => {
    const loan = await workOnGoods(work, loanId);
    const item = itemsHeld(loan.history, loan.state).find(({id}) => id === itemId);
    if (!item) {
      throw new Refusal('events.refusal.itemGone');
    }
    const {photoKey = item.fields.photoKey} = input;
    const description = input.description?.trim() ?? item.fields.description;
    if (description !== item.fields.description || photoKey !== item.fields.photoKey) {
      work.edit(item, {description, photoKey});
    }
  });
}

export function movePacket(shift: Shift, actionId: string, input: Fields<'packet'>) {
  return perform(shift, actionId, async work => {
    const {loanId} = input;
    await workOnGoods(work, loanId);
    const packet = (await loanFile(work.db, loanId))?.packet;
    const kept = {packetNo: input.packetNo.trim(), place: input.place.trim()};
    const {packetNo = '', place = ''} = packet?.fields ?? {};
    if (kept.packetNo === packetNo && kept.place === place) {
      return;
    }
    if (packet) {
      work.edit(packet, kept);
    } else {
      work.put('packet', {loanId, ...kept});
    }
  });
}

export function reportLostTicket(shift: Shift, actionId: string, {loanId, note}: {loanId: string; note?: string}) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    loan.mustBeOpen();
    if (loan.state.ticketLost) {
      throw new Refusal('events.refusal.alreadyLost');
    }
    await loan.add('lostTicket', {note: note?.trim()});
  });
}

export type Hold = Pick<Fields<'hold'>, 'loanId' | 'authority' | 'reference'> & {note?: string};

export function placeHold(shift: Shift, actionId: string, {loanId, authority, reference, note}: Hold) {
  return perform(shift, actionId, async work => {
    const loan = await workOnGoods(work, loanId);
    await loan.add('hold', {authority, reference: reference.trim(), note: note?.trim()});
  });
}

export function liftHold(shift: Shift, actionId: string, input: {loanId: string; holdId: string; reason: string}) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, input.loanId);
    if (!loan.state.holdIds.includes(input.holdId)) {
      throw new Refusal('events.refusal.alreadyLifted');
    }
    await loan.add('holdLift', {targetId: input.holdId, reason: input.reason.trim()});
  });
}
