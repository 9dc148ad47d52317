import {sql} from 'kysely';
import {countOf, type Series} from '@core/numbers';
import type {Change} from '@core/records';
import {anyOf, putRows} from '../bulk';
import {raiseCounters} from '../counters';
import {indexedNumbersOn} from '../numberKeys';
import type {Tx} from '../tables';
import {loanIdOf} from '../versions';

/** So that this device's next provisional number follows the last confirmed one. */
async function countConfirmed(tx: Tx, records: Change[]) {
  const confirmed = records.flatMap(record => {
    const series: Series = record.type === 'loan' ? 'loanNo' : 'receiptNo';
    const number = record.fields[series];
    return number ? {loanId: loanIdOf(record) ?? '', series, count: countOf(`${number}`)} : [];
  });
  if (confirmed.length === 0) {
    return;
  }
  const loanIds = anyOf(new Set(confirmed.map(({loanId}) => loanId)));
  const loans = await tx.selectFrom('loans').select(['id', 'branchId']).where('id', 'in', loanIds).execute();
  const branchIds = new Map(loans.map(({id, branchId}) => [id, branchId]));
  const counts = confirmed.flatMap(({loanId, series, count}) => {
    const branchId = branchIds.get(loanId);
    return branchId ? {branchId, series, count} : [];
  });
  await raiseCounters(tx, counts);
}

/** Indexes every number that may be on a piece of paper, a packet or the goods. */
export async function deriveNumbers(tx: Tx, before: Change[], after: Change[]) {
  const stale = before.flatMap(indexedNumbersOn);
  if (stale.length > 0) {
    await sql`delete from numbers where (key, kind, recordId) in
      (select value ->> 'key', value ->> 'kind', value ->> 'recordId' from json_each(${JSON.stringify(stale)}))`.execute(
      tx,
    );
  }
  await putRows(tx, 'numbers', after.flatMap(indexedNumbersOn));
  await countConfirmed(tx, after);
}
