import {sql} from 'kysely';
import {anyOf, bookedDay, dayBalance, fieldOf} from '@/store';
import {inSlices, type Reading} from './reading';

/** The counts of the drawer that differ from the ledger as it stands now. Negative is short. */
export async function countDifferences(reading: Reading) {
  const {db, branchIds, from, to} = reading;
  const counted = await db
    .selectFrom('records')
    .select([fieldOf('branchId').as('branchId'), bookedDay.as('day')])
    .distinct()
    .where('type', '=', sql.lit('dayClose'))
    .where(fieldOf('branchId'), 'in', anyOf(branchIds))
    .where(bookedDay, '>=', from)
    .where(bookedDay, '<=', to)
    .orderBy('day')
    .execute();
  return inSlices(reading, counted, async ({branchId, day}) => {
    const {close, closing} = await dayBalance(db, branchId, day);
    return close && close.fields.counted !== closing
      ? [{branchId, day, close, difference: close.fields.counted - closing}]
      : [];
  });
}
export type CountDifference = Awaited<ReturnType<typeof countDifferences>>[number];
