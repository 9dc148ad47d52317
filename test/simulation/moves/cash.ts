import {sql} from 'kysely';
import {addDays} from '@core/dates';
import {closeDay, receiveCash, sendCash} from '@/features/cash/actions';
import {addEntry, correctEntry, removeEntry} from '@/features/ledger/actions';
import {transfersInTransit} from '@/store';
import {act, anyMethod, anyRecord, inCash, todayOf} from './choose';

const anyAmount = ({dice}) => dice.between(1, 500_000);
const anyEntry = turn => anyRecord(turn, 'ledgerEntry', sql`fields ->> 'branchId' = ${turn.shift.branchId}`);

function sundry(turn) {
  const [amount, direction, method] = [anyAmount(turn), turn.dice.pick(['in', 'out']), anyMethod(turn)];
  return {
    fields: {amount, direction, method, reason: 'Sundry'},
    cash: inCash(method, direction === 'in' ? amount : -amount),
  };
}

function enter(turn, date?: string) {
  const [id, {fields, cash}] = [turn.dice.uuid(), sundry(turn)];
  return act(turn, addEntry, {id, date, ...fields}, {writes: id, cash});
}

export const cashMoves = {
  'enter cash': {weight: 4, play: turn => enter(turn)},
  'enter cash on a past day': {
    weight: 1,
    byOwner: true,
    play: turn => enter(turn, addDays(todayOf(turn), -turn.dice.between(1, 10))),
  },
  'change a cash entry': {
    weight: 2,
    byOwner: true,
    async play(turn) {
      const [entry, {fields, cash}] = [await anyEntry(turn), sundry(turn)];
      return entry && act(turn, correctEntry, {entryId: entry.id, ...fields}, {writes: entry.id, cash});
    },
  },
  'remove a cash entry': {
    weight: 1,
    byOwner: true,
    async play(turn) {
      const entry = await anyEntry(turn);
      return entry && act(turn, removeEntry, {entryId: entry.id}, {writes: entry.id});
    },
  },
  'close the day': {
    weight: 1,
    play: turn =>
      act(turn, closeDay, {pieces: [{value: 50_000, count: turn.dice.between(0, 99)}], reason: 'Miscounted'}),
  },
  'send cash': {
    weight: 1,
    play(turn) {
      const [toBranchId, amount] = [turn.world.branchIds.find(id => id !== turn.shift.branchId), anyAmount(turn)];
      return act(turn, sendCash, {toBranchId, amount}, {cash: -amount});
    },
  },
  'accept cash, or take it back': {
    weight: 2,
    async play(turn) {
      const sent = (await transfersInTransit(turn.db, turn.shift.branchId)).at(-1)?.sent;
      return sent && act(turn, receiveCash, {transferId: sent.id}, {settles: sent.id, cash: sent.fields.amount});
    },
  },
};
