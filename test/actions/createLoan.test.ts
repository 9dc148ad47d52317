import {randomUUID as uuid} from 'node:crypto';
import {deleteCustomer, saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import {loanFile} from '@/store';
import {testShops} from '../support/shop';

const openShop = testShops();

test('a loan takes the usual terms, and its customer can no longer be deleted', async () => {
  const {owner, db} = await openShop({day: '2027-01-10'});
  const [customerId, id] = [uuid(), uuid()];
  await saveCustomer(owner, uuid(), {id: customerId, name: 'Ravi Menon', phone: '9000000001'});
  await createLoan(owner, uuid(), {
    id,
    customerId,
    principal: 100,
    items: [{description: 'Ring', appraisedValue: 200}],
  });
  expect((await loanFile(db, id))?.loan.fields).toMatchObject({ratePct: 2, termMonths: 3, schemeId: null, oldNo: ''});
  await expect(deleteCustomer(owner, uuid(), {customerId})).rejects.toThrow('hasLoans');
});
