import {anyOf, putRows} from '../bulk';
import type {MovementRow, Tx} from '../tables';

/** Puts these rows in the place of all that their sources moved before. Triggers keep the day totals in step. */
export async function replaceMovements(tx: Tx, sourceIds: string[], rows: MovementRow[]) {
  if (sourceIds.length > 0) {
    await tx.deleteFrom('movements').where('sourceId', 'in', anyOf(sourceIds)).execute();
  }
  await putRows(tx, 'movements', rows);
  tx.announce('dayTotals');
}
