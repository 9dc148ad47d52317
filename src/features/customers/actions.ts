import {isPhoneNumber, phoneKey} from '@core/phone';
import type {Fields} from '@core/records';
import {perform, Refusal, type Shift, type Work} from '@/session';
import {customersWithPhone, findCustomer, findRecords} from '@/store';
import {hasLoans} from './queries';

type Bookkeeping =
  'createdAt' | 'createdBy' | 'createdIn' | 'createdOn' | 'importBatchId' | 'duplicateOf' | 'mergedInto';
export type CustomerDetails = Omit<Fields<'customer'>, Bookkeeping>;

/** The id of a stored customer edits them, and keeps what is left out. Any other id is given to a new one. */
export type CustomerInput = Partial<CustomerDetails> & {id?: string};

const trimmed = (input: CustomerInput): CustomerInput =>
  Object.fromEntries(
    Object.entries(input)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value]),
  );

/** Gives true if their own number changes. */
async function checkPhones(work: Work, details: Partial<CustomerDetails>, before?: CustomerDetails) {
  for (const field of ['phone', 'contactPhone'] as const) {
    const typed = details[field];
    if (typed && typed !== before?.[field] && !isPhoneNumber(typed)) {
      throw new Refusal('problems.badPhone', {field});
    }
  }
  const {country} = work.settings;
  if (details.phone === undefined || phoneKey(details.phone, country) === phoneKey(before?.phone ?? '', country)) {
    return false;
  }
  const [holder] = await customersWithPhone(work.db, details.phone, country);
  if (holder) {
    throw new Refusal('customers.duplicatePhone', {field: 'phone', values: {name: holder.name}});
  }
  return true;
}

/** Gives the customer's id. By default that is the action's, so that a repeat names the same customer. */
export async function saveCustomer(shift: Shift, actionId: string, input: CustomerInput) {
  const {id = actionId, ...details} = trimmed(input);
  await perform(shift, actionId, async work => {
    const customer = await findCustomer(work.db, id);
    const newNumber = await checkPhones(work, details, customer?.fields);
    if (!customer) {
      const origin = {
        createdAt: work.now(),
        createdBy: work.person.id,
        createdIn: work.branch.id,
        createdOn: work.today,
      };
      work.put('customer', {name: '', ...details, ...origin}, id);
      return;
    }
    work.edit(customer, newNumber ? {...details, duplicateOf: null} : details);
  });
  return id;
}

export function deleteCustomer(shift: Shift, actionId: string, {customerId}: {customerId: string}) {
  return perform(shift, actionId, async work => {
    const id = (await findCustomer(work.db, customerId))?.id;
    if (!id) {
      throw new Refusal('customers.gone');
    }
    if (await hasLoans(work.db, id)) {
      throw new Refusal('customers.hasLoans');
    }
    // Those merged into this customer go too, or they would stand in the list again.
    const held = await work.db.selectFrom('customers').select('id').where('holderId', '=', id).execute();
    const records = await findRecords(
      work.db,
      'customer',
      held.map(row => row.id),
    );
    records.forEach(record => work.remove(record));
  });
}

/** Puts on record that this person is about to see a customer's ID number and photos. */
export function revealId(shift: Shift, actionId: string, {customerId}: {customerId: string}) {
  return perform(shift, actionId, work => {
    work.put('incident', {kind: 'idRevealed', subjectId: customerId, branchId: work.branch.id, date: work.today});
  });
}
