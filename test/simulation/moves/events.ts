// The rarer things that happen to a loan.
import {perform, workOnLoan} from '@/session';
import {loanFile} from '@/store';
import {act, onLoan, OPEN, OWING} from './choose';

const event = (loan, type, details) => async work => (await workOnLoan(work, loan.id)).add(type, details);

export const eventMoves = {
  'top up': {
    weight: 3,
    play: onLoan(OWING, (turn, loan) => {
      const amount = turn.dice.between(100, loan.lent / 10);
      return act(turn, perform, event(loan, 'topUp', {amount}), {cash: -amount});
    }),
  },
  'release an item': {
    weight: 2,
    play: onLoan(`${OWING} and itemCount > 1`, async (turn, loan) => {
      const {items} = await loanFile(turn.db, loan.id);
      return act(turn, perform, event(loan, 'itemRelease', {itemId: items[0].id}));
    }),
  },
  'put on hold': {
    weight: 2,
    play: onLoan(OPEN, (turn, loan) =>
      act(turn, perform, event(loan, 'hold', {authority: 'police', reference: 'Case 7'})),
    ),
  },
  'lift a hold': {
    weight: 3,
    byOwner: true,
    play: onLoan("state ->> 'onHold'", (turn, loan) =>
      act(turn, perform, event(loan, 'holdLift', {targetId: loan.state.holdIds[0], reason: 'Cleared'})),
    ),
  },
  'note a lost ticket': {
    weight: 1,
    play: onLoan(OPEN, (turn, loan) => act(turn, perform, event(loan, 'lostTicket', {}))),
  },
  sell: {
    weight: 2,
    byOwner: true,
    play: onLoan("standing = 'forfeited'", (turn, loan) => {
      const amount = turn.dice.between(1000, 2 * loan.lent);
      return act(turn, perform, event(loan, 'sale', {amount, costs: 500, targetId: loan.state.closing.recordId}), {
        cash: amount - 500,
        settles: loan.id,
      });
    }),
  },
  'void a payment': {
    weight: 5,
    byOwner: true,
    play: onLoan(OPEN, async (turn, loan) => {
      const {events} = await loanFile(turn.db, loan.id);
      const target = events.find(
        one => one.type === 'payment' && events.filter(other => other.actionId === one.actionId).length === 1,
      );
      return (
        target &&
        act(turn, perform, event(loan, 'void', {targetId: target.id, reason: 'Slip'}), {voids: target.actionId})
      );
    }),
  },
  'void a loan': {
    weight: 1,
    byOwner: true,
    play: onLoan(OPEN, (turn, loan) =>
      act(turn, perform, event(loan, 'void', {targetId: loan.id, reason: 'Slip'}), {
        voids: loan.actionId,
        voidsLoan: true,
      }),
    ),
  },
};
