import {loansByNumber} from '@/store';
import {usingServer} from '../sync/phones';

const world = usingServer();

test('a number is found however many newer records carry its beginning', async () => {
  const {owner, customer, loan} = await world.withLoan();
  const other = await owner.lend(customer);
  await owner.act(work => work.put('packet', {loanId: loan.id, packetNo: 'A-15'}));
  await owner.act(work => Array.from({length: 250}, () => work.put('packet', {loanId: other.id, packetNo: 'A'})));
  const found = await loansByNumber(owner.shop.store.db, 'a 15', [loan.fields.branchId]);
  expect(found).toMatchObject([{kind: 'packet', loan: {id: loan.id}}]);
});
