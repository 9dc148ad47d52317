import {deleteCustomer, saveCustomer} from '@/features/customers/actions';
import {mergeCustomers} from '@/features/sync/actions';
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
    play: turn => act(turn, saveCustomer, {name: `Customer ${turn.dice.hex(3)}`, phone: anyPhone(turn)}),
  },
  'edit a customer': {
    weight: 5,
    play: onCustomer('true', (turn, {id, name, phone}) =>
      act(turn, saveCustomer, {
        id,
        name,
        phone: turn.dice.chance(0.3) ? anyPhone(turn) : phone,
        address: turn.dice.hex(4),
      }),
    ),
  },
  'delete a customer': {
    weight: 2,
    play: onCustomer('not exists (select 1 from loans where customerId = customers.id)', (turn, {id}) =>
      act(turn, deleteCustomer, {customerId: id}),
    ),
  },
  'merge duplicates': {
    weight: 3,
    byOwner: true,
    play: onCustomer('duplicateOf is not null', (turn, {id, duplicateOf}) => {
      const [keptId, mergedId] = turn.dice.chance(0.7) ? [duplicateOf, id] : [id, duplicateOf];
      return act(turn, mergeCustomers, {keptId, mergedId});
    }),
  },
};
