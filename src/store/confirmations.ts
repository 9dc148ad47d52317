// The server's copy of a phone's own work mostly adds just a number, which no replay reads.
import equal from 'fast-deep-equal';
import {sql} from 'kysely';
import {isRecordType, type Change} from '@core/records';
import {anyOf} from './bulk';
import {deriveNumbers} from './derive/numbers';
import type {Tx} from './tables';
import {toRow} from './versions';

const NUMBER_FIELDS = ['loanNo', 'receiptNo', 'formerNo'];
const ORIGIN = ['type', 'actionId', 'updatedAt', 'staffId', 'approvedBy', 'deleted'] as const;

/** Whether two copies differ at most in their numbers, their flags and the device that they name. */
export function isSameWork(one: Change, other: Change) {
  const names = Object.keys(one.fields);
  return (
    ORIGIN.every(name => (one[name] || null) === (other[name] || null)) &&
    names.length === Object.keys(other.fields).length &&
    names.every(name => equal(one.fields[name], other.fields[name]) || NUMBER_FIELDS.includes(name))
  );
}

export const isSameCopy = (one: Change, other?: Change) =>
  other !== undefined &&
  NUMBER_FIELDS.every(name => one.fields[name] === other.fields[name]) &&
  one.deviceId === other.deviceId &&
  equal(one.flags ?? [], other.flags ?? []) &&
  isSameWork(one, other);

/** Each record in `after` is the same work as one in `before`. */
export async function confirmRecords(tx: Tx, {before, after}: {before: Change[]; after: Change[]}) {
  if (after.length === 0) {
    return;
  }
  const rows = after.map(toRow).map(({id, fields, flags, deviceId}) => [id, fields, flags, deviceId]);
  await sql`update records set fields = value ->> 1, flags = value ->> 2, deviceId = value ->> 3
    from jsonb_each(${JSON.stringify(rows)}) where records.id = value ->> 0`.execute(tx);

  const loans = after.filter(({type}) => type === 'loan').map(({id, fields}) => [id, fields.loanNo]);
  if (loans.length > 0) {
    await sql`update loans set number = coalesce(value ->> 1, provisionalNo)
      from jsonb_each(${JSON.stringify(loans)}) where loans.id = value ->> 0`.execute(tx);
  }
  await deriveNumbers(tx, before, after);
  // Whatever shows a loan's receipts listens for its rows.
  tx.announce('loans');
  tx.announce('movements');
  after.forEach(({type}) => isRecordType(type) && tx.announce(type));
}

export async function nameDevice(tx: Tx, actionIds: Iterable<string>, deviceId: string) {
  const wanted = anyOf(actionIds);
  for (const table of ['records', 'history'] as const) {
    await tx
      .updateTable(table)
      .set({deviceId})
      .where('actionId', 'in', wanted)
      .where('deviceId', 'is not', deviceId)
      .execute();
  }
}
