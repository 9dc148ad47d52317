import type {Fields} from '@core/records';
import {perform, workOnLoan, type Shift} from '@/session';

export type SentReminder = Pick<Fields<'reminder'>, 'loanId' | 'kind' | 'channel'>;

export function recordReminder(shift: Shift, actionId: string, {loanId, kind, channel}: SentReminder) {
  return perform(shift, actionId, async work => {
    const loan = await workOnLoan(work, loanId);
    await loan.add('reminder', {kind, channel});
  });
}
