// What can become of a loan, as steps by the days since it was made.
import {addDays, type Day} from '@core/dates';
import {figuresOn, replayLoan} from '@core/loans';
import type {Money} from '@core/money';
import type {Method} from '@core/records';
import {sellGoods} from '@/features/auctions/actions';
import {placeHold, reportLostTicket, topUpLoan, voidLoan} from '@/features/events/actions';
import {recordReminder} from '@/features/home/actions';
import {forfeitLoan, releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {recordNotices} from '@/features/paper/actions';
import type {Shift} from '@/session';
import type {LoanFile} from '@/store';
import {act} from './opening';

interface Visit {
  loanId: string;
  file: LoanFile;
  today: Day;
  method: Method;
  clerk: Shift;
  owner: Shift;
}
type Step = (visit: Visit) => Promise<unknown>;
export type Story = Record<number, Step>;

export const roundSum = (amount: number): Money => Math.max(1, Math.floor(amount / 500_00)) * 500_00;

const pay =
  (part: (owed: ReturnType<typeof figuresOn>) => Money): Step =>
  ({clerk, loanId, file, today, method}) =>
    act(clerk, takePayment, {loanId, method, amount: part(figuresOn(replayLoan(file).state, today))});
const payInterest = pay(owed => owed.interestDue);
const payPart = pay(owed => roundSum(owed.settlement / 3));
const release: Step = ({clerk, loanId, method}) => act(clerk, releaseLoan, {loanId, method});
const renew: Step = ({clerk, loanId, method}) => act(clerk, renewLoan, {loanId, method, interest: 'pay'});
const remind: Step = ({clerk, loanId}) => act(clerk, recordReminder, {loanId, kind: 'overdue', channel: 'sms'});
const notice =
  (kind: 'overdue' | 'auction'): Step =>
  ({owner, loanId, today}) =>
    act(owner, recordNotices, {kind, lastDay: addDays(today, 14), loanIds: [loanId]});
const forfeit: Step = ({owner, loanId}) => act(owner, forfeitLoan, {loanId, note: 'No answer to two notices.'});

const forfeited = {97: remind, 104: notice('overdue'), 120: notice('auction'), 140: forfeit};

export const STORIES = {
  regular: {30: payInterest, 61: payInterest, 89: renew, 121: payInterest, 150: payPart, 176: release},
  brief: {19: release},
  paysDown: {27: payPart, 55: payPart, 83: release},
  steady: {31: payInterest, 62: payInterest, 93: payInterest, 124: payInterest, 155: release},
  late: {33: payInterest, 98: remind, 108: notice('overdue'), 135: release},
  forfeited,
  sold: {
    ...forfeited,
    158: ({owner, loanId, file}) =>
      act(owner, sellGoods, {
        loanId,
        method: 'cash',
        amount: roundSum(file.loan.fields.principal * 1.35),
        costs: 300_00,
        buyer: 'Town auction',
      }),
  },
  uncollected: {40: pay(owed => owed.settlement)},
  forgiven: {
    45: ({owner, loanId, method}) =>
      act(owner, releaseLoan, {loanId, method, waive: 50_00, waiverReason: 'A customer of many years'}),
  },
  toppedUp: {
    30: payInterest,
    34: ({owner, loanId, file}) =>
      act(owner, topUpLoan, {loanId, method: 'cash', amount: roundSum(file.loan.fields.principal / 10)}),
  },
  held: {12: ({clerk, loanId}) => act(clerk, placeHold, {loanId, authority: 'police', reference: 'Enquiry 114'})},
  lostTicket: {
    20: ({clerk, loanId}) => act(clerk, reportLostTicket, {loanId, note: 'Declaration signed, and ID checked.'}),
  },
  voided: {0: ({owner, loanId}) => act(owner, voidLoan, {loanId, reason: 'Entered for the wrong customer'})},
} satisfies Record<string, Story>;
