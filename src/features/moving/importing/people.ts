// Which of a register's people the shop already has. They are told apart as the reader tells them apart.
import {phoneKey} from '@core/phone';
import {customerKey, slicer, type RegisterCustomer} from '@core/register';
import {inGroupsOf} from '@/lib/inGroups';
import {findRecords} from '@/store';
import type {Shop} from '@/sync';
import {settleIds} from './ids';

export interface MatchedCustomer {
  id: string;
  /** What to save. Null for someone whom the shop has, who stays as they are. */
  details: Omit<RegisterCustomer, 'key' | 'incomplete'> | null;
}

const READ_AT_ONCE = 500;

async function savedCustomers({store: {db}}: Shop, country: string) {
  const rows = await db.selectFrom('customers').select(['id', 'holderId', 'phoneKey']).orderBy('id').execute();
  const holders = new Map(rows.map(({id, holderId}) => [id, holderId]));
  const idsByKey = new Map<string, string>();
  for (const ids of inGroupsOf(READ_AT_ONCE, [...holders.keys()])) {
    for (const {id, fields} of await findRecords(db, 'customer', ids)) {
      const ways = fields.phone && fields.contactPhone ? [{...fields, phone: ''}, fields] : [fields];
      ways.forEach(person => idsByKey.set(customerKey(person, country), holders.get(id) ?? id));
    }
  }
  return {idsByKey, phones: new Set(rows.filter(row => row.id === row.holderId).map(row => row.phoneKey))};
}

/** By the reader's key. */
export async function matchCustomers(shop: Shop, customers: RegisterCustomer[], country: string) {
  const {idsByKey, phones} = await savedCustomers(shop, country);
  // An id also finds someone who came from this register before, and whose name or phone was put right since.
  const ids = await settleIds(
    shop,
    'customers',
    customers.filter(({key}) => !idsByKey.has(key)),
  );
  const matches = new Map<string, MatchedCustomer>();
  await slicer(1)(customers, ({key, incomplete: _, ...details}) => {
    const {id, isHere} = ids.get(key) ?? {id: idsByKey.get(key) ?? '', isHere: true};
    const shared = !isHere && details.phone !== '' && phones.size > 0 && phones.has(phoneKey(details.phone, country));
    matches.set(key, {
      id,
      details: isHere ? null : {...details, ...(shared && {phone: '', contactPhone: details.phone})},
    });
  });
  return matches;
}
