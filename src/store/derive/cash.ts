import {cashMovesOf} from '@core/cash';
import {MOVEMENT_FIGURES} from '@core/ledger';
import {withDefaults, type Change, type ShopRecord} from '@core/records';
import {anyOf, groupBy} from '../bulk';
import {fieldOf} from '../queries/records';
import type {MovementRow, Tx} from '../tables';
import {toChange} from '../versions';
import {replaceMovements} from './movements';

const CASH_TYPES = ['ledgerEntry', 'transfer', 'transferAcceptance'] as const;
type CashRecord = ShopRecord<(typeof CASH_TYPES)[number]>;

const movesCash = (record: Change) => CASH_TYPES.some(type => type === record.type);
const noFigures = Object.fromEntries(MOVEMENT_FIGURES.map(figure => [figure, 0])) as Record<
  (typeof MOVEMENT_FIGURES)[number],
  number
>;

function rowsOf(change: Change): MovementRow[] {
  const record = {...change, fields: withDefaults(change)} as CashRecord;
  const {id, actionId, staffId, updatedAt, fields} = record;
  const origin = {sourceId: id, recordId: id, loanId: null, branchId: fields.branchId, actionId, staffId};
  return cashMovesOf(record).map(move => ({...noFigures, ...origin, ...move, madeAt: updatedAt, voided: 0}));
}

/** Every acceptance of the transfers that these records accept, earliest first. */
async function rivalAcceptances(tx: Tx, records: Change[]) {
  const transferIds = records.flatMap(({type, fields}) =>
    type === 'transferAcceptance' ? [`${fields.targetId}`] : [],
  );
  if (transferIds.length === 0) {
    return [];
  }
  const rows = await tx
    .selectFrom('records')
    .selectAll()
    .where('type', '=', 'transferAcceptance')
    .where(fieldOf('targetId'), 'in', anyOf(transferIds))
    .orderBy('updatedAt')
    .orderBy('id')
    .execute();
  return rows.map(toChange);
}

/** Books manual entries and transfers. Of two acceptances of one transfer, only the first counts. */
export async function deriveCash(tx: Tx, before: Change[], after: Change[]) {
  const touched = [...before, ...after].filter(movesCash);
  if (touched.length === 0) {
    return;
  }
  const acceptances = await rivalAcceptances(tx, touched);
  const firsts = [...groupBy(acceptances, ({fields}) => `${fields.targetId}`).values()].flatMap(all => all.slice(0, 1));
  const others = after.filter(record => movesCash(record) && !record.deleted && record.type !== 'transferAcceptance');
  const sourceIds = [...touched, ...acceptances].map(record => record.id);
  await replaceMovements(tx, sourceIds, [...others, ...firsts].flatMap(rowsOf));
}
