import {ACCRUAL_FIELDS, replayLoan} from '@core/loans';
import {isFromNewerRelease} from '@core/records';
import {anyOf, putRows} from '../bulk';
import {loanFiles, type LoanFile} from '../queries/loans';
import type {LoanRow, MovementRow, Tables, Tx} from '../tables';
import {replaceMovements} from './movements';

interface Derived {
  summary: LoanRow;
  moved: MovementRow[];
  spells: Tables['dueSpells'][];
}

function summarise(file: LoanFile, holderId: string): Derived {
  const {loan, items, packet, records} = file;
  const {state, steps, movements, dueSpells} = replayLoan(file);
  const {branchId} = loan.fields;
  const byId = new Map(records.map(record => [record.id, record]));
  const undone = new Set(steps.flatMap(step => (step.voidedBy ? [step.event.id] : [])));
  const isVoided = (recordId: string) => (recordId === loan.id ? state.standing === 'void' : undone.has(recordId));
  return {
    summary: {
      id: loan.id,
      actionId: loan.actionId,
      branchId,
      customerId: holderId,
      number: loan.fields.loanNo ?? loan.fields.provisionalNo,
      provisionalNo: loan.fields.provisionalNo,
      oldNo: loan.fields.oldNo,
      madeAt: loan.updatedAt,
      lent: loan.fields.principal,
      principal: state.principal,
      startDate: state.startDate,
      dueDate: state.dueDate,
      standing: state.standing,
      closedOn: state.closedOn,
      irregular: state.anomalies.length > 0 ? 1 : 0,
      needsUpdate: records.some(isFromNewerRelease) ? 1 : 0,
      firstItem: items[0]?.fields.description ?? '',
      itemCount: items.length,
      packetNo: packet?.fields.packetNo ?? '',
      place: packet?.fields.place ?? '',
      state: JSON.stringify(state),
      accrual: state.closedOn === null ? JSON.stringify(ACCRUAL_FIELDS.map(name => state[name])) : null,
    },
    spells: dueSpells
      .filter(({since, until, dueDate}) => until > since && until > dueDate)
      .map(spell => ({loanId: loan.id, branchId, ...spell})),
    moved: movements.map(movement => {
      const {actionId, staffId, updatedAt} = byId.get(movement.recordId) ?? loan;
      const voided = isVoided(movement.recordId) ? 1 : 0;
      return {voided, sourceId: loan.id, loanId: loan.id, branchId, actionId, staffId, madeAt: updatedAt, ...movement};
    }),
  };
}

/** Replays each loan, and stores where it stands and what it moved, in place of what was stored for `loanIds`. */
export async function storeReplays(tx: Tx, files: LoanFile[], loanIds: string[] = []) {
  const merged = await tx
    .selectFrom('customers')
    .select(['id', 'holderId'])
    .where('mergedInto', 'is not', null)
    .execute();
  const holders = new Map(merged.map(({id, holderId}) => [id, holderId]));
  const results = files.map(file => {
    const {customerId} = file.loan.fields;
    return summarise(file, holders.get(customerId) ?? customerId);
  });

  if (files.length < loanIds.length) {
    await tx.deleteFrom('loans').where('id', 'in', anyOf(loanIds)).execute();
  }
  const summaries = results.map(result => result.summary);
  const moved = results.flatMap(result => result.moved);
  const spells = results.flatMap(result => result.spells);
  await putRows(tx, 'loans', summaries);
  await tx.deleteFrom('dueSpells').where('loanId', 'in', anyOf(loanIds)).execute();
  await putRows(tx, 'dueSpells', spells);
  await replaceMovements(tx, loanIds, moved);
}

export async function deriveLoans(tx: Tx, loanIds: string[]) {
  if (loanIds.length > 0) {
    await storeReplays(tx, await loanFiles(tx, loanIds), loanIds);
  }
}
