import {sql} from 'kysely';
import type {OnProgress} from '@core/pause';
import {withoutIndexes} from '../indexes';
import {filesOf, recordsOfLoans} from '../queries/loans';
import type {Tx} from '../tables';
import {toChange} from '../versions';
import {deriveCash} from './cash';
import {deriveCustomers} from './customers';
import {storeReplays} from './loans';
import {deriveNumbers} from './numbers';

const RECORDS_AT_ONCE = 2000;
const LOANS_AT_ONCE = 200;

const position = sql<number>`rowid`;

async function deriveAllButLoans(tx: Tx) {
  const records = tx.selectFrom('records').selectAll().select(position.as('position')).where('loanId', 'is', null);
  const pageAfter = (last: number) => records.where(position, '>', last).orderBy(position).limit(RECORDS_AT_ONCE);
  let page = await pageAfter(0).execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    const changes = page.map(toChange);
    await deriveCustomers(
      tx,
      [],
      changes.filter(({type}) => type === 'customer'),
    );
    await deriveCash(tx, [], changes);
    await deriveNumbers(tx, [], changes);
    page = await pageAfter(last.position).execute();
  }
}

/** Oldest first, so that the rows which are read and written together lie together. */
async function deriveEveryLoan(tx: Tx, onProgress?: OnProgress) {
  const {rows} = await sql<{loanId: string}>`
    select loanId from records where loanId is not null group by loanId order by min(rowid)`.execute(tx);
  for (let first = 0; first < rows.length; first += LOANS_AT_ONCE) {
    const loanIds = rows.slice(first, first + LOANS_AT_ONCE).map(row => row.loanId);
    const recordsByLoan = await recordsOfLoans(tx, loanIds);
    await storeReplays(tx, await filesOf(tx, recordsByLoan));
    await deriveNumbers(tx, [], recordsByLoan.flat());
    onProgress?.((first + loanIds.length) / rows.length);
  }
}

/** Works every derived row out again from the records, replaying each loan once. */
export async function rebuildDerived(tx: Tx, onProgress?: OnProgress) {
  for (const table of ['loans', 'movements', 'dayTotals', 'dueSpells', 'customers', 'numbers'] as const) {
    await tx.deleteFrom(table).execute();
  }
  await deriveAllButLoans(tx);
  await withoutIndexes(tx, ['loans', 'movements'], () => deriveEveryLoan(tx, onProgress));
}
