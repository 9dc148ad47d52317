import {sql} from 'kysely';
import {countOf} from '@core/numbers';
import type {Change} from '@core/records';
import {putRows} from '../bulk';
import {compact, numberKey} from '../searchKeys';
import type {NumberRow, Tx} from '../tables';

function numbersOn({id: recordId, type, fields}: Change): NumberRow[] {
  const texts = (...names: string[]) => names.flatMap(name => (fields[name] ? [`${fields[name]}`] : []));
  const rows = (kind: NumberRow['kind'], keys: string[]) => keys.filter(Boolean).map(key => ({key, kind, recordId}));
  switch (type) {
    case 'loan':
      return rows('loan', [
        ...texts('loanNo', 'provisionalNo', 'formerNo', 'oldNo').map(numberKey),
        // At the counter people ask for "42", without the branch's code.
        ...texts('loanNo', 'provisionalNo', 'formerNo').map(number => `${countOf(number) || ''}`),
        ...texts('oldNo').map(number => numberKey(/\d+$/.exec(number)?.[0] ?? '')),
      ]);
    case 'item':
      return rows('serial', texts('serial').map(compact));
    case 'packet':
      return rows('packet', texts('packetNo').map(numberKey));
    default:
      return rows('receipt', texts('receiptNo', 'provisionalNo', 'formerNo').map(numberKey));
  }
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
}
