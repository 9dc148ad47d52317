// Keeps the derived tables equal to what the records say.
import {isRecordType, type Change} from '@core/records';
import type {Tx} from '../tables';
import {loanIdOf, toChange} from '../versions';
import {deriveCash} from './cash';
import {deriveCustomers} from './customers';
import {deriveLoans} from './loans';
import {deriveNumbers} from './numbers';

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
  await deriveCash(tx, before, after);
  await deriveNumbers(tx, before, after);
}

const REBUILD_PAGE = 2000;

/** Works every derived row out again from the records. */
export async function rebuildDerived(tx: Tx) {
  for (const table of ['loans', 'movements', 'dayTotals', 'dueSpells', 'customers', 'numbers'] as const) {
    await tx.deleteFrom(table).execute();
  }
  const records = tx.selectFrom('records').selectAll().orderBy('id').limit(REBUILD_PAGE);
  let page = await records.execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    await derive(tx, {before: [], after: page.map(toChange)});
    page = await records.where('id', '>', last.id).execute();
  }
}
