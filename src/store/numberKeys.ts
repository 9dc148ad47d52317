// The keys under which a record's numbers are found.
import {countOf} from '@core/numbers';
import type {Change} from '@core/records';
import {compact, numberKey} from './searchKeys';
import type {NumberRow} from './tables';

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

export function numbersOn({id: recordId, type, fields}: Change) {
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

/** MAIN-00042-K7 mostly becomes MAIN-00042, and then needs no row of its own: a search tries `stemsOf` its key. */
export function indexedNumbersOn(record: Change) {
  const rows = numbersOn(record);
  return rows.filter(({key, kind}) => !rows.some(stem => stem.kind === kind && key.startsWith(`${stem.key}-`)));
}

export const stemsOf = (key: string) => key.split('-').map((_, last, parts) => parts.slice(0, last + 1).join('-'));
