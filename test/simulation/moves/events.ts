import {addDays} from '@core/dates';
import {billFor, itemReleaseBill, itemsHeld, replayLoan, topUpRoom} from '@core/loans';
import {forfeitLoans, recordNotice, sellGoods} from '@/features/auctions/actions';
import {readyToForfeit} from '@/features/auctions/queries';
import * as events from '@/features/events/actions';
import {owingLoans} from '@/features/events/queries';
import {duesOf, spreadOver} from '@/features/events/spread';
import {loanFile} from '@/store';
import {act, anyMethod, inCash, onLoan, OPEN, OWING, todayOf} from './choose';

const reason = 'Slip';

export const eventMoves = {
  'top up': {
    weight: 3,
    play: onLoan(OWING, async (turn, {id, state, day}) => {
      const amount = turn.dice.between(1, Math.max(1, topUpRoom(await loanFile(turn.db, id), state)));
      const [method, netInterest, agreed] = [anyMethod(turn), turn.dice.chance(0.5), billFor(state, day).total];
      const cash = inCash(method, (netInterest ? agreed : 0) - amount);
      return act(turn, events.topUpLoan, {loanId: id, amount, method, netInterest, agreed}, {cash});
    }),
  },
  waive: {
    weight: 2,
    byOwner: true,
    play: onLoan(OWING, (turn, {id, state, day}) =>
      act(turn, events.waiveInterest, {loanId: id, reason, amount: turn.dice.between(0, billFor(state, day).interest)}),
    ),
  },
  'release one item': {
    weight: 3,
    play: onLoan(`${OPEN} and itemCount > 1`, async (turn, {id, state, day}) => {
      const file = await loanFile(turn.db, id);
      const itemId = turn.dice.pick(itemsHeld(file, state))?.id;
      const [agreed, method] = [itemReleaseBill(file, state, day, itemId).total, anyMethod(turn)];
      return act(turn, events.releaseItem, {loanId: id, itemId, agreed, method}, {cash: inCash(method, agreed)});
    }),
  },
  'pay several loans': {
    weight: 4,
    play: onLoan(OWING, async (turn, {customerId}) => {
      const loans = await owingLoans(turn.db, customerId, turn.shift.branchId);
      const amounts = spreadOver(
        turn.dice.between(1, 2_000_000),
        loans.map(loan => duesOf(loan.state, todayOf(turn))),
      );
      const parts = loans.map(({id}, index) => ({loanId: id, amount: amounts[index]})).filter(part => part.amount > 0);
      const method = anyMethod(turn);
      const cashByLoan = Object.fromEntries(parts.map(part => [part.loanId, inCash(method, part.amount)]));
      return act(turn, events.paySeveralLoans, {customerId, parts, method}, {cashByLoan});
    }),
  },
  'void an entry': {
    weight: 7,
    byOwner: true,
    play: onLoan("standing <> 'void'", async (turn, {id}) => {
      const target = turn.dice.pick(replayLoan(await loanFile(turn.db, id)).steps)?.event;
      return target && act(turn, events.voidEntry, {loanId: id, eventId: target.id, reason}, {voids: target.actionId});
    }),
  },
  'void a loan': {
    weight: 1,
    byOwner: true,
    play: onLoan(OPEN, (turn, {id, actionId}) =>
      act(turn, events.voidLoan, {loanId: id, reason}, {voids: actionId, voidsLoan: true}),
    ),
  },
  'correct an item': {
    weight: 1,
    play: onLoan(OPEN, async (turn, {id}) => {
      const itemId = turn.dice.pick((await loanFile(turn.db, id)).items)?.id;
      return act(turn, events.correctItem, {loanId: id, itemId, description: `Ring ${turn.dice.hex(8)}`});
    }),
  },
  'move a packet': {
    weight: 1,
    play: onLoan(OPEN, (turn, {id}) =>
      act(turn, events.movePacket, {loanId: id, packetNo: turn.dice.hex(8), place: 'Safe'}),
    ),
  },
  'report a lost ticket': {
    weight: 1,
    play: onLoan(OPEN, (turn, {id}) => act(turn, events.reportLostTicket, {loanId: id})),
  },
  'place a hold': {
    weight: 2,
    play: onLoan("standing in ('open', 'paid', 'forfeited')", (turn, {id}) =>
      act(turn, events.placeHold, {loanId: id, authority: 'police', reference: turn.dice.hex(4)}),
    ),
  },
  'lift a hold': {
    weight: 3,
    byOwner: true,
    play: onLoan("state ->> 'onHold'", (turn, {id, state}) =>
      act(turn, events.liftHold, {loanId: id, holdId: state.holdIds[0], reason}),
    ),
  },
  'record a notice': {
    weight: 2,
    play: onLoan(OWING, (turn, {id}) =>
      act(turn, recordNotice, {loanId: id, kind: 'overdue', date: addDays(todayOf(turn), -turn.dice.pick([0, 0, 9]))}),
    ),
  },
  'forfeit several loans': {
    weight: 1,
    byOwner: true,
    async play(turn) {
      const loanIds = (await readyToForfeit(turn.db, turn.shift.branchId, todayOf(turn))).slice(0, 3);
      return act(turn, forfeitLoans, {loanIds});
    },
  },
  sell: {
    weight: 3,
    byOwner: true,
    play: onLoan("standing = 'forfeited'", (turn, {id, lent}) => {
      const [amount, method] = [turn.dice.between(1000, 3 * lent), anyMethod(turn)];
      return act(turn, sellGoods, {loanId: id, amount, costs: 500, method}, {cash: inCash(method, amount - 500)});
    }),
  },
};
