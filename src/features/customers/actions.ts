import {isPhoneNumber, phoneKey} from '@core/phone';
import type {FieldsInput, ShopRecord} from '@core/records';
import {perform, Refusal, type Shift, type Work} from '@/session';
import {customersWithPhone, findCustomer} from '@/store';

type SetByTheApp = `created${'At' | 'By' | 'In' | 'On'}` | 'importBatchId' | 'duplicateOf' | 'mergedInto';

/** The id of a stored customer edits them, and keeps what is left out. Any other id is given to a new one. */
export type CustomerDetails = Omit<FieldsInput<'customer'>, SetByTheApp> & {id?: string};

async function checkPhones(work: Work, details: CustomerDetails, stored: ShopRecord<'customer'> | null) {
  for (const field of ['phone', 'contactPhone'] as const) {
    const number = details[field];
    if (number && number !== stored?.fields[field] && !isPhoneNumber(number)) {
      throw new Refusal('problems.badPhone', {field});
    }
  }
  const {country} = work.settings;
  const {phone = ''} = details;
  // Two phones may have registered one number offline. Either customer can still be edited until they are merged.
  if (phoneKey(phone, country) !== phoneKey(stored?.fields.phone ?? '', country)) {
    const [other] = await customersWithPhone(work.db, phone, country);
    if (other) {
      throw new Refusal('customers.refusal.phoneTaken', {
        field: 'phone',
        values: {name: other.name, customerId: other.id},
      });
    }
  }
}

const trimmed = (details: CustomerDetails) =>
  Object.fromEntries(
    Object.entries(details)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value]),
  ) as CustomerDetails;

export function saveCustomer(shift: Shift, actionId: string, input: CustomerDetails) {
  return perform(shift, actionId, async work => {
    const {id, ...details} = trimmed(input);
    const stored = id ? await findCustomer(work.db, id) : null;
    await checkPhones(work, details, stored);
    if (stored) {
      work.edit(stored, details);
    } else {
      const origin = {
        createdAt: work.now(),
        createdBy: work.person.id,
        createdIn: work.branch.id,
        createdOn: work.today,
      };
      work.put('customer', {...details, ...origin}, id);
    }
  });
}

export function deleteCustomer(shift: Shift, actionId: string, {customerId}: {customerId: string}) {
  return perform(shift, actionId, async work => {
    const customer = await findCustomer(work.db, customerId);
    if (!customer) {
      throw new Refusal('customers.refusal.notFound');
    }
    const loans = work.db.selectFrom('loans').select('id').where('customerId', '=', customer.id);
    if (await loans.limit(1).executeTakeFirst()) {
      throw new Refusal('customers.refusal.hasLoans');
    }
    work.remove(customer);
  });
}
