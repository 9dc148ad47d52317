import {sql} from 'kysely';
import {perform} from '@/session';
import {act, anyRecord} from './choose';

const anyAmount = ({dice}) => dice.between(1, 500_000);

export const cashMoves = {
  'enter cash': {
    weight: 4,
    play(turn) {
      const [id, amount, direction] = [turn.dice.uuid(), anyAmount(turn), turn.dice.pick(['in', 'out'])];
      return act(
        turn,
        perform,
        work =>
          work.put(
            'ledgerEntry',
            {branchId: work.branch.id, date: work.today, direction, amount, reason: 'Sundry'},
            id,
          ),
        {writes: id, cash: direction === 'in' ? amount : -amount},
      );
    },
  },
  'change a cash entry': {
    weight: 2,
    byOwner: true,
    async play(turn) {
      const entry = await anyRecord(turn, 'ledgerEntry', sql`fields ->> 'branchId' = ${turn.shift.branchId}`);
      const amount = anyAmount(turn);
      return (
        entry &&
        act(turn, perform, work => work.edit(entry, {amount, direction: 'in'}), {writes: entry.id, cash: amount})
      );
    },
  },
};
