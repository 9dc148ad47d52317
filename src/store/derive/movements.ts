import equal from 'fast-deep-equal';
import {sql} from 'kysely';
import {MOVEMENT_FIGURES, totalOf} from '@core/ledger';
import {sum} from '@core/money';
import {anyOf, groupBy, putRows, rowsFrom} from '../bulk';
import type {DayTotalsRow, MovementRow, Tx} from '../tables';

const TOTALS = ['cashIn', 'cashOut', ...MOVEMENT_FIGURES];

function totalsOfDay(rows: MovementRow[]): Partial<DayTotalsRow> {
  const cash = rows.map(({method, amount}) => (method === 'cash' ? amount : 0));
  return {
    branchId: rows[0]?.branchId,
    date: rows[0]?.date,
    cashIn: sum(cash.filter(amount => amount > 0)),
    cashOut: -sum(cash.filter(amount => amount < 0)),
    ...totalOf(rows),
  };
}

async function moveDayTotals(tx: Tx, sign: '+' | '-', rows: MovementRow[]) {
  const days = [...groupBy(rows, ({date, branchId}) => date + branchId).values()].map(totalsOfDay);
  const moved = TOTALS.map(total => `${total} = ${total} ${sign} excluded.${total}`);
  // Without a `where`, SQLite takes the `on` for a join's.
  await sql`insert into dayTotals ${rowsFrom(days)} where true
    on conflict do update set ${sql.raw(moved.join())}`.execute(tx);
}

/** Most writes only add to the end of a loan's movements. Those before the first difference are left as they are. */
async function differenceFrom(tx: Tx, sourceIds: string[], rows: MovementRow[]) {
  const held = await tx
    .selectFrom('movements')
    .selectAll()
    .select(sql<number>`rowid`.as('place'))
    .where('sourceId', 'in', anyOf(sourceIds))
    .orderBy('place')
    .execute();
  const wanted = groupBy(rows, row => row.sourceId);
  const removed = [...groupBy(held, row => row.sourceId)].flatMap(([sourceId, own]) => {
    const fresh = wanted.get(sourceId) ?? [];
    const differsAt = own.findIndex((row, at) => !equal({...row}, {...fresh[at], place: row.place}));
    const same = differsAt < 0 ? own.length : differsAt;
    fresh.splice(0, same);
    return own.slice(same);
  });
  return {removed, added: [...wanted.values()].flat()};
}

/** Puts these rows in the place of all that their sources moved before, and keeps the day totals in step. */
export async function replaceMovements(tx: Tx, sourceIds: string[], rows: MovementRow[]) {
  const {removed, added} =
    sourceIds.length > 0 ? await differenceFrom(tx, sourceIds, rows) : {removed: [], added: rows};
  if (removed.length > 0) {
    await sql`delete from movements where rowid in ${anyOf(removed.map(row => row.place))}`.execute(tx);
    await moveDayTotals(tx, '-', removed);
  }
  if (added.length > 0) {
    await putRows(tx, 'movements', added);
    await moveDayTotals(tx, '+', added);
  }
  // A ledger line also shows its loan's number and customer.
  tx.announce('movements');
}
