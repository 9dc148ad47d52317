import {phoneKey} from '@core/phone';
import type {Change, ShopRecord} from '@core/records';
import {anyOf, putRows} from '../bulk';
import {findRecords, recordsOfType, shopSettings} from '../queries/records';
import {compact, fold} from '../searchKeys';
import type {CustomerRow, Tx} from '../tables';
import {deriveLoans} from './loans';

function toCustomerRow({id, fields, updatedAt}: ShopRecord<'customer'>, country: string): CustomerRow {
  const ownKey = phoneKey(fields.phone, country);
  const numbers = [ownKey, phoneKey(fields.contactPhone, country), fields.phone, fields.contactPhone, fields.idNumber];
  const words = [fields.name, fields.relativeName, fields.place];
  return {
    id,
    holderId: id,
    mergedInto: fields.mergedInto,
    duplicateOf: fields.duplicateOf,
    name: fields.name,
    sortName: fold(fields.name),
    phone: fields.phone || fields.contactPhone,
    phoneKey: ownKey,
    searchText: [...new Set([...words.map(fold), ...numbers.map(compact)])].join(' '),
    createdIn: fields.createdIn,
    createdOn: fields.importBatchId ? '' : (fields.createdOn ?? (fields.createdAt ?? updatedAt).slice(0, 10)),
  };
}

/** The end of a chain of merges. Two phones can merge a pair in opposite directions: then the lowest id holds both. */
function holderOf(id: string, pointers: Map<string, string>) {
  const path: string[] = [];
  for (let at: string | undefined = id; at; at = pointers.get(at)) {
    if (path.includes(at)) {
      return path.slice(path.indexOf(at)).sort()[0] ?? at;
    }
    path.push(at);
  }
  return path.at(-1) ?? id;
}

async function followMerges(tx: Tx, formerHolders: string[]) {
  const merged = await tx
    .selectFrom('customers')
    .leftJoin('customers as target', 'target.id', 'customers.mergedInto')
    .selectAll('customers')
    .select('target.id as targetId')
    .where('customers.mergedInto', 'is not', null)
    .execute();
  const pointers = new Map(merged.flatMap(({id, targetId}) => (targetId ? [[id, targetId] as const] : [])));
  const unsettled = [...formerHolders];
  for (const row of merged) {
    const holderId = holderOf(row.id, pointers);
    if (holderId !== row.holderId) {
      unsettled.push(row.holderId);
      await tx.updateTable('customers').set({holderId}).where('id', '=', row.id).execute();
    }
  }
  if (unsettled.length > 0) {
    const loans = await tx.selectFrom('loans').select('id').where('customerId', 'in', anyOf(unsettled)).execute();
    await deriveLoans(
      tx,
      loans.map(loan => loan.id),
    );
  }
}

export async function deriveCustomers(tx: Tx, before: Change[], after: Change[]) {
  const countryIn = (records: Change[]) => records.find(record => record.type === 'business')?.fields.country;
  // A phone number is read by the shop's country, so a new country touches every customer.
  const everyone = countryIn(before) === countryIn(after) ? [] : await recordsOfType(tx, 'customer');
  const ids = [...before, ...after, ...everyone].filter(({type}) => type === 'customer').map(({id}) => id);
  if (ids.length === 0) {
    return;
  }
  const {country} = await shopSettings(tx);
  const rows = (await findRecords(tx, 'customer', ids)).map(customer => toCustomerRow(customer, country));
  const replaced = await tx.deleteFrom('customers').where('id', 'in', anyOf(ids)).returningAll().execute();
  await putRows(tx, 'customers', rows);
  await followMerges(
    tx,
    replaced.filter(row => row.holderId !== row.id).map(row => row.holderId),
  );
}
