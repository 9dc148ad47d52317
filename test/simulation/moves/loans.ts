import {addDays} from '@core/dates';
import {billFor, settlementBill} from '@core/loans';
import {recordReminder} from '@/features/home/actions';
import {forfeitLoan, releaseLoan, renewLoan, takePayment} from '@/features/loans/actions';
import {recordNotices} from '@/features/paper/actions';
import {createLoan} from '@/features/pledge/actions';
import {refundCredit} from '@/features/sync/actions';
import {act, anyCustomer, anyMethod, inCash, onLoan, OPEN, OWING} from './choose';

export const loanMoves = {
  lend: {
    weight: 20,
    async play(turn) {
      const customer = await anyCustomer(turn);
      const {dice} = turn;
      const [principal, fee, payoutMethod] = [
        dice.between(500, 90_000) * 100,
        dice.pick([0, 0, 5000]),
        anyMethod(turn),
      ];
      const items = dice
        .pick([['Ring'], ['Ring', 'Chain']])
        .map(description => ({description, appraisedValue: 1.5 * principal}));
      const terms = {customerId: customer?.id, principal, fee, payoutMethod, items, termMonths: 1};
      return customer && act(turn, createLoan, terms, {cash: inCash(payoutMethod, fee - principal)});
    },
  },
  'add an old loan': {
    weight: 5,
    async play(turn) {
      const customer = await anyCustomer(turn);
      const principal = turn.dice.between(500, 90_000) * 100;
      // Lent before the ledger began, so no cash leaves the drawer.
      const terms = {
        customerId: customer?.id,
        principal,
        isOldEntry: true,
        startDate: `2025-0${turn.dice.between(1, 9)}-28`,
      };
      return (
        customer && act(turn, createLoan, {...terms, items: [{description: 'Bangle', appraisedValue: 2 * principal}]})
      );
    },
  },
  'take a payment': {
    weight: 28,
    play: onLoan(OWING, (turn, {id, state, day}) => {
      const most = settlementBill(state, day).total;
      const amount = turn.dice.pick([
        billFor(state, day).total,
        turn.dice.between(1, most),
        turn.dice.between(1, most / 9),
      ]);
      const method = anyMethod(turn);
      return act(turn, takePayment, {loanId: id, amount, method}, {cash: inCash(method, amount)});
    }),
  },
  release: {
    weight: 9,
    play: onLoan(OPEN, (turn, {id, state, day}) => {
      const [agreed, method] = [settlementBill(state, day).total, anyMethod(turn)];
      return act(turn, releaseLoan, {loanId: id, agreed, method}, {cash: inCash(method, agreed)});
    }),
  },
  'release with a waiver': {
    weight: 2,
    byOwner: true,
    play: onLoan(OWING, (turn, {id, state, day}) => {
      const waive = turn.dice.between(0, billFor(state, day).interest);
      const agreed = settlementBill(state, day, waive).total;
      return act(
        turn,
        releaseLoan,
        {loanId: id, agreed, waive, waiverReason: 'Regular', method: 'cash'},
        {cash: agreed},
      );
    }),
  },
  renew: {
    weight: 5,
    play: onLoan(OWING, (turn, {id, state, day}) => {
      const [agreed, method, interest] = [
        billFor(state, day).total,
        anyMethod(turn),
        turn.dice.pick(['pay', 'owe', 'lend']),
      ];
      return act(
        turn,
        renewLoan,
        {loanId: id, agreed, method, interest},
        {cash: interest === 'pay' ? inCash(method, agreed) : 0},
      );
    }),
  },
  forfeit: {weight: 5, byOwner: true, play: onLoan(OWING, (turn, {id}) => act(turn, forfeitLoan, {loanId: id}))},
  refund: {
    weight: 2,
    play: onLoan("irregular and state ->> 'owedToCustomer' > 0", (turn, {id, state}) => {
      const [{recordId: targetId, amount}] = state.credits;
      return act(turn, refundCredit, {loanId: id, targetId, agreed: amount, method: 'cash'}, {cash: -amount});
    }),
  },
  'send a reminder': {
    weight: 1,
    play: onLoan(OWING, (turn, {id}) => act(turn, recordReminder, {loanId: id, kind: 'upcoming', channel: 'sms'})),
  },
  'send a notice': {
    weight: 3,
    play: onLoan(OWING, (turn, {id, day}) =>
      act(turn, recordNotices, {loanIds: [id], kind: 'overdue', lastDay: addDays(day, 14)}),
    ),
  },
};
