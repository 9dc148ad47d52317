import {perform, Refusal, workOnLoan, type Shift} from '@/session';
import {entryOf} from '../queries';
import {entryVoidBar, loanVoidBar, outcomeOfVoiding, stepsOfEntry} from '../voiding';

interface Voiding {
  loanId: string;
  reason: string;
}

/** Undoes an event, and with it all that is on the same receipt, on whichever loans. */
export function voidEntry(shift: Shift, actionId: string, {loanId, eventId, reason}: Voiding & {eventId: string}) {
  return perform(shift, actionId, async work => {
    const entry = await entryOf(work.db, loanId, eventId);
    if (!entry) {
      throw new Refusal('loans.refusal.notFound');
    }
    for (const file of entry.files) {
      const loan = await workOnLoan(work, file.loan.id);
      const targetIds = stepsOfEntry(loan.replay, entry.event).map(step => step.event.id);
      const bar = entryVoidBar(outcomeOfVoiding(file, targetIds, work.today));
      if (bar) {
        throw new Refusal(`events.refusal.${bar}`);
      }
      if (targetIds.length > 0 && loan.state.closedOn !== null) {
        work.require('reopen');
      }
      for (const targetId of targetIds) {
        await loan.add('void', {targetId, reason: reason.trim()});
      }
    }
    if (work.changes.length === 0) {
      throw new Refusal('events.refusal.alreadyVoid');
    }
  });
}

/** Undoes a loan that should never have been entered, and all that was done on it. */
export function voidLoan(shift: Shift, actionId: string, {loanId, reason}: Voiding) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    const bar = loanVoidBar(loan.state);
    if (bar) {
      throw new Refusal(`events.refusal.${bar}`);
    }
    await loan.add('void', {targetId: loanId, reason: reason.trim()});
  });
}
