import {sql} from 'kysely';
import {MOVEMENT_FIGURES} from '@core/ledger';
import {anyOf, putRows} from '../bulk';
import type {MovementRow, Tx} from '../tables';

const SUMS: [column: string, term: string][] = [
  ['cashIn', "iif(method = 'cash', max(amount, 0), 0)"],
  ['cashOut', "iif(method = 'cash', max(-amount, 0), 0)"],
  ...MOVEMENT_FIGURES.map((figure): [string, string] => [figure, figure]),
];

async function addToDayTotals(tx: Tx, sourceIds: string[], sign: '+' | '-') {
  const each = (write: (column: string, term: string) => string) => sql.raw(SUMS.map(sum => write(...sum)).join());
  await sql`insert into dayTotals (branchId, date, ${each(column => column)})
    select branchId, date, ${each((_, term) => `${sign}sum(${term})`)}
    from movements indexed by movementsBySource where sourceId in ${anyOf(sourceIds)} group by branchId, date
    on conflict do update set ${each(column => `${column} = ${column} + excluded.${column}`)}`.execute(tx);
}

/** Puts these rows in the place of all that their sources moved before, in the day totals too. */
export async function replaceMovements(tx: Tx, sourceIds: string[], rows: MovementRow[]) {
  await addToDayTotals(tx, sourceIds, '-');
  await tx.deleteFrom('movements').where('sourceId', 'in', anyOf(sourceIds)).execute();
  await putRows(tx, 'movements', rows);
  await addToDayTotals(tx, sourceIds, '+');
}
