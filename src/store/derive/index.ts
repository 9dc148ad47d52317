// Keeps the derived tables equal to what the records say.
import {isRecordType, type Change} from '@core/records';
import {importedLoans, undoneImports} from '../queries/imports';
import type {Tx} from '../tables';
import {loanIdOf} from '../versions';
import {deriveCash} from './cash';
import {deriveCustomers} from './customers';
import {deriveLoans} from './loans';
import {deriveNumbers} from './numbers';

const LOANS_AT_ONCE = 1000;

async function followUndoneImports(tx: Tx, records: Change[]) {
  const undone = await undoneImports(tx, new Set(records.flatMap(({type, id}) => (type === 'importBatch' ? id : []))));
  const loanIds = undone.size > 0 ? (await importedLoans(tx, undone).execute()).map(({id}) => id) : [];
  for (let at = 0; at < loanIds.length; at += LOANS_AT_ONCE) {
    await deriveLoans(tx, loanIds.slice(at, at + LOANS_AT_ONCE));
  }
}

/** `before` holds the records that were replaced or withdrawn, and `after` those that stand now. */
export async function derive(tx: Tx, {before, after}: {before: Change[]; after: Change[]}) {
  const loanIds = new Set<string>();
  for (const record of [...before, ...after]) {
    const loanId = loanIdOf(record);
    if (loanId) {
      loanIds.add(loanId);
    }
    if (isRecordType(record.type)) {
      tx.announce(record.type);
    }
  }
  await deriveCustomers(tx, before, after);
  await deriveLoans(tx, [...loanIds]);
  await followUndoneImports(tx, [...before, ...after]);
  await deriveCash(tx, before, after);
  await deriveNumbers(tx, before, after);
}
