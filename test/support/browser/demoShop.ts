import {randomUUID} from 'node:crypto';
import {saveCustomer} from '@/features/customers/actions';
import {releaseLoan} from '@/features/loans/actions';
import {createLoan} from '@/features/pledge/actions';
import {DEMO_EMAIL} from '../../../dev/demo/logins';
import {ownerDevice, type KnownServer, type NodeDevice} from '../../../dev/node';

const asOwner = ({shop}: NodeDevice, action, input) =>
  action({shop, staffId: shop.identity.ownerId, branchId: shop.identity.branchId}, randomUUID(), input);

/** Two offline phones release one loan and register one number, which leaves the demo shop a refund and a merge. */
export async function leaveConflicts(server: KnownServer) {
  const first = await ownerDevice(server, DEMO_EMAIL);
  const loanId = randomUUID();
  const customerId = await asOwner(first, saveCustomer, {name: 'Ravi Menon', phone: '5550099001'});
  const items = [{description: 'Silver anklets', appraisedValue: 6_000_00}];
  await asOwner(first, createLoan, {id: loanId, customerId, principal: 3_000_00, items});
  await first.sync();

  const second = await ownerDevice(server, DEMO_EMAIL);
  for (const [device, name] of [
    [first, 'Lata Rao'],
    [second, 'Latha R'],
  ] as const) {
    await asOwner(device, releaseLoan, {loanId, method: 'cash'});
    await asOwner(device, saveCustomer, {name, phone: '5550099002'});
  }
  for (const device of [first, second]) {
    await device.sync();
    await device.close();
  }
}
