// A move chooses from what its own phone holds, however stale that is.
import {sql} from 'kysely';
import {dayAt, laterOf} from '@core/dates';
import {toRecord} from '@/store';

export const ZONE = 'Asia/Kolkata';
export const todayOf = ({shift}) => dayAt(shift.shop.clock.now(), ZONE);
export const anyMethod = ({dice}) => dice.pick(['cash', 'cash', 'cash', 'bank', 'card']);
export const inCash = (method: string, amount: number) => (method === 'cash' ? amount : 0);

/** Half the time every phone goes for the same few rows, so that they often collide. */
async function anyRow({db, dice, world}, table: string, condition) {
  const from = dice.chance(0.5) ? (Math.floor(world.saved.length / 40) % 16).toString(16) : dice.hex(2);
  const {rows} =
    await sql`select * from ${sql.table(table)} where id >= ${from} and ${condition} order by id limit 1`.execute(db);
  return rows[0];
}

export const anyCustomer = (turn, condition = 'true') =>
  anyRow(turn, 'customers', sql.raw(`holderId = id and ${condition}`));

export async function anyRecord(turn, type: string, condition = sql`true`) {
  const row = await anyRow(turn, 'records', sql`type = ${type} and not deleted and ${condition}`);
  return row && toRecord(row);
}

export const OWING = "standing = 'open'";
export const OPEN = 'closedOn is null';

/** A move on one of this branch's loans that meets an SQL condition. */
export const onLoan = (condition: string, play) => async turn => {
  const row = await anyRow(turn, 'loans', sql`+branchId = ${turn.shift.branchId} and ${sql.raw(condition)}`);
  if (!row) {
    return null;
  }
  const state = JSON.parse(row.state);
  const deed = await play(turn, {...row, state, day: laterOf(todayOf(turn), state.lastEventOn)});
  return deed && {...deed, loanId: row.id};
};

/** Does one of the app's actions, and gives the deed. */
export async function act({shift, actionId}, action, input, deed = {}) {
  await action(shift, actionId, input);
  return deed;
}
