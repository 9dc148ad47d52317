import {sql} from 'kysely';
import {countOf, type Series} from '@core/numbers';
import type {Change} from '@core/records';
import {anyOf, putRows} from '../bulk';
import {raiseCounters} from '../counters';
import {compact, numberKey} from '../searchKeys';
import type {NumberRow, Tx} from '../tables';
import {loanIdOf} from '../versions';

type Keying = [kind: NumberRow['kind'], fields: string[], keyOf: (number: string) => string];

const KEYINGS = new Map<string, Keying[]>([
  [
    'loan',
    [
      ['loan', ['loanNo', 'provisionalNo', 'formerNo', 'oldNo'], numberKey],
      // At the counter people ask for "42", without the branch's code.
      ['loan', ['loanNo', 'provisionalNo', 'formerNo'], number => `${countOf(number) || ''}`],
      ['loan', ['oldNo'], number => numberKey(/\d+$/.exec(number)?.[0] ?? '')],
    ],
  ],
  ['item', [['serial', ['serial'], compact]]],
  ['packet', [['packet', ['packetNo'], numberKey]]],
]);
const ON_RECEIPTS: Keying[] = [['receipt', ['receiptNo', 'provisionalNo', 'formerNo'], numberKey]];

function numbersOn({id: recordId, type, fields}: Change) {
  const rows: NumberRow[] = [];
  for (const [kind, names, keyOf] of KEYINGS.get(type) ?? ON_RECEIPTS) {
    for (const name of names) {
      const key = fields[name] ? keyOf(`${fields[name]}`) : '';
      if (key) {
        rows.push({key, kind, recordId});
      }
    }
  }
  return rows;
}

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
  const stale = before.flatMap(numbersOn);
  if (stale.length > 0) {
    await sql`delete from numbers where (key, kind, recordId) in
      (select value ->> 'key', value ->> 'kind', value ->> 'recordId' from json_each(${JSON.stringify(stale)}))`.execute(
      tx,
    );
  }
  await putRows(tx, 'numbers', after.flatMap(numbersOn));
  await countConfirmed(tx, after);
}
