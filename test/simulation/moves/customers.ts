import {mergeCustomers} from '@/features/sync/actions';
import {perform} from '@/session';
import {findRecord} from '@/store';
import {act, anyCustomer} from './choose';

// Few enough numbers that two offline phones often register the same one.
const anyPhone = ({dice}) => `${9000000000 + dice.between(1, 300)}`;
const onCustomer = (condition, play) => async turn => {
  const customer = await anyCustomer(turn, condition);
  return customer && play(turn, customer);
};

export const customerMoves = {
  'add a customer': {
    weight: 12,
    play: turn =>
      act(turn, perform, work => work.put('customer', {name: `Customer ${turn.dice.hex(3)}`, phone: anyPhone(turn)})),
  },
  'edit a customer': {
    weight: 5,
    play: onCustomer('true', (turn, {id}) =>
      act(turn, perform, async work =>
        work.edit(
          await findRecord(work.db, 'customer', id),
          turn.dice.chance(0.3) ? {phone: anyPhone(turn)} : {address: turn.dice.hex(4)},
        ),
      ),
    ),
  },
  'delete a customer': {
    weight: 2,
    play: onCustomer('id not in (select customerId from loans)', (turn, {id}) =>
      act(turn, perform, async work => work.remove(await findRecord(work.db, 'customer', id))),
    ),
  },
  'merge duplicates': {
    weight: 3,
    byOwner: true,
    play: onCustomer('duplicateOf is not null', (turn, {id, duplicateOf}) => {
      const [keptId, mergedId] = turn.dice.chance(0.7) ? [duplicateOf, id] : [id, duplicateOf];
      return act(turn, mergeCustomers, {keptId, mergedId}, {merges: true});
    }),
  },
};
